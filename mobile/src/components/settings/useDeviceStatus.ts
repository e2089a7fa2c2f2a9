import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { getSession } from '../../stores/account/accountSession';
import { restartQueries } from '../../stores/sync/queries';
import { subscribeToAppState } from '../../utils/appState';

const QUERY_KEY_PREFIX = 'deviceStatus';

export function refreshDeviceStatuses(): void {
  restartQueries([QUERY_KEY_PREFIX]);
}

/** Reads a state that the user changes outside the app, again whenever the app returns. */
export function useDeviceStatus<Status extends string | boolean>(
  name: string,
  getStatus: () => Promise<Status>,
): Status | undefined {
  const { data, refetch } = useQuery(
    {
      queryKey: [QUERY_KEY_PREFIX, name],
      queryFn: () => getStatus(),
    },
    getSession().queryClient,
  );
  useEffect(() => subscribeToAppState(() => void refetch()), [refetch]);
  return data;
}
