import { getSetFields } from '@rackmates/core/rules/tracking';
import { findBlock } from '@rackmates/core/rules/workoutProgress';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type TextStyle } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';
import { openScreen } from '../../navigation/routes/navigation';
import { useUnit } from '../../stores/account/authStore';
import { useExercise, useExercisePreference } from '../../stores/exercises/exercisesStore';
import { useSplits } from '../../stores/splits/splitsStore';
import { openSheet, type WorkoutEditor } from '../../stores/workout/editor';
import type { HeaderItem } from '../../stores/workout/editorListItems';
import { layoutStyles, sizes, spacing } from '../../theme';
import { formatTimer } from '../../utils/format';
import { formatFieldUnit } from '../../utils/setFields';
import { IconButton, Row, Text, Touchable } from '../ui';
import { NoteButton } from './NoteButton';
import { columnStyles, MAX_TABLE_FONT_SCALE } from './setTableLayout';

interface BlockHeaderProps {
  editor: WorkoutEditor;
  item: HeaderItem;
}

/** Returns the split's rep range and the exercise's own rest time, where they exist. */
function useBlockTargets({ editor, item }: BlockHeaderProps): string[] {
  const { splitDayId } = editor.getState().workout;
  const { restSec } = useExercisePreference(item.exerciseId);
  const splitItem = useSplits()
    .flatMap(({ days }) => days)
    .find(({ id }) => id === splitDayId)
    ?.items.filter(({ exerciseId }) => exerciseId === item.exerciseId)[item.occurrenceIndex];
  if (!editor.isActive) return [];
  return [
    ...(splitItem?.maxReps ? [`${splitItem.reps}–${splitItem.maxReps} reps`] : []),
    ...(restSec ? [`${formatTimer(restSec)} rest`] : []),
  ];
}

function ColumnHeaders({ editor, item }: BlockHeaderProps): ReactElement {
  const unit = useUnit();
  const exercise = useExercise(item.exerciseId);
  // The last row has the block's current measure, where earlier ones were done with another.
  const [firstField, secondField] = useStore(
    editor,
    useShallow(({ workout }) =>
      getSetFields(exercise.trackingType, findBlock(workout, item.blockId)?.sets.at(-1)),
    ),
  );
  const renderHeader = (text: string, style: StyleProp<TextStyle>): ReactElement => (
    <Text
      variant="overline"
      color="textSecondary"
      align="center"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_TABLE_FONT_SCALE}
      style={style}
    >
      {text}
    </Text>
  );
  return (
    <View style={[columnStyles.row, styles.columnHeaders]}>
      <Row justify="center" style={styles.labelHeaders}>
        {renderHeader('Set', columnStyles.setNumber)}
        {editor.isActive && renderHeader('Last', columnStyles.lastTime)}
      </Row>
      {renderHeader(formatFieldUnit(firstField, exercise, unit), columnStyles[firstField])}
      {renderHeader(formatFieldUnit(secondField, exercise, unit), columnStyles[secondField])}
      <View style={columnStyles.checkbox} />
    </View>
  );
}

export function BlockHeader({ editor, item }: BlockHeaderProps): ReactElement {
  const { blockId, exerciseId, supersetNumber } = item;
  const exercise = useExercise(exerciseId);
  const note = useStore(editor, ({ workout }) => findBlock(workout, blockId)?.note);
  const targets = useBlockTargets({ editor, item });
  return (
    <>
      <Row>
        <Touchable
          accessibilityHint="Opens history and records"
          onPress={() => openScreen('ExerciseDetail', { exerciseId })}
          style={[layoutStyles.fill, styles.title]}
        >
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
      <ColumnHeaders editor={editor} item={item} />
    </>
  );
}

const styles = StyleSheet.create({
  title: {
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.sm,
    paddingVertical: spacing.sm,
  },
  columnHeaders: { paddingBottom: spacing.xs },
  labelHeaders: { minWidth: sizes.touchTarget },
});
