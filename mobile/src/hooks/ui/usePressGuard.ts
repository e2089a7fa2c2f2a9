import { useLayoutEffect, useRef, useState } from 'react';
import type { GestureResponderEvent } from 'react-native';
import { logUnexpectedError } from '../../services/requestErrors';
import {
  blockTapArea,
  DOUBLE_TAP_INTERVAL_MS,
  isDragActive,
  setLatestTap,
  type TapArea,
} from '../../stores/overlays/tapStore';
import { showErrorToast } from '../../stores/overlays/toastStore';

const DOUBLE_TAP_RADIUS = 32;
const UNSETTLED = Symbol('unsettled');

/** A returned promise keeps the control busy, and its rejection is shown as a toast. */
export type PressHandler = () => unknown;

export interface PressGuardOptions {
  /** Every tap acts, as on a keypad or stepper. */
  isRepeatable?: boolean;
}

interface PressGuard {
  handlePress: (event: GestureResponderEvent) => void;
  isPending: boolean;
}

interface Press {
  time: number;
  area: TapArea | null;
}

/** Stays inside the control, so that a quick tap on its neighbour acts. */
function getTapArea({
  nativeEvent,
  currentTarget,
}: Partial<GestureResponderEvent>): TapArea | null {
  // A press by keyboard or screen reader has no position.
  if (!nativeEvent?.pageX || !currentTarget || typeof currentTarget === 'number') return null;
  const { pageX, pageY } = nativeEvent;
  const bounds = currentTarget.getBoundingClientRect();
  return {
    left: Math.max(bounds.left, pageX - DOUBLE_TAP_RADIUS),
    top: Math.max(bounds.top, pageY - DOUBLE_TAP_RADIUS),
    right: Math.min(bounds.right, pageX + DOUBLE_TAP_RADIUS),
    bottom: Math.min(bounds.bottom, pageY + DOUBLE_TAP_RADIUS),
  };
}

/** An async handler that had nothing to wait for is never pending, which spares two renders. */
async function trackResult(
  result: Promise<unknown>,
  setIsPending: (isPending: boolean) => void,
): Promise<void> {
  try {
    if ((await Promise.race([result, Promise.resolve(UNSETTLED)])) !== UNSETTLED) return;
    setIsPending(true);
    await result.finally(() => setIsPending(false));
  } catch (error) {
    logUnexpectedError(error);
    showErrorToast(error);
  }
}

/**
 * Ignores any tap while `onPress` is pending. The second tap of a double tap reaches nothing that the
 * first revealed, and reaches the control itself only if `isRepeatable`.
 */
export function usePressGuard(
  onPress: PressHandler | undefined,
  { isRepeatable }: PressGuardOptions = {},
): PressGuard {
  const latestPress = useRef<Press>({ time: Infinity, area: null });
  const [isPending, setIsPending] = useState(false);
  // A repeatable control can be removed by its own tap.
  useLayoutEffect(() => () => blockTapArea(latestPress.current.area), []);

  function handlePress(event: Partial<GestureResponderEvent> = {}): void {
    // The time of the touch itself, since the first tap's work can delay the handling of the second.
    const time = event.timeStamp || performance.now();
    // Touches and screen reader actions can be stamped by different clocks.
    const isDoubleTap = Math.abs(time - latestPress.current.time) < DOUBLE_TAP_INTERVAL_MS;
    if (isPending || isDragActive() || (isDoubleTap && !isRepeatable)) return;
    latestPress.current = { time, area: getTapArea(event) };
    setLatestTap(latestPress.current.area, !isRepeatable);
    const result = onPress?.();
    if (result instanceof Promise) void trackResult(result, setIsPending);
  }

  return { handlePress, isPending };
}
