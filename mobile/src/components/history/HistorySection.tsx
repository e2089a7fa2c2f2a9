import { useState, type ReactElement } from 'react';
import { usePagedHistoryQuery } from '../../hooks/history/useHistoryQuery';
import { openScreen } from '../../navigation/routes/navigation';
import { getNow } from '../../services/appServices';
import { listHistoryEntries } from '../../services/history/reads/workoutReads';
import { formatDate } from '../../utils/format';
import { Button, EmptyState, Row, Text } from '../ui';
import { ActivityOverview } from './ActivityOverview';
import { HistoryDownloadNotice } from './HistoryDownloadNotice';
import { HistoryEntryCard } from './HistoryEntryCard';
import { PagedWorkoutList } from './PagedWorkoutList';

export function HistorySection(): ReactElement {
  const [selectedDate, setSelectedDate] = useState<string>();
  const range = selectedDate ? { fromDate: selectedDate, toDate: selectedDate } : null;
  const query = usePagedHistoryQuery(listHistoryEntries, range);
  const header = (
    <>
      <HistoryDownloadNotice />
      <ActivityOverview selectedDate={selectedDate} onSelectDate={setSelectedDate} />
      <Row justify="space-between" gap="sm" wrap>
        <Text role="heading" variant="heading">
          {selectedDate ? formatDate(selectedDate, getNow()) : 'Workouts'}
        </Text>
        <Row gap="sm" wrap>
          {selectedDate && (
            <Button
              label="Show all"
              variant="tonal"
              size="pill"
              onPress={() => setSelectedDate(undefined)}
            />
          )}
          <Button
            label="Add past workout"
            icon="add"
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
  const emptyState = selectedDate ? (
    <EmptyState icon="self-improvement" title="Rest day" message="No workout on this day." />
  ) : (
    <EmptyState icon="history" title="No workouts yet" message="Finish one and it shows up here." />
  );
  return (
    <PagedWorkoutList
      query={query}
      header={header}
      emptyState={emptyState}
      renderItem={(entry) => <HistoryEntryCard {...entry} />}
    />
  );
}
