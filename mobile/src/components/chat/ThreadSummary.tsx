import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useLocalDate } from '../../hooks/time/useLocalDate';
import { useThread } from '../../stores/chat/chatStore';
import { layoutStyles, sizes, type TextVariant } from '../../theme';
import { formatRelativeDate, formatTime } from '../../utils/format';
import { Column, CountBadge, Icon, Row, Text } from '../ui';
import { useThreadPreview } from './useThreadPreview';

interface ThreadSummaryProps {
  threadId: string;
  title: string;
  titleVariant: TextVariant;
}

function formatMessageTime(timestamp: number, today: string): string {
  return dayjs(timestamp).isSame(today, 'day')
    ? formatTime(timestamp)
    : formatRelativeDate(timestamp, dayjs(today).valueOf());
}

/** A thread's name, last message and unread count. It fills the rest of its row. */
export function ThreadSummary({ threadId, title, titleVariant }: ThreadSummaryProps): ReactElement {
  const today = useLocalDate();
  const { text, timestamp } = useThreadPreview(threadId);
  const thread = useThread(threadId);
  const unreadCount = thread?.unreadSequences.length ?? 0;
  return (
    <Column fill gap="xs">
      <Row gap="sm">
        <Text variant={titleVariant} numberOfLines={1} style={layoutStyles.fill}>
          {title}
        </Text>
        {timestamp !== null && (
          <Text variant="small" color={unreadCount > 0 ? 'accent' : 'textSecondary'}>
            {formatMessageTime(timestamp, today)}
          </Text>
        )}
      </Row>
      <Row gap="sm">
        <Text
          color={unreadCount > 0 ? 'text' : 'textSecondary'}
          numberOfLines={1}
          style={layoutStyles.fill}
        >
          {text}
        </Text>
        {thread?.isMuted && (
          <View accessible role="img" aria-label="Muted">
            <Icon name="notifications-off" size={sizes.iconSmall} color="textSecondary" />
          </View>
        )}
        {unreadCount > 0 && (
          <View accessible role="img" aria-label={`${unreadCount} unread`}>
            <CountBadge count={unreadCount} />
          </View>
        )}
      </Row>
    </Column>
  );
}
