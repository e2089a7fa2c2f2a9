import { weekRoutes, type ClosedWeek } from '@rackmates/core/models/weeks';
import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { getServices } from '../services/appServices';

/** Pages through a crew's closed weeks, newest first. */
export function useClosedWeeks(crewId: string): UseInfiniteQueryResult<ClosedWeek[]> {
  const route = weekRoutes.listClosedWeeks;
  const params = { crewId };
  return useInfiniteQuery({
    queryKey: [route.path, { params }],
    initialPageParam: undefined as string | undefined,
    queryFn: ({ pageParam: before }) =>
      getServices().apiClient.request(route, { params, query: { before } }),
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: ({ pages }) => pages.flatMap(({ weeks }) => weeks),
  });
}
