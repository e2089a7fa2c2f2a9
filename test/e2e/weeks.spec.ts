import type { Locator, Page } from '@playwright/test';
import { DAY_MS, MINUTE_MS } from '@rackmates/core/rules/calendar';
import { TEST_START_TIME } from '../factories/time';
import { createCrew, joinCrew } from '../support/crews';
import type { TestServer } from '../support/testServer';
import { closeWeeksAt, listDrops, openDrop, saveCountedWorkout } from '../support/weeks';
import { getMessageList } from './support/chat';
import { setOffline } from './support/device';
import { expect, test } from './support/fixtures';
import {
  addExercises,
  finishWorkout,
  getButton,
  logSet,
  startEmptyWorkout,
  tickSet,
} from './support/workout';

const PREVIOUS_WEEK_START = '2026-12-28';
const WEEK_START = '2027-01-04';
/** From `TEST_START_TIME` to noon on the next Monday. */
const TIME_TO_MONDAY_MS = 5 * DAY_MS;

const getGoalRing = (page: Page): Locator => page.getByRole('progressbar', { name: 'Weekly goal' });
const getReadyDrop = (page: Page): Locator =>
  page.getByRole('button', { name: 'Your drop is ready' });
const getMemberCount = (page: Page, name: string): Locator => page.getByRole('button', { name });

/** Alex and Maya each have 1 of 2 workouts. With `hasStreak` the crew also met the previous week. */
async function createCrewAtOneWorkout(server: TestServer, { hasStreak }: { hasStreak: boolean }) {
  const alex = await server.createUser();
  const maya = await server.createUser({ displayName: 'Maya' });
  if (hasStreak) server.clock.setTime(PREVIOUS_WEEK_START);
  const crew = await createCrew(alex, [maya], { weeklyGoal: 2 });
  if (hasStreak) {
    for (const user of [alex, alex, maya, maya])
      await saveCountedWorkout(user, PREVIOUS_WEEK_START);
    for (const user of [alex, maya]) await openDrop(user, (await listDrops(user))[0]!.id);
    await closeWeeksAt(server, TEST_START_TIME);
  }
  for (const user of [alex, maya]) await saveCountedWorkout(user, WEEK_START);
  return { alex, maya, crew };
}

/** Repeats last time's three sets of bench press over 12 minutes, and returns to Home. */
async function logCountedWorkout(
  page: Page,
  advanceTime: (durationMs: number) => Promise<void>,
): Promise<void> {
  await startEmptyWorkout(page);
  await addExercises(page, 'Bench Press');
  for (const setNumber of [1, 2, 3]) await tickSet(page, 'Bench Press', setNumber);
  await advanceTime(12 * MINUTE_MS);
  await finishWorkout(page);
  // The second tap must not reach the tab bar.
  await getButton(page, 'Post').dblclick();
}

for (const { crewAge, hasStreak, initialStreak, expectedStreak } of [
  {
    crewAge: 'created this week',
    hasStreak: false,
    initialStreak: 'No streak yet',
    expectedStreak: '1-week streak',
  },
  {
    crewAge: 'from an earlier week',
    hasStreak: true,
    initialStreak: '1-week streak',
    expectedStreak: '2-week streak',
  },
]) {
  test(`acceptance 08: meeting the goal readies both drops and raises the streak of a crew ${crewAge}`, async ({
    server,
    openApp,
    advanceTime,
  }) => {
    const { alex, maya, crew } = await createCrewAtOneWorkout(server, { hasStreak });
    const [alexPage, mayaPage] = [await openApp(alex), await openApp(maya)];
    for (const page of [alexPage, mayaPage]) {
      await expect(getGoalRing(page)).toHaveText('1/2');
      await expect(page.getByText('One more opens your drop')).toBeVisible();
      await expect(getReadyDrop(page)).toBeHidden();
      await logCountedWorkout(page, advanceTime);
      await expect(getGoalRing(page)).toHaveText('2/2');
      await expect(getButton(page, initialStreak)).toBeVisible();
    }
    await expect(getMemberCount(alexPage, 'Maya, 2 of 2')).toBeVisible();

    await advanceTime(TIME_TO_MONDAY_MS);
    await server.runJobs();
    for (const page of [alexPage, mayaPage]) {
      await expect(getButton(page, expectedStreak)).toBeVisible();
      await expect(getReadyDrop(page)).toBeVisible();
      await expect(getGoalRing(page)).toHaveText('0/2');
    }
    await mayaPage.goto(`/crews/${crew.id}`);
    await expect(
      getMessageList(mayaPage).getByText(`Goal met for 4 – 10 Jan: ${expectedStreak}`),
    ).toBeVisible();
  });
}

test('a workout finished offline fills the ring at once, and restores the streak when it syncs after the close', async ({
  server,
  openApp,
  advanceTime,
}) => {
  const { alex, maya, crew } = await createCrewAtOneWorkout(server, { hasStreak: true });
  await saveCountedWorkout(maya, WEEK_START);
  const page = await openApp(alex);
  await expect(getGoalRing(page)).toHaveText('1/2');
  await setOffline(page, true);
  await logCountedWorkout(page, advanceTime);
  await expect(getGoalRing(page)).toHaveText('2/2');
  await page.goto('/drops');
  await expect(page.getByText('Unlocks once your workouts have synced')).toBeVisible();

  await advanceTime(TIME_TO_MONDAY_MS);
  await server.runJobs();
  const mayaPage = await openApp(maya, `/crews/${crew.id}/weeks`);
  await mayaPage.getByRole('button', { name: 'Missed · 1 of 2 reached 2 workouts' }).click();
  const sheet = mayaPage.getByRole('dialog', { name: '4 – 10 Jan' });
  await expect(sheet.getByRole('progressbar', { name: 'Alex, 1 of 2' })).toBeVisible();
  await expect(sheet.getByText('still count until Mon 18 Jan')).toBeVisible();

  await setOffline(page, false);
  await expect(getButton(page, 'Open drop')).toBeVisible();
  await expect(sheet.getByRole('progressbar', { name: 'Alex, 2 of 2' })).toBeVisible();
  await expect(
    mayaPage.getByRole('heading', { name: '2-week streak', includeHidden: true }),
  ).toBeVisible();
});

test('a past workout added from a missed week is dated in that week and restores the streak', async ({
  server,
  openApp,
}) => {
  const { alex, maya, crew } = await createCrewAtOneWorkout(server, { hasStreak: true });
  await saveCountedWorkout(maya, WEEK_START);
  await closeWeeksAt(server, '2027-01-13T12:00Z');
  const page = await openApp(alex, `/crews/${crew.id}`);
  await getMessageList(page).getByText('Goal missed for 4 – 10 Jan: 1-week streak over').click();
  await page.getByRole('button', { name: 'Missed · 1 of 2' }).click();
  await getButton(page, 'Add past workout').click();
  await addExercises(page, 'Bench Press', 'Squat');
  await logSet(page, 'Bench Press', 1, [60, 8]);
  await logSet(page, 'Squat', 1, [100, 5]);
  await getButton(page, 'Add set to Squat').click();
  await getButton(page, 'Save').dblclick();
  await expect(page.getByRole('heading', { name: '2-week streak' })).toBeVisible();
});

test('in en-US, a Sunday and a Monday workout count in separate weeks before and after the close', async ({
  server,
  openApp,
  advanceTime,
}) => {
  const { alex } = await createCrewAtOneWorkout(server, { hasStreak: false });
  server.clock.setTime('2027-01-10T12:00Z');
  await saveCountedWorkout(alex, '2027-01-10T10:00Z');
  const page = await openApp(alex, '/', { locale: 'en-US' });
  await expect(getGoalRing(page)).toHaveText('2/2');
  await expect(page.getByText('Last day')).toBeVisible();
  await expect(page.getByText('On track, if Maya adds one')).toBeVisible();

  await advanceTime(DAY_MS);
  await expect(getGoalRing(page)).toHaveText('0/2');
  await expect(getMemberCount(page, 'Maya, 0 of 2')).toBeVisible();
  await saveCountedWorkout(alex, '2027-01-11T10:00Z');
  await expect(getGoalRing(page)).toHaveText('1/2');
  await expect(page.getByRole('button', { name: ': trained' })).toHaveAccessibleName(
    'Monday, today: trained',
  );

  await getButton(page, 'No streak yet').click();
  await expect(page.getByText('11 – 17 Jan · 7 days left')).toBeVisible();
  await expect(page.getByText('Last week closes once Sunday is over')).toBeVisible();
  await server.runJobs();
  await expect(page.getByRole('progressbar', { name: 'You, 1 of 2' })).toBeVisible();
  await page.getByRole('button', { name: '4 – 10 Jan' }).click();
  await expect(page.getByRole('progressbar', { name: 'You, 2 of 2' })).toBeVisible();
});

test('Home invites a user without a crew, then waits for a second member', async ({
  server,
  openApp,
}) => {
  const alex = await server.createUser();
  await saveCountedWorkout(alex, WEEK_START);
  const page = await openApp(alex);
  await expect(getButton(page, 'Join a crew')).toBeVisible();
  await expect(page.getByText('Your goal', { exact: true })).toBeVisible();
  await expect(getGoalRing(page)).toHaveText('1/3');
  await expect(page.getByText(/streak/i)).toBeHidden();

  const crew = await createCrew(alex, [], { weeklyGoal: 4 });
  await expect(getGoalRing(page)).toHaveText('1/4');
  await expect(page.getByText('Waiting for a second member')).toBeVisible();
  await joinCrew(await server.createUser({ displayName: 'Maya' }), crew);
  await expect(getMemberCount(page, 'Maya, 0 of 4')).toBeVisible();
  await expect(page.getByText('Waiting for a second member')).toBeHidden();
});

test('Home remembers the selected crew after a restart without a network', async ({
  server,
  openApp,
}) => {
  const { alex } = await createCrewAtOneWorkout(server, { hasStreak: true });
  await createCrew(alex, [], { name: 'Lunch Lifters', weeklyGoal: 4 });
  const page = await openApp(alex);
  await getButton(page, 'Dawn Patrol, switch crew').click();
  await page.getByRole('button', { name: 'Lunch Lifters' }).click();
  await expect(getGoalRing(page)).toHaveText('1/4');

  await setOffline(page, true);
  await page.reload();
  await expect(getGoalRing(page)).toHaveText('1/4');
  await expect(getButton(page, 'No streak yet')).toBeVisible();
});

test("the owner's goal edit is pending until Monday", async ({ server, openApp, advanceTime }) => {
  const { alex, maya, crew } = await createCrewAtOneWorkout(server, { hasStreak: false });
  const page = await openApp(alex, `/crews/${crew.id}/settings`);
  await page.getByRole('button', { name: 'Weekly goal' }).click();
  await getButton(page, 'Increase weekly goal').click();
  await getButton(page, 'Save goal').click();
  const pendingGoal = page.getByText('New goal: 3 workouts from Mon 11 Jan');
  await expect(pendingGoal).toBeVisible();
  const mayaPage = await openApp(maya);
  await expect(getGoalRing(mayaPage)).toHaveText('1/2');

  await advanceTime(TIME_TO_MONDAY_MS);
  await server.runJobs();
  await expect(getGoalRing(mayaPage)).toHaveText('0/3');
  await expect(pendingGoal).toBeHidden();
});
