import { create } from 'zustand';

/** `isLaunching` lasts until the first screen is painted and the schemas of the API are built. */
export const useLaunchStore = create(() => ({ isLaunching: false }));

/** Runs `task` once `minDelayMs` has passed and the launch has ended. Returns a function that cancels it. */
export function runAfterLaunch(task: () => void, minDelayMs = 0): () => void {
  let unsubscribe: (() => void) | undefined;
  let timeout = setTimeout(runUnlessLaunching, minDelayMs);
  function runUnlessLaunching(): void {
    if (!useLaunchStore.getState().isLaunching) return task();
    unsubscribe = useLaunchStore.subscribe(() => {
      unsubscribe?.();
      timeout = setTimeout(runUnlessLaunching);
    });
  }
  return () => {
    unsubscribe?.();
    clearTimeout(timeout);
  };
}
