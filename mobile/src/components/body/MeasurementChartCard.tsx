import type { Metric } from '@rackmates/core/models/measurements';
import { getTrendStart } from '@rackmates/core/rules/history';
import { getMetricUnit } from '@rackmates/core/rules/measurementUnits';
import { smoothValues, type DatedValue } from '@rackmates/core/rules/valueTrend';
import dayjs from 'dayjs';
import { useMemo, useState, type ReactElement } from 'react';
import { useLocalDate } from '../../hooks/time/useLocalDate';
import { getNow } from '../../services/appServices';
import { useUnit } from '../../stores/account/authStore';
import { usePalette } from '../../theme';
import { formatShortDate } from '../../utils/format';
import {
  BODY_METRIC_LABELS,
  formatMeasurement,
  formatMeasurementChange,
  formatWeeklyRate,
} from '../../utils/measurementText';
import { LineChart } from '../charts/LineChart';
import type { ChartPoint, LineSeries } from '../charts/lineLayout';
import { DEFAULT_TREND_RANGE, TrendRangeChips } from '../charts/TrendRangeChips';
import { Card, Column, Text } from '../ui';

const MAX_PLOTTED_POINT_COUNT = 200;

interface MeasurementChartCardProps {
  metric: Metric;
  /** Oldest first. */
  measurements: readonly DatedValue[];
}

export function MeasurementChartCard({
  metric,
  measurements,
}: MeasurementChartCardProps): ReactElement {
  const colors = usePalette();
  const today = useLocalDate();
  const metricUnit = getMetricUnit(metric, useUnit());
  const [range, setRange] = useState(DEFAULT_TREND_RANGE);
  const isBodyweight = metric === 'bodyweight';
  const trend = useMemo(
    () => (isBodyweight ? smoothValues(measurements) : measurements),
    [isBodyweight, measurements],
  );
  const startTime = getTrendStart(range, Date.parse(today));
  const isInRange = ({ date }: DatedValue): boolean => Date.parse(date) >= startTime;

  function buildPoints(values: readonly DatedValue[]): ChartPoint[] {
    const visibleValues = values.filter(isInRange);
    const stride = Math.ceil(visibleValues.length / MAX_PLOTTED_POINT_COUNT);
    return visibleValues
      .filter((_, index) => index % stride === 0 || index === visibleValues.length - 1)
      .map(({ date, value }) => ({
        // The time axis has its ticks at noon.
        time: dayjs(date).hour(12).valueOf(),
        value: value / metricUnit.factor,
      }));
  }

  const label = BODY_METRIC_LABELS[metric];
  const line = { color: colors.accent, points: buildPoints(trend) };
  const series: LineSeries[] = isBodyweight
    ? [
        {
          label: 'Weigh-ins',
          color: colors.textSecondary,
          variant: 'dots',
          points: buildPoints(measurements),
        },
        ...(line.points.length > 1 ? [{ ...line, label: 'Trend' }] : []),
      ]
    : [{ ...line, label }];

  const first = measurements.find(isInRange);
  const latest = measurements.at(-1);
  const summary = [
    isBodyweight && formatWeeklyRate(measurements, metricUnit, today),
    first &&
      latest &&
      first !== latest &&
      `${formatMeasurementChange(latest.value - first.value, metricUnit) ?? 'No change'} since ${formatShortDate(first.date, getNow())}`,
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    <Card>
      <Column gap="xs">
        <Text variant="overline" color="accent">
          {label}
        </Text>
        {latest && <Text variant="title">{formatMeasurement(latest.value, metricUnit)}</Text>}
        {summary !== '' && <Text color="textSecondary">{summary}</Text>}
      </Column>
      <LineChart
        unit={metricUnit.symbol}
        series={series}
        formatValue={(value) => formatMeasurement(value * metricUnit.factor, metricUnit)}
        emptyMessage="Nothing in this period. Choose a longer one."
        singlePointMessage="Log another day to see a line."
      />
      <TrendRangeChips value={range} onChange={setRange} />
    </Card>
  );
}
