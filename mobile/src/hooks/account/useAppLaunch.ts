import * as SplashScreen from 'expo-splash-screen';
import { useCallback, useEffect, useState } from 'react';
import { restoreAccount } from '../../actions/account/accountLifecycle';
import { installServices, type AppServices } from '../../services/appServices';
import { restoreAppearance } from '../../stores/settings/appearanceStore';
import { beginLaunch } from '../../stores/sync/launchStore';
import { loadFonts } from '../../theme/fonts';

type LaunchStatus = 'loading' | 'ready' | 'failed';

async function launchApp(services: AppServices): Promise<LaunchStatus> {
  installServices(services);
  beginLaunch();
  // Without its stored theme the app is still usable.
  const appearance = Promise.allSettled([loadFonts(), restoreAppearance()]);
  try {
    await services.clock.restoreOffset();
    await restoreAccount();
    return 'ready';
  } catch (error) {
    console.error(error);
    return 'failed';
  } finally {
    await appearance;
  }
}

/** Restores the account, its unfinished workout included, while the splash screen is shown. */
export function useAppLaunch(services: AppServices): {
  status: LaunchStatus;
  retryLaunch: () => Promise<void>;
} {
  const [status, setStatus] = useState<LaunchStatus>('loading');
  const runLaunch = useCallback(() => launchApp(services).then(setStatus), [services]);
  useEffect(() => void runLaunch(), [runLaunch]);
  useEffect(() => {
    if (status !== 'loading') SplashScreen.hide();
  }, [status]);
  return { status, retryLaunch: runLaunch };
}
