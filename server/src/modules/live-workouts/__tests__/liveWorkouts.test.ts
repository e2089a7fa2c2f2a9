import { liveWorkoutRoutes } from '@rackmates/core/models/liveWorkouts';
import type { Workout } from '@rackmates/core/models/workouts';
import { MINUTE_MS } from '@rackmates/core/rules/calendar';
import { afterAll, expect, test } from 'vitest';
import { buildCustomExercise } from '../../../../../test/factories/training';
import { buildBlock, buildWorkout } from '../../../../../test/factories/workouts';
import { createCrew, leaveCrew } from '../../../../../test/support/crews';
import { recordServerEvents } from '../../../../../test/support/serverEvents';
import { startTestServer } from '../../../../../test/support/testServer';
import type { TestUser } from '../../../../../test/support/testUser';
import {
  deleteWorkout,
  editSet,
  saveCustomExercise,
  saveWorkout,
} from '../../../../../test/support/workouts';

const server = await startTestServer();
afterAll(server.close);

async function createCrewMates() {
  const [lifter, viewer] = [await server.createUser(), await server.createUser()];
  return { lifter, viewer, crew: await createCrew(lifter, [viewer]) };
}

function buildActiveWorkout(inactiveMin: number, overrides: Partial<Workout> = {}): Workout {
  const lastActivityAt = server.clock.now() - inactiveMin * MINUTE_MS;
  return buildWorkout({ status: 'active', lastActivityAt, ...overrides });
}

const recordLiveEvents = (user: TestUser) => recordServerEvents(user, 'live:update', 'live:end');

const listLiveWorkouts = async (user: TestUser) =>
  (await user.callRoute(liveWorkoutRoutes.listLiveWorkouts)).liveWorkouts;
const getTemplate = (user: TestUser, workoutId: string) =>
  user.callRoute(liveWorkoutRoutes.getLiveWorkoutTemplate, { params: { workoutId } });

test('a crew-mate receives the start, each tick and the end, and never a note', async () => {
  const { lifter, viewer } = await createCrewMates();
  const events = await recordLiveEvents(viewer);
  const blocks = [buildBlock('squat', [{ done: false }, { done: false }], { note: 'private' })];
  const started = await saveWorkout(lifter, buildActiveWorkout(0, { note: 'private', blocks }));
  const ticked = await saveWorkout(lifter, editSet(started, { done: true, weightKg: 100 }));
  const responses = [await listLiveWorkouts(viewer), await getTemplate(viewer, started.id)];
  await saveWorkout(lifter, { ...ticked, status: 'finished', endedAt: server.clock.now() });

  await expect
    .poll(() => events)
    .toMatchObject([
      {
        currentSet: { exerciseName: 'Squat', setNumber: 1, setCount: 2 },
        exercises: [{ latestSet: null }],
      },
      {
        currentSet: { setNumber: 2 },
        exercises: [{ doneSetCount: 1, latestSet: { weightKg: 100, reps: 8 } }],
      },
      { workoutId: started.id, userId: lifter.id },
    ]);
  expect(responses[0]).toEqual([events[1]]);
  expect(JSON.stringify([events, responses])).not.toMatch(/private|note/);
});

test('a late sync of an inactive workout sends no update, and a discard ends it', async () => {
  const { lifter, viewer } = await createCrewMates();
  const events = await recordLiveEvents(viewer);
  const { id } = await saveWorkout(lifter, buildActiveWorkout(16));
  expect(await listLiveWorkouts(viewer)).toEqual([]);
  await expect(getTemplate(viewer, id)).rejects.toMatchObject({ code: 'not_found' });
  await deleteWorkout(lifter, id);
  await expect.poll(() => events).toEqual([{ workoutId: id, userId: lifter.id }]);
});

test('of two active workouts the latest updated is live', async () => {
  const { lifter, viewer } = await createCrewMates();
  const { id } = await saveWorkout(lifter, buildActiveWorkout(12));
  await saveWorkout(lifter, buildActiveWorkout(13));
  expect(await listLiveWorkouts(viewer)).toMatchObject([{ id }]);
  expect(await listLiveWorkouts(lifter)).toEqual([]);
});

test('the template has custom exercises, set counts and the first workout of the group', async () => {
  const { lifter, viewer } = await createCrewMates();
  const exercise = await saveCustomExercise(lifter, buildCustomExercise());
  const joinedWorkoutId = buildWorkout().id;
  const blocks = [buildBlock(exercise.id, [{ type: 'warmup' }, [80, 5], [80, 5]])];
  const { id } = await saveWorkout(lifter, buildActiveWorkout(0, { joinedWorkoutId, blocks }));
  expect(await getTemplate(viewer, id)).toMatchObject({
    joinedWorkoutId,
    items: [{ exercise: { name: exercise.name }, warmupSetCount: 1, setCount: 2, reps: 5 }],
  });
});

test('a non-member and a former member can neither list nor join a live workout', async () => {
  const { lifter, viewer, crew } = await createCrewMates();
  const { id } = await saveWorkout(lifter, buildActiveWorkout(0));
  await leaveCrew(viewer, crew.id);
  for (const user of [viewer, await server.createUser()]) {
    expect(await listLiveWorkouts(user)).toEqual([]);
    await expect(getTemplate(user, id)).rejects.toMatchObject({ code: 'not_found' });
  }
});
