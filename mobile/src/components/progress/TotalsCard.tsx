import type { Unit } from '@rackmates/core/models/primitives';
import { EMPTY_TOTALS, listPeriodStarts, type Totals } from '@rackmates/core/rules/totals';
import { convertFromKg } from '@rackmates/core/rules/units';
import { useState, type ReactElement } from 'react';
import { useHistoryQuery } from '../../hooks/history/useHistoryQuery';
import { useLocalDate } from '../../hooks/time/useLocalDate';
import { listTotals } from '../../services/history/reads/totalsReads';
import { useUnit } from '../../stores/account/authStore';
import { formatCount, formatDuration, formatVolume } from '../../utils/format';
import { BarChart } from '../charts/BarChart';
import { Card, ChipGroup } from '../ui';
import { buildPeriodBar } from './periodLabels';

const PERIOD_COUNT = 12;
const MIN_YEAR_COUNT = 3;

const PERIOD_OPTIONS = [
  { value: 'week', label: 'Weeks' },
  { value: 'month', label: 'Months' },
  { value: 'year', label: 'Years' },
] as const;
type ChartPeriod = (typeof PERIOD_OPTIONS)[number]['value'];

const MEASURES = ['Workouts', 'Time', 'Sets', 'Volume'] as const;
type Measure = (typeof MEASURES)[number];

function getMeasurement(
  measure: Measure,
  { workoutCount, durationSec, setCount, volumeKg }: Totals,
  unit: Unit,
): { axisUnit: string; value: number; text: string } {
  return {
    Workouts: {
      axisUnit: 'workouts',
      value: workoutCount,
      text: formatCount(workoutCount, 'workout'),
    },
    Time: { axisUnit: 'hours', value: durationSec / 3600, text: formatDuration(durationSec) },
    Sets: { axisUnit: 'sets', value: setCount, text: formatCount(setCount, 'set') },
    Volume: {
      axisUnit: unit,
      value: convertFromKg(volumeKg, unit),
      text: formatVolume(volumeKg, unit),
    },
  }[measure];
}

/** Returns the latest periods, empty ones included, or `undefined` while loading. */
export function useRecentTotals(
  period: ChartPeriod,
): (Totals & { startDate: string })[] | undefined {
  const toDate = useLocalDate();
  const startDates = listPeriodStarts(period, toDate, PERIOD_COUNT);
  const { data: rows } = useHistoryQuery(listTotals, {
    period,
    fromDate: startDates[0] ?? toDate,
    toDate,
  });
  return (
    rows &&
    startDates.map(
      (startDate) =>
        rows.find((row) => row.startDate === startDate) ?? { ...EMPTY_TOTALS, startDate },
    )
  );
}

export function TotalsCard(): ReactElement {
  const unit = useUnit();
  const [measure, setMeasure] = useState<Measure>('Workouts');
  const [period, setPeriod] = useState<ChartPeriod>('week');
  const rows = useRecentTotals(period);
  const firstTrainedIndex = rows?.findIndex(({ workoutCount }) => workoutCount > 0) ?? 0;
  const firstIndex =
    period === 'year' ? Math.min(firstTrainedIndex, PERIOD_COUNT - MIN_YEAR_COUNT) : 0;
  const bars = rows?.slice(firstIndex).map((totals) => {
    const { value, text } = getMeasurement(measure, totals, unit);
    return buildPeriodBar(period, totals.startDate, value, text);
  });
  return (
    <Card>
      <ChipGroup
        label="Measure"
        fill
        options={MEASURES.map((label) => ({ value: label, label }))}
        value={measure}
        onChange={setMeasure}
      />
      <BarChart
        unit={getMeasurement(measure, EMPTY_TOTALS, unit).axisUnit}
        bars={bars ?? []}
        isLoading={!rows}
        emptyMessage="Finish a workout, or choose a longer period."
      />
      <ChipGroup label="Period" options={PERIOD_OPTIONS} value={period} onChange={setPeriod} />
    </Card>
  );
}
