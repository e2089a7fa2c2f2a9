import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { postSchema, type Message, type Post } from '@rackmates/core/models/messages';
import type { Transaction } from '../../infrastructure/database/transaction';
import type { Infrastructure } from '../../infrastructure/infrastructure';
import { createRemoval, saveChanges, type MessageChange } from './messageChanges';
import { listPosts, type PostKey } from './readRepository';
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
  /** Replaces the content of existing posts. A changed card, PR or rank is retracted from former crews. */
  updatePosts: (transaction: Transaction, posts: readonly PostDraft[]) => Promise<void>;
  /** Removes the posts from every thread. */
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

function listPostUpdates(
  message: Message,
  post: Post | undefined,
  { memberIds }: LockedThread,
): MessageChange[] {
  const changes = listContentChanges(message, post);
  const isFromFormerMember =
    TRAINING_POST_KINDS.includes(message.kind) && !memberIds.some((id) => id === message.senderId);
  return changes.length > 0 && isFromFormerMember ? [createRemoval(message, 'retracted')] : changes;
}

async function changeExistingPosts(
  transaction: Transaction,
  keys: readonly PostKey[],
  listChanges: (message: Message, thread: LockedThread) => MessageChange[],
): Promise<void> {
  if (keys.length === 0) return;
  const { database } = transaction;
  const threadIds = (await listPosts(database, keys)).map(({ threadId }) => threadId);
  if (threadIds.length === 0) return;
  const threads = await lockThreads(database, threadIds);
  // A reaction or a deletion may have committed before the lock was granted.
  const messages = await listPosts(database, keys);
  const changes = threads.flatMap((thread) =>
    messages
      .filter(({ threadId }) => threadId === thread.id)
      .flatMap((message) => listChanges(message, thread)),
  );
  await saveChanges(transaction, threads, changes);
}

export function createPostOperations({ clock }: Pick<Infrastructure, 'clock'>): PostOperations {
  async function upsertCrewPosts(
    transaction: Transaction,
    posts: readonly CrewPostDraft[],
  ): Promise<void> {
    if (posts.length === 0) return;
    const { database } = transaction;
    const entries = posts.map((post) => ({ threadId: post.crewId, draft: parseDraft(post) }));
    const threads = await lockThreads(
      database,
      entries.map(({ threadId }) => threadId),
    );
    const messages = await listPosts(
      database,
      entries.map(({ draft }) => draft),
    );
    const messagesByKey = new Map(
      messages.map((message) => [message.threadId + formatKey(message), message]),
    );
    const changes = entries.flatMap(({ threadId, draft }) => {
      const message = messagesByKey.get(threadId + formatKey(draft));
      return message
        ? listContentChanges(message, draft.post)
        : createInsertion(threadId, draft, clock.now());
    });
    await saveChanges(transaction, threads, changes);
  }

  return {
    upsertCrewPosts,

    upsertPosts: (transaction, crewIds, posts) =>
      upsertCrewPosts(
        transaction,
        crewIds.flatMap((crewId) => posts.map((post) => ({ ...post, crewId }))),
      ),

    updatePosts(transaction, posts) {
      const drafts = posts.map(parseDraft);
      const postsByKey = new Map(drafts.map((draft) => [formatKey(draft), draft.post]));
      return changeExistingPosts(transaction, drafts, (message, thread) =>
        listPostUpdates(message, postsByKey.get(formatKey(message)), thread),
      );
    },

    deletePosts: (transaction, keys) =>
      changeExistingPosts(transaction, keys, (message) =>
        message.status === 'visible' ? [createRemoval(message, 'retracted')] : [],
      ),
  };
}
