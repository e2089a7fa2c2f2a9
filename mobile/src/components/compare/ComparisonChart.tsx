import type { ReactElement } from 'react';
import { useMemberColor } from '../../hooks/crews/useMemberColor';
import { usePalette } from '../../theme';
import { TrendChart } from '../charts/TrendChart';
import type { TrendSeries } from '../charts/trendLayout';
import type { LiftComparison } from './useComparison';

interface ComparisonChartProps extends LiftComparison {
  isInteractive?: boolean;
}

export function ComparisonChart(props: ComparisonChartProps): ReactElement {
  const colors = usePalette();
  const { mate, ownPoints, query, isInteractive } = props;
  const ownSeries: TrendSeries = { label: 'You', color: colors.accent, points: ownPoints ?? [] };
  const mateSeries: TrendSeries = {
    label: mate.displayName,
    color: useMemberColor(mate.id),
    isDashed: true,
    points: query.data?.matePoints ?? [],
  };
  return (
    <TrendChart
      type="e1rm"
      // An unavailable series is left out, because an empty one would read as "No sets".
      series={query.isLoadingError ? [ownSeries] : [ownSeries, mateSeries]}
      isLoading={query.isPending || !ownPoints}
      isInteractive={isInteractive}
    />
  );
}
