import { useLayoutEffect, useRef, useState, type RefObject } from 'react';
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
/** An action that settles sooner causes no render of its control. */
const PENDING_DELAY_MS = 100;

/** A returned promise keeps the control busy, and its rejection is shown as a toast. */
export type PressHandler = () => unknown;

export interface PressGuardOptions {
  /** Every tap acts, as on a keypad or stepper. */
  isRepeatable?: boolean;
  /** The tap's render puts nothing new under the finger, so it mounts no `DoubleTapBlocker`. */
  skipsTapBlocker?: boolean;
}

interface PressGuard {
  handlePress: (event: GestureResponderEvent) => void;
  isPending: boolean;
}

export interface Press {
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

/**
 * Records the press and returns whether it acts. The second tap of a double tap reaches nothing that
 * the first revealed, and reaches the control itself only if `isRepeatable`.
 */
export function acceptPress(
  latestPress: RefObject<Press | null>,
  event: Partial<GestureResponderEvent> = {},
  { isRepeatable, skipsTapBlocker }: PressGuardOptions,
): boolean {
  // The time of the touch itself, since the first tap's work can delay the handling of the second.
  const time = event.timeStamp || performance.now();
  // Touches and screen reader actions can be stamped by different clocks.
  const intervalMs = Math.abs(time - (latestPress.current?.time ?? Infinity));
  if (isDragActive() || (intervalMs < DOUBLE_TAP_INTERVAL_MS && !isRepeatable)) return false;
  latestPress.current = { time, area: getTapArea(event) };
  setLatestTap(latestPress.current.area, !isRepeatable && !skipsTapBlocker);
  return true;
}

/** Applies `acceptPress`, and ignores any tap while `onPress` is pending. */
export function usePressGuard(
  onPress: PressHandler | undefined,
  options: PressGuardOptions = {},
): PressGuard {
  const latestPress = useRef<Press>(null);
  const isPendingRef = useRef(false);
  const [isPending, setIsPending] = useState(false);
  // A repeatable control can be removed by its own tap.
  useLayoutEffect(() => () => blockTapArea(latestPress.current?.area ?? null), []);

  async function trackResult(result: Promise<unknown>): Promise<void> {
    isPendingRef.current = true;
    const timeout = setTimeout(() => setIsPending(true), PENDING_DELAY_MS);
    try {
      await result;
    } catch (error) {
      logUnexpectedError(error);
      showErrorToast(error);
    } finally {
      clearTimeout(timeout);
      isPendingRef.current = false;
      setIsPending(false);
    }
  }

  function handlePress(event: GestureResponderEvent): void {
    if (isPendingRef.current || !acceptPress(latestPress, event, options)) return;
    const result = onPress?.();
    if (result instanceof Promise) void trackResult(result);
  }

  return { handlePress, isPending };
}
