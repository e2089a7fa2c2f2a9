import { crewProgrammeRoutes } from '@rackmates/core/models/crewProgrammes';
import { invalidateRoutes } from '../sync/queries';

const { getProgrammeBoard, listEndedProgrammes, listRunningProgrammes } = crewProgrammeRoutes;

export function refetchProgrammes({ isScoreChange = false } = {}): void {
  invalidateRoutes(getProgrammeBoard);
  if (!isScoreChange) invalidateRoutes(listEndedProgrammes, listRunningProgrammes);
}
