import {
  comparisonRoutes,
  type MetricComparison,
  type MetricTrend,
} from '@rackmates/core/models/comparisons';
import type { TrendRange } from '@rackmates/core/models/profiles';
import type { PublicUser } from '@rackmates/core/models/users';
import { isLowerBetter } from '@rackmates/core/statistics/metrics';
import { useState, type ReactElement } from 'react';
import { useMemberColor } from '../../hooks/crews/useMemberColor';
import { useApiQuery } from '../../hooks/sync/useApiQuery';
import { useUnit } from '../../stores/account/authStore';
import { useExercise } from '../../stores/exercises/exercisesStore';
import { usePalette } from '../../theme';
import { LineChart } from '../charts/LineChart';
import type { LineSeries } from '../charts/lineLayout';
import { BEST_LABELS, getMetricFormat, METRIC_LABELS } from '../records/metricFormats';
import { Card, ChipGroup, EmptyState, QueryState, Text } from '../ui';
import { describeStanding, getDifference, NO_CHANGE_TEXT, PERIOD_NAMES } from './comparisonText';
import { PercentChange } from './PercentChange';
import { ValuePair } from './ValuePair';

interface ExerciseComparisonProps {
  mate: PublicUser;
  exerciseId: string;
  range: TrendRange;
}

function MetricComparisonView({
  mate,
  exerciseId,
  range,
  comparison,
}: ExerciseComparisonProps & { comparison: MetricComparison }): ReactElement {
  const { metric, own: ownTrend, mate: mateTrend } = comparison;
  const colors = usePalette();
  const mateColor = useMemberColor(mate.id);
  const { trackingType } = useExercise(exerciseId);
  const { convertValue, ...format } = getMetricFormat(metric, trackingType, useUnit());

  function describeAnswer(): string {
    if (ownTrend.value === null) return 'Nothing recent from you';
    if (mateTrend.value === null) return `Nothing recent from ${mate.displayName}`;
    const difference = getDifference({
      own: convertValue(ownTrend.value),
      mate: convertValue(mateTrend.value),
    });
    return describeStanding(isLowerBetter(metric) ? -difference : difference, format.formatValue);
  }
  const renderValue = ({ value }: MetricTrend): ReactElement => (
    <Text variant="bodyBold">{value === null ? '–' : format.formatValue(convertValue(value))}</Text>
  );
  const renderChange = ({ percent }: MetricTrend): ReactElement => (
    <PercentChange percent={percent} isLowerBetter={isLowerBetter(metric)} />
  );
  const buildLine = ({
    points,
    value: bestValue,
  }: MetricTrend): Pick<LineSeries, 'points' | 'emptyText'> => ({
    points: points.map(({ startedAt, value }) => ({ time: startedAt, value: convertValue(value) })),
    emptyText: bestValue === null ? 'No sets in this period' : 'Imported workouts stay private',
  });
  return (
    <>
      <Text role="heading" variant="heading">
        {describeAnswer()}
      </Text>
      <ValuePair
        label={BEST_LABELS[metric]}
        detail="Recent best"
        own={renderValue(ownTrend)}
        mate={renderValue(mateTrend)}
      />
      <ValuePair
        label="Change"
        detail={
          (ownTrend.percent ?? mateTrend.percent) === null ? NO_CHANGE_TEXT : PERIOD_NAMES[range]
        }
        own={renderChange(ownTrend)}
        mate={renderChange(mateTrend)}
      />
      <LineChart
        {...format}
        series={[
          { label: 'You', color: colors.accent, ...buildLine(ownTrend) },
          { label: mate.displayName, color: mateColor, variant: 'dashed', ...buildLine(mateTrend) },
        ]}
      />
    </>
  );
}

/** One exercise that both users have logged, by any metric that it tracks. */
export function ExerciseComparisonCard(props: ExerciseComparisonProps): ReactElement {
  const { mate, exerciseId, range } = props;
  const [selectedMetric, setSelectedMetric] = useState<MetricComparison['metric']>();
  const query = useApiQuery(comparisonRoutes.getExerciseComparison, {
    params: { userId: mate.id, exerciseId },
    query: { range },
  });
  return (
    <QueryState query={query}>
      {({ metrics }) => {
        const comparison = metrics.find(({ metric }) => metric === selectedMetric) ?? metrics[0];
        return comparison ? (
          <Card>
            {metrics.length > 1 && (
              <ChipGroup
                label="Measure"
                options={metrics.map(({ metric }) => ({
                  value: metric,
                  label: METRIC_LABELS[metric],
                }))}
                value={comparison.metric}
                onChange={setSelectedMetric}
              />
            )}
            <MetricComparisonView {...props} comparison={comparison} />
          </Card>
        ) : (
          <EmptyState
            icon="show-chart"
            title="Nothing to compare"
            message="Try a longer period, or another exercise that you both do."
          />
        );
      }}
    </QueryState>
  );
}
