import type { ExerciseLookup } from '../models/exercises';
import type { PersonalRecord } from '../models/records';
import type { Workout } from '../models/workouts';
import { getRecordValues, RECORD_TYPES, type RecordType } from './recordValues';
import { groupDoneSetsByExercise, WEIGHT_TOLERANCE_KG } from './workoutStats';

export type RecordWorkout = Pick<Workout, 'id' | 'startedAt' | 'blocks'>;

type ProgressionFields = Pick<PersonalRecord, 'previousValue' | 'supersededAt'>;

/** A workout's best set for one exercise and record type. */
export type RecordCandidate = Omit<PersonalRecord, keyof ProgressionFields>;

/** All that a progression depends on. `reps` is read only for the type `weight`. */
export type CandidateValue = Omit<RecordCandidate, 'setId' | 'weightKg'>;

/** The order in which record types represent an exercise in a post or a summary. */
const HEADLINE_TYPES: readonly RecordType[] = ['weight', 'e1rm', 'reps'];

/** Among sets of equal value the one with more reps wins, and then the earlier one. */
export function listRecordCandidates(
  workout: RecordWorkout,
  getExercise: ExerciseLookup,
): RecordCandidate[] {
  return [...groupDoneSetsByExercise(workout)].flatMap(([exerciseId, sets]) => {
    const { trackingType } = getExercise(exerciseId);
    const source = { exerciseId, workoutId: workout.id, achievedAt: workout.startedAt };
    return RECORD_TYPES.flatMap((type) => {
      let best: RecordCandidate | undefined;
      for (const set of sets) {
        const value = getRecordValues(set, trackingType)[type];
        if (value !== null && (!best || (value - best.value || set.reps - best.reps) > 0)) {
          best = { ...source, type, value, setId: set.id, weightKg: set.weightKg, reps: set.reps };
        }
      }
      return best ?? [];
    });
  });
}

/** Workouts with the same start are ordered by id, so that the result is independent of arrival order. */
function compareChronologically(left: CandidateValue, right: CandidateValue): number {
  return (
    left.achievedAt - right.achievedAt ||
    Number(left.workoutId > right.workoutId) - Number(left.workoutId < right.workoutId)
  );
}

/** A record weight that is lifted for more reps replaces the record's set, and is not a weight PR. */
function hasMoreRepsAtWeight(candidate: CandidateValue, record: CandidateValue): boolean {
  return (
    candidate.type === 'weight' &&
    candidate.value >= record.value - WEIGHT_TOLERANCE_KG &&
    candidate.reps > record.reps
  );
}

/**
 * Returns, in chronological order, the candidates that set a record. To continue a progression,
 * include the records that stood before the first new candidate.
 */
export function computeRecordProgression<Candidate extends CandidateValue>(
  candidates: readonly Candidate[],
): (Candidate & ProgressionFields)[] {
  type Entry = Candidate & ProgressionFields;
  const progression: Entry[] = [];
  const standingByExerciseId = new Map<string, Partial<Record<RecordType, Entry>>>();
  for (const candidate of [...candidates].sort(compareChronologically)) {
    const standing = standingByExerciseId.get(candidate.exerciseId) ?? {};
    const previous = standing[candidate.type];
    const isHigher = !previous || candidate.value > previous.value + WEIGHT_TOLERANCE_KG;
    if (!isHigher && !hasMoreRepsAtWeight(candidate, previous)) continue;
    // The first added load beats the zero load of an earlier workout.
    const isFirstLoad =
      candidate.type === 'weight' &&
      standing.reps !== undefined &&
      (standing.reps.workoutId !== candidate.workoutId || isPr(standing.reps));
    const previousValue = isHigher ? (previous?.value ?? (isFirstLoad ? 0 : null)) : null;
    const record: Entry = { ...candidate, previousValue, supersededAt: null };
    if (previous) previous.supersededAt = candidate.achievedAt;
    standingByExerciseId.set(candidate.exerciseId, { ...standing, [candidate.type]: record });
    progression.push(record);
  }
  return progression;
}

/** A record that exceeds no earlier value is neither marked nor posted. */
export function isPr({ previousValue }: ProgressionFields): boolean {
  return previousValue !== null;
}

export function isCurrentRecord({ supersededAt }: ProgressionFields): boolean {
  return supersededAt === null;
}

/** Evaluates `workout` against `history`, in which any other version of the workout is ignored. */
export function listWorkoutPrs(
  workout: RecordWorkout,
  getExercise: ExerciseLookup,
  history: readonly RecordCandidate[],
): PersonalRecord[] {
  const candidates = listRecordCandidates(workout, getExercise);
  const exerciseIds = new Set(candidates.map(({ exerciseId }) => exerciseId));
  const otherCandidates = history.filter(
    ({ exerciseId, workoutId }) => exerciseIds.has(exerciseId) && workoutId !== workout.id,
  );
  return computeRecordProgression([...otherCandidates, ...candidates]).filter(
    (record) => record.workoutId === workout.id && isPr(record),
  );
}

export function listRecordSetIds(prs: readonly PersonalRecord[], workoutId: string): string[] {
  return prs.filter((pr) => pr.workoutId === workoutId).map(({ setId }) => setId);
}

export interface RecordGroup {
  /** The record whose set represents the group. */
  headline: PersonalRecord;
  records: PersonalRecord[];
}

/** Groups by `getKey`, in order of first appearance. */
export function groupRecords(
  records: readonly PersonalRecord[],
  getKey: (record: PersonalRecord) => string,
): Map<string, RecordGroup> {
  const groupsByKey = new Map<string, RecordGroup>();
  for (const record of records) {
    const group = groupsByKey.get(getKey(record)) ?? { headline: record, records: [] };
    if (HEADLINE_TYPES.indexOf(record.type) < HEADLINE_TYPES.indexOf(group.headline.type)) {
      group.headline = record;
    }
    group.records.push(record);
    groupsByKey.set(getKey(record), group);
  }
  return groupsByKey;
}

/** A workout has at most one record of each exercise and type. */
export function getRecordKey(
  record: Pick<PersonalRecord, 'workoutId' | 'exerciseId' | 'type'>,
): string {
  return `${record.workoutId}:${record.exerciseId}:${record.type}`;
}
