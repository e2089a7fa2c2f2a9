import type { CrewProgrammeInput, ProgrammeStanding } from '@rackmates/core/models/crewProgrammes';
import type { Workout } from '@rackmates/core/models/workouts';
import { DAY_MS, HOUR_MS } from '@rackmates/core/rules/calendar';
import { TEST_START_TIME } from '../../../../../test/factories/time';
import { buildBlock, buildWorkout } from '../../../../../test/factories/workouts';
import {
  getProgrammeBoard,
  joinProgramme,
  startProgramme,
} from '../../../../../test/support/crewProgrammes';
import { createCrew } from '../../../../../test/support/crews';
import type { TestServer } from '../../../../../test/support/testServer';
import type { TestUser } from '../../../../../test/support/testUser';
import { saveWorkout } from '../../../../../test/support/workouts';

/** When a programme with the default dates ends in UTC. */
export const END_TIME = Date.parse('2027-02-03T00:00:00Z');

/** Resets the clock. Alex owns a crew of three and starts a programme, to which Jo opts in. */
export async function createScenario(server: TestServer, overrides?: Partial<CrewProgrammeInput>) {
  server.clock.setTime(TEST_START_TIME);
  const [alex, jo, sam] = await Promise.all(
    ['Alex', 'Jo', 'Sam'].map((displayName) => server.createUser({ displayName })),
  );
  const crew = await createCrew(alex, [jo, sam]);
  const programme = await startProgramme(alex, crew.id, overrides);
  await joinProgramme(jo, programme.id);

  /** Logs the programme's first day an hour after the scenario's start time of day. */
  function logSquat(
    user: TestUser,
    dayOffset: number,
    weightKg = 100,
    workoutOverrides: Partial<Workout> = {},
  ): Promise<Workout> {
    const workout = buildWorkout({
      startedAt: TEST_START_TIME + dayOffset * DAY_MS + HOUR_MS,
      splitDayId: programme.dayIds[0],
      blocks: [buildBlock('squat', [{ weightKg }, { weightKg: 20 }, { weightKg: 20 }])],
      ...workoutOverrides,
    });
    server.clock.setTime(Math.max(server.clock.now(), workout.endedAt));
    return saveWorkout(user, workout);
  }

  async function findStanding({ id }: TestUser): Promise<ProgrammeStanding | undefined> {
    const { standings } = await getProgrammeBoard(sam, programme.id);
    return standings.find(({ userId }) => userId === id);
  }

  return { alex, jo, sam, crew, programme, logSquat, findStanding };
}
