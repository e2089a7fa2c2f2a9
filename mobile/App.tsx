import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary, ErrorState, OverlayHost } from './src/components/ui';
import { useAppLaunch } from './src/hooks/useAppLaunch';
import { RootNavigator } from './src/navigation/RootNavigator';
import type { AppServices } from './src/services/appServices';
import { queryClient } from './src/services/queryClient';
import { colors } from './src/theme';

export function App({ services }: { services: AppServices }): ReactElement {
  const { status, retryLaunch } = useAppLaunch(services);
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics} style={styles.app}>
      <StatusBar style="light" />
      <ErrorBoundary>
        {status === 'failed' && <ErrorState error={null} onRetry={retryLaunch} />}
        {status === 'ready' && (
          <QueryClientProvider client={queryClient}>
            <OverlayHost>
              <RootNavigator />
            </OverlayHost>
          </QueryClientProvider>
        )}
      </ErrorBoundary>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({ app: { backgroundColor: colors.screen, overflow: 'hidden' } });
