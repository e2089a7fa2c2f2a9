import { profileRoutes } from '@rackmates/core/models/profiles';
import type { ReactElement } from 'react';
import { usePagedQuery } from '../../hooks/sync/usePagedQuery';
import { EmptyState } from '../ui';
import { HistoryEntryCard } from './HistoryEntryCard';
import { PagedWorkoutList } from './PagedWorkoutList';

export function MemberCardList({ userId }: { userId: string }): ReactElement {
  const query = usePagedQuery(profileRoutes.listHistory, { params: { userId }, query: {} });
  return (
    <PagedWorkoutList
      query={query}
      renderItem={(entry) => <HistoryEntryCard {...entry} />}
      emptyState={
        <EmptyState
          icon="style"
          title="No cards yet"
          message="Each workout they finish shows up here."
        />
      }
    />
  );
}
