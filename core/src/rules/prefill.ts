import type { Exercise } from '../models/exercises';
import type { SetType, SetValues } from '../models/workouts';
import type { TemplateItem } from '../models/workoutTemplates';
import { isWarmupSet, type SetPosition } from './workoutProgress';

const DEFAULT_SET_COUNT = 3;
const DEFAULT_REPS = 8;
const DEFAULT_DURATION_SEC = 30;

export interface TypedSetValues extends SetValues {
  type: SetType;
}

export function pickSetValues({ weightKg, reps, durationSec }: SetValues): SetValues {
  return { weightKg, reps, durationSec };
}

function filterSets(sets: readonly TypedSetValues[], isWarmup: boolean): TypedSetValues[] {
  return sets.filter((set) => isWarmupSet(set) === isWarmup);
}

/** Matches by set number, and warm-ups to warm-ups. */
export function findLastTimeSet(
  lastTimeSets: readonly TypedSetValues[],
  { isWarmup, setNumber }: Pick<SetPosition, 'isWarmup' | 'setNumber'>,
): TypedSetValues | undefined {
  return filterSets(lastTimeSets, isWarmup)[setNumber - 1];
}

export function getTargetValues({ exercise, reps, durationSec }: TemplateItem): SetValues {
  return exercise.trackingType === 'timed'
    ? { weightKg: 0, reps: 0, durationSec: durationSec ?? DEFAULT_DURATION_SEC }
    : { weightKg: 0, reps: reps ?? DEFAULT_REPS, durationSec: null };
}

/** Takes each set from last time, else from the targets. A set beyond last time's repeats its final one. */
export function prefillSets(
  item: TemplateItem,
  lastTimeSets: readonly TypedSetValues[],
): TypedSetValues[] {
  const createSets = (sources: TypedSetValues[], length: number, defaultType: SetType) =>
    Array.from({ length }, (_, index): TypedSetValues => ({
      ...pickSetValues(sources[index] ?? sources.at(-1) ?? getTargetValues(item)),
      // A drop set is part of the plan, whereas failure was last time's outcome.
      type: sources[index]?.type === 'dropSet' ? 'dropSet' : defaultType,
    }));
  const warmupSets = filterSets(lastTimeSets, true);
  const workingSets = filterSets(lastTimeSets, false);
  const { warmupSetCount = warmupSets.length, setCount = workingSets.length || DEFAULT_SET_COUNT } =
    item;
  return [
    ...createSets(warmupSets, warmupSetCount, 'warmup'),
    ...createSets(workingSets, setCount, 'normal'),
  ];
}

/** Describes logged sets for another lifter to follow: their counts and reps, without their weights. */
export function createTemplateItem(
  exercise: Exercise,
  sets: readonly TypedSetValues[],
  supersetGroup: number | null,
): TemplateItem {
  const workingSets = filterSets(sets, false);
  const targetSet = workingSets[0] ?? sets[0];
  return {
    exercise,
    setCount: workingSets.length,
    warmupSetCount: sets.length - workingSets.length,
    reps: targetSet?.reps,
    durationSec: targetSet?.durationSec,
    supersetGroup,
  };
}
