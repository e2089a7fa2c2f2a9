import {
  killApp,
  openPhoneApp,
  restartApp,
} from '../../../../../test/support/mobile/native/phoneApp';
import { accountRoutes } from '@rackmates/core/models/accounts';
import { crewRoutes } from '@rackmates/core/models/crews';
import { mediaRoutes } from '@rackmates/core/models/media';
import { randomUUID } from 'node:crypto';
import { AppState, DeviceEventEmitter, Platform } from 'react-native';
import { buildCrew } from '../../../../../test/factories/crews';
import { buildPlannedWorkout, buildSchedule } from '../../../../../test/factories/plannedWorkouts';
import { buildBlock, buildWorkout } from '../../../../../test/factories/workouts';
import {
  injectFault,
  listUnusedFaults,
  phone,
} from '../../../../../test/support/mobile/native/phone';
import { getServices } from '../../../services/appServices';
import { reportAppTouch } from '../../../services/device/timeouts';
import { NetworkError } from '../../../services/networkError';
import { getCurrentUser, useAuthStore } from '../../../stores/account/authStore';
import { useChatStore } from '../../../stores/chat/chatStore';
import { closeDialog, useDialogStore } from '../../../stores/overlays/dialogStore';
import { dismissToast, showErrorToast, useToastStore } from '../../../stores/overlays/toastStore';
import { listPersonalEntities } from '../../../stores/sync/personalEntitiesStore';
import { useWatchStore } from '../../../stores/watch/watchSync';
import {
  getActiveWorkout,
  markSetDone,
  markSetNotDone,
} from '../../../stores/workout/activeWorkout';
import { stopRest, useRestStore } from '../../../stores/workout/restStore';
import { deleteWorkout, saveWorkout } from '../../../stores/workout/workoutsStore';
import {
  endAccountSession,
  restoreAccount,
  startAccountSession,
} from '../../account/accountLifecycle';
import { pickPicture } from '../../account/pictures';
import { pickProgressPhoto } from '../../body/bodyActions';
import { attachPhotos } from '../../chat/messagePhotos';
import { shareInviteCode } from '../../crews/inviteCodeActions';
import { enableReminders, setInCalendar } from '../../planned-workouts/plannedWorkoutActions';
import { setHealthSyncEnabled } from '../healthSync';

const FAULTS = ['failure', 'hang', 'lostResult'];
const PLANNED_WORKOUT_ID = randomUUID();
const DRAFT_ID = randomUUID();
const STORY = { uri: 'file:///cache/story.jpg', fileName: 'story.jpg', mimeType: 'image/jpeg' };
const MESSAGES_BY_FAULT = {
  failure: 'Something went wrong. Try again.',
  hang: "Your phone didn't respond. Try again.",
};

const advanceSeconds = (seconds: number) => jest.advanceTimersByTimeAsync(seconds * 1000);
const getToastMessage = () => useToastStore.getState().toast?.message;
const listAlertTimes = () =>
  [...phone.notificationsById.values()].map(({ trigger }) => trigger.date);
const listDoneFlags = () => getActiveWorkout().blocks[0].sets.map(({ done }) => done);
const countProgressPhotos = () => listPersonalEntities('progressPhoto').length;
const takeProgressPhoto = () => pickProgressPhoto('camera', '2027-01-06');

const appStateListeners = new Set();
jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
  appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
});

async function setAppState(state: string) {
  AppState.currentState = state;
  [...appStateListeners].forEach((listener) => listener(state));
  await advanceSeconds(1);
}

beforeEach(() => {
  AppState.currentState = 'active';
  dismissToast();
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});
afterEach(() => expect(listUnusedFaults()).toEqual([]));

/** Runs `action` as a control does. The user touches the app again after 6 s, and then waits. */
async function pressControl(action: () => Promise<unknown>) {
  const control = { isBusy: true };
  void action()
    .catch(showErrorToast)
    .finally(() => (control.isBusy = false));
  await advanceSeconds(6);
  reportAppTouch();
  await advanceSeconds(60);
  return control;
}

function receivePlannedWorkout(schedule = buildSchedule()) {
  const answers = [{ userId: getCurrentUser().id, date: null, isIn: true, answeredAt: 1 }];
  getServices().emitServerEvent(
    'planned-workout:update',
    buildPlannedWorkout({ id: PLANNED_WORKOUT_ID, schedule, answers }),
  );
}

/** Resolves the ids of its three open sets. */
async function startWorkout() {
  await openPhoneApp();
  const block = buildBlock('squat', [{ done: false }, { done: false }, { done: false }]);
  saveWorkout(buildWorkout({ status: 'active', blocks: [block] }));
  await advanceSeconds(1);
  return block.sets.map(({ id }) => id);
}

const CONTROLS = {
  camera: { action: takeProgressPhoto, countResults: countProgressPhotos },
  story: {
    action: () => getServices().shareGateway.shareFile(STORY),
    countResults: () => phone.sharedItems.length,
  },
  invitation: {
    action: () => shareInviteCode(buildCrew()),
    countResults: () => phone.sharedItems.length,
  },
  health: {
    action: () => setHealthSyncEnabled(true),
    countResults: () => Number(getCurrentUser().healthSync),
  },
  reminder: { action: enableReminders, countResults: () => phone.notificationsById.size },
  calendar: {
    action: () => setInCalendar(PLANNED_WORKOUT_ID, true),
    countResults: () => phone.calendarEventsById.size,
  },
};

async function openWithoutPermissions() {
  await openPhoneApp();
  phone.isGranted = false;
  phone.health.hasPrompted = false;
  receivePlannedWorkout();
  await advanceSeconds(3);
}

describe('a control', () => {
  test.each([
    ['camera', /^Camera access is off/],
    ['health', /^No access to .*Health/],
    ['reminder', /^Notifications are off/],
    ['calendar', /^Calendar access is off/],
  ])('for the %s explains a refusal, and works once it is allowed', async (name, expectedTitle) => {
    const { action, countResults } = CONTROLS[name];
    await openWithoutPermissions();
    const control = await pressControl(action);
    expect(useDialogStore.getState().dialog.title).toMatch(expectedTitle);
    closeDialog(null);
    await advanceSeconds(1);
    expect([control.isBusy, countResults()]).toEqual([false, 0]);

    phone.isGranted = true;
    await action();
    expect(countResults()).toBe(1);
  });

  describe.each(Object.entries(MESSAGES_BY_FAULT))('after a %s', (fault, expectedMessage) => {
    test.each([
      ['camera', 'requestPermission'],
      ['camera', 'launchPicker'],
      ['story', 'share'],
      ['invitation', 'share'],
      ['health', 'getHealthStatus'],
      ['health', 'requestPermission'],
      ['reminder', 'requestPermission'],
      ['reminder', 'scheduleNotification'],
      ['calendar', 'requestPermission'],
    ])('of the %s in %s says so, and works at the next press', async (name, callName) => {
      const { action, countResults } = CONTROLS[name];
      await openWithoutPermissions();
      phone.isGranted = true;
      injectFault(callName, fault);
      const { isBusy } = await pressControl(action);
      expect([isBusy, getToastMessage(), countResults()]).toEqual([false, expectedMessage, 0]);

      await action();
      expect(countResults()).toBe(1);
    });
  });

  test('waits for as long as the camera is open, also after a double tap', async () => {
    await openPhoneApp();
    injectFault('launchPicker', 'hang');
    void takeProgressPhoto().catch(showErrorToast);
    await advanceSeconds(0.2);
    reportAppTouch();
    await advanceSeconds(300);
    expect(getToastMessage()).toBeUndefined();
  });
});

test.each([
  ['progress', takeProgressPhoto, countProgressPhotos],
  [
    'chat',
    () => attachPhotos(DRAFT_ID, 'camera', 4),
    () => useChatStore.getState().draftAttachments[DRAFT_ID]?.entity.mediaIds.length ?? 0,
  ],
])(
  'a %s photo taken while Android stopped the app is kept once',
  async (_, action, countPhotos) => {
    await openPhoneApp();
    injectFault('launchPicker', 'lostResult');
    action().catch(showErrorToast);
    await advanceSeconds(1);
    await restartApp();
    await restartApp();
    // On iOS the camera closes with the app.
    expect(countPhotos()).toBe(Platform.OS === 'android' ? 1 : 0);
  },
);

test.each(['profile', 'crew'])(
  'a %s picture taken while Android stopped the app is set once',
  async (ownerType) => {
    const { services, user } = await openPhoneApp();
    const crew = buildCrew();
    const [ownerId, pictureRoute, response] =
      ownerType === 'crew'
        ? [crew.id, crewRoutes.setCrewPicture, crew]
        : [user.id, accountRoutes.setPicture, user];
    const callRoute = jest
      .spyOn(services.apiClient, 'callRoute')
      .mockImplementation(async (route) => {
        if (route === mediaRoutes.uploadMedia || route === pictureRoute) return response;
        throw new NetworkError('offline');
      });
    injectFault('launchPicker', 'lostResult');
    pickPicture(ownerId, 'camera').catch(showErrorToast);
    await advanceSeconds(1);
    await restartApp();
    await restartApp();

    const listInputs = (expectedRoute) =>
      callRoute.mock.calls.filter(([route]) => route === expectedRoute).map(([, input]) => input);
    const mediaIds = listInputs(mediaRoutes.uploadMedia).map(({ params }) => params.mediaId);
    expect(mediaIds).toHaveLength(Platform.OS === 'android' ? 1 : 0);
    expect(listInputs(pictureRoute).map(({ body }) => body.mediaId)).toEqual(mediaIds);
  },
);

describe('the rest alert', () => {
  test.each([
    ['requestPermission', 'failure'],
    ['requestPermission', 'hang'],
    ...FAULTS.map((fault) => ['scheduleNotification', fault]),
  ])('is scheduled once when %s has a %s, and the tick does not wait', async (callName, fault) => {
    const [setId] = await startWorkout();
    injectFault(callName, fault);
    markSetDone(setId);
    const expectedTime = Date.now() + 90_000;
    expect(listDoneFlags()).toEqual([true, false, false]);
    await advanceSeconds(15);
    expect(listAlertTimes()).toEqual([expectedTime]);
  });

  test('is scheduled while the offer of exact alarms is unanswered', async () => {
    const [setId] = await startWorkout();
    phone.allowsExactAlarms = false;
    markSetDone(setId);
    await advanceSeconds(1);
    expect(useDialogStore.getState().dialog.title).toBe('Get rest alerts on time');
    expect(listAlertTimes()).toHaveLength(1);
    closeDialog(null);
  });

  test('is left out in silence after a refusal, and the timer runs', async () => {
    const [setId] = await startWorkout();
    phone.isGranted = false;
    markSetDone(setId);
    await advanceSeconds(15);
    expect(useRestStore.getState().timer.setId).toBe(setId);
    expect([useDialogStore.getState().dialog, getToastMessage()]).toEqual([null, undefined]);
  });

  test.each(FAULTS)('is removed by Skip despite a %s', async (fault) => {
    markSetDone((await startWorkout())[0]);
    await advanceSeconds(1);
    injectFault('cancelNotification', fault);
    stopRest();
    await advanceSeconds(15);
    expect(listAlertTimes()).toEqual([]);
  });

  test('is scheduled by the next start after a kill', async () => {
    const [setId] = await startWorkout();
    markSetDone(setId);
    const expectedTime = Date.now() + 90_000;
    await advanceSeconds(1);
    // A force stop on Android also drops the alarms.
    phone.notificationsById.clear();
    await restartApp();
    expect([listDoneFlags()[0], listAlertTimes()]).toEqual([true, [expectedTime]]);
  });
});

describe.each(Object.entries(MESSAGES_BY_FAULT))('a keychain %s', (fault, expectedMessage) => {
  test('at launch is not a sign-out, and a retry restores the workout', async () => {
    markSetDone((await startWorkout())[0]);
    await advanceSeconds(1);
    await killApp();
    injectFault('readSecret', fault);
    expect([await pressControl(restoreAccount), getToastMessage()]).toEqual([
      { isBusy: false },
      expectedMessage,
    ]);
    await restoreAccount();
    expect(listDoneFlags()).toEqual([true, false, false]);
  });

  test('at sign-in is reported, and a retry gives a session that survives a restart', async () => {
    const { user } = await openPhoneApp();
    await endAccountSession('signOut');
    const signIn = () => startAccountSession({ token: 'new-token', user });
    injectFault('writeSecret', fault);
    expect([await pressControl(signIn), getToastMessage()]).toEqual([
      { isBusy: false },
      expectedMessage,
    ]);
    await signIn();
    await restartApp();
    expect(getServices().credentials.getToken()).toBe('new-token');
  });

  test("does not keep a deleted account's data or session on the phone", async () => {
    await startWorkout();
    injectFault('deleteSecret', fault);
    void endAccountSession('accountDeleted');
    await advanceSeconds(1);
    await restartApp();
    expect([useAuthStore.getState().status, phone.storedTextsByKey.size]).toEqual(['signedOut', 0]);
  });
});

test("a kill during another user's sign-in opens no account", async () => {
  const { user } = await openPhoneApp();
  injectFault('writeSecret', 'lostResult');
  startAccountSession({ token: 'other-token', user: { ...user, id: randomUUID() } }).catch(
    showErrorToast,
  );
  await advanceSeconds(1);
  await restartApp();
  expect(useAuthStore.getState().status).toBe('signedOut');
});

describe.each(FAULTS)('after a %s', (fault) => {
  const RECOVERIES = [
    ['a return to the app', () => advanceSeconds(15).then(() => setAppState('active'))],
    ['a kill', () => advanceSeconds(0.1).then(restartApp)],
  ];

  test.each(RECOVERIES)(
    'and %s, a workout has one health record until it is deleted',
    async (_, recover) => {
      await openPhoneApp({ healthSync: true });
      const workout = buildWorkout();
      injectFault('saveHealthRecord', fault);
      saveWorkout(workout);
      await recover();
      expect(phone.health.records).toHaveLength(1);

      injectFault('deleteHealthRecord', fault);
      deleteWorkout(workout.id);
      await recover();
      expect(phone.health.records).toHaveLength(0);
    },
  );

  test.each(RECOVERIES)(
    'and %s, each week has one calendar event until the switch is off',
    async (_, recover) => {
      await openPhoneApp();
      receivePlannedWorkout(buildSchedule({ isWeekly: true }));
      await advanceSeconds(3);
      injectFault('createEvent', fault);
      void setInCalendar(PLANNED_WORKOUT_ID, true);
      await recover();
      expect(getToastMessage()).toMatch(/^Your calendar isn't updated yet/);
      const startDates = [...phone.calendarEventsById.values()].map(({ startDate }) => startDate);
      expect([startDates.length, new Set(startDates).size]).toEqual([8, 8]);

      injectFault('deleteEvent', fault);
      void setInCalendar(PLANNED_WORKOUT_ID, false);
      await recover();
      expect(phone.calendarEventsById.size).toBe(0);
    },
  );
});

// The companion app exists for Apple Watch only.
if (Platform.OS === 'ios')
  describe('the watch', () => {
    const sendMessage = (command) => DeviceEventEmitter.emit('WatchReceiveMessage', command);

    /** Resolves a command that ticks the first set. */
    async function startWatchedWorkout() {
      const [setId] = await startWorkout();
      useWatchStore.setState({ isEnabled: true });
      await advanceSeconds(1);
      return {
        protocolVersion: 1,
        type: 'markSetDone',
        commandId: 'a',
        setId,
        completedAt: Date.now(),
      };
    }

    test('gets a refused context again when it is back in reach', async () => {
      const { setId } = await startWatchedWorkout();
      injectFault('sendWatchContext', 'failure');
      markSetDone(setId);
      await advanceSeconds(1);
      expect(phone.watchContext.remainingSets).toHaveLength(3);
      DeviceEventEmitter.emit('WatchReachabilityChanged', { reachability: true });
      await advanceSeconds(1);
      expect(phone.watchContext.remainingSets).toHaveLength(2);
    });

    test('gets no acknowledgement of a tick that a kill can still lose', async () => {
      const command = await startWatchedWorkout();
      injectFault('writeStorage', 'hang');
      sendMessage(command);
      await advanceSeconds(1);
      expect(phone.watchContext.handledCommandIds).toEqual([]);

      await restartApp();
      sendMessage(command);
      await advanceSeconds(1);
      expect([listDoneFlags()[0], phone.watchContext.handledCommandIds]).toEqual([true, ['a']]);
    });

    test('ticks once while the app is closed, and its duplicate undoes no correction after a kill', async () => {
      const command = await startWatchedWorkout();
      phone.queuedWatchInfosById[1] = command;
      await restartApp();
      expect(listDoneFlags()).toEqual([true, false, false]);

      markSetNotDone(command.setId);
      await advanceSeconds(1);
      phone.queuedWatchInfosById[2] = command;
      await restartApp();
      expect(listDoneFlags()).toEqual([false, false, false]);
    });

    test('ticks by message while its queue of transfers hangs', async () => {
      const command = await startWatchedWorkout();
      await killApp();
      injectFault('getQueuedWatchInfos', 'hang');
      await restoreAccount();
      sendMessage(command);
      expect(listDoneFlags()).toEqual([true, false, false]);
    });
  });
