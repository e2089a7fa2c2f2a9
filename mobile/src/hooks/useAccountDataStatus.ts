import { useBootstrapFailureStore, useBootstrapStore } from '../stores/bootstrapStore';
import { useIsOffline } from '../stores/connectionStore';

/** Until a device's first download, an empty store says nothing about the account. */
export function useAccountDataStatus(): 'loaded' | 'loading' | 'unreachable' | 'failed' {
  const hasLoaded = useBootstrapStore((state) => state.hasLoaded);
  const hasFailed = useBootstrapFailureStore((state) => state.hasFailed);
  const isOffline = useIsOffline();
  if (hasLoaded) return 'loaded';
  if (isOffline) return 'unreachable';
  return hasFailed ? 'failed' : 'loading';
}
