import { findCosmeticItem } from '@rackmates/core/catalog/cosmetics';
import { STICKER_IDS } from '@rackmates/core/catalog/stickers';
import { EMPTY_DECORATION } from '@rackmates/core/models/cards';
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
  const replyId = randomUUID();
  await messages.sendMessage(firstUserId, { id: randomUUID(), threadId, body: opening });
  await messages.sendMessage(secondUserId, { id: replyId, threadId, body: reply });
  await messages.changeReaction(replyId, {
    userId: firstUserId,
    reactionId: random.pickItem(REACTION_IDS),
    isActive: true,
  });
}

/** Sends the user's active split to the thread, and shows it on their profile. */
export async function sendSampleSplit(
  { clock, database, splits }: Services,
  userId: string,
  threadId: string,
): Promise<void> {
  const [split] = (await splits.getSnapshot(database, userId)).splits;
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
