import { messageRoutes } from '@rackmates/core/models/messageRoutes';
import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { buildStreakPost } from '../../../../../test/factories/messages';
import { TEST_START_TIME } from '../../../../../test/factories/time';
import { buildWorkout } from '../../../../../test/factories/workouts';
import { postCard } from '../../../../../test/support/cards';
import { createCrew, leaveCrew } from '../../../../../test/support/crews';
import {
  listCrewPosts,
  listMessages,
  recordMessageEvents,
  sendMessage,
} from '../../../../../test/support/messages';
import { startTestServer } from '../../../../../test/support/testServer';
import { saveWorkout } from '../../../../../test/support/workouts';

const server = await startTestServer();
afterAll(server.close);
const { messages, runTransaction } = server.services;

async function createPostFixture() {
  const user = await server.createUser();
  const crewIds = [(await createCrew(user)).id, (await createCrew(user)).id] as const;
  const key = { kind: 'streak', refId: randomUUID(), refKey: '2027-01-04' } as const;
  const buildDrafts = (streakWeeks: number) => [
    { ...key, senderId: user.id, post: buildStreakPost({ streakWeeks }) },
  ];
  return {
    user,
    crewIds,
    events: await recordMessageEvents(user),
    upsertPost: (streakWeeks: number) =>
      runTransaction((transaction) =>
        messages.upsertPosts(transaction, crewIds, buildDrafts(streakWeeks)),
      ),
    updatePost: (streakWeeks: number) =>
      runTransaction((transaction) => messages.updatePosts(transaction, buildDrafts(streakWeeks))),
    retractPost: () => runTransaction((transaction) => messages.retractPosts(transaction, [key])),
    deletePost: () => runTransaction((transaction) => messages.deletePosts(transaction, [key])),
    listStreaksByCrew: () =>
      Promise.all(
        crewIds.map(async (crewId) =>
          (await listCrewPosts(user, crewId, 'streak')).map(({ post }) => post.streakWeeks),
        ),
      ),
  };
}

test('upsertPosts posts once per crew, and emits only when the content changes', async () => {
  const { user, crewIds, events, upsertPost, listStreaksByCrew } = await createPostFixture();
  await Promise.all([upsertPost(1), upsertPost(1)]);
  await upsertPost(2);
  expect(await listStreaksByCrew()).toEqual([[2], [2]]);
  await expect
    .poll(() => events.map(({ name }) => name))
    .toEqual(['message:new', 'message:new', 'message:update', 'message:update']);
  const [storedMessage] = await listMessages(user, crewIds[0]);
  expect(events.map(({ message }) => message)).toContainEqual(storedMessage);
});

test('updatePosts changes existing posts and creates none', async () => {
  const { upsertPost, updatePost, listStreaksByCrew } = await createPostFixture();
  await updatePost(1);
  expect(await listStreaksByCrew()).toEqual([[], []]);
  await upsertPost(1);
  await updatePost(3);
  expect(await listStreaksByCrew()).toEqual([[3], [3]]);
});

test('deletePosts leaves no placeholder, and the key can be posted again', async () => {
  const { user, crewIds, upsertPost, deletePost, listStreaksByCrew } = await createPostFixture();
  await upsertPost(1);
  await deletePost();
  expect(await listMessages(user, crewIds[0])).toEqual([]);
  await upsertPost(2);
  expect(await listStreaksByCrew()).toEqual([[2], [2]]);
});

test('a retracted post returns with its reactions after another message took its pin', async () => {
  const { user, crewIds, upsertPost, retractPost, updatePost } = await createPostFixture();
  const [threadId] = crewIds;
  await upsertPost(1);
  const [{ id: messageId }] = await listCrewPosts(user, threadId);
  await user.callRoute(messageRoutes.addReaction, {
    params: { messageId, reactionId: 'reaction-fire' },
  });
  await user.callRoute(messageRoutes.pinMessage, { params: { messageId } });
  await retractPost();
  const text = await sendMessage(user, threadId, 'Six?');
  await user.callRoute(messageRoutes.pinMessage, { params: { messageId: text.id } });
  await updatePost(1);

  expect(await listCrewPosts(user, threadId)).toMatchObject([
    { id: messageId, reactions: [{ reactionId: 'reaction-fire' }] },
  ]);
  const { pinnedMessage } = await user.callRoute(messageRoutes.getThread, { params: { threadId } });
  expect(pinnedMessage?.id).toBe(text.id);
});

test('a post that a user deleted stays deleted in that crew', async () => {
  const { user, crewIds, upsertPost, deletePost, listStreaksByCrew } = await createPostFixture();
  await upsertPost(1);
  const [post] = await listCrewPosts(user, crewIds[0]);
  await user.callRoute(messageRoutes.deleteMessage, { params: { messageId: post!.id } });
  await deletePost();
  await upsertPost(2);
  expect(await listStreaksByCrew()).toEqual([[], [2]]);
});

test('editing a card retracts its post from a crew that the author has left', async () => {
  const [author, formerMate] = [await server.createUser(), await server.createUser()];
  const [currentCrew, formerCrew] = [
    await createCrew(author),
    await createCrew(formerMate, [author]),
  ];
  const workout = await saveWorkout(author, buildWorkout());
  await postCard(author, workout.id, { caption: 'Before leaving' });
  await leaveCrew(author, formerCrew.id);
  const listCaptions = async (user, crewId: string) =>
    (await listCrewPosts(user, crewId, 'card')).map(({ post }) => post.decoration.caption);
  expect(await listCaptions(formerMate, formerCrew.id)).toEqual(['Before leaving']);

  await postCard(author, workout.id, { caption: 'After leaving' }, TEST_START_TIME + 1);
  expect(await listCaptions(author, currentCrew.id)).toEqual(['After leaving']);
  expect(await listCaptions(formerMate, formerCrew.id)).toEqual([]);
});
