import type { Equipped } from '@rackmates/core/models/users';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { defineStyles, spacing, useScheme } from '../../theme';
import { getChatColor, type Fill } from '../../theme/cosmeticColors';
import { BorderOrnaments, KnurlTexture } from './BorderArtwork';
import { buildBubbleBorder, getCornerStyle } from './bubbleBorders';

const GRADIENT_START = { x: 0, y: 0 };
const GRADIENT_END = { x: 1, y: 1 };

interface FilledViewProps {
  fill: Fill | undefined;
  style: StyleProp<ViewStyle>;
  testID?: string;
  children: ReactNode;
}

function FilledView({ fill, style, ...props }: FilledViewProps): ReactElement {
  return typeof fill === 'object' ? (
    <LinearGradient
      {...props}
      colors={fill}
      start={GRADIENT_START}
      end={GRADIENT_END}
      style={style}
    />
  ) : (
    <View {...props} style={[style, { backgroundColor: fill }]} />
  );
}

interface ChatBubbleFrameProps {
  equipped: Pick<Equipped, 'color' | 'border'>;
  /** An own bubble takes `ink` text, and another's takes `text`. */
  isOwn: boolean;
  /** Applies to the outermost view. */
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A bubble in the sender's colour and border: a single view when the border is plain. */
export function ChatBubbleFrame({
  equipped,
  isOwn,
  style,
  children,
}: ChatBubbleFrameProps): ReactElement {
  const styles = useStyles();
  const { ownFill, mateFill } = getChatColor(equipped.color, useScheme());
  const border = buildBubbleBorder(equipped.border, equipped.color);
  const rim = border?.rim;
  const bubble = (
    <FilledView
      testID="chat-bubble"
      fill={isOwn ? ownFill : mateFill}
      style={[styles.bubble, getCornerStyle(border), rim && styles.insideRim, !border && style]}
    >
      {children}
    </FilledView>
  );
  if (!border) return bubble;
  const outerCornerStyle = getCornerStyle(border, rim?.width);
  return (
    <View style={[outerCornerStyle, border.wrapperStyle, style]}>
      {rim ? (
        <FilledView
          fill={rim.gradient}
          style={[styles.rim, outerCornerStyle, { padding: rim.width }]}
        >
          {rim.isKnurled && <KnurlTexture />}
          {bubble}
        </FilledView>
      ) : (
        bubble
      )}
      <BorderOrnaments border={border} />
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  bubble: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  rim: { overflow: 'hidden' },
  // Separates the rim from a fill of a similar hue.
  insideRim: { borderWidth: 1, borderColor: colors.screen },
}));
