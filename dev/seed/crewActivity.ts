import { findCosmeticItem } from '@rackmates/core/catalog/cosmetics';
import { STICKER_IDS } from '@rackmates/core/catalog/stickers';
import { EMPTY_DECORATION } from '@rackmates/core/models/cards';
import type { User } from '@rackmates/core/models/users';
import type { Services } from '@rackmates/server/services';
import { randomUUID } from 'node:crypto';
import type { SeededRandom } from './seededRandom';

const CAPTIONS = [
  'Moved better than it had any right to.',
  'Four hours of sleep, still showed up.',
  'Last set was a grind.',
  'Had the whole gym to myself.',
  'Stairs are cancelled tomorrow.',
];
const SONG_TITLES = ['Heavy Morning', 'Chalk Dust', 'One More Rep'];
const CONVERSATIONS = [
  ["Huge. I'm in tomorrow at 7", 'Save me a rack'],
  ['That top set looked fast', 'Felt like one more was there'],
  ['Stealing this one for Friday', 'Bring straps'],
  ['Streak is safe this week, right?', 'On it, promise'],
  ['Coffee after next time?', 'Only if you re-rack your plates'],
] as const;
const REACTION_IDS = ['reaction-fire', 'reaction-flex', 'reaction-clap'];

export async function postSampleCard(
  { cards, clock }: Services,
  random: SeededRandom,
  userId: string,
  workoutId: string,
): Promise<void> {
  const decoration = {
    ...EMPTY_DECORATION,
    caption: random.pickItem(CAPTIONS),
    songTitle: random.pickItem(SONG_TITLES),
    songArtist: 'The Plates',
    // The left side of a card without a selfie shows its best set.
    stickers: [0.14, 0.36].map((y) => ({
      id: random.pickItem(STICKER_IDS),
      x: 0.8 + random.nextFloat() / 20,
      y,
      scale: 1,
      rotation: 0,
    })),
  };
  await cards.postCard(userId, workoutId, {
    decoration: random.nextInt(3) === 0 ? decoration : null,
    updatedAt: clock.now(),
  });
}

export async function sendSampleConversation(
  { messages }: Services,
  random: SeededRandom,
  threadId: string,
  [firstUserId, secondUserId]: [string, string],
): Promise<void> {
  const [opening, reply] = random.pickItem(CONVERSATIONS);
  const [replyToId, replyId] = [randomUUID(), randomUUID()];
  await messages.sendMessage(firstUserId, { id: replyToId, threadId, body: opening });
  await messages.sendMessage(secondUserId, { id: replyId, threadId, body: reply, replyToId });
  await messages.changeReaction(replyId, {
    userId: firstUserId,
    reactionId: random.pickItem(REACTION_IDS),
    isActive: true,
  });
}

/** A question, a reply to it, and a mention of `viewer`. */
export async function sendSampleDiscussion(
  { messages }: Services,
  threadId: string,
  [viewer, asker, answerer]: [User, User, User],
): Promise<void> {
  const replyToId = randomUUID();
  await messages.sendMessage(asker.id, { id: replyToId, threadId, body: "Who's bringing chalk?" });
  const mention = `@${viewer.displayName}`;
  await messages.sendMessage(answerer.id, {
    id: randomUUID(),
    threadId,
    replyToId,
    body: `${mention} has mine. You in tomorrow?`,
    mentions: [{ userId: viewer.id, offset: 0, length: mention.length }],
  });
}

/** Sends one of the user's splits to the thread, and shows it on their profile. */
export async function sendSampleSplit(
  { clock, database, splits }: Services,
  userId: string,
  threadId: string,
): Promise<void> {
  const split = (await splits.getSnapshot(database, userId)).splits.at(-1);
  if (!split) return;
  await splits.saveSplit(userId, {
    ...split,
    profileSharing: 'withoutNotes',
    updatedAt: clock.now(),
  });
  await splits.sendSplit(userId, {
    id: randomUUID(),
    threadId,
    splitId: split.id,
    split: { ...split, customExercises: [] },
  });
}

export async function openAndEquipDrops({ drops }: Services, userId: string): Promise<void> {
  const inventory = await drops.getInventory(userId);
  for (const { id } of inventory.drops) await drops.openDrop(userId, id);
  for (const itemId of (await drops.getInventory(userId)).ownedItemIds) {
    const kind = findCosmeticItem(itemId)?.kind;
    if (kind && kind !== 'reaction' && !inventory.ownedItemIds.includes(itemId))
      await drops.equipItems(userId, { [kind]: itemId });
  }
}

export async function markThreadRead(
  { messages }: Services,
  userId: string,
  threadId: string,
): Promise<void> {
  // The server limits the marker to the thread's newest message.
  await messages.updateThreadSettings(userId, threadId, { lastReadSequence: 2 ** 31 - 1 });
}
