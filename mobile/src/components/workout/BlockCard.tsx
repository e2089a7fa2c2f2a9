import type { WorkoutBlock } from '@rackmates/core/models/workouts';
import { canAddWarmupRamp } from '@rackmates/core/rules/editing/warmupRamp';
import { findLastTimeSet, selectLastTimeSets } from '@rackmates/core/rules/prefill';
import { getSetFields } from '@rackmates/core/rules/tracking';
import { assignSetSlots } from '@rackmates/core/rules/workoutProgress';
import { memo } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useUnit } from '../../stores/account/authStore';
import { useExercise } from '../../stores/exercises/exercisesStore';
import type { HistorySummary } from '../../stores/history/summaryStore';
import type { WorkoutEditor } from '../../stores/workout/editor';
import { useLastTimeBlocks } from '../../stores/workout/lastTimeStore';
import { defineStyles, radii, spacing } from '../../theme';
import { formatBlockTargets } from '../../utils/planText';
import { formatSetName } from '../../utils/workoutText';
import { BlockFooter } from './BlockFooter';
import { BlockHeader } from './BlockHeader';
import { ColumnHeaders } from './ColumnHeaders';
import { SetEntryRow } from './SetEntryRow';
import type { RecordMark } from './useRecordMarks';
import { useScrollTargetRef } from './useWorkoutListScroll';

interface BlockCardProps {
  editor: WorkoutEditor;
  block: WorkoutBlock;
  /** The number of earlier blocks with the same exercise. */
  occurrenceIndex: number;
  /** From 1; `null` outside a superset. */
  supersetNumber: number | null;
  recordMarks: ReadonlyMap<string, RecordMark>;
  performances: HistorySummary['performances'];
  /** Fewer than the block has while the list is still mounting. */
  mountedSetCount: number;
}

/** Reads the stores once for all of its rows. */
export const BlockCard = memo(function BlockCard({
  editor,
  block,
  occurrenceIndex,
  supersetNumber,
  recordMarks,
  performances,
  mountedSetCount,
}: BlockCardProps) {
  const styles = useStyles();
  const cardRef = useScrollTargetRef(block.id);
  const unit = useUnit();
  const exercise = useExercise(block.exerciseId);
  const hasSet = (setId: string | null): boolean => block.sets.some(({ id }) => id === setId);
  const currentSetId = useStore(editor, (state) =>
    hasSet(state.currentSetId) ? state.currentSetId : null,
  );
  const keypadTarget = useStore(editor, ({ sheet }) =>
    sheet?.type === 'keypad' && hasSet(sheet.setId) ? sheet : null,
  );
  const lastTimeBlocks = useLastTimeBlocks(
    exercise.id,
    editor.getState().workout.splitDayId,
    performances,
  );
  // A past workout has none, since the latest numbers may be its own or later ones.
  const lastTimeSets = editor.isActive ? selectLastTimeSets(lastTimeBlocks, occurrenceIndex) : [];
  // The last row has the block's current measure, where earlier ones were done with another.
  const [firstField, secondField] = getSetFields(exercise.trackingType, block.sets.at(-1));

  return (
    <View ref={cardRef} style={[styles.card, supersetNumber !== null && styles.superset]}>
      <BlockHeader
        editor={editor}
        blockId={block.id}
        exercise={exercise}
        plan={block.plan}
        hasPendingSets={block.sets.some(({ done }) => !done)}
        targetText={formatBlockTargets(block, exercise.trackingType, unit)}
        supersetNumber={supersetNumber}
        note={block.note}
      />
      <ColumnHeaders
        exercise={exercise}
        unit={unit}
        firstField={firstField}
        secondField={secondField}
        showsLastTime={lastTimeSets.length > 0}
      />
      {assignSetSlots(block.sets.slice(0, mountedSetCount)).map((slot) => (
        <SetEntryRow
          key={slot.set.id}
          editor={editor}
          exercise={exercise}
          unit={unit}
          set={slot.set}
          setNumber={slot.setNumber}
          setName={formatSetName(slot)}
          lastTimeSet={findLastTimeSet(lastTimeSets, slot)}
          isCurrent={slot.set.id === currentSetId}
          recordMark={editor.isActive ? recordMarks.get(slot.set.id) : undefined}
          focusedField={slot.set.id === keypadTarget?.setId ? keypadTarget.field : undefined}
        />
      ))}
      <BlockFooter
        canAddWarmups={editor.isActive && canAddWarmupRamp(block, exercise)}
        editor={editor}
        blockId={block.id}
        exercise={exercise}
      />
    </View>
  );
});

const useStyles = defineStyles((colors) => ({
  card: {
    marginBottom: spacing.md,
    padding: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.lg,
    borderColor: colors.raised,
    backgroundColor: colors.card,
  },
  superset: { borderColor: colors.reward },
}));
