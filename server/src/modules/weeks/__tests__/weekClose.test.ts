import { addWeeks } from '@rackmates/core/rules/weeks';
import { sql } from 'kysely';
import { afterAll, beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { TEST_START_TIME } from '../../../../../test/factories/time';
import { buildWorkout } from '../../../../../test/factories/workouts';
import { updateProfile } from '../../../../../test/support/accounts';
import { findCrew, joinCrew, leaveCrew } from '../../../../../test/support/crews';
import { renewSession, startTestServer } from '../../../../../test/support/testServer';
import {
  closeWeeksAt,
  getWeekStatus,
  listClosedWeeks,
  saveCountedWorkout,
} from '../../../../../test/support/weeks';
import { saveWorkout } from '../../../../../test/support/workouts';
import { createWeeksService } from '../service';
import { createCrewOfTwo, WEEK_1, WEEK_2, WEEK_3, WEEK_4 } from './crewOfTwo';

const server = await startTestServer();
afterAll(server.close);
beforeEach(() => server.clock.setTime(TEST_START_TIME));

test('closeDueWeeks increments streakWeeks and posts when every member meets weeklyGoal', async () => {
  const { crew, owner, meetGoal, listStreakPosts } = await createCrewOfTwo(server);
  await meetGoal(WEEK_1);
  await closeWeeksAt(server, '2027-01-10T23:50Z');
  expect(await listClosedWeeks(owner, crew.id)).toEqual([]);

  await closeWeeksAt(server, WEEK_2);
  expect((await findCrew(owner, crew.id))?.streakWeeks).toBe(1);
  expect(await listStreakPosts()).toMatchObject([
    { kind: 'streak', weekStart: WEEK_1, outcome: 'met', previousStreakWeeks: 0, streakWeeks: 1 },
  ]);
});

test('closeDueWeeks resets streakWeeks when one member is below weeklyGoal', async () => {
  const { crew, owner, member, meetGoal, listStreakPosts } = await createCrewOfTwo(server);
  await meetGoal(WEEK_1);
  await closeWeeksAt(server, WEEK_2);
  await saveCountedWorkout(owner, WEEK_2);
  await closeWeeksAt(server, WEEK_3);

  expect((await listClosedWeeks(owner, crew.id))[1]).toMatchObject({
    outcome: 'missed',
    streakWeeks: 0,
    progress: [
      { userId: owner.id, workoutCount: 1, isMet: true },
      { userId: member.id, workoutCount: 0, isMet: false },
    ],
  });
  expect((await listStreakPosts())[1]).toMatchObject({ outcome: 'missed', previousStreakWeeks: 1 });
});

test('an inactive crew gets no post', async () => {
  const { listOutcomes, listStreakPosts } = await createCrewOfTwo(server);
  await closeWeeksAt(server, WEEK_3);
  expect(await listOutcomes()).toEqual(['waiting', 'missed']);
  expect(await listStreakPosts()).toEqual([]);
});

test('a new member is required from their first full week', async () => {
  const { crew, meetGoal, listOutcomes } = await createCrewOfTwo(server);
  await meetGoal(WEEK_1);
  await closeWeeksAt(server, WEEK_2);
  await joinCrew(await server.createUser(), crew);
  await meetGoal(WEEK_2);
  await meetGoal(WEEK_3);
  await closeWeeksAt(server, WEEK_4);
  expect(await listOutcomes()).toEqual(['met', 'met', 'missed']);
});

test('a crew with one member keeps its streak, even if a second joins before a delayed close', async () => {
  const { crew, member, meetGoal, getStreak, listOutcomes } = await createCrewOfTwo(server);
  await meetGoal(WEEK_1);
  await closeWeeksAt(server, WEEK_2);
  await leaveCrew(member, crew.id);
  server.clock.setTime(WEEK_3);
  await joinCrew(await server.createUser(), crew);
  await closeWeeksAt(server, WEEK_3);
  expect(await listOutcomes()).toEqual(['met', 'waiting']);
  expect(await getStreak()).toBe(1);
});

test("a week closes only when Sunday has ended in every member's time zone", async () => {
  const { listOutcomes } = await createCrewOfTwo(server, {
    timeZones: ['Pacific/Kiritimati', 'Pacific/Pago_Pago'],
  });
  await closeWeeksAt(server, '2027-01-11T10:50Z');
  expect(await listOutcomes()).toEqual([]);
  await closeWeeksAt(server, '2027-01-11T11:00Z');
  expect(await listOutcomes()).toEqual(['waiting']);
});

test('closesAt follows time zone changes and departures', async () => {
  const { crew, owner, member, listOutcomes } = await createCrewOfTwo(server);
  await updateProfile(member, { timeZone: 'America/Los_Angeles' });
  expect((await getWeekStatus(owner, crew.id)).closesAt).toBe(Date.parse('2027-01-11T08:00Z'));
  await closeWeeksAt(server, WEEK_2);
  expect(await listOutcomes()).toEqual([]);

  await leaveCrew(member, crew.id);
  await closeWeeksAt(server, WEEK_2);
  expect(await listOutcomes()).toEqual(['waiting']);
});

test("closing Berlin's 169-hour week of 2026-10-19 twice raises the streak by 1", async () => {
  server.clock.setTime('2026-10-19T08:00Z');
  const { meetGoal, getStreak, listStreakPosts } = await createCrewOfTwo(server, {
    timeZones: ['Europe/Berlin', 'Europe/Berlin'],
  });
  await meetGoal('2026-10-19');
  await closeWeeksAt(server, '2026-10-25T22:30Z');
  expect(await getStreak()).toBe(0);

  await closeWeeksAt(server, '2026-10-25T23:00Z');
  await closeWeeksAt(server, '2026-10-26T00:00Z');
  expect(await getStreak()).toBe(1);
  expect(await listStreakPosts()).toHaveLength(1);
});

test('weeks missed during downtime close in order, once, under concurrent runs', async () => {
  const { meetGoal, listStreakPosts } = await createCrewOfTwo(server);
  for (const weekStart of [WEEK_1, WEEK_2, WEEK_4]) await meetGoal(weekStart);
  const youngerCrew = await createCrewOfTwo(server);

  await Promise.all([1, 2, 3].map(() => closeWeeksAt(server, addWeeks(WEEK_4, 1))));
  expect((await listStreakPosts()).map((post) => [post.weekStart, post.streakWeeks])).toEqual([
    [WEEK_1, 1],
    [WEEK_2, 2],
    [WEEK_3, 0],
    [WEEK_4, 1],
  ]);
  expect(await youngerCrew.listOutcomes()).toEqual(['waiting']);
});

test("a workout from Sunday 23:50 to Monday 00:20 delays the close and counts once, in Sunday's week", async () => {
  const { crew, owner, member, listOutcomes } = await createCrewOfTwo(server);
  await saveCountedWorkout(owner, WEEK_1);
  server.clock.setTime('2027-01-11T00:05Z');
  const startedAt = Date.parse('2027-01-10T23:50Z');
  const activeWorkout = buildWorkout({
    status: 'active',
    startedAt,
    lastActivityAt: server.clock.now(),
  });
  await saveWorkout(member, activeWorkout);
  await closeWeeksAt(server, '2027-01-11T00:10Z');
  expect(await listOutcomes()).toEqual([]);

  const endedAt = Date.parse('2027-01-11T00:20Z');
  await saveWorkout(member, { ...activeWorkout, status: 'finished', endedAt, updatedAt: endedAt });
  await closeWeeksAt(server, endedAt);
  expect(await listOutcomes()).toEqual(['met']);
  const { members } = await getWeekStatus(owner, crew.id);
  expect(members[1]?.progress).toEqual([{ weekStart: WEEK_1, workoutCount: 1 }]);
});

test.each([
  ['idle for over 15 minutes', '2027-01-10T23:00Z', '2027-01-10T23:50Z'],
  ['of the new week', '2027-01-11T00:01Z', '2027-01-11T00:09Z'],
])('an active workout %s does not delay the close', async (_, startTime, lastActivityTime) => {
  const { member, listOutcomes } = await createCrewOfTwo(server);
  server.clock.setTime(lastActivityTime);
  await saveWorkout(
    member,
    buildWorkout({
      status: 'active',
      startedAt: Date.parse(startTime),
      lastActivityAt: Date.parse(lastActivityTime),
    }),
  );
  await closeWeeksAt(server, '2027-01-11T00:10Z');
  expect(await listOutcomes()).toEqual(['waiting']);
});

test('the streak rises when two members meet the goal and the third deletes the account', async () => {
  const { crew, meetGoal, getStreak } = await createCrewOfTwo(server);
  const thirdMember = await server.createUser();
  await joinCrew(thirdMember, crew);
  await meetGoal(WEEK_1);
  await server.services.accounts.deleteAccount(thirdMember.id);
  await closeWeeksAt(server, WEEK_2);
  expect(await getStreak()).toBe(1);
});

test('account deletion removes the user id from a closed week and keeps its outcome', async () => {
  const { crew, owner, member } = await createCrewOfTwo(server);
  await closeWeeksAt(server, WEEK_3);
  await server.services.accounts.deleteAccount(member.id);
  await saveCountedWorkout(owner, WEEK_2);
  expect(await listClosedWeeks(owner, crew.id)).toMatchObject([
    { outcome: 'waiting' },
    {
      outcome: 'missed',
      progress: [
        { userId: owner.id, isMet: true },
        { userId: null, isMet: false },
      ],
    },
  ]);
});

test('a crew that fails to close is logged, delays no other crew, and closes on a later run', async () => {
  const { database, logger } = server.services;
  const failingCrew = await createCrewOfTwo(server);
  const otherCrew = await createCrewOfTwo(server);
  const crewId = failingCrew.crew.id;
  const logError = vi.spyOn(logger, 'error').mockReturnValue();
  onTestFinished(() => logError.mockRestore());

  await sql`ALTER TABLE closed_weeks ADD CONSTRAINT injected_failure CHECK (crew_id <> ${sql.lit(crewId)})`.execute(
    database,
  );
  await closeWeeksAt(server, WEEK_2);
  await sql`ALTER TABLE closed_weeks DROP CONSTRAINT injected_failure`.execute(database);
  expect(await failingCrew.listOutcomes()).toEqual([]);
  expect(await otherCrew.listOutcomes()).toEqual(['waiting']);
  expect(logError).toHaveBeenCalledExactlyOnceWith(
    expect.objectContaining({ crewId }),
    'week close failed',
  );

  await closeWeeksAt(server, WEEK_2);
  expect(await failingCrew.listOutcomes()).toEqual(['waiting']);
});

test('a run with nothing due is one query', async () => {
  await createCrewOfTwo(server);
  await server.services.weeks.closeDueWeeks();
  const transformQuery = vi.fn(({ node }) => node);
  const runTransaction = vi.fn();
  const database = server.services.database.withPlugin({
    transformQuery,
    transformResult: ({ result }) => Promise.resolve(result),
  });
  await createWeeksService({ ...server.services, database, runTransaction }).closeDueWeeks();
  expect(transformQuery).toHaveBeenCalledOnce();
  expect(runTransaction).not.toHaveBeenCalled();
});

test('listClosedWeeks pages through every week once', async () => {
  const { crew, owner } = await createCrewOfTwo(server);
  await closeWeeksAt(server, addWeeks(WEEK_1, 40));
  await renewSession(server, owner);
  expect((await listClosedWeeks(owner, crew.id)).map(({ weekStart }) => weekStart)).toEqual(
    Array.from({ length: 40 }, (_, index) => addWeeks(WEEK_1, index)),
  );
});
