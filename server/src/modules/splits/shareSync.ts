import type { ExerciseLookup } from '@rackmates/core/models/exercises';
import type { Split } from '@rackmates/core/models/splits';
import {
  createProfileSnapshot,
  createSplitMessageContent,
} from '@rackmates/core/rules/splitSnapshots';
import { randomUUID } from 'node:crypto';
import type { Database } from '../../infrastructure/database/database';
import type { Transaction } from '../../infrastructure/database/transaction';
import type { MessagesService } from '../messages/service';
import * as shareRepository from './shareRepository';

/** Replaces the snapshot on the user's profile, or removes it when `split` cannot be shown there. */
export function syncProfileShare(
  database: Database,
  { userId, split, now }: { userId: string; split: Split; now: number },
  getExercise: ExerciseLookup,
): Promise<void> {
  const snapshot = createProfileSnapshot(split, getExercise);
  if (!snapshot) return shareRepository.deleteProfileShare(database, split.id);
  return shareRepository.upsertProfileShare(database, {
    id: randomUUID(),
    userId,
    splitId: split.id,
    snapshot,
    createdAt: new Date(now),
  });
}

/** Updates `copyOwnerIds` in the message `sourceId`. Any other source is ignored. */
export async function syncCopyOwners(
  messages: MessagesService,
  transaction: Transaction,
  sourceId: Split['sourceId'],
): Promise<void> {
  const { database } = transaction;
  if (!sourceId || !(await shareRepository.findChatShareAuthorId(database, sourceId))) return;
  // Reading after the lock includes the copy of a concurrent transaction.
  const { attachment, threadId } = await messages.lockAttachment(transaction, sourceId);
  if (attachment?.type !== 'split') return;
  const ownerIds = await shareRepository.listCopyOwnerIds(database, sourceId, threadId);
  await messages.updateAttachment(
    transaction,
    sourceId,
    createSplitMessageContent(attachment, ownerIds),
  );
}
