import { AppState } from 'react-native';
import {
  fakeLocalNotifications,
  useFakeNotifications,
} from '../../../../../dev/app/standIns/fakeLocalNotifications';
import { TEST_START_TIME } from '../../../../../test/factories/time';
import { buildBlock, buildWorkout } from '../../../../../test/factories/workouts';
import { openTestAccount } from '../../../../../test/support/mobile/testAccount';
import { getServices } from '../../../services/appServices';
import { closeDialog, useDialogStore } from '../../../stores/overlays/dialogStore';
import { useRestSoundStore } from '../../../stores/settings/restSoundStore';
import { markSetDone } from '../../../stores/workout/activeWorkout';
import { shiftRestEnd, stopRest } from '../../../stores/workout/restStore';
import { deleteWorkout, getWorkout, saveWorkout } from '../../../stores/workout/workoutsStore';

async function listAlertOffsetsSec() {
  await jest.advanceTimersByTimeAsync(0);
  return useFakeNotifications
    .getState()
    .map(({ triggerAt }) => (triggerAt - TEST_START_TIME) / 1000);
}

async function tickFirstSet(localNotifications = fakeLocalNotifications) {
  AppState.currentState = 'active';
  await openTestAccount({ localNotifications });
  const workout = buildWorkout({
    status: 'active',
    blocks: [buildBlock('squat', [{ done: false }, { done: false }])],
  });
  saveWorkout(workout);
  markSetDone(workout.blocks[0].sets[0].id);
  await jest.advanceTimersByTimeAsync(0);
  return workout;
}

async function startScheduledRest() {
  const workout = await tickFirstSet();
  expect(await listAlertOffsetsSec()).toEqual([90]);
  return workout;
}

test('exact scheduling is offered at the first rest only', async () => {
  const requestExactScheduling = jest.fn();
  await tickFirstSet({
    ...fakeLocalNotifications,
    canScheduleExactly: async () => false,
    requestExactScheduling,
  });
  expect(useDialogStore.getState().dialog.title).toBe('Get rest alerts on time');
  closeDialog('confirm');
  expect(await listAlertOffsetsSec()).toEqual([90]);
  shiftRestEnd(15);
  expect(await listAlertOffsetsSec()).toEqual([105]);
  expect(requestExactScheduling).toHaveBeenCalledTimes(1);
});

test('an adjustment reschedules the alert without a second permission prompt', async () => {
  const requestPermission = jest.spyOn(fakeLocalNotifications, 'requestPermission');
  await startScheduledRest();
  shiftRestEnd(15);
  expect(await listAlertOffsetsSec()).toEqual([105]);
  expect(requestPermission).toHaveBeenCalledTimes(1);
});

test.each([
  ['skip', stopRest],
  [
    'finish',
    (id) =>
      saveWorkout({
        ...getWorkout(id),
        status: 'finished',
        endedAt: TEST_START_TIME,
        updatedAt: TEST_START_TIME + 1,
      }),
  ],
  ['discard', deleteWorkout],
])('%s cancels the alert', async (_, endRest) => {
  endRest((await startScheduledRest()).id);
  expect(await listAlertOffsetsSec()).toEqual([]);
});

test.each([
  ['background', [90]],
  ['active', []],
])(
  'a timer that reaches zero in the %s state leaves the alerts %j',
  async (appState, expectedOffsetsSec) => {
    await startScheduledRest();
    AppState.currentState = appState;
    await jest.advanceTimersByTimeAsync(91_000);
    expect(await listAlertOffsetsSec()).toEqual(expectedOffsetsSec);
  },
);

test.each([
  ['ends', () => {}, 1],
  ['is skipped', stopRest, 0],
  ['ends with the sound off', () => useRestSoundStore.setState({ isEnabled: false }), 0],
  ['ends in the background', () => (AppState.currentState = 'background'), 0],
])('the app plays the expected sounds when a rest %s', async (_, prepare, expectedCount) => {
  await startScheduledRest();
  prepare();
  await jest.advanceTimersByTimeAsync(90_000);
  expect(getServices().soundPlayer.playRestSound).toHaveBeenCalledTimes(expectedCount);
});

test('turning the sound off silences the scheduled alert', async () => {
  await startScheduledRest();
  useRestSoundStore.setState({ isEnabled: false });
  await jest.advanceTimersByTimeAsync(0);
  expect(useFakeNotifications.getState()).toMatchObject([{ channel: 'silentRest' }]);
});
