import type { Exercise } from '@rackmates/core/models/exercises';
import { listRepRecords } from '@rackmates/core/statistics/bests';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useHistoryQuery } from '../../hooks/history/useHistoryQuery';
import { openScreen } from '../../navigation/routes/navigation';
import { getNow } from '../../services/appServices';
import { getExerciseBests } from '../../services/history/reads/bestReads';
import { useUnit } from '../../stores/account/authStore';
import { layoutStyles, sizes, spacing } from '../../theme';
import { formatCount, formatSet, formatShortDate, formatWeight } from '../../utils/format';
import { ListSection, Text, Touchable } from '../ui';
import { formatMetric, getBestLabel } from './metricFormats';
import { formatRecordSet } from './recordLabels';
import { RecordRow } from './RecordRow';

export function BestRows({ exercise: { id, trackingType } }: { exercise: Exercise }): ReactNode {
  const unit = useUnit();
  return useHistoryQuery(getExerciseBests, id).data?.bests.map((best) => (
    <RecordRow
      key={`${best.metric} ${best.value}`}
      title={getBestLabel(best.metric, best.set?.distanceM)}
      valueText={formatMetric(best.metric, best.value, trackingType, unit)}
      setText={best.set && formatSet(best.set, trackingType, unit)}
      workoutId={best.workoutId}
      achievedAt={best.startedAt}
    />
  ));
}

export function RepRecordTable({
  exercise: { id, trackingType },
}: {
  exercise: Exercise;
}): ReactNode {
  const unit = useUnit();
  const records = listRepRecords(useHistoryQuery(getExerciseBests, id).data?.repMaxes ?? []);
  if (records.length === 0) return null;
  return (
    <ListSection title="Best weight for at least">
      {records.map(({ minReps, set }) => (
        <Touchable
          key={minReps}
          onPress={() => openScreen('CardDetail', { cardId: set.workoutId })}
          style={styles.row}
        >
          <Text variant="bodyBold" style={styles.reps}>
            {formatCount(minReps, 'rep')}
          </Text>
          <Text variant="caption" color="textSecondary" style={layoutStyles.fill}>
            {set.reps > minReps && `${formatRecordSet(set, trackingType, unit)} · `}
            {formatShortDate(set.startedAt, getNow())}
          </Text>
          <Text variant="bodyBold" color={set.reps === minReps ? 'accent' : 'text'}>
            {formatWeight(set.weightKg, unit)}
          </Text>
        </Touchable>
      ))}
    </ListSection>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
  reps: { minWidth: 56 },
});
