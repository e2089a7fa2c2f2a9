import type { PerformedSet } from '@rackmates/core/models/training';
import type { Workout } from '@rackmates/core/models/workouts';
import type { TemplateItem } from '@rackmates/core/models/workoutTemplates';
import type { NewBlock } from '@rackmates/core/rules/editing/blocks';
import { countOccurrences, prefillSets, selectLastTimeSets } from '@rackmates/core/rules/prefill';
import { findOrCreateExercise } from '../exercises/exercisesStore';
import { getLastTimeBlocks } from './lastTimeStore';

/** Returns last time's sets for a block of `exerciseId` at `blockIndex` of `workout`. */
export function getLastTimeSets(
  workout: Pick<Workout, 'splitDayId'> & { blocks: readonly { exerciseId: string }[] },
  exerciseId: string,
  blockIndex: number,
): readonly PerformedSet[] {
  return selectLastTimeSets(
    getLastTimeBlocks(exerciseId, workout.splitDayId),
    countOccurrences(workout.blocks.slice(0, blockIndex), exerciseId),
  );
}

/** Returns the blocks to append to `workout` for `items`, with the user's own exercises and numbers. */
export function prefillBlocks(workout: Workout, items: readonly TemplateItem[]): NewBlock[] {
  const blocks: NewBlock[] = [...workout.blocks];
  for (const item of items) {
    const exercise = findOrCreateExercise(item.exercise);
    const lastTimeSets = getLastTimeSets({ ...workout, blocks }, exercise.id, blocks.length);
    blocks.push({
      exerciseId: exercise.id,
      supersetGroup: item.supersetGroup ?? null,
      sets: prefillSets({ ...item, exercise }, lastTimeSets),
    });
  }
  return blocks.slice(workout.blocks.length);
}
