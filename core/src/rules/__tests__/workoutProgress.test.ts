import { expect, test } from 'vitest';
import { buildBlock, buildWorkout } from '../../../../test/factories/workouts';
import type { WorkoutBlock } from '../../models/workouts';
import { completeSet } from '../editing/workouts';
import { findCurrentSet, isRoundComplete, listSupersets } from '../workoutProgress';

const PENDING = { done: false };

/** Ticks the current set until none is left, and returns each tick and each rest. */
function performWorkout(blocks: WorkoutBlock[]): string[] {
  let workout = buildWorkout({ status: 'active', blocks });
  const events: string[] = [];
  for (let current = findCurrentSet(workout); current; current = findCurrentSet(workout)) {
    const { block, set, isWarmup, setNumber, setCount } = current;
    events.push(`${block.exerciseId} ${isWarmup ? 'W' : ''}${setNumber}/${setCount}`);
    workout = completeSet(workout, set.id, 100 + events.length, 100);
    if (isRoundComplete(workout, set.id)) events.push('rest');
  }
  return events;
}

test('a superset alternates its exercises after the warm-ups, and rests after each round', () => {
  expect(
    performWorkout([
      buildBlock('dip', [PENDING, PENDING], { supersetGroup: 0 }),
      buildBlock('pull-up', [{ ...PENDING, type: 'warmup' }, PENDING], { supersetGroup: 0 }),
      buildBlock('plank', [PENDING]),
    ]).join(', '),
  ).toBe('pull-up W1/1, rest, dip 1/2, pull-up 1/1, rest, dip 2/2, rest, plank 1/1, rest');
});

test('a drop set follows its set without rest, under the same number', () => {
  expect(
    performWorkout([buildBlock('dip', [PENDING, { ...PENDING, type: 'dropSet' }, PENDING])]),
  ).toEqual(['dip 1/2', 'dip 1/2', 'rest', 'dip 2/2', 'rest']);
});

test('findCurrentSet continues after the latest tick, then returns to skipped sets', () => {
  expect(
    performWorkout([
      buildBlock('dip', [PENDING]),
      buildBlock('plank', [{ completedAt: 5 }, PENDING]),
    ]),
  ).toEqual(['plank 2/2', 'rest', 'dip 1/1', 'rest']);
});

test('listSupersets ignores a group with one block', () => {
  const blocks = [buildBlock('dip', [], { supersetGroup: 0 }), buildBlock(), buildBlock()];
  expect(listSupersets({ blocks })).toEqual([]);
});
