import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, type GestureResponderEvent } from 'react-native';
import { usePressGuard, type PressGuardOptions } from '../../hooks/ui/usePressGuard';
import { PressRepeater } from './PressRepeater';
import { Text, type TextProps } from './Text';

interface TextButtonProps extends Omit<TextProps, 'onPress'>, PressGuardOptions {
  onPress: () => void;
  /** `onPress` repeats while the button is held. */
  repeatsWhileHeld?: boolean;
  pressedStyle?: TextProps['style'];
}

/** A scroll that starts on the button within this time neither highlights nor renders it. */
const PRESS_DELAY_MS = 50;

const acceptTouch = (): boolean => true;

/**
 * A button that is a single text view, for tables of many controls: it is much cheaper to mount
 * than a `Touchable` around a `Text`. Its line height and padding must centre the text.
 */
export function TextButton({
  onPress,
  isRepeatable,
  repeatsWhileHeld,
  pressedStyle = styles.pressed,
  style,
  children,
  ...props
}: TextButtonProps): ReactElement {
  const { handlePress } = usePressGuard(onPress, { isRepeatable });
  const [isPressed, setIsPressed] = useState(false);
  const hasRepeated = useRef(false);
  const pressTimeout = useRef<ReturnType<typeof setTimeout>>(undefined);

  function startTouch(): void {
    hasRepeated.current = false;
    pressTimeout.current = setTimeout(() => setIsPressed(true), PRESS_DELAY_MS);
  }

  function endTouch(): void {
    clearTimeout(pressTimeout.current);
    setIsPressed(false);
  }

  function cancelTouch(): void {
    hasRepeated.current = false;
    endTouch();
  }

  function repeatPress(): void {
    hasRepeated.current = true;
    onPress();
  }

  function completePress(event: GestureResponderEvent): void {
    if (!hasRepeated.current) handlePress(event);
    hasRepeated.current = false;
  }

  return (
    <Text
      role="button"
      suppressHighlighting
      {...props}
      onStartShouldSetResponder={acceptTouch}
      onResponderGrant={startTouch}
      onResponderTerminate={cancelTouch}
      onResponderRelease={endTouch}
      onPress={completePress}
      style={[styles.button, style, isPressed && pressedStyle]}
    >
      {children}
      {isPressed && repeatsWhileHeld && <PressRepeater onRepeat={repeatPress} />}
    </Text>
  );
}

const styles = StyleSheet.create({
  button: { textAlign: 'center', userSelect: 'none', cursor: 'pointer' },
  pressed: { opacity: 0.7 },
});
