import type { PerformedSet } from '@rackmates/core/models/training';
import { findLastTimeSet, selectLastTimeSets } from '@rackmates/core/rules/prefill';
import type { WorkoutEditor } from '../../stores/workout/editor';
import type { SetItem } from '../../stores/workout/editorListItems';
import { useLastTimeBlocks } from '../../stores/workout/lastTimeStore';

/** A past workout has none, since the latest numbers may be its own or later ones. */
export function useLastTimeSet(editor: WorkoutEditor, item: SetItem): PerformedSet | undefined {
  const blocks = useLastTimeBlocks(item.exerciseId, editor.getState().workout.splitDayId);
  if (!editor.isActive) return undefined;
  return findLastTimeSet(selectLastTimeSets(blocks, item.occurrenceIndex), item);
}
