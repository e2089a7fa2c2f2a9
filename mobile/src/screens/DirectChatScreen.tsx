import { getDirectThreadId } from '@rackmates/core/rules/threadIds';
import type { ReactElement } from 'react';
import { DirectChat } from '../components/chat/DirectChat';
import { UnavailableScreen } from '../components/crews/UnavailableScreen';
import type { ScreenProps } from '../navigation/routes/screenParams';
import { useCurrentUserId } from '../stores/account/authStore';
import { useChatStore } from '../stores/chat/chatStore';
import { useCrewMates } from '../stores/crews/crewsStore';

export function DirectChatScreen({ params }: ScreenProps<'DirectChat'>): ReactElement {
  const threadId = getDirectThreadId(useCurrentUserId(), params.userId);
  const crewMate = useCrewMates().find(({ id }) => id === params.userId);
  const threadPeer = useChatStore(({ threadsById }) => threadsById[threadId]?.peer);
  const peer = crewMate ?? threadPeer;
  return peer ? (
    <DirectChat threadId={threadId} peer={peer} />
  ) : (
    <UnavailableScreen feature="directThread" />
  );
}
