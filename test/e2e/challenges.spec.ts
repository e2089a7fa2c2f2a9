import type { Locator, Page } from '@playwright/test';
import { challengeRoutes } from '@rackmates/core/models/challenges';
import { DAY_MS, HOUR_MS } from '@rackmates/core/rules/calendar';
import { buildWorkout } from '../factories/workouts';
import { createChallenge, getChallenge } from '../support/challenges';
import { createCrew, joinCrew } from '../support/crews';
import { sendMessage } from '../support/messages';
import type { TestServer } from '../support/testServer';
import { saveWorkout } from '../support/workouts';
import { getMessageList } from './support/chat';
import { expect, test } from './support/fixtures';
import { expectScreenWithText } from './support/screenChecks';
import { getButton } from './support/workout';

const getRadio = (page: Page, name: string): Locator => page.getByRole('radio', { name });
const getVisibleText = (page: Page, text: string): Locator =>
  page.getByText(text, { exact: true }).filter({ visible: true });

async function createScenario(server: TestServer) {
  const jo = await server.createUser({ displayName: 'Jo' });
  const maya = await server.createUser({ displayName: 'Maya' });
  return { jo, maya, crew: await createCrew(jo, [maya], { name: 'Dawn Patrol', weeklyGoal: 3 }) };
}

test('acceptance 11: a 1v1 that gets no answer for 48 h becomes declined', async ({
  server,
  openApp,
  advanceTime,
}) => {
  const { jo, maya } = await createScenario(server);
  const page = await openApp(jo, '/challenges');
  const opponentPage = await openApp(maya);
  await getButton(page, 'Create').click();
  for (const name of ['Biggest lift gain', 'Squat', '1v1', '2 weeks'])
    await getRadio(page, name).click();
  await getButton(page, 'Send challenge').click();
  await expect(page.getByRole('alert')).toHaveText('Choose who you want to take on.');
  await getRadio(page, 'Maya').click();
  await getButton(page, 'Send challenge').click();
  const invitation = opponentPage.getByRole('button', {
    name: 'Jo challenged you Biggest Squat gain · 14 days',
  });
  await expect(invitation).toBeVisible();
  await expect(opponentPage.getByRole('tab', { name: 'Challenges' })).toContainText('1');

  await advanceTime(47 * HOUR_MS);
  await server.runJobs();
  await page.reload();
  await expect(getVisibleText(page, 'Waiting for Maya')).toBeVisible();
  await advanceTime(HOUR_MS);
  await server.runJobs();

  await expect(getVisibleText(page, 'You vs Maya · Declined')).toBeVisible();
  await expect(invitation).toBeHidden();
  await getButton(page, 'Back').click();
  await getRadio(page, 'Finished').click();
  await expect(page.getByRole('button', { name: 'Declined' })).toContainText(
    'The invitation got no answer in time',
  );
});

test('an accepted 1v1 has a live leaderboard, and its shared win is posted to the chat', async ({
  server,
  openApp,
  advanceTime,
}) => {
  const { jo, maya, crew } = await createScenario(server);
  const { startsAt } = await createChallenge(jo, crew.id, { opponentId: maya.id });
  const page = await openApp(maya);
  await getButton(page, 'Accept').click();
  await expect(getVisibleText(page, 'Jo vs You · 7 days left')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Leaderboard' })).toBeVisible();

  await advanceTime(HOUR_MS);
  await saveWorkout(maya, buildWorkout({ startedAt: startsAt }));
  await expect(page.getByRole('listitem')).toHaveText([/You1$/, /Jo0$/]);
  await saveWorkout(jo, buildWorkout({ startedAt: startsAt }));
  await advanceTime(7 * DAY_MS);
  await server.runJobs();

  await expect(page.getByRole('img', { name: 'Winner' })).toHaveCount(2);
  // The challenge's automatic posts do not count as unread.
  await sendMessage(jo, crew.id, 'Rematch?');
  await expect(page.getByRole('tab', { name: 'Crews' })).toContainText('1');
  await page.goto(`/crews/${crew.id}`);
  await expect(
    getMessageList(page).getByRole('button', { name: 'You and Jo share the win' }),
  ).toBeVisible();
});

test('the target of a crew goal follows the duration until edited, and it is cancelled before its start', async ({
  server,
  openApp,
}) => {
  const { jo } = await createScenario(server);
  const page = await openApp(jo, '/challenges');
  await getButton(page, 'Start a challenge').click();
  await getRadio(page, 'Crew goal').click();
  await expect(getRadio(page, '1v1')).toHaveCount(0);
  await getRadio(page, '2 weeks').click();
  await getButton(page, 'Increase workouts each').click();
  await getRadio(page, '1 week').click();
  await page.getByRole('button', { name: 'First day' }).click();
  await page.getByRole('dialog').getByRole('button', { name: '11 January' }).click();
  await getButton(page, 'Create challenge').click();
  await expect(getVisibleText(page, '11 Jan – 17 Jan')).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Challenges' })).toBeVisible();
  expect((await jo.callRoute(challengeRoutes.listOpenChallenges)).challenges).toMatchObject([
    { type: 'crew_goal', target: 7 },
  ]);

  await getButton(page, 'Cancel challenge').click();
  await getButton(page, 'Yes, cancel it').click();
  await expect(getVisibleText(page, 'Dawn Patrol · Cancelled')).toBeVisible();
});

test('with 3 active challenges, Accept explains the limit and Decline still works', async ({
  server,
  openApp,
}) => {
  const { jo, maya, crew } = await createScenario(server);
  const { id } = await createChallenge(jo, crew.id, { opponentId: maya.id });
  await Promise.all([jo, jo, maya].map((creator) => createChallenge(creator, crew.id)));
  const page = await openApp(maya, '/challenges');

  await getButton(page, 'Accept').click();
  await expect(page.getByText('A crew can run 3 challenges at a time.')).toBeVisible();
  await getButton(page, 'Decline').click();
  await getButton(page, 'Decline challenge').click();
  await expect.poll(async () => (await getChallenge(jo, id)).closeReason).toBe('declined');
});

test('a new member takes part in a running crew goal, which the owner cancels on its first day', async ({
  server,
  openApp,
}) => {
  const { jo, maya, crew } = await createScenario(server);
  const { id } = await createChallenge(maya, crew.id, { type: 'crew_goal', target: 3 });
  const sam = await server.createUser({ displayName: 'Sam' });
  await saveWorkout(sam, buildWorkout());
  await joinCrew(sam, crew);
  const page = await openApp(sam, `/challenges/${id}`);
  await expectScreenWithText(page, 'challenge-optional', 'This goal started before you joined');
  await expect(getButton(page, 'Cancel challenge')).toBeHidden();
  await getButton(page, 'Take part').click();
  await getButton(page, 'Count me in').click();
  await expect(page.getByRole('listitem').first()).toHaveText(/You1\/3$/);

  const ownerPage = await openApp(jo, `/challenges/${id}`);
  await getButton(ownerPage, 'Cancel challenge').click();
  await getButton(ownerPage, 'Yes, cancel it').click();
  await expect(getVisibleText(page, 'Dawn Patrol · Cancelled')).toBeVisible();
});
