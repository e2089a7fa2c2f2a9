import type { Page } from '@rackmates/core/models/pages';
import {
  useInfiniteQuery,
  useQuery,
  type QueryKey,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { getSession } from '../../stores/account/accountSession';
import { readHistory, type HistoryRead } from '../../stores/history/historyReads';
import { flattenPages } from '../../utils/flattenPages';

/** A function's name is not unique after minification. */
const idsByRead = new Map<unknown, number>();

function getQueryKey(read: unknown, input: unknown): QueryKey {
  if (!idsByRead.has(read)) idsByRead.set(read, idsByRead.size);
  return [idsByRead.get(read), input];
}

/** Runs a module-level `read` with JSON `input`, and again after each change of the history. */
export function useHistoryQuery<Input extends unknown[], Result>(
  read: HistoryRead<Input, Result>,
  ...input: NoInfer<Input>
): UseQueryResult<Result> {
  return useQuery(
    { queryKey: getQueryKey(read, input), queryFn: () => readHistory(read, ...input) },
    getSession().historyQueryClient,
  );
}

/** As `useHistoryQuery`, for a read that takes a cursor. `data` holds the items of every loaded page. */
export function usePagedHistoryQuery<Input, Item>(
  read: HistoryRead<[input: Input, cursor?: string], Page<Item>>,
  input: NoInfer<Input>,
): UseInfiniteQueryResult<Item[]> {
  return useInfiniteQuery(
    {
      queryKey: getQueryKey(read, { input }),
      initialPageParam: undefined as string | undefined,
      queryFn: ({ pageParam: cursor }) => readHistory(read, input, cursor),
      getNextPageParam: ({ nextCursor }: Page<Item>) => nextCursor,
      select: flattenPages,
    },
    getSession().historyQueryClient,
  );
}
