import { findCatalogExercise } from '../catalog/exercises';
import type { Programme, SplitDay } from '../models/splits';
import type { WorkoutTemplate } from '../models/workoutTemplates';
import type { NewBlock } from './editing/blocks';

/** Returns the day that a crew-mate's workout performs: same name, and all its catalogue exercises of every week. */
export function findPerformedDay(
  { days }: Programme,
  template: Pick<WorkoutTemplate, 'name' | 'items'>,
): SplitDay | undefined {
  const performedIds = template.items.map(({ exercise }) => exercise.id);
  return days.find(({ name, items }) => {
    const requiredItems = items.filter(
      ({ exerciseId, skippedWeekIds }) =>
        findCatalogExercise(exerciseId) && !skippedWeekIds?.length,
    );
    return (
      name === template.name &&
      requiredItems.length > 0 &&
      requiredItems.every(({ exerciseId }) => performedIds.includes(exerciseId))
    );
  });
}

/** Keeps the order and supersets of `joinedBlocks`. A planned block replaces the one of its exercise, or else is appended. */
export function mergePlannedBlocks(
  joinedBlocks: readonly NewBlock[],
  plannedBlocks: readonly NewBlock[],
): NewBlock[] {
  const remainingBlocks = [...plannedBlocks];
  const blocks = joinedBlocks.map((block) => {
    const index = remainingBlocks.findIndex(({ exerciseId }) => exerciseId === block.exerciseId);
    const [plannedBlock] = index < 0 ? [] : remainingBlocks.splice(index, 1);
    return plannedBlock ? { ...plannedBlock, supersetGroup: block.supersetGroup } : block;
  });
  return [...blocks, ...remainingBlocks.map((block) => ({ ...block, supersetGroup: null }))];
}
