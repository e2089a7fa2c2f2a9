import { countOccurrences } from '@rackmates/core/rules/prefill';
import { countSets, listSupersets } from '@rackmates/core/rules/workoutProgress';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useDeferredPerformances } from '../../hooks/history/useDeferredPerformances';
import type { WorkoutEditor } from '../../stores/workout/editor';
import { EarlierBestsLoader } from '../records/EarlierBestsLoader';
import { BlockCard } from './BlockCard';
import { useRecordMarks } from './useRecordMarks';

interface BlockCardsProps {
  editor: WorkoutEditor;
  mountedSetCount: number;
}

/** The blocks that hold the first `mountedSetCount` sets. */
export function BlockCards({ editor, mountedSetCount }: BlockCardsProps): ReactNode {
  const workout = useStore(editor, (state) => state.workout);
  const recordMarks = useRecordMarks(workout.id);
  const performances = useDeferredPerformances();
  const supersets = listSupersets(workout);
  const cards = workout.blocks.map((block, blockIndex) => {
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
          recordMarks={recordMarks}
          performances={performances}
          mountedSetCount={Math.min(remainingSetCount, block.sets.length)}
        />
      )
    );
  });
  return (
    <>
      {cards}
      {editor.isActive && <EarlierBestsLoader workout={workout} />}
    </>
  );
}
