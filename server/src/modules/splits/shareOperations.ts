import { ApiError } from '@rackmates/core/models/errors';
import { MAX_SENT_SPLIT_BYTES, MAX_SENT_SPLITS_PER_USER } from '@rackmates/core/models/limits';
import type { Message } from '@rackmates/core/models/messages';
import type {
  SplitShare,
  SplitShareDetail,
  SplitShareDraft,
} from '@rackmates/core/models/splitShares';
import {
  createSplitMessageContent,
  listSnapshotTexts,
  sanitizeSnapshotDraft,
  summarizeSplit,
} from '@rackmates/core/rules/splitSnapshots';
import type { Database } from '../../infrastructure/database/database';
import type { Infrastructure } from '../../infrastructure/infrastructure';
import { createNotFoundError } from '../errors';
import type { MembershipsService } from '../memberships/service';
import type { MessagesService } from '../messages/service';
import * as shareRepository from './shareRepository';
import { syncCopyOwners } from './shareSync';

export interface ShareOperations {
  /** A repeated id returns the message in its current state. Deleting the message ends the share. */
  sendSplit: (
    userId: string,
    share: SplitShareDraft & { id: string; threadId: string },
  ) => Promise<Message>;
  getShare: (viewerId: string, shareId: string) => Promise<SplitShareDetail>;
  listShares: (viewerId: string, authorId?: string) => Promise<SplitShare[]>;
  /** Returns the names and notes in a message's split, or for `null` in those on the profile. Authorizes nothing. */
  listSharedTexts: (authorId: string, messageId: string | null) => Promise<string[]>;
  /** Removes a user who has left every thread from the messages that list their copies. */
  eraseCopyOwner: (userId: string) => Promise<void>;
}

export interface ShareDependencies extends Pick<
  Infrastructure,
  'clock' | 'database' | 'runTransaction'
> {
  memberships: MembershipsService;
  messages: MessagesService;
}

async function exceedsShareQuota(database: Database, userId: string): Promise<boolean> {
  const { shareCount, byteCount } = await shareRepository.measureChatShares(database, userId);
  return shareCount > MAX_SENT_SPLITS_PER_USER || byteCount > MAX_SENT_SPLIT_BYTES;
}

/** Past the quota, first frees the shares that nobody can open and their author cannot stop. */
async function enforceShareQuota(
  memberships: MembershipsService,
  database: Database,
  userId: string,
): Promise<void> {
  if (!(await exceedsShareQuota(database, userId))) return;
  const mateIds = await memberships.listCrewMateIds(database, userId);
  await shareRepository.dropUnreachableSnapshots(database, userId, mateIds);
  if (await exceedsShareQuota(database, userId)) {
    throw new ApiError(
      'split_share_limit_reached',
      `A user can have at most ${MAX_SENT_SPLITS_PER_USER} splits in threads, of ${MAX_SENT_SPLIT_BYTES} bytes in total`,
    );
  }
}

export function createShareOperations(dependencies: ShareDependencies): ShareOperations {
  const { clock, database, memberships, messages, runTransaction } = dependencies;

  async function getViewer(
    viewerId: string,
    authorId?: string,
  ): Promise<shareRepository.ShareViewer> {
    const userIds = [viewerId, ...(await memberships.listCrewMateIds(database, viewerId))];
    return { viewerId, authorIds: userIds.filter((id) => !authorId || id === authorId) };
  }

  return {
    async sendSplit(userId, { id, threadId, splitId, split }) {
      // The retry of a stored share succeeds even if the thread has become read-only since.
      if ((await shareRepository.findChatShareAuthorId(database, id)) === userId) {
        const message = await messages.getMessage(database, userId, id);
        if (message.threadId === threadId) return message;
      }
      const snapshot = sanitizeSnapshotDraft(split);
      return runTransaction(async (transaction) => {
        const { message, isNew } = await messages.postAttachment(transaction, {
          ...createSplitMessageContent(summarizeSplit(snapshot)),
          id,
          threadId,
          senderId: userId,
        });
        if (!isNew) return message;
        const share = { id, userId, splitId, snapshot, createdAt: new Date(clock.now()) };
        if (!(await shareRepository.insertChatShare(transaction.database, share))) {
          throw createNotFoundError('shareId', id);
        }
        await enforceShareQuota(memberships, transaction.database, userId);
        return message;
      });
    },

    async getShare(viewerId, shareId) {
      const share = await shareRepository.findShare(database, await getViewer(viewerId), shareId);
      if (!share) throw createNotFoundError('shareId', shareId);
      return share;
    },

    listShares: async (viewerId, authorId) =>
      shareRepository.listShares(database, await getViewer(viewerId, authorId)),

    listSharedTexts: async (authorId, messageId) =>
      (await shareRepository.listSnapshots(database, authorId, messageId)).flatMap(
        listSnapshotTexts,
      ),

    async eraseCopyOwner(userId) {
      for (const shareId of await shareRepository.listCopiedShareIds(database, userId)) {
        await runTransaction((transaction) => syncCopyOwners(messages, transaction, shareId));
      }
    },
  };
}
