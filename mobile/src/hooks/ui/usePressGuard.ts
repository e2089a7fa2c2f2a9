import { useRef, useState } from 'react';
import type { GestureResponderEvent } from 'react-native';
import { logUnexpectedError } from '../../services/requestErrors';
import { showErrorToast } from '../../stores/overlays/toastStore';

const DOUBLE_TAP_INTERVAL_MS = 300;
const DOUBLE_TAP_RADIUS = 16;

/** A returned promise keeps the control busy, and its rejection is shown as a toast. */
export type PressHandler = () => unknown;

export interface PressGuardOptions {
  /** Every tap acts, as on a keypad or stepper. */
  isRepeatable?: boolean;
  /**
   * For a control that changes data without asking. It ignores the rest of a double tap on another
   * control, such as the button of a sheet that covered it.
   */
  ignoresTapThrough?: boolean;
}

interface PressGuard {
  handlePress: (event: GestureResponderEvent) => void;
  isPending: boolean;
}

interface Press {
  time: number;
  x: number;
  y: number;
}

/** The latest accepted press on any control. */
let latestPress: Press | undefined;

function recordPress(press: Press): void {
  latestPress = press;
}

function isWithinDoubleTapInterval(press: Press, earlierPress: Press | undefined): boolean {
  // Touches and screen reader actions can be stamped by different clocks.
  return Math.abs(press.time - (earlierPress?.time ?? Infinity)) < DOUBLE_TAP_INTERVAL_MS;
}

function isTapThrough(press: Press, ownLatestPress: Press | undefined): boolean {
  const { x, y } = press;
  // A press by keyboard or screen reader has no position.
  if (!latestPress || latestPress === ownLatestPress || !x) return false;
  const distance = Math.hypot(x - latestPress.x, y - latestPress.y);
  return isWithinDoubleTapInterval(press, latestPress) && distance < DOUBLE_TAP_RADIUS;
}

/** Ignores the second tap of a double tap, unless `isRepeatable`, and any tap while `onPress` is pending. */
export function usePressGuard(
  onPress: PressHandler | undefined,
  { isRepeatable, ignoresTapThrough }: PressGuardOptions = {},
): PressGuard {
  const ownLatestPress = useRef<Press>(undefined);
  const [isPending, setIsPending] = useState(false);

  function handlePress(event?: Partial<GestureResponderEvent>): void {
    const { pageX: x = 0, pageY: y = 0 } = event?.nativeEvent ?? {};
    // The time of the touch itself, since the first tap's work can delay the handling of the second.
    const press = { time: event?.timeStamp || performance.now(), x, y };
    const isDoubleTap = isWithinDoubleTapInterval(press, ownLatestPress.current);
    if (isPending || (isDoubleTap && !isRepeatable)) return;
    if (ignoresTapThrough && isTapThrough(press, ownLatestPress.current)) return;
    ownLatestPress.current = press;
    recordPress(press);
    const result = onPress?.();
    if (!(result instanceof Promise)) return;
    setIsPending(true);
    result
      .catch((error: unknown) => {
        logUnexpectedError(error);
        showErrorToast(error);
      })
      .finally(() => setIsPending(false));
  }

  return { handlePress, isPending };
}
