import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { getNow } from '../services/appServices';

/** Re-renders the caller every `intervalMs`; call it in the smallest component that shows the time. */
export function useNow(intervalMs: number): number {
  const [now, setNow] = useState(getNow);
  useEffect(() => {
    const updateNow = (): void => setNow(getNow());
    const interval = setInterval(updateNow, intervalMs);
    const subscription = AppState.addEventListener('change', updateNow);
    return () => {
      clearInterval(interval);
      subscription.remove();
    };
  }, [intervalMs]);
  return now;
}
