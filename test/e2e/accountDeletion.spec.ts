import type { Page } from '@playwright/test';
import { buildWorkout } from '../factories/workouts';
import { postCard, uploadMedia } from '../support/cards';
import { createCrew } from '../support/crews';
import { sendMessage } from '../support/messages';
import { saveWorkout } from '../support/workouts';
import { submitPassword, verifyEmail } from './support/accounts';
import { getComposer, getMessageList, typeAndSend } from './support/chat';
import { setOffline } from './support/device';
import { expect, test } from './support/fixtures';

const readStorage = (page: Page) => page.evaluate(() => JSON.stringify(localStorage));

async function expectAccountErased(page: Page, userId: string): Promise<void> {
  await expect(page.getByText('Your account has been deleted')).toBeVisible();
  await expect.poll(() => readStorage(page)).not.toContain(userId);
}

test('acceptance 12: after deletion sign-in fails and the chat shows "Deleted user"', async ({
  server,
  openApp,
}) => {
  const alex = await server.createUser({ displayName: 'Alex', password: 'correct horse' });
  const maya = await server.createUser({ displayName: 'Maya' });
  const crew = await createCrew(alex, [maya]);
  const workout = await saveWorkout(alex, buildWorkout());
  await postCard(alex, workout.id, {
    caption: 'Heavy day',
    selfieMediaId: await uploadMedia(alex),
  });
  await sendMessage(alex, crew.id, 'Save me a rack');
  const mayaMessages = getMessageList(await openApp(maya, `/crews/${crew.id}`));
  await expect(mayaMessages).toContainText('Heavy day');

  const page = await openApp(alex, '/profile');
  await page.getByRole('button', { name: 'Settings', exact: true }).click();
  await page.getByRole('button', { name: 'Delete account' }).click();
  const deleteButton = page.getByRole('button', { name: 'Delete my account' });
  await page.getByLabel('Type DELETE to confirm').fill('DELET');
  await expect(deleteButton).toBeDisabled();
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await deleteButton.click();
  await expectAccountErased(page, alex.id);

  await expect(mayaMessages.getByText('Deleted user').first()).toBeVisible();
  await expect(mayaMessages).not.toContainText(/Alex|Heavy day|Save me a rack/i);

  await submitPassword(page, alex.email, 'correct horse');
  await expect(page.getByText('Wrong e-mail or password.')).toBeVisible();
  await page.getByRole('radio', { name: 'With a code' }).click();
  await verifyEmail(page, server.inbox, alex.email);
  await expect(page.getByRole('heading', { name: 'No account for this e-mail' })).toBeVisible();
});

test('the web page deletes an account after an e-mail code and its devices erase their unsynced items', async ({
  server,
  openApp,
}) => {
  const user = await server.createUser();
  const appPage = await openApp(user, `/crews/${(await createCrew(user)).id}`);
  await expect(getComposer(appPage)).toBeVisible();
  await setOffline(appPage, true);
  await typeAndSend(appPage, 'Still in the outbox');
  await expect.poll(() => readStorage(appPage)).toContain('Still in the outbox');

  const page = await openApp(undefined, '/delete-account');
  await verifyEmail(page, server.inbox, user.email);
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await expect(page.getByRole('heading')).toHaveText('Your account has been deleted');
  await setOffline(appPage, false);
  await expectAccountErased(appPage, user.id);
});

test('a deletion whose response is lost still erases the device', async ({ server, openApp }) => {
  const user = await server.createUser();
  const page = await openApp(user, '/settings');
  await page.route('**/v1/account*', async (route) => {
    if (route.request().method() === 'DELETE') await route.fetch();
    await route.abort();
  });
  await page.getByRole('radio', { name: 'lb' }).click();
  await expect(page.getByRole('button', { name: 'Sync' })).toContainText('1 waiting');
  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await expectAccountErased(page, user.id);
});
