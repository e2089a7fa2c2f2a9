import type { Page } from '@playwright/test';
import { HOUR_MS } from '@rackmates/core/rules/calendar';
import { TEST_START_TIME } from '../factories/time';
import { buildBlock, buildWorkout } from '../factories/workouts';
import { acceptChallenge, createChallenge } from '../support/challenges';
import { createCrew } from '../support/crews';
import type { TestServer } from '../support/testServer';
import {
  closeWeeksAt,
  grantAllItemsExcept,
  saveCountedWorkout,
  updateWeeklyGoal,
} from '../support/weeks';
import { saveWorkout } from '../support/workouts';
import { failRequests, setOffline } from './support/device';
import { expect, test } from './support/fixtures';
import { expectScreenWithText } from './support/screenChecks';
import { getButton } from './support/workout';

const LONG_NAME = 'Wilhelmina Wolkenmeister';
const LONG_CREW_NAME = 'Wednesday Morning Barbell Club';

const pressButton = (page: Page, name: string): Promise<void> =>
  page.getByRole('button', { name }).click();
const selectOption = (page: Page, name: string): Promise<void> =>
  page.getByRole('radio', { name }).click();

/** The crew met the week before last, and Alex missed last week. */
async function createCrewWithHistory(server: TestServer) {
  const alex = await server.createUser({ unit: 'lb' });
  const rival = await server.createUser({ displayName: LONG_NAME });
  const jo = await server.createUser({ displayName: 'Jo' });
  server.clock.setTime('2026-12-21');
  const crew = await createCrew(alex, [rival, jo], { name: LONG_CREW_NAME, weeklyGoal: 1 });
  const invitation = { startDate: '2026-12-21', opponentId: alex.id };
  await acceptChallenge(alex, (await createChallenge(rival, crew.id, invitation)).id);
  await createChallenge(jo, crew.id, invitation);
  server.clock.setTime('2026-12-23');
  for (const user of [alex, rival, jo]) await saveCountedWorkout(user, '2026-12-22');
  server.clock.setTime(TEST_START_TIME);
  for (const user of [rival, jo]) await saveCountedWorkout(user, '2026-12-29');
  for (const user of [alex, jo]) await saveCountedWorkout(user, '2027-01-05');
  await closeWeeksAt(server, TEST_START_TIME);
  return { alex, rival, jo, crew };
}

test('the empty, error and offline states are finished screens', async ({ server, openApp }) => {
  const alex = await server.createUser();
  const page = await openApp(alex, '/drops');
  await expectScreenWithText(page, 'drops-no-crew', 'Drops come from crews');
  await page.getByRole('tab', { name: 'Challenges' }).click();
  await expectScreenWithText(page, 'challenges-no-crew', 'Challenges need a crew');
  const crew = await createCrew(alex);
  await expectScreenWithText(page, 'challenges-empty', 'Nothing running yet');

  await failRequests(page, '**/v1/challenges/closed*');
  await selectOption(page, 'Finished');
  await expectScreenWithText(page, 'challenges-error', 'Try again');
  await page.unrouteAll();
  await getButton(page, 'Try again').click();
  await expectScreenWithText(page, 'challenges-finished-empty', 'No results yet');

  await page.goto(`/crews/${crew.id}/weeks`);
  await expectScreenWithText(page, 'weeks-empty', 'No past weeks yet');
  await setOffline(page, true);
  await page.reload();
  await expectScreenWithText(page, 'weeks-offline', "You're offline");
  await page.getByRole('tab', { name: 'Challenges' }).click();
  await expect(page.getByRole('heading', { name: 'Challenges' }).locator('..')).toContainText(
    'Offline',
  );
  await expectScreenWithText(page, 'challenges-offline', 'Nothing running yet');
  await getButton(page, 'Create').click();
  await getButton(page, 'Create challenge').click();
  await expectScreenWithText(page, 'challenge-form-offline', "Can't reach Rackmates");
  await page.goto('/drops');
  await expectScreenWithText(page, 'drops-offline', 'Connect to open drops');
});

test('the goal, past weeks and drops are finished screens', async ({ server, openApp }) => {
  const { alex, crew } = await createCrewWithHistory(server);
  await createCrew(alex, [], { name: 'Lunch Lifters', weeklyGoal: 14 });
  await updateWeeklyGoal(alex, crew.id, 4);
  await grantAllItemsExcept(server, alex.id, ['badge-crown']);
  const blocks = [buildBlock('squat', [[60, 5]])];
  for (const date of ['2027-01-04T10:00Z', '2027-01-05T18:00Z']) {
    await saveWorkout(alex, buildWorkout({ startedAt: Date.parse(date), blocks }));
  }
  const page = await openApp(alex);
  await expect(
    getButton(page, "Monday: trained, but it doesn't count towards the goal"),
  ).toBeVisible();
  await expect(getButton(page, 'Tuesday: trained')).toBeVisible();
  await expect(getButton(page, 'Streak ended')).toBeVisible();
  await expectScreenWithText(page, 'goal-met', `On track, if ${LONG_NAME} adds one`);
  await pressButton(page, 'switch crew');
  await expectScreenWithText(page, 'crew-switcher', 'Lunch Lifters');
  await pressButton(page, '3 members');

  await pressButton(page, '2 drops are ready');
  await expectScreenWithText(page, 'drops-ready', '2 drops ready');
  await getButton(page, 'Open drop').click();
  await expectScreenWithText(page, 'drops-revealed', 'Epic badge');

  await page.goto(`/crews/${crew.id}/weeks`);
  await expect(page.getByRole('heading', { name: 'Streak ended' })).toBeVisible();
  await expectScreenWithText(
    page,
    'weeks',
    'The goal was missed for 28 Dec – 3 Jan, after a run of 1 week.',
  );
  await pressButton(page, 'Missed');
  await expectScreenWithText(page, 'missed-week', 'Add past workout');
  await page.goto(`/crews/${crew.id}/settings`);
  await pressButton(page, 'Weekly goal');
  await expectScreenWithText(page, 'goal-edit', 'Save goal');
});

test('the challenge lists, detail and form are finished screens', async ({ server, openApp }) => {
  const { alex, rival, jo, crew } = await createCrewWithHistory(server);
  const liftGain = { type: 'lift_gain', exerciseId: 'bench-press' } as const;
  await createChallenge(jo, crew.id, liftGain);
  await createChallenge(jo, crew.id, { type: 'crew_goal', target: 10 });
  await createChallenge(rival, crew.id, {
    ...liftGain,
    exerciseId: 'overhead-press',
    opponentId: alex.id,
  });
  const blocks = [buildBlock('bench-press', [[65, 8], {}, {}])];
  await saveWorkout(rival, buildWorkout({ startedAt: server.clock.now(), blocks }));
  server.clock.advanceTime(HOUR_MS);

  const page = await openApp(alex, '/challenges');
  await expectScreenWithText(page, 'challenges', '+14 lb');
  await pressButton(page, 'Bench Press');
  await expectScreenWithText(page, 'challenge-active', 'From 167.6 lb · best 181.5 lb');
  await getButton(page, 'Back').click();
  await pressButton(page, 'challenged you');
  await expectScreenWithText(page, 'challenge-invitation', 'Waiting for your answer');
  await getButton(page, 'Back').click();
  await selectOption(page, 'Finished');
  await expectScreenWithText(page, 'challenges-finished', `You and ${LONG_NAME} share the win`);

  await getButton(page, 'Create').click();
  for (const name of ['Biggest lift gain', '1v1']) await selectOption(page, name);
  await expectScreenWithText(page, 'challenge-form', 'Send challenge');
  await pressButton(page, 'Last day');
  await expectScreenWithText(page, 'challenge-date', 'January 2027');
});
