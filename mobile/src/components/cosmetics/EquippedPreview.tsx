import { findCosmeticItem } from '@rackmates/core/catalog/cosmetics';
import type { PublicUser } from '@rackmates/core/models/users';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { layoutStyles } from '../../theme';
import { getChatColor } from '../../theme/cosmeticColors';
import { Row, Text } from '../ui';
import { ChatBubbleFrame } from './ChatBubbleFrame';
import { UserBadge } from './UserBadge';

/** The user's bubble as crew-mates see it, naming the equipped items. */
export function EquippedPreview({ user }: { user: PublicUser }): ReactElement {
  const { color, border, badge } = user.equipped;
  const itemNames = [color, border, badge ?? ''].flatMap((id) => findCosmeticItem(id)?.name ?? []);
  return (
    <ChatBubbleFrame equipped={user.equipped} isOwn={false} style={styles.bubble}>
      <Row gap="xs">
        <Text
          variant="captionBold"
          numberOfLines={1}
          style={[layoutStyles.shrink, { color: getChatColor(color).accent }]}
        >
          {user.displayName}
        </Text>
        <UserBadge user={user} />
      </Row>
      <Text>{itemNames.join(' · ')}</Text>
    </ChatBubbleFrame>
  );
}

const styles = StyleSheet.create({
  bubble: { alignSelf: 'flex-start', flexShrink: 1, maxWidth: '100%' },
});
