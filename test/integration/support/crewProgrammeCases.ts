import { crewProgrammeRoutes } from '@rackmates/core/models/crewProgrammes';
import { buildProgrammeInput } from '../../support/crewProgrammes';
import { CREW, defineCase, SIGNED_IN } from './requestCase';
import type { Scenario } from './scenario';

const buildInput = ({ programmeId }: Scenario) => ({ params: { programmeId } });

export const CREW_PROGRAMME_CASES = [
  defineCase(crewProgrammeRoutes.listRunningProgrammes, SIGNED_IN),
  defineCase(crewProgrammeRoutes.listEndedProgrammes, SIGNED_IN, ({ programmeId }) => ({
    query: { cursor: programmeId },
  })),
  defineCase(crewProgrammeRoutes.getProgrammeBoard, CREW, buildInput),
  defineCase(crewProgrammeRoutes.getProgrammeSplit, CREW, buildInput),
  defineCase(crewProgrammeRoutes.startProgramme, ['owner'], (scenario) => ({
    ...buildInput(scenario),
    body: buildProgrammeInput(scenario.crewId),
  })),
  defineCase(crewProgrammeRoutes.joinProgramme, CREW, buildInput),
  defineCase(crewProgrammeRoutes.leaveProgramme, CREW, buildInput),
  defineCase(crewProgrammeRoutes.endProgramme, ['owner'], buildInput),
];
