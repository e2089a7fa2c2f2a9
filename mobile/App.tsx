import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useLayoutEffect, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary, ErrorState, OverlayHost } from './src/components/ui';
import { SheetRestBanner } from './src/components/workout/RestBanner';
import { useAppLaunch } from './src/hooks/account/useAppLaunch';
import { preloadLibraries } from './src/navigation/navigators/preloadLibraries';
import { RootNavigator } from './src/navigation/navigators/RootNavigator';
import type { AppServices } from './src/services/appServices';
import { reportAppTouch } from './src/services/device/timeouts';
import { useAppearanceStore } from './src/stores/settings/appearanceStore';
import { palettes, SchemeContext, setAppScheme, type Scheme } from './src/theme';

function useChosenScheme(): Scheme {
  const { appearance } = useAppearanceStore();
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  return appearance === 'system' ? systemScheme : appearance;
}

export function App({ services }: { services: AppServices }): ReactElement {
  const { status, retryLaunch } = useAppLaunch(services);
  useEffect(() => (status === 'ready' ? preloadLibraries() : undefined), [status]);
  const scheme = useChosenScheme();
  useLayoutEffect(() => setAppScheme(scheme), [scheme]);
  const backgroundColor = palettes[scheme].screen;
  useEffect(() => void setBackgroundColorAsync(backgroundColor), [backgroundColor]);
  return (
    <SchemeContext value={scheme}>
      <SafeAreaProvider
        initialMetrics={initialWindowMetrics}
        onTouchStart={reportAppTouch}
        style={{ backgroundColor, overflow: 'hidden' }}
      >
        <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
        <ErrorBoundary>
          {status === 'failed' && <ErrorState error={null} onRetry={retryLaunch} />}
          {status === 'ready' && (
            <OverlayHost>
              <RootNavigator />
            </OverlayHost>
          )}
          <SheetRestBanner />
        </ErrorBoundary>
      </SafeAreaProvider>
    </SchemeContext>
  );
}
