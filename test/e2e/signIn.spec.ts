import type { Page } from '@playwright/test';
import { MINUTE_MS } from '@rackmates/core/rules/calendar';
import { createCrew } from '../support/crews';
import {
  getCodeField,
  getEmailField,
  requestCode,
  setUpProfile,
  signOut,
  signUp,
  submitPassword,
  verifyEmail,
} from './support/accounts';
import { setOffline } from './support/device';
import { expect, test } from './support/fixtures';

const email = 'maya@rackmates.test';
const password = 'correct horse';

const getButtonContaining = (page: Page, name: string) => page.getByRole('button', { name });
const expectHome = (page: Page) =>
  expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();

test('a new user signs up, signs out and signs in with the password', async ({
  server,
  openApp,
}) => {
  const page = await openApp();
  await signUp(page, server.inbox, {
    email,
    password,
    displayName: 'Maya',
    unit: 'lb',
    bodyweight: '135,5',
  });
  await expect(getButtonContaining(page, 'Create your split')).toBeVisible();
  await page.goto('/settings');
  await expect(getButtonContaining(page, 'Bodyweight')).toContainText('135.5 lb');
  await signOut(page);

  await submitPassword(page, email, 'wrong password');
  await expect(page.getByRole('alert')).toHaveText('Wrong e-mail or password.');
  await expect(getEmailField(page)).toHaveValue(email);
  await page.getByRole('textbox', { name: 'Password' }).fill(password);
  await page.keyboard.press('Enter');
  await expectHome(page);
});

test('an unreachable server, a wrong code and an expired code each get their message', async ({
  server,
  openApp,
  advanceTime,
}) => {
  await server.createUser({ email });
  const page = await openApp(undefined, '/sign-in');
  await getEmailField(page).fill(email);
  await setOffline(page, true);
  await getButtonContaining(page, 'Send code').click();
  await expect(page.getByRole('alert')).toContainText("Can't reach Rackmates");
  await expect(getEmailField(page)).toHaveValue(email);

  await setOffline(page, false);
  await requestCode(page, email);
  const code = server.inbox.findLatestCode(email);
  await getCodeField(page).fill(code === '000000' ? '000001' : '000000');
  await expect(page.getByRole('alert')).toContainText('Wrong code');
  await advanceTime(10 * MINUTE_MS);
  await getCodeField(page).fill(code);
  await expect(page.getByRole('alert')).toContainText('That code has expired');

  await getButtonContaining(page, 'Send a new code').click();
  await expect(getCodeField(page)).toHaveValue('');
  await getCodeField(page).fill(server.inbox.mails.at(-1).subject);
  await expectHome(page);
});

test('signing in without an account offers to create one, which needs the terms', async ({
  server,
  openApp,
}) => {
  const page = await openApp(undefined, '/sign-in');
  await verifyEmail(page, server.inbox, email);
  await expect(page.getByRole('heading', { name: 'No account for this e-mail' })).toBeVisible();
  await getButtonContaining(page, 'Create account').click();

  await page.getByRole('textbox', { name: 'Bodyweight' }).fill('8');
  await page.getByRole('textbox', { name: 'Password' }).fill('short');
  await getButtonContaining(page, 'Create account').click();
  await expect(page.getByRole('alert')).toContainText([
    'Use 2 to 24 characters.',
    'Enter 20 to 400 kg, or leave it empty.',
    'Use 8 to 128 characters.',
    'Accept the terms to continue.',
  ]);
  const privacyPage = page.context().waitForEvent('page');
  await page.getByRole('link', { name: 'privacy policy' }).click();
  await expect(await privacyPage).toHaveTitle('Privacy policy · Rackmates');

  await page.bringToFront();
  await getButtonContaining(page, 'Back').click();
  await getButtonContaining(page, 'Stay').click();
  await expect(page.getByRole('textbox', { name: 'Bodyweight' })).toHaveValue('8');
  await setUpProfile(page, { displayName: 'Maya' });
  await expectHome(page);
});

test('a password reset keeps the typed e-mail and signs other devices out', async ({
  server,
  openApp,
}) => {
  const otherPage = await openApp(await server.createUser({ email, password }));
  const page = await openApp();
  await submitPassword(page, email, 'forgotten');
  await getButtonContaining(page, 'Forgot your password?').click();
  await expect(getEmailField(page)).toHaveValue(email);
  await verifyEmail(page, server.inbox, email);
  await page.getByRole('textbox', { name: 'New password' }).fill('battery staple');
  await getButtonContaining(page, 'Save password').click();
  await expectHome(page);

  await expect(otherPage.getByText('You were signed out')).toBeVisible();
  await submitPassword(otherPage, email, 'battery staple');
  await expectHome(otherPage);
});

test('an invite link opened before sign-up opens Join afterwards', async ({ server, openApp }) => {
  const crew = await createCrew(await server.createUser());
  const page = await openApp(undefined, `/join/${crew.code}`);
  await signUp(page, server.inbox, { email, displayName: 'Maya' });
  await expect(page.getByLabel('Invite code')).toHaveValue(crew.code);
  await getButtonContaining(page, 'Join crew').click();
  await expect(page).toHaveURL(`/crews/${crew.id}`);
});

test('a link to a later step of sign-up opens Welcome', async ({ openApp }) => {
  const page = await openApp(undefined, '/code/sign-up');
  await expect(page).toHaveURL('/welcome');
  await page.goto('/set-up-profile');
  await expect(page).toHaveURL('/welcome');
});
