import { crewProgrammeRoutes } from '@rackmates/core/models/crewProgrammes';
import type { Router } from '../../infrastructure/http/router';
import type { CrewProgrammesService } from './service';

export function registerCrewProgrammesRoutes(
  { addRoute }: Router,
  { crewProgrammes }: { crewProgrammes: CrewProgrammesService },
): void {
  addRoute(crewProgrammeRoutes.listRunningProgrammes, async ({ userId }) => ({
    programmes: await crewProgrammes.listRunningProgrammes(userId),
  }));
  addRoute(crewProgrammeRoutes.listEndedProgrammes, ({ userId, query }) =>
    crewProgrammes.listEndedProgrammes(userId, query.cursor),
  );
  addRoute(crewProgrammeRoutes.getProgrammeBoard, ({ userId, params }) =>
    crewProgrammes.getBoard(userId, params.programmeId),
  );
  addRoute(crewProgrammeRoutes.getProgrammeSplit, ({ userId, params }) =>
    crewProgrammes.getSnapshot(userId, params.programmeId),
  );
  addRoute(crewProgrammeRoutes.startProgramme, ({ userId, params, body }) =>
    crewProgrammes.startProgramme(userId, params.programmeId, body),
  );
  addRoute(crewProgrammeRoutes.endProgramme, ({ userId, params }) =>
    crewProgrammes.endProgramme(userId, params.programmeId),
  );
  addRoute(crewProgrammeRoutes.joinProgramme, ({ userId, params }) =>
    crewProgrammes.joinProgramme(userId, params.programmeId),
  );
  addRoute(crewProgrammeRoutes.leaveProgramme, ({ userId, params }) =>
    crewProgrammes.leaveProgramme(userId, params.programmeId),
  );
}
