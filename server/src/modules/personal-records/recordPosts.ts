import type { ExerciseLookup } from '@rackmates/core/models/exercises';
import type { PersonalRecord, RecordPost } from '@rackmates/core/models/records';
import { groupRecords, isPr } from '@rackmates/core/rules/records';
import type { SupportedPost } from './postSync';

/** Returns one post per workout and exercise with a PR among `records`. */
export function buildRecordPosts(
  senderId: string,
  records: readonly PersonalRecord[],
  getExercise: ExerciseLookup,
): SupportedPost[] {
  const groups = groupRecords(records.filter(isPr), (pr) => `${pr.workoutId}:${pr.exerciseId}`);
  return [...groups.values()].map((group) => {
    const { workoutId, exerciseId, weightKg, reps, achievedAt } = group.headline;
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
    const draft = { refId: workoutId, refKey: exerciseId, senderId, post };
    return { draft, isFromWorkout: true, achievedAt };
  });
}
