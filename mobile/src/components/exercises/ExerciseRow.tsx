import type { CustomExercise, Exercise } from '@rackmates/core/models/exercises';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { defineStyles, layoutStyles, radii, sizes, spacing } from '../../theme';
import { ExerciseThumbnail } from '../guides/ExerciseThumbnail';
import { Icon, IconButton, Row, Text, Touchable } from '../ui';
import { describeExercise } from './exerciseLabels';

interface ExerciseRowProps {
  exercise: Exercise | CustomExercise;
  /** `undefined` when a tap acts at once instead of selecting. */
  isSelected: boolean | undefined;
  onPress: (exercise: Exercise) => void;
  onEdit: (exercise: CustomExercise) => void;
}

export const ExerciseRow = memo(function ExerciseRow({
  exercise,
  isSelected,
  onPress,
  onEdit,
}: ExerciseRowProps): ReactElement {
  const styles = useStyles();
  const isSelectable = isSelected !== undefined;
  const isCustom = 'isArchived' in exercise;
  const description = describeExercise(exercise);
  return (
    <Row style={[styles.row, isSelected && styles.selected]}>
      <ExerciseThumbnail exercise={exercise} />
      <Touchable
        role={isSelectable ? 'checkbox' : 'button'}
        aria-label={`${exercise.name}, ${description}`}
        aria-checked={isSelected}
        // The list recycles this row for other exercises, whose first tap must not count as a second.
        isRepeatable={isSelectable}
        onPress={() => onPress(exercise)}
        style={styles.button}
      >
        <View style={layoutStyles.fill}>
          <Text variant="bodyBold">{exercise.name}</Text>
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
        </View>
        {isSelectable && (
          <View style={[layoutStyles.centered, styles.checkbox, isSelected && styles.checked]}>
            {isSelected && <Icon name="check" size={sizes.iconSmall} color="onAccent" />}
          </View>
        )}
      </Touchable>
      {isCustom && (
        <IconButton
          icon="edit"
          label={`Edit ${exercise.name}`}
          color="textSecondary"
          onPress={() => onEdit(exercise)}
          style={styles.editButton}
        />
      )}
    </Row>
  );
});

const useStyles = defineStyles((colors) => ({
  row: { paddingLeft: spacing.lg },
  button: {
    ...layoutStyles.fill,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.button,
    paddingLeft: spacing.md,
    paddingRight: spacing.lg,
    paddingVertical: spacing.sm,
  },
  selected: { backgroundColor: colors.card },
  checkbox: {
    width: sizes.icon,
    height: sizes.icon,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.outline,
  },
  checked: { borderColor: colors.accent, backgroundColor: colors.accent },
  editButton: { marginRight: spacing.sm },
}));
