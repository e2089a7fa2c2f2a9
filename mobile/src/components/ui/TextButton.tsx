import { use, useRef, useState, type ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type GestureResponderEvent } from 'react-native';
import { acceptPress, type Press, type PressGuardOptions } from '../../hooks/ui/usePressGuard';
import { PressRepeater } from './PressRepeater';
import { MAX_FONT_SCALE, useColorStyles, variantStyles, type TextProps } from './Text';
import { IsVoiceOverOnContext, VoiceOverButton } from './VoiceOverButton';

interface TextButtonProps extends Omit<TextProps, 'onPress' | 'align'>, PressGuardOptions {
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
 * than a `Touchable` around a `Text`. Its line height and padding must centre the text. Unlike a
 * `Touchable`, it tracks no promise, and with `isRepeatable` its own tap must not remove it.
 */
export function TextButton({
  onPress,
  isRepeatable,
  skipsTapBlocker,
  repeatsWhileHeld,
  variant = 'body',
  color = 'text',
  pressedStyle = styles.pressed,
  style,
  children,
  ...props
}: TextButtonProps): ReactElement {
  const colorStyles = useColorStyles();
  const isVoiceOverOn = use(IsVoiceOverOnContext);
  const latestPress = useRef<Press>(null);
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
    if (!hasRepeated.current && acceptPress(latestPress, event, { isRepeatable, skipsTapBlocker }))
      onPress();
    hasRepeated.current = false;
  }

  const textStyle = [
    variantStyles[variant],
    colorStyles[color],
    styles.button,
    style,
    isPressed && pressedStyle,
  ];
  const repeater = isPressed && repeatsWhileHeld && <PressRepeater onRepeat={repeatPress} />;
  if (isVoiceOverOn) {
    return (
      <VoiceOverButton
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        {...props}
        onPressIn={startTouch}
        onPressOut={endTouch}
        onPress={completePress}
        style={textStyle}
      >
        {children}
        {repeater}
      </VoiceOverButton>
    );
  }
  return (
    <NativeText
      role="button"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      suppressHighlighting
      {...props}
      onStartShouldSetResponder={acceptTouch}
      onResponderGrant={startTouch}
      onResponderTerminate={cancelTouch}
      onResponderRelease={endTouch}
      onPress={completePress}
      style={textStyle}
    >
      {children}
      {repeater}
    </NativeText>
  );
}

const styles = StyleSheet.create({
  button: { textAlign: 'center', userSelect: 'none', cursor: 'pointer' },
  pressed: { opacity: 0.7 },
});
