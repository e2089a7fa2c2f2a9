import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Column, ErrorState, List, LoadingState, NO_SCROLL_ANCHORING } from '../ui';
import { PartialHistoryNotice } from './PartialHistoryNotice';

interface PagedWorkoutListProps<Item> {
  query: UseInfiniteQueryResult<Item[]>;
  header?: ReactNode;
  footer?: ReactNode;
  emptyState: ReactElement;
  renderItem: (item: Item) => ReactElement;
}

function ListFooter<Item>({ query, emptyState, footer }: PagedWorkoutListProps<Item>): ReactNode {
  const { data: items = [], error, isFetchNextPageError, isPending, hasNextPage } = query;
  const retryQuery = (): Promise<unknown> =>
    isFetchNextPageError ? query.fetchNextPage() : query.refetch();
  if (error && items.length === 0) return <ErrorState error={error} onRetry={retryQuery} />;
  if (error) return <PartialHistoryNotice error={error} onRetry={retryQuery} />;
  if (isPending || hasNextPage) return <LoadingState />;
  return (
    <>
      {items.length === 0 && emptyState}
      {footer}
    </>
  );
}

/** A list with one item per workout that loads older pages as it scrolls. */
export function PagedWorkoutList<Item extends { workoutId: string }>(
  props: PagedWorkoutListProps<Item>,
): ReactElement {
  const { query, header, renderItem } = props;
  return (
    <List
      data={query.data ?? []}
      keyExtractor={({ workoutId }) => workoutId}
      renderItem={({ item }) => <View style={styles.item}>{renderItem(item)}</View>}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      onEndReached={() => {
        if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
      }}
      ListHeaderComponent={
        header ? (
          <Column gap="md" style={styles.item}>
            {header}
          </Column>
        ) : null
      }
      ListFooterComponent={<ListFooter {...props} />}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  item: { paddingBottom: spacing.md },
});
