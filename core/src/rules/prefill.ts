import type { Exercise } from '../models/exercises';
import type { PerformedSet } from '../models/training';
import type { SetType, SetValues } from '../models/workouts';
import type { TemplateItem } from '../models/workoutTemplates';
import { DEFAULT_DURATION_SEC, DEFAULT_SET_COUNT } from './splitTargets';
import { isWarmupSet, type SetPosition } from './workoutProgress';

/** For an exercise with neither a target nor last-time numbers. */
const DEFAULT_PREFILL_REPS = 8;

export function pickSetValues({ weightKg, reps, durationSec }: SetValues): SetValues {
  return { weightKg, reps, durationSec };
}

function filterSets(sets: readonly PerformedSet[], isWarmup: boolean): PerformedSet[] {
  return sets.filter((set) => isWarmupSet(set) === isWarmup);
}

export function countOccurrences(
  blocks: readonly { exerciseId: string }[],
  exerciseId: string,
): number {
  return blocks.filter((block) => block.exerciseId === exerciseId).length;
}

/** An exercise's second block in a workout follows its second block last time, else its final one. */
export function selectLastTimeSets(
  lastTimeBlocks: readonly (readonly PerformedSet[])[],
  occurrenceIndex: number,
): readonly PerformedSet[] {
  return lastTimeBlocks[occurrenceIndex] ?? lastTimeBlocks.at(-1) ?? [];
}

/** Matches by set number, and warm-ups to warm-ups. */
export function findLastTimeSet(
  lastTimeSets: readonly PerformedSet[],
  { isWarmup, setNumber }: Pick<SetPosition, 'isWarmup' | 'setNumber'>,
): PerformedSet | undefined {
  return filterSets(lastTimeSets, isWarmup)[setNumber - 1];
}

export function getTargetValues({ exercise, reps, durationSec }: TemplateItem): SetValues {
  return exercise.trackingType === 'timed'
    ? { weightKg: 0, reps: 0, durationSec: durationSec ?? DEFAULT_DURATION_SEC }
    : { weightKg: 0, reps: reps ?? DEFAULT_PREFILL_REPS, durationSec: null };
}

/** Takes each set from last time, else from the targets. A set beyond last time's repeats its final one. */
export function prefillSets(
  item: TemplateItem,
  lastTimeSets: readonly PerformedSet[],
): PerformedSet[] {
  const createSets = (sources: PerformedSet[], length: number, defaultType: SetType) =>
    Array.from({ length }, (_, index): PerformedSet => ({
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
  sets: readonly PerformedSet[],
  supersetGroup: number | null,
): TemplateItem {
  const workingSets = filterSets(sets, false);
  const targetSet = workingSets[0] ?? sets[0];
  return {
    exercise,
    setCount: workingSets.length,
    warmupSetCount: sets.length - workingSets.length,
    reps: targetSet?.reps || undefined,
    durationSec: targetSet?.durationSec,
    supersetGroup,
  };
}
