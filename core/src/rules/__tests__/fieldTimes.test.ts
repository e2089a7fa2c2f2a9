import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildBlock, buildWorkout } from '../../../../test/factories/workouts';
import { workoutSchema, type Workout } from '../../models/workouts';
import { moveBlock, updateBlocks } from '../editing/blocks';
import { applyChanges } from '../editing/entries';
import { finishWorkout } from '../editing/workouts';
import { mergeWorkouts } from '../workoutMerge';

type Edit = (workout: Workout, now: number) => Workout;

const SQUAT = buildBlock('squat', [{ done: false }]);
const BASE = buildWorkout({ status: 'active', startedAt: 1, blocks: [buildBlock('dip'), SQUAT] });

const INDEPENDENT_EDITS: Edit[] = [
  (workout, now) => applyChanges(workout, { name: 'Legs' }, now),
  (workout, now) => applyChanges(workout, { note: 'Slept badly' }, now),
  (workout, now) => finishWorkout(workout, 500, now),
  (workout, now) => updateBlocks(workout, [SQUAT.id], { note: 'Pin 4' }, now),
  (workout, now) => updateBlocks(workout, [SQUAT.id], { exerciseId: 'goblet-squat' }, now),
  (workout, now) => moveBlock(workout, SQUAT.id, 0, now),
];

test("three devices keep each other's name, notes, finish, replacement and reorder", () => {
  const editCount = INDEPENDENT_EDITS.length;
  const property = fc.property(
    fc.shuffledSubarray(INDEPENDENT_EDITS, { minLength: editCount }),
    fc.array(fc.nat(2), { minLength: editCount, maxLength: editCount }),
    (edits, deviceIndexes) => {
      const copies = [BASE, BASE, BASE];
      for (const [index, edit] of edits.entries()) {
        const deviceIndex = deviceIndexes[index]!;
        copies[deviceIndex] = workoutSchema.parse(edit(copies[deviceIndex]!, 10 * (index + 1)));
      }
      expect(copies.reduce(mergeWorkouts)).toMatchObject({
        name: 'Legs',
        note: 'Slept badly',
        status: 'finished',
        endedAt: 500,
        blocks: [{ exerciseId: 'goblet-squat', note: 'Pin 4' }, { exerciseId: 'dip' }],
      });
    },
  );
  fc.assert(property, { seed: 20_270_108, numRuns: 60 });
});

test('a start and an end come from one device, and a later note undoes neither', () => {
  const finished = buildWorkout({ startedAt: 100, endedAt: 200 });
  const copies = [
    applyChanges(finished, { startedAt: 190 }, 310),
    applyChanges(finished, { endedAt: 150 }, 320),
    applyChanges(finished, { note: 'Short' }, 330),
  ];
  expect(copies.reduce(mergeWorkouts)).toMatchObject({
    startedAt: 100,
    endedAt: 150,
    note: 'Short',
  });
});

test('a client that returns fieldTimes unchanged can still edit every field', () => {
  const stored = applyChanges(BASE, { note: 'First' }, 10);
  const changes = { name: 'Legs', note: 'Second', updatedAt: 20 };
  expect(mergeWorkouts(stored, { ...stored, ...changes })).toEqual({ ...BASE, ...changes });
});
