import { MINUTE_MS } from '@rackmates/core/rules/calendar';
import { useSyncExternalStore } from 'react';
import { getNow } from '../../services/appServices';
import { subscribeToClock } from './useLocalDate';

const skipSubscription = () => (): void => undefined;

/** Returns the start of the current minute. Unless `isEnabled`, it returns 0 and runs no timer. */
export function useCurrentMinute(isEnabled = true): number {
  return useSyncExternalStore(isEnabled ? subscribeToClock : skipSubscription, () =>
    isEnabled ? Math.floor(getNow() / MINUTE_MS) * MINUTE_MS : 0,
  );
}
