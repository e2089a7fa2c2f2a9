import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getErrorMessage } from '../../services/errorMessages';
import { NetworkError } from '../../services/networkError';
import { sizes, spacing } from '../../theme';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Spinner } from './Spinner';

export function LoadingState(): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.loading}>
      <Spinner size="large" color="accent" />
    </View>
  );
}

interface ErrorStateProps {
  error: unknown;
  onRetry: () => unknown;
}

export function ErrorState({ error, onRetry }: ErrorStateProps): ReactElement {
  const isOffline = error instanceof NetworkError;
  return (
    <EmptyState
      icon={isOffline ? 'cloud-off' : 'error-outline'}
      title={isOffline ? "You're offline" : "Couldn't load this"}
      message={getErrorMessage(error)}
    >
      <Button label="Try again" variant="secondary" onPress={onRetry} />
    </EmptyState>
  );
}

interface QueryStateProps<Data> {
  query: { data: Data | undefined; error: unknown; refetch: () => unknown };
  children: (data: Data) => ReactNode;
}

/** Renders a query's loading, offline and error states. Cached data stays while offline, but not after an `ApiError`. */
export function QueryState<Data>({
  query: { data, error, refetch },
  children,
}: QueryStateProps<Data>): ReactNode {
  if (data !== undefined && (!error || error instanceof NetworkError)) return children(data);
  return error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />;
}

const styles = StyleSheet.create({
  loading: { flexGrow: 1, justifyContent: 'center', minHeight: sizes.avatar + 2 * spacing.xxl },
});
