import { z } from 'zod';
import { defineRoute } from './api';
import { messageSchema } from './messages';
import { idSchema, timestampSchema } from './primitives';
import {
  splitSnapshotDraftSchema,
  splitSnapshotSchema,
  splitSummarySchema,
} from './splitSnapshots';

/** A split that its author sent to a chat or shows on their profile. */
const splitShareSchema = splitSummarySchema.extend({
  /** In a chat, also the id of its message. */
  id: idSchema,
  authorId: idSchema,
  /** `null` on a profile. */
  threadId: idSchema.nullable(),
  /** The original split; `null` for every user but the author. */
  splitId: idSchema.nullable(),
  /** The number of users who keep a copy. */
  copyCount: z.int(),
  createdAt: timestampSchema,
});
export type SplitShare = z.infer<typeof splitShareSchema>;

const splitShareDetailSchema = splitShareSchema.extend({ snapshot: splitSnapshotSchema });
export type SplitShareDetail = z.infer<typeof splitShareDetailSchema>;

/** The server need not have received the split `splitId`. */
export const splitShareDraftSchema = z.object({
  splitId: idSchema,
  split: splitSnapshotDraftSchema,
});
export type SplitShareDraft = z.infer<typeof splitShareDraftSchema>;

const shareParamsSchema = z.object({ shareId: idSchema });

export const splitShareRoutes = {
  sendSplit: defineRoute({
    method: 'PUT',
    path: '/v1/split-shares/:shareId',
    summary: 'Send a snapshot of a split to a thread, as the message shareId',
    params: shareParamsSchema,
    body: splitShareDraftSchema.extend({ threadId: idSchema }),
    response: messageSchema,
  }),
  getShare: defineRoute({
    method: 'GET',
    path: '/v1/split-shares/:shareId',
    summary: 'Get a shared split with its snapshot',
    params: shareParamsSchema,
    response: splitShareDetailSchema,
  }),
  listShares: defineRoute({
    method: 'GET',
    path: '/v1/split-shares',
    summary: 'List the latest shared splits that the user can open, newest first',
    query: z.object({ authorId: idSchema.optional() }),
    response: z.object({ shares: z.array(splitShareSchema) }),
  }),
};
