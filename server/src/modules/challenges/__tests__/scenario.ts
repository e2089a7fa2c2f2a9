import type { ChallengePostContent } from '@rackmates/core/models/challenges';
import type { Crew } from '@rackmates/core/models/crews';
import type { Workout } from '@rackmates/core/models/workouts';
import { HOUR_MS } from '@rackmates/core/rules/calendar';
import { TEST_START_TIME } from '../../../../../test/factories/time';
import { buildWorkout } from '../../../../../test/factories/workouts';
import { getChallenge } from '../../../../../test/support/challenges';
import { createCrew } from '../../../../../test/support/crews';
import { listCrewPosts } from '../../../../../test/support/messages';
import type { TestServer } from '../../../../../test/support/testServer';
import type { TestUser } from '../../../../../test/support/testUser';
import { saveWorkout } from '../../../../../test/support/workouts';

/** When a challenge with the default dates ends. */
export const END_TIME = Date.parse('2027-01-13T00:00:00Z');

interface Scenario extends Record<'alex' | 'jo' | 'sam', TestUser> {
  crew: Crew;
  /** Starts a workout now, and syncs it an hour later. */
  logWorkout: (user: TestUser, overrides?: Partial<Workout>) => Promise<Workout>;
  /** Returns rows such as "Jo 2 winner", best first. */
  listStandings: (challengeId: string) => Promise<string[]>;
  listPosts: () => Promise<ChallengePostContent[]>;
}

/** Resets the clock and creates a crew of three that Alex owns. */
export async function createScenario(server: TestServer): Promise<Scenario> {
  server.clock.setTime(TEST_START_TIME);
  const createUser = (displayName: string): Promise<TestUser> => server.createUser({ displayName });
  const [alex, jo, sam] = await Promise.all([
    createUser('Alex'),
    createUser('Jo'),
    createUser('Sam'),
  ]);
  const crew = await createCrew(alex, [jo, sam]);
  return {
    alex,
    jo,
    sam,
    crew,
    logWorkout(user, overrides) {
      const workout = buildWorkout({ startedAt: server.clock.now(), ...overrides });
      server.clock.advanceTime(HOUR_MS);
      return saveWorkout(user, workout);
    },
    listStandings: async (challengeId) =>
      (await getChallenge(alex, challengeId)).entries.map(
        ({ user, score, isWinner }) =>
          `${user?.displayName ?? 'deleted'} ${Number(score.toFixed(2))}${isWinner ? ' winner' : ''}`,
      ),
    listPosts: async () =>
      (await listCrewPosts(alex, crew.id, 'challenge')).map(({ post }) => post),
  };
}
