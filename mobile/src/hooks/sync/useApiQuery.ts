import type { RouteDefinition, RouteInput, RouteResponse } from '@rackmates/core/models/api';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { z } from 'zod';
import { getServices } from '../../services/appServices';
import { getRouteStorageKey } from '../../services/queryClient';
import { getSession } from '../../stores/account/accountSession';

interface ApiQueryOptions {
  isEnabled?: boolean;
  /** `false` drops the response with its last reader. A stored message would outlive its edit or deletion. */
  isStored?: boolean;
}

/** Reads a route under the key `[route.path, input]`. The stored response shows at once, offline too. */
export function useApiQuery<Route extends RouteDefinition>(
  route: Route,
  input: RouteInput<Route>,
  { isEnabled = true, isStored = true }: ApiQueryOptions = {},
): UseQueryResult<RouteResponse<Route>> {
  const { queryClient, storage } = getSession();
  const queryKey = [route.path, input];
  const storageKey = getRouteStorageKey(queryKey);
  return useQuery(
    {
      queryKey,
      queryFn: () => getServices().apiClient.callRoute(route, ...([input] as never)),
      enabled: isEnabled,
      initialData: () =>
        storage.readValue(storageKey, () => route.response as z.ZodType<RouteResponse<Route>>),
      initialDataUpdatedAt: 0,
      ...(isStored ? { meta: { storageKey } } : { gcTime: 0 }),
    },
    queryClient,
  );
}
