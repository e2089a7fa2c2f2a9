import type { Unit } from '@rackmates/core/models/primitives';
import type { Workout } from '@rackmates/core/models/workouts';
import { getRecordReps, type NewBest } from '@rackmates/core/statistics/bests';
import type { Metric } from '@rackmates/core/statistics/metrics';
import {
  compareWithLastTime,
  type ExerciseComparison,
} from '@rackmates/core/statistics/workoutComparison';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useIsHistoryComplete } from '../../hooks/history/useIsHistoryComplete';
import { useUnit } from '../../stores/account/authStore';
import { getExercise } from '../../stores/exercises/exercisesStore';
import { getNewBests, useEarlierBestsStore } from '../../stores/records/earlierBestsStore';
import { useSplitsStore } from '../../stores/splits/splitsStore';
import { usePerformances } from '../../stores/workout/lastTimeStore';
import { radii, sizes, spacing, type ColorName } from '../../theme';
import { formatCount, formatSet } from '../../utils/format';
import { Card, Column, Icon, ListRow, Row, Sheet, Text } from '../ui';
import { EarlierBestsLoader } from './EarlierBestsLoader';
import { formatMetric, formatMetricChange, getBestLabel } from './metricFormats';
import { MilestoneTiles } from './MilestoneTiles';

const METRIC_BY_FIELD = {
  weightKg: 'weight',
  reps: 'reps',
  totalReps: 'totalReps',
  durationSec: 'duration',
  distanceM: 'distance',
} satisfies Record<string, Metric>;

interface ExerciseSummary {
  exerciseId: string;
  name: string;
  changeText: string;
  changeColor: ColorName;
  setsText: string;
  bestTexts: string[];
}

function describeComparison(
  comparison: ExerciseComparison,
  newBests: readonly NewBest[],
  unit: Unit,
): ExerciseSummary {
  const { exerciseId, topSet, lastTopSet, change } = comparison;
  const { name, trackingType } = getExercise(exerciseId);
  const changeText =
    change &&
    formatMetricChange(METRIC_BY_FIELD[change.field], change.difference, trackingType, unit) +
      (change.field === 'totalReps' ? ' in total' : ' on last time');
  return {
    exerciseId,
    name,
    changeText: changeText ?? (lastTopSet ? 'Same as last time' : 'First time'),
    changeColor: change?.isBetter ? 'success' : 'textSecondary',
    setsText:
      formatSet(topSet, trackingType, unit) +
      (lastTopSet ? `, last time ${formatSet(lastTopSet, trackingType, unit)}` : ''),
    bestTexts: newBests
      .filter((best) => best.exerciseId === exerciseId)
      .map(({ metric, value, set }) => {
        const label =
          metric === 'weight'
            ? `Best for ${formatCount(getRecordReps(set), 'rep')}`
            : getBestLabel(metric, set.distanceM);
        return `${label}: ${formatMetric(metric, value, trackingType, unit)}`;
      }),
  };
}

function ChangeText({ changeText, changeColor }: ExerciseSummary): ReactElement {
  return (
    <Text variant="caption" color={changeColor}>
      {changeText}
    </Text>
  );
}

/** One scrolling row: the milestones, then each exercise against last time. A tile opens the details. */
export function FinishSummary({ workout }: { workout: Workout }): ReactElement {
  const unit = useUnit();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const splits = useSplitsStore((state) => state.splits);
  const newBests = getNewBests(workout, useEarlierBestsStore());
  const summaries = compareWithLastTime(workout, usePerformances(), getExercise, splits).map(
    (comparison) => describeComparison(comparison, newBests, unit),
  );
  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.tiles}
      >
        {useIsHistoryComplete() && <MilestoneTiles workoutId={workout.id} style={styles.tile} />}
        {summaries.map((summary) => (
          <Card key={summary.exerciseId} onPress={() => setIsSheetOpen(true)} style={styles.tile}>
            <Text variant="captionBold">{summary.name}</Text>
            <Text variant="captionBold" color="accent">
              <ChangeText {...summary} />
              {summary.bestTexts.length > 0 &&
                ` · ${formatCount(summary.bestTexts.length, 'new best')}`}
            </Text>
          </Card>
        ))}
      </ScrollView>
      <EarlierBestsLoader workout={workout} />
      {isSheetOpen && (
        <Sheet title="Against last time" onClose={() => setIsSheetOpen(false)}>
          {summaries.map((summary) => (
            <Column key={summary.exerciseId}>
              <ListRow
                title={summary.name}
                subtitle={summary.setsText}
                trailing={<ChangeText {...summary} />}
              />
              {summary.bestTexts.map((text) => (
                <Row key={text} gap="xs">
                  <Icon name="star" size={sizes.iconSmall} color="accent" />
                  <Text variant="captionBold">{text}</Text>
                </Row>
              ))}
            </Column>
          ))}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.lg },
  tile: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: 0,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.md,
  },
});
