import type { Message } from '@rackmates/core/models/messages';
import type { ReactElement } from 'react';
import { confirmBlockUser } from '../../actions/safety/blocking';
import { describeMessage } from '../../services/chat/messagePreviews';
import { useCurrentUserId } from '../../stores/account/authStore';
import { useChatStore, useThread } from '../../stores/chat/chatStore';
import { useCrew } from '../../stores/crews/crewsStore';
import { formatTime } from '../../utils/format';
import { ActionSheet, Text } from '../ui';
import { confirmDeleteMessage, listOutgoingActions, listTextActions } from './messageActions';
import { ReactionPicker } from './ReactionPicker';
import { useMessageSender } from './useMessageSender';

interface SheetOptions {
  canReact: boolean;
  onReport: (messageId: string) => void;
  onClose: () => void;
}

function StoredMessageSheet({
  message,
  canReact,
  onReport,
  onClose,
}: SheetOptions & { message: Message }): ReactElement {
  const viewerId = useCurrentUserId();
  const sender = useMessageSender(message);
  const isOwn = message.senderId === viewerId;
  const isCrewOwner = useCrew(message.threadId)?.ownerId === viewerId;
  const isFromOtherUser = sender !== undefined && !isOwn;
  const senderName = isOwn ? 'You' : (sender?.displayName ?? 'Crew post');
  return (
    <ActionSheet
      title={`${senderName} · ${formatTime(message.createdAt)}`}
      onClose={onClose}
      actions={[
        ...(message.body === null ? [] : listTextActions(message.body)),
        isFromOtherUser && { icon: 'flag', title: 'Report', onPress: () => onReport(message.id) },
        isFromOtherUser && {
          icon: 'block',
          title: `Block ${sender.displayName}`,
          onPress: () => confirmBlockUser(sender, message),
        },
        (isOwn || isCrewOwner) && {
          icon: 'delete',
          title: 'Delete message',
          isDestructive: true,
          onPress: () => confirmDeleteMessage(message.id),
        },
      ]}
    >
      <Text color="textSecondary" numberOfLines={2}>
        {describeMessage(message)}
      </Text>
      {canReact && <ReactionPicker message={message} onSelect={onClose} />}
    </ActionSheet>
  );
}

/** Follows the message while it is open: a queued one gains its actions once it is sent. */
export function MessageActionsSheet({
  threadId,
  messageId,
  ...options
}: SheetOptions & { threadId: string; messageId: string }): ReactElement | null {
  const hasMessageId = ({ id }: { id: string }): boolean => id === messageId;
  const message = useThread(threadId)?.messages.find(hasMessageId);
  const outgoing = useChatStore(({ outgoingMessages }) => outgoingMessages.find(hasMessageId));
  if (message?.status === 'visible') return <StoredMessageSheet {...options} message={message} />;
  if (!outgoing) return null;
  return (
    <ActionSheet
      title={outgoing.errorCode ? 'Not sent' : 'Waiting to send'}
      actions={[...listTextActions(outgoing.body), ...listOutgoingActions(outgoing)]}
      onClose={options.onClose}
    />
  );
}
