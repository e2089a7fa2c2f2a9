import type { Challenge } from '@rackmates/core/models/challenges';
import { invitationsQuery } from '../../stores/challenges/challengeQueries';
import { useWorkingSet } from '../../stores/sync/workingSetQuery';

export function useInvitations(): Challenge[] {
  return useWorkingSet(invitationsQuery, ({ challenges }) => challenges);
}
