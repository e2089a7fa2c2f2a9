import type { Page } from '@playwright/test';
import { authRoutes } from '@rackmates/core/models/auth';
import { DAY_MS, HOUR_MS } from '@rackmates/core/rules/calendar';
import { getOutcome, getWrongCode, requestCode as requestCodeFromApi } from '../support/accounts';
import type { TestServer } from '../support/testServer';
import { getCodeField, requestCode } from './support/accounts';
import { openDeepLink } from './support/deepLinks';
import { expect, test } from './support/fixtures';
import { expectScreenWithText } from './support/screenChecks';
import { getButton } from './support/workout';

const email = 'maya+gym@rackmates.test';
const password = 'correct horse';

const getField = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
const expectHome = (page: Page) =>
  expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();

/** Delivers the link to the running app, as a phone does. */
async function openLatestLink(page: Page, { inbox }: TestServer): Promise<void> {
  await expect(page.getByRole('heading').first()).toBeVisible();
  await openDeepLink(page, `/email-link${new URL(inbox.findLatestLink(email)).search}`);
}

/** Presses the button; the server handles the request, and its response is lost. */
async function submitWithLostResponse(page: Page, buttonName: string, path: string): Promise<void> {
  await page.route(
    `**${path}`,
    (route) => route.fetch().then(() => route.abort('internetdisconnected')),
    { times: 1 },
  );
  await getButton(page, buttonName).click();
  await expect(page.getByRole('alert')).toContainText("Can't reach Rackmates");
}

test('the link signs in when others have spent the budgets, and a lost device is signed out', async ({
  server,
  openApp,
}) => {
  const lostPhone = await server.createUser({ email });
  await server.services.auth.createSession(
    server.services.database,
    lostPhone.id,
    'Pixel 8 Pro, Android 15',
  );
  for (let index = 0; index < 25; index += 1) {
    if (index % 5 === 0) await requestCodeFromApi(server, email);
    const code = getWrongCode(server.inbox.findLatestCode(email));
    await getOutcome(lostPhone.callRoute(authRoutes.verifyCode, { body: { email, code } }));
  }
  const page = await openApp(undefined, '/sign-in');
  await requestCode(page, email);
  await getCodeField(page).fill(server.inbox.findLatestCode(email));
  await expectScreenWithText(page, 'refused-code', 'Open the link in the e-mail');

  await page.goto('/dev/inbox');
  await page.getByRole('link').first().click();
  await expectScreenWithText(page, 'link-page', 'Continue in the app');
  await page.getByRole('link', { name: 'Open Rackmates' }).click();
  await expectScreenWithText(page, 'email-link', email);
  await getButton(page, 'Continue').click();
  await expectHome(page);

  await page.goto('/settings');
  await getButton(page, 'Signed-in devices').click();
  await expectScreenWithText(page, 'signed-in-devices', 'Web browser');
  await getButton(page, 'Sign out Unnamed device').click();
  await getButton(page.getByRole('alertdialog'), 'Sign out').click();
  await expect(page.getByText('Unnamed device')).toHaveCount(0);
  expect(await getOutcome(lostPhone.callRoute(authRoutes.listDevices))).toBe('unauthorized');
});

test('Save password can be repeated after a lost response, and Delete my account after a failure', async ({
  server,
  openApp,
}) => {
  const { callRoute } = await server.createUser({ email, password });
  const signIn = (password: string) =>
    getOutcome(callRoute(authRoutes.signIn, { body: { email, password } }));
  const page = await openApp();
  const savePasswordTwice = async (path: string, firstPassword: string, lastPassword: string) => {
    await requestCodeFromApi(server, email);
    await openLatestLink(page, server);
    await getButton(page, 'Choose a new password').click();
    await getField(page, 'New password').fill(firstPassword);
    await submitWithLostResponse(page, 'Save password', path);
    await getField(page, 'New password').fill(lastPassword);
    await getButton(page, 'Save password').click();
    await expect(page.getByText('Password saved')).toBeVisible();
    expect(await signIn(lastPassword)).toBe('signedIn');
  };
  await savePasswordTwice(authRoutes.verifyLink.path, 'battery stapel', 'battery staple');
  await savePasswordTwice(authRoutes.changePassword.path, 'chalk and iron', 'chalk and iron');

  await page.goto('/settings/delete-account');
  await page.getByRole('textbox').fill('DELETE');
  await page.route('**/v1/account?*', (route) => route.abort('internetdisconnected'), { times: 1 });
  await getButton(page, 'Delete my account').click();
  await expect(page.getByRole('alert')).toContainText("Can't reach Rackmates");
  await getButton(page, 'Delete my account').click();
  await expect(page.getByText('Your account has been deleted.')).toBeVisible();
});

test('the address changes with two codes, and with a code and a week-old password', async ({
  server,
  openApp,
  advanceTime,
}) => {
  const page = await openApp(await server.createUser({ email, password }), '/settings');
  const enterNewAddress = async (newEmail: string, method: string) => {
    await getButton(page, 'Change e-mail').click();
    await getField(page, 'New e-mail').fill(newEmail);
    await page.getByRole('radio', { name: method }).click();
    await expectScreenWithText(page, 'change-email', "We'll send a code");
    await page.getByRole('button', { name: 'Send code' }).click();
    await expect(getButton(page, 'Save e-mail')).toBeVisible();
    await getField(page, 'Code from the new address').fill(server.inbox.findLatestCode(newEmail));
  };

  await enterNewAddress('second@rackmates.test', 'With a code');
  const currentCode = server.inbox.findLatestCode(email);
  await getField(page, 'Code from the current address').fill(getWrongCode(currentCode));
  await expectScreenWithText(page, 'change-email-codes', 'That code is wrong or has expired');
  await getField(page, 'Code from the current address').fill(currentCode);
  await expect(page).toHaveURL('/settings');
  await expect(page.getByText('second@rackmates.test')).toBeVisible();

  await advanceTime(7 * DAY_MS);
  await enterNewAddress('third@rackmates.test', 'With a password');
  await getField(page, 'Password').fill(password);
  await submitWithLostResponse(page, 'Save e-mail', authRoutes.changeEmail.path);
  await getButton(page, 'Save e-mail').click();
  await expect(page).toHaveURL('/settings');
  await expect(page.getByText('third@rackmates.test')).toBeVisible();
});

test('a sign-up by link that outlasts its token gets a new code and keeps the profile', async ({
  server,
  openApp,
  advanceTime,
}) => {
  const page = await openApp();
  await requestCodeFromApi(server, email);
  await openLatestLink(page, server);
  await getButton(page, 'Continue').click();
  await getField(page, 'Display name').fill('Maya');
  await page.getByRole('checkbox', { name: 'I accept the terms' }).check();
  await advanceTime(HOUR_MS);
  await getButton(page, 'Create account').click();
  await expectScreenWithText(page, 'expired-sign-up', 'That code has expired');
  await getButton(page, 'Send a new code').click();
  await expect(getCodeField(page)).toBeVisible();
  await getCodeField(page).fill(server.inbox.findLatestCode(email));
  await expect(getField(page, 'Display name')).toHaveValue('Maya');
  await getButton(page, 'Create account').click();
  await expectHome(page);
});
