import type { Page } from '@playwright/test';
import { crewRoutes } from '@rackmates/core/models/crews';
import { DAY_MS } from '@rackmates/core/rules/calendar';
import { buildSchedule } from '../factories/plannedWorkouts';
import { buildSplit, buildSplitDay } from '../factories/training';
import { buildBlock, buildWorkout } from '../factories/workouts';
import { createCrew } from '../support/crews';
import { savePlannedWorkout } from '../support/plannedWorkouts';
import type { TestServer } from '../support/testServer';
import { closeWeeksAt, markAwayWeek, saveCountedWorkout } from '../support/weeks';
import { saveSplit, saveWorkout } from '../support/workouts';
import { getMessageList } from './support/chat';
import { setOffline } from './support/device';
import { expect, test } from './support/fixtures';
import { expectAccessibleScreen, expectScreenWithText } from './support/screenChecks';
import { getButton } from './support/workout';

const PREVIOUS_WEEK_START = '2026-12-28';
const WEEK_START = '2027-01-04';
const NEXT_WEEK_START = '2027-01-11';

const getSwitch = (page: Page, name: string) => page.getByRole('switch', { name });

/** It is Friday with a streak of 1. Of 3 workouts Alex and Ben have 2, Jo and Maya 3, and Sam is away. */
async function createCrewOnFriday(server: TestServer, { allowsAwayWeeks = true } = {}) {
  const users = await Promise.all(
    ['Alex', 'Jo', 'Maya', 'Sam', 'Ben'].map((displayName) => server.createUser({ displayName })),
  );
  const [alex, jo, maya, sam, ben] = users;
  server.clock.setTime('2026-12-30');
  const crew = await createCrew(alex, users.slice(1), { allowsAwayWeeks });
  for (const user of [jo, jo, jo, maya, maya, maya])
    await saveCountedWorkout(user, PREVIOUS_WEEK_START);
  await closeWeeksAt(server, '2027-01-08T12:00Z');
  for (const user of [alex, ben, ben, jo, jo, jo, maya, maya, maya])
    await saveCountedWorkout(user, WEEK_START);
  const blocks = [buildBlock('bench-press', [[65, 8], {}, {}])];
  await saveWorkout(alex, buildWorkout({ startedAt: Date.parse('2027-01-06'), blocks }));
  await saveSplit(alex, buildSplit({ days: [buildSplitDay('Squat day', ['squat', 'leg-press'])] }));
  await markAwayWeek(sam, WEEK_START);
  return { alex, ben, crew };
}

test('the member who is behind is nudged once a day from any device, and opens their profile', async ({
  server,
  openApp,
  advanceTime,
}) => {
  const { alex, ben, crew } = await createCrewOnFriday(server);
  const schedule = buildSchedule({ startDate: '2027-01-09' });
  await savePlannedWorkout(alex, { threadId: crew.id, schedule });
  const [page, otherPage] = [await openApp(alex), await openApp(alex)];
  await expect(page.getByText('3 days left · best streak 1')).toBeVisible();
  await expect(page.getByText('1 of 1 lift up on last time')).toBeVisible();
  await expect(getButton(page, 'Sam, away this week, 0 of 3')).toBeVisible();
  await expect(getButton(page, 'You, 2 of 3, 1 planned')).toBeVisible();
  await expectScreenWithText(page, 'home-crew', 'On track, if Ben adds one');

  await setOffline(page, true);
  await getButton(page, 'Nudge Ben').click();
  await expect(page.getByText("Can't reach Rackmates")).toBeVisible();
  await setOffline(page, false);
  await getButton(page, 'Nudge Ben').dblclick();
  for (const device of [page, otherPage])
    await expect(device.getByText('Nudged', { exact: true })).toBeVisible();
  const benPage = await openApp(ben);
  await getButton(benPage, 'Alex, 2 of 3, 1 planned').click();
  await benPage.getByRole('button', { name: 'Message' }).click();
  await expect(getMessageList(benPage).getByText('Friendly nudge: one workout to go')).toHaveCount(
    1,
  );

  await advanceTime(DAY_MS);
  await page.reload();
  await expect(getButton(page, 'Nudge Ben')).toBeVisible();
});

test('an away week keeps the streak, stops at the limit, and appears in the recap', async ({
  server,
  openApp,
  advanceTime,
}) => {
  const { alex, ben, crew } = await createCrewOnFriday(server);
  await saveCountedWorkout(ben, WEEK_START);
  const page = await openApp(alex);
  await getButton(page, 'Away?').click();
  for (const name of ['This week', 'Next week', '25 – 31 Jan']) {
    await getSwitch(page, name).click();
    await expect(getSwitch(page, name)).toBeChecked();
  }
  await expect(getSwitch(page, '18 – 24 Jan')).toBeDisabled();
  await expectAccessibleScreen(page, 'away-weeks');
  await expect(page.getByText('Streak is safe')).toBeAttached();

  await advanceTime(3 * DAY_MS);
  await server.services.weeks.closeDueWeeks();
  await page.goto(`/crews/${crew.id}`);
  const recap = getMessageList(page).getByRole('button', { name: '4 – 10 Jan: 2-week streak' });
  await expect(recap).toHaveAccessibleName(
    /11 workouts .* 1 PR 3 of 3 hit the goal · 2 away · best streak yet/,
  );
  await expectAccessibleScreen(page, 'week-recap');
  await recap.click();
  await expectScreenWithText(page, 'weeks-away', 'Best streak: 2 weeks');
  await page.getByRole('button', { name: 'Met · 3 workouts each · 2 away' }).click();
  await expect(page.getByRole('dialog').getByText('Away', { exact: true })).toHaveCount(2);
});

test('away weeks are offered after a reset and to a new crew, and turn off from next week', async ({
  server,
  openApp,
}) => {
  const { alex, crew } = await createCrewOnFriday(server, { allowsAwayWeeks: false });
  await closeWeeksAt(server, NEXT_WEEK_START);
  const page = await openApp(alex);
  await expectScreenWithText(page, 'home-away-offer', "needn't end your next streak");
  await getButton(page, 'Not now').click();
  await expect(getButton(page, 'Allow away weeks')).toBeHidden();

  const otherPage = await openApp(alex);
  await getButton(otherPage, 'Allow away weeks').click();
  await expect(getButton(page, 'Away?')).toBeVisible();
  await page.goto(`/crews/${crew.id}/settings`);
  await page.getByRole('switch', { name: 'Allow away weeks', checked: true }).click();
  await expect(getSwitch(page, 'Off from next week')).not.toBeChecked();

  await otherPage.goto('/create-crew');
  await otherPage.getByLabel('Crew name').fill('Lunch Lifters');
  await otherPage.getByRole('switch', { name: 'Allow away weeks', checked: false }).click();
  await getButton(otherPage, 'Create crew').click();
  await expect
    .poll(() => alex.callRoute(crewRoutes.listCrews))
    .toMatchObject([{ allowsAwayWeeks: false }, { name: 'Lunch Lifters', allowsAwayWeeks: true }]);
});
