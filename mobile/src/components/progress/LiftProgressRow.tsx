import { STALL_WEEK_COUNT, type LiftProgress } from '@rackmates/core/statistics/strength';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { openScreen } from '../../navigation/routes/navigation';
import { useUnit } from '../../stores/account/authStore';
import { useExercise } from '../../stores/exercises/exercisesStore';
import { sizes, spacing } from '../../theme';
import { Sparkline } from '../charts/Sparkline';
import { formatMetric, formatMetricChange, METRIC_LABELS } from '../records/metricFormats';
import { Column, Text, Touchable } from '../ui';

interface LiftProgressRowProps {
  exerciseId: string;
  /** Absent for a pinned lift without a session in the period. */
  progress?: LiftProgress;
}

/** Opens the exercise's graph, which the sparkline abbreviates. */
export function LiftProgressRow({ exerciseId, progress }: LiftProgressRowProps): ReactElement {
  const unit = useUnit();
  const { name, trackingType } = useExercise(exerciseId);

  function describeChange({ metric, change }: LiftProgress): string {
    if (!change) return 'Just started';
    if (change.direction === 0) return 'No change';
    const percentText =
      change.percent === null
        ? ''
        : ` · ${Number(Math.abs(change.percent).toFixed(Math.abs(change.percent) < 1 ? 1 : 0))}%`;
    return formatMetricChange(metric, change.difference, trackingType, unit) + percentText;
  }

  return (
    <Touchable onPress={() => openScreen('ExerciseDetail', { exerciseId })} style={styles.row}>
      <Column fill>
        <Text numberOfLines={2}>{name}</Text>
        {progress?.isStalled ? (
          <Text variant="smallBold" color="info">
            Stalled for {STALL_WEEK_COUNT} weeks
          </Text>
        ) : (
          <Text variant="small" color="textSecondary">
            {progress ? METRIC_LABELS[progress.metric] : 'Not trained in this period'}
          </Text>
        )}
      </Column>
      {progress && (
        <>
          <Sparkline values={progress.sparkline} />
          <Column align="flex-end" style={styles.values}>
            <Text variant="bodyBold">
              {formatMetric(progress.metric, progress.value, trackingType, unit)}
            </Text>
            <Text
              variant="small"
              color={progress.change?.direction === 1 ? 'success' : 'textSecondary'}
            >
              {describeChange(progress)}
            </Text>
          </Column>
        </>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
  },
  values: { minWidth: 88 },
});
