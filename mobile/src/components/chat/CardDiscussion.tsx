import type { Discussion } from '@rackmates/core/models/messages';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useChatStore } from '../../stores/chat/chatStore';
import { startReply } from '../../stores/chat/messageDraftsStore';
import { useCrew } from '../../stores/crews/crewsStore';
import { layoutStyles } from '../../theme';
import { Button, Row, Text } from '../ui';
import { MessageOverlay } from './MessageOverlay';
import { OutgoingMessageRow, TextMessageRow } from './MessageRows';
import { ReactionChips } from './ReactionChips';
import { useMessageSelection } from './useMessageSelection';

/** A card's reactions and replies in one crew. */
export function CardDiscussion({ message, replies }: Discussion): ReactElement {
  const crewName = useCrew(message.threadId)?.name;
  const { selection, setSelection, handlers } = useMessageSelection();
  const queuedReplies = useChatStore((state) => state.outgoingMessages).filter(
    ({ id, replyToId }) => replyToId === message.id && !replies.some((reply) => reply.id === id),
  );
  const rowProps = { ...handlers, isGroupStart: true, isGroupEnd: true };
  return (
    <View role="group" aria-label={`Replies in ${crewName}`}>
      <Row gap="sm">
        <Text variant="overline" color="textSecondary" numberOfLines={2} style={layoutStyles.fill}>
          {crewName}
        </Text>
        <Button
          label="React"
          icon="add-reaction"
          variant="tonal"
          size="pill"
          onPress={() => handlers.onOpenActions(message.id)}
        />
        <Button
          label="Reply"
          icon="reply"
          variant="tonal"
          size="pill"
          onPress={() => startReply(message, message.id)}
        />
      </Row>
      <ReactionChips message={{ ...message, replySenderIds: undefined }} />
      {replies.map((reply) => (
        <TextMessageRow key={reply.id} {...rowProps} message={{ ...reply, replyTo: undefined }} />
      ))}
      {queuedReplies.map((reply) => (
        <OutgoingMessageRow
          key={reply.id}
          {...rowProps}
          message={{ ...reply, replyTo: undefined }}
        />
      ))}
      {selection && (
        <MessageOverlay
          selection={selection}
          message={[message, ...replies].find(({ id }) => id === selection.messageId)}
          canReact
          canCompose={false}
          onChange={setSelection}
        />
      )}
    </View>
  );
}
