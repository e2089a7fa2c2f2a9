import { AttachmentView } from './AttachmentView';
import type { Message } from '@rackmates/core/models/messages';
import type { PublicUser } from '@rackmates/core/models/users';
import { DEFAULT_EQUIPPED } from '@rackmates/core/catalog/cosmetics';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { OutgoingMessage } from '../../services/chat/chatState';
import { layoutStyles, sizes, spacing } from '../../theme';
import { FORMER_MEMBER_NAME } from '../../utils/userNames';
import { ChatBubbleFrame } from '../cosmetics/ChatBubbleFrame';
import { SenderName } from '../cosmetics/SenderName';
import { Touchable } from '../ui';
import { MessageBody } from './MessageBody';
import { PhotoGrid } from './PhotoGrid';
import { QuoteView } from './QuoteView';

interface TextBubbleProps {
  message: Message | OutgoingMessage;
  sender: PublicUser | undefined;
  isOwn: boolean;
  showsSender: boolean;
  /** Called on a long press, and on a tap for those who cannot hold one. */
  onOpenActions: () => void;
  onOpenPhoto?: (index: number) => void;
}

export function TextBubble({
  message,
  sender,
  isOwn,
  showsSender,
  onOpenActions,
  onOpenPhoto,
}: TextBubbleProps): ReactElement {
  const { threadId, body, mentions, mediaIds, replyToId, replyTo, attachment } = message;
  const { displayName = FORMER_MEMBER_NAME, equipped = DEFAULT_EQUIPPED } = sender ?? {};
  const senderName = isOwn ? 'You' : displayName;
  const style = [layoutStyles.shrink, styles.touchArea];
  const pressHandlers = { onPress: onOpenActions, onLongPress: onOpenActions };
  const buttonProps = {
    ...pressHandlers,
    testID: 'text-message',
    'aria-label': `${senderName}: ${body}`,
    accessibilityHint: 'Opens reactions and message actions',
    isRepeatable: true,
  };
  const header = showsSender && <SenderName sender={sender} />;
  if (attachment) {
    return (
      <View role="group" aria-label={`From ${senderName}`} style={[style, styles.attachment]}>
        {header}
        <AttachmentView
          key={message.id}
          attachment={attachment}
          messageId={message.id}
          threadId={threadId}
          isOwn={isOwn}
          onLongPress={onOpenActions}
        />
      </View>
    );
  }
  const text = (
    <MessageBody body={body ?? ''} mentions={mentions} isOwn={isOwn} onLongPress={onOpenActions} />
  );

  if (!replyTo && !mediaIds) {
    return (
      <Touchable {...buttonProps} style={style}>
        <ChatBubbleFrame equipped={equipped} isOwn={isOwn}>
          {header}
          {text}
        </ChatBubbleFrame>
      </Touchable>
    );
  }
  // A screen reader cannot enter a button, so the quote, the photos and the text are siblings.
  return (
    <Touchable {...pressHandlers} role={undefined} accessible={false} tabIndex={-1} style={style}>
      <ChatBubbleFrame equipped={equipped} isOwn={isOwn}>
        {header}
        {replyToId && replyTo ? (
          <QuoteView
            threadId={threadId}
            messageId={replyToId}
            quote={replyTo}
            onLongPress={onOpenActions}
          />
        ) : null}
        {mediaIds && (
          <PhotoGrid
            mediaIds={mediaIds}
            senderName={senderName}
            onOpenPhoto={onOpenPhoto}
            onOpenActions={onOpenActions}
          />
        )}
        {body ? <Touchable {...buttonProps}>{text}</Touchable> : null}
      </ChatBubbleFrame>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  attachment: { gap: spacing.xs },
  touchArea: {
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs / 2,
  },
});
