import { getDirectThreadId } from '@rackmates/core/rules/threadIds';
import { AppState } from 'react-native';
import { useFakeNotifications } from '../../../../../dev/app/standIns/fakeLocalNotifications';
import { emitTestNotification } from '../../../../../dev/app/standIns/fakePushGateway';
import { buildMessage, buildThread } from '../../../../../test/factories/messages';
import { openTestCrew } from '../../../../../test/support/mobile/testCrew';
import { endAccountSession } from '../../../actions/account/accountLifecycle';
import { getSession } from '../../account/accountSession';
import { useMessageBannerStore, waitForNotifications } from '../../notifications/presentation';
import { blockedUsersQuery } from '../../safety/blockedUsersStore';
import { useChatStore } from '../chatStore';
import { suppressThreadNotifications } from '../messageNotifications';

const getBanner = () => useMessageBannerStore.getState().banner;

beforeEach(() => {
  AppState.currentState = 'active';
  useFakeNotifications.setState([], true);
});

test('a message in the foreground raises a banner that opens its thread', async () => {
  const { crew, receiveMessage } = await openTestCrew();
  receiveMessage({ body: 'Leg\nday?' });
  expect(getBanner()).toMatchObject({
    title: 'Dawn Patrol',
    body: 'Maya: Leg day?',
    path: `crews/${crew.id}`,
  });
  expect(useFakeNotifications.getState()).toEqual([]);
});

test('in the background a thread has one local notification, even if it was left open', async () => {
  const { crew, receiveMessage } = await openTestCrew();
  suppressThreadNotifications(crew.id);
  AppState.currentState = 'background';
  receiveMessage({ body: 'First' });
  receiveMessage({ body: 'Second' });
  expect(useFakeNotifications.getState()).toMatchObject([
    { channel: 'messages', body: 'Maya: Second', path: `crews/${crew.id}` },
  ]);
  suppressThreadNotifications(crew.id);
  expect(useFakeNotifications.getState()).toEqual([]);
});

test('posts and notices raise no banner and are not unread', async () => {
  const { crew, receiveMessage } = await openTestCrew();
  receiveMessage({ body: 'Tomorrow at six?' });
  receiveMessage({ kind: 'pr', body: null, post: { kind: 'pr', exerciseName: 'Squat' } });
  receiveMessage({ body: '(left the crew)', notice: { type: 'left' } });
  expect(getBanner()?.body).toBe('Maya: Tomorrow at six?');
  expect(useChatStore.getState().threadsById[crew.id].unreadSequences).toEqual([1]);
});

test.each([
  ['Maya: 📋 Wave', { type: 'split', name: 'Wave', dayCount: 4, weekCount: 4, copyOwnerIds: [] }],
  ['Maya: Crew programme: Wave', { type: 'crewProgramme', name: 'Wave', weekCount: 8 }],
])('an attachment notifies as "%s"', async (expectedBody, attachment) => {
  const { receiveMessage } = await openTestCrew();
  AppState.currentState = 'background';
  receiveMessage({ body: 'Fallback', attachment });
  expect(useFakeNotifications.getState()).toMatchObject([{ body: expectedBody }]);
});

test('sign-out cancels the notifications of unread messages', async () => {
  const { receiveMessage } = await openTestCrew();
  AppState.currentState = 'background';
  receiveMessage();
  expect(useFakeNotifications.getState()).toHaveLength(1);
  await endAccountSession('signOut');
  expect(useFakeNotifications.getState()).toEqual([]);
});

test('nothing is raised for own messages, blocked users, or open and muted threads', async () => {
  const { services, crew, user, maya, receiveMessage } = await openTestCrew();
  receiveMessage({ senderId: user.id });

  blockedUsersQuery.updateData(() => ({ blockedUsers: [maya] }));
  receiveMessage();
  blockedUsersQuery.updateData(() => ({ blockedUsers: [] }));

  const endSuppression = suppressThreadNotifications(crew.id);
  receiveMessage();
  endSuppression();

  const settings = { threadId: crew.id, isMuted: true, lastReadSequence: 0, settingsRevision: 1 };
  services.emitServerEvent('thread:settings', settings);
  receiveMessage();

  expect(getBanner()).toBeNull();
});

test('the fake gateway emits test notifications until sign-out', async () => {
  await openTestCrew();
  emitTestNotification();
  expect(getBanner()?.title).toBe('Test notification');
  await endAccountSession('signOut');
  emitTestNotification();
  expect(getBanner()).toBeNull();
});

test.each(['active', 'background'] as const)(
  'in the %s state a notification goes when its own message is deleted',
  async (appState) => {
    const { services, crew, receiveMessage } = await openTestCrew();
    AppState.currentState = appState;
    receiveMessage({ body: 'First' });
    receiveMessage({ body: 'Second' });
    const getShownText = () => (getBanner() ?? useFakeNotifications.getState()[0])?.body;
    const [first, second] = useChatStore.getState().threadsById[crew.id].messages;
    const deletion = { status: 'deleted', body: null };

    services.emitServerEvent('message:delete', { ...first, ...deletion, revision: 3 });
    expect(getShownText()).toBe('Maya: Second');
    services.emitServerEvent('message:delete', { ...second, ...deletion, revision: 4 });
    expect(getShownText()).toBeUndefined();
  },
);

test.each([false, true])(
  'a message in a direct chat that the phone does not hold follows isMuted = %s',
  async (isMuted) => {
    const { services, user, maya } = await openTestCrew();
    const id = getDirectThreadId(user.id, maya.id);
    const message = buildMessage({ threadId: id, senderId: maya.id, body: 'Hi' });
    services.apiClient.callRoute = async () =>
      buildThread({ id, messages: [message], unreadSequences: [message.sequence], isMuted });
    services.emitServerEvent('message:new', message);
    await jest.advanceTimersByTimeAsync(0);
    expect(useChatStore.getState().threadsById[id]).toMatchObject({ isMuted });
    expect(getBanner()).toEqual(
      isMuted
        ? null
        : { id: `thread:${id}`, title: 'Maya', body: 'Hi', path: `messages/${maya.id}` },
    );
  },
);

test('a notification follows an edit that precedes the stored page, from a bootstrap or an event', async () => {
  const { services, crew, receiveMessage } = await openTestCrew();
  receiveMessage({ body: 'Six?' });
  const [message] = useChatStore.getState().threadsById[crew.id].messages;
  services.apiClient.callRoute = async () => ({
    messages: [{ ...message, body: 'Seven?', editedAt: 1, revision: 50 }],
  });
  const messages = [buildMessage({ threadId: crew.id, sequence: 60 })];
  await getSession().chatClient.applyBootstrap({
    threads: [
      buildThread({
        id: crew.id,
        messages,
        olderCursor: 60,
        lastSequence: 60,
        unreadSequences: [1],
      }),
    ],
  });
  await waitForNotifications();
  expect(getBanner()?.body).toBe('Maya: Seven?');

  services.emitServerEvent('message:update', {
    ...message,
    body: 'Eight?',
    editedAt: 2,
    revision: 61,
  });
  expect(getBanner()?.body).toBe('Maya: Eight?');
});
