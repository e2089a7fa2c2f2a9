import type {
  Card,
  CardBlock,
  CardExercise,
  CardHighlight,
  CardStats,
  DoneSet,
} from '../models/cards';
import type { Exercise, ExerciseLookup } from '../models/exercises';
import type { SetEntry, SetValues, Workout } from '../models/workouts';
import type { WorkoutTemplate } from '../models/workoutTemplates';
import { getLocalDate } from './calendar';
import { getPerformedExercise } from './performedExercise';
import { createTemplateItem, pickSetValues } from './prefill';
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

interface ExerciseSets extends Exercise {
  sets: DoneSet[];
  isRecord: boolean;
}

export function listDoneSets(
  sets: readonly SetEntry[],
  recordSetIds: readonly string[],
): DoneSet[] {
  return sets
    .filter(({ done }) => done)
    .map(({ target: _, ...set }) => ({ ...set, isRecord: recordSetIds.includes(set.id) }));
}

/** Returns at most `maxCount` exercises in their order. Those with a PR are the last to be left out. */
export function selectCardExercises<Entry extends { isRecord: boolean }>(
  exercises: readonly Entry[],
  maxCount: number,
): Entry[] {
  const withRecord = exercises.filter(({ isRecord }) => isRecord);
  const selected = [...new Set([...withRecord, ...exercises])].slice(0, maxCount);
  return exercises.filter((exercise) => selected.includes(exercise));
}

function findTopSetValues({ sets, trackingType }: ExerciseSets): SetValues | null {
  const set = findTopSet(sets, trackingType);
  return set && pickSetValues(set);
}

function summarizeExercise(exercise: ExerciseSets): CardExercise {
  const { id, name, isRecord } = exercise;
  const { trackingType } = getPerformedExercise(exercise, exercise.sets);
  return { id, name, trackingType, isRecord, topSet: findTopSetValues(exercise) };
}

/** Prefers a PR, then a main lift, then the earlier exercise. An e1rm PR need not be the top set. */
function findHighlight(exercises: readonly ExerciseSets[]): CardHighlight | null {
  const withRecord = exercises
    .filter(({ isRecord }) => isRecord)
    .map((exercise) => ({ ...exercise, sets: exercise.sets.filter(({ isRecord }) => isRecord) }));
  const candidates = withRecord.length > 0 ? withRecord : exercises.filter(findTopSetValues);
  const exercise = candidates.find(({ isMain }) => isMain) ?? candidates[0];
  const set = exercise && findTopSetValues(exercise);
  if (!set) return null;
  const { name, trackingType } = getPerformedExercise(exercise, exercise.sets);
  return { name, trackingType, isRecord: exercise.isRecord, set };
}

export function computeCardStats(
  workout: CardWorkout,
  getExercise: ExerciseLookup,
  recordSetIds: readonly string[],
): CardStats {
  const exercises = [...groupDoneSetsByExercise(workout)].map(([exerciseId, setEntries]) => {
    const sets = listDoneSets(setEntries, recordSetIds);
    return { ...getExercise(exerciseId), sets, isRecord: sets.some(({ isRecord }) => isRecord) };
  });
  return {
    name: workout.name,
    date: getLocalDate(workout.startedAt, workout.timeZone),
    durationSec: getDurationSec(workout),
    volumeKg: computeVolumeKg(workout, getExercise),
    setCount: countDoneSets(workout),
    exerciseCount: exercises.length,
    exercises: selectCardExercises(exercises, MAX_LISTED_EXERCISES).map(summarizeExercise),
    highlight: findHighlight(exercises),
  };
}

/** Returns the blocks that have a done set, with only those sets. */
export function listCardBlocks(
  { blocks }: CardWorkout,
  getExercise: ExerciseLookup,
  recordSetIds: readonly string[],
): CardBlock[] {
  return blocks
    .map(({ id, exerciseId, note, supersetGroup, sets: setEntries }) => {
      const sets = listDoneSets(setEntries, recordSetIds);
      const exercise = getPerformedExercise(getExercise(exerciseId), sets);
      return { id, exercise, note, supersetGroup, sets };
    })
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
