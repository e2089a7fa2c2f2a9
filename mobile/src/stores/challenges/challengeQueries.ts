import { challengeRoutes, type Challenge } from '@rackmates/core/models/challenges';
import { getServices } from '../../services/appServices';
import { invalidateRoutes } from '../sync/queries';
import { defineWorkingSetQuery } from '../sync/workingSetQuery';

/** The 1v1s that wait for the user's answer. */
export const invitationsQuery = defineWorkingSetQuery<{ challenges: Challenge[] }>({
  storageKey: 'invitations',
  getSchema: () => challengeRoutes.listInvitations.response,
  emptyData: { challenges: [] },
  fetchData: () => getServices().apiClient.callRoute(challengeRoutes.listInvitations),
});

export function refetchChallenges({ includesInvitations = true } = {}): void {
  const { getChallenge, listClosedChallenges, listOpenChallenges } = challengeRoutes;
  invalidateRoutes(getChallenge, listClosedChallenges, listOpenChallenges);
  if (includesInvitations) invitationsQuery.refetchData();
}
