import { AppState } from 'react-native';
import type { DeviceClock } from '../services/device/clock';

export function createSystemClock(): DeviceClock {
  let stateChangeCount = 0;
  AppState.addEventListener('change', () => (stateChangeCount += 1));
  return {
    now: () => Date.now(),
    getMonotonicTime: () => performance.now(),
    getAwakePeriodId: () => (AppState.currentState === 'active' ? stateChangeCount : null),
  };
}
