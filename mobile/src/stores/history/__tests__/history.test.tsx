import { expect, jest, test } from '@jest/globals';
import { act, renderHook, screen, waitFor } from '@testing-library/react-native';
import { buildSplit } from '../../../../../test/factories/training';
import { buildBlock, buildWorkout } from '../../../../../test/factories/workouts';
import { renderWithProviders } from '../../../../../test/support/mobile/renderWithProviders';
import { openTestAccount } from '../../../../../test/support/mobile/testAccount';
import { editSet } from '../../../../../test/support/workouts';
import { endAccountSession } from '../../../actions/account/accountLifecycle';
import { RankGrid } from '../../../components/records/RankGrid';
import { useHistoryQuery } from '../../../hooks/history/useHistoryQuery';
import { useWorkoutCount } from '../../../hooks/history/useRecords';
import { countWorkouts } from '../../../services/history/reads/summaryReads';
import { getSession } from '../../account/accountSession';
import { getLastTimeBlocks } from '../../workout/lastTimeStore';
import { deleteWorkout, saveWorkout } from '../../workout/workoutsStore';
import { readHistory } from '../historyReads';
import { getHistorySummary } from '../summaryStore';

test("start-up and last time's numbers open no database", async () => {
  const { services } = await openTestAccount();
  await act(() => saveWorkout(buildWorkout({ blocks: [buildBlock('squat', [[100, 5]])] })));
  expect(getLastTimeBlocks('squat', null)).toMatchObject([[{ weightKg: 100, reps: 5 }]]);
  expect(services.sqliteDriver.databasesByFileName.size).toBe(0);
});

test('a query follows each finish and deletion, and no tick', async () => {
  await openTestAccount();
  await readHistory(countWorkouts);
  const read = jest.fn(countWorkouts);
  const { result } = await renderHook(() => useHistoryQuery(read).data);
  const workout = buildWorkout();
  await act(() => saveWorkout(workout));
  await waitFor(() => expect(result.current).toBe(1));
  await act(() => deleteWorkout(workout.id));
  await waitFor(() => expect(result.current).toBe(0));

  read.mockClear();
  const activeWorkout = buildWorkout({ status: 'active' });
  await act(() => saveWorkout(activeWorkout));
  await act(() => saveWorkout(editSet(activeWorkout, { reps: 3 })));
  await readHistory(countWorkouts);
  expect(read).not.toHaveBeenCalled();
});

test('the workout count includes unsynced workouts', async () => {
  await openTestAccount();
  saveWorkout(buildWorkout());
  await readHistory(countWorkouts);
  const { result } = await renderHook(useWorkoutCount);
  await waitFor(() => expect(result.current).toBe(1), { timeout: 5000 });
});

test.each([
  ['signOut', 0],
  ['accountDeleted', 0],
  ['sessionExpired', 1],
] as const)('%s leaves %i databases', async (reason, expectedCount) => {
  const { services } = await openTestAccount();
  await readHistory(countWorkouts);
  await endAccountSession(reason);
  expect(services.sqliteDriver.databasesByFileName.size).toBe(expectedCount);
});

test('a restored server queues synced entities again, and sign-out then keeps the history', async () => {
  const { credentials, sqliteDriver } = (await openTestAccount()).services;
  getSession().training.splits.applyServerCopies([buildSplit({ revision: 7 })]);
  await readHistory(countWorkouts);
  credentials.setDatabaseEpoch('before');
  credentials.reportRejectedEpoch('before');
  expect(credentials.getDatabaseEpoch()).toBe('');
  expect(getSession().outbox.statusStore.getState().items).toMatchObject([
    { kind: 'profileUpdate', status: 'pending' },
    { kind: 'split', status: 'pending' },
    { kind: 'historyRecovery', status: 'pending' },
  ]);

  await endAccountSession('signOut');
  expect(sqliteDriver.databasesByFileName.size).toBe(1);
});

test('a lift without an estimated max gives the reason', async () => {
  await openTestAccount();
  saveWorkout(
    buildWorkout({
      blocks: [buildBlock('bench-press', [[40, 15]]), buildBlock('squat', [[0, 10]])],
    }),
  );
  const records = getHistorySummary().recordCandidates;
  await renderWithProviders(<RankGrid ranks={[]} records={records} onSelectLift={jest.fn()} />);
  expect(screen.getByRole('button', { name: /Bench/ })).toHaveTextContent(
    /Needs a set of 12 reps or fewer/,
  );
  expect(screen.getByRole('button', { name: /Squat/ })).toHaveTextContent(
    /Needs a set with weight/,
  );
  expect(screen.getAllByText('No sets yet')).toHaveLength(2);
});
