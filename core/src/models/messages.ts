import { z } from 'zod';
import { cardPostSchema } from './cards';
import { challengePostSchema } from './challenges';
import { rankPostSchema, recordPostSchema } from './records';
import { streakPostSchema } from './weeks';

/** The content of a message that the server posts. It holds no display name. */
export const postSchema = z.discriminatedUnion('kind', [
  cardPostSchema,
  recordPostSchema,
  rankPostSchema,
  streakPostSchema,
  challengePostSchema,
]);
export type Post = z.infer<typeof postSchema>;

// PLACEHOLDER(chat): each thread with its newest page.
export const chatBootstrapSchema = z.object({});
export type ChatBootstrap = z.infer<typeof chatBootstrapSchema>;

// PLACEHOLDER(chat)
export interface MessageEvents {
  'message:new': unknown;
  'message:delete': unknown;
  reaction: unknown;
}
