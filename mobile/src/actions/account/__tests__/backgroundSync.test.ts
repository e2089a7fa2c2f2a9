import { messageRoutes } from '@rackmates/core/models/messageRoutes';
import { createAnnouncement } from '@rackmates/core/rules/plannedWorkouts/announcements';
import { getDirectThreadId } from '@rackmates/core/rules/threadIds';
import { AppState } from 'react-native';
import { buildMessage, buildThread } from '../../../../../test/factories/messages';
import { buildPlannedWorkout } from '../../../../../test/factories/plannedWorkouts';
import { buildUser } from '../../../../../test/factories/users';
import { openTestCrew } from '../../../../../test/support/mobile/testCrew';
import { createTestServices } from '../../../../../test/support/mobile/testServices';
import { encodeStoredValue } from '../../../services/storageFormat';
import { getSession } from '../../../stores/account/accountSession';
import { useAuthStore } from '../../../stores/account/authStore';
import { observeNotifiedMessages } from '../../../stores/chat/messageNotifications';
import { blockedUsersQuery } from '../../../stores/safety/blockedUsersStore';
import { useNotificationKindsStore } from '../../../stores/settings/notificationKindsStore';
import { endAccountSession, restoreAccount } from '../accountLifecycle';
import { runBackgroundSync } from '../backgroundSync';

// Each test stores the threads that the bootstrap would return.
jest.mock('../../../stores/sync/bootstrapStore', () => ({
  ...jest.requireActual('../../../stores/sync/bootstrapStore'),
  refreshBootstrap: async () => {},
}));

async function createScenario() {
  AppState.currentState = 'background';
  const scenario = await openTestCrew();
  const { services, user, maya } = scenario;
  const serverState = { challenges: [], olderMessages: [] };
  services.apiClient.callRoute = async (route) =>
    route === messageRoutes.listMessages
      ? { messages: serverState.olderMessages, olderCursor: null }
      : { challenges: serverState.challenges };
  const bodies: string[] = [];
  services.pushGateway.onMessage(({ body }) => bodies.push(body));

  function storeThread(id: string, messageFields: object[], threadFields = {}) {
    const messages = messageFields.map((fields, index) =>
      buildMessage({ threadId: id, senderId: maya.id, sequence: index + 1, ...fields }),
    );
    const unreadSequences = messages.map(({ sequence }) => sequence);
    const thread = buildThread({ id, messages, unreadSequences, ...threadFields });
    getSession().chatClient.store.setState(({ threadsById }) => ({
      threadsById: { ...threadsById, [id]: thread },
    }));
  }
  return {
    ...scenario,
    serverState,
    storeThread,
    directId: getDirectThreadId(user.id, maya.id),
    mention: { body: '@Alex six?', mentions: [{ userId: user.id, offset: 0, length: 5 }] },
    /** Returns the notifications since the previous run. */
    runTask: () => runBackgroundSync(services).then(() => bodies.splice(0).sort()),
  };
}

test('a direct message, a mention in a muted crew and an invitation are each notified once', async () => {
  const { crew, maya, directId, mention, serverState, storeThread, runTask } =
    await createScenario();
  storeThread(directId, [{ body: 'Spot me?' }]);
  storeThread(crew.id, [mention, { body: 'Morning all' }], { isMuted: true });
  serverState.challenges = [
    {
      id: 'challenge',
      creator: maya,
      exerciseId: null,
      target: null,
      startDate: '2027-01-04',
      endDate: '2027-01-10',
    },
  ];
  expect(await runTask()).toEqual(['Maya: @Alex six?', 'Most workouts · 7 days', 'Spot me?']);
  expect(await runTask()).toEqual([]);
});

test.each([
  ['edited', true, ['Maya: 📅 Changed: Workout · Thu 7 Jan 18:00']],
  ['cancelled', true, ['Maya: 📅 Cancelled: Workout · Thu 7 Jan 18:00']],
  ['edited', false, []],
])(
  'in a muted crew, a planned workout that is %s notifies only a user who is in (%s)',
  async (change, isIn, expectedBodies) => {
    const { services, user, crew, storeThread, runTask } = await createScenario();
    const answers = [{ userId: user.id, date: null, isIn, answeredAt: 1 }];
    const plannedWorkout = buildPlannedWorkout({ threadId: crew.id, answers });
    services.emitServerEvent('planned-workout:update', plannedWorkout);
    if (change === 'cancelled')
      services.emitServerEvent('planned-workout:delete', { plannedWorkoutId: plannedWorkout.id });
    storeThread(
      crew.id,
      [createAnnouncement(plannedWorkout, change, Date.now()), { body: 'Morning all' }],
      { isMuted: true },
    );
    expect(await runTask()).toEqual(expectedBodies);
  },
);

test('the task does not repeat what the socket notified', async () => {
  const { mention, receiveMessage, runTask } = await createScenario();
  receiveMessage(mention);
  expect(await runTask()).toEqual(['Maya: @Alex six?']);
});

test('a mention that precedes the newest page is found', async () => {
  const { crew, maya, mention, serverState, storeThread, runTask } = await createScenario();
  serverState.olderMessages = [buildMessage({ ...mention, threadId: crew.id, senderId: maya.id })];
  storeThread(crew.id, [{ sequence: 40 }], { olderCursor: 40, unreadSequences: [1, 40] });
  expect(await runTask()).toEqual(['Maya: @Alex six?']);
});

test('a mention is not notified when its kind is off', async () => {
  const { crew, mention, storeThread, runTask } = await createScenario();
  storeThread(crew.id, [mention]);
  useNotificationKindsStore.setState({ mentions: false, crewMessages: true });
  expect(await runTask()).toEqual([]);
});

test("after a restart, a notification follows its own message's edit and deletion, not a later one's", async () => {
  const { services, crew, mention, storeThread, runTask } = await createScenario();
  storeThread(crew.id, [mention, { body: 'Morning all' }]);
  await runTask();
  const stopObserving = observeNotifiedMessages();
  const update = jest.spyOn(services.localNotifications, 'updateNotification');
  const cancel = jest.spyOn(services.localNotifications, 'cancelNotification').mockClear();

  storeThread(crew.id, [{ ...mention, body: '@Alex seven?', editedAt: 1 }], { lastSequence: 4 });
  expect(await runTask()).toEqual([]);
  expect(update.mock.calls).toMatchObject([[{ body: 'Maya: @Alex seven?' }]]);
  expect(cancel).not.toHaveBeenCalled();

  storeThread(crew.id, [{ sequence: 6 }], { lastSequence: 6 });
  expect(cancel.mock.calls).toEqual([[`thread:${crew.id}`]]);
  stopObserving();
});

test.each(['muted', 'read', 'blocked', 'disabled'])(
  'a direct message that is %s is not notified',
  async (reason) => {
    const { maya, directId, storeThread, runTask } = await createScenario();
    storeThread(directId, [{}], {
      isMuted: reason === 'muted',
      unreadSequences: reason === 'read' ? [] : [1],
    });
    if (reason === 'blocked') blockedUsersQuery.updateData(() => ({ blockedUsers: [maya] }));
    useNotificationKindsStore.setState({ directMessages: reason !== 'disabled' });
    expect(await runTask()).toEqual([]);
  },
);

test('the task sends a queued message before it ends', async () => {
  const { services, crew, user, runTask } = await createScenario();
  const message = buildMessage({ threadId: crew.id, senderId: user.id });
  services.socketClient.sendEvent = jest.fn(async () => message);
  const { id, threadId, body, createdAt } = message;
  getSession().chatClient.sendMessage({ id, threadId, body, createdAt });
  await runTask();
  expect(services.socketClient.sendEvent).toHaveBeenCalledTimes(1);
  expect(getSession().outbox.statusStore.getState().items).toEqual([]);
});

test('a cold start without React opens one session, which a concurrent launch shares', async () => {
  const user = buildUser();
  const services = createTestServices();
  services.apiClient.callRoute = async () => ({ challenges: [] });
  await services.keyValueStorage.setItem('signedInUserId', user.id);
  await services.keyValueStorage.setItem(`${user.id}:user`, encodeStoredValue(user));
  await services.tokenStore.writeToken('token');
  useAuthStore.setState({ status: 'restoring' });
  const register = jest.spyOn(services.pushGateway, 'register');
  await Promise.all([runBackgroundSync(services), restoreAccount()]);
  expect(getSession().userId).toBe(user.id);
  expect(register).toHaveBeenCalledTimes(1);
});

test('sign-out cancels the task, and a late run makes no connection', async () => {
  const { services, runTask } = await createScenario();
  const cancelTask = jest.spyOn(services.backgroundScheduler, 'cancelTask');
  const connect = jest.spyOn(services.socketClient, 'connect');
  await endAccountSession('signOut');
  await runTask();
  expect(cancelTask).toHaveBeenCalledTimes(1);
  expect(connect).not.toHaveBeenCalled();
});
