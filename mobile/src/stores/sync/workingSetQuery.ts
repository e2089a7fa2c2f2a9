import type { Bootstrap } from '@rackmates/core/models/bootstrap';
import type { Query } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { computeRetryDelayMs, computeServerDelayMs } from '../../services/backoff';
import type { GetSchema } from '../../services/storageFormat';
import type { Unsubscribe } from '../../utils/emitter';
import { getSession, type AccountSession } from '../account/accountSession';
import { onBootstrapRequest, useBootstrapStore } from './bootstrapStore';

interface WorkingSetDefinition<Data> {
  storageKey: string;
  getSchema: GetSchema<Data>;
  /** The data until the device's first download. */
  emptyData: Data;
  /** Without it, the data is fetched after each bootstrap. */
  selectFromBootstrap?: (bootstrap: Bootstrap) => Data;
  fetchData: () => Promise<Data>;
}

/** A query whose data is always at hand: restored from device storage, and refreshed by each bootstrap. */
export interface WorkingSetQuery<Data> {
  getData: () => Data;
  /** Applies what an event said. */
  updateData: (update: (data: Data) => Data) => void;
  /** Applies the response of a mutation to the account that sent it. */
  applyMutation: <Response>(
    response: Promise<Response>,
    update: (data: Data, response: Response) => Data,
  ) => Promise<Response>;
  /** Fetches the data, with retries, in place of any fetch in flight. */
  refetchData: () => void;
  subscribe: (listener: (data: Data, previousData: Data) => void) => Unsubscribe;
  followBootstraps: (session: AccountSession) => void;
}

export function defineWorkingSetQuery<Data>({
  storageKey,
  getSchema,
  emptyData,
  selectFromBootstrap,
  fetchData,
}: WorkingSetDefinition<Data>): WorkingSetQuery<Data> {
  const queriesBySession = new WeakMap<AccountSession, Query<Data>>();

  function getQuery(session = getSession()): Query<Data> {
    const { queryClient, storage } = session;
    let query = queriesBySession.get(session);
    if (query) return query;
    query = queryClient.getQueryCache().build<Data>(queryClient, {
      queryKey: [storageKey],
      queryFn: fetchData,
      initialData: storage.readValue(storageKey, getSchema) ?? emptyData,
      gcTime: Infinity,
      // Sign-out clears the cache, which ends the retries.
      retry: () => queryClient.getQueryState([storageKey]) !== undefined,
      retryDelay: (retryIndex, error) =>
        Math.max(computeRetryDelayMs(retryIndex + 1), computeServerDelayMs(error)),
      meta: { storageKey, isWorkingSet: true },
    });
    queriesBySession.set(session, query);
    return query;
  }

  const getData = (query = getQuery()): Data => query.state.data ?? emptyData;

  function refetchData(query = getQuery()): void {
    // It rejects only when it is cancelled.
    query.fetch(undefined, { cancelRefetch: true }).catch(() => undefined);
  }

  function updateData(update: (data: Data) => Data, query = getQuery()): void {
    const data = update(getData(query));
    if (data === getData(query)) return;
    query.setData(data, { manual: true });
    // The response in flight may predate this change.
    if (query.state.fetchStatus !== 'idle') refetchData(query);
  }

  return {
    getData: () => getData(),
    updateData,
    refetchData: () => refetchData(),
    async applyMutation(pendingResponse, update) {
      const query = getQuery();
      const response = await pendingResponse;
      updateData((data) => update(data, response), query);
      return response;
    },
    subscribe(listener) {
      const query = getQuery();
      let data = getData(query);
      return getSession()
        .queryClient.getQueryCache()
        .subscribe(() => {
          const previousData = data;
          data = getData(query);
          if (data !== previousData) listener(data, previousData);
        });
    },
    followBootstraps(session) {
      if (!selectFromBootstrap) return session.onBootstrap(() => refetchData());
      let stateAtRequest: unknown;
      session.onStop(onBootstrapRequest(() => (stateAtRequest = getQuery(session).state)));
      session.onBootstrap((bootstrap) => {
        const mayBeStale = getQuery(session).state !== stateAtRequest;
        if (!mayBeStale || !useBootstrapStore.getState().hasLoaded)
          updateData(() => selectFromBootstrap(bootstrap));
        if (mayBeStale) refetchData();
      });
    },
  };
}

/** Re-renders only when the result of `select` changes. */
export function useWorkingSet<Data, Selection>(
  query: WorkingSetQuery<Data>,
  select: (data: Data) => Selection,
): Selection {
  return useSyncExternalStore(query.subscribe, () => select(query.getData()));
}
