import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { buildBlock, buildWorkout } from '../../../../test/factories/workouts';
import { workoutSchema, type Workout } from '../../models/workouts';
import { HOUR_MS } from '../calendar';
import { replaceDeltaScope, selectDeltaScope } from '../deltaScope';
import { deleteBlock, moveBlock, replaceExercise, updateBlocks } from '../editing/blocks';
import { deleteSets, restoreSet, updateSets, type EditContext } from '../editing/sets';
import { completeSet, finishWorkout, untickSet } from '../editing/workouts';
import { addImpliedTombstones } from '../tickReceipts';
import { deriveId, listPlacedSets, type PlacedSet } from '../ticks';
import { extractWorkoutDelta, mergeWorkouts } from '../workoutMerge';
import { applyAutoFinish, applyClientCopy, assignRevision } from '../workoutReconciliation';
import type { StoredWorkout } from '../workoutRemoval';

type Edit = (workout: Workout, target: PlacedSet, context: EditContext) => Workout;

/** A repeatable version 4 UUID, as a device generates. */
const buildId: typeof deriveId = (...parts) => deriveId(...parts).replace(/(?<=^.{14})8/, '4');

const OPTIONS = { seed: 20_270_107, numRuns: 300 };
const BASE = buildWorkout({
  status: 'active',
  startedAt: 0,
  blocks: ['squat', 'dip'].map((exerciseId) =>
    buildBlock(
      exerciseId,
      [1, 2].map((number) => ({ id: buildId(exerciseId, number), done: false })),
      { id: buildId(exerciseId) },
    ),
  ),
});

const cloneWorkout = (workout: Workout) => JSON.parse(JSON.stringify(workout)) as Workout;

/** Every tick has its own weight, and every replacement its own exercise. */
function listLifts({ blocks }: Workout): string[] {
  return blocks
    .flatMap(({ exerciseId, sets }) =>
      sets.filter(({ done }) => done).map(({ weightKg }) => `${exerciseId} ${weightKg}`),
    )
    .sort();
}

function createTick(hasTime: boolean): Edit {
  return (workout, { set }, { now }) => {
    if (set.done) return workout;
    const edited = updateSets(workout, [set.id], { weightKg: now }, now);
    return completeSet(edited, set.id, hasTime ? now : null, now);
  };
}

function createReplacement(shouldMoveDoneSets: boolean): Edit {
  return (workout, { block }, context) => {
    if (workout.status === 'finished' && !shouldMoveDoneSets) return workout;
    const exerciseId = `lift-${context.now}`;
    const replacement = { block, exerciseId, sets: block.sets, shouldMoveDoneSets };
    return replaceExercise(workout, replacement, context);
  };
}

const EDITS = {
  tick: createTick(true),
  tickWithoutTime: createTick(false),
  untick: (workout, { set }, { now }) => untickSet(workout, set.id, now),
  editReps: (workout, { set }, { now }) => updateSets(workout, [set.id], { reps: now }, now),
  editNote: (workout, { block }, { now }) =>
    updateBlocks(workout, [block.id], { note: `${now}` }, now),
  deleteSet: (workout, { set }) => deleteSets(workout, [set.id]),
  deleteAndUndo(workout, { block, set }, context) {
    const restoredSet = { ...set, weightKg: context.now };
    const target = { block: { ...block, sets: [restoredSet] }, set: restoredSet };
    return restoreSet(deleteSets(workout, [set.id]), target, context);
  },
  deleteBlock: (workout, { block }) => deleteBlock(workout, block.id),
  reorder: (workout, { block }, { now }) => moveBlock(workout, block.id, 0, now),
  replaceAndKeep: createReplacement(false),
  replaceAndMove: createReplacement(true),
  finish: (workout, _, { now }) => finishWorkout(workout, now, now),
} satisfies Record<string, Edit>;

const stepArbitrary = fc.record({
  deviceIndex: fc.nat(2),
  targetIndex: fc.nat(11),
  action: fc.oneof(
    { weight: 2, arbitrary: fc.constantFrom(...(Object.keys(EDITS) as (keyof typeof EDITS)[])) },
    { weight: 1, arbitrary: fc.constantFrom('tick' as const, 'sync' as const) },
  ),
});

/** Three devices edit one workout, and now and then receive another's copy. */
const historyArbitrary = fc.array(stepArbitrary, { maxLength: 30, size: 'max' }).map((steps) => {
  const copies: [Workout, Workout, Workout] = [BASE, BASE, BASE];
  const versions = [BASE];
  const removedLifts = new Set<string>();
  for (const [stepIndex, { deviceIndex, targetIndex, action }] of steps.entries()) {
    const workout = copies[deviceIndex]!;
    const targets = listPlacedSets(workout);
    const target = targets[targetIndex % targets.length];
    let idCount = 0;
    const context = { now: 3 * stepIndex + 4, generateId: () => buildId(stepIndex, idCount++) };
    if (action === 'sync') {
      copies[deviceIndex] = mergeWorkouts(workout, copies[targetIndex % 3]!);
    } else if (target) {
      const edited = EDITS[action](workout, target, context);
      const remainingLifts = listLifts(edited);
      for (const lift of listLifts(workout)) {
        if (!remainingLifts.includes(lift)) removedLifts.add(lift);
      }
      copies[deviceIndex] = cloneWorkout(mergeWorkouts(workout, edited));
      expect(listLifts(copies[deviceIndex])).toEqual(remainingLifts);
    }
    versions.push(copies[deviceIndex]!);
  }
  const loggedLifts = [...new Set(versions.flatMap(listLifts))];
  const expectedLifts = loggedLifts.filter((lift) => !removedLifts.has(lift)).sort();
  return { copies, versions, expectedLifts };
});

type History = typeof historyArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function checkHistories(predicate: (history: History) => void): void {
  fc.assert(fc.property(historyArbitrary, predicate), OPTIONS);
}

describe('mergeWorkouts', () => {
  test('keeps, once, each done set that no device removed after seeing it, in any grouping', () => {
    checkHistories(({ copies: [first, second, third], expectedLifts }) => {
      const merged = mergeWorkouts(mergeWorkouts(first, second), third);
      const ids = merged.blocks.flatMap((block) => [block, ...block.sets]).map(({ id }) => id);
      expect(listLifts(merged)).toEqual(expectedLifts);
      expect(listLifts(mergeWorkouts(first, mergeWorkouts(second, third)))).toEqual(expectedLifts);
      expect(new Set([...ids, ...merged.deletedIds]).size).toBe(
        ids.length + merged.deletedIds.length,
      );
      expect(workoutSchema.safeParse(merged).error).toBeUndefined();
    });
  });

  test('returns a tick or the finish of the base unchanged, so a device can skip that merge', () => {
    checkHistories(({ copies: [first, second] }) => {
      const base = mergeWorkouts(first, second);
      const ticks = listPlacedSets(base).map(({ set }) =>
        completeSet(base, set.id, HOUR_MS, HOUR_MS),
      );
      for (const edited of [...ticks, finishWorkout(base, HOUR_MS, HOUR_MS)]) {
        expect(mergeWorkouts(base, edited)).toEqual(edited);
      }
    });
  });

  test('is commutative', () => {
    checkHistories(({ copies: [first, second] }) => {
      expect(mergeWorkouts(first, second)).toEqual(mergeWorkouts(second, first));
    });
  });

  test('returns base itself for a copy that it already includes', () => {
    checkHistories(({ copies: [first, second] }) => {
      const merged = mergeWorkouts(first, second);
      for (const copy of [first, second, merged]) {
        expect(mergeWorkouts(merged, cloneWorkout(copy))).toBe(merged);
      }
    });
  });

  test('keeps the identity of the blocks and sets that did not change', () => {
    const ticked = completeSet(BASE, BASE.blocks[0]!.sets[0]!.id, 5, 5);
    const { blocks } = mergeWorkouts(BASE, cloneWorkout(ticked));
    expect(blocks[0]!.sets[1]).toBe(BASE.blocks[0]!.sets[1]);
    expect(blocks[1]).toBe(BASE.blocks[1]);
  });

  test('leaves a field unchanged that a newer version omits', () => {
    const [block] = BASE.blocks;
    const extendedSet = { ...block!.sets[0]!, addedField: { reps: 5 } };
    const base = { ...BASE, blocks: [{ ...block!, sets: [extendedSet] }] };
    const edited = updateSets(BASE, [extendedSet.id], { reps: 3 }, 5);
    for (const copy of [edited, completeSet(edited, extendedSet.id, 6, 6)]) {
      expect(mergeWorkouts(base, copy).blocks[0]!.sets[0]).toMatchObject({
        reps: 3,
        addedField: { reps: 5 },
      });
    }
  });
});

test('extractWorkoutDelta has the effect of the whole copy and holds only changed sets', () => {
  checkHistories(({ copies: [base, copy] }) => {
    const delta = cloneWorkout(extractWorkoutDelta(base, copy));
    const baseSets = listPlacedSets(base).map(({ set }) => set);
    expect(mergeWorkouts(base, delta)).toEqual(mergeWorkouts(base, copy));
    for (const { set } of listPlacedSets(delta)) expect(baseSets).not.toContainEqual(set);
  });
});

test('a delta has the same effect on the sets of selectDeltaScope as on the whole workout', () => {
  let narrowedCount = 0;
  checkHistories(({ versions }) => {
    for (const [index, base] of versions.entries()) {
      const changes = extractWorkoutDelta(base, versions[index + 1] ?? BASE);
      const outdatedBlocks = versions[index >> 1]!.blocks.slice(0, 1);
      const movedSets = base.blocks.at(-1)?.sets ?? [];
      const movedBlocks = outdatedBlocks.map((block) => ({ ...block, sets: movedSets }));
      for (const blocks of [changes.blocks, outdatedBlocks, movedBlocks]) {
        const delta = cloneWorkout({ ...changes, blocks });
        const scope = selectDeltaScope(base, delta);
        if (scope === base) continue;
        narrowedCount += 1;
        const merged = replaceDeltaScope(base, scope, mergeWorkouts(scope, delta));
        expect(merged).toEqual(mergeWorkouts(base, delta));
        expect(addImpliedTombstones({ workout: scope }, delta)).toEqual(
          addImpliedTombstones({ workout: base }, delta),
        );
      }
    }
  });
  expect(narrowedCount).toBeGreaterThan(1000);
});

test('applyClientCopy ends with the same done sets in any order of arrival, with auto-finish', () => {
  const arrivalsArbitrary = fc.infiniteStream(fc.nat(99));
  const property = fc.property(historyArbitrary, arrivalsArbitrary, (history, arrivalTimes) => {
    const arrivals = history.versions
      .map((copy) => ({ copy, time: Number(arrivalTimes.next().value) }))
      .sort((left, right) => left.time - right.time);
    let stored: StoredWorkout = assignRevision(undefined, applyClientCopy(undefined, BASE), 1);
    for (const { copy, time } of arrivals) {
      const merged = applyClientCopy(stored, copy);
      const updated = time % 4 === 0 ? applyAutoFinish(merged, 4 * HOUR_MS) : merged;
      if (stored.workout.status === 'finished') expect(updated.workout.status).toBe('finished');
      stored = assignRevision(stored, updated, stored.workout.revision + 1);
    }
    expect(listLifts(stored.workout)).toEqual(history.expectedLifts);
    if (history.expectedLifts.length > 0) expect(stored.workout.status).not.toBe('discarded');
  });
  fc.assert(property, OPTIONS);
});
