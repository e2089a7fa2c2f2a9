import type { QueryFilters, QueryKey } from '@tanstack/react-query';
import { getSession } from '../account/accountSession';

/** Refetches the mounted queries under `queryKey`, or all of them. */
export function restartQueries(queryKey?: QueryKey): void {
  const { queryClient } = getSession();
  // The working set is refreshed by the bootstrap, and by its own events.
  const filters: QueryFilters = { queryKey, predicate: ({ meta }) => !meta?.isWorkingSet };
  // Invalidation alone joins a first fetch that is in flight, whose response may predate the change.
  void queryClient.cancelQueries(filters).then(() => queryClient.invalidateQueries(filters));
}

/** Refetches the mounted queries whose key starts with the path of one of `routes`. */
export function invalidateRoutes(...routes: { path: string }[]): void {
  for (const { path } of routes) restartQueries([path]);
}
