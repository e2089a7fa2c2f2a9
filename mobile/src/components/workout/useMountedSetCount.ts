import { countSets } from '@rackmates/core/rules/workoutProgress';
import { startTransition, useEffect, useState } from 'react';
import type { WorkoutEditor } from '../../stores/workout/editor';
import { sizes } from '../../theme';
import { runAfterPaint } from '../../utils/runAfterPaint';
import { MIN_SET_ROW_HEIGHT } from './setTableLayout';
import { findInitialScrollTarget } from './useWorkoutListScroll';

const BATCH_SET_COUNT = 12;
const MIN_BLOCK_HEADER_HEIGHT = 84;
const MIN_BLOCK_FOOTER_HEIGHT = 60;

/** Counts the sets from the workout's first to the last one that is visible when the list opens. */
function countInitialSets(editor: WorkoutEditor, windowHeight: number): number {
  const scrollTargetId = findInitialScrollTarget(editor);
  let remainingHeight = scrollTargetId ? Infinity : windowHeight - sizes.header;
  let setCount = 0;
  for (const block of editor.getState().workout.blocks) {
    if (block.id === scrollTargetId) remainingHeight = windowHeight;
    remainingHeight -= MIN_BLOCK_HEADER_HEIGHT;
    for (const set of block.sets) {
      if (set.id === scrollTargetId) remainingHeight = windowHeight;
      if (remainingHeight <= 0) return setCount;
      remainingHeight -= MIN_SET_ROW_HEIGHT;
      setCount += 1;
    }
    remainingHeight -= MIN_BLOCK_FOOTER_HEIGHT;
  }
  return Infinity;
}

/**
 * Starts with the sets on the first screen, and grows in interruptible batches once those are
 * painted. Returns `Infinity` from the moment that all are mounted.
 */
export function useMountedSetCount(editor: WorkoutEditor, windowHeight: number): number {
  const [mountedCount, setMountedCount] = useState(() => countInitialSets(editor, windowHeight));
  useEffect(() => {
    if (mountedCount === Infinity) return;
    return runAfterPaint(() => {
      const nextCount = mountedCount + BATCH_SET_COUNT;
      const isLastBatch = nextCount >= countSets(editor.getState().workout);
      startTransition(() => setMountedCount(isLastBatch ? Infinity : nextCount));
    });
  }, [editor, mountedCount]);
  return mountedCount;
}
