import { buildWorkout } from '../factories/workouts';
import { postCard, uploadMedia } from '../support/cards';
import { createCrew } from '../support/crews';
import { sendMessage } from '../support/messages';
import { saveWorkout } from '../support/workouts';
import { submitPassword, verifyEmail } from './support/accounts';
import { getMessageList } from './support/chat';
import { expect, test } from './support/fixtures';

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
  await expect(page.getByText('Your account has been deleted')).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(alex.id);

  await expect(mayaMessages.getByText('Deleted user').first()).toBeVisible();
  await expect(mayaMessages).not.toContainText(/Alex|Heavy day|Save me a rack/i);

  await submitPassword(page, alex.email, 'correct horse');
  await expect(page.getByText('Wrong e-mail or password.')).toBeVisible();
  await page.getByRole('radio', { name: 'With a code' }).click();
  await verifyEmail(page, server.inbox, alex.email);
  await expect(page.getByRole('heading', { name: 'No account for this e-mail' })).toBeVisible();
});

test('the web page deletes an account after an e-mail code and signs its devices out', async ({
  server,
  openApp,
}) => {
  const user = await server.createUser();
  const appPage = await openApp(user);
  const page = await openApp(undefined, '/delete-account');
  await verifyEmail(page, server.inbox, user.email);
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await expect(page.getByRole('heading')).toHaveText('Your account has been deleted');
  await expect(appPage.getByText('You were signed out')).toBeVisible();
});
