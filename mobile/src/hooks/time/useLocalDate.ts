import { SECOND_MS } from '@rackmates/core/rules/calendar';
import dayjs from 'dayjs';
import { useSyncExternalStore } from 'react';
import { getNow } from '../../services/appServices';
import { subscribeToAppState } from '../../utils/appState';

const POLL_INTERVAL_MS = 5 * SECOND_MS;

export function subscribeToClock(onTick: () => void): () => void {
  const interval = setInterval(onTick, POLL_INTERVAL_MS);
  const unsubscribe = subscribeToAppState(onTick);
  return () => {
    clearInterval(interval);
    unsubscribe();
  };
}

/** Returns the device's date as `YYYY-MM-DD`, and re-renders the caller only when it changes. */
export function useLocalDate(): string {
  return useSyncExternalStore(subscribeToClock, () => dayjs(getNow()).format('YYYY-MM-DD'));
}
