import { SECOND_MS } from '@rackmates/core/rules/calendar';
import dayjs from 'dayjs';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { getNow } from '../services/appServices';

const POLL_INTERVAL_MS = 5 * SECOND_MS;

function subscribeToClock(onTick: () => void): () => void {
  const interval = setInterval(onTick, POLL_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', onTick);
  return () => {
    clearInterval(interval);
    subscription.remove();
  };
}

/** Returns the device's date as `YYYY-MM-DD`, and re-renders the caller only when it changes. */
export function useLocalDate(): string {
  return useSyncExternalStore(subscribeToClock, () => dayjs(getNow()).format('YYYY-MM-DD'));
}
