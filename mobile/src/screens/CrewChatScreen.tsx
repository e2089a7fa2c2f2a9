import type { ReactElement } from 'react';
import { ChatFilter } from '../components/chat/ChatFilter';
import { ChatView } from '../components/chat/ChatView';
import { CrewChatEmptyState } from '../components/crews/CrewChatEmptyState';
import { CrewChatHeader } from '../components/crews/CrewChatHeader';
import { UnavailableScreen } from '../components/crews/UnavailableScreen';
import type { ScreenProps } from '../navigation/routes/screenParams';
import { useCrew } from '../stores/crews/crewsStore';

export function CrewChatScreen({ params }: ScreenProps<'CrewChat'>): ReactElement {
  const crew = useCrew(params.crewId);
  if (!crew) return <UnavailableScreen feature="crew" />;
  return (
    <ChatView
      threadId={crew.id}
      recipientName={crew.name}
      header={
        <>
          <CrewChatHeader crew={crew} />
          <ChatFilter threadId={crew.id} />
        </>
      }
      emptyState={<CrewChatEmptyState crew={crew} />}
    />
  );
}
