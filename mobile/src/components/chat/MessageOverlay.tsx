import type { Message } from '@rackmates/core/models/messages';
import type { ReactElement } from 'react';
import { ReportSheet } from '../safety/ReportSheet';
import { MessageActionsSheet, type MessagePermissions } from './MessageActionsSheet';
import { PhotoViewer } from './PhotoViewer';
import type { MessageSelection } from './useMessageSelection';

interface MessageOverlayProps extends MessagePermissions {
  selection: MessageSelection;
  /** The selected message as it is now; `undefined` while it is queued. */
  message: Message | undefined;
  onChange: (selection: MessageSelection | null) => void;
}

export function MessageOverlay({
  selection,
  message,
  onChange,
  ...permissions
}: MessageOverlayProps): ReactElement | null {
  const { messageId } = selection;
  const closeOverlay = (): void => onChange(null);
  switch (selection.view) {
    case 'actions':
      return (
        <MessageActionsSheet
          {...permissions}
          messageId={messageId}
          message={message}
          onReport={() => onChange({ messageId, view: 'report' })}
          onClose={closeOverlay}
        />
      );
    case 'report':
      return <ReportSheet target={{ type: 'message', id: messageId }} onClose={closeOverlay} />;
    case 'photo':
      return message?.mediaIds ? (
        <PhotoViewer
          mediaIds={message.mediaIds}
          caption={message.body}
          initialIndex={selection.photoIndex}
          onOpenActions={() => onChange({ messageId, view: 'actions' })}
          onClose={closeOverlay}
        />
      ) : null;
  }
}
