import { abuseReportRoutes } from '@rackmates/core/models/abuseReports';
import { exportRoutes } from '@rackmates/core/models/exports';
import { MAX_SENT_SPLIT_BYTES } from '@rackmates/core/models/limits';
import { messageRoutes } from '@rackmates/core/models/messageRoutes';
import { trainingRoutes } from '@rackmates/core/models/training';
import { getDirectThreadId } from '@rackmates/core/rules/threadIds';
import { randomUUID } from 'node:crypto';
import { afterAll, describe, expect, test } from 'vitest';
import {
  buildCustomExercise,
  buildSetGroup,
  buildSplit,
  buildSplitDay,
  buildSplitItem,
} from '../../../../../test/factories/training';
import { blockUser, deleteAccount, getOutcome } from '../../../../../test/support/accounts';
import { createCrew, joinCrew, leaveCrew } from '../../../../../test/support/crews';
import { listMessages, sendContent } from '../../../../../test/support/messages';
import { getShare, listShares, sendSplit } from '../../../../../test/support/splitShares';
import { startTestServer } from '../../../../../test/support/testServer';
import type { TestUser } from '../../../../../test/support/testUser';
import { saveCustomExercise, saveSplit } from '../../../../../test/support/workouts';

const SLUR = 'r3tard';

const server = await startTestServer();
afterAll(server.close);
const { database } = server.services;

async function createCrewMates() {
  const [owner, author, mate] = await Promise.all([1, 2, 3].map(() => server.createUser()));
  const crew = await createCrew(owner, [author, mate]);
  return { owner, author, mate, crew, crewId: crew.id };
}

function buildAnnotatedSplit(exerciseId = 'squat') {
  const setGroups = [buildSetGroup({ load: { type: 'fixed', weightKg: 101.317 } })];
  const item = buildSplitItem({ exerciseId, setGroups, startWeightKg: 61.317, note: 'Pause reps' });
  return buildSplit({
    name: 'Four-week wave',
    days: [{ ...buildSplitDay('Legs'), items: [item] }],
    trainingMaxes: [{ id: randomUUID(), exerciseId, weightKg: 141.317, setAt: 1 }],
  });
}

const listStoredShares = ({ id }: TestUser) =>
  database.selectFrom('splitShares').selectAll().where('userId', '=', id).execute();
const fillQuota = (shareId: string) =>
  database
    .updateTable('splitShares')
    .set({ byteCount: MAX_SENT_SPLIT_BYTES })
    .where('id', '=', shareId)
    .execute();
const getCopyOwnerIds = async (user: TestUser, threadId: string) =>
  (await listMessages(user, threadId))[0].attachment.copyOwnerIds;

describe('a split in a chat', () => {
  test('is stored without private values, although neither it nor its exercise has synced', async () => {
    const { author, mate, crewId } = await createCrewMates();
    const exercise = buildCustomExercise({ note: 'Bad knee' });
    const split = { ...buildAnnotatedSplit(exercise.id), customExercises: [exercise] };
    const { id } = await sendSplit(author, crewId, split);

    expect(JSON.stringify((await listStoredShares(author))[0].snapshot)).not.toMatch(
      /\.317|Pause reps|Bad knee/,
    );
    expect(await getShare(mate, id)).toMatchObject({
      authorId: author.id,
      splitId: null,
      snapshot: { name: 'Four-week wave', customExercises: [{ name: exercise.name }] },
    });
    const annotated = await sendSplit(author, crewId, { ...split, includesNotes: true });
    expect((await getShare(mate, annotated.id)).snapshot.days[0].items[0].note).toBe('Pause reps');
  });

  test('is posted once when sent concurrently, and stays deleted after a late retry', async () => {
    const { author, mate } = await createCrewMates();
    const threadId = getDirectThreadId(author.id, mate.id);
    const shareId = randomUUID();
    const sendShare = () => sendSplit(author, threadId, buildSplit(), shareId);
    await Promise.all([sendShare(), sendShare(), sendShare()]);
    expect(await listMessages(mate, threadId)).toMatchObject([
      { kind: 'text', body: 'Shared a split: My split' },
    ]);

    await author.callRoute(messageRoutes.deleteMessage, { params: { messageId: shareId } });
    expect(await sendShare()).toMatchObject({ status: 'deleted' });
    expect(JSON.stringify(await listMessages(mate, threadId))).not.toContain('My split');
    expect(await listStoredShares(author)).toEqual([]);
  });

  test('is unread, found, quoted, reacted to and reported like a text, but cannot be edited', async () => {
    const { author, mate, crewId: threadId } = await createCrewMates();
    const { id, attachment, sequence } = await sendSplit(author, threadId, {
      ...buildAnnotatedSplit(),
      includesNotes: true,
    });
    const thread = await mate.callRoute(messageRoutes.getThread, { params: { threadId } });
    expect(thread.unreadSequences).toEqual([sequence]);

    await mate.callRoute(messageRoutes.addReaction, {
      params: { messageId: id, reactionId: 'reaction-fire' },
    });
    await sendContent(mate, threadId, { body: 'Taking it', replyToId: id });
    expect(await listMessages(mate, threadId)).toMatchObject([
      { attachment, reactions: [{ userId: mate.id }] },
      { replyTo: { attachment } },
    ]);
    expect(
      await mate.callRoute(messageRoutes.searchMessages, {
        params: { threadId },
        query: { text: 'wave' },
      }),
    ).toMatchObject({ items: [{ id }] });

    await mate.callRoute(abuseReportRoutes.createReport, {
      params: { reportId: randomUUID() },
      body: { target: { type: 'message', id }, reason: 'spam', details: '' },
    });
    expect(await server.services.abuseReports.listOpenReports()).toEqual([
      expect.stringContaining('> In a shared split: Pause reps'),
    ]);

    const edit = { params: { messageId: id }, body: { body: 'Other', editedAt: 1 } };
    expect(await getOutcome(author.callRoute(messageRoutes.editMessage, edit))).toBe('forbidden');
  });

  test('lists who keeps a copy, until they delete it or their account', async () => {
    const { owner, author, mate, crewId } = await createCrewMates();
    const { id: sourceId } = await sendSplit(author, crewId, buildSplit());
    const copy = buildSplit({ sourceId });
    await Promise.all([saveSplit(owner, copy), saveSplit(mate, buildSplit({ sourceId }))]);
    // An older app omits the field.
    await saveSplit(owner, { ...copy, sourceId: undefined, name: 'Renamed', updatedAt: 2 });
    expect(await getCopyOwnerIds(author, crewId)).toEqual([owner.id, mate.id].sort());
    expect(await getShare(author, sourceId)).toMatchObject({ copyCount: 2 });

    await owner.callRoute(trainingRoutes.deleteSplit, { params: { splitId: copy.id } });
    expect(await getCopyOwnerIds(author, crewId)).toEqual([mate.id]);
    await deleteAccount(mate);
    await expect.poll(() => getCopyOwnerIds(author, crewId)).toEqual([]);
  });

  test.each([
    ['invalid_input', { days: [buildSplitDay('Empty', [])] }],
    ['exercise_not_found', { days: [buildSplitDay('Push', [randomUUID()])] }],
    ['offensive_text', { days: [buildSplitDay(SLUR)] }],
  ])('is refused with %s, and leaves no message', async (expectedCode, overrides) => {
    const { author, crewId } = await createCrewMates();
    expect(await getOutcome(sendSplit(author, crewId, buildSplit(overrides)))).toBe(expectedCode);
    expect(await listMessages(author, crewId)).toEqual([]);
  });

  test('is refused past the quota, until another is deleted', async () => {
    const { author, crewId } = await createCrewMates();
    const { id } = await sendSplit(author, crewId, buildSplit());
    await fillQuota(id);
    expect(await getOutcome(sendSplit(author, crewId, buildSplit()))).toBe(
      'split_share_limit_reached',
    );
    await author.callRoute(messageRoutes.deleteMessage, { params: { messageId: id } });
    expect(await getOutcome(sendSplit(author, crewId, buildSplit()))).toBe('visible');
  });

  test('frees its quota once its author has left the crew, or the recipient is no crew-mate', async () => {
    const { author, mate, crew, crewId } = await createCrewMates();
    const messages = [
      await sendSplit(author, crewId, buildSplit()),
      await sendSplit(author, getDirectThreadId(author.id, mate.id), buildSplit()),
    ];
    for (const { id } of messages) await fillQuota(id);
    await leaveCrew(author, crewId);
    const otherCrew = await createCrew(author, []);
    const { id } = await sendSplit(author, otherCrew.id, buildSplit());

    await joinCrew(author, crew);
    expect(await listShares(author)).toMatchObject([{ id }]);
    expect(await getOutcome(getShare(mate, messages[0].id))).toBe('not_found');
  });
});

test('a split on a profile follows its edits, and is hidden by a slur, the switch or its deletion', async () => {
  const { author, mate } = await createCrewMates();
  let split = buildAnnotatedSplit();
  async function editSplit(changes) {
    split = { ...split, ...changes, updatedAt: split.updatedAt + 1 };
    await saveSplit(author, split);
    const shares = await listShares(mate, author.id);
    return JSON.stringify(
      await Promise.all(shares.map(async ({ id }) => (await getShare(mate, id)).snapshot)),
    );
  }

  expect(await editSplit({})).toBe('[]');
  expect(await editSplit({ profileSharing: 'withNotes' })).toContain('Pause reps');
  expect(await editSplit({ profileSharing: 'withoutNotes' })).not.toMatch(/\.317|Pause reps/);
  expect(await editSplit({ name: SLUR })).toBe('[]');
  expect(await editSplit({ name: 'Renamed', profileSharing: undefined })).toContain('Renamed');
  expect(await editSplit({ profileSharing: null })).toBe('[]');
  await editSplit({ profileSharing: 'withNotes' });
  await author.callRoute(trainingRoutes.deleteSplit, { params: { splitId: split.id } });
  expect(await listStoredShares(author)).toEqual([]);
});

test("a split on a profile follows its custom exercise's name, and one in a chat does not", async () => {
  const { author, mate, crewId } = await createCrewMates();
  const exercise = await saveCustomExercise(author, buildCustomExercise({ name: 'Old name' }));
  const split = buildAnnotatedSplit(exercise.id);
  await saveSplit(author, { ...split, profileSharing: 'withoutNotes' });
  const [profileShare] = await listShares(mate);
  const message = await sendSplit(author, crewId, { ...split, customExercises: [exercise] });
  await saveCustomExercise(author, { ...exercise, name: 'New name', updatedAt: 2 });

  const getExerciseName = async ({ id }) =>
    (await getShare(mate, id)).snapshot.customExercises[0].name;
  expect(await getExerciseName(profileShare)).toBe('New name');
  expect(await getExerciseName(message)).toBe('Old name');
});

describe('shares in a crew, in a direct thread and on a profile', () => {
  async function createShares() {
    const mates = await createCrewMates();
    const { author, mate, crewId } = mates;
    const split = buildSplit({ profileSharing: 'withoutNotes' });
    await saveSplit(author, split);
    await sendSplit(author, crewId, split);
    await sendSplit(author, getDirectThreadId(author.id, mate.id), split);
    expect(await listShares(mate)).toHaveLength(3);
    return mates;
  }

  test('are listed for a later member, except the direct one', async () => {
    const { crew } = await createShares();
    const newcomer = await server.createUser();
    await joinCrew(newcomer, crew);
    expect(new Set((await listShares(newcomer)).map(({ threadId }) => threadId))).toEqual(
      new Set([crew.id, null]),
    );
  });

  test.each([
    ['the author leaves', ({ author, crewId }) => leaveCrew(author, crewId)],
    ['the author blocks the viewer', ({ author, mate }) => blockUser(author, mate.id)],
    ['the viewer blocks the author', ({ author, mate }) => blockUser(mate, author.id)],
    ['the author deletes their account', ({ author }) => deleteAccount(author)],
  ])('cannot be opened after %s, and a copy stays', async (_, endAccess) => {
    const mates = await createShares();
    const { mate } = mates;
    const shares = await listShares(mate);
    const copy = buildSplit({ sourceId: shares[0].id });
    await saveSplit(mate, copy);
    await endAccess(mates);

    expect(await listShares(mate)).toEqual([]);
    for (const { id } of shares) expect(await getOutcome(getShare(mate, id))).toBe('not_found');
    expect(await saveSplit(mate, { ...copy, name: 'Mine', updatedAt: 2 })).toMatchObject({
      name: 'Mine',
      days: copy.days,
    });
  });

  test("are in their author's export only", async () => {
    const { author, mate } = await createShares();
    for (const [user, expectedCount] of [
      [author, 3],
      [mate, 0],
    ] as const) {
      const { sections } = await user.callRoute(exportRoutes.exportAccount);
      expect(sections.splitShares).toHaveLength(expectedCount);
    }
  });
});
