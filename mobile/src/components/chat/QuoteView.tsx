import type { Quote } from '@rackmates/core/models/messages';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useMemberColor } from '../../hooks/crews/useMemberColor';
import { describeMessage } from '../../services/chat/messagePreviews';
import { useCurrentUserId } from '../../stores/account/authStore';
import { useStoredMessage } from '../../stores/chat/chatStore';
import { jumpToMessage } from '../../stores/chat/messageJumps';
import { useBlockedUserIds } from '../../stores/safety/blockedUsersStore';
import { defineStyles, radii, sizes, spacing } from '../../theme';
import { DELETED_USER_NAME, FORMER_MEMBER_NAME } from '../../utils/userNames';
import { Text, Touchable } from '../ui';
import { useEditedMessage } from './useEditedMessage';
import { useMessageSender } from './useMessageSender';

interface QuoteViewProps {
  threadId: string;
  messageId: string;
  quote: Quote;
  onLongPress?: () => void;
  /** `false` outside the thread's own screen. */
  canJump?: boolean;
}

function describeQuote({ status, body, post, mediaIds }: Quote): string {
  if (post?.kind === 'card') return post.stats.name;
  if (status === 'retracted') return 'Post removed';
  return status === 'visible' && body === null && !post
    ? 'Post'
    : describeMessage({ body, post, mediaIds });
}

/** The message that a reply refers to. A tap jumps to it. */
export function QuoteView({
  threadId,
  messageId,
  quote,
  onLongPress,
  canJump = true,
}: QuoteViewProps): ReactElement {
  const styles = useStyles();
  const viewerId = useCurrentUserId();
  // The quote of a draft or a queued reply is as old as the reply.
  const original = useEditedMessage(
    useStoredMessage(threadId, messageId) ?? { ...quote, id: messageId, threadId },
  );
  const { senderId, status } = original;
  const sender = useMessageSender(original);
  const color = useMemberColor(senderId);
  const isBlocked = useBlockedUserIds().has(senderId ?? '');

  function getSenderName(): string | undefined {
    if (status === 'anonymized') return DELETED_USER_NAME;
    if (senderId === null || isBlocked) return undefined;
    return senderId === viewerId ? 'You' : (sender?.displayName ?? FORMER_MEMBER_NAME);
  }

  const senderName = getSenderName();
  const text = isBlocked ? 'Message from someone you blocked' : describeQuote(original);
  const style = [styles.quote, { borderColor: color }];
  const content = (
    <Text variant="caption" numberOfLines={2}>
      {senderName !== undefined && (
        <>
          <Text variant="captionBold" style={{ color }}>
            {senderName}
          </Text>
          {' · '}
        </>
      )}
      {text}
    </Text>
  );
  if (!canJump || isBlocked || status === 'retracted') return <View style={style}>{content}</View>;
  return (
    <Touchable
      accessibilityHint="Jumps to this message"
      onPress={() => jumpToMessage(original)}
      onLongPress={onLongPress}
      style={style}
    >
      {content}
    </Touchable>
  );
}

const useStyles = defineStyles((colors) => ({
  quote: {
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    marginVertical: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderLeftWidth: 3,
    borderRadius: radii.sm,
    backgroundColor: colors.card,
  },
}));
