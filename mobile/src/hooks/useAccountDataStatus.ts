import { useBootstrapStore } from '../stores/bootstrapStore';
import { useIsOffline } from '../stores/connectionStore';

/** Until a device's first download, an empty store says nothing about the account. */
export function useAccountDataStatus(): 'loaded' | 'loading' | 'unreachable' {
  const hasLoaded = useBootstrapStore((state) => state.hasLoaded);
  const isOffline = useIsOffline();
  if (hasLoaded) return 'loaded';
  return isOffline ? 'unreachable' : 'loading';
}
