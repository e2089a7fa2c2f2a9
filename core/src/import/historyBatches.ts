import {
  MAX_WORKOUTS_PER_BATCH,
  type ImportBatch,
  type ImportedExercise,
  type ImportedWorkout,
} from '../models/imports';
import { MAX_JSON_BODY_BYTES } from '../models/limits';

export type BatchContent = Pick<ImportBatch, 'weighInDates' | 'exercises' | 'workouts'>;

/** Upper bounds on the JSON of each part, apart from its text. */
const ENVELOPE_BYTES = 1000;
const DATE_BYTES = 13;
const WORKOUT_BYTES = 200;
const BLOCK_BYTES = 70;
const SET_BYTES = 190;
const SET_FIELD_BYTES = 40;
const EXERCISE_BYTES = 700;
/** An escape such as \u0001. */
const BYTES_PER_CHARACTER = 6;

function estimateBytes(workout: ImportedWorkout, knownIndexes: ReadonlySet<number>): number {
  return workout.blocks.reduce(
    (byteCount, { exerciseIndex, note, sets }) =>
      byteCount +
      BLOCK_BYTES +
      (knownIndexes.has(exerciseIndex) ? 0 : EXERCISE_BYTES) +
      note.length * BYTES_PER_CHARACTER +
      sets.reduce(
        (sum, set) => sum + Math.min(SET_BYTES, Object.keys(set).length * SET_FIELD_BYTES),
        0,
      ),
    WORKOUT_BYTES + (workout.name.length + workout.note.length) * BYTES_PER_CHARACTER,
  );
}

interface WorkoutChunk {
  workouts: ImportedWorkout[];
  exerciseIndexes: Set<number>;
  byteCount: number;
}

function splitWorkouts(
  workouts: readonly ImportedWorkout[],
  envelopeBytes: number,
): WorkoutChunk[] {
  const chunks: WorkoutChunk[] = [];
  for (const workout of workouts) {
    let chunk = chunks.at(-1);
    if (
      !chunk ||
      chunk.workouts.length === MAX_WORKOUTS_PER_BATCH ||
      chunk.byteCount + estimateBytes(workout, chunk.exerciseIndexes) > MAX_JSON_BODY_BYTES
    ) {
      chunk = { workouts: [], exerciseIndexes: new Set(), byteCount: envelopeBytes };
      chunks.push(chunk);
    }
    chunk.byteCount += estimateBytes(workout, chunk.exerciseIndexes);
    chunk.workouts.push(workout);
    for (const { exerciseIndex } of workout.blocks) chunk.exerciseIndexes.add(exerciseIndex);
  }
  return chunks;
}

/**
 * Splits `workouts` into requests within the body limit, each with only the exercises that it uses.
 * Pass them oldest first: the server recomputes records from the start of each batch.
 */
export function buildImportBatches(
  workouts: readonly ImportedWorkout[],
  exercises: readonly ImportedExercise[],
  weighInDates: string[] = [],
): BatchContent[] {
  const chunks = splitWorkouts(workouts, ENVELOPE_BYTES + weighInDates.length * DATE_BYTES);
  return chunks.map((chunk) => {
    const usedIndexes = [...chunk.exerciseIndexes].sort((left, right) => left - right);
    return {
      ...(weighInDates.length > 0 && chunk === chunks.at(-1) && { weighInDates }),
      exercises: exercises.filter((_, index) => chunk.exerciseIndexes.has(index)),
      workouts: chunk.workouts.map((workout) => ({
        ...workout,
        blocks: workout.blocks.map(({ exerciseIndex, note, supersetGroup, sets }) => ({
          exerciseIndex: usedIndexes.indexOf(exerciseIndex),
          note,
          supersetGroup,
          sets,
        })),
      })),
    };
  });
}
