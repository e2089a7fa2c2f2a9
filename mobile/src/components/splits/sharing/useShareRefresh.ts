import { useEffect } from 'react';
import { getServices } from '../../../services/appServices';
import { invalidateRoutes } from '../../../stores/sync/queries';

/** Refetches `route` after each event that can add, change or end a share. */
export function useShareRefresh(route: { path: string }): void {
  useEffect(() => {
    const { onServerEvent } = getServices().socketClient;
    const refetchRoute = (): void => invalidateRoutes(route);
    const subscriptions = [
      onServerEvent('message:new', ({ attachment }) => {
        if (attachment?.type === 'split') refetchRoute();
      }),
      onServerEvent('message:delete', refetchRoute),
      onServerEvent('split:update', refetchRoute),
      onServerEvent('thread:update', refetchRoute),
      onServerEvent('crew:update', refetchRoute),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [route]);
}
