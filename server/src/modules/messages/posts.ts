import { postSchema, type Message, type Post } from '@rackmates/core/models/messages';
import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { Transaction } from '../../infrastructure/database/transaction';
import type { Infrastructure } from '../../infrastructure/infrastructure';
import { createRemoval, saveChanges, type MessageChange } from './messageChanges';
import { listPostKeys, listPosts, type PostKey, type StoredPost } from './readRepository';
import { lockThreads, type LockedThread } from './threadRepository';

export interface PostDraft extends Omit<PostKey, 'kind'> {
  /** `null` for a post about the whole crew. */
  senderId: string | null;
  post: Post;
}

export interface CrewPostDraft extends PostDraft {
  crewId: string;
}

export interface PostOperations {
  /** An existing post gets the new content, and one that a user deleted stays deleted. Keys are distinct per crew. */
  upsertCrewPosts: (transaction: Transaction, posts: readonly CrewPostDraft[]) => Promise<void>;
  /** As `upsertCrewPosts`, with every post going to every crew. */
  upsertPosts: (
    transaction: Transaction,
    crewIds: readonly string[],
    posts: readonly PostDraft[],
  ) => Promise<void>;
  /** Creates and returns the `posts` whose keys no thread holds yet, so that each is announced only once. */
  createPosts: (
    transaction: Transaction,
    crewIds: readonly string[],
    posts: readonly PostDraft[],
  ) => Promise<PostDraft[]>;
  /**
   * Replaces the content of existing posts, and reverses `retractPosts`. A changed card, PR or rank
   * is permanently retracted from former crews.
   */
  updatePosts: (transaction: Transaction, posts: readonly PostDraft[]) => Promise<void>;
  /** Hides the posts. In the sender's current crews each keeps its position and reactions. */
  retractPosts: (transaction: Transaction, keys: readonly PostKey[]) => Promise<void>;
  /** Removes the posts from every thread, and frees their keys. */
  deletePosts: (transaction: Transaction, keys: readonly PostKey[]) => Promise<void>;
}

type KeyedDraft = PostDraft & PostKey;

/** These kinds hold the sender's training data, which only current crew-mates may read. */
const TRAINING_POST_KINDS: readonly Message['kind'][] = ['card', 'pr', 'rank'];

function formatKey({ kind, refId, refKey }: Pick<Message, keyof PostKey>): string {
  return `${kind}:${refId}:${refKey}`;
}

/** Parsing strips undeclared fields, which a socket event would otherwise carry to the crew. */
function parseDraft({ refId, refKey, senderId, post }: PostDraft): KeyedDraft {
  return { kind: post.kind, refId, refKey, senderId, post: postSchema.parse(post) };
}

function createInsertion(threadId: string, draft: KeyedDraft, createdAt: number): MessageChange {
  const id = randomUUID();
  return {
    event: 'message:new',
    message: { ...draft, id, threadId, status: 'visible', body: null, reactions: [], createdAt },
  };
}

function listContentChanges(message: Message, post: Post | undefined): MessageChange[] {
  const isChanged = post && message.status === 'visible' && !isDeepStrictEqual(message.post, post);
  return isChanged ? [{ event: 'message:update', message: { ...message, post } }] : [];
}

function isFromFormerMember({ kind, senderId }: Message, { memberIds }: LockedThread): boolean {
  return TRAINING_POST_KINDS.includes(kind) && !memberIds.some((id) => id === senderId);
}

/** The post keeps its key, so that `createPosts` does not repeat it, and releases the thread's pin. */
function createRetraction(message: Message, isRestorable: boolean): MessageChange {
  const reactions = isRestorable ? message.reactions : [];
  return {
    event: 'message:delete',
    message: { ...message, status: 'retracted', post: null, reactions, isPinned: undefined },
    isRestorable,
  };
}

function listPostUpdates(
  { message, isRestorable }: StoredPost,
  post: Post | undefined,
  thread: LockedThread,
): MessageChange[] {
  if (post && isRestorable) {
    return [{ event: 'message:update', message: { ...message, status: 'visible', post } }];
  }
  const changes = listContentChanges(message, post);
  return changes.length > 0 && isFromFormerMember(message, thread)
    ? [createRetraction(message, false)]
    : changes;
}

/** Reads the posts after the lock, since a reaction or a deletion can commit while that is awaited. */
function lockPosts(
  { database }: Transaction,
  threadIds: readonly string[],
  keys: readonly PostKey[],
): Promise<[LockedThread[], StoredPost[]]> {
  return Promise.all([lockThreads(database, threadIds), listPosts(database, keys)]);
}

async function changeExistingPosts(
  transaction: Transaction,
  keys: readonly PostKey[],
  listChanges: (storedPost: StoredPost, thread: LockedThread) => MessageChange[],
): Promise<void> {
  if (keys.length === 0) return;
  const { database } = transaction;
  const threadIds = (await listPosts(database, keys)).map(({ message }) => message.threadId);
  if (threadIds.length === 0) return;
  const [threads, storedPosts] = await lockPosts(transaction, threadIds, keys);
  const changes = threads.flatMap((thread) =>
    storedPosts
      .filter(({ message }) => message.threadId === thread.id)
      .flatMap((storedPost) => listChanges(storedPost, thread)),
  );
  await saveChanges(transaction, threads, changes);
}

export function createPostOperations({ clock }: Pick<Infrastructure, 'clock'>): PostOperations {
  async function upsertCrewPosts(
    transaction: Transaction,
    posts: readonly CrewPostDraft[],
  ): Promise<void> {
    if (posts.length === 0) return;
    const entries = posts.map((post) => ({ threadId: post.crewId, draft: parseDraft(post) }));
    const [threads, storedPosts] = await lockPosts(
      transaction,
      entries.map(({ threadId }) => threadId),
      entries.map(({ draft }) => draft),
    );
    const messagesByKey = new Map(
      storedPosts.map(({ message }) => [message.threadId + formatKey(message), message]),
    );
    const changes = entries.flatMap(({ threadId, draft }) => {
      const message = messagesByKey.get(threadId + formatKey(draft));
      return message
        ? listContentChanges(message, draft.post)
        : createInsertion(threadId, draft, clock.now());
    });
    await saveChanges(transaction, threads, changes);
  }

  const upsertPosts: PostOperations['upsertPosts'] = (transaction, crewIds, posts) =>
    upsertCrewPosts(
      transaction,
      crewIds.flatMap((crewId) => posts.map((post) => ({ ...post, crewId }))),
    );

  return {
    upsertCrewPosts,
    upsertPosts,

    async createPosts(transaction, crewIds, posts) {
      if (posts.length === 0) return [];
      const [threads, storedPostKeys] = await Promise.all([
        lockThreads(transaction.database, crewIds),
        listPostKeys(
          transaction.database,
          posts.map(({ refId }) => refId),
        ),
      ]);
      const storedKeys = new Set(storedPostKeys.map(formatKey));
      const newPosts = posts.filter(
        (draft) => !storedKeys.has(formatKey({ ...draft, kind: draft.post.kind })),
      );
      const newDrafts = newPosts.map(parseDraft);
      const changes = crewIds.flatMap((crewId) =>
        newDrafts.map((draft) => createInsertion(crewId, draft, clock.now())),
      );
      await saveChanges(transaction, threads, changes);
      return newPosts;
    },

    updatePosts(transaction, posts) {
      const drafts = posts.map(parseDraft);
      const postsByKey = new Map(drafts.map((draft) => [formatKey(draft), draft.post]));
      return changeExistingPosts(transaction, drafts, (storedPost, thread) =>
        listPostUpdates(storedPost, postsByKey.get(formatKey(storedPost.message)), thread),
      );
    },

    retractPosts: (transaction, keys) =>
      changeExistingPosts(transaction, keys, ({ message }, thread) =>
        message.status === 'visible'
          ? [createRetraction(message, !isFromFormerMember(message, thread))]
          : [],
      ),

    deletePosts: (transaction, keys) =>
      changeExistingPosts(transaction, keys, ({ message }) =>
        message.status === 'visible' ? [createRemoval(message, 'retracted')] : [],
      ),
  };
}
