import type { ReactElement, ReactNode } from 'react';
import { openScreen } from '../../navigation/routes/navigation';
import { useChatStore } from '../../stores/chat/chatStore';
import { IconButton, ScreenHeader } from '../ui';
import { useTypingLabel } from './useTypingLabel';

interface ChatHeaderProps {
  threadId: string;
  title: string;
  /** Shown while nobody is typing. */
  subtitle: ReactNode;
  menu: ReactNode;
  /** Precedes the search button. */
  children?: ReactNode;
}

export function ChatHeader({
  threadId,
  title,
  subtitle,
  menu,
  children,
}: ChatHeaderProps): ReactElement {
  const typingLabel = useTypingLabel(threadId);
  const hasMessages = useChatStore(({ threadsById }) =>
    Boolean(threadsById[threadId]?.lastSequence),
  );
  return (
    <ScreenHeader title={title} subtitle={typingLabel ?? subtitle}>
      {children}
      {hasMessages && (
        <IconButton
          icon="search"
          label="Search this chat"
          onPress={() => openScreen('ChatSearch', { threadId })}
        />
      )}
      {menu}
    </ScreenHeader>
  );
}
