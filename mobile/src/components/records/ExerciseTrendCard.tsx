import type { Exercise } from '@rackmates/core/models/exercises';
import type { TrendPoint, TrendRange } from '@rackmates/core/models/profiles';
import { getTrendStart } from '@rackmates/core/rules/history';
import { MAX_EPLEY_REPS } from '@rackmates/core/rules/recordValues';
import type { Metric } from '@rackmates/core/statistics/metrics';
import { useState, type ReactElement } from 'react';
import { useHistoryQuery } from '../../hooks/history/useHistoryQuery';
import { useLocalDate } from '../../hooks/time/useLocalDate';
import { getMetricGraph } from '../../services/history/reads/exerciseReads';
import { useUnit } from '../../stores/account/authStore';
import { usePalette } from '../../theme';
import { LineChart } from '../charts/LineChart';
import type { ChartPoint, LineSeries } from '../charts/lineLayout';
import { TrendRangeChips } from '../charts/TrendRangeChips';
import { HistoryDownloadNotice } from '../history/HistoryDownloadNotice';
import { Card, ChipGroup, MAX_UNFILLED_CHIP_COUNT } from '../ui';
import { formatPointSet, getMetricFormat, METRIC_LABELS } from './metricFormats';

interface ExerciseTrendCardProps {
  exercise: Exercise;
  /** The first is shown initially. */
  metrics: readonly Metric[];
}

export function ExerciseTrendCard({ exercise, metrics }: ExerciseTrendCardProps): ReactElement {
  const colors = usePalette();
  const unit = useUnit();
  const [selectedMetric, setSelectedMetric] = useState<Metric>();
  const [range, setRange] = useState<TrendRange>('all');
  const metric = metrics.find((candidate) => candidate === selectedMetric) ?? metrics[0] ?? 'e1rm';
  const since = getTrendStart(range, Date.parse(useLocalDate()));
  const { data, isPending } = useHistoryQuery(getMetricGraph, {
    exerciseIds: [exercise.id],
    type: metric,
    since,
  });
  const { linePoints = [], highRepPoints = [] } = data ?? {};
  const { convertValue, ...format } = getMetricFormat(metric, exercise.trackingType, unit);
  const convertPoint = ({ startedAt, value }: TrendPoint): ChartPoint => ({
    time: startedAt,
    value: convertValue(value),
  });
  const series: LineSeries[] = [
    { label: METRIC_LABELS[metric], color: colors.accent, points: linePoints.map(convertPoint) },
    {
      label: `Over ${MAX_EPLEY_REPS} reps`,
      color: colors.info,
      variant: 'dots',
      points: highRepPoints.map((point) => ({
        ...convertPoint(point),
        label: formatPointSet(point, exercise.trackingType, unit),
      })),
    },
  ];
  return (
    <Card>
      {metrics.length > 1 && (
        <ChipGroup
          label="Measure"
          options={metrics.map((value) => ({ value, label: METRIC_LABELS[value] }))}
          value={metric}
          onChange={setSelectedMetric}
          fill={metrics.length > MAX_UNFILLED_CHIP_COUNT}
        />
      )}
      <LineChart
        {...format}
        series={series.filter(({ points }) => points.length > 0)}
        isLoading={isPending}
        emptyMessage="Choose a longer period, or log this exercise."
        singlePointMessage="One more workout draws the line."
      />
      <TrendRangeChips value={range} onChange={setRange} />
      <HistoryDownloadNotice />
    </Card>
  );
}
