import type { TrendPoint } from '@rackmates/core/models/profiles';
import { MAX_EPLEY_REPS } from '@rackmates/core/rules/recordValues';
import { getDisplayWeight } from '@rackmates/core/rules/units';
import type { ReactElement } from 'react';
import { useMemberColor } from '../../hooks/crews/useMemberColor';
import { useUnit } from '../../stores/account/authStore';
import { usePalette } from '../../theme';
import { LineChart } from '../charts/LineChart';
import type { LineSeries } from '../charts/lineLayout';
import type { LiftComparison } from './useComparison';

interface ComparisonChartProps extends LiftComparison {
  isInteractive?: boolean;
}

export function ComparisonChart(props: ComparisonChartProps): ReactElement {
  const colors = usePalette();
  const { mate, ownPoints, query, isInteractive } = props;
  const unit = useUnit();
  const buildLine = (
    points: readonly TrendPoint[] = [],
  ): Pick<LineSeries, 'points' | 'emptyText'> => ({
    points: points.map(({ startedAt, value }) => ({
      time: startedAt,
      value: getDisplayWeight(value, unit, 1),
    })),
    emptyText: `No sets of up to ${MAX_EPLEY_REPS} reps`,
  });
  const ownSeries: LineSeries = { label: 'You', color: colors.accent, ...buildLine(ownPoints) };
  const mateSeries: LineSeries = {
    label: mate.displayName,
    color: useMemberColor(mate.id),
    variant: 'dashed',
    ...buildLine(query.data?.matePoints),
  };
  return (
    <LineChart
      unit={unit}
      emptyMessage={`A set of up to ${MAX_EPLEY_REPS} reps starts the graph.`}
      // An unavailable series is left out, because an empty one would read as "No sets".
      series={query.isLoadingError ? [ownSeries] : [ownSeries, mateSeries]}
      isLoading={query.isPending || !ownPoints}
      isInteractive={isInteractive}
    />
  );
}
