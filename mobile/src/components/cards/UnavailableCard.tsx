import type { ReactElement } from 'react';
import { EmptyState, ErrorState, LoadingState } from '../ui';
import type { CardQuery } from './useCard';

/** What a card screen shows instead of a card that is loading, failed to load, or is gone. */
export function UnavailableCard({
  query: { data, isRemoved, error, refetch },
}: {
  query: CardQuery;
}): ReactElement {
  if (data || isRemoved) {
    return (
      <EmptyState
        icon="hide-image"
        title="This card isn't available"
        message="It was deleted, or you no longer share a crew with its lifter."
      />
    );
  }
  return error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />;
}
