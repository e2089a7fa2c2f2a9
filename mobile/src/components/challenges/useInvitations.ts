import { challengeRoutes, type Challenge } from '@rackmates/core/models/challenges';
import { useApiQuery } from '../../hooks/sync/useApiQuery';
import { useConnectionStore } from '../../stores/sync/connectionStore';

/** Returns the 1v1s that wait for the user's answer. The request stays off the start-up path. */
export function useInvitations(): Challenge[] {
  const isEnabled = useConnectionStore(({ status }) => status !== 'connecting');
  return useApiQuery(challengeRoutes.listInvitations, {}, { isEnabled }).data?.challenges ?? [];
}
