import { getDirectThreadId } from '@rackmates/core/rules/threadIds';
import { joinCrew, leaveCrew } from '../support/crews';
import { listMessages, sendMessage } from '../support/messages';
import { getComposer, getMessage, typeAndSend } from './support/chat';
import { expect, test } from './support/chatFixtures';
import { setOffline } from './support/device';

test('a direct message started from the picker reaches the thread list', async ({
  alex,
  maya,
  openApp,
}) => {
  const alexPage = await openApp(alex, '/crews');
  const mayaPage = await openApp(maya, '/crews');
  await alexPage.getByRole('button', { name: 'New message' }).click();
  await alexPage.getByRole('dialog').getByRole('button', { name: 'Maya' }).click();
  await typeAndSend(alexPage, 'Spot me on Friday?');

  await mayaPage.getByRole('button', { name: /^Alex .* Spot me on Friday\? 1 unread/ }).click();
  await expect(getMessage(mayaPage, 'Alex: Spot me on Friday?')).toBeVisible();
  await typeAndSend(mayaPage, 'Sure');
  await expect(getMessage(alexPage, 'Maya: Sure')).toBeVisible();
});

test('a direct thread starts offline from a member row', async ({ alex, maya, crew, openApp }) => {
  const page = await openApp(alex, `/crews/${crew.id}/settings`);
  const messageButton = page.getByRole('button', { name: 'Message Maya' });
  await expect(messageButton).toBeVisible();
  await setOffline(page, true);
  await messageButton.click();
  await typeAndSend(page, 'From the basement');
  await expect(page.getByRole('img', { name: 'Waiting to send' })).toBeVisible();

  await setOffline(page, false);
  await expect(page.getByRole('img', { name: 'Waiting to send' })).toBeHidden();
  await expect(getMessage(page, 'You: From the basement')).toBeVisible();
  expect(await listMessages(maya, getDirectThreadId(maya.id, alex.id))).toHaveLength(1);
});

test('without a shared crew the thread is read-only, and a refused message can be retried', async ({
  alex,
  maya,
  crew,
  openApp,
}) => {
  const threadId = getDirectThreadId(alex.id, maya.id);
  await sendMessage(maya, threadId, 'Hello');
  const page = await openApp(alex, `/messages/${maya.id}`);
  await expect(getMessage(page, 'Maya: Hello')).toBeVisible();
  await setOffline(page, true);
  await typeAndSend(page, 'Too late');
  await leaveCrew(maya, crew.id);
  await setOffline(page, false);

  await expect(page.getByRole('alert')).toContainText('Not sent. You no longer share a crew');
  await expect(getComposer(page)).toBeHidden();
  await expect(getMessage(page, 'Maya: Hello')).toBeVisible();

  await joinCrew(maya, crew);
  await expect(getComposer(page)).toBeVisible();
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect
    .poll(() => listMessages(maya, threadId))
    .toMatchObject([{ body: 'Hello' }, { body: 'Too late' }]);
});
