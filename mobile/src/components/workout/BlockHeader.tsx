import type { Exercise } from '@rackmates/core/models/exercises';
import type { WorkoutBlock } from '@rackmates/core/models/workouts';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { toggleWeightChange } from '../../actions/workout/planOverrides';
import { openScreen } from '../../navigation/routes/navigation';
import { useUnit } from '../../stores/account/authStore';
import { useExercisePreference } from '../../stores/exercises/exercisesStore';
import { usePlannedItem } from '../../stores/splits/splitsStore';
import { openSheet, type WorkoutEditor } from '../../stores/workout/editor';
import { layoutStyles, sizes, spacing } from '../../theme';
import { formatTimer, formatWeight } from '../../utils/format';
import { formatReason, joinParts } from '../../utils/planText';
import { ExerciseThumbnail } from '../guides/ExerciseThumbnail';
import { Button, Row, Text, TextButton, Touchable } from '../ui';
import { getGlyph, getGlyphStyle } from '../ui/Icon';
import { NoteButton } from './NoteButton';

interface BlockHeaderProps {
  editor: WorkoutEditor;
  blockId: string;
  exercise: Exercise;
  plan: WorkoutBlock['plan'];
  targetText: string;
  hasPendingSets: boolean;
  supersetNumber: number | null;
  note: string;
}

export const BlockHeader = memo(function BlockHeader(props: BlockHeaderProps) {
  const { editor, blockId, exercise, supersetNumber, note } = props;
  const unit = useUnit();
  // A past workout shows its stored targets alone.
  const plan = editor.isActive ? props.plan : null;
  const item = usePlannedItem({ plan, exerciseId: exercise.id })?.item;
  const preference = useExercisePreference(exercise.id);
  const restSec = item?.restSec ?? preference.restSec ?? 0;
  const targets = joinParts(
    props.targetText,
    editor.isActive && restSec > 0 && `${formatTimer(restSec)} rest`,
  );
  const reason = plan?.reason;
  return (
    <>
      <Row>
        <ExerciseThumbnail exercise={exercise} style={styles.thumbnail} />
        <Touchable
          accessibilityHint="Opens history and records"
          onPress={() => openScreen('ExerciseDetail', { exerciseId: exercise.id })}
          style={styles.titleButton}
        >
          <Text role="heading" variant="heading" numberOfLines={2}>
            {exercise.name}
          </Text>
          {(supersetNumber !== null || targets !== '') && (
            <Text variant="caption" color="textSecondary">
              {supersetNumber !== null && (
                <Text variant="captionBold" color="reward">
                  Superset {supersetNumber}
                  {targets && ' · '}
                </Text>
              )}
              {targets}
              {reason && ' · '}
              {reason && (
                <Text variant="caption" color={reason.changeKg > 0 ? 'success' : 'textSecondary'}>
                  {formatReason(reason, unit)}
                </Text>
              )}
            </Text>
          )}
          {item?.note ? <Text variant="caption">{item.note}</Text> : null}
        </Touchable>
        {reason?.type === 'increaseOffered' && (
          <Button
            label={`+${formatWeight(reason.changeKg, unit)}`}
            variant="tonal"
            size="pill"
            disabled={!props.hasPendingSets}
            onPress={() => toggleWeightChange(editor, blockId)}
          />
        )}
        <TextButton
          aria-label={`Options for ${exercise.name}`}
          allowFontScaling={false}
          onPress={() => openSheet(editor, { type: 'blockMenu', blockId })}
          style={[getGlyphStyle(sizes.icon), styles.menuButton]}
        >
          {getGlyph('more-horiz')}
        </TextButton>
      </Row>
      {preference.pinnedNote ? (
        <NoteButton
          isPinned
          note={preference.pinnedNote}
          onPress={() => openSheet(editor, { type: 'pinnedNote', blockId })}
        />
      ) : null}
      {note ? (
        <NoteButton note={note} onPress={() => openSheet(editor, { type: 'blockNote', blockId })} />
      ) : null}
    </>
  );
});

const styles = StyleSheet.create({
  thumbnail: { marginLeft: spacing.sm },
  menuButton: { width: sizes.touchTarget, lineHeight: sizes.touchTarget },
  titleButton: {
    ...layoutStyles.fill,
    justifyContent: 'center',
    minHeight: sizes.header,
    paddingLeft: spacing.sm,
    paddingVertical: spacing.sm,
  },
});
