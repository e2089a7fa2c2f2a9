import { useState, type ReactElement } from 'react';
import { useHistoryEntries } from '../../hooks/history/useHistory';
import { openScreen } from '../../navigation/routes/navigation';
import { getNow } from '../../services/appServices';
import { formatDate } from '../../utils/format';
import { Button, EmptyState, Row, Text } from '../ui';
import { ActivityOverview } from './ActivityOverview';
import { HistoryEntryCard } from './HistoryEntryCard';
import { PagedWorkoutList } from './PagedWorkoutList';

export function HistorySection(): ReactElement {
  const [selectedDate, setSelectedDate] = useState<string>();
  const entries = useHistoryEntries(selectedDate);
  const header = (
    <>
      <ActivityOverview selectedDate={selectedDate} onSelectDate={setSelectedDate} />
      <Row justify="space-between" wrap>
        <Text role="heading" variant="heading">
          {selectedDate ? formatDate(selectedDate, getNow()) : 'Workouts'}
        </Text>
        {selectedDate ? (
          <Button
            label="Show all"
            variant="tonal"
            size="pill"
            onPress={() => setSelectedDate(undefined)}
          />
        ) : (
          <Button
            label="Add past workout"
            icon="add"
            variant="tonal"
            size="pill"
            onPress={() => openScreen('PastWorkout')}
          />
        )}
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
      {...entries}
      header={header}
      emptyState={emptyState}
      renderItem={(entry) => <HistoryEntryCard {...entry} />}
    />
  );
}
