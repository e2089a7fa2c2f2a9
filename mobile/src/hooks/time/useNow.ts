import { useEffect, useState } from 'react';
import { getNow } from '../../services/appServices';
import { subscribeToAppState } from '../../utils/appState';

/** Re-renders the caller every `intervalMs`; call it in the smallest component that shows the time. */
export function useNow(intervalMs: number): number {
  const [now, setNow] = useState(getNow);
  useEffect(() => {
    const updateNow = (): void => setNow(getNow());
    const interval = setInterval(updateNow, intervalMs);
    const unsubscribe = subscribeToAppState(updateNow);
    return () => {
      clearInterval(interval);
      unsubscribe();
    };
  }, [intervalMs]);
  return now;
}
