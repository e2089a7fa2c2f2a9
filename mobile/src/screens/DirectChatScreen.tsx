import { getDirectThreadId } from '@rackmates/core/rules/threadIds';
import type { ReactElement } from 'react';
import { DirectChat } from '../components/chat/DirectChat';
import { UnavailableScreen } from '../components/crews/UnavailableScreen';
import type { ScreenProps } from '../navigation/screens';
import { useCurrentUserId } from '../stores/authStore';
import { useChatStore } from '../stores/chatStore';
import { useCrewMates } from '../stores/crewsStore';

export default function DirectChatScreen({ params }: ScreenProps<'DirectChat'>): ReactElement {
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
