import { QueryClient } from '@tanstack/react-query';

/** A failed read shows its retry state at once; every query is refetched on reconnect. */
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false },
    mutations: { networkMode: 'always' },
  },
});

/** Refetches the mounted queries whose key starts with the path of one of `routes`. */
export function invalidateRoutes(...routes: { path: string }[]): void {
  for (const { path } of routes) void queryClient.invalidateQueries({ queryKey: [path] });
}
