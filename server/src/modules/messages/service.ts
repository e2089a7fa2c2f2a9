import type { Transaction } from '../../infrastructure/database/transaction';
import type { Database } from '../../infrastructure/database/database';
import type { User } from '@rackmates/core/models/users';
import type { ChatBootstrap, Post } from '@rackmates/core/models/messages';

/** Identifies a post within a thread. */
export interface PostKey {
  kind: Post['kind'];
  /** The workout, challenge or crew that the post is about. */
  refId: string;
  /** Tells apart posts with one `refId`: an exercise id, a lift, a week start or a phase; else empty. */
  refKey: string;
}

export interface PostDraft extends Omit<PostKey, 'kind'> {
  /** `null` for a post about the whole crew. */
  senderId: string | null;
  post: Post;
}

export interface MessagesService {
  /** Posts to each crew. An existing post gets the new content, and one that a user deleted stays deleted. */
  upsertPosts: (
    transaction: Transaction,
    crewIds: readonly string[],
    posts: readonly PostDraft[],
  ) => Promise<void>;
  /** Replaces the content of existing posts, in whichever threads they are. */
  updatePosts: (transaction: Transaction, posts: readonly PostDraft[]) => Promise<void>;
  /** Removes the posts from every thread. */
  deletePosts: (transaction: Transaction, keys: readonly PostKey[]) => Promise<void>;
  /** Deletes the direct threads and reactions of a user, and empties their crew posts. */
  anonymizeUser: (transaction: Transaction, userId: string) => Promise<void>;
  getBootstrap: (database: Database, user: User) => Promise<ChatBootstrap>;
}

// PLACEHOLDER(chat)
export function createMessagesService(_dependencies: object): MessagesService {
  return {
    upsertPosts: () => Promise.resolve(),
    updatePosts: () => Promise.resolve(),
    deletePosts: () => Promise.resolve(),
    anonymizeUser: () => Promise.resolve(),
    getBootstrap: () => Promise.resolve({}),
  };
}
