import { messageRoutes } from '@rackmates/core/models/messageRoutes';
import { useState, type ReactElement } from 'react';
import { useApiQuery } from '../../hooks/sync/useApiQuery';
import { useBlockedUserIds } from '../../stores/safety/blockedUsersStore';
import {
  closeUserReport,
  useUserReportStore,
  type UserReport,
} from '../../stores/safety/userReportStore';
import { ReportedMessagePicker } from './ReportedMessagePicker';
import { ReportSheet } from './ReportSheet';

/** A blocked user's messages are hidden in the chats, so their report offers them. */
function UserReportSheet({ userId, message }: UserReport): ReactElement {
  const isEnabled = useBlockedUserIds().has(userId) && !message;
  const { data } = useApiQuery(
    messageRoutes.listSenderMessages,
    { params: { userId } },
    { isEnabled, isStored: false },
  );
  const recentMessages = isEnabled && data ? data.messages : [];
  const messages = message ? [message] : recentMessages;
  const [messageId = messages[0]?.id ?? null, setMessageId] = useState<string | null>();
  return (
    <ReportSheet
      target={messageId ? { type: 'message', id: messageId } : { type: 'user', id: userId }}
      onClose={closeUserReport}
    >
      {messages.length > 0 && (
        <ReportedMessagePicker messages={messages} messageId={messageId} onChange={setMessageId} />
      )}
    </ReportSheet>
  );
}

export function UserReportHost(): ReactElement | null {
  const report = useUserReportStore((state) => state.report);
  return report && <UserReportSheet key={report.userId} {...report} />;
}
