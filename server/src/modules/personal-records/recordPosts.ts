import { isDeepStrictEqual } from 'node:util';
import type { ExerciseLookup } from '@rackmates/core/models/exercises';
import type { PersonalRecord, RecordPost } from '@rackmates/core/models/records';
import { groupRecords, isPr, isStandingRecord } from '@rackmates/core/rules/records';
import type { Transaction } from '../../infrastructure/database/transaction';
import type { LockedUser } from '../changes';
import type { MessagesService, PostDraft } from '../messages/service';
import type { RecordChange } from './recordRecomputation';

interface RecordPostContext extends LockedUser {
  getExercise: ExerciseLookup;
  /** The workout whose new PRs are posted. Posts of other workouts are only revised or removed. */
  announcedWorkoutId: string | null;
}

interface RecordPostEntry {
  draft: PostDraft;
  isStanding: boolean;
}

function buildPostEntries(
  records: readonly PersonalRecord[],
  { user, getExercise }: RecordPostContext,
): Map<string, RecordPostEntry> {
  const groups = groupRecords(records.filter(isPr), (pr) => `${pr.workoutId}:${pr.exerciseId}`);
  return new Map(
    [...groups].map(([key, group]) => {
      const { workoutId, exerciseId, weightKg, reps } = group.headline;
      const { name: exerciseName, trackingType } = getExercise(exerciseId);
      const types = group.records.map(({ type }) => type).sort();
      const post: RecordPost = {
        kind: 'pr',
        exerciseId,
        exerciseName,
        trackingType,
        types,
        weightKg,
        reps,
      };
      const draft = { refId: workoutId, refKey: exerciseId, senderId: user.id, post };
      return [key, { draft, isStanding: group.records.some(isStandingRecord) }];
    }),
  );
}

/** Makes the PR posts follow `change`, and returns the ids of the workouts whose PRs differ. */
export async function syncRecordPosts(
  messages: MessagesService,
  transaction: Transaction,
  change: RecordChange,
  context: RecordPostContext,
): Promise<string[]> {
  const previousEntries = buildPostEntries(change.previous, context);
  const currentEntries = buildPostEntries(change.current, context);
  const removedKeys = [...previousEntries]
    .filter(([key]) => !currentEntries.has(key))
    .map(([, { draft }]) => ({ kind: 'pr' as const, refId: draft.refId, refKey: draft.refKey }));
  const changedWorkoutIds = new Set(removedKeys.map(({ refId }) => refId));
  const revisedDrafts: PostDraft[] = [];
  const newDrafts: PostDraft[] = [];
  for (const [key, { draft, isStanding }] of currentEntries) {
    const previousDraft = previousEntries.get(key)?.draft;
    if (isDeepStrictEqual(draft, previousDraft)) continue;
    changedWorkoutIds.add(draft.refId);
    if (previousDraft) revisedDrafts.push(draft);
    // A past workout's PR that a later workout has already beaten is not announced.
    else if (draft.refId === context.announcedWorkoutId && isStanding) newDrafts.push(draft);
  }

  await messages.deletePosts(transaction, removedKeys);
  await messages.updatePosts(transaction, revisedDrafts);
  await messages.upsertPosts(transaction, context.crewIds, newDrafts);
  return [...changedWorkoutIds];
}
