import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, Text, type TextStyle } from 'react-native';
import { sizes, type ColorName } from '../../theme';
import { useColorStyles } from './Text';

export type IconName = ComponentProps<typeof MaterialIcons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

const stylesBySize: Record<number, TextStyle> = {};

export function getGlyph(name: IconName): string {
  return String.fromCodePoint(Number(MaterialIcons.glyphMap[name]));
}

export function getGlyphStyle(fontSize: number): TextStyle {
  return (stylesBySize[fontSize] ??= StyleSheet.create({
    glyph: { fontFamily: MaterialIcons.getFontFamily(), fontSize, userSelect: 'none' },
  }).glyph);
}

/**
 * Decorative: the enclosing control carries the label. The font is loaded at launch, so the glyph is
 * plain text, without the font check that the icon set's own component makes on every mount.
 */
export function Icon({ name, size = sizes.icon, color = 'text' }: IconProps): ReactElement {
  const colorStyles = useColorStyles();
  return (
    <Text aria-hidden allowFontScaling={false} style={[getGlyphStyle(size), colorStyles[color]]}>
      {getGlyph(name)}
    </Text>
  );
}
