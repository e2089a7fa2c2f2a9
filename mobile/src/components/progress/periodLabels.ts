import type { Period } from '@rackmates/core/rules/totals';
import dayjs from 'dayjs';
import { getNow } from '../../services/appServices';
import { formatWeekRange } from '../../utils/weekText';
import type { ChartBar } from '../charts/BarChart';

type LongPeriod = Exclude<Period, 'day'>;

const AXIS_FORMATS = { week: 'D MMM', month: 'MMM', year: 'YYYY' };

/** "4 – 10 Jan", "December 2026", "2026" */
export function describePeriod(period: LongPeriod, startDate: string): string {
  if (period === 'week') return formatWeekRange(startDate, getNow());
  return dayjs(startDate).format(period === 'month' ? 'MMMM YYYY' : 'YYYY');
}

export function buildPeriodBar(
  period: LongPeriod,
  startDate: string,
  value: number,
  valueText: string,
): ChartBar {
  return {
    label: dayjs(startDate).format(AXIS_FORMATS[period]),
    value,
    description: `${describePeriod(period, startDate)}: ${valueText}`,
  };
}
