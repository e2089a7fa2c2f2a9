import { ApiError } from '@rackmates/core/models/errors';
import {
  hashKey,
  QueryClient,
  type QueryCacheNotifyEvent,
  type QueryKey,
} from '@tanstack/react-query';
import type { AccountStorage } from './accountStorage';
import { computeServerDelayMs, shouldRetryBusyRequest } from './backoff';

const ROUTE_KEY_PREFIX = 'query:';
/** Start-up reads every stored value, so the responses that stay readable offline are bounded. */
const MAX_STORED_RESPONSES = 40;
const MAX_STORED_RESPONSE_LENGTH = 48_000;

interface QueryPersistence extends Record<string, unknown> {
  /** The query's data is written here whenever it changes. */
  storageKey: string;
  /** Always held, so never evicted. */
  isWorkingSet?: true;
  /** Returns the part of the data to store; by default all of it. */
  selectStoredValue?: (data: never) => unknown;
}

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: QueryPersistence;
  }
}

export const getRouteStorageKey = (queryKey: QueryKey): string =>
  ROUTE_KEY_PREFIX + hashKey(queryKey);

/** Keeps the responses that were updated last; one from before this start of the app counts as oldest. */
function evictResponses(queryClient: QueryClient, storage: AccountStorage): void {
  const updateTimes = new Map(
    queryClient
      .getQueryCache()
      .getAll()
      .map(({ meta, state }) => [meta?.storageKey, state.dataUpdatedAt]),
  );
  storage
    .listKeys(ROUTE_KEY_PREFIX)
    .sort((left, right) => (updateTimes.get(left) ?? 0) - (updateTimes.get(right) ?? 0))
    .slice(0, -MAX_STORED_RESPONSES)
    .forEach((key) => void storage.removeValue(key));
}

const isAccessRefusal = (error: unknown): boolean =>
  error instanceof ApiError && (error.code === 'not_found' || error.code === 'forbidden');

function persistUpdate(
  queryClient: QueryClient,
  storage: AccountStorage,
  event: QueryCacheNotifyEvent,
): void {
  if (event.type !== 'updated' || !event.query.meta) return;
  const { action } = event;
  const { storageKey, isWorkingSet, selectStoredValue } = event.query.meta;
  if (action.type === 'error' && isAccessRefusal(action.error))
    void storage.removeValue(storageKey);
  if (action.type !== 'success') return;
  const data = action.data as never;
  const value = selectStoredValue ? selectStoredValue(data) : data;
  if (isWorkingSet) return void storage.writeValue(storageKey, value);
  if (JSON.stringify(value).length > MAX_STORED_RESPONSE_LENGTH)
    return void storage.removeValue(storageKey);
  void storage.writeValue(storageKey, value);
  evictResponses(queryClient, storage);
}

/** One account's shared data. A failed read shows its retry state at once, unless the server is busy. */
export function createQueryClient(storage: AccountStorage): {
  queryClient: QueryClient;
  stopQueries: () => void;
} {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: shouldRetryBusyRequest,
        retryDelay: (_, error) => computeServerDelayMs(error),
      },
      mutations: { networkMode: 'always' },
    },
  });
  const unsubscribe = queryClient
    .getQueryCache()
    .subscribe((event) => persistUpdate(queryClient, storage, event));
  return {
    queryClient,
    stopQueries() {
      unsubscribe();
      queryClient.clear();
    },
  };
}
