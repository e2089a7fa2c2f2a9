import { challengeRoutes } from '@rackmates/core/models/challenges';
import type { ReactElement } from 'react';
import { usePagedQuery } from '../../hooks/sync/usePagedQuery';
import { Button, EmptyState, QueryState } from '../ui';
import { ChallengeList } from './ChallengeList';

export function ClosedChallenges(): ReactElement {
  const query = usePagedQuery(challengeRoutes.listClosedChallenges, { query: {} });
  const { hasNextPage, isFetching, fetchNextPage } = query;

  function loadNextPage(): void {
    if (hasNextPage && !isFetching) void fetchNextPage();
  }

  return (
    <QueryState query={query}>
      {(challenges) =>
        challenges.length > 0 ? (
          <ChallengeList
            challenges={challenges}
            onEndReached={loadNextPage}
            ListFooterComponent={
              hasNextPage ? (
                <Button
                  label="Show earlier challenges"
                  variant="plain"
                  isLoading={isFetching}
                  onPress={loadNextPage}
                />
              ) : null
            }
          />
        ) : (
          <EmptyState
            icon="history"
            title="No results yet"
            message="Challenges move here when they end, with their winners."
          />
        )
      }
    </QueryState>
  );
}
