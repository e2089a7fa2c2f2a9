import { memo, type ReactElement } from 'react';
import type { TextStyle } from 'react-native';
import { textVariants } from '../../theme';
import { Text } from '../ui';
import type { TextProps } from '../ui/Text';

interface CardTextProps extends TextProps {
  /** Fixes the size relative to the card. Without it, the text follows the system's text size. */
  scale: number | undefined;
}

export const CardText = memo(function CardText({
  scale,
  variant = 'body',
  style,
  ...props
}: CardTextProps): ReactElement {
  const { fontSize = 0, lineHeight = 0, letterSpacing = 0 }: TextStyle = textVariants[variant];
  const scaledStyle = scale !== undefined && {
    fontSize: fontSize * scale,
    lineHeight: lineHeight * scale,
    letterSpacing: letterSpacing * scale,
    fontVariant: [],
  };
  return (
    <Text
      allowFontScaling={!scaledStyle}
      {...props}
      variant={variant}
      style={[scaledStyle, style]}
    />
  );
});
