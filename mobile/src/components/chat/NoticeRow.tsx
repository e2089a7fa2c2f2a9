import type { Message } from '@rackmates/core/models/messages';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { describeMessage } from '../../services/chat/messagePreviews';
import { usePublicUser } from '../../stores/crews/crewsStore';
import { spacing } from '../../theme';
import { Text } from '../ui';

export function NoticeRow({ message }: { message: Message }): ReactElement {
  const member = usePublicUser(message.senderId);
  return (
    <Text variant="caption" color="textSecondary" align="center" style={styles.notice}>
      {describeMessage(message, member?.displayName)}
    </Text>
  );
}

const styles = StyleSheet.create({ notice: { paddingVertical: spacing.xs } });
