import type { Crew } from '@rackmates/core/models/crews';
import type { ReactElement } from 'react';
import { useThread } from '../../stores/chatStore';
import { EmptyState } from '../ui';
import { DownloadPendingState } from './DownloadPendingState';
import { InviteCard } from './InviteCard';

export function CrewChatEmptyState({ crew }: { crew: Crew }): ReactElement {
  if (!useThread(crew.id)) return <DownloadPendingState />;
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
