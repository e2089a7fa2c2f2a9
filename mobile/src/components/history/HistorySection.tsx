import { getPeriodEnd } from '@rackmates/core/rules/totals';
import { useState, type ReactElement } from 'react';
import { usePagedHistoryQuery } from '../../hooks/history/useHistoryQuery';
import { openScreen } from '../../navigation/routes/navigation';
import { getNow } from '../../services/appServices';
import { listHistoryEntries } from '../../services/history/reads/workoutReads';
import { layoutStyles } from '../../theme';
import { formatDate } from '../../utils/format';
import { describePeriod } from '../progress/periodLabels';
import { Button, Row, Text } from '../ui';
import { ActivityOverview } from './ActivityOverview';
import { HistoryDownloadNotice } from './HistoryDownloadNotice';
import { HistoryEmptyState } from './HistoryEmptyState';
import { HistoryEntryCard } from './HistoryEntryCard';
import { HistorySearch } from './HistorySearch';
import { PagedWorkoutList } from './PagedWorkoutList';

interface Selection {
  period: 'day' | 'month';
  startDate: string;
}

function describeSelection({ period, startDate }: Selection): string {
  return period === 'day' ? formatDate(startDate, getNow()) : describePeriod(period, startDate);
}

const EMPTY_STATES = {
  day: { icon: 'self-improvement', title: 'Rest day', message: 'No workout on this day.' },
  month: { icon: 'event-busy', title: 'A quiet month', message: 'No workout in this month.' },
  all: { icon: 'history', title: 'No workouts yet', message: 'Finish one and it shows up here.' },
} as const;

export function HistorySection(): ReactElement {
  const [selection, setSelection] = useState<Selection | null>(null);
  const [isSearching, setIsSearching] = useState(false);
  const range = selection && {
    fromDate: selection.startDate,
    toDate: getPeriodEnd(selection.period, selection.startDate),
  };
  const query = usePagedHistoryQuery(listHistoryEntries, range);
  if (isSearching) return <HistorySearch onClose={() => setIsSearching(false)} />;

  const month = selection?.startDate.slice(0, 7);
  const selectedDate = selection?.period === 'day' ? selection.startDate : undefined;
  const selectMonth = (nextMonth = month): void =>
    setSelection({ period: 'month', startDate: `${nextMonth}-01` });
  const header = (
    <>
      <HistoryDownloadNotice />
      <ActivityOverview
        month={month}
        selectedDate={selectedDate}
        onSelectMonth={selectMonth}
        onSelectDate={(startDate) =>
          startDate ? setSelection({ period: 'day', startDate }) : selectMonth()
        }
        onSearch={() => setIsSearching(true)}
      />
      <Row justify="space-between" gap="sm" wrap>
        <Text role="heading" variant="heading">
          {selection ? describeSelection(selection) : 'Workouts'}
        </Text>
        <Row gap="sm" wrap style={layoutStyles.shrink}>
          {selection && (
            <Button
              label="Show all"
              variant="tonal"
              size="pill"
              onPress={() => setSelection(null)}
            />
          )}
          <Button
            label="Add past workout"
            icon={selection ? undefined : 'add'}
            variant="tonal"
            size="pill"
            onPress={() =>
              openScreen('PastWorkout', selectedDate ? { date: selectedDate } : undefined)
            }
          />
        </Row>
      </Row>
    </>
  );
  return (
    <PagedWorkoutList
      query={query}
      header={header}
      emptyState={<HistoryEmptyState {...EMPTY_STATES[selection?.period ?? 'all']} />}
      renderItem={(entry) => <HistoryEntryCard {...entry} />}
    />
  );
}
