import type { CustomExercise, Exercise } from '@rackmates/core/models/exercises';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { defineStyles, layoutStyles, radii, sizes, spacing, textVariants } from '../../theme';
import { ExerciseThumbnail } from '../guides/ExerciseThumbnail';
import { Icon, IconButton, Text, TextButton } from '../ui';
import { describeExercise } from './exerciseLabels';

interface ExerciseRowProps {
  exercise: Exercise | CustomExercise;
  /** `undefined` when a tap acts at once instead of selecting. */
  isSelected: boolean | undefined;
  onPress: (exercise: Exercise) => void;
  onEdit: (exercise: CustomExercise) => void;
}

const SelectionCircle = memo(function SelectionCircle({ isSelected }: { isSelected: boolean }) {
  const styles = useStyles();
  return (
    <View style={[layoutStyles.centered, styles.checkbox, isSelected && styles.checked]}>
      {isSelected && <Icon name="check" size={sizes.iconSmall} color="onAccent" />}
    </View>
  );
});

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
    <View style={[styles.row, isSelected && styles.selected]}>
      <ExerciseThumbnail exercise={exercise} />
      <TextButton
        variant="caption"
        color="textSecondary"
        role={isSelectable ? 'checkbox' : 'button'}
        aria-label={`${exercise.name}, ${description}`}
        aria-checked={isSelected}
        // The list recycles this row for other exercises, whose first tap must not count as a second.
        isRepeatable={isSelectable}
        onPress={() => onPress(exercise)}
        style={[styles.button, isSelectable && styles.selectableButton]}
      >
        <Text variant="bodyBold">{exercise.name}</Text>
        {`\n${description}`}
      </TextButton>
      {isSelectable && <SelectionCircle isSelected={isSelected} />}
      {isCustom && (
        <IconButton
          icon="edit"
          label={`Edit ${exercise.name}`}
          color="textSecondary"
          onPress={() => onEdit(exercise)}
          style={styles.editButton}
        />
      )}
    </View>
  );
});

const useStyles = defineStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.lg },
  button: {
    ...layoutStyles.fill,
    textAlign: 'left',
    // One `lineHeight` for both lines, since each platform lays out mixed ones differently.
    lineHeight: textVariants.bodyBold.lineHeight,
    paddingLeft: spacing.md,
    paddingRight: spacing.lg,
    paddingVertical: spacing.sm,
  },
  selectableButton: { paddingRight: spacing.md + sizes.icon + spacing.lg },
  selected: { backgroundColor: colors.card },
  checkbox: {
    // Lies over the end of the row's button.
    marginLeft: -(sizes.icon + spacing.lg),
    marginRight: spacing.lg,
    pointerEvents: 'none',
    width: sizes.icon,
    height: sizes.icon,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.outline,
  },
  checked: { borderColor: colors.accent, backgroundColor: colors.accent },
  editButton: { marginRight: spacing.sm },
}));
