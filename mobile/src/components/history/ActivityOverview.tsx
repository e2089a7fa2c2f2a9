import type { ActivityEntry } from '@rackmates/core/models/profiles';
import { addDays, getWeekdayIndex } from '@rackmates/core/rules/calendar';
import { computeWeekVolumes } from '@rackmates/core/rules/history';
import { getPeriodEnd } from '@rackmates/core/rules/totals';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useHistoryQuery } from '../../hooks/history/useHistoryQuery';
import { useLocalDate } from '../../hooks/time/useLocalDate';
import { listActivity } from '../../services/history/reads/workoutReads';
import { spacing } from '../../theme';
import { Card, IconButton, MonthCalendar } from '../ui';
import { MonthPickerSheet } from './MonthPickerSheet';
import { WeeklyVolumeCard } from './WeeklyVolumeCard';

/** A month touches at most six weeks, so one read serves the calendar and the bars. */
const WEEK_COUNT = 6;

interface ActivityOverviewProps {
  /** The current month by default. */
  month: string | undefined;
  onSelectMonth: (month: string) => void;
  onSearch: () => void;
  selectedDate: string | undefined;
  onSelectDate: (date: string | undefined) => void;
}

export function useMonthActivity(month: string): { entries: ActivityEntry[]; fromDate: string } {
  const today = useLocalDate();
  const monthEnd = getPeriodEnd('month', `${month}-01`);
  const lastDate = monthEnd < today ? monthEnd : today;
  const toDate = addDays(lastDate, 6 - getWeekdayIndex(lastDate));
  const fromDate = addDays(toDate, 1 - 7 * WEEK_COUNT);
  const { data: entries = [] } = useHistoryQuery(listActivity, { fromDate, toDate });
  return { entries, fromDate };
}

/** The month calendar, and the volume of the weeks up to the end of that month. */
export function ActivityOverview(props: ActivityOverviewProps): ReactElement {
  const today = useLocalDate();
  const { month = today.slice(0, 7), selectedDate, onSelectMonth, onSelectDate, onSearch } = props;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { entries, fromDate } = useMonthActivity(month);
  return (
    <>
      <Card style={styles.calendar}>
        <MonthCalendar
          month={month}
          maxDate={today}
          markedDates={new Set(entries.map(({ date }) => date))}
          selectedDate={selectedDate}
          onChangeMonth={onSelectMonth}
          onPressTitle={() => setIsPickerOpen(true)}
          headerAction={<IconButton icon="search" label="Search history" onPress={onSearch} />}
          onSelectDate={(date) => onSelectDate(date === selectedDate ? undefined : date)}
        />
      </Card>
      {isPickerOpen && (
        <MonthPickerSheet
          title="Go to month"
          value={month}
          onSelect={onSelectMonth}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
      {/* The workouts of a selected day go directly below the calendar. */}
      {!selectedDate && (
        <WeeklyVolumeCard weeks={computeWeekVolumes(entries, fromDate, WEEK_COUNT)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ calendar: { padding: spacing.sm } });
