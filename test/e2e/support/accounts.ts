import { expect, type Page } from '@playwright/test';
import type { Unit } from '@rackmates/core/models/primitives';
import type { MailInbox } from '../../../dev/server/mailInbox';

interface Profile {
  displayName: string;
  unit?: Unit;
  bodyweight?: string;
  password?: string;
}

export const getEmailField = (page: Page) => page.getByRole('textbox', { name: 'E-mail' });
export const getCodeField = (page: Page) =>
  page.getByRole('textbox', { name: 'Code', exact: true });

/** Starts on a screen with an e-mail field, and ends on the code screen. */
export async function requestCode(page: Page, email: string): Promise<void> {
  await getEmailField(page).fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(getCodeField(page)).toBeVisible();
}

export async function verifyEmail(page: Page, inbox: MailInbox, email: string): Promise<void> {
  await requestCode(page, email);
  await getCodeField(page).fill(inbox.findLatestCode(email));
}

export async function setUpProfile(
  page: Page,
  { displayName, unit = 'kg', bodyweight = '', password = '' }: Profile,
): Promise<void> {
  await page.getByRole('textbox', { name: 'Display name' }).fill(displayName);
  await page.getByRole('radio', { name: unit }).click();
  await page.getByRole('textbox', { name: 'Bodyweight' }).fill(bodyweight);
  await page.getByRole('textbox', { name: 'Password (optional)' }).fill(password);
  await page.getByRole('checkbox', { name: 'I accept the terms' }).check();
  await page.getByRole('button', { name: 'Create account' }).click();
  await expect(page.getByRole('heading', { name: 'Set up your profile' })).toBeHidden();
}

/** Starts on Welcome, and ends signed in. */
export async function signUp(
  page: Page,
  inbox: MailInbox,
  { email, ...profile }: Profile & { email: string },
): Promise<void> {
  await page.getByRole('button', { name: 'Create account' }).click();
  await verifyEmail(page, inbox, email);
  await setUpProfile(page, profile);
}

/** Starts on Welcome, and ends once the form is submitted. */
export async function submitPassword(page: Page, email: string, password: string): Promise<void> {
  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.getByRole('radio', { name: 'With a password' }).click();
  await getEmailField(page).fill(email);
  await page.getByRole('textbox', { name: 'Password' }).fill(password);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

/** Starts on Settings, and ends on Welcome. */
export async function signOut(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('heading', { name: 'Rackmates' })).toBeVisible();
}
