import type { AccountSession } from '../account/accountSession';
import { refetchChallenges } from './challengeQueries';

export function startChallenges(session: AccountSession): void {
  // The tab badge keeps the invitations mounted, so they are refetched only when they can have changed.
  session.onServerEvent('challenge:update', ({ opponentId }) =>
    refetchChallenges({ includesInvitations: opponentId === session.userId }),
  );
  // Joining or leaving a crew changes which challenges the user can see.
  session.onServerEvent('crew:update', () => refetchChallenges());
}
