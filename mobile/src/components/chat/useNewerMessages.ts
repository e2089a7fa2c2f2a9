import { useMutation } from '@tanstack/react-query';
import { getSession } from '../../stores/account/accountSession';
import { useHasExcerpt } from '../../stores/chat/chatStore';
import type { MessagePaging } from './useOlderMessages';

/** Only an excerpt has newer messages to load. */
export function useNewerMessages(threadId: string): MessagePaging {
  const { chatClient, queryClient } = getSession();
  const hasExcerpt = useHasExcerpt(threadId);
  const { mutate: startLoad, isPending } = useMutation(
    { mutationFn: () => chatClient.getExcerpts().extendExcerpt(threadId, 'newer') },
    queryClient,
  );

  function loadPage(): void {
    if (hasExcerpt && !isPending) startLoad();
  }

  if (!hasExcerpt) return { status: 'none', loadPage };
  return { status: isPending ? 'loading' : 'available', loadPage };
}
