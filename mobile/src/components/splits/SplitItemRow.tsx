import type { Exercise } from '@rackmates/core/models/exercises';
import type { ItemAnnotation } from '@rackmates/core/models/planDrafts';
import type { SplitItem } from '@rackmates/core/models/splits';
import { normalizeTargets } from '@rackmates/core/rules/splitTargets';
import { memo, type ReactElement } from 'react';
import { useUnit } from '../../stores/account/authStore';
import { useExercise } from '../../stores/exercises/exercisesStore';
import { defineStyles, layoutStyles, sizes, spacing } from '../../theme';
import { formatTargets } from '../../utils/splitText';
import { Column, Row, Text, Touchable } from '../ui';

interface SplitItemRowProps {
  item: SplitItem;
  supersetLabel: string | null;
  annotation: ItemAnnotation | undefined;
  newExercise: Exercise | undefined;
  onPress: (itemId: string) => void;
}

export const SplitItemRow = memo(function SplitItemRow({
  item,
  supersetLabel,
  annotation,
  newExercise,
  onPress,
}: SplitItemRowProps): ReactElement {
  const styles = useStyles();
  const storedExercise = useExercise(item.exerciseId);
  const { name, trackingType } = newExercise ?? storedExercise;
  const targets = formatTargets(normalizeTargets(item, trackingType), trackingType, useUnit());
  const flags = [
    newExercise && 'New exercise',
    annotation?.needsReview && 'Check sets and reps',
  ].filter(Boolean);
  const label = [supersetLabel && `Superset ${supersetLabel}`, name, targets, ...flags]
    .filter(Boolean)
    .join(', ');
  return (
    <Touchable
      aria-label={annotation ? `${label}. ${annotation.sourceText}` : label}
      onPress={() => onPress(item.id)}
      style={styles.row}
    >
      {supersetLabel && (
        <Text variant="captionBold" color="info">
          {supersetLabel}
        </Text>
      )}
      <Column fill>
        <Row gap="sm">
          <Text variant="bodyBold" style={layoutStyles.fill}>
            {name}
          </Text>
          <Text variant="bodyBold" color={annotation?.needsReview ? 'accent' : 'textSecondary'}>
            {targets}
          </Text>
        </Row>
        {flags.length > 0 && (
          <Text variant="captionBold" color="accent">
            {flags.join(' · ')}
          </Text>
        )}
        {annotation && (
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {annotation.sourceText}
          </Text>
        )}
      </Column>
    </Touchable>
  );
});

const useStyles = defineStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget + spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderColor: colors.raised,
  },
}));
