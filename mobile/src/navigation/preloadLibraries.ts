const LOAD_INTERVAL_MS = 100;

/** In the order in which a lifter needs them: the set table, the tick, the keypad, then the rest. */
const LIBRARY_LOADERS: (() => unknown)[] = [
  (): unknown => require('@shopify/flash-list'),
  (): unknown => require('expo-haptics'),
  (): unknown => require('react-native-reanimated'),
  (): unknown => require('react-native-gesture-handler'),
  (): unknown => require('@gorhom/bottom-sheet'),
  (): unknown => require('react-native-svg'),
  (): unknown => require('react-hook-form'),
];

/**
 * Evaluates the libraries that the first screen does not use, one per task, so that neither
 * start-up nor a later tap pays for them. Returns a function that cancels the remaining ones.
 */
export function preloadLibraries(): () => void {
  let timeout: ReturnType<typeof setTimeout>;
  function scheduleLoad(index: number): void {
    timeout = setTimeout(() => {
      LIBRARY_LOADERS[index]?.();
      if (index + 1 < LIBRARY_LOADERS.length) scheduleLoad(index + 1);
    }, LOAD_INTERVAL_MS);
  }
  scheduleLoad(0);
  return () => clearTimeout(timeout);
}
