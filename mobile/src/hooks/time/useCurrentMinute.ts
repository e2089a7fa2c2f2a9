import { MINUTE_MS } from '@rackmates/core/rules/calendar';
import { useSyncExternalStore } from 'react';
import { getNow } from '../../services/appServices';
import { subscribeToClock } from './useLocalDate';

/** Returns the start of the current minute. */
export function useCurrentMinute(): number {
  return useSyncExternalStore(subscribeToClock, () => Math.floor(getNow() / MINUTE_MS) * MINUTE_MS);
}
