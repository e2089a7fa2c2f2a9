import { usePreloadStore } from '../../stores/overlays/preloadStore';

/** Leaves time for the deferred content of the first screen. */
const START_DELAY_MS = 300;
/** Short enough that a tap during the preload is answered in the next frame. */
const TIME_SLICE_MS = 8;

/** In the order in which a lifter needs them: the set table, the tick, the keypad, then the rest. */
const LIBRARY_LOADERS: (() => unknown)[] = [
  (): unknown => require('@shopify/flash-list'),
  (): unknown => require('expo-haptics'),
  (): unknown => require('react-native-reanimated'),
  (): unknown => require('react-native-gesture-handler'),
  (): unknown => require('@gorhom/bottom-sheet'),
  (): unknown => require('react-native-svg'),
  (): unknown => require('react-hook-form'),
  (): unknown => require('@hookform/resolvers/zod'),
  (): unknown => require('@rackmates/core/models/auth'),
];

/** With inline requires, a library evaluates the module of an export only when the export is read. */
function* readExports(): Generator<unknown> {
  for (const loadLibrary of LIBRARY_LOADERS) {
    const library = loadLibrary() as Record<string, unknown>;
    // The app uses no Legacy export of the gesture handler, and reading one logs a deprecation warning.
    for (const name of Object.keys(library)) if (!name.startsWith('Legacy')) yield library[name];
  }
}

/**
 * Evaluates the libraries that the first screen does not use, in time slices, so that neither
 * start-up nor a later tap pays for them. Returns a function that cancels the remaining work.
 */
export function preloadLibraries(): () => void {
  const remainingExports = readExports();
  let timeout = setTimeout(runTimeSlice, START_DELAY_MS);
  function runTimeSlice(): void {
    const deadline = performance.now() + TIME_SLICE_MS;
    while (performance.now() < deadline)
      if (remainingExports.next().done) return usePreloadStore.setState({ isComplete: true });
    timeout = setTimeout(runTimeSlice);
  }
  return () => clearTimeout(timeout);
}
