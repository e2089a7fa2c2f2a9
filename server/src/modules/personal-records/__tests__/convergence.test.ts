import type { Workout } from '@rackmates/core/models/workouts';
import { DAY_MS } from '@rackmates/core/rules/calendar';
import { getRankTier } from '@rackmates/core/rules/ranks';
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { TEST_START_TIME } from '../../../../../test/factories/time';
import { buildBlock, buildWorkout } from '../../../../../test/factories/workouts';
import { updateProfile } from '../../../../../test/support/accounts';
import { createCrew } from '../../../../../test/support/crews';
import { getProfile } from '../../../../../test/support/history';
import { listCrewPosts } from '../../../../../test/support/messages';
import { startTestServer } from '../../../../../test/support/testServer';
import type { TestUser } from '../../../../../test/support/testUser';

const server = await startTestServer();
afterAll(server.close);
const { database, imports, users, workouts } = server.services;

const WORKOUT_COUNT = 5;
const EXERCISE_IDS = ['deadlift', 'sumo-deadlift', 'pull-up'];

const contentArbitrary = fc.record({
  // Few distinct starts, so that ties occur.
  startedAt: fc
    .integer({ min: 1, max: 4 })
    .map((dayCount) => TEST_START_TIME - dayCount * DAY_MS + 123),
  exerciseId: fc.constantFrom(...EXERCISE_IDS),
  sets: fc.array(
    fc.record({
      weightKg: fc.constantFrom(0, 70, 80, 100, 100.003, 100.006, 180),
      reps: fc.constantFrom(0, 1, 5, 10, 13),
    }),
    { minLength: 2, maxLength: 2 },
  ),
});

const operationArbitrary = fc.record({
  type: fc.constantFrom(
    'save',
    'save',
    'save',
    'save',
    'save',
    'delete',
    'import',
    'undo',
    'bodyweight',
  ),
  index: fc.nat(WORKOUT_COUNT - 1),
  /** Orders the edits of a workout; a lower version after a higher one is a late retry. */
  version: fc.nat(5),
  isRetried: fc.boolean(),
  content: contentArbitrary,
});
type Operation = typeof operationArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function createOperationRunner(user: TestUser): (operation: Operation) => Promise<unknown> {
  const idsByKey = new Map<string, string>();
  const getId = (key: string): string => {
    const id = idsByKey.get(key) ?? randomUUID();
    idsByKey.set(key, id);
    return id;
  };
  const importIds: string[] = [];
  return async ({ type, index, version: updatedAt, content: { startedAt, exerciseId, sets } }) => {
    const id = getId(`workout ${index}`);
    if (type === 'delete') return workouts.deleteWorkout(user.id, id);
    if (type === 'bodyweight') {
      return updateProfile(user, { bodyweightKg: 50 + 15 * index });
    }
    if (type === 'undo') {
      const importId = importIds.shift();
      return importId && imports.undoImport(user.id, importId);
    }
    if (type === 'import') {
      const importId = randomUUID();
      importIds.push(importId);
      const blocks = [{ exerciseIndex: 0, note: '', supersetGroup: null, sets }];
      return imports.importBatch(user.id, importId, {
        fileName: 'history.csv',
        source: 'strong',
        exercises: [exerciseId],
        workouts: [
          { name: 'Imported', note: '', startedAt, endedAt: startedAt, timeZone: 'UTC', blocks },
        ],
      });
    }
    const versionedSets = sets.map((set, order) => ({
      ...set,
      updatedAt,
      id: getId(`set ${index} ${order}`),
    }));
    const blocks = [
      buildBlock(exerciseId, versionedSets, { updatedAt, id: getId(`block ${index}`) }),
    ];
    return workouts.saveWorkout(user.id, buildWorkout({ id, startedAt, updatedAt, blocks }));
  };
}

/** The rules, written without the code under test. */
function computeExpectedRecords(history: Workout[]) {
  const formulas: Record<string, (weightKg: number, reps: number) => number> = {
    e1rm: (weightKg, reps) => (reps >= 1 && reps <= 12 ? weightKg * (1 + reps / 30) : 0),
    weight: (weightKg, reps) => (reps >= 1 ? weightKg : 0),
    reps: (weightKg, reps) => (weightKg === 0 ? reps : 0),
  };
  return EXERCISE_IDS.flatMap((exerciseId) =>
    Object.entries(formulas).flatMap(([type, getValue]) => {
      const steps: { workoutId: string; value: number; reps: number }[] = [];
      for (const { id: workoutId, blocks } of history) {
        const sets = blocks.flatMap((block) => (block.exerciseId === exerciseId ? block.sets : []));
        const value = Math.max(0, ...sets.map((set) => getValue(set.weightKg, set.reps)));
        const reps = Math.max(0, ...sets.map((set) => (set.weightKg === value ? set.reps : 0)));
        const record = steps.at(-1);
        const gain = value - (record?.value ?? 0);
        const hasMoreReps = type === 'weight' && record && gain >= -0.005 && reps > record.reps;
        if (gain > 0.005 || hasMoreReps) steps.push({ workoutId, value, reps });
      }
      return steps.map((step) => ({
        workoutId: step.workoutId,
        value: step.value,
        exerciseId,
        type,
        isStanding: step === steps.at(-1),
      }));
    }),
  );
}

test('stored records, ranks and posts equal a recomputation after any sequence of changes', async () => {
  const operationsArbitrary = fc.array(operationArbitrary, { minLength: 8, maxLength: 16 });
  const property = fc.asyncProperty(operationsArbitrary, async (operations) => {
    const user = await server.createUser();
    const crew = await createCrew(user);
    const runOperation = createOperationRunner(user);
    for (const operation of [...operations, ...operations.filter(({ isRetried }) => isRetried)]) {
      await runOperation(operation);
    }

    const history = (await imports.exportWorkouts(user.id, {})).items.toReversed();
    const expectedRecords = computeExpectedRecords(history);
    const rows = await database
      .selectFrom('personalRecords')
      .selectAll()
      .where('userId', '=', user.id)
      .execute();
    const storedRecords = rows.map(({ workoutId, value, exerciseId, type, supersededAt }) => ({
      workoutId,
      value,
      exerciseId,
      type,
      isStanding: supersededAt === null,
    }));
    expect(new Set(storedRecords)).toEqual(new Set(expectedRecords));

    const sets = history.flatMap(({ blocks }) => blocks.flatMap((block) => block.sets));
    for (const { setId, weightKg, reps } of rows) {
      expect(sets.find(({ id }) => id === setId)).toMatchObject({ weightKg, reps });
    }

    const { bodyweightKg } = await users.getUser(database, user.id);
    const liftRecords = expectedRecords.filter(
      (record) => record.type === 'e1rm' && record.exerciseId !== 'pull-up',
    );
    const e1rmKg = Math.max(0, ...liftRecords.map(({ value }) => value));
    const tier = getRankTier({ lift: 'deadlift', e1rmKg, bodyweightKg });
    expect(await getProfile(user)).toMatchObject({
      workoutCount: history.length,
      ranks: e1rmKg > 0 ? [{ lift: 'deadlift', e1rmKg, tier }] : [],
    });

    const prKeys = rows
      .filter((row) => row.previousValue !== null)
      .map((row) => [row.workoutId, row.exerciseId, row.weightKg, row.reps].join());
    for (const { refId, post } of await listCrewPosts(user, crew.id, 'pr')) {
      expect(prKeys).toContain([refId, post.exerciseId, post.weightKg, post.reps].join());
    }
  });
  await fc.assert(property, { seed: 1, numRuns: 30, endOnFailure: true });
});
