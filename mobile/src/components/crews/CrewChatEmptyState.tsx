import type { Crew } from '@rackmates/core/models/crews';
import type { ReactElement } from 'react';
import { useThread } from '../../stores/chat/chatStore';
import { useIsOffline } from '../../stores/sync/connectionStore';
import { EmptyState, LoadingState } from '../ui';
import { InviteCard } from './InviteCard';

/** The chat client retries the download by itself. */
function ThreadPendingState(): ReactElement {
  if (!useIsOffline()) return <LoadingState />;
  return (
    <EmptyState
      icon="cloud-off"
      title="You're offline"
      message="The messages will appear once you're back online."
    />
  );
}

export function CrewChatEmptyState({ crew }: { crew: Crew }): ReactElement {
  if (!useThread(crew.id)) return <ThreadPendingState />;
  return crew.members.length === 1 ? (
    <EmptyState
      icon="person-add"
      title="Invite your friends"
      message="They join with this code. The streak starts once there are two of you."
    >
      <InviteCard crew={crew} />
    </EmptyState>
  ) : (
    <EmptyState
      icon="forum"
      title="No messages yet"
      message="Say hello. Workouts, records and rank-ups are posted here automatically."
    />
  );
}
