import type { Message } from '@rackmates/core/models/messages';
import type { ReactElement } from 'react';
import { confirmBlockUser } from '../../actions/safety/blocking';
import { describeMessage } from '../../services/chat/messagePreviews';
import { getSession } from '../../stores/account/accountSession';
import { useCurrentUserId } from '../../stores/account/authStore';
import { useChatStore } from '../../stores/chat/chatStore';
import { startEdit, startReply } from '../../stores/chat/messageDraftsStore';
import { useCrew } from '../../stores/crews/crewsStore';
import { formatTime } from '../../utils/format';
import { ActionSheet, Text } from '../ui';
import { confirmDeleteMessage, listOutgoingActions, listTextActions } from './messageActions';
import { ReactionPicker } from './ReactionPicker';
import { useEditedMessage } from './useEditedMessage';
import { useMessageSender } from './useMessageSender';

export interface MessagePermissions {
  canReact: boolean;
  /** The thread's composer is on screen. */
  canCompose: boolean;
}

interface SheetOptions extends MessagePermissions {
  onReport: () => void;
  onClose: () => void;
}

function StoredMessageSheet({
  message: storedMessage,
  canReact,
  canCompose,
  onReport,
  onClose,
}: SheetOptions & { message: Message }): ReactElement {
  const message = useEditedMessage(storedMessage);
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
        canCompose && { icon: 'reply', title: 'Reply', onPress: () => startReply(message) },
        canCompose &&
          isOwn &&
          !message.attachment &&
          message.body !== null && {
            icon: 'edit',
            title: 'Edit message',
            onPress: () => startEdit(message),
          },
        ...(message.attachment ? [] : listTextActions(message.body ?? '')),
        canCompose && {
          icon: 'push-pin',
          title: message.isPinned ? 'Unpin' : 'Pin for everyone',
          onPress: () => getSession().chatClient.setMessagePinned(message.id, !message.isPinned),
        },
        isFromOtherUser && { icon: 'flag', title: 'Report', onPress: onReport },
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
  messageId,
  message,
  ...options
}: SheetOptions & { messageId: string; message: Message | undefined }): ReactElement | null {
  const outgoing = useChatStore(({ outgoingMessages }) =>
    outgoingMessages.find(({ id }) => id === messageId),
  );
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
