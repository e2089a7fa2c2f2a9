import type { ReactElement } from 'react';
import type { ChatRow } from '../../services/chat/chatRows';
import { DaySeparator, UnreadMarker } from './DividerRows';
import { OutgoingMessageRow, PlaceholderRow, TextMessageRow } from './MessageRows';
import { NoticeRow } from './NoticeRow';
import { PostRow } from './PostRow';
import type { MessageHandlers } from './useMessageSelection';

interface ChatRowViewProps extends MessageHandlers {
  row: ChatRow;
}

export function ChatRowView({ row, onOpenActions, onOpenPhoto }: ChatRowViewProps): ReactElement {
  switch (row.type) {
    case 'day':
      return <DaySeparator timestamp={row.timestamp} />;
    case 'unreadMarker':
      return <UnreadMarker />;
    case 'text':
      return <TextMessageRow {...row} onOpenActions={onOpenActions} onOpenPhoto={onOpenPhoto} />;
    case 'outgoing':
      return <OutgoingMessageRow {...row} onOpenActions={onOpenActions} />;
    case 'deleted':
    case 'unsupported':
      return <PlaceholderRow {...row} />;
    case 'notice':
      return <NoticeRow message={row.message} />;
    case 'post':
      return (
        <PostRow
          message={row.message}
          post={row.post}
          attachments={row.attachments}
          onOpenActions={onOpenActions}
        />
      );
  }
}
