import { useEffect, useRef, type ComponentRef, type RefObject } from 'react';
import { Keyboard, TextInput, type ScrollView } from 'react-native';
import { spacing } from '../../theme';

/** Leaves room for the hint or error below a field. */
const INPUT_MARGIN = spacing.xxl;

type ScrollViewElement = ComponentRef<typeof ScrollView>;

function scrollToFocusedInput(scrollView: ScrollViewElement | null): void {
  const input = TextInput.State.currentlyFocusedInput();
  if (!input || !scrollView?.contains(input)) return;
  const hiddenHeight =
    input.getBoundingClientRect().bottom + INPUT_MARGIN - scrollView.getBoundingClientRect().bottom;
  if (hiddenHeight > 0) scrollView.scrollTo({ y: scrollView.scrollTop + hiddenHeight });
}

/** Returns the ref of a scroll view. iOS does not follow the focused input when the keyboard shrinks one. */
export function useFocusedInputScroll(): RefObject<ScrollViewElement | null> {
  const scrollViewRef = useRef<ScrollViewElement>(null);
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      scrollToFocusedInput(scrollViewRef.current),
    );
    return () => subscription.remove();
  }, []);
  return scrollViewRef;
}
