import type { RouteDefinition, RouteInput, RouteResponse } from '@rackmates/core/models/api';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { getServices } from '../../services/appServices';
import { getSession } from '../../stores/account/accountSession';

/** Reads a route through react-query, under the key `[route.path, input]`. */
export function useApiQuery<Route extends RouteDefinition>(
  route: Route,
  input: RouteInput<Route>,
  { isEnabled = true }: { isEnabled?: boolean } = {},
): UseQueryResult<RouteResponse<Route>> {
  return useQuery(
    {
      queryKey: [route.path, input],
      queryFn: () => getServices().apiClient.request(route, ...([input] as never)),
      enabled: isEnabled,
    },
    getSession().queryClient,
  );
}
