import type { TrendPoint } from '@rackmates/core/models/profiles';
import type { MetricGraph } from '@rackmates/core/rules/history';
import { getDisplayWeight } from '@rackmates/core/rules/units';
import type { ReactElement } from 'react';
import { useMemberColor } from '../../hooks/crews/useMemberColor';
import { useUnit } from '../../stores/account/authStore';
import { usePalette } from '../../theme';
import { LineChart } from '../charts/LineChart';
import type { ChartPoint, LineSeries } from '../charts/lineLayout';
import { formatPointSet } from '../records/metricFormats';
import type { LiftComparison } from './useComparison';

interface ComparisonChartProps extends LiftComparison {
  isInteractive?: boolean;
}

export function ComparisonChart(props: ComparisonChartProps): ReactElement {
  const colors = usePalette();
  const { mate, ownGraph, mateGraph, query, isInteractive } = props;
  const unit = useUnit();
  const convertPoint = ({ startedAt, value }: TrendPoint): ChartPoint => ({
    time: startedAt,
    value: getDisplayWeight(value, unit, 1),
  });
  const buildLine = (graph?: MetricGraph): Pick<LineSeries, 'points' | 'emptyText'> => ({
    points: [
      ...(graph?.linePoints ?? []).map(convertPoint),
      ...(graph?.highRepPoints ?? []).map((point) => ({
        ...convertPoint(point),
        label: formatPointSet(point, 'weighted', unit),
      })),
    ].sort((left, right) => left.time - right.time),
    emptyText: 'No sets in this period',
  });
  const ownSeries: LineSeries = { label: 'You', color: colors.accent, ...buildLine(ownGraph) };
  const mateSeries: LineSeries = {
    label: mate.displayName,
    color: useMemberColor(mate.id),
    variant: 'dashed',
    ...buildLine(mateGraph),
  };
  return (
    <LineChart
      unit={unit}
      emptyMessage="A set of this lift starts the graph."
      // An unavailable series is left out, because an empty one would read as "No sets".
      series={query.isLoadingError ? [ownSeries] : [ownSeries, mateSeries]}
      isLoading={query.isPending || !ownGraph}
      isInteractive={isInteractive}
    />
  );
}
