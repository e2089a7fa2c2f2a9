import { AppState, type AppStateStatus } from 'react-native';
import type { Unsubscribe } from './emitter';

export function isAppInBackground(): boolean {
  return AppState.currentState === 'background';
}

export function subscribeToAppState(listener: (state: AppStateStatus) => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}
