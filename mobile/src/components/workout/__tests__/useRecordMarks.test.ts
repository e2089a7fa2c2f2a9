import { beforeEach, expect, jest, test } from '@jest/globals';
import type { Workout } from '@rackmates/core/models/workouts';
import { computeRecordProgression, listRecordCandidates } from '@rackmates/core/rules/records';
import { act, renderHook } from '@testing-library/react-native';
import { buildBlock, buildWorkout } from '../../../../../test/factories/workouts';
import { openTestAccount } from '../../../../../test/support/mobile/testAccount';
import { editSet } from '../../../../../test/support/workouts';
import { getExercise } from '../../../stores/exercises/exercisesStore';
import { storeServerRecords } from '../../../stores/history/summaryStore';
import { deleteWorkout, saveWorkout } from '../../../stores/workout/workoutsStore';
import { useRecordMarks } from '../useRecordMarks';

function buildSession(startedAt: number, weightKg: number): Workout {
  return buildWorkout({ startedAt, blocks: [buildBlock('bench-press', [[weightKg, 5]])] });
}

function applyServerHistory(revision: number, workouts: Workout[]): void {
  const candidates = workouts.flatMap((workout) => listRecordCandidates(workout, getExercise));
  const records = computeRecordProgression(candidates);
  const recentWorkoutIds = workouts.map(({ id }) => id);
  storeServerRecords({
    revision,
    records,
    workoutCount: workouts.length,
    recentWorkoutIds,
    recentSince: 0,
  });
}

const ACTIVE_WORKOUT = buildWorkout({
  status: 'active',
  blocks: [buildBlock('bench-press', [[80, 5], { done: false }])],
});

/** Resolves the result of every render for the first set, which is 80×5. */
async function renderFirstSet(): Promise<boolean[]> {
  const results: boolean[] = [];
  const setId = ACTIVE_WORKOUT.blocks[0]?.sets[0]?.id ?? '';
  await renderHook(() => results.push(useRecordMarks(ACTIVE_WORKOUT.id).has(setId)));
  return results;
}

async function applyAndPaint(applyChange: () => void): Promise<void> {
  await act(applyChange);
  await act(() => jest.advanceTimersByTimeAsync(50));
}

beforeEach(async () => {
  await openTestAccount();
  applyServerHistory(2, [buildSession(1, 60)]);
  saveWorkout(ACTIVE_WORKOUT);
});

test('a tick of another set re-renders the caller only when it takes the record', async () => {
  const results = await renderFirstSet();
  const tickedWorkout = editSet(ACTIVE_WORKOUT, { done: true }, { setIndex: 1 });
  await applyAndPaint(() => saveWorkout(tickedWorkout));
  await applyAndPaint(() => saveWorkout(editSet(tickedWorkout, { weightKg: 90 }, { setIndex: 1 })));
  expect(results).toEqual([true, false]);
});

test('an unsynced workout counts until it is deleted', async () => {
  const results = await renderFirstSet();
  const unsyncedWorkout = buildSession(2, 85);
  await applyAndPaint(() => saveWorkout(unsyncedWorkout));
  await applyAndPaint(() => deleteWorkout(unsyncedWorkout.id));
  expect(results).toEqual([true, false, true]);
});

test('a late response revives neither older records nor those of a deleted workout', async () => {
  const results = await renderFirstSet();
  const deletedWorkout = buildSession(2, 100);
  await applyAndPaint(() => applyServerHistory(1, [deletedWorkout]));
  await applyAndPaint(() => deleteWorkout(deletedWorkout.id));
  await applyAndPaint(() => applyServerHistory(3, [buildSession(1, 60), deletedWorkout]));
  expect(results).toEqual([true]);
});
