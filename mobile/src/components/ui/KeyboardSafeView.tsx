import { useState, type ReactElement } from 'react';
import { Keyboard, Platform, View, type KeyboardEvent, type ViewProps } from 'react-native';
import { create } from 'zustand';
import { layoutStyles } from '../../theme';

const HIDDEN_KEYBOARD_TOP = Infinity;
// Android reports the keyboard only after it has moved.
const EVENT_PHASE = Platform.OS === 'ios' ? 'Will' : 'Did';

const useKeyboardStore = create(() => ({ top: HIDDEN_KEYBOARD_TOP }));

function setKeyboardTop(top: number, event: KeyboardEvent): void {
  Keyboard.scheduleLayoutAnimation(event);
  useKeyboardStore.setState({ top });
}

// With "Prefer Cross-Fade Transitions", iOS reports a hidden keyboard at 0.
Keyboard.addListener(`keyboard${EVENT_PHASE}Show`, (event) =>
  setKeyboardTop(event.endCoordinates.screenY || HIDDEN_KEYBOARD_TOP, event),
);
Keyboard.addListener(`keyboard${EVENT_PHASE}Hide`, (event) =>
  setKeyboardTop(HIDDEN_KEYBOARD_TOP, event),
);

/** Returns `Infinity` while the keyboard is hidden. */
export const useKeyboardTop = (): number => useKeyboardStore(({ top }) => top);

/**
 * Fills a parent that starts at the top of the window, and keeps its children above the keyboard.
 * `KeyboardAvoidingView` misses a keyboard that is still open from the previous screen.
 */
export function KeyboardSafeView({
  style,
  children,
}: Pick<ViewProps, 'style' | 'children'>): ReactElement {
  const [bottom, setBottom] = useState(0);
  const paddingBottom = useKeyboardStore(({ top }) => Math.max(0, bottom - top));
  return (
    <View
      onLayout={({ nativeEvent: { layout } }) => setBottom(layout.y + layout.height)}
      style={[layoutStyles.fill, style, { paddingBottom }]}
    >
      {children}
    </View>
  );
}
