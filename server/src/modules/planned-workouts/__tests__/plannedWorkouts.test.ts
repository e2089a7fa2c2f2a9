import { exportRoutes } from '@rackmates/core/models/exports';
import { messageRoutes } from '@rackmates/core/models/messageRoutes';
import { plannedWorkoutRoutes } from '@rackmates/core/models/plannedWorkoutRoutes';
import { DAY_MS } from '@rackmates/core/rules/calendar';
import { getDirectThreadId } from '@rackmates/core/rules/threadIds';
import { randomUUID } from 'node:crypto';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { buildSchedule } from '../../../../../test/factories/plannedWorkouts';
import { TEST_START_TIME } from '../../../../../test/factories/time';
import {
  buildCustomExercise,
  buildSetGroup,
  buildSplitDay,
  buildSplitItem,
} from '../../../../../test/factories/training';
import { blockUser, deleteAccount, getBootstrap } from '../../../../../test/support/accounts';
import { createCrew, joinCrew, leaveCrew, removeMember } from '../../../../../test/support/crews';
import { listTablesContaining } from '../../../../../test/support/databaseScan';
import { listMessages } from '../../../../../test/support/messages';
import {
  answerPlannedWorkout,
  cancelPlannedWorkout,
  listPlannedWorkouts,
  savePlannedWorkout,
} from '../../../../../test/support/plannedWorkouts';
import { recordServerEvents } from '../../../../../test/support/serverEvents';
import { startTestServer } from '../../../../../test/support/testServer';
import type { TestUser } from '../../../../../test/support/testUser';

const WEEKLY = buildSchedule({ isWeekly: true });

const server = await startTestServer();
afterAll(server.close);
beforeEach(() => server.clock.setTime(TEST_START_TIME));

async function createScenario() {
  const [owner, maya, jo] = await Promise.all([1, 2, 3].map(() => server.createUser()));
  const crew = await createCrew(owner, [maya, jo]);
  return {
    owner,
    maya,
    jo,
    crew,
    threadId: crew.id,
    directThreadId: getDirectThreadId(maya.id, jo.id),
  };
}

const listBodies = async (user: TestUser, threadId: string) =>
  (await listMessages(user, threadId)).map(({ body }) => body);

test('a proposal, an edit and a cancellation each post once, however often they are sent', async () => {
  const { maya, jo, threadId } = await createScenario();
  const events = await recordServerEvents(jo, 'planned-workout:update', 'planned-workout:delete');
  const proposal = { id: randomUUID(), threadId, location: 'Iron Works' };
  const [created] = await Promise.all([1, 2].map(() => savePlannedWorkout(maya, proposal)));
  expect(created.answers).toMatchObject([{ userId: maya.id, date: null, isIn: true }]);
  expect((await getBootstrap(jo)).plannedWorkouts).toEqual([created]);

  const edit = { ...proposal, schedule: { ...WEEKLY, timeZone: 'Europe/Berlin' } };
  await Promise.all([1, 2].map(() => savePlannedWorkout(maya, edit)));
  await cancelPlannedWorkout(maya, created.id);
  await expect(cancelPlannedWorkout(maya, created.id)).rejects.toMatchObject({ status: 404 });
  await expect(savePlannedWorkout(maya, proposal)).rejects.toMatchObject({ status: 404 });

  expect(await listPlannedWorkouts(jo)).toEqual([]);
  expect(await listBodies(jo, threadId)).toEqual([
    'Planned: Workout, 2027-01-07 18:00 (UTC), Iron Works',
    'Changed: Workout, weekly from 2027-01-07 18:00 (Europe/Berlin), Iron Works',
    'Cancelled: Workout, weekly from 2027-01-07 18:00 (Europe/Berlin), Iron Works',
  ]);
  await expect
    .poll(() => events)
    .toMatchObject([{ revision: 1 }, { revision: 2 }, { plannedWorkoutId: created.id }]);
});

test('loads and notes that a client leaves in a day are not stored', async () => {
  const { maya, jo, threadId } = await createScenario();
  const exercise = buildCustomExercise({ name: 'Sled push', note: 'private cue' });
  const item = buildSplitItem({
    exerciseId: exercise.id,
    note: 'private note',
    startWeightKg: 101.25,
    setGroups: [buildSetGroup({ load: { type: 'fixed', weightKg: 142.75 } })],
  });
  const day = {
    name: 'Legs',
    days: [{ ...buildSplitDay('Legs'), items: [item] }],
    customExercises: [exercise],
  };
  const created = await savePlannedWorkout(maya, { threadId, day });
  expect(await savePlannedWorkout(maya, { ...created, day })).toEqual(created);
  expect((await listPlannedWorkouts(jo))[0].day.customExercises).toMatchObject([
    { name: 'Sled push' },
  ]);
  expect(
    await listTablesContaining(server.services.pool, [
      'private cue',
      'private note',
      '101.25',
      '142.75',
    ]),
  ).toEqual([]);
});

test('concurrent answers are all kept, and a delayed one does not replace a later one', async () => {
  const { owner, maya, jo, threadId } = await createScenario();
  const { id } = await savePlannedWorkout(maya, { threadId, schedule: WEEKLY });
  await Promise.all([
    answerPlannedWorkout(owner, id),
    answerPlannedWorkout(jo, id),
    answerPlannedWorkout(jo, id, { date: '2027-01-14', answeredAt: TEST_START_TIME + 3 }),
  ]);
  await answerPlannedWorkout(jo, id, { isIn: false, answeredAt: TEST_START_TIME + 2 });
  await answerPlannedWorkout(jo, id, { answeredAt: TEST_START_TIME + 1 });
  const [{ answers }] = await listPlannedWorkouts(maya);
  expect(new Set(answers.map(({ userId, date, isIn }) => [userId, date, isIn]))).toEqual(
    new Set([
      [maya.id, null, true],
      [owner.id, null, true],
      [jo.id, null, false],
      [jo.id, '2027-01-14', true],
    ]),
  );
});

test('an answer that arrives after an edit applies to the one week that it was given for', async () => {
  const { owner, maya, jo, threadId } = await createScenario();
  const { id } = await savePlannedWorkout(maya, { threadId });
  await savePlannedWorkout(maya, { id, threadId, schedule: WEEKLY });
  await savePlannedWorkout(maya, {
    id,
    threadId,
    schedule: { ...WEEKLY, startDate: '2027-01-08' },
  });
  await answerPlannedWorkout(jo, id, { isForSingleWorkout: true });
  const { answers } = await answerPlannedWorkout(owner, id, { date: '2027-01-14', isIn: false });
  expect(answers).toMatchObject([
    { userId: maya.id, date: null },
    { userId: jo.id, date: '2027-01-08', isIn: true },
    { userId: owner.id, date: '2027-01-15', isIn: false },
  ]);
});

test('one week is cancelled and restored, with one message each', async () => {
  const { owner, maya, threadId } = await createScenario();
  const { id } = await savePlannedWorkout(maya, { threadId, schedule: WEEKLY });
  const { cancelOccurrence, restoreOccurrence } = plannedWorkoutRoutes;
  const results = [];
  for (const route of [cancelOccurrence, cancelOccurrence, restoreOccurrence, restoreOccurrence]) {
    results.push(
      (await owner.callRoute(route, { params: { plannedWorkoutId: id, date: '2027-01-14' } }))
        .cancelledDates,
    );
  }
  expect(results).toEqual([['2027-01-14'], ['2027-01-14'], [], []]);
  expect((await listBodies(maya, threadId)).slice(1)).toEqual([
    'One week cancelled: Workout, 2027-01-14 18:00 (UTC)',
    'Back on: Workout, 2027-01-14 18:00 (UTC)',
  ]);
});

test('a past time, an unscheduled date, a future answer and another thread are refused', async () => {
  const { maya, threadId, directThreadId } = await createScenario();
  const stored = await savePlannedWorkout(maya, { threadId });
  const results = await Promise.allSettled([
    savePlannedWorkout(maya, { threadId, schedule: buildSchedule({ startDate: '2027-01-05' }) }),
    answerPlannedWorkout(maya, stored.id, { date: '2027-01-14' }),
    answerPlannedWorkout(maya, stored.id, { answeredAt: TEST_START_TIME + 2 * DAY_MS }),
    savePlannedWorkout(maya, { ...stored, threadId: directThreadId }),
  ]);
  expect(results.map(({ reason }) => reason?.code)).toEqual([
    'invalid_input',
    'not_found',
    'timestamp_in_future',
    'conflict',
  ]);
  expect(await listPlannedWorkouts(maya)).toEqual([stored]);
});

test('a thread holds 14 planned workouts, and a user proposes 20', async () => {
  const { maya, jo, threadId, directThreadId } = await createScenario();
  for (let index = 0; index < 20; index += 1)
    await savePlannedWorkout(maya, { threadId: index < 14 ? threadId : directThreadId });
  const expectedError = { code: 'limit_exceeded' };
  await expect(savePlannedWorkout(jo, { threadId })).rejects.toMatchObject(expectedError);
  await expect(savePlannedWorkout(maya, { threadId: directThreadId })).rejects.toMatchObject(
    expectedError,
  );
  await savePlannedWorkout(jo, { threadId: directThreadId });
  expect(await listPlannedWorkouts(jo)).toHaveLength(21);
});

test('a new member receives what is planned', async () => {
  const { maya, crew, threadId } = await createScenario();
  const plannedWorkout = await savePlannedWorkout(maya, { threadId });
  const newcomer = await server.createUser();
  const events = await recordServerEvents(newcomer, 'planned-workout:update');
  await joinCrew(newcomer, crew);
  await expect.poll(() => events).toEqual([plannedWorkout]);
});

test.each([
  ['leaves', ({ maya, threadId }) => leaveCrew(maya, threadId)],
  ['is removed', ({ owner, maya, threadId }) => removeMember(owner, threadId, maya.id)],
  ['deletes their account', ({ maya }) => deleteAccount(maya)],
])('a member who %s loses their proposals, answers and direct plans', async (_, endMembership) => {
  const scenario = await createScenario();
  const { maya, jo, threadId, directThreadId } = scenario;
  const proposed = await savePlannedWorkout(maya, { threadId });
  const direct = await savePlannedWorkout(jo, { threadId: directThreadId });
  const answered = await savePlannedWorkout(jo, { threadId });
  await answerPlannedWorkout(maya, answered.id);
  const deletions = await recordServerEvents(jo, 'planned-workout:delete');
  await endMembership(scenario);
  expect(await listPlannedWorkouts(jo)).toEqual([{ ...answered, revision: 3 }]);
  const { messages } = await jo.callRoute(messageRoutes.listMessages, {
    params: { threadId },
    query: {},
  });
  expect(messages.at(-1).notice).toMatchObject({ hasCancelledPlans: true });
  await expect
    .poll(() => deletions)
    .toEqual([{ plannedWorkoutId: proposed.id }, { plannedWorkoutId: direct.id }]);
});

test("a member who leaves loses the crew's plans, and keeps a direct one while another crew is shared", async () => {
  const { maya, jo, threadId, directThreadId } = await createScenario();
  await createCrew(maya, [jo]);
  const direct = await savePlannedWorkout(jo, { threadId: directThreadId });
  const { id } = await savePlannedWorkout(jo, { threadId });
  const deletions = await recordServerEvents(maya, 'planned-workout:delete');
  await leaveCrew(maya, threadId);
  expect(await listPlannedWorkouts(maya)).toEqual([direct]);
  await expect.poll(() => deletions).toEqual([{ plannedWorkoutId: id }]);
});

test("a block cancels direct plans, withdraws the blocker's answers and refuses a new direct plan", async () => {
  const { maya, jo, threadId, directThreadId } = await createScenario();
  await savePlannedWorkout(maya, { threadId: directThreadId });
  const crewWorkout = await savePlannedWorkout(maya, { threadId });
  await answerPlannedWorkout(jo, crewWorkout.id);
  await blockUser(jo, maya.id);
  expect(await listPlannedWorkouts(maya)).toEqual([{ ...crewWorkout, revision: 3 }]);
  await expect(savePlannedWorkout(maya, { threadId: directThreadId })).rejects.toMatchObject({
    code: 'user_blocked',
  });
});

test('a single workout ends two hours after its time and is then deleted, whereas a series stays', async () => {
  const { maya, threadId } = await createScenario();
  const single = await savePlannedWorkout(maya, { threadId });
  const weekly = await savePlannedWorkout(maya, { threadId, schedule: WEEKLY });
  server.clock.setTime(Date.parse('2027-01-07T19:50Z'));
  expect(await listPlannedWorkouts(maya)).toHaveLength(2);
  server.clock.setTime(Date.parse('2027-01-07T20:01Z'));
  expect(await listPlannedWorkouts(maya)).toEqual([weekly]);
  await expect(answerPlannedWorkout(maya, single.id)).rejects.toMatchObject({ status: 404 });
  server.clock.advanceTime(DAY_MS);
  await server.runJobs();
  const rows = await server.services.database
    .selectFrom('plannedWorkouts')
    .select('id')
    .where('threadId', '=', threadId)
    .execute();
  expect(rows).toEqual([{ id: weekly.id }]);
});

test("the account export has the user's own proposals and answers only", async () => {
  const { maya, jo, threadId } = await createScenario();
  const { id } = await savePlannedWorkout(maya, { threadId, location: 'Iron Works' });
  await answerPlannedWorkout(jo, id, { isIn: false });
  const exportAccount = (user: TestUser) => user.callRoute(exportRoutes.exportAccount);
  expect((await exportAccount(maya)).sections.plannedWorkouts).toMatchObject([
    { id, location: 'Iron Works' },
  ]);
  expect((await exportAccount(jo)).sections).toMatchObject({
    plannedWorkouts: [],
    plannedWorkoutAnswers: [{ plannedWorkoutId: id, isIn: false }],
  });
});
