import { challengeRoutes } from '@rackmates/core/models/challenges';
import { invalidateRoutes } from '../sync/queries';

const { getChallenge, listClosedChallenges, listInvitations, listOpenChallenges } = challengeRoutes;

export function refetchChallenges({ includesInvitations = true } = {}): void {
  invalidateRoutes(getChallenge, listClosedChallenges, listOpenChallenges);
  if (includesInvitations) invalidateRoutes(listInvitations);
}
