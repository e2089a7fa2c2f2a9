import type { Message } from '@rackmates/core/models/messages';
import type { Split } from '@rackmates/core/models/splits';
import {
  splitShareRoutes,
  type SplitShare,
  type SplitShareDetail,
} from '@rackmates/core/models/splitShares';
import type { SplitSnapshotDraft } from '@rackmates/core/models/splitSnapshots';
import { randomUUID } from 'node:crypto';
import type { TestUser } from './testUser';

/** Sends the split with all of its private fields, which the server must remove. */
export function sendSplit(
  author: TestUser,
  threadId: string,
  split: Split & Partial<SplitSnapshotDraft>,
  shareId: string = randomUUID(),
): Promise<Message> {
  return author.callRoute(splitShareRoutes.sendSplit, {
    params: { shareId },
    body: { threadId, splitId: split.id, split: { customExercises: [], ...split } },
  });
}

export function getShare(user: TestUser, shareId: string): Promise<SplitShareDetail> {
  return user.callRoute(splitShareRoutes.getShare, { params: { shareId } });
}

export async function listShares(user: TestUser, authorId?: string): Promise<SplitShare[]> {
  return (await user.callRoute(splitShareRoutes.listShares, { query: { authorId } })).shares;
}
