import { challengeRoutes } from '@rackmates/core/models/challenges';
import type { ReactElement } from 'react';
import { usePagedQuery } from '../../hooks/sync/usePagedQuery';
import { EndedProgrammeList } from '../crew-programmes/ProgrammeLists';
import { Button, EmptyState, QueryState } from '../ui';
import { ChallengeList } from './ChallengeList';
import { UnsupportedChallengeNotice } from './UnsupportedChallengeNotice';

function NoResultState(): ReactElement {
  return (
    <EmptyState
      icon="history"
      title="No results yet"
      message="Challenges move here when they end, with their winners."
    />
  );
}

export function ClosedChallenges(): ReactElement {
  const query = usePagedQuery(challengeRoutes.listClosedChallenges, { query: {} });
  const { hasNextPage, hasUnknownItems, isFetching, fetchNextPage } = query;

  function loadNextPage(): void {
    if (hasNextPage && !isFetching) void fetchNextPage();
  }

  return (
    <QueryState query={query}>
      {(challenges) => (
        <ChallengeList
          challenges={challenges}
          onEndReached={loadNextPage}
          ListHeaderComponent={
            <EndedProgrammeList
              emptyState={challenges.length > 0 || hasUnknownItems ? null : <NoResultState />}
            />
          }
          ListFooterComponent={
            <>
              {hasUnknownItems && <UnsupportedChallengeNotice />}
              {hasNextPage && (
                <Button
                  label="Show earlier challenges"
                  variant="plain"
                  isLoading={isFetching}
                  onPress={loadNextPage}
                />
              )}
            </>
          }
        />
      )}
    </QueryState>
  );
}
