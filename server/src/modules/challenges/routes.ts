import { challengeRoutes } from '@rackmates/core/models/challenges';
import type { Router } from '../../infrastructure/http/router';
import type { ChallengesService } from './service';

export function registerChallengesRoutes(
  router: Router,
  { challenges }: { challenges: ChallengesService },
): void {
  router.addRoute(challengeRoutes.listOpenChallenges, async ({ userId }) => ({
    challenges: await challenges.listOpenChallenges(userId),
  }));
  router.addRoute(challengeRoutes.listInvitations, async ({ userId }) => ({
    challenges: await challenges.listInvitations(userId),
  }));
  router.addRoute(challengeRoutes.listClosedChallenges, ({ userId, query }) =>
    challenges.listClosedChallenges(userId, query.cursor),
  );
  router.addRoute(challengeRoutes.getChallenge, ({ userId, params }) =>
    challenges.getChallenge(userId, params.challengeId),
  );
  router.addRoute(challengeRoutes.createChallenge, ({ userId, params, body }) =>
    challenges.createChallenge(userId, params.challengeId, body),
  );
  router.addRoute(challengeRoutes.acceptChallenge, ({ userId, params }) =>
    challenges.acceptChallenge(userId, params.challengeId),
  );
  router.addRoute(challengeRoutes.declineChallenge, ({ userId, params }) =>
    challenges.declineChallenge(userId, params.challengeId),
  );
  router.addRoute(challengeRoutes.cancelChallenge, ({ userId, params }) =>
    challenges.cancelChallenge(userId, params.challengeId),
  );
}
