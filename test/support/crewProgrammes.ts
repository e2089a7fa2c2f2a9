import {
  crewProgrammeRoutes,
  type CrewProgramme,
  type CrewProgrammeInput,
  type ProgrammeBoard,
} from '@rackmates/core/models/crewProgrammes';
import { randomUUID } from 'node:crypto';
import { buildSplitDay } from '../factories/training';
import type { TestUser } from './testUser';

/** By default four weeks of three days, from the date of `TEST_START_TIME` to 2 February. */
export function buildProgrammeInput(
  crewId: string,
  overrides: Partial<CrewProgrammeInput> = {},
): CrewProgrammeInput {
  const days = [buildSplitDay('Squat day', ['squat']), buildSplitDay('Bench day', ['bench-press'])];
  return {
    crewId,
    startDate: '2027-01-06',
    weekCount: 4,
    daysPerWeek: 3,
    split: { name: 'Two lifts', days, customExercises: [] },
    ...overrides,
  };
}

export function startProgramme(
  owner: TestUser,
  crewId: string,
  overrides?: Partial<CrewProgrammeInput>,
  programmeId: string = randomUUID(),
): Promise<CrewProgramme> {
  return owner.callRoute(crewProgrammeRoutes.startProgramme, {
    params: { programmeId },
    body: buildProgrammeInput(crewId, overrides),
  });
}

export function joinProgramme(user: TestUser, programmeId: string): Promise<CrewProgramme> {
  return user.callRoute(crewProgrammeRoutes.joinProgramme, { params: { programmeId } });
}

export function leaveProgramme(user: TestUser, programmeId: string): Promise<CrewProgramme> {
  return user.callRoute(crewProgrammeRoutes.leaveProgramme, { params: { programmeId } });
}

export function endProgramme(user: TestUser, programmeId: string): Promise<CrewProgramme> {
  return user.callRoute(crewProgrammeRoutes.endProgramme, { params: { programmeId } });
}

export function getProgrammeBoard(user: TestUser, programmeId: string): Promise<ProgrammeBoard> {
  return user.callRoute(crewProgrammeRoutes.getProgrammeBoard, { params: { programmeId } });
}
