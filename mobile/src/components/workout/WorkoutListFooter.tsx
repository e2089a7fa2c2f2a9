import { MAX_BLOCKS_PER_WORKOUT } from '@rackmates/core/models/limits';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { addPickedExercises } from '../../actions/workout/blockActions';
import { showErrorToast } from '../../stores/overlays/toastStore';
import { openSheet, type WorkoutEditor } from '../../stores/workout/editor';
import { layoutStyles, sizes, spacing } from '../../theme';
import { explainUncountedWorkout } from '../../utils/workoutText';
import { Button, Column, EmptyState, Notice, Row } from '../ui';
import { NoteButton } from './NoteButton';
import { REST_BAR_HEIGHT } from './RestTimerBar';

interface WorkoutListFooterProps {
  editor: WorkoutEditor;
  /** The button that discards or deletes the workout. */
  children: ReactNode;
}

/** Always leaves room for the rest bar, a notice and the keypad, so that no row moves when one closes. */
export function WorkoutListFooter({ editor, children }: WorkoutListFooterProps): ReactElement {
  const blockCount = useStore(editor, ({ workout }) => workout.blocks.length);
  const note = useStore(editor, ({ workout }) => workout.note);
  const minHeight = useStore(editor, ({ keypadHeight }) => keypadHeight);
  const uncountedReason = useStore(editor, ({ workout }) =>
    editor.isActive || workout.importId !== null ? null : explainUncountedWorkout(workout),
  );
  const openDetails = (): void => openSheet(editor, { type: 'details' });
  const isEmpty = blockCount === 0;
  return (
    <Column gap="sm" style={[styles.footer, { minHeight }]}>
      {isEmpty && (
        <EmptyState
          icon="fitness-center"
          title={editor.isActive ? 'What are you lifting?' : 'What did you lift?'}
          message="Add your exercises. Last time's numbers fill in for you."
        />
      )}
      <Button
        label="Add exercise"
        icon="add"
        variant={isEmpty ? 'primary' : 'secondary'}
        size={isEmpty ? 'large' : 'medium'}
        disabled={blockCount >= MAX_BLOCKS_PER_WORKOUT}
        // The promise lasts until the picker closes, which is no reason for a spinner.
        onPress={() => void addPickedExercises(editor).catch(showErrorToast)}
      />
      {uncountedReason && !isEmpty ? <Notice message={uncountedReason} /> : null}
      {note ? <NoteButton note={note} onPress={openDetails} /> : null}
      <Row wrap justify="space-evenly">
        <Button
          label="Name and note"
          variant="plain"
          size="medium"
          onPress={openDetails}
          style={layoutStyles.shrink}
        />
        {children}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  footer: {
    paddingHorizontal: spacing.sm,
    paddingBottom: REST_BAR_HEIGHT + sizes.button + spacing.xl,
  },
});
