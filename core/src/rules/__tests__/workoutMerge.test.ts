import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import type { SetEntry, Workout, WorkoutBlock } from '../../models/workouts';
import { HOUR_MS } from '../calendar';
import { extractWorkoutDelta, mergeWorkouts } from '../workoutMerge';
import { applyAutoFinish, applyClientCopy, type StoredWorkout } from '../workoutReconciliation';

const OPTIONS = { seed: 20_270_107, numRuns: 400 };
const BLOCK_IDS = ['a', 'b', 'c'];
const listSetIds = (blockId: string) => [1, 2, 3].map((number) => `${blockId}${number}`);
const ENTRY_IDS = BLOCK_IDS.flatMap((blockId) => [blockId, ...listSetIds(blockId)]);
const versionArbitrary = fc.integer({ min: 1, max: 6 });

// The content of an entry follows from its version, as it does when every edit advances updatedAt.
function createSet(id: string, version: number): SetEntry {
  return {
    id,
    order: version % 3,
    type: 'normal',
    weightKg: version * 10,
    reps: 8,
    durationSec: null,
    rpe: null,
    done: version > 2,
    completedAt: null,
    updatedAt: version,
  };
}

const createBlockArbitrary = (id: string): fc.Arbitrary<WorkoutBlock> =>
  fc
    .tuple(versionArbitrary, fc.dictionary(fc.constantFrom(...listSetIds(id)), versionArbitrary))
    .map(([version, setVersions]) => ({
      id,
      order: version % 3,
      exerciseId: 'bench-press',
      note: `Note ${version}`,
      supersetGroup: null,
      updatedAt: version,
      sets: Object.entries(setVersions).map((entry) => createSet(...entry)),
    }));

const copyArbitrary: fc.Arbitrary<Workout> = fc
  .record({
    version: versionArbitrary,
    status: fc.constantFrom('active', 'active', 'finished'),
    lastActivityAt: versionArbitrary,
    blocks: fc.subarray(BLOCK_IDS).chain((ids) => fc.tuple(...ids.map(createBlockArbitrary))),
    deletedIds: fc.subarray(ENTRY_IDS, { maxLength: 2 }),
  })
  .map(({ version, ...fields }) => ({
    ...fields,
    id: 'workout',
    name: `Name ${version}`,
    note: '',
    startedAt: 0,
    endedAt: fields.status === 'finished' ? version : null,
    timeZone: 'UTC',
    splitDayId: null,
    sourceCardId: null,
    joinedWorkoutId: null,
    importId: null,
    updatedAt: version,
    revision: 0,
  }))
  .map((copy) => mergeWorkouts(copy, copy));

const listSets = ({ blocks }: Workout) => blocks.flatMap(({ sets }) => sets);
const cloneWorkout = (workout: Workout) => JSON.parse(JSON.stringify(workout)) as Workout;

function getSetVersions(workouts: Workout[]): Record<string, number> {
  const deletedIds = workouts.flatMap((workout) => workout.deletedIds);
  const versions: Record<string, number> = {};
  for (const { id, updatedAt } of workouts.flatMap(listSets)) {
    if (deletedIds.some((deletedId) => id.startsWith(deletedId))) continue;
    versions[id] = Math.max(updatedAt, versions[id] ?? 0);
  }
  return versions;
}

function checkCopies(predicate: (first: Workout, second: Workout, third: Workout) => void): void {
  fc.assert(fc.property(copyArbitrary, copyArbitrary, copyArbitrary, predicate), OPTIONS);
}

describe('mergeWorkouts', () => {
  test('gives the same result in any order and grouping', () => {
    checkCopies((first, second, third) => {
      expect(mergeWorkouts(first, second)).toEqual(mergeWorkouts(second, first));
      expect(mergeWorkouts(mergeWorkouts(first, second), third)).toEqual(
        mergeWorkouts(first, mergeWorkouts(second, third)),
      );
    });
  });

  test('returns base itself for a copy that it already includes', () => {
    checkCopies((first, second) => {
      const merged = mergeWorkouts(first, second);
      expect(mergeWorkouts(merged, cloneWorkout(first))).toBe(merged);
      expect(mergeWorkouts(merged, cloneWorkout(second))).toBe(merged);
    });
  });

  test('keeps the newest version of every set that no tombstone names', () => {
    checkCopies((...copies) => {
      expect(getSetVersions([copies.reduce(mergeWorkouts)])).toEqual(getSetVersions(copies));
    });
  });

  test('keeps the identity of every set that did not change', () => {
    checkCopies((first, second) => {
      for (const set of listSets(mergeWorkouts(first, second))) {
        const baseSet = listSets(first).find(({ id }) => id === set.id);
        expect(set === baseSet).toBe(set.updatedAt === baseSet?.updatedAt);
      }
    });
  });
});

describe('extractWorkoutDelta', () => {
  test('has the effect of the whole copy and holds only the newer sets', () => {
    checkCopies((base, copy) => {
      const delta = cloneWorkout(extractWorkoutDelta(base, copy));
      const baseVersions = getSetVersions([base]);
      expect(mergeWorkouts(base, delta)).toEqual(mergeWorkouts(base, copy));
      expect(listSets(delta).filter((set) => set.updatedAt <= (baseVersions[set.id] ?? 0))).toEqual(
        [],
      );
    });
  });
});

describe('applyClientCopy', () => {
  const requestsArbitrary = fc.array(fc.tuple(copyArbitrary, fc.boolean()), { minLength: 1 });

  test('loses no set and reopens no finished workout, whichever copies ask for auto-finish', () => {
    const property = fc.property(requestsArbitrary, (requests) => {
      let stored: StoredWorkout | undefined;
      for (const [copy, shouldAutoFinish] of requests) {
        const wasFinished = stored?.workout.status === 'finished';
        stored = applyClientCopy(stored, copy);
        if (shouldAutoFinish) stored = applyAutoFinish(stored, 4 * HOUR_MS);
        if (wasFinished) expect(stored.workout.status).toBe('finished');
      }
      const { workout } = stored!;
      expect(getSetVersions([workout])).toEqual(getSetVersions(requests.map(([copy]) => copy)));
      if (listSets(workout).some(({ done }) => done)) expect(workout.status).not.toBe('discarded');
    });
    fc.assert(property, OPTIONS);
  });
});
