import { crewRoutes } from '@rackmates/core/models/crews';
import { createAttemptLimiter } from '../../infrastructure/attemptLimiter';
import type { Router } from '../../infrastructure/http/router';
import type { Infrastructure } from '../../infrastructure/infrastructure';
import type { CrewsService } from './service';

export function registerCrewsRoutes(
  { addRoute }: Router,
  { crews, pool }: Pick<Infrastructure, 'pool'> & { crews: CrewsService },
): void {
  const limitJoinAttempt = createAttemptLimiter(pool, {
    name: 'failed crew codes',
    countedOutcomes: ['crew_code_not_found'],
    maxPerSubject: 10,
    maxPerIpAddress: 200,
  });

  addRoute(crewRoutes.listCrews, ({ userId }) => crews.listCrews(userId));
  addRoute(crewRoutes.createCrew, ({ userId, params, body }) =>
    crews.createCrew(userId, params.crewId, body),
  );
  addRoute(crewRoutes.joinCrew, ({ userId, body, request }) =>
    limitJoinAttempt({ subject: userId, ipAddress: request.ip }, () =>
      crews.joinCrew(userId, body.code),
    ),
  );
  addRoute(crewRoutes.previewCrew, ({ userId, body, request }) =>
    limitJoinAttempt({ subject: userId, ipAddress: request.ip }, () =>
      crews.previewCrew(body.code),
    ),
  );
  addRoute(crewRoutes.setCrewPicture, ({ userId, params, body }) =>
    crews.setPicture(userId, params.crewId, body.mediaId),
  );
  addRoute(crewRoutes.updateCrew, ({ userId, params, body }) =>
    crews.updateCrew(userId, params.crewId, body),
  );
  addRoute(crewRoutes.regenerateCode, ({ userId, params }) =>
    crews.regenerateCode(userId, params.crewId),
  );
  addRoute(crewRoutes.removeMember, ({ userId, params }) =>
    crews.removeMember(userId, params.crewId, params.userId),
  );
  addRoute(crewRoutes.leaveCrew, async ({ userId, params }) => {
    await crews.leaveCrew(userId, params.crewId);
    return {};
  });
}
