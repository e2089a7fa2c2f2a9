import type { AccountSession } from '../account/accountSession';
import { invitationsQuery, refetchChallenges } from './challengeQueries';

export function startChallenges(session: AccountSession): void {
  invitationsQuery.followBootstraps(session);
  session.onServerEvent('challenge:update', ({ opponentId }) =>
    refetchChallenges({ includesInvitations: opponentId === session.userId }),
  );
  // Joining or leaving a crew changes which challenges the user can see.
  session.onServerEvent('crew:update', () => refetchChallenges());
}
