import type { AccountSession } from '../accountSession';
import { refetchChallenges } from '../challengeActions';

export function startChallenges(session: AccountSession): void {
  // The tab badge keeps the invitations mounted, so they are refetched only when they can have changed.
  session.onServerEvent('challenge:update', ({ opponentId }) =>
    refetchChallenges({ includesInvitations: opponentId === session.userId }),
  );
  // Joining or leaving a crew changes which challenges the user can see.
  session.onServerEvent('crew:update', () => refetchChallenges());
}
