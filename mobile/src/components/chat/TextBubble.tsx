import { DEFAULT_EQUIPPED, type PublicUser } from '@rackmates/core/models/users';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { layoutStyles, sizes, spacing } from '../../theme';
import { FORMER_MEMBER_NAME } from '../../utils/userNames';
import { ChatBubbleFrame } from '../cosmetics/ChatBubbleFrame';
import { SenderName } from '../cosmetics/SenderName';
import { Text, Touchable } from '../ui';

interface TextBubbleProps {
  body: string;
  sender: PublicUser | undefined;
  isOwn: boolean;
  showsSender: boolean;
  /** Called on a long press, and on a tap for those who cannot hold one. */
  onOpenActions: () => void;
}

export function TextBubble({
  body,
  sender,
  isOwn,
  showsSender,
  onOpenActions,
}: TextBubbleProps): ReactElement {
  const { displayName = FORMER_MEMBER_NAME, equipped = DEFAULT_EQUIPPED } = sender ?? {};
  return (
    <Touchable
      testID="text-message"
      aria-label={`${isOwn ? 'You' : displayName}: ${body}`}
      accessibilityHint="Opens reactions and message actions"
      isRepeatable
      onPress={onOpenActions}
      onLongPress={onOpenActions}
      style={[layoutStyles.shrink, styles.touchArea]}
    >
      <ChatBubbleFrame equipped={equipped} isOwn={isOwn}>
        {showsSender && <SenderName sender={sender} />}
        <Text color={isOwn ? 'ink' : 'text'}>{body}</Text>
      </ChatBubbleFrame>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchArea: {
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs / 2,
  },
});
