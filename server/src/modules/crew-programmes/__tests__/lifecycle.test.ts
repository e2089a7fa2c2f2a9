import { STARTER_ITEM_IDS } from '@rackmates/core/catalog/cosmetics';
import { crewProgrammeRoutes } from '@rackmates/core/models/crewProgrammes';
import { dropRoutes } from '@rackmates/core/models/drops';
import { exportRoutes } from '@rackmates/core/models/exports';
import { HOUR_MS } from '@rackmates/core/rules/calendar';
import { afterAll, expect, test } from 'vitest';
import {
  buildCustomExercise,
  buildSplitDay,
  buildSplitItem,
} from '../../../../../test/factories/training';
import { deleteAccount, updateProfile } from '../../../../../test/support/accounts';
import { createChallenge } from '../../../../../test/support/challenges';
import {
  endProgramme,
  getProgrammeBoard,
  joinProgramme,
  leaveProgramme,
  startProgramme,
} from '../../../../../test/support/crewProgrammes';
import { leaveCrew } from '../../../../../test/support/crews';
import { listTablesContaining } from '../../../../../test/support/databaseScan';
import { listMessages } from '../../../../../test/support/messages';
import { startTestServer } from '../../../../../test/support/testServer';
import type { TestUser } from '../../../../../test/support/testUser';
import { createScenario, END_TIME } from './scenario';

const server = await startTestServer();
afterAll(server.close);

async function listChatCards(user: TestUser, crewId: string): Promise<string[]> {
  return (await listMessages(user, crewId)).flatMap(({ attachment, kind }) =>
    attachment ? 'start' : kind === 'programme' ? 'recap' : [],
  );
}

async function listAwards(user: TestUser): Promise<string[]> {
  return (await user.callRoute(dropRoutes.getInventory)).awardItemIds ?? [];
}

function getSplit(user: TestUser, programmeId: string) {
  return user.callRoute(crewProgrammeRoutes.getProgrammeSplit, { params: { programmeId } });
}

test('a crew runs one programme beside three challenges, and a repeated start posts once', async () => {
  const { alex, jo, crew, programme } = await createScenario(server);
  expect((await startProgramme(alex, crew.id, {}, programme.id)).participantIds).toEqual([jo.id]);
  await expect(startProgramme(alex, crew.id, { weekCount: 5 }, programme.id)).rejects.toMatchObject(
    {
      code: 'conflict',
    },
  );
  await expect(startProgramme(alex, crew.id)).rejects.toMatchObject({ code: 'programme_running' });
  const challenges = await Promise.all([1, 2, 3].map(() => createChallenge(alex, crew.id)));
  expect(challenges.map(({ status }) => status)).toEqual(['active', 'active', 'active']);
  expect(await listChatCards(jo, crew.id)).toEqual(['start']);
});

test.each([
  { weekCount: 3 },
  { weekCount: 17 },
  { daysPerWeek: 8 },
  { startDate: '2027-01-05' },
  { startDate: '2027-01-14' },
  { split: { name: 'Empty', days: [], customExercises: [] } },
])('a start with %j is refused', async (overrides) => {
  await expect(createScenario(server, overrides)).rejects.toMatchObject({ code: 'invalid_input' });
});

test('it ends once, when the last date is over for every member, with a badge from three quarters', async () => {
  const { alex, jo, sam, crew, programme, logSquat } = await createScenario(server, {
    daysPerWeek: 1,
  });
  await joinProgramme(alex, programme.id);
  await updateProfile(sam, { timeZone: 'America/New_York' });
  for (const dayOffset of [1, 8, 15]) await logSquat(jo, dayOffset);
  for (const dayOffset of [1, 8]) await logSquat(alex, dayOffset);
  const equipBadge = (user: TestUser) =>
    user.callRoute(dropRoutes.equipItems, { body: { badge: 'badge-finisher' } });

  server.clock.setTime(END_TIME + 4 * HOUR_MS);
  await server.runJobs();
  expect((await getProgrammeBoard(jo, programme.id)).endedAt).toBeNull();
  expect(await listAwards(jo)).toEqual([]);

  server.clock.advanceTime(HOUR_MS);
  await expect(joinProgramme(sam, programme.id)).rejects.toMatchObject({ code: 'programme_ended' });
  await Promise.all([server.runJobs(), server.services.crewProgrammes.endDueProgrammes()]);
  await server.runJobs();
  expect(await listChatCards(sam, crew.id)).toEqual(['start', 'recap']);
  expect(await jo.callRoute(dropRoutes.getInventory)).toMatchObject({
    ownedItemIds: STARTER_ITEM_IDS,
    awardItemIds: ['badge-finisher'],
    revision: 1,
  });
  expect((await equipBadge(jo)).equipped.badge).toBe('badge-finisher');
  await expect(equipBadge(alex)).rejects.toMatchObject({ code: 'item_not_owned' });
  await expect(leaveProgramme(jo, programme.id)).rejects.toMatchObject({ code: 'programme_ended' });

  await logSquat(alex, 22);
  expect(await listAwards(alex)).toEqual(['badge-finisher']);
});

test('an early end keeps the days that the badge takes, and frees the crew for the next', async () => {
  const { alex, jo, crew, programme, logSquat } = await createScenario(server, { daysPerWeek: 1 });
  await joinProgramme(alex, programme.id);
  for (const dayOffset of [0, 1, 2]) await logSquat(jo, dayOffset);
  for (const dayOffset of [0, 1]) await logSquat(alex, dayOffset);
  const ended = await endProgramme(alex, programme.id);
  expect(ended.isEndedEarly).toBe(true);
  expect(await endProgramme(alex, programme.id)).toEqual(ended);
  await logSquat(alex, 2.1);
  expect([await listAwards(jo), await listAwards(alex)]).toEqual([['badge-finisher'], []]);

  const endedIds = [programme.id];
  while (endedIds.length < 4) {
    const { id } = await startProgramme(alex, crew.id, { startDate: '2027-01-11' });
    endedIds.unshift((await endProgramme(alex, id)).id);
  }
  const listEnded = (cursor?: string) =>
    jo.callRoute(crewProgrammeRoutes.listEndedProgrammes, { query: { cursor } });
  const firstPage = await listEnded();
  const items = [...firstPage.items, ...(await listEnded(firstPage.nextCursor)).items];
  expect(items.map(({ id }) => id)).toEqual(endedIds);
});

test('it continues when the owner leaves, and the new owner can end it', async () => {
  const { alex, jo, sam, crew, programme } = await createScenario(server);
  await joinProgramme(alex, programme.id);
  await leaveCrew(alex, crew.id);
  expect((await joinProgramme(sam, programme.id)).participantIds).toEqual([jo.id, sam.id]);
  await expect(endProgramme(alex, programme.id)).rejects.toMatchObject({ code: 'not_found' });
  expect((await endProgramme(jo, programme.id)).isEndedEarly).toBe(true);
});

test("the split has none of the author's loads, and none of their text once they delete the account", async () => {
  const text = 'AuthorText';
  const exercise = buildCustomExercise({ name: text });
  const items = [
    buildSplitItem({ exerciseId: 'squat', startWeightKg: 123.25, note: text }),
    buildSplitItem({ exerciseId: exercise.id }),
  ];
  const days = [{ ...buildSplitDay(text), items }];
  const { alex, jo, sam, programme, logSquat, findStanding } = await createScenario(server, {
    split: { name: text, days, customExercises: [exercise], includesNotes: true },
  });
  expect(JSON.stringify(await getSplit(sam, programme.id))).not.toContain('123.25');
  await joinProgramme(alex, programme.id);
  await deleteAccount(alex);

  expect(await listTablesContaining(server.services.pool, [text, alex.id])).toEqual([]);
  expect(await getSplit(sam, programme.id)).toMatchObject({
    name: 'Crew split',
    days: [{ id: programme.dayIds[0], name: 'Day 1', items: [{ exerciseId: 'squat' }] }],
  });
  await logSquat(jo, 1);
  expect((await findStanding(jo)).completedDayCount).toBe(1);
});

test("an account export has the user's own programmes and opt-ins only", async () => {
  const { alex, jo, programme } = await createScenario(server);
  expect((await alex.callRoute(exportRoutes.exportAccount)).sections).toMatchObject({
    crewProgrammes: [{ id: programme.id, name: 'Two lifts' }],
    crewProgrammeParticipants: [],
  });
  expect((await jo.callRoute(exportRoutes.exportAccount)).sections).toMatchObject({
    crewProgrammes: [],
    crewProgrammeParticipants: [{ programmeId: programme.id, joinDate: '2027-01-06' }],
  });
});
