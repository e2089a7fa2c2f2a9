import { randomUUID } from 'node:crypto';
import { trainingRoutes } from '@rackmates/core/models/training';
import type { Workout } from '@rackmates/core/models/workouts';
import { DAY_MS, HOUR_MS } from '@rackmates/core/rules/calendar';
import { convertToKg, getDisplayWeight } from '@rackmates/core/rules/units';
import { extractWorkoutDelta } from '@rackmates/core/rules/workoutMerge';
import { sql } from 'kysely';
import { afterAll, describe, expect, test } from 'vitest';
import { TEST_START_TIME } from '../../../../../test/factories/time';
import { buildBlock, buildWorkout } from '../../../../../test/factories/workouts';
import { createCrew } from '../../../../../test/support/crews';
import { startTestServer } from '../../../../../test/support/testServer';
import {
  deleteWorkout,
  editSet,
  getWorkout,
  saveWorkout,
} from '../../../../../test/support/workouts';

const server = await startTestServer();
const user = await server.createUser();
afterAll(server.close);

const buildActiveWorkout = (setCount = 3) =>
  buildWorkout({
    status: 'active',
    blocks: [buildBlock('bench-press', Array(setCount).fill({ done: false }))],
  });
const listDoneFlags = ({ blocks }: Workout) =>
  blocks.flatMap(({ sets }) => sets.map(({ done }) => done));
const tickSet = (workout: Workout, setIndex: number) =>
  editSet(workout, { done: true }, { setIndex });
const finishWorkout = (workout: Workout): Workout => ({
  ...workout,
  status: 'finished',
  endedAt: TEST_START_TIME,
});

function sendDelta(base: Workout, workout: Workout, client = user) {
  return client.callRoute(trainingRoutes.saveWorkoutDelta, {
    params: { workoutId: base.id },
    body: extractWorkoutDelta(base, workout),
  });
}

describe('saveWorkout', () => {
  test('a repeated request, concurrent or late, changes nothing', async () => {
    const workout = buildWorkout();
    const [first, second] = await Promise.all([1, 2].map(() => saveWorkout(user, workout)));
    const edited = await saveWorkout(user, editSet(workout, { reps: 9 }));

    expect(first).toEqual({ ...workout, revision: second!.revision });
    expect(await saveWorkout(user, workout)).toEqual(edited);
  });

  test('concurrent copies from several devices keep every ticked set', async () => {
    const workout = buildActiveWorkout(6);
    await Promise.all([0, 1, 2, 4, 5].map((index) => saveWorkout(user, tickSet(workout, index))));
    expect(listDoneFlags(await getWorkout(user, workout.id))).toEqual([
      true,
      true,
      true,
      false,
      true,
      true,
    ]);
  });

  test('only a tombstone removes a set, and a late copy does not restore it', async () => {
    const workout = await saveWorkout(user, buildWorkout());
    const [deletedSet, ...keptSets] = workout.blocks[0]!.sets;

    expect(await saveWorkout(user, { ...workout, blocks: [] })).toEqual(workout);
    await saveWorkout(user, { ...workout, deletedIds: [deletedSet!.id] });
    const merged = await saveWorkout(user, editSet(workout, { reps: 12 }));

    expect(merged.blocks[0]!.sets).toEqual(keptSets);
  });

  test('a newer active copy adds its sets and leaves the workout finished', async () => {
    const workout = buildActiveWorkout();
    await saveWorkout(user, finishWorkout(tickSet(workout, 0)));
    const merged = await saveWorkout(user, { ...tickSet(workout, 1), updatedAt: TEST_START_TIME });

    expect(merged).toMatchObject({ status: 'finished', endedAt: TEST_START_TIME });
    expect(listDoneFlags(merged)).toEqual([true, true, false]);
  });

  test("editing yesterday's workout leaves today's sets unchanged", async () => {
    const past = await saveWorkout(user, buildWorkout({ startedAt: TEST_START_TIME - DAY_MS }));
    const active = await saveWorkout(user, tickSet(buildActiveWorkout(), 0));
    await saveWorkout(user, editSet(past, { weightKg: 65 }));
    expect(await getWorkout(user, active.id)).toEqual(active);
  });

  test('90 lb reads back as 90 lb', async () => {
    const weightKg = convertToKg(90, 'lb');
    const { id } = await saveWorkout(user, editSet(buildWorkout(), { weightKg }));
    const [set] = (await getWorkout(user, id)).blocks[0]!.sets;
    expect([set!.weightKg, getDisplayWeight(set!.weightKg, 'lb')]).toEqual([weightKg, 90]);
  });

  test('derives its columns from the done sets and the local start, and ignores importId', async () => {
    const { id } = await saveWorkout(
      user,
      buildWorkout({
        startedAt: Date.parse('2027-01-03T23:08:00Z'),
        timeZone: 'Europe/Berlin',
        importId: randomUUID(),
        blocks: [
          buildBlock('bench-press', [[60, 8], [80, 5], { done: false }]),
          buildBlock('assisted-dip', [[30, 8]]),
        ],
      }),
    );
    const row = await server.services.database
      .selectFrom('workouts')
      .select(['localDate', 'weekStart', 'isCounted', 'doneSetCount', 'volumeKg', 'importId'])
      .where('id', '=', id)
      .executeTakeFirst();
    expect(row).toEqual({
      localDate: '2027-01-04',
      weekStart: '2027-01-04',
      isCounted: true,
      doneSetCount: 3,
      volumeKg: 880,
      importId: null,
    });
  });

  const block = buildBlock();
  const buildLargeBlock = () => buildBlock('bench-press', Array(251).fill({}));
  const future = TEST_START_TIME + 25 * HOUR_MS;
  test.each<[string, Partial<Workout>, string, string]>([
    ['502 sets', { blocks: [buildLargeBlock(), buildLargeBlock()] }, 'limit_exceeded', '500 sets'],
    [
      '101 blocks',
      { blocks: Array.from({ length: 101 }, () => buildBlock()) },
      'invalid_input',
      '100',
    ],
    [
      'a repeated id',
      { blocks: [buildBlock(), { ...block, id: block.sets[0]!.id }] },
      'invalid_input',
      'unique',
    ],
    ['1001 kg', { blocks: [buildBlock('bench-press', [[1001, 1]])] }, 'invalid_input', '1000'],
    ['an end before the start', { endedAt: 1 }, 'invalid_input', 'endedAt'],
    ['no end', { endedAt: null }, 'invalid_input', 'endedAt'],
    ['a future start', { startedAt: future }, 'timestamp_in_future', '24 h'],
    [
      'a future set',
      { blocks: [buildBlock('dip', [{ updatedAt: future }])] },
      'timestamp_in_future',
      '24 h',
    ],
    [
      'an unknown exercise',
      { blocks: [buildBlock('no-such-lift')] },
      'exercise_not_found',
      'no-such-lift',
    ],
  ])('refuses %s and stores nothing', async (_, overrides, code, text) => {
    const workout = buildWorkout(overrides);
    await expect(saveWorkout(user, workout)).rejects.toMatchObject({
      code,
      message: expect.stringContaining(text),
    });
    await expect(getWorkout(user, workout.id)).rejects.toMatchObject({ code: 'not_found' });
  });

  test("refuses every request for another user's workout and leaves it unchanged", async () => {
    const workout = await saveWorkout(user, buildActiveWorkout());
    const nonMember = await server.createUser();
    const results = await Promise.allSettled([
      getWorkout(nonMember, workout.id),
      saveWorkout(nonMember, finishWorkout(workout)),
      sendDelta(workout, tickSet(workout, 0), nonMember),
      deleteWorkout(nonMember, workout.id),
    ]);
    expect(results).toMatchObject(Array(4).fill({ reason: { code: 'not_found' } }));
    expect(await getWorkout(user, workout.id)).toEqual(workout);
  });
});

describe('saveWorkoutDelta', () => {
  test('merges one set into the revision that it is based on', async () => {
    const workout = await saveWorkout(user, buildActiveWorkout());
    const { revision } = await sendDelta(workout, tickSet(workout, 1));
    expect(await getWorkout(user, workout.id)).toEqual({ ...tickSet(workout, 1), revision });
  });

  test('applies only one of two concurrent deltas, and none after Finish', async () => {
    const workout = await saveWorkout(user, buildActiveWorkout());
    const responses = await Promise.all(
      [0, 1].map((setIndex) => sendDelta(workout, tickSet(workout, setIndex))),
    );
    const { revision } = await saveWorkout(user, finishWorkout(workout));

    expect(responses.filter((response) => response.revision === null)).toHaveLength(1);
    expect(await sendDelta({ ...workout, revision }, tickSet(workout, 2))).toEqual({
      revision: null,
    });
  });

  test('changes no indexed column, so that the update can be heap-only', async () => {
    const workout = await saveWorkout(user, buildActiveWorkout());
    const readIndexedValues = () =>
      sql`SELECT key, value FROM workouts, jsonb_each(to_jsonb(workouts))
        WHERE id = ${workout.id} AND EXISTS (
          SELECT FROM pg_indexes WHERE tablename = 'workouts' AND indexdef ~ ('\\m' || key || '\\M')
        ) ORDER BY key`.execute(server.services.database);
    const { rows: expectedRows } = await readIndexedValues();
    await sendDelta(workout, tickSet(workout, 0));

    expect(expectedRows).toContainEqual({ key: 'status', value: 'active' });
    expect((await readIndexedValues()).rows).toEqual(expectedRows);
  });

  test('completes while the user and their crew are locked', async () => {
    const lifter = await server.createUser();
    await createCrew(lifter, []);
    const workout = await saveWorkout(lifter, buildActiveWorkout());
    const { memberships, runTransaction, users } = server.services;
    const response = await runTransaction(async (transaction) => {
      await users.lockUser(transaction, lifter.id);
      await memberships.lockUserCrews(transaction, lifter.id);
      return sendDelta(workout, tickSet(workout, 0), lifter);
    });
    expect(response).toEqual({ revision: workout.revision + 1 });
  });
});

describe('discarding and deleting', () => {
  test('a deletion empties the workout, and a late retry does not restore it', async () => {
    const workout = await saveWorkout(user, buildWorkout({ note: 'Sore shoulder' }));
    const tombstone = await deleteWorkout(user, workout.id);

    expect(await deleteWorkout(user, workout.id)).toEqual(tombstone);
    expect(await saveWorkout(user, editSet(workout, { reps: 9 }))).toMatchObject({
      status: 'discarded',
      note: '',
      blocks: [],
      revision: tombstone.revision,
    });
  });

  test('a deletion that arrives before the first save still applies', async () => {
    const workout = buildWorkout();
    await deleteWorkout(user, workout.id);
    expect((await saveWorkout(user, workout)).status).toBe('discarded');
  });

  test('a discard applies only if the device saw every done set', async () => {
    const staleCopy = tickSet(buildActiveWorkout(), 0);
    const workout = await saveWorkout(user, tickSet(staleCopy, 1));

    expect(await saveWorkout(user, { ...staleCopy, status: 'discarded' })).toEqual(workout);
    expect((await saveWorkout(user, { ...workout, status: 'discarded' })).status).toBe('discarded');
  });

  test('a workout that another device finished is kept after a discard, with the sets of both', async () => {
    const activeCopy = tickSet(buildActiveWorkout(), 0);
    await saveWorkout(user, finishWorkout(activeCopy));
    const merged = await saveWorkout(user, { ...tickSet(activeCopy, 2), status: 'discarded' });
    expect([merged.status, listDoneFlags(merged)]).toEqual(['finished', [true, false, true]]);
  });
});
