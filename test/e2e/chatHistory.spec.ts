import type { Locator, Page } from '@playwright/test';
import { accountRoutes } from '@rackmates/core/models/accounts';
import { messageRoutes } from '@rackmates/core/models/messageRoutes';
import { MESSAGE_PAGE_SIZE } from '@rackmates/core/models/messages';
import { DAY_MS } from '@rackmates/core/rules/calendar';
import { sendMessage, sendNumberedMessages } from '../support/messages';
import { getMessage, getMessageList, typeAndSend } from './support/chat';
import { expect, test } from './support/chatFixtures';
import { failRequests, setOffline } from './support/device';
import { expectScreenWithText } from './support/screenChecks';
import { getButton } from './support/workout';

async function scrollUpTo(page: Page, target: Locator): Promise<void> {
  await getMessageList(page).hover();
  await expect(async () => {
    await page.mouse.wheel(0, -500);
    await expect(target).toBeInViewport({ ratio: 1, timeout: 200 });
  }).toPass({ intervals: [0], timeout: 60_000 });
}

test('an older page loads without moving the messages on screen', async ({
  server,
  alex,
  maya,
  crew,
  openApp,
}) => {
  await sendNumberedMessages(server, alex.id, crew.id, 100);
  const page = await openApp(alex, `/crews/${crew.id}`);
  await expect(getMessage(page, 'You: Message 100')).toBeInViewport({ ratio: 1 });

  let releasePage = (): void => undefined;
  const pageRelease = new Promise<void>((resolve) => (releasePage = resolve));
  await page.route(/before=/, (route) => pageRelease.then(() => route.continue()));
  await scrollUpTo(page, page.getByLabel('Loading earlier messages'));
  const getAnchorY = async () => (await getMessage(page, 'You: Message 75').boundingBox())?.y;
  await getMessage(page, 'You: Message 75').hover();
  const expectedY = await getAnchorY();
  releasePage();
  await expect(getMessage(page, 'You: Message 71')).toBeInViewport();
  await expect.poll(getAnchorY).toBe(expectedY);

  await sendMessage(maya, crew.id, 'Below the fold');
  const jumpButton = page.getByRole('button', { name: 'Jump to latest' });
  await expect(jumpButton).toHaveAccessibleName('Jump to latest, 1 unread');
  expect(await getAnchorY()).toBe(expectedY);

  await scrollUpTo(page, getMessage(page, 'You: Message 1'));
  await jumpButton.click();
  await expect(getMessage(page, 'Maya: Below the fold')).toBeInViewport({ ratio: 1 });
  await expect(jumpButton).toBeHidden();
});

test('a chat opens at its first unread message and reads what it shows, and a send jumps to the end', async ({
  server,
  alex,
  maya,
  crew,
  openApp,
  advanceTime,
}) => {
  await sendMessage(alex, crew.id, 'Night all');
  await advanceTime(DAY_MS);
  await sendNumberedMessages(server, maya.id, crew.id, 25);
  const page = await openApp(alex, `/crews/${crew.id}`);
  await expect(page.getByRole('heading', { name: 'New messages' })).toBeInViewport();
  await expect(getMessage(page, 'Maya: Message 1')).toBeInViewport();
  const countUnread = async () =>
    (await alex.callRoute(messageRoutes.getThread, { params: { threadId: crew.id } }))
      .unreadSequences.length;
  await expect.poll(countUnread).toBeLessThan(25);
  const unreadCount = await countUnread();
  await expect(getButton(page, `Jump to latest, ${unreadCount} unread`)).toBeVisible();
  await expect(getMessage(page, `Maya: Message ${25 - unreadCount}`)).toBeInViewport({
    ratio: 0.5,
  });
  await expect(getMessage(page, `Maya: Message ${26 - unreadCount}`)).not.toBeInViewport({
    ratio: 1,
  });

  await scrollUpTo(page, page.getByRole('heading', { name: 'Yesterday' }));
  await expect(page.getByRole('heading', { name: 'Today' })).toBeInViewport();
  await typeAndSend(page, 'Caught up');
  await expect(getMessage(page, 'You: Caught up')).toBeInViewport({ ratio: 1 });
  await expect.poll(countUnread).toBe(0);
});

for (const unreadCount of [MESSAGE_PAGE_SIZE, 95]) {
  test(`with ${unreadCount} unread messages, one tap reaches the unread marker`, async ({
    server,
    alex,
    maya,
    crew,
    openApp,
  }) => {
    await sendNumberedMessages(server, alex.id, crew.id, 40);
    await sendNumberedMessages(server, maya.id, crew.id, unreadCount);
    const page = await openApp(alex, `/crews/${crew.id}`);
    const latestMessage = getMessage(page, `Maya: Message ${unreadCount}`);
    const jumpButton = getButton(page, 'Jump to first unread');
    await expect(latestMessage).toBeInViewport({ ratio: 1 });
    await expectScreenWithText(page, `chat-${unreadCount}-unread`, 'Jump to first unread');

    await failRequests(page, /before=/);
    await jumpButton.click();
    await expect(page.getByRole('alert')).toContainText('Something went wrong. Try again.');
    await page.unrouteAll();
    await jumpButton.click();
    await expect(page.getByRole('heading', { name: 'New messages' })).toBeInViewport();
    await expect(getMessage(page, 'Maya: Message 1')).toBeInViewport({ ratio: 1 });
    await expect(jumpButton).toBeHidden();

    await page.getByRole('button', { name: /^Jump to latest, \d+ unread/ }).click();
    await expect(latestMessage).toBeInViewport({ ratio: 1 });
  });
}

test('the chat follows a burst of messages, and reloads after a long gap', async ({
  server,
  alex,
  maya,
  crew,
  openApp,
}) => {
  await sendMessage(maya, crew.id, 'Start');
  const page = await openApp(alex, `/crews/${crew.id}`);
  await expect(getMessage(page, 'Maya: Start')).toBeVisible();
  await sendNumberedMessages(server, maya.id, crew.id, 50);
  await expect(getMessage(page, 'Maya: Message 50')).toBeInViewport({ ratio: 1 });
  await typeAndSend(page, 'Back later');
  await expect(page.getByRole('img', { name: 'Waiting to send' })).toBeHidden();

  await setOffline(page, true);
  await expect(page.getByText('Offline. Messages will send later.')).toBeVisible();
  await sendNumberedMessages(server, maya.id, crew.id, 300);
  await setOffline(page, false);
  await expect(getMessage(page, 'Maya: Message 300')).toBeInViewport({ ratio: 1 });
  await getButton(page, 'Mark all as read').click();
  await expect(getButton(page, 'Jump to first unread')).toBeHidden();
});

test('history loads past pages that hold only messages of a blocked user', async ({
  server,
  alex,
  maya,
  crew,
  openApp,
}) => {
  await sendMessage(alex, crew.id, 'Before the flood');
  await sendNumberedMessages(server, maya.id, crew.id, 100);
  await alex.callRoute(accountRoutes.blockUser, { params: { userId: maya.id } });
  const page = await openApp(alex, `/crews/${crew.id}`);
  await expect(getMessage(page, 'You: Before the flood')).toBeInViewport();
});
