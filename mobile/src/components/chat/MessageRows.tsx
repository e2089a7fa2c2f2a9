import type { Message } from '@rackmates/core/models/messages';
import { getThreadType } from '@rackmates/core/rules/threadIds';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { GroupPosition } from '../../services/chat/chatRows';
import type { OutgoingMessage } from '../../services/chat/chatState';
import { REMOVED_BY_OWNER_TEXT } from '../../services/chat/messagePreviews';
import { UNSUPPORTED_CONTENT_MESSAGE } from '../../services/errorMessages';
import { getSession } from '../../stores/account/accountSession';
import { useCurrentUser, useCurrentUserId } from '../../stores/account/authStore';
import { useChatStore } from '../../stores/chat/chatStore';
import { editFailedMessage } from '../../stores/chat/messageDraftsStore';
import { defineStyles, layoutStyles, radii, sizes, spacing } from '../../theme';
import { formatTime } from '../../utils/format';
import { DELETED_USER_NAME } from '../../utils/userNames';
import { Icon, Row, Text } from '../ui';
import { BubbleRow } from './BubbleRow';
import { ReactionChips } from './ReactionChips';
import { SendFailure, UploadProgress } from './SendStatus';
import { TextBubble } from './TextBubble';
import { useEditedMessage } from './useEditedMessage';
import type { MessageHandlers } from './useMessageSelection';
import { useMessageSender } from './useMessageSender';

interface MessageRowProps<RowMessage> extends GroupPosition {
  message: RowMessage;
  onOpenActions: (messageId: string) => void;
}

function QueuedIcon(): ReactElement {
  return (
    <View accessible role="img" aria-label="Waiting to send">
      <Icon name="schedule" size={sizes.iconSmall} color="textSecondary" />
    </View>
  );
}

export const TextMessageRow = memo(function TextMessageRow({
  message: storedMessage,
  isGroupStart,
  isGroupEnd,
  onOpenActions,
  onOpenPhoto,
}: MessageRowProps<Message> & MessageHandlers): ReactElement {
  const styles = useStyles();
  const message = useEditedMessage(storedMessage);
  const editSync = useChatStore(({ queuedEdits }) => queuedEdits[message.id]?.sync);
  const isOwn = useCurrentUserId() === message.senderId;
  const sender = useMessageSender(message);
  const statusLines = [
    message.editedAt !== undefined && 'Edited',
    isGroupEnd && formatTime(message.createdAt),
  ];
  const status = statusLines.map(
    (line) =>
      line && (
        <Text key={line} variant="small" color="textSecondary">
          {line}
        </Text>
      ),
  );
  return (
    <View style={isGroupStart && styles.groupStart}>
      <BubbleRow
        isOwn={isOwn}
        avatarUser={isGroupEnd ? (sender ?? null) : undefined}
        status={editSync?.status === 'pending' ? <QueuedIcon /> : status}
      >
        <TextBubble
          message={message}
          sender={sender}
          isOwn={isOwn}
          showsSender={isGroupStart && !isOwn && getThreadType(message.threadId) === 'crew'}
          onOpenActions={() => onOpenActions(message.id)}
          onOpenPhoto={(index) => onOpenPhoto(message.id, index)}
        />
      </BubbleRow>
      {editSync?.status === 'failed' && (
        <SendFailure
          summary="Edit not saved."
          errorCode={editSync.errorCode}
          actionLabel="Discard"
          onPress={() => getSession().chatClient.getEditQueue().discardEntity(message.id)}
        />
      )}
      <ReactionChips message={message} alignment={isOwn ? 'end' : 'start'} />
    </View>
  );
});

export const OutgoingMessageRow = memo(function OutgoingMessageRow({
  message,
  isGroupStart,
  onOpenActions,
}: MessageRowProps<OutgoingMessage>): ReactElement {
  const styles = useStyles();
  const { id, mediaIds, errorCode } = message;
  const isTextRefused = errorCode === 'offensive_text' && !message.attachment;
  const viewer = useCurrentUser();
  const status = errorCode ? (
    <Icon name="error-outline" size={sizes.iconSmall} color="error" />
  ) : (
    <QueuedIcon />
  );
  return (
    <View style={isGroupStart && styles.groupStart}>
      <BubbleRow isOwn status={status}>
        <TextBubble
          message={message}
          sender={viewer}
          isOwn
          showsSender={false}
          onOpenActions={() => onOpenActions(id)}
        />
      </BubbleRow>
      {mediaIds && !errorCode && <UploadProgress message={message} />}
      {errorCode && (
        <SendFailure
          summary="Not sent."
          errorCode={errorCode}
          actionLabel={isTextRefused ? 'Edit' : 'Retry'}
          onPress={() =>
            isTextRefused ? editFailedMessage(message) : getSession().chatClient.retryMessage(id)
          }
        />
      )}
    </View>
  );
});

const PLACEHOLDERS = {
  deleted: { icon: 'block', text: 'Message deleted' },
  unsupported: { icon: 'system-update', text: UNSUPPORTED_CONTENT_MESSAGE },
} as const;

/** Stands in for a message that was deleted, alone or with its account, or that needs a newer app. */
export const PlaceholderRow = memo(function PlaceholderRow({
  type,
  message,
  isGroupStart,
  isGroupEnd,
}: GroupPosition & { type: keyof typeof PLACEHOLDERS; message: Message }): ReactElement {
  const styles = useStyles();
  const isOwn = useCurrentUserId() === message.senderId;
  const sender = useMessageSender(message);
  const senderName = message.status === 'anonymized' ? DELETED_USER_NAME : sender?.displayName;
  return (
    <View style={isGroupStart && styles.groupStart}>
      <BubbleRow isOwn={isOwn} avatarUser={isGroupEnd && senderName ? (sender ?? null) : undefined}>
        <View accessible style={[layoutStyles.shrink, styles.placeholder]}>
          {isGroupStart && !isOwn && senderName !== undefined && (
            <Text variant="captionBold" color="textSecondary" numberOfLines={1}>
              {senderName}
            </Text>
          )}
          <Row gap="xs">
            <Icon name={PLACEHOLDERS[type].icon} size={sizes.iconSmall} color="textSecondary" />
            <Text color="textSecondary" style={layoutStyles.shrink}>
              {message.isRemovedByOwner ? REMOVED_BY_OWNER_TEXT : PLACEHOLDERS[type].text}
            </Text>
          </Row>
        </View>
      </BubbleRow>
    </View>
  );
});

const useStyles = defineStyles((colors) => ({
  groupStart: { paddingTop: spacing.xs },
  placeholder: {
    marginVertical: spacing.xs / 2,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.raised,
  },
}));
