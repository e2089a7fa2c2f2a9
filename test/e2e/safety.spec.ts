import { accountRoutes } from '@rackmates/core/models/accounts';
import { messageRoutes } from '@rackmates/core/models/messageRoutes';
import { getDirectThreadId } from '@rackmates/core/rules/threadIds';
import { sendMessage } from '../support/messages';
import { getBanner, getMessage, listMessageLabels, openMessageActions } from './support/chat';
import { expect, test } from './support/chatFixtures';
import { expectScreenWithText } from './support/screenChecks';
import { getButton } from './support/workout';

test('a reported message reaches the operator', async ({ alex, maya, crew, server, openApp }) => {
  await sendMessage(maya, crew.id, 'Buy my pills');
  const page = await openApp(alex, `/crews/${crew.id}`);
  await openMessageActions(getMessage(page, 'Maya: Buy my pills'));
  await getButton(page, 'Report').click();
  await getButton(page, 'Send report').click();
  await expect(page.getByRole('alert')).toHaveText('Choose a reason.');
  await page.getByRole('radio', { name: 'Spam' }).click();
  await page.getByLabel('Details (optional)').fill('Every day');
  await getButton(page, 'Dismiss').click({ position: { x: 5, y: 5 } });
  await getButton(page, 'Keep editing').click();
  await expect(page.getByLabel('Details (optional)')).toHaveValue('Every day');
  await getButton(page, 'Send report').click();
  await expect(page.getByText('Report sent')).toBeVisible();
  expect(server.inbox.mails).toMatchObject([
    { to: 'operator@rackmates.test', text: expect.stringContaining('> Buy my pills') },
  ]);
});

test('a blocked person is listed, and can be reported with a message and unblocked', async ({
  alex,
  maya,
  crew,
  server,
  openApp,
}) => {
  for (const body of ['Threat', 'Hello', 'Anyone in?']) await sendMessage(maya, crew.id, body);
  await alex.callRoute(accountRoutes.blockUser, { params: { userId: maya.id } });
  const page = await openApp(alex, '/settings');
  await page.getByRole('button', { name: 'Blocked people' }).click();
  await expectScreenWithText(page, 'blocked-people-report', 'Tap the flag');
  await getButton(page, 'Report Maya').click();
  await expect(page.getByRole('radio', { name: 'Anyone in?' })).toBeChecked();
  await expectScreenWithText(page, 'report-blocked-person', 'Which message?');
  await getButton(page, 'Show earlier messages').click();
  await page.getByRole('radio', { name: 'Threat' }).click();
  await page.getByRole('radio', { name: 'Violence' }).click();
  await getButton(page, 'Send report').click();
  await expect.poll(() => server.inbox.mails[0]?.text).toContain('> Threat');
  await getButton(page, 'Unblock Maya').click();
  await expect(page.getByRole('heading', { name: 'Nobody is blocked' })).toBeVisible();
  expect((await alex.callRoute(accountRoutes.getAccount)).blockedUsers).toEqual([]);
});

test("blocking from a message hides the sender's messages and offers to report it", async ({
  server,
  alex,
  maya,
  crew,
  openApp,
}) => {
  await sendMessage(maya, crew.id, 'Rude');
  const page = await openApp(alex, `/crews/${crew.id}`);
  const sheet = await openMessageActions(getMessage(page, 'Maya: Rude'));
  await sheet.getByRole('button', { name: 'Block Maya' }).click();
  await expectScreenWithText(page, 'block-dialog', 'Block and report');
  await getButton(page, 'Block and report').click();
  await expect(page.getByRole('radio', { name: 'Rude' })).toBeChecked();
  await page.getByRole('radio', { name: 'Harassment' }).click();
  await getButton(page, 'Send report').click();
  await expect.poll(() => server.inbox.mails[0]?.text).toContain('> Rude');

  await sendMessage(maya, crew.id, 'Still rude');
  await sendMessage(alex, crew.id, 'Quiet here');
  await expect.poll(() => listMessageLabels(page)).toEqual(['You: Quiet here']);
});

test("a block removes the user's previews, unread counts, direct thread, banners and reactions", async ({
  alex,
  maya,
  crew,
  openApp,
}) => {
  const message = await sendMessage(alex, crew.id, 'Morning');
  await maya.callRoute(messageRoutes.addReaction, {
    params: { messageId: message.id, reactionId: 'reaction-fire' },
  });
  await sendMessage(maya, crew.id, 'Rude');
  await sendMessage(maya, getDirectThreadId(alex.id, maya.id), 'Ruder');
  const page = await openApp(alex, '/crews');
  const crewsTab = page.getByRole('tab', { name: /^Crews/ });
  const crewCard = page.getByRole('button', { name: /^Dawn Patrol.*members/ });
  const directThreadRow = page.getByRole('button', { name: /^Maya/ });
  await expect(crewsTab).toContainText('2');
  await expect(directThreadRow).toBeVisible();

  await alex.callRoute(accountRoutes.blockUser, { params: { userId: maya.id } });
  await expect(crewCard).toHaveAccessibleName(/You: Morning 2 members/);
  await expect(directThreadRow).toBeHidden();
  await sendMessage(maya, crew.id, 'Still rude');
  await sendMessage(alex, crew.id, 'Quiet here');
  await expect(crewCard).toHaveAccessibleName(/You: Quiet here Earlier You: Morning 2 members/);
  await expect(crewsTab).not.toContainText(/\d/);
  expect(await getBanner(page).count()).toBe(0);

  await crewCard.click();
  await expect(getMessage(page, 'You: Morning')).toBeVisible();
  await expect(page.getByRole('checkbox', { name: 'Fire, 1' })).toBeHidden();
  await alex.callRoute(accountRoutes.unblockUser, { params: { userId: maya.id } });
  await expect(page.getByRole('checkbox', { name: 'Fire, 1' })).toBeVisible();
});
