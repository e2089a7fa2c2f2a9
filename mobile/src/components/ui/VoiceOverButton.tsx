import { createContext, type ReactElement } from 'react';
import { Pressable, StyleSheet, Text, type TextProps } from 'react-native';

export const IsVoiceOverOnContext = createContext(false);

/**
 * Draws a `TextButton` as a text inside a pressable view. For a bare text, iOS announces no checked
 * state, keeps an outdated label until the text changes, and adds a second stop for the button role.
 */
export function VoiceOverButton({
  role = 'button',
  'aria-label': label,
  'aria-checked': isChecked,
  accessibilityHint,
  onPress,
  onPressIn,
  onPressOut,
  style,
  ...textProps
}: TextProps): ReactElement {
  const { color, fontFamily, fontSize, fontVariant, lineHeight, textAlign, ...viewStyle } =
    StyleSheet.flatten(style) ?? {};
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={isChecked}
      accessibilityHint={accessibilityHint}
      onPress={onPress}
      onPressIn={onPressIn}
      onPressOut={onPressOut}
      style={viewStyle}
    >
      <Text
        {...textProps}
        style={{ color, fontFamily, fontSize, fontVariant, lineHeight, textAlign }}
      />
    </Pressable>
  );
}
