import { expect, jest, test } from '@jest/globals';
import { createRackLifter } from '@rackmates/core/rules/rack/rackLifters';
import { buildRackSharing } from '../../../../../test/factories/racks';
import { buildWorkout } from '../../../../../test/factories/workouts';
import { openTestAccount } from '../../../../../test/support/mobile/testAccount';
import { getExercise } from '../../exercises/exercisesStore';
import { endLiveWorkout } from '../../live/liveWorkoutsStore';
import { saveWorkout } from '../../workout/workoutsStore';
import { useRackStore } from '../rackStore';
import { applyRackUpdate, endRackLifter, refreshActiveRack } from '../rackSync';

const GROUP_ID = buildWorkout().id;

function buildLifter(userId: string, joinedWorkoutId: string | null = GROUP_ID) {
  const workout = buildWorkout({ status: 'active', joinedWorkoutId, rack: buildRackSharing() });
  return createRackLifter(userId, workout, getExercise)!;
}

async function startWorkout(joinedWorkoutId: string | null) {
  const { services } = await openTestAccount();
  saveWorkout(buildWorkout({ status: 'active', joinedWorkoutId }));
  return jest.spyOn(services.apiClient, 'callRoute');
}

test('a workout without a partner requests no rack and holds no lifter', async () => {
  const callRoute = await startWorkout(null);
  applyRackUpdate(buildLifter('maya'));
  await refreshActiveRack();
  expect(callRoute).not.toHaveBeenCalled();
  expect(useRackStore.getState().liftersByUserId).toEqual({});
});

test('a response removes a lifter who is gone, and overwrites no newer update', async () => {
  const callRoute = await startWorkout(GROUP_ID);
  const [maya, jo] = [buildLifter('maya'), buildLifter('jo')];
  applyRackUpdate(buildLifter('discardedWhileOffline'));
  callRoute.mockResolvedValueOnce({ lifters: [maya, jo] });
  const refresh = refreshActiveRack();
  applyRackUpdate({ ...maya, revision: 5 });
  applyRackUpdate({ ...maya, revision: 4 });
  await refresh;
  expect(useRackStore.getState().liftersByUserId).toEqual({ maya: { ...maya, revision: 5 }, jo });
});

test('an update that arrives after the end of its workout returns nobody to the rack', async () => {
  await startWorkout(GROUP_ID);
  const maya = buildLifter('maya');
  applyRackUpdate(maya);
  endLiveWorkout(maya.workoutId);
  endRackLifter(maya.userId, maya.workoutId);
  applyRackUpdate({ ...maya, revision: 5 });
  expect(useRackStore.getState().liftersByUserId).toMatchObject({
    maya: { isSharing: false, nextSet: null },
  });
});
