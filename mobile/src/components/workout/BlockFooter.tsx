import type { Exercise } from '@rackmates/core/models/exercises';
import { getWorkoutGroupId } from '@rackmates/core/rules/liveWorkouts';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { addSetToBlock } from '../../actions/workout/setActions';
import { addWarmupsToBlock } from '../../actions/workout/warmupActions';
import type { WorkoutEditor } from '../../stores/workout/editor';
import { sizes, spacing } from '../../theme';
import { PartnerSets } from '../live/PartnerSets';
import { TextButton } from '../ui';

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
      <TextButton
        aria-label={`Add set to ${exercise.name}`}
        variant="bodyBold"
        color="accent"
        onPress={() => addSetToBlock(editor, blockId)}
        style={styles.button}
      >
        + Add set
      </TextButton>
      {canAddWarmups && (
        <TextButton
          aria-label={`Warm up for ${exercise.name}`}
          variant="bodyBold"
          color="textSecondary"
          numberOfLines={1}
          adjustsFontSizeToFit
          onPress={() => addWarmupsToBlock(editor, blockId, exercise.id)}
          style={[styles.button, styles.warmupButton]}
        >
          Warm up
        </TextButton>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  button: { lineHeight: sizes.icon, paddingVertical: (sizes.touchTarget - sizes.icon) / 2 },
  // Outside the layout, so that its removal after a tick moves nothing.
  warmupButton: {
    position: 'absolute',
    bottom: spacing.xs,
    left: 0,
    maxWidth: '36%',
    paddingHorizontal: spacing.md,
  },
});
