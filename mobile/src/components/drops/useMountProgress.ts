import { useEffect } from 'react';
import {
  useSharedValue,
  withTiming,
  type EasingFunction,
  type SharedValue,
} from 'react-native-reanimated';

/** Animates from 0 to 1 after mounting. With reduced motion it jumps to 1. */
export function useMountProgress(durationMs: number, easing: EasingFunction): SharedValue<number> {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, { duration: durationMs, easing }));
  }, [progress, durationMs, easing]);
  return progress;
}
