import { countOccurrences } from '@rackmates/core/rules/prefill';
import { countSets, listSupersets } from '@rackmates/core/rules/workoutProgress';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import type { WorkoutEditor } from '../../stores/workout/editor';
import { BlockCard } from './BlockCard';
import { useRecordSetIds } from './useRecordSetIds';

interface BlockCardsProps {
  editor: WorkoutEditor;
  mountedSetCount: number;
}

/** The blocks that hold the first `mountedSetCount` sets. */
export function BlockCards({ editor, mountedSetCount }: BlockCardsProps): ReactNode {
  const workout = useStore(editor, (state) => state.workout);
  const recordSetIds = useRecordSetIds(workout.id);
  const supersets = listSupersets(workout);
  return workout.blocks.map((block, blockIndex) => {
    const earlierBlocks = workout.blocks.slice(0, blockIndex);
    const remainingSetCount = mountedSetCount - countSets({ blocks: earlierBlocks });
    return (
      remainingSetCount > 0 && (
        <BlockCard
          key={block.id}
          editor={editor}
          block={block}
          occurrenceIndex={countOccurrences(earlierBlocks, block.exerciseId)}
          supersetNumber={supersets.findIndex((blocks) => blocks.includes(block)) + 1 || null}
          recordSetIds={recordSetIds}
          mountedSetCount={Math.min(remainingSetCount, block.sets.length)}
        />
      )
    );
  });
}
