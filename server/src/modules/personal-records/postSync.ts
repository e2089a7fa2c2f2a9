import { isDeepStrictEqual } from 'node:util';
import type { Transaction } from '../../infrastructure/database/transaction';
import type { Infrastructure } from '../../infrastructure/infrastructure';
import { MAX_NEW_POST_AGE_MS, type LockedUser } from '../changes';
import type { MessagesService, PostDraft } from '../messages/service';
import { listWorkoutOrigins, type WorkoutOrigin } from './recordRepository';

export interface PostSyncDependencies extends Pick<Infrastructure, 'clock'> {
  messages: Pick<MessagesService, 'createPosts' | 'retractPosts' | 'updatePosts'>;
}

/** A post that the log supports. */
export interface SupportedPost {
  draft: PostDraft;
  isFromWorkout: boolean;
  achievedAt: number;
}

export type SupportedPostChange = Record<'previous' | 'current', readonly SupportedPost[]>;

export interface PostSyncContext extends LockedUser {
  /** An import revises, retracts and restores posts, and creates none. */
  isImport: boolean;
  /** Workouts that need not be read again. */
  workouts?: readonly WorkoutOrigin[];
}

function getPostKey({ draft }: SupportedPost): string {
  return `${draft.refId}:${draft.refKey}`;
}

/** Omits the posts of workouts that were imported or started before `recentSince`. */
async function selectAnnouncedDrafts(
  { database }: Transaction,
  posts: readonly SupportedPost[],
  knownWorkouts: readonly WorkoutOrigin[],
  recentSince: number,
): Promise<PostDraft[]> {
  const unknownIds = posts
    .filter(
      ({ draft, isFromWorkout }) =>
        isFromWorkout && !knownWorkouts.some(({ id }) => id === draft.refId),
    )
    .map(({ draft }) => draft.refId);
  const loggedIds = [...knownWorkouts, ...(await listWorkoutOrigins(database, unknownIds))]
    .filter(({ importId, startedAt }) => importId === null && startedAt >= recentSince)
    .map(({ id }) => id);
  return posts
    .filter(({ draft, isFromWorkout }) => !isFromWorkout || loggedIds.includes(draft.refId))
    .map(({ draft }) => draft);
}

/** Makes the chats follow a change of the supported posts. Returns the `refId` of those that differ. */
export async function syncPosts(
  { clock, messages }: PostSyncDependencies,
  transaction: Transaction,
  { crewIds, isImport, workouts = [] }: PostSyncContext,
  { previous, current }: SupportedPostChange,
): Promise<string[]> {
  const previousByKey = new Map(previous.map((post) => [getPostKey(post), post]));
  const currentKeys = new Set(current.map(getPostKey));
  const removedKeys = previous
    .filter((post) => !currentKeys.has(getPostKey(post)))
    .map(({ draft: { refId, refKey, post } }) => ({ kind: post.kind, refId, refKey }));
  const changedDrafts = current
    .filter((post) => !isDeepStrictEqual(post.draft, previousByKey.get(getPostKey(post))?.draft))
    .map(({ draft }) => draft);

  const recentSince = clock.now() - MAX_NEW_POST_AGE_MS;
  const isRecent = (post?: SupportedPost): boolean => !!post && post.achievedAt >= recentSince;
  const addedPosts = current.filter(
    (post) => isRecent(post) && !isRecent(previousByKey.get(getPostKey(post))),
  );
  const hasNewPosts = !isImport && addedPosts.length > 0 && crewIds.length > 0;

  await messages.retractPosts(transaction, removedKeys);
  const newDrafts = hasNewPosts
    ? await selectAnnouncedDrafts(transaction, addedPosts, workouts, recentSince)
    : [];
  const createdDrafts = await messages.createPosts(transaction, crewIds, newDrafts);
  await messages.updatePosts(
    transaction,
    changedDrafts.filter((draft) => !createdDrafts.includes(draft)),
  );
  return [...new Set([...removedKeys, ...changedDrafts].map(({ refId }) => refId))];
}
