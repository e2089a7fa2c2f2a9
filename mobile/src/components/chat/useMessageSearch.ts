import { messageRoutes } from '@rackmates/core/models/messageRoutes';
import { type Message, type SearchPage } from '@rackmates/core/models/messages';
import {
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { getServices } from '../../services/appServices';
import { getSession } from '../../stores/account/accountSession';

const DEBOUNCE_DELAY_MS = 200;

/** Results are not stored on the device, where they would outlive a message's deletion. */
export function useMessageSearch(
  threadId: string,
  typedText: string,
): UseInfiniteQueryResult<Message[]> {
  const [text, setText] = useState(typedText);
  useEffect(() => {
    const timer = setTimeout(() => setText(typedText), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [typedText]);
  return useInfiniteQuery(
    {
      queryKey: [messageRoutes.searchMessages.path, { threadId, text }],
      initialPageParam: undefined as string | undefined,
      queryFn: ({ pageParam: cursor }) =>
        getServices().apiClient.callRoute(messageRoutes.searchMessages, {
          params: { threadId },
          query: { text, cursor },
        }),
      getNextPageParam: ({ nextCursor }: SearchPage) => nextCursor,
      select: ({ pages }) => pages.flatMap(({ items }) => items),
      placeholderData: keepPreviousData,
      gcTime: 0,
    },
    getSession().queryClient,
  );
}
