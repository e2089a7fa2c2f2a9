import { challengeRoutes } from '@rackmates/core/models/challenges';
import { messageRoutes } from '@rackmates/core/models/messageRoutes';
import { DAY_MS } from '@rackmates/core/rules/calendar';
import { getDirectThreadId } from '@rackmates/core/rules/threadIds';
import { randomUUID } from 'node:crypto';
import { TEST_START_TIME } from '../factories/time';
import { buildBlock, buildWorkout } from '../factories/workouts';
import { postCard } from '../support/cards';
import { removeMember } from '../support/crews';
import { sendMessage } from '../support/messages';
import { saveWorkout } from '../support/workouts';
import { getBanner, getMessage, getMessageList } from './support/chat';
import { expect, test } from './support/chatFixtures';
import { expectScreenWithText } from './support/screenChecks';

const EXERCISE_IDS = ['squat', 'overhead-press', 'deadlift', 'barbell-row'];

test('a card is compact and holds its records, and the filter leaves the conversation', async ({
  alex,
  maya,
  crew,
  openApp,
}) => {
  const buildSession = (dayCount: number, benchKg: number) =>
    buildWorkout({
      startedAt: TEST_START_TIME - dayCount * DAY_MS,
      blocks: [
        buildBlock('bench-press', [[benchKg, 6]]),
        ...EXERCISE_IDS.map((id) => buildBlock(id, [[20, 8]])),
      ],
    });
  await saveWorkout(maya, buildSession(20, 50));
  const { id: cardId } = await saveWorkout(maya, buildSession(1, 80));
  await postCard(maya, cardId, { caption: 'Finally got the two big plates moving. '.repeat(5) });
  const { id: messageId } = await sendMessage(maya, crew.id, 'Spam');
  await alex.callRoute(messageRoutes.deleteMessage, { params: { messageId } });
  await sendMessage(maya, crew.id, 'Tomorrow at six?');

  const page = await openApp(alex, `/crews/${crew.id}`);
  const list = getMessageList(page);
  const card = list.getByTestId('card-post');
  await expect(list.getByText('Maya joined the crew')).toBeVisible();
  await expectScreenWithText(page, 'chat-feed', 'Removed by the crew owner');
  for (const viewport of [
    { width: 320, height: 640 },
    { width: 390, height: 844 },
  ]) {
    await page.setViewportSize(viewport);
    await expect
      .poll(async () => (await card.boundingBox())?.height)
      .toBeLessThanOrEqual(viewport.height / 3);
  }
  await card.getByRole('button', { name: /^Bench Press record · now/ }).click();
  await expectScreenWithText(page, 'chat-feed-expanded', 'Maya set a new Bench Press record');

  await page.getByRole('radio', { name: 'Conversation' }).click();
  await expect(card).toBeHidden();
  await expect(list.getByText('Maya joined the crew')).toBeHidden();
  await expect(getMessage(page, 'Maya: Tomorrow at six?')).toBeInViewport();
});

test('a removed member is told until they dismiss it', async ({ alex, maya, crew, openApp }) => {
  const page = await openApp(maya, '/crews');
  await expect(page.getByText('Maya joined the crew').first()).toBeVisible();
  await removeMember(alex, crew.id, maya.id);
  await expect(getBanner(page)).toContainText('The owner removed you from this crew.');
  await page.reload();
  await expectScreenWithText(page, 'crews-removed', 'The owner removed you from Dawn Patrol.');
  await page.getByRole('button', { name: 'Dismiss' }).click();
  await expect(page.getByText('The owner removed you')).toBeHidden();
});

test('the background task notifies what a closed app missed, once', async ({
  alex,
  maya,
  crew,
  openApp,
}) => {
  const directId = getDirectThreadId(alex.id, maya.id);
  const date = new Date(TEST_START_TIME + DAY_MS).toISOString().slice(0, 10);
  await sendMessage(maya, directId, 'Spot me on Friday?');
  await maya.callRoute(challengeRoutes.createChallenge, {
    params: { challengeId: randomUUID() },
    body: {
      crewId: crew.id,
      opponentId: alex.id,
      type: 'most_workouts',
      scope: '1v1',
      exerciseId: null,
      target: null,
      startDate: date,
      endDate: date,
    },
  });
  // Wide enough to dock the dev panel beside the app.
  const page = await openApp(alex, '/settings', { viewport: { width: 1280, height: 900 } });
  const runButton = page.getByRole('button', { name: 'Run background task' });
  const invitation = page.getByRole('button', { name: /^Challenge from Maya/ });
  await page.getByText('these can be late').scrollIntoViewIfNeeded();
  await runButton.click();
  await expect(page.getByRole('button', { name: 'Maya Spot me on Friday?' })).toBeVisible();
  await expect(invitation).toBeVisible();

  const appUrl = page.url();
  await page.goto('about:blank');
  await sendMessage(maya, directId, 'Or Saturday?');
  await page.goto(appUrl);
  await runButton.click();
  await expect(page.getByRole('button', { name: 'Maya Or Saturday?' })).toBeVisible();
  await expect(invitation).toBeHidden();
  await page.setViewportSize({ width: 390, height: 844 });
  await page.getByText('these can be late').scrollIntoViewIfNeeded();
  await expectScreenWithText(page, 'settings-notifications', 'these can be late');
});
