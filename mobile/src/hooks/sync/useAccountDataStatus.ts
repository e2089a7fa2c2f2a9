import { useBootstrapFailureStore, useBootstrapStore } from '../../stores/sync/bootstrapStore';
import { useIsOffline } from '../../stores/sync/connectionStore';

/** Until a device's first download, an empty store does not imply an empty account. */
export function useAccountDataStatus(): 'loaded' | 'loading' | 'offline' | 'failed' {
  const hasLoaded = useBootstrapStore((state) => state.hasLoaded);
  const hasFailed = useBootstrapFailureStore((state) => state.hasFailed);
  const isOffline = useIsOffline();
  if (hasLoaded) return 'loaded';
  if (isOffline) return 'offline';
  return hasFailed ? 'failed' : 'loading';
}
