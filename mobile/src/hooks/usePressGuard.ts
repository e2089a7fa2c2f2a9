import { ApiError } from '@rackmates/core/models/errors';
import { useRef, useState } from 'react';
import { NetworkError } from '../services/networkError';
import { showErrorToast } from '../stores/toastStore';

const DOUBLE_TAP_INTERVAL_MS = 300;

/** A returned promise keeps the control busy, and its rejection is shown as a toast. */
export type PressHandler = () => unknown;

interface PressGuard {
  handlePress: () => void;
  isPending: boolean;
}

/** Ignores the second tap of a double tap, unless `isRepeatable`, and any tap while `onPress` is pending. */
export function usePressGuard(onPress: PressHandler | undefined, isRepeatable = false): PressGuard {
  const lastPressTime = useRef(-Infinity);
  const [isPending, setIsPending] = useState(false);

  function handlePress(): void {
    const pressTime = performance.now();
    const isDoubleTap = pressTime - lastPressTime.current < DOUBLE_TAP_INTERVAL_MS;
    if (isPending || (isDoubleTap && !isRepeatable)) return;
    lastPressTime.current = pressTime;
    const result = onPress?.();
    if (!(result instanceof Promise)) return;
    setIsPending(true);
    result
      .catch((error: unknown) => {
        if (!(error instanceof ApiError || error instanceof NetworkError)) console.error(error);
        showErrorToast(error);
      })
      .finally(() => setIsPending(false));
  }

  return { handlePress, isPending };
}
