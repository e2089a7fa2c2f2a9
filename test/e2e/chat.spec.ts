import { messageRoutes } from '@rackmates/core/models/messageRoutes';
import { buildWorkout } from '../factories/workouts';
import { postCard } from '../support/cards';
import { leaveCrew } from '../support/crews';
import { listMessages, sendMessage } from '../support/messages';
import { saveWorkout } from '../support/workouts';
import {
  getBanner,
  getComposer,
  getMessage,
  getMessageList,
  listMessageLabels,
  openMessageActions,
  typeAndSend,
} from './support/chat';
import { expect, test } from './support/chatFixtures';
import { setOffline } from './support/device';
import { expectScreenWithText } from './support/screenChecks';

test('a message, its reaction and its deletion reach the other member', async ({
  alex,
  maya,
  crew,
  openApp,
}) => {
  const alexPage = await openApp(alex, `/crews/${crew.id}`);
  const mayaPage = await openApp(maya, `/crews/${crew.id}`);
  await typeAndSend(mayaPage, '<b>7 am</b> tomorrow?');
  await expect(getComposer(mayaPage)).toHaveValue('');

  const received = getMessage(alexPage, 'Maya: <b>7 am</b> tomorrow?');
  const sheet = await openMessageActions(received);
  await expect(sheet.getByRole('checkbox')).toHaveText(['🔥', '💪', '👏', '👍', '❤️']);
  await sheet.getByRole('checkbox', { name: 'Fire' }).click();
  await mayaPage.getByRole('checkbox', { name: 'Fire, 1' }).click();
  await expect(alexPage.getByRole('checkbox', { name: 'Fire, 2' })).toBeChecked();

  await openMessageActions(received);
  await sheet.getByRole('button', { name: 'Copy text' }).click();
  await expect(alexPage.getByText('Copied')).toBeVisible();
  expect(await alexPage.evaluate(() => navigator.clipboard.readText())).toBe(
    '<b>7 am</b> tomorrow?',
  );

  await openMessageActions(getMessage(mayaPage, 'You: <b>7 am</b> tomorrow?'));
  await mayaPage.getByRole('button', { name: 'Delete message' }).click();
  await mayaPage.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(getMessageList(alexPage).getByText('Message deleted')).toBeVisible();
  await expect(received).toBeHidden();
});

test('messages queued offline survive a restart and send in order, once, unless deleted', async ({
  alex,
  maya,
  crew,
  openApp,
}) => {
  const cached = await sendMessage(maya, crew.id, 'Cached');
  const deleted = await sendMessage(maya, crew.id, 'Deleted meanwhile');
  const page = await openApp(alex, `/crews/${crew.id}`);
  await expect(getMessage(page, 'Maya: Cached')).toBeVisible();

  await setOffline(page, true);
  await expect(page.getByText('Offline. Messages will send later.')).toBeVisible();
  for (const body of ['One', 'Oops', 'Two', 'Three']) await typeAndSend(page, body);
  await openMessageActions(getMessage(page, 'You: Oops'));
  await page.getByRole('button', { name: 'Delete message' }).click();
  await getComposer(page).fill('A draft');
  await page.reload();
  await expect(page.getByRole('img', { name: 'Waiting to send' })).toHaveCount(3);
  await expect(getMessage(page, 'Maya: Cached')).toBeVisible();
  await expect(getComposer(page)).toHaveValue('A draft');

  await maya.callRoute(messageRoutes.deleteMessage, { params: { messageId: deleted.id } });
  await maya.callRoute(messageRoutes.addReaction, {
    params: { messageId: cached.id, reactionId: 'reaction-fire' },
  });
  await sendMessage(maya, crew.id, 'Missed');
  await setOffline(page, false);

  await expect(page.getByRole('img', { name: 'Waiting to send' })).toHaveCount(0);
  await expect
    .poll(() => listMessageLabels(page))
    .toEqual(['Maya: Cached', 'Maya: Missed', 'You: One', 'You: Two', 'You: Three']);
  await expect(page.getByRole('checkbox', { name: 'Fire, 1' })).toBeVisible();
  expect(await listMessages(maya, crew.id)).toHaveLength(6);
});

test('a message past the limit is kept in the composer', async ({ alex, crew, openApp }) => {
  const page = await openApp(alex, `/crews/${crew.id}`);
  await getComposer(page).fill('💪'.repeat(2002));
  await expect(page.getByRole('alert')).toContainText('Remove 2 characters');
  await expect(page.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('an unread message raises a banner and a badge, unless the chat is open or muted', async ({
  alex,
  maya,
  crew,
  openApp,
}) => {
  await sendMessage(maya, crew.id, 'Morning');
  const page = await openApp(alex, '/crews');
  const crewsTab = page.getByRole('tab', { name: /^Crews/ });
  const crewCard = page.getByRole('button', { name: /^Dawn Patrol.*members/ });
  await expect(crewCard).toHaveAccessibleName(/Maya: Morning 1 unread/);

  await sendMessage(maya, crew.id, 'Leg day?');
  await getBanner(page).getByRole('button', { name: 'Dawn Patrol Maya: Leg day?' }).click();
  await expect(page.getByRole('heading', { name: 'New messages' })).toBeVisible();
  await sendMessage(maya, crew.id, 'On screen');
  await expect(getMessage(page, 'Maya: On screen')).toBeVisible();
  expect(await getBanner(page).count()).toBe(0);
  await expect
    .poll(() => alex.callRoute(messageRoutes.getThread, { params: { threadId: crew.id } }))
    .toMatchObject({ unreadSequences: [] });

  await page.getByRole('button', { name: 'Crew settings' }).click();
  await page.getByRole('switch', { name: 'Mute chat' }).click();
  await expect(page.getByRole('switch', { name: 'Mute chat' })).toBeChecked();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(getComposer(page)).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await sendMessage(maya, crew.id, 'Silent');
  await expect(crewCard).toHaveAccessibleName(/Maya: Silent Muted 1 unread/);
  expect(await getBanner(page).count()).toBe(0);
  await expect(crewsTab).not.toContainText('1');

  await alex.callRoute(messageRoutes.updateThreadSettings, {
    params: { threadId: crew.id },
    body: { isMuted: false },
  });
  await expect(crewsTab).toContainText('1');
});

test("a former member's posts offer only actions that work", async ({
  alex,
  maya,
  crew,
  openApp,
}) => {
  await postCard(maya, (await saveWorkout(maya, buildWorkout())).id);
  const page = await openApp(alex, `/crews/${crew.id}`);
  const startButton = page.getByRole('button', { name: 'Do this workout' });
  await expect(startButton).toBeVisible();
  await leaveCrew(maya, crew.id);
  await expect(startButton).toBeHidden();
  await expectScreenWithText(page, 'chat-former-member', 'Maya has left the crew.');
  await getMessageList(page)
    .getByRole('button', { name: /Push day/ })
    .click();
  await page.getByRole('dialog').getByRole('checkbox', { name: 'Fire' }).click();
  await expect(page.getByRole('checkbox', { name: 'Fire, 1' })).toBeChecked();
  await page.getByRole('button', { name: 'Now Silver' }).click();
  await page.getByRole('button', { name: /Maya reached Silver/ }).click();
  await expect(page.getByRole('button', { name: 'Block Maya' })).toBeVisible();
});
