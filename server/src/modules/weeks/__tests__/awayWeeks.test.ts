import { crewRoutes } from '@rackmates/core/models/crews';
import { addWeeks } from '@rackmates/core/rules/weeks';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { TEST_START_TIME } from '../../../../../test/factories/time';
import { deleteAccount, getBootstrap, updateProfile } from '../../../../../test/support/accounts';
import { createCrew, joinCrew } from '../../../../../test/support/crews';
import { listAllMessages } from '../../../../../test/support/messages';
import { recordServerEvents } from '../../../../../test/support/serverEvents';
import { startTestServer } from '../../../../../test/support/testServer';
import {
  closeWeeksAt,
  getWeekStatus,
  listClosedWeeks,
  listDrops,
  markAwayWeek,
  saveCountedWorkout,
  setAwayOption,
  unmarkAwayWeek,
} from '../../../../../test/support/weeks';
import { createCrewOfTwo, WEEK_1, WEEK_2, WEEK_3 } from './crewOfTwo';

const server = await startTestServer();
afterAll(server.close);
beforeEach(() => server.clock.setTime(TEST_START_TIME));

/** It is Monday of week 2, and the streak is 1. */
async function createCrewWithStreak({ allowsAwayWeeks = true } = {}) {
  const fixture = await createCrewOfTwo(server, { allowsAwayWeeks });
  await fixture.meetGoal(WEEK_1);
  await closeWeeksAt(server, WEEK_2);
  return fixture;
}

test('allowsAwayWeeks is off by default, and a request without it leaves it unchanged', async () => {
  const owner = await server.createUser();
  const { id: crewId, allowsAwayWeeks } = await createCrew(owner);
  expect(allowsAwayWeeks).toBe(false);
  await Promise.all([1, 2].map(() => setAwayOption(owner, crewId, true)));
  for (const route of [crewRoutes.createCrew, crewRoutes.updateCrew]) {
    const input = { params: { crewId }, body: { name: route.method, weeklyGoal: 3 } };
    expect(await owner.callRoute(route, input)).toMatchObject({
      name: route.method,
      allowsAwayWeeks: true,
    });
  }
  expect(await listAllMessages(owner, crewId)).toMatchObject([{ body: '(allowed away weeks)' }]);
});

test('a week is marked and unmarked by a client that sends a JSON content type and no body', async () => {
  const { token } = await server.createUser();
  const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json' };
  for (const [method, weekStarts] of Object.entries({ PUT: [WEEK_2], DELETE: [] })) {
    const response = await fetch(`${server.url}/v1/account/away-weeks/${WEEK_2}`, {
      method,
      headers,
    });
    expect(await response.json()).toEqual({ weekStarts });
  }
});

test('every crew sees an away week, and only a crew that allows it excuses the member', async () => {
  const { crew, owner, member, getStreak } = await createCrewOfTwo(server, {
    allowsAwayWeeks: true,
  });
  const strictCrew = await createCrew(owner, [member], { weeklyGoal: 1 });
  const statuses = await recordServerEvents(owner, 'week:update');
  await markAwayWeek(member, WEEK_2);
  await expect
    .poll(() =>
      statuses.map(
        ({ members }) => members.find(({ userId }) => userId === member.id).awayWeekStarts,
      ),
    )
    .toEqual([[WEEK_2], [WEEK_2]]);
  await closeWeeksAt(server, WEEK_2);
  await saveCountedWorkout(owner, WEEK_2);
  await closeWeeksAt(server, WEEK_3);

  expect(await getStreak()).toBe(1);
  expect((await listClosedWeeks(owner, strictCrew.id))[1]).toMatchObject({
    outcome: 'missed',
    awayUserIds: [],
  });
  await deleteAccount(member);
  expect((await listClosedWeeks(owner, crew.id))[1]).toMatchObject({
    outcome: 'met',
    progress: [{ userId: owner.id }],
    awayUserIds: [null],
  });
});

test.each([0, 1])(
  'with every required member away, a newcomer with %i workouts leaves the streak unchanged',
  async (workoutCount) => {
    const { crew, owner, member, getStreak, listOutcomes } = await createCrewWithStreak();
    const newcomer = await server.createUser();
    await joinCrew(newcomer, crew);
    if (workoutCount > 0) await saveCountedWorkout(newcomer, WEEK_2);
    for (const user of [owner, member]) await markAwayWeek(user, WEEK_2);
    await closeWeeksAt(server, WEEK_3);
    expect(await listOutcomes()).toEqual(['met', 'waiting']);
    expect(await getStreak()).toBe(1);
  },
);

test('turning the option on applies to this week, and turning it off from the next', async () => {
  const { crew, owner, member, listOutcomes } = await createCrewWithStreak({
    allowsAwayWeeks: false,
  });
  for (const weekStart of [WEEK_2, WEEK_3]) await markAwayWeek(member, weekStart);
  await setAwayOption(owner, crew.id, true);
  expect((await setAwayOption(owner, crew.id, false)).allowsAwayWeeks).toBe(false);
  for (const weekStart of [WEEK_2, WEEK_3]) {
    await saveCountedWorkout(owner, weekStart);
    await closeWeeksAt(server, addWeeks(weekStart, 1));
  }
  expect(await listOutcomes()).toEqual(['met', 'met', 'missed']);
  expect(await getWeekStatus(owner, crew.id)).toMatchObject({ streakWeeks: 0, bestStreakWeeks: 2 });
});

test('turning the option on does not excuse an ended week whose close is delayed', async () => {
  const { crew, owner, member, listOutcomes } = await createCrewWithStreak({
    allowsAwayWeeks: false,
  });
  await markAwayWeek(member, WEEK_2);
  await saveCountedWorkout(owner, WEEK_2);
  server.clock.setTime(WEEK_3);
  await setAwayOption(owner, crew.id, true);
  await closeWeeksAt(server, WEEK_3);
  expect(await listOutcomes()).toEqual(['met', 'missed']);
});

test("an away member who meets the goal earns the crew's drop, also after the close", async () => {
  const { owner, member } = await createCrewWithStreak();
  for (const user of [owner, member]) await markAwayWeek(user, WEEK_2);
  await saveCountedWorkout(owner, WEEK_2);
  await closeWeeksAt(server, WEEK_3);
  await saveCountedWorkout(member, WEEK_2);
  for (const user of [owner, member]) {
    expect((await listDrops(user))[0]).toMatchObject({ weekStart: WEEK_2, isSolo: false });
  }
});

test('of six concurrent marks within 13 weeks exactly three succeed, and unmarking frees one', async () => {
  const user = await server.createUser();
  const results = await Promise.allSettled(
    [0, 2, 4, 6, 8, 12].map((offset) =>
      server.services.weeks.setWeekAway(user.id, addWeeks(WEEK_1, offset), true),
    ),
  );
  expect(results.flatMap(({ reason }) => reason?.code ?? [])).toEqual(
    Array(3).fill('away_limit_reached'),
  );
  const { weekStarts } = (await getBootstrap(user)).awayWeeks;
  expect(await markAwayWeek(user, weekStarts[0])).toEqual({ weekStarts });
  await unmarkAwayWeek(user, weekStarts[0]);
  expect((await markAwayWeek(user, WEEK_2)).weekStarts).toHaveLength(3);
});

test("a week ends at the member's own midnight, and a move west does not reopen it", async () => {
  const [tokyoUser, honoluluUser] = await Promise.all(
    ['Asia/Tokyo', 'Pacific/Honolulu'].map((timeZone) => server.createUser({ timeZone })),
  );
  server.clock.setTime('2027-01-10T23:50+09:00');
  await markAwayWeek(tokyoUser, WEEK_1);
  server.clock.setTime('2027-01-11T00:01+09:00');
  expect(await markAwayWeek(honoluluUser, WEEK_1)).toEqual({ weekStarts: [WEEK_1] });
  for (const timeZone of ['Asia/Tokyo', 'Europe/Berlin', 'Pacific/Honolulu']) {
    await updateProfile(tokyoUser, { timeZone });
    for (const changeWeek of [markAwayWeek, unmarkAwayWeek]) {
      await expect(changeWeek(tokyoUser, WEEK_1)).rejects.toMatchObject({ code: 'week_ended' });
    }
  }
});

test.each([
  ['2027-01-12', 'must be a Monday'],
  [addWeeks(WEEK_1, 53), 'at most 52 weeks ahead'],
])('weekStart %s is rejected: %s', async (weekStart, expectedMessage) => {
  await expect(markAwayWeek(await server.createUser(), weekStart)).rejects.toMatchObject({
    code: 'invalid_input',
    message: expect.stringContaining(expectedMessage),
  });
});
