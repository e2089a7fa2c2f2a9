import type { RouteDefinition, RouteInput } from '@rackmates/core/models/api';
import type { Page } from '@rackmates/core/models/pages';
import { hasUnknownValue } from '@rackmates/core/models/unknownValues';
import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import type { z } from 'zod';
import { getServices } from '../../services/appServices';
import { getRouteStorageKey } from '../../services/queryClient';
import { getSession } from '../../stores/account/accountSession';
import { flattenPages } from '../../utils/flattenPages';

/** Reads a route that pages by `query.cursor`. `data` holds the items of every loaded page; the first is stored. */
export function usePagedQuery<Route extends RouteDefinition, Item>(
  route: Route & { response: z.ZodType<Page<Item>> },
  input: RouteInput<Route> & { query: object },
): UseInfiniteQueryResult<Item[]> & { hasUnknownItems: boolean } {
  const { queryClient, storage } = getSession();
  const queryKey = [route.path, input];
  const storageKey = getRouteStorageKey(queryKey);
  const query = useInfiniteQuery(
    {
      queryKey,
      initialPageParam: undefined as string | undefined,
      queryFn: ({ pageParam: cursor }) => {
        const pageInput = { ...input, query: { ...input.query, cursor } };
        return getServices().apiClient.callRoute(route, ...([pageInput] as never));
      },
      getNextPageParam: ({ nextCursor }: Page<Item>) => nextCursor,
      select: flattenPages,
      initialData: () => {
        const firstPage = storage.readValue<Page<Item>>(storageKey, () => route.response);
        return firstPage && { pages: [firstPage], pageParams: [undefined] };
      },
      initialDataUpdatedAt: 0,
      meta: { storageKey, selectStoredValue: ({ pages }: { pages: Page<Item>[] }) => pages[0] },
    },
    queryClient,
  );
  const { pages = [] } = queryClient.getQueryData<{ pages: Page<Item>[] }>(queryKey) ?? {};
  return { ...query, hasUnknownItems: pages.some((page) => hasUnknownValue(page, 'items')) };
}
