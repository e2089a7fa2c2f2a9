import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary, ErrorState, OverlayHost } from './src/components/ui';
import { useAppLaunch } from './src/hooks/account/useAppLaunch';
import { RootNavigator } from './src/navigation/navigators/RootNavigator';
import type { AppServices } from './src/services/appServices';
import { colors } from './src/theme';

export function App({ services }: { services: AppServices }): ReactElement {
  const { status, retryLaunch } = useAppLaunch(services);
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics} style={styles.app}>
      <StatusBar style="light" />
      <ErrorBoundary>
        {status === 'failed' && <ErrorState error={null} onRetry={retryLaunch} />}
        {status === 'ready' && (
          <OverlayHost>
            <RootNavigator />
          </OverlayHost>
        )}
      </ErrorBoundary>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({ app: { backgroundColor: colors.screen, overflow: 'hidden' } });
