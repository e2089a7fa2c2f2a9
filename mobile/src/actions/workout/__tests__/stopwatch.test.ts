import { beforeEach, expect, jest, test } from '@jest/globals';
import { updateSets } from '@rackmates/core/rules/editing/sets';
import { findSet } from '@rackmates/core/rules/workoutProgress';
import { buildBlock, buildWorkout } from '../../../../../test/factories/workouts';
import { openTestAccount } from '../../../../../test/support/mobile/testAccount';
import {
  getActiveWorkout,
  isTimingDistance,
  markSetDone,
  startStopwatch,
} from '../../../stores/workout/activeWorkout';
import { createWorkoutEditor } from '../../../stores/workout/editor';
import { createActiveWorkoutSource } from '../../../stores/workout/editorSources';
import { useStopwatchStore } from '../../../stores/workout/stopwatchStore';
import { deleteWorkout, saveWorkout } from '../../../stores/workout/workoutsStore';
import { changeSetField } from '../setActions';

const pendingSet = { done: false, weightKg: 0, reps: 0, durationSec: 30 };
const blocks = [buildBlock('plank', [pendingSet]), buildBlock('hiking', [pendingSet])];
const workout = buildWorkout({ status: 'active', blocks });
const [plankId, hikeId] = blocks.map(({ sets }) => sets[0]!.id) as [string, string];

const getPlankSec = (): number | null => findSet(getActiveWorkout()!, plankId)!.set.durationSec;

beforeEach(async () => {
  await openTestAccount();
  saveWorkout(workout);
  startStopwatch(plankId);
  jest.advanceTimersByTime(50_000);
});

test('a tick from the watch stops the stopwatch at the time of the tick', () => {
  markSetDone(plankId, Date.now() - 5000);
  expect(getPlankSec()).toBe(45);
});

test.each([30, 75])('a time of %i s that is typed meanwhile is kept', (durationSec) => {
  const editor = createWorkoutEditor(workout, createActiveWorkoutSource(workout.id));
  changeSetField(editor, plankId, 'durationSec', durationSec);
  markSetDone(plankId);
  expect(getPlankSec()).toBe(durationSec);
});

test('a time that changes outside the editor is kept', () => {
  saveWorkout(updateSets(workout, [plankId], { durationSec: 75 }, Date.now()));
  markSetDone(plankId);
  expect(getPlankSec()).toBe(75);
});

test('timing another set saves the first, and only a distance postpones auto-finish', () => {
  expect(isTimingDistance()).toBe(false);
  startStopwatch(hikeId);
  expect([getPlankSec(), isTimingDistance()]).toEqual([50, true]);
});

test('discarding the workout ends the stopwatch', () => {
  deleteWorkout(workout.id);
  expect(useStopwatchStore.getState().stopwatch).toBeNull();
});
