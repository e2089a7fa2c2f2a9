import { useEffect } from 'react';

const LOAD_INTERVAL_MS = 200;

const MODULE_LOADERS = [
  (): unknown => require('react-native-svg'),
  (): unknown => require('react-native-reanimated'),
  (): unknown => require('react-native-gesture-handler'),
  (): unknown => require('@gorhom/bottom-sheet'),
];

/**
 * Metro evaluates a module on first use, which would delay the first tap on a number. Each library
 * is evaluated in its own task, so that a tick can run between two of them.
 */
export function useKeypadPreload(): void {
  useEffect(() => {
    const timeouts = MODULE_LOADERS.map((loadModule, index) =>
      setTimeout(loadModule, (index + 1) * LOAD_INTERVAL_MS),
    );
    return () => timeouts.forEach((timeout) => clearTimeout(timeout));
  }, []);
}
