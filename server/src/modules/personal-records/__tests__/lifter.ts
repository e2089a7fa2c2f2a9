import { DAY_MS } from '@rackmates/core/rules/calendar';
import {
  buildBlock,
  buildWorkout,
  type SetSpecification,
} from '../../../../../test/factories/workouts';
import { updateProfile } from '../../../../../test/support/accounts';
import { createCrew } from '../../../../../test/support/crews';
import { getProfile } from '../../../../../test/support/history';
import { listCrewPosts } from '../../../../../test/support/messages';
import type { TestServer } from '../../../../../test/support/testServer';
import { saveWorkout } from '../../../../../test/support/workouts';

/** A crew member whose workout days count from five days before their sign-up. */
export async function createLifter(server: TestServer, bodyweightKg: number | null = 80) {
  const [user, mate] = [await server.createUser({ bodyweightKg }), await server.createUser()];
  const crew = await createCrew(mate, [user]);
  const buildDayWorkout = (dayIndex: number, set: SetSpecification, exerciseId = 'bench-press') =>
    buildWorkout({
      startedAt: user.createdAt + (dayIndex - 5) * DAY_MS,
      blocks: [buildBlock(exerciseId, [set])],
    });
  return {
    user,
    mate,
    crew,
    buildDayWorkout,
    finishWorkout: (...input: Parameters<typeof buildDayWorkout>) =>
      saveWorkout(user, buildDayWorkout(...input)),
    setBodyweight: (bodyweightKg: number | null) => updateProfile(user, { bodyweightKg }),
    listPrs: async (crewId = crew.id) =>
      (await listCrewPosts(user, crewId, 'pr')).map(
        ({ post }) => `${post.weightKg}×${post.reps} ${post.types.join()}`,
      ),
    listPostedTiers: async (crewId = crew.id) =>
      (await listCrewPosts(user, crewId, 'rank')).map(({ post }) => post.tier),
    listCardMarks: async () =>
      (await listCrewPosts(user, crew.id, 'card')).map(
        ({ post }) => post.stats.exercises[0]?.isRecord,
      ),
    getTier: async () => (await getProfile(user)).ranks[0]?.tier,
  };
}
