import type { Page } from '@playwright/test';
import { accountRoutes, PAGE_PATHS } from '@rackmates/core/models/accounts';
import { MAX_CREW_MEMBERS } from '@rackmates/core/models/limits';
import { messageRoutes } from '@rackmates/core/models/messages';
import { getDirectThreadId } from '@rackmates/core/rules/threadIds';
import { createCrew } from '../support/crews';
import { sendMessage } from '../support/messages';
import { getCodeField, requestCode, submitPassword } from './support/accounts';
import { getBanner, getMessage, openMessageActions, typeAndSend } from './support/chat';
import { setOffline } from './support/device';
import { expect, test } from './support/fixtures';
import { expectFinishedScreen } from './support/screenChecks';
import { getButton } from './support/workout';

const LONG_NAME = 'Maximiliana Wolfenbüttel';
const LONG_CREW_NAME = 'Wednesday Morning Barbell Club';
const LONG_EMAIL = 'maximiliana.wolfenbuettel@weightlifting.rackmates.test';

async function expectScreenShowing(page: Page, text: string, screenName: string): Promise<void> {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await expectFinishedScreen(page, screenName);
}

async function expectFinishedSheet(
  page: Page,
  buttonName: string,
  sheetName: string,
): Promise<void> {
  const sheet = page.getByRole('dialog');
  await page.getByRole('button', { name: buttonName }).click();
  await expect(sheet.getByRole('heading')).toBeInViewport();
  await expectFinishedScreen(page, sheetName);
  await getButton(sheet, 'Dismiss').click({ position: { x: 5, y: 5 } });
  await expect(sheet).toBeHidden();
}

test('the sign-in screens and the web pages are finished', async ({ server, openApp }) => {
  const page = await openApp();
  await expectScreenShowing(page, 'Get stronger with your friends', 'welcome');
  await submitPassword(page, LONG_EMAIL, 'forgotten');
  await expectScreenShowing(page, 'Wrong e-mail or password.', 'sign-in-error');
  await getButton(page, 'Forgot your password?').click();
  await setOffline(page, true);
  await getButton(page, 'Send code').click();
  await expectScreenShowing(page, "Can't reach Rackmates", 'code-request-offline');
  await setOffline(page, false);
  await requestCode(page, LONG_EMAIL);
  await getButton(page, 'Save password').click();
  await expectScreenShowing(page, 'Enter the 6-digit code.', 'code-error');
  await getCodeField(page).fill(server.inbox.findLatestCode(LONG_EMAIL));
  await page.getByRole('textbox', { name: 'New password' }).fill('battery staple');
  await getButton(page, 'Save password').click();
  await expectScreenShowing(page, 'No account for this e-mail', 'no-account');
  await getButton(page, 'Create account').click();
  await expectScreenShowing(page, 'Set up your profile', 'profile-setup');
  await getButton(page, 'Create account').click();
  await expectScreenShowing(page, 'Accept the terms to continue.', 'profile-setup-error');

  for (const pageName of ['privacy', 'deleteAccount'] as const) {
    await expectFinishedScreen(await openApp(undefined, PAGE_PATHS[pageName]), `${pageName}-page`);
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
  await expectScreenShowing(page, 'Bodyweight', 'settings');
  await expectFinishedSheet(page, 'Bodyweight', 'bodyweight-sheet');
  await expectFinishedSheet(page, 'Rest timer', 'rest-default-sheet');
  await getButton(page, 'Change password').click();
  await expectScreenShowing(page, 'Current password', 'change-password');
  await getButton(page, 'Back').click();
  await getButton(page, 'Blocked people').click();
  await expectScreenShowing(page, 'Nobody is blocked', 'blocked-users-empty');
  await user.request(accountRoutes.blockUser, { params: { userId: mate.id } });
  await expectScreenShowing(page, 'Unblock', 'blocked-users');
  await getButton(page, 'Back').click();
  await getButton(page, 'Delete account').click();
  await expectScreenShowing(page, 'Type DELETE to confirm', 'delete-account');
});

test('the screens of a first crew are finished', async ({ server, openApp }) => {
  const page = await openApp(await server.createUser(), '/crews');
  await expectScreenShowing(page, 'Lift with your friends', 'crews-empty');
  await getButton(page, 'Join with a code').click();
  await page.getByLabel('Invite code').fill('WWWWW0');
  await getButton(page, 'Join crew').click();
  await expectScreenShowing(page, 'Code not found', 'join-crew-error');
  await getButton(page, 'Back').click();
  await getButton(page, 'Create a crew').click();
  await page.getByLabel('Crew name').fill(LONG_CREW_NAME);
  await expectFinishedScreen(page, 'create-crew');
  await getButton(page, 'Create crew').click();
  await expectScreenShowing(page, 'Invite your friends', 'crew-chat-empty');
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
  await user.request(messageRoutes.deleteMessage, { params: { messageId: deletedMessage.id } });
  const body = 'Squats at 7 tomorrow, then breakfast. Who is in?';
  const message = await sendMessage(mate, crew.id, body);
  await user.request(messageRoutes.addReaction, {
    params: { messageId: message.id, reactionId: 'reaction-fire' },
  });
  await sendMessage(user, crew.id, 'Save me a rack');
  await sendMessage(mate, getDirectThreadId(user.id, mate.id), 'Spot me on Friday?');
  await mate.request(accountRoutes.blockUser, { params: { userId: user.id } });

  const page = await openApp(user, '/crews');
  await expectScreenShowing(page, 'Spot me on Friday?', 'crews');
  await expectFinishedSheet(page, 'New message', 'crew-mate-picker');
  await page.getByRole('button', { name: 'Spot me on Friday?' }).click();
  await typeAndSend(page, 'Sure');
  await expectScreenShowing(page, 'Not sent.', 'direct-chat-error');
  await expectFinishedSheet(page, 'Chat options', 'direct-chat-menu');

  await sendMessage(otherMates[0], crew.id, 'In');
  await getBanner(page).getByRole('button', { name: LONG_CREW_NAME }).click();
  await expectScreenShowing(page, body, 'crew-chat');
  await openMessageActions(getMessage(page, `${LONG_NAME}: ${body}`));
  await expectFinishedScreen(page, 'message-actions');
  await expectFinishedSheet(page, 'Report', 'report-sheet');
  await setOffline(page, true);
  await typeAndSend(page, 'No signal in the basement');
  await expectScreenShowing(page, 'Offline. Messages will send later.', 'crew-chat-offline');
  await getButton(page, 'Crew settings').click();
  await expectScreenShowing(page, 'Lifter 28', 'crew-settings');
  await expectFinishedSheet(page, `Name ${LONG_CREW_NAME}`, 'rename-crew-sheet');
  await expectFinishedSheet(page, `Options for ${LONG_NAME}`, 'member-sheet');
});
