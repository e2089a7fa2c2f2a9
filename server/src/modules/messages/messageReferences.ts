import type { Mention, Message } from '@rackmates/core/models/messages';
import type { Transaction } from '../../infrastructure/database/transaction';
import type { MediaService } from '../media/service';
import { deleteMentions } from './conversationRepository';
import { saveChanges } from './messageChanges';
import { findMessage } from './readRepository';
import { lockThreads, type LockedThread } from './threadRepository';

/** A mentioned user may have left while the message was queued. Returns `undefined` when none remains. */
export function filterMentions(
  { memberIds }: LockedThread,
  mentions: readonly Mention[] = [],
): Mention[] | undefined {
  const memberMentions = mentions.filter(({ userId }) => memberIds.includes(userId));
  return memberMentions.length > 0 ? memberMentions : undefined;
}

/** Call it after adding or removing a reply: a card's `replySenderIds` have then changed. */
export async function publishReplyChange(
  transaction: Transaction,
  { replyToId }: Message,
): Promise<void> {
  const original = replyToId ? await findMessage(transaction.database, replyToId) : undefined;
  if (original?.post?.kind !== 'card') return;
  const threads = await lockThreads(transaction.database, [original.threadId]);
  await saveChanges(transaction, threads, [{ event: 'message:update', message: original }]);
}

/** Call it after the removal of a message, with its state before. */
export async function releaseReferences(
  media: MediaService,
  transaction: Transaction,
  message: Message,
): Promise<void> {
  if (message.mediaIds) await media.deleteMessageMedia(transaction, message.mediaIds);
  if (message.mentions) await deleteMentions(transaction.database, message.id);
  await publishReplyChange(transaction, message);
}
