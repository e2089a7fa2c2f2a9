import { splitNameWords } from '@rackmates/core/catalog/nameTokens';
import type { ExerciseLookup } from '@rackmates/core/models/exercises';
import type { Workout } from '@rackmates/core/models/workouts';
import { getLocalDate } from '@rackmates/core/rules/calendar';
import { listPerformances } from '@rackmates/core/rules/lastTime';
import { listRecordCandidates } from '@rackmates/core/rules/records';
import { getRecordValues } from '@rackmates/core/rules/recordValues';
import { computeVolumeKg, groupDoneSetsByExercise } from '@rackmates/core/rules/workoutStats';
import { computeSessionMetrics, listPaceRecords } from '@rackmates/core/statistics/metrics';
import { getPaceDistanceM } from '@rackmates/core/statistics/paceDistances';
import type { HistoryTables } from '../schema';

/** The tables in which each row derives from one workout. */
export const WORKOUT_TABLES = [
  'workouts',
  'performances',
  'repMaxes',
  'paces',
  'searchTerms',
] as const;
type WorkoutRows = { [Table in (typeof WORKOUT_TABLES)[number]]: HistoryTables[Table][] };

/** The fields of a record candidate that its `performances` row has no column for. */
const STORED_CANDIDATE_FIELDS = ['type', 'value', 'setId', 'weightKg', 'reps'];

/** An exercise is indexed by its id, so that a search follows a new name. */
export const getExerciseTerm = (exerciseId: string): string => `#${exerciseId}`;

export function buildWorkoutRows(workout: Workout, getExercise: ExerciseLookup): WorkoutRows {
  const { id: workoutId, startedAt, timeZone, name, note, blocks } = workout;
  const key = { workoutId, startedAt };
  const candidates = listRecordCandidates(workout, getExercise);
  const doneSetsByExerciseId = groupDoneSetsByExercise(workout);
  const terms = new Set([
    ...splitNameWords([name, note, ...blocks.map((block) => block.note)].join(' ')),
    ...[...doneSetsByExerciseId.keys()].map(getExerciseTerm),
  ]);
  return {
    workouts: [
      {
        ...key,
        date: getLocalDate(startedAt, timeZone),
        volumeKg: computeVolumeKg(workout, getExercise),
      },
    ],
    performances: listPerformances(workout).map(({ exerciseId, splitDayId, ...performance }) => ({
      ...key,
      ...computeSessionMetrics(performance.blocks.flat(), getExercise(exerciseId).trackingType),
      exerciseId,
      splitDayId,
      blocks: JSON.stringify(performance.blocks),
      plans: performance.plans ? JSON.stringify(performance.plans) : null,
      recordCandidates: JSON.stringify(
        candidates.filter((candidate) => candidate.exerciseId === exerciseId),
        STORED_CANDIDATE_FIELDS,
      ),
    })),
    repMaxes: [...doneSetsByExerciseId].flatMap(([exerciseId, sets]) => {
      const weightKgByReps = new Map<number, number>();
      for (const set of sets) {
        const weightKg = getRecordValues(set, getExercise(exerciseId).trackingType).weight ?? 0;
        if (weightKg > (weightKgByReps.get(set.reps) ?? 0)) weightKgByReps.set(set.reps, weightKg);
      }
      return [...weightKgByReps].map(([reps, weightKg]) => ({
        ...key,
        exerciseId,
        reps,
        weightKg,
      }));
    }),
    paces: [...doneSetsByExerciseId].flatMap(([exerciseId, sets]) =>
      listPaceRecords(sets, getExercise(exerciseId).trackingType).map(({ set, value }) => ({
        ...key,
        exerciseId,
        minDistanceM: getPaceDistanceM(set.distanceM),
        pace: value,
        distanceM: set.distanceM ?? 0,
        durationSec: set.durationSec ?? 0,
      })),
    ),
    searchTerms: [...terms].map((term) => ({ ...key, term })),
  };
}
