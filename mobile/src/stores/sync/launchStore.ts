import { createStore } from 'zustand/vanilla';

/** `isLaunching` lasts until the first screen is painted and the schemas of the API are built. */
const launchStore = createStore(() => ({ isLaunching: false }));

export const beginLaunch = (): void => launchStore.setState({ isLaunching: true });
export const endLaunch = (): void => launchStore.setState({ isLaunching: false });

/** Runs `task` once `minDelayMs` has passed and the launch has ended. Returns a function that cancels it. */
export function runAfterLaunch(task: () => void, minDelayMs = 0): () => void {
  let unsubscribe: (() => void) | undefined;
  let timeout = setTimeout(runUnlessLaunching, minDelayMs);
  function runUnlessLaunching(): void {
    if (!launchStore.getState().isLaunching) return task();
    unsubscribe = launchStore.subscribe(() => {
      unsubscribe?.();
      timeout = setTimeout(runUnlessLaunching);
    });
  }
  return () => {
    unsubscribe?.();
    clearTimeout(timeout);
  };
}
