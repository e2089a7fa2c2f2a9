import { accountRoutes } from '@rackmates/core/models/accounts';
import { MAX_CREW_MEMBERS } from '@rackmates/core/models/limits';
import { PAGE_PATHS } from '@rackmates/core/models/linkPaths';
import { messageRoutes } from '@rackmates/core/models/messageRoutes';
import { getDirectThreadId } from '@rackmates/core/rules/threadIds';
import { createCrew } from '../support/crews';
import { sendMessage } from '../support/messages';
import { getCodeField, requestCode, submitPassword } from './support/accounts';
import { getBanner, getMessage, openMessageActions, typeAndSend } from './support/chat';
import { setOffline } from './support/device';
import { test } from './support/fixtures';
import {
  expectAccessibleScreen,
  expectAccessibleSheet,
  expectScreenWithText,
} from './support/screenChecks';
import { getButton } from './support/workout';

const LONG_NAME = 'Maximiliana Wolfenbüttel';
const LONG_CREW_NAME = 'Wednesday Morning Barbell Club';
const LONG_EMAIL = 'maximiliana.wolfenbuettel@weightlifting.rackmates.test';

test('the sign-in screens and the web pages are finished', async ({ server, openApp }) => {
  const page = await openApp();
  await expectScreenWithText(page, 'welcome', 'Get stronger with your friends');
  await getButton(page, 'Create account').click();
  await expectScreenWithText(page, 'create-account', 'Create your account');
  await getButton(page, 'Back').click();
  await submitPassword(page, LONG_EMAIL, 'forgotten');
  await expectScreenWithText(page, 'sign-in-error', 'Wrong e-mail or password.');
  await getButton(page, 'Forgot your password?').click();
  await setOffline(page, true);
  await getButton(page, 'Send code').click();
  await expectScreenWithText(page, 'code-request-offline', "Can't reach Rackmates");
  await setOffline(page, false);
  await requestCode(page, LONG_EMAIL);
  await getButton(page, 'Save password').click();
  await expectScreenWithText(page, 'code-error', 'Enter the 6-digit code.');
  await getCodeField(page).fill(server.inbox.findLatestCode(LONG_EMAIL));
  await page.getByRole('textbox', { name: 'New password' }).fill('battery staple');
  await getButton(page, 'Save password').click();
  await expectScreenWithText(page, 'no-account', 'No account for this e-mail');
  await getButton(page, 'Create account').click();
  await expectScreenWithText(page, 'profile-setup', 'Set up your profile');
  await getButton(page, 'Create account').click();
  await expectScreenWithText(page, 'profile-setup-error', 'Accept the terms to continue.');

  for (const pageName of ['privacy', 'deleteAccount'] as const) {
    await expectAccessibleScreen(
      await openApp(undefined, PAGE_PATHS[pageName]),
      `${pageName}-page`,
    );
  }
});

test('the settings screens are finished', async ({ server, openApp }) => {
  const user = await server.createUser({
    displayName: LONG_NAME,
    email: LONG_EMAIL,
    password: 'correct horse',
  });
  const mate = await server.createUser({ displayName: LONG_NAME });
  await createCrew(user, [mate]);
  const page = await openApp(user, '/settings');
  await expectScreenWithText(page, 'settings', 'Bodyweight');
  await expectAccessibleSheet(page, 'bodyweight-sheet', 'Bodyweight');
  await expectAccessibleSheet(page, 'rest-default-sheet', 'Rest timer');
  await getButton(page, 'Change password').click();
  await expectScreenWithText(page, 'change-password', 'Current password');
  await getButton(page, 'Back').click();
  await getButton(page, 'Blocked people').click();
  await expectScreenWithText(page, 'blocked-users-empty', 'Nobody is blocked');
  await user.callRoute(accountRoutes.blockUser, { params: { userId: mate.id } });
  await expectScreenWithText(page, 'blocked-users', 'Unblock');
  await getButton(page, 'Back').click();
  await getButton(page, 'Delete account').click();
  await expectScreenWithText(page, 'delete-account', 'Type DELETE to confirm');
});

test('the screens of a first crew are finished', async ({ server, openApp }) => {
  const page = await openApp(await server.createUser(), '/crews');
  await expectScreenWithText(page, 'crews-empty', 'Lift with your friends');
  await getButton(page, 'Join with a code').click();
  await page.getByLabel('Invite code').fill('WWWWW0');
  await getButton(page, 'Join crew').click();
  await expectScreenWithText(page, 'join-crew-error', 'Code not found');
  await getButton(page, 'Back').click();
  await getButton(page, 'Create a crew').click();
  await page.getByLabel('Crew name').fill(LONG_CREW_NAME);
  await expectAccessibleScreen(page, 'create-crew');
  await getButton(page, 'Create crew').click();
  await expectScreenWithText(page, 'crew-chat-empty', 'Invite your friends');
});

test('the screens of a full crew are finished', async ({ server, openApp }) => {
  const user = await server.createUser();
  const [mate, ...otherMates] = await Promise.all(
    Array.from({ length: MAX_CREW_MEMBERS - 1 }, (_, index) =>
      server.createUser({ displayName: index === 0 ? LONG_NAME : `Lifter ${index}` }),
    ),
  );
  const crew = await createCrew(user, [mate, ...otherMates], { name: LONG_CREW_NAME });
  const deletedMessage = await sendMessage(otherMates[0], crew.id, 'Wrong chat');
  await user.callRoute(messageRoutes.deleteMessage, { params: { messageId: deletedMessage.id } });
  const body = 'Squats at 7 tomorrow, then breakfast. Who is in?';
  const message = await sendMessage(mate, crew.id, body);
  await user.callRoute(messageRoutes.addReaction, {
    params: { messageId: message.id, reactionId: 'reaction-fire' },
  });
  await sendMessage(user, crew.id, 'Save me a rack');
  await sendMessage(mate, getDirectThreadId(user.id, mate.id), 'Spot me on Friday?');
  await mate.callRoute(accountRoutes.blockUser, { params: { userId: user.id } });

  const page = await openApp(user, '/crews');
  await expectScreenWithText(page, 'crews', 'Spot me on Friday?');
  await expectAccessibleSheet(page, 'crew-mate-picker', 'New message');
  await page.getByRole('button', { name: 'Spot me on Friday?' }).click();
  await typeAndSend(page, 'Sure');
  await expectScreenWithText(page, 'direct-chat-error', 'Not sent.');
  await expectAccessibleSheet(page, 'direct-chat-menu', 'Chat options');

  await sendMessage(otherMates[0], crew.id, 'In');
  await getBanner(page).getByRole('button', { name: LONG_CREW_NAME }).click();
  await expectScreenWithText(page, 'crew-chat', body);
  await openMessageActions(getMessage(page, `${LONG_NAME}: ${body}`));
  await expectAccessibleScreen(page, 'message-actions');
  await expectAccessibleSheet(page, 'report-sheet', 'Report');
  await setOffline(page, true);
  await typeAndSend(page, 'No signal in the basement');
  await expectScreenWithText(page, 'crew-chat-offline', 'Offline. Messages will send later.');
  await getButton(page, 'Crew settings').click();
  await expectScreenWithText(page, 'crew-settings', 'Lifter 28');
  await expectAccessibleSheet(page, 'rename-crew-sheet', `Name ${LONG_CREW_NAME}`);
  await expectAccessibleSheet(page, 'member-sheet', `Options for ${LONG_NAME}`);
});
