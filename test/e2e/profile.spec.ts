import type { Page } from '@playwright/test';
import { DAY_MS } from '@rackmates/core/rules/calendar';
import { buildStrongCsv } from '../factories/history';
import { TEST_START_TIME } from '../factories/time';
import { buildBlock, buildWorkout } from '../factories/workouts';
import { postCard } from '../support/cards';
import { createCrew } from '../support/crews';
import { importHistory } from '../support/history';
import type { TestUser } from '../support/testUser';
import { saveWorkout } from '../support/workouts';
import { expect, test } from './support/fixtures';
import { getButton } from './support/workout';

const getGraph = (page: Page) => page.getByRole('img', { name: /^Graph/ });
const getRadio = (page: Page, name: string | RegExp) =>
  page.getByRole('radio', { name, exact: true });

/** Six reps give an e1rm of 1.2 times `weightKg`. */
function logBenchPress(user: TestUser, ageDays: number, weightKg: number) {
  const blocks = [buildBlock('bench-press', [[weightKg, 6]])];
  return saveWorkout(user, buildWorkout({ startedAt: TEST_START_TIME - ageDays * DAY_MS, blocks }));
}

test("a rank shows its progress in the user's unit and opens a graph on a true time axis", async ({
  server,
  openApp,
}) => {
  const alex = await server.createUser({ unit: 'lb', bodyweightKg: 80 });
  await logBenchPress(alex, 101, 50);
  await logBenchPress(alex, 11, 60);
  await logBenchPress(alex, 1, 75);
  const page = await openApp(alex, '/profile');
  await page.getByRole('button', { name: /^Bench Press Gold 198\.4 .* 22 lb to Platinum/ }).click();

  const dots = getGraph(page).locator('circle');
  await expect(dots).toHaveCount(3);
  const [firstX = 0, middleX = 0, lastX = 0] = await dots.evaluateAll((circles) =>
    circles.map((circle) => Number(circle.getAttribute('cx'))),
  );
  expect((middleX - firstX) / (lastX - firstX)).toBeCloseTo(0.9);
  await getGraph(page).click({ position: { x: firstX, y: 50 } });
  await expect(page.getByText('132.3 lb · 27 Sep 2026')).toBeVisible();
  await getRadio(page, '3M').click();
  await expect(dots).toHaveCount(2);

  await getRadio(page, 'History').click();
  await expect(page.getByRole('button', { name: /^Yesterday/ })).toContainText('165.3×6PR');
});

test('history pages through old workouts, filters by day and follows another device', async ({
  server,
  openApp,
}) => {
  const alex = await server.createUser();
  await importHistory(
    alex,
    buildStrongCsv({ workoutCount: 25, endTime: TEST_START_TIME - 7 * DAY_MS }),
  );
  const page = await openApp(alex, '/profile');
  await expect(page.getByText('25 workouts')).toBeVisible();
  await getRadio(page, 'History').click();
  await logBenchPress(alex, 1, 50);
  await expect(page.getByRole('img', { name: 'Week of 4 Jan: 300 kg, 1 workout' })).toBeVisible();

  await getButton(page, 'Previous month').click();
  await getButton(page, 'Monday 28 December, trained').click();
  await expect(page.getByRole('button', { name: '24 sets' })).toHaveText([/28 Dec 2026Leg day/]);
  await getButton(page, 'Show all').click();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(page.getByText('Thu 12 Nov 2026')).toBeVisible({ timeout: 500 });
  }).toPass();
  const oldEntry = page.getByRole('button', { name: 'Thu 12 Nov 2026' });
  await oldEntry.click();
  await expect(page.getByText('You imported this workout')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(oldEntry).toBeInViewport();

  await getRadio(page, 'Records').click();
  await page.getByLabel('Search records').fill('rdl');
  await expect(page.getByRole('button', { name: 'Est. max' })).toHaveText([/^Romanian Deadlift/]);
});

test('Compare shows crew-mates with one point and with none', async ({ server, openApp }) => {
  const alex = await server.createUser();
  const jo = await server.createUser({ displayName: 'Jo', bodyweightKg: 60 });
  await createCrew(alex, [jo, await server.createUser({ displayName: 'Maya' })]);
  await logBenchPress(alex, 5, 50);
  await logBenchPress(alex, 1, 60);
  await logBenchPress(jo, 2, 50);
  const page = await openApp(alex, '/profile');
  await page.getByRole('button', { name: 'Compare with Jo' }).click();

  await expect(
    getRadio(page, 'You: 72 kg, Silver, +20% Bench Press 12 kg ahead Jo: 60 kg, Gold'),
  ).toBeChecked();
  await expect(getGraph(page)).toHaveAccessibleName(
    'Graph. You: from 60 kg · 1 Jan to 72 kg · 5 Jan. Jo: 60 kg · 4 Jan',
  );
  await getButton(page, 'Jo').click();
  await getButton(page.getByRole('dialog'), 'Maya').click();
  await expect(getGraph(page)).toHaveAccessibleName(/Maya: No sets in this period$/);
  await getRadio(page, 'You: no estimated max Squat Maya: no estimated max').click();
  await expect(page.getByText('Nothing in this period').filter({ visible: true })).toHaveCount(1);
});

test('a lifter with only sumo deadlifts gets that lift in Compare and behind the rank', async ({
  server,
  openApp,
}) => {
  const alex = await server.createUser();
  await createCrew(alex, [await server.createUser({ displayName: 'Jo' })]);
  await saveWorkout(alex, buildWorkout({ blocks: [buildBlock('sumo-deadlift', [[100, 6]])] }));
  const page = await openApp(alex, '/profile');
  await expect(getGraph(page)).toHaveAccessibleName(
    'Graph. You: 120 kg · 6 Jan. Jo: No sets in this period',
  );
  await page.getByRole('button', { name: /^Deadlift Silver/ }).click();
  await expect(page).toHaveURL('/exercises/sumo-deadlift');
});

test("a crew-mate's profile has ranks and cards without progress, and can be blocked", async ({
  server,
  openApp,
}) => {
  const alex = await server.createUser();
  const maya = await server.createUser({ displayName: 'Maya', bodyweightKg: 60 });
  await createCrew(alex, [maya]);
  await postCard(maya, (await logBenchPress(maya, 1, 50)).id, { caption: 'Early one' });
  const page = await openApp(alex, `/users/${maya.id}`);

  await expect(getButton(page, 'Bench Press Gold 60 kg est. max')).toBeVisible();
  await getButton(page, 'Message').click();
  await expect(page).toHaveURL(`/messages/${maya.id}`);
  await getButton(page, 'Back').click();
  await getRadio(page, 'Cards').click();
  await expect(page.getByRole('button', { name: 'Early one' })).toBeVisible();

  await getButton(page, 'More options').click();
  await getButton(page, 'Block').click();
  await expect(page.getByText('Block Maya?')).toBeVisible();
  await getButton(page, 'Block').click();
  await expect(page.getByText('Cards hidden')).toBeVisible();
  await expect(getButton(page, 'Message')).toBeHidden();
  await getButton(page, 'Unblock').click();
  await expect(getButton(page, 'Challenge')).toBeVisible();

  await page.goto(`/users/${(await server.createUser()).id}`);
  await expect(page.getByText('Profile not available')).toBeVisible();
});
