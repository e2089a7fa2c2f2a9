import type { Card, CardBlock, CardExercise, CardStats } from '../models/cards';
import type { Exercise, ExerciseLookup } from '../models/exercises';
import type { SetValues, Workout } from '../models/workouts';
import type { WorkoutTemplate } from '../models/workoutTemplates';
import { getLocalDate } from './calendar';
import { createTemplateItem } from './prefill';
import {
  computeVolumeKg,
  countDoneSets,
  findTopSet,
  getDurationSec,
  groupDoneSetsByExercise,
} from './workoutStats';

/** Bounds the size of a chat post, which every crew-mate's device stores. */
const MAX_LISTED_EXERCISES = 8;

export type CardWorkout = Pick<Workout, 'name' | 'startedAt' | 'endedAt' | 'timeZone' | 'blocks'>;

function summarizeExercise(
  { id, name, trackingType }: Exercise,
  doneSets: readonly SetValues[],
  isRecord: boolean,
): CardExercise {
  const values = doneSets.map(({ weightKg, reps, durationSec }) => ({
    weightKg,
    reps,
    durationSec,
  }));
  return { id, name, trackingType, topSet: findTopSet(values, trackingType), isRecord };
}

export function computeCardStats(
  workout: CardWorkout,
  getExercise: ExerciseLookup,
  recordExerciseIds: readonly string[],
): CardStats {
  const setsByExerciseId = groupDoneSetsByExercise(workout);
  return {
    name: workout.name,
    date: getLocalDate(workout.startedAt, workout.timeZone),
    durationSec: getDurationSec(workout),
    volumeKg: computeVolumeKg(workout, getExercise),
    setCount: countDoneSets(workout),
    exerciseCount: setsByExerciseId.size,
    exercises: [...setsByExerciseId]
      .slice(0, MAX_LISTED_EXERCISES)
      .map(([id, sets]) =>
        summarizeExercise(getExercise(id), sets, recordExerciseIds.includes(id)),
      ),
  };
}

/** Returns the blocks that have a done set, with only those sets. */
export function listCardBlocks({ blocks }: CardWorkout, getExercise: ExerciseLookup): CardBlock[] {
  return blocks
    .map(({ id, exerciseId, note, supersetGroup, sets }) => ({
      id,
      exercise: getExercise(exerciseId),
      note,
      supersetGroup,
      sets: sets.filter((set) => set.done),
    }))
    .filter(({ sets }) => sets.length > 0);
}

/** Describes the card's workout for another lifter to follow with their own weights. */
export function createCardTemplate({ id, stats, blocks }: Card): WorkoutTemplate {
  return {
    name: stats.name,
    sourceCardId: id,
    items: blocks.map(({ exercise, sets, supersetGroup }) =>
      createTemplateItem(exercise, sets, supersetGroup),
    ),
  };
}

/** False for a workout that was imported or whose card was deleted. */
export function isCardAvailable({ status }: Card): boolean {
  return status === 'draft' || status === 'posted';
}
