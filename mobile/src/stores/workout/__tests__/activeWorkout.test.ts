import { beforeEach, expect, jest, test } from '@jest/globals';
import { notificationAsync } from 'expo-haptics';
import { TEST_START_TIME } from '../../../../../test/factories/time';
import { buildBlock, buildWorkout } from '../../../../../test/factories/workouts';
import { openTestAccount } from '../../../../../test/support/mobile/testAccount';
import { confirmDiscardWorkout, startWorkout } from '../../../actions/workout/workoutLifecycle';
import { closeDialog, useDialogStore } from '../../overlays/dialogStore';
import { getActiveWorkout, markSetDone, markSetNotDone } from '../activeWorkout';
import { useRestCountdownStore, useRestStore } from '../restStore';
import { deleteWorkout, saveWorkout } from '../workoutsStore';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual<object>('expo-haptics'),
  notificationAsync: jest.fn(),
}));

const block = buildBlock('bench-press', [{ done: false }, { done: false }]);
const [firstSetId, secondSetId] = block.sets.map(({ id }) => id) as [string, string];
const workout = buildWorkout({ status: 'active', blocks: [block] });
const getRemainingSec = (): number => useRestCountdownStore.getState().remainingSec;

beforeEach(async () => {
  jest.mocked(notificationAsync).mockClear();
  await openTestAccount();
  saveWorkout(workout);
});

test('rest ends after restDefaultSec with one haptic', () => {
  markSetDone(firstSetId);
  jest.advanceTimersByTime(89_999);
  expect(getRemainingSec()).toBe(1);
  jest.advanceTimersByTime(1);
  expect(useRestStore.getState().timer).toBeNull();
  expect(notificationAsync).toHaveBeenCalledTimes(1);
});

test('a suspension of 60 s leaves 30 s, and rest that ended meanwhile gives no haptic', () => {
  const suspendApp = (durationMs: number): void => {
    jest.setSystemTime(Date.now() + durationMs - 1000);
    jest.advanceTimersByTime(1000);
  };
  markSetDone(firstSetId);
  suspendApp(60_000);
  expect(getRemainingSec()).toBe(30);
  suspendApp(60_000);
  expect(getRemainingSec()).toBe(0);
  expect(notificationAsync).not.toHaveBeenCalled();
});

test('a repeated or late markSetDone leaves the running rest alone', () => {
  markSetDone(secondSetId);
  jest.advanceTimersByTime(10_000);
  markSetDone(secondSetId);
  markSetDone(firstSetId, TEST_START_TIME - 120_000);
  expect(getRemainingSec()).toBe(80);
  expect(getActiveWorkout()).toMatchObject({
    lastActivityAt: TEST_START_TIME,
    blocks: [
      { sets: [{ completedAt: TEST_START_TIME - 120_000 }, { completedAt: TEST_START_TIME }] },
    ],
  });
});

test('a tick after the clock moved back starts a new rest', () => {
  markSetDone(firstSetId);
  jest.setSystemTime(TEST_START_TIME - 600_000);
  markSetDone(secondSetId);
  expect(useRestStore.getState().timer?.endsAt).toBe(TEST_START_TIME - 510_000);
});

test.each([
  ['Discard', () => confirmDiscardWorkout(workout.id), "You'll lose the 1 set"],
  ['starting another workout', () => startWorkout(), 'has 1 set done'],
])(
  '%s asks again when a set was ticked while its dialog was open',
  async (_, openDialog, expectedText) => {
    const result = openDialog();
    markSetDone(firstSetId);
    closeDialog(useDialogStore.getState().dialog!.actions.at(-1)!.value);
    await jest.advanceTimersByTimeAsync(0);
    expect(useDialogStore.getState().dialog?.message).toContain(expectedText);
    closeDialog(null);
    await result;
    expect(getActiveWorkout()?.id).toBe(workout.id);
  },
);

test('rest stops when its set is unticked or its workout is discarded', () => {
  markSetDone(firstSetId);
  markSetNotDone(firstSetId);
  expect(getRemainingSec()).toBe(0);
  markSetDone(firstSetId);
  expect(getRemainingSec()).toBe(90);
  deleteWorkout(workout.id);
  expect(getRemainingSec()).toBe(0);
});
