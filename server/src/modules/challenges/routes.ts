import { challengeRoutes } from '@rackmates/core/models/challenges';
import type { Router } from '../../infrastructure/http/router';
import type { ChallengesService } from './service';

export function registerChallengesRoutes(
  { addRoute }: Router,
  { challenges }: { challenges: ChallengesService },
): void {
  addRoute(challengeRoutes.listOpenChallenges, async ({ userId }) => ({
    challenges: await challenges.listOpenChallenges(userId),
  }));
  addRoute(challengeRoutes.listInvitations, async ({ userId }) => ({
    challenges: await challenges.listInvitations(userId),
  }));
  addRoute(challengeRoutes.listClosedChallenges, ({ userId, query }) =>
    challenges.listClosedChallenges(userId, query.cursor),
  );
  addRoute(challengeRoutes.getChallenge, ({ userId, params }) =>
    challenges.getChallenge(userId, params.challengeId),
  );
  addRoute(challengeRoutes.createChallenge, ({ userId, params, body }) =>
    challenges.createChallenge(userId, params.challengeId, body),
  );
  addRoute(challengeRoutes.acceptChallenge, ({ userId, params }) =>
    challenges.acceptChallenge(userId, params.challengeId),
  );
  addRoute(challengeRoutes.declineChallenge, ({ userId, params }) =>
    challenges.declineChallenge(userId, params.challengeId),
  );
  addRoute(challengeRoutes.joinChallenge, ({ userId, params }) =>
    challenges.joinChallenge(userId, params.challengeId),
  );
  addRoute(challengeRoutes.cancelChallenge, ({ userId, params }) =>
    challenges.cancelChallenge(userId, params.challengeId),
  );
}
