import type { Exercise } from '@rackmates/core/models/exercises';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { openScreen } from '../../navigation/routes/navigation';
import { useExercisePreference } from '../../stores/exercises/exercisesStore';
import { useSplits } from '../../stores/splits/splitsStore';
import { openSheet, type WorkoutEditor } from '../../stores/workout/editor';
import { layoutStyles, sizes, spacing } from '../../theme';
import { formatTimer } from '../../utils/format';
import { IconButton, Row, Text, Touchable } from '../ui';
import { NoteButton } from './NoteButton';

interface BlockHeaderProps {
  editor: WorkoutEditor;
  blockId: string;
  exercise: Exercise;
  occurrenceIndex: number;
  supersetNumber: number | null;
  note: string;
}

/** Returns the split's rep range and the exercise's own rest time, where they exist. */
function useBlockTargets({ editor, exercise, occurrenceIndex }: BlockHeaderProps): string[] {
  const { splitDayId } = editor.getState().workout;
  const { restSec } = useExercisePreference(exercise.id);
  const splitItem = useSplits()
    .flatMap(({ days }) => days)
    .find(({ id }) => id === splitDayId)
    ?.items.filter(({ exerciseId }) => exerciseId === exercise.id)[occurrenceIndex];
  if (!editor.isActive) return [];
  return [
    ...(splitItem?.maxReps ? [`${splitItem.reps}–${splitItem.maxReps} reps`] : []),
    ...(restSec ? [`${formatTimer(restSec)} rest`] : []),
  ];
}

export const BlockHeader = memo(function BlockHeader(props: BlockHeaderProps) {
  const { editor, blockId, exercise, supersetNumber, note } = props;
  const targets = useBlockTargets(props);
  return (
    <>
      <Row>
        <Touchable
          accessibilityHint="Opens history and records"
          onPress={() => openScreen('ExerciseDetail', { exerciseId: exercise.id })}
          style={styles.titleButton}
        >
          <View style={layoutStyles.fill}>
            <Text role="heading" variant="heading" numberOfLines={2}>
              {exercise.name}
            </Text>
            {(supersetNumber !== null || targets.length > 0) && (
              <Text variant="caption" color="textSecondary">
                {supersetNumber !== null && (
                  <Text variant="captionBold" color="reward">
                    Superset {supersetNumber}
                    {targets.length > 0 && ' · '}
                  </Text>
                )}
                {targets.join(' · ')}
              </Text>
            )}
          </View>
        </Touchable>
        <IconButton
          icon="more-horiz"
          label={`Options for ${exercise.name}`}
          onPress={() => openSheet(editor, { type: 'blockMenu', blockId })}
        />
      </Row>
      {note ? (
        <NoteButton note={note} onPress={() => openSheet(editor, { type: 'blockNote', blockId })} />
      ) : null}
    </>
  );
});

const styles = StyleSheet.create({
  titleButton: {
    ...layoutStyles.fill,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.header,
    paddingLeft: spacing.sm,
    paddingVertical: spacing.sm,
  },
});
