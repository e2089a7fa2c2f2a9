import type { CosmeticItem } from '@rackmates/core/catalog/cosmetics';
import { DEFAULT_EQUIPPED } from '@rackmates/core/catalog/cosmetics';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useCurrentUser } from '../../stores/account/authStore';
import { sizes, spacing } from '../../theme';
import { Text } from '../ui';
import { BadgeIcon } from './BadgeIcon';
import { ChatBubbleFrame } from './ChatBubbleFrame';

/** A colour is shown as the user sees it, and a border on the user's colour as crew-mates do. */
function BubblePreview({ item }: { item: CosmeticItem<'color' | 'border'> }): ReactElement {
  const { color } = useCurrentUser().equipped;
  const isOwn = item.kind === 'color';
  return (
    <ChatBubbleFrame equipped={{ ...DEFAULT_EQUIPPED, color, [item.kind]: item.id }} isOwn={isOwn}>
      <Text color={isOwn ? 'ink' : 'text'} allowFontScaling={false} style={styles.sample}>
        Hi
      </Text>
    </ChatBubbleFrame>
  );
}

export function ItemPreview({ item }: { item: CosmeticItem }): ReactElement {
  switch (item.kind) {
    case 'badge':
      return <BadgeIcon badgeId={item.id} size={sizes.touchTarget} />;
    case 'reaction':
      return (
        <Text variant="display" allowFontScaling={false}>
          {item.emoji}
        </Text>
      );
    default:
      return <BubblePreview item={item} />;
  }
}

const styles = StyleSheet.create({ sample: { paddingHorizontal: spacing.xs } });
