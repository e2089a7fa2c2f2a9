import type { ReactElement } from 'react';
import {
  Text as NativeText,
  StyleSheet,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import { defineStyles, textVariants, type ColorName, type TextVariant } from '../../theme';

export const MAX_FONT_SCALE = 1.6;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...props
}: TextProps): ReactElement {
  const colorStyles = useColorStyles();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[variantStyles[variant], colorStyles[color], align && alignStyles[align], style]}
    />
  );
}

export const variantStyles = StyleSheet.create(textVariants);
export const useColorStyles = defineStyles((colors) =>
  Object.fromEntries(
    Object.entries(colors).map(([name, color]): [string, TextStyle] => [name, { color }]),
  ),
);
const alignStyles = StyleSheet.create({
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});
