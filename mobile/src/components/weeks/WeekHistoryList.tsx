import { weekRoutes, type ClosedWeek } from '@rackmates/core/models/weeks';
import type { CrewWeek } from '@rackmates/core/rules/crewWeek';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { usePagedQuery } from '../../hooks/sync/usePagedQuery';
import { spacing } from '../../theme';
import { Column, EmptyState, ErrorState, List, LoadingState, Text } from '../ui';
import { ClosedWeekRow } from './ClosedWeekRow';
import { ClosedWeekSheet } from './ClosedWeekSheet';
import { CurrentWeekSummary } from './CurrentWeekSummary';

function ListFooter({
  query,
}: {
  query: UseInfiniteQueryResult<ClosedWeek[]>;
}): ReactElement | null {
  if (query.error) {
    const retry = query.isFetchNextPageError ? query.fetchNextPage : query.refetch;
    return <ErrorState error={query.error} onRetry={() => retry()} />;
  }
  if (query.isPending || query.isFetchingNextPage) return <LoadingState />;
  return query.data.length > 0 ? null : (
    <EmptyState
      icon="date-range"
      title="No past weeks yet"
      message="Each week's result appears here on Monday."
    />
  );
}

/** The current week, followed by the crew's closed weeks. */
export function WeekHistoryList({ week }: { week: CrewWeek }): ReactElement {
  const query = usePagedQuery(weekRoutes.listClosedWeeks, {
    params: { crewId: week.crew.id },
    query: {},
  });
  const [selectedWeekStart, setSelectedWeekStart] = useState<string | null>(null);
  const selectedWeek = query.data?.find(({ weekStart }) => weekStart === selectedWeekStart);

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetching && !query.error) void query.fetchNextPage();
  }

  return (
    <>
      <List
        tabIndex={0}
        data={query.data}
        keyExtractor={({ weekStart }) => weekStart}
        renderItem={({ item }) => (
          <ClosedWeekRow week={item} onPress={() => setSelectedWeekStart(item.weekStart)} />
        )}
        ListHeaderComponent={
          <Column gap="md">
            <CurrentWeekSummary week={week} />
            <Text role="heading" variant="overline" color="textSecondary" style={styles.title}>
              Past weeks
            </Text>
          </Column>
        }
        ListFooterComponent={<ListFooter query={query} />}
        onEndReached={loadNextPage}
        contentContainerStyle={styles.content}
      />
      {selectedWeek && (
        <ClosedWeekSheet week={selectedWeek} onClose={() => setSelectedWeekStart(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  title: { marginVertical: spacing.sm, marginLeft: spacing.xs },
});
