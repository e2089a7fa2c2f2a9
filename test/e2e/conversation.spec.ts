import type { Locator } from '@playwright/test';
import { messageRoutes } from '@rackmates/core/models/messageRoutes';
import { getDirectThreadId } from '@rackmates/core/rules/threadIds';
import { buildWorkout } from '../factories/workouts';
import { blockUser } from '../support/accounts';
import { postCard } from '../support/cards';
import { joinCrew } from '../support/crews';
import {
  listCrewPosts,
  listMessages,
  sendContent,
  sendMessage,
  sendNumberedMessages,
} from '../support/messages';
import { saveWorkout } from '../support/workouts';
import {
  getComposer,
  getMessage,
  getMessageList,
  openMessageActions,
  typeAndSend,
} from './support/chat';
import { expect, test } from './support/chatFixtures';
import { attachPhotos } from './support/chatPhotos';
import { setOffline } from './support/device';
import { expectAccessibleScreen } from './support/screenChecks';
import { getButton } from './support/workout';

async function swipeRight(message: Locator): Promise<void> {
  const { mouse } = message.page();
  await message.hover({ position: { x: 10, y: 10 } });
  const { x, y } = await message.boundingBox();
  await mouse.down();
  await mouse.move(x + 110, y + 10, { steps: 8 });
  await mouse.up();
}

test('a reply by swipe mentions the second of two members with one name, and follows an edit, a pin and a block', async ({
  alex,
  maya,
  crew,
  server,
  openApp,
}) => {
  await joinCrew(await server.createUser({ displayName: 'Sam' }), crew);
  server.clock.advanceTime(1000);
  const secondSam = await server.createUser({ displayName: 'Sam' });
  await joinCrew(secondSam, crew);
  await sendMessage(maya, crew.id, 'Tomorrow at six?');
  const page = await openApp(alex, `/crews/${crew.id}`);
  const mayaPage = await openApp(maya, `/crews/${crew.id}`);
  await expect(getMessage(mayaPage, 'You: Tomorrow at six?')).toBeVisible();

  await swipeRight(getMessage(page, 'Maya: Tomorrow at six?'));
  await expect(page.getByRole('group', { name: 'Replying to' })).toContainText(
    'Maya · Tomorrow at six?',
  );
  await getComposer(page).fill('In. And @s');
  await expect(mayaPage.getByText('Alex is typing…')).toBeVisible();
  await expectAccessibleScreen(page, 'chat-mention-picker');
  await page.getByRole('group', { name: 'Mention' }).getByText('Sam (2)').click();
  await getButton(page, 'Send').click();
  await expect(getButton(mayaPage, 'You · Tomorrow at six?')).toBeVisible();
  await expect(mayaPage.getByText('Alex is typing…')).toBeHidden();
  expect((await listMessages(maya, crew.id)).at(-1).mentions).toMatchObject([
    { userId: secondSam.id, offset: 8 },
  ]);

  await openMessageActions(getMessage(mayaPage, 'You: Tomorrow at six?'));
  await getButton(mayaPage, 'Edit message').click();
  await getComposer(mayaPage).fill('Seven (www.example.com/gym)');
  await getButton(mayaPage, 'Save edit').click();
  await expect(getButton(page, 'Maya · Seven (www.example.com/gym)')).toBeVisible();
  await expect(getMessageList(page).getByText('Edited')).toBeVisible();

  await page.evaluate(() =>
    Object.assign(window, { open: (url: string) => (document.title = url) }),
  );
  await page.getByText('www.example.com/gym', { exact: true }).click();
  await expect(page).toHaveTitle('https://www.example.com/gym');

  await getMessage(page, 'Maya: Seven (www.example.com/gym)').getByText('Maya').click();
  await getButton(page, 'Pin for everyone').click();
  await expect(mayaPage.getByRole('button', { name: 'Pinned: Seven' })).toBeVisible();
  await expectAccessibleScreen(mayaPage, 'chat-reply');

  await blockUser(alex, maya.id);
  await expect(page.getByText('Message from someone you blocked')).toBeVisible();
  await expect(page.getByText('Seven')).toHaveCount(0);
});

test('photos queued offline in a direct chat send after a restart, and open in a viewer that zooms', async ({
  alex,
  maya,
  openApp,
}) => {
  const threadId = getDirectThreadId(alex.id, maya.id);
  await sendMessage(maya, threadId, 'Show me');
  const page = await openApp(alex, `/messages/${maya.id}`);
  await expect(getMessage(page, 'Maya: Show me')).toBeVisible();
  await setOffline(page, true);
  await attachPhotos(page, 4);
  await expectAccessibleScreen(page, 'chat-photo-draft');
  await getButton(page, 'Remove photo 4').click();
  await typeAndSend(page, 'Deep enough?');
  await expect(getMessage(page, 'You: Deep enough?')).toBeVisible();
  await page.reload();
  await expect(page.getByRole('progressbar', { name: 'Waiting for a connection' })).toBeVisible();
  await expectAccessibleScreen(page, 'chat-photos-queued');

  await setOffline(page, false);
  await expect(getMessageList(page).getByRole('progressbar')).toBeHidden();
  const message = (await listMessages(maya, threadId)).at(-1);
  expect(message).toMatchObject({ body: 'Deep enough?', mediaIds: { length: 3 } });

  await getButton(page, 'You: photo 2 of 3').click();
  await getButton(page, 'Previous photo').click();
  await expect(page.getByRole('heading', { name: 'Photo 1 of 3' })).toBeVisible();
  const photo = page.getByTestId('viewer-photo').first();
  const { width, height } = page.viewportSize();
  const session = await page.context().newCDPSession(page);
  for (const distance of [20, 30, 40, 60, 90, 120, 150, 180]) {
    await session.send('Input.dispatchTouchEvent', {
      type: distance === 20 ? 'touchStart' : 'touchMove',
      touchPoints: [-1, 1].map((sign, id) => ({
        id,
        x: width / 2 + sign * distance,
        y: height / 2,
      })),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await expect.poll(async () => (await photo.boundingBox()).width).toBeGreaterThan(1.5 * width);
  await expectAccessibleScreen(page, 'chat-photo-viewer');

  await alex.callRoute(messageRoutes.deleteMessage, { params: { messageId: message.id } });
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a quote and a search result jump to an old message, and Jump to latest returns', async ({
  alex,
  maya,
  crew,
  server,
  openApp,
}) => {
  await sendNumberedMessages(server, alex.id, crew.id, 40);
  const original = await sendMessage(alex, crew.id, 'The door code is 4711');
  await sendNumberedMessages(server, alex.id, crew.id, 120);
  await sendContent(maya, crew.id, { body: 'Still right?', replyToId: original.id });
  const page = await openApp(alex, `/crews/${crew.id}`);
  const originalRow = getMessage(page, 'You: The door code is 4711');

  await getButton(page, 'You · The door code is 4711').click();
  await expect(originalRow).toBeInViewport({ ratio: 1 });
  await expectAccessibleScreen(page, 'chat-jump');
  await page.getByRole('button', { name: 'Jump to latest' }).click();
  await expect(getMessage(page, 'Maya: Still right?')).toBeInViewport();

  await getButton(page, 'Search this chat').click();
  await page.getByRole('textbox', { name: 'Search messages' }).fill('chalk');
  await expect(page.getByText('No messages found')).toBeVisible();
  await page.getByRole('textbox', { name: 'Search messages' }).fill('DOOR co');
  await expect(page.getByTestId('search-result')).toContainText(['The door code is 4711']);
  await expectAccessibleScreen(page, 'chat-search');
  await page.getByTestId('search-result').click();
  await expect(originalRow).toBeInViewport({ ratio: 1 });

  await openMessageActions(originalRow);
  await getButton(page, 'Reply').click();
  await typeAndSend(page, 'Yes');
  await expect(getMessage(page, 'You: Yes')).toBeInViewport();
});

test("a card's screen shows the crew's replies and reactions, and takes new ones", async ({
  alex,
  maya,
  crew,
  openApp,
}) => {
  await postCard(maya, (await saveWorkout(maya, buildWorkout())).id);
  const [card] = await listCrewPosts(maya, crew.id, 'card');
  await sendContent(maya, crew.id, { body: 'Felt heavy', replyToId: card.id });
  const page = await openApp(alex, `/crews/${crew.id}`);
  await getButton(page, '1 reply').click();
  const discussion = page.getByRole('group', { name: 'Replies in Dawn Patrol' });

  await discussion.getByRole('button', { name: 'React' }).click();
  await page.getByRole('checkbox', { name: 'Thumbs up' }).click();
  await expect(discussion.getByRole('checkbox', { name: 'Thumbs up, 1' })).toBeChecked();
  await discussion.getByRole('button', { name: 'Reply' }).click();
  await typeAndSend(page, 'Looked easy');
  await expect(discussion.getByTestId('text-message')).toContainText(['Felt heavy', 'Looked easy']);
  await expectAccessibleScreen(page, 'card-replies');

  await getButton(page, 'Back').click();
  await expect(getButton(page, '2 replies')).toBeVisible();
});
