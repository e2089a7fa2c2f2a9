import type { Exercise } from '@rackmates/core/models/exercises';
import { getWorkoutGroupId } from '@rackmates/core/rules/liveWorkouts';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { addSetToBlock } from '../../actions/workout/setActions';
import { addWarmupsToBlock } from '../../actions/workout/warmupActions';
import type { WorkoutEditor } from '../../stores/workout/editor';
import { spacing } from '../../theme';
import { PartnerSets } from '../live/PartnerSets';
import { Button } from '../ui';

interface BlockFooterProps {
  editor: WorkoutEditor;
  blockId: string;
  exercise: Exercise;
  canAddWarmups: boolean;
}

export const BlockFooter = memo(function BlockFooter({
  editor,
  blockId,
  exercise,
  canAddWarmups,
}: BlockFooterProps) {
  return (
    <>
      {editor.isActive && (
        <PartnerSets groupId={getWorkoutGroupId(editor.getState().workout)} exercise={exercise} />
      )}
      <Button
        label="+ Add set"
        aria-label={`Add set to ${exercise.name}`}
        variant="link"
        size="medium"
        onPress={() => addSetToBlock(editor, blockId)}
      />
      {canAddWarmups && (
        <Button
          label="Warm up"
          aria-label={`Warm up for ${exercise.name}`}
          variant="plain"
          size="medium"
          onPress={() => addWarmupsToBlock(editor, blockId, exercise.id)}
          style={styles.warmupButton}
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  // Outside the layout, so that its removal after a tick moves nothing.
  warmupButton: {
    position: 'absolute',
    bottom: spacing.xs,
    left: 0,
    maxWidth: '36%',
    paddingHorizontal: spacing.md,
  },
});
