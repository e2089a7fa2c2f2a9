import type { Equipped } from '@rackmates/core/models/users';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { defineStyles, radii, spacing, usePalette, useScheme } from '../../theme';
import { getChatColor, type Fill } from '../../theme/cosmeticColors';
import { getBubbleBorder } from './bubbleBorders';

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

/** A bubble in the sender's colour and border: one view, or two for a framed border. */
export function ChatBubbleFrame({
  equipped,
  isOwn,
  style,
  children,
}: ChatBubbleFrameProps): ReactElement {
  const scheme = useScheme();
  const colors = usePalette();
  const styles = useStyles();
  const { accent, ownFill, mateFill } = getChatColor(equipped.color, scheme);
  const { frame, hasGlow, style: borderStyle } = getBubbleBorder(equipped.border);
  const borderColor = isOwn ? colors.text : accent;
  const bubble = (
    <FilledView
      testID="chat-bubble"
      fill={isOwn ? ownFill : mateFill}
      style={[
        styles.bubble,
        { borderColor },
        borderStyle,
        hasGlow && { boxShadow: `0 0 10px 2px ${accent}` },
        frame?.gradient && styles.insideGradient,
        !frame && style,
      ]}
    >
      {children}
    </FilledView>
  );
  return frame ? (
    <FilledView fill={frame.gradient} style={[frame.style, { borderColor }, style]}>
      {bubble}
    </FilledView>
  ) : (
    bubble
  );
}

const useStyles = defineStyles((colors) => ({
  bubble: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm, borderRadius: radii.lg },
  // Separates the frame from a fill of a similar hue.
  insideGradient: { borderWidth: 1.5, borderColor: colors.screen },
}));
