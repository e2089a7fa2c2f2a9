import { QueryClient } from '@tanstack/react-query';

/** A failed read shows its retry state at once; every query is refetched on reconnect. */
export const createQueryClient = (): QueryClient =>
  new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false },
      mutations: { networkMode: 'always' },
    },
  });
