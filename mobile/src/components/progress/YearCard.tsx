import { getPeriodEnd, getPeriodStart } from '@rackmates/core/rules/totals';
import { useState, type ReactElement } from 'react';
import { useHistoryQuery } from '../../hooks/history/useHistoryQuery';
import { useLocalDate } from '../../hooks/time/useLocalDate';
import { getNow } from '../../services/appServices';
import { listTotals } from '../../services/history/reads/totalsReads';
import { useUnit } from '../../stores/account/authStore';
import { formatCount, formatDate, formatTotals } from '../../utils/format';
import { YearCalendar } from '../charts/YearCalendar';
import { Card, Text } from '../ui';
import { PeriodStepper } from './PeriodStepper';

export function YearCard(): ReactElement {
  const unit = useUnit();
  const [fromDate, setFromDate] = useState(getPeriodStart('year', useLocalDate()));
  const toDate = getPeriodEnd('year', fromDate);
  const { data: days = [], isPending } = useHistoryQuery(listTotals, {
    period: 'day',
    fromDate,
    toDate,
  });

  function describeDate(date: string): string {
    const totals = days.find(({ startDate }) => startDate === date);
    return `${formatDate(date, getNow())}: ${totals ? formatTotals(totals, unit) : 'no workout'}`;
  }

  return (
    <Card>
      <PeriodStepper period="year" startDate={fromDate} onChange={setFromDate} />
      <Text role="heading" variant="heading">
        {isPending ? 'Counting your days' : `You trained on ${formatCount(days.length, 'day')}`}
      </Text>
      <YearCalendar
        year={fromDate.slice(0, 4)}
        markedDates={days.map(({ startDate }) => startDate)}
        describeDate={describeDate}
      />
    </Card>
  );
}
