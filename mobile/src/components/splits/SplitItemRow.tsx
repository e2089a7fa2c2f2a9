import type { Exercise } from '@rackmates/core/models/exercises';
import type { ItemAnnotation } from '@rackmates/core/models/planDrafts';
import type { SplitItem } from '@rackmates/core/models/splits';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useUnit } from '../../stores/account/authStore';
import { useExercise } from '../../stores/exercises/exercisesStore';
import { defineStyles, layoutStyles, sizes, spacing } from '../../theme';
import { formatItemTargets, formatLoads, joinParts } from '../../utils/planText';
import { ExerciseThumbnail } from '../guides/ExerciseThumbnail';
import { Column, Row, Text, Touchable } from '../ui';

/** Longer targets go below the name. */
const MAX_INLINE_TARGETS_LENGTH = 14;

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
  const unit = useUnit();
  const targets = formatItemTargets(item, trackingType, unit);
  const hasLongTargets = targets.length > MAX_INLINE_TARGETS_LENGTH;
  const { setGroups = [], skippedWeekIds = [] } = item;
  const details = joinParts(
    formatLoads(
      setGroups.filter(({ isWarmup }) => !isWarmup),
      unit,
    ),
    (skippedWeekIds.length > 0 || setGroups.some(({ weekId }) => weekId)) && 'Varies by week',
  );
  const flags = [
    newExercise && 'New exercise',
    annotation?.needsReview && 'Check sets and reps',
  ].filter(Boolean);
  const label = [supersetLabel && `Superset ${supersetLabel}`, name, targets, ...flags]
    .filter(Boolean)
    .join(', ');
  return (
    <Row style={styles.container}>
      {/* An exercise that is not saved yet has no guide to open. */}
      {newExercise ? (
        <View style={styles.thumbnailSpace} />
      ) : (
        <ExerciseThumbnail exercise={storedExercise} />
      )}
      <Touchable
        aria-label={[label, details, annotation?.sourceText].filter(Boolean).join('. ')}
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
              {!hasLongTargets && targets}
            </Text>
          </Row>
          {(hasLongTargets || details !== '') && (
            <Text variant="caption" color="textSecondary">
              {joinParts(hasLongTargets && targets, details)}
            </Text>
          )}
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
    </Row>
  );
});

const useStyles = defineStyles((colors) => ({
  container: { paddingLeft: spacing.md, borderTopWidth: 1, borderColor: colors.raised },
  thumbnailSpace: { width: sizes.touchTarget },
  row: {
    ...layoutStyles.fill,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget + spacing.md,
    paddingLeft: spacing.md,
    paddingRight: spacing.lg,
    paddingVertical: spacing.sm,
  },
}));
