import { splitShareRoutes, type SplitShare } from '@rackmates/core/models/splitShares';
import type { ReactElement } from 'react';
import { SharedSplitFooter } from '../components/splits/sharing/SharedSplitFooter';
import { SplitPreview } from '../components/splits/sharing/SplitPreview';
import { useShareRefresh } from '../components/splits/sharing/useShareRefresh';
import { EmptyState, QueryState, Screen, ScreenHeader, Text } from '../components/ui';
import { useApiQuery } from '../hooks/sync/useApiQuery';
import type { ScreenProps } from '../navigation/routes/screenParams';
import { isNotFoundError } from '../services/requestErrors';
import { usePublicUser } from '../stores/crews/crewsStore';
import { joinParts } from '../utils/planText';
import { formatSplitSize } from '../utils/splitShareText';

function describeSharing({ splitId, threadId }: SplitShare): string {
  if (splitId) return 'This is what others see. Your weights and training maxes stay private.';
  const copyText = 'You get your own copy, with your own weights.';
  return threadId ? `${copyText} The chat will show that you use it.` : copyText;
}

export function SharedSplitScreen({
  params: { shareId },
}: ScreenProps<'SharedSplit'>): ReactElement {
  // A stored snapshot could be copied after its author has stopped sharing it.
  const query = useApiQuery(
    splitShareRoutes.getShare,
    { params: { shareId } },
    { isStored: false },
  );
  useShareRefresh(splitShareRoutes.getShare);
  const hasEnded = isNotFoundError(query.error);
  const share = hasEnded ? undefined : query.data;
  const author = usePublicUser(share?.authorId ?? null);
  const authorName = share?.splitId ? 'you' : author?.displayName;
  return (
    <Screen
      header={
        <ScreenHeader
          title={share?.name ?? 'Shared split'}
          subtitle={share && joinParts(formatSplitSize(share), authorName && `from ${authorName}`)}
        />
      }
      footer={share && <SharedSplitFooter share={share} />}
    >
      {hasEnded ? (
        <EmptyState
          icon="event-note"
          title="This split is no longer shared"
          message="If you took a copy, it's still in your splits."
        />
      ) : (
        <QueryState query={query}>
          {(data) => (
            <>
              <Text variant="caption" color="textSecondary">
                {describeSharing(data)}
              </Text>
              <SplitPreview snapshot={data.snapshot} />
            </>
          )}
        </QueryState>
      )}
    </Screen>
  );
}
