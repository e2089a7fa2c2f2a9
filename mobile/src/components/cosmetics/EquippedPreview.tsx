import { findCosmeticItem } from '@rackmates/core/catalog/cosmetics';
import type { PublicUser } from '@rackmates/core/models/users';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '../ui';
import { ChatBubbleFrame } from './ChatBubbleFrame';
import { SenderName } from './SenderName';

/** The user's bubble as crew-mates see it, naming the equipped items. */
export function EquippedPreview({ user }: { user: PublicUser }): ReactElement {
  const { color, border, badge } = user.equipped;
  const itemNames = [color, border, badge ?? ''].flatMap((id) => findCosmeticItem(id)?.name ?? []);
  return (
    <ChatBubbleFrame equipped={user.equipped} isOwn={false} style={styles.bubble}>
      <SenderName sender={user} />
      <Text>{itemNames.join(' · ')}</Text>
    </ChatBubbleFrame>
  );
}

const styles = StyleSheet.create({
  bubble: { alignSelf: 'flex-start', flexShrink: 1, maxWidth: '100%' },
});
