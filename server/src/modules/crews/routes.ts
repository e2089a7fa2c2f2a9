import { crewRoutes } from '@rackmates/core/models/crews';
import { ApiError } from '@rackmates/core/models/errors';
import { createAttemptLimiter } from '../../infrastructure/attemptLimiter';
import type { Router } from '../../infrastructure/http/router';
import type { Infrastructure } from '../../infrastructure/infrastructure';
import type { CrewsService } from './service';

const FAILED_CODE_LIMITS = { name: 'failed crew codes', maxPerSubject: 10, maxPerIpAddress: 200 };

export function registerCrewsRoutes(
  { addRoute }: Router,
  { crews, pool }: Pick<Infrastructure, 'pool'> & { crews: CrewsService },
): void {
  const failedCodeLimiter = createAttemptLimiter(pool, FAILED_CODE_LIMITS);

  addRoute(crewRoutes.listCrews, ({ userId }) => crews.listCrews(userId));
  addRoute(crewRoutes.createCrew, ({ userId, params, body }) =>
    crews.createCrew(userId, params.crewId, body),
  );
  addRoute(crewRoutes.joinCrew, async ({ userId, body, request }) => {
    const source = { subject: userId, ipAddress: request.ip };
    await failedCodeLimiter.consumeAttempt(source);
    let isWrongCode = false;
    try {
      return await crews.joinCrew(userId, body.code);
    } catch (error) {
      isWrongCode = error instanceof ApiError && error.code === 'crew_code_not_found';
      throw error;
    } finally {
      if (!isWrongCode) await failedCodeLimiter.refundAttempt(source);
    }
  });
  addRoute(crewRoutes.renameCrew, ({ userId, params, body }) =>
    crews.renameCrew(userId, params.crewId, body.name),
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
