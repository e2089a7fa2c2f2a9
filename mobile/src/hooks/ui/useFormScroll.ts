import { useEffect, useRef, type ComponentRef, type RefObject } from 'react';
import { Keyboard, TextInput, type HostInstance, type ScrollView } from 'react-native';
import { useFieldErrorStore } from '../../stores/overlays/fieldErrorStore';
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

function scrollToFirstError(
  scrollView: ScrollViewElement | null,
  errorElements: readonly HostInstance[],
): void {
  const [errorBounds] = errorElements
    .filter((element) => scrollView?.contains(element))
    .map((element) => element.getBoundingClientRect())
    .sort((left, right) => left.top - right.top);
  if (!scrollView || !errorBounds) return;
  const { top, bottom } = scrollView.getBoundingClientRect();
  if (errorBounds.top >= top && errorBounds.bottom <= bottom) return;
  // Centred, since its field can be above or below it.
  scrollView.scrollTo({
    y: Math.max(0, scrollView.scrollTop + errorBounds.top - (top + bottom) / 2),
  });
}

/**
 * Returns the ref of a scroll view that brings field errors into view, and the focused input, which
 * iOS does not follow when the keyboard shrinks the view.
 */
export function useFormScroll(): RefObject<ScrollViewElement | null> {
  const scrollViewRef = useRef<ScrollViewElement>(null);
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      scrollToFocusedInput(scrollViewRef.current),
    );
    return () => subscription.remove();
  }, []);
  useEffect(
    () =>
      useFieldErrorStore.subscribe(({ elements, revealCount }, previous) => {
        if (revealCount !== previous.revealCount)
          scrollToFirstError(scrollViewRef.current, elements);
      }),
    [],
  );
  return scrollViewRef;
}
