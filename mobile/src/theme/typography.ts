import type { TextStyle } from 'react-native';

export const fontFamilies = {
  medium: 'PlusJakartaSans_500Medium',
  bold: 'PlusJakartaSans_700Bold',
  extraBold: 'PlusJakartaSans_800ExtraBold',
} as const;

function createTextStyle(fontFamily: string, fontSize: number, lineHeight: number): TextStyle {
  return { fontFamily, fontSize, lineHeight, fontVariant: ['tabular-nums'] };
}

export const textVariants = {
  /** Timers and the keypad's value. */
  display: createTextStyle(fontFamilies.extraBold, 32, 40),
  /** Tab titles and hero cards. */
  title: createTextStyle(fontFamilies.extraBold, 26, 33),
  heading: createTextStyle(fontFamilies.bold, 18, 24),
  body: createTextStyle(fontFamilies.medium, 15, 21),
  bodyBold: createTextStyle(fontFamilies.bold, 15, 21),
  caption: createTextStyle(fontFamilies.medium, 13, 18),
  captionBold: createTextStyle(fontFamilies.bold, 13, 18),
  small: createTextStyle(fontFamilies.medium, 11, 15),
  smallBold: createTextStyle(fontFamilies.bold, 11, 15),
  /** The upper-case line above a card's title, and column headers. */
  overline: {
    ...createTextStyle(fontFamilies.bold, 11, 15),
    letterSpacing: 1.1,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textVariants;
