import type { Page } from '@playwright/test';
import { DAY_MS, MINUTE_MS } from '@rackmates/core/rules/calendar';
import sharp from 'sharp';
import { TEST_START_TIME } from '../factories/time';
import { buildSplit, buildSplitDay } from '../factories/training';
import { buildBlock, buildWorkout } from '../factories/workouts';
import { createCrew } from '../support/crews';
import type { TestUser } from '../support/testUser';
import { saveSplit, saveWorkout } from '../support/workouts';
import { getCardCanvas, shareToStory } from './support/cards';
import { setOffline } from './support/device';
import { getExerciseRow } from './support/exercisePicker';
import { expect, test } from './support/fixtures';
import { expectAccessibleSheet, expectScreenWithText } from './support/screenChecks';
import { finishWorkout, getButton, getSetRow, tickSet } from './support/workout';
import { saveActiveWorkout } from './support/workoutSetup';

const selectOption = (page: Page, name: string) =>
  page.getByRole('radio', { name, exact: true }).click();
const pressButton = (page: Page, name: RegExp) => page.getByRole('button', { name }).click();

/** Saves 24 Tuesdays up to yesterday. The squat rises by 1 kg a week to 115×6; the bench stays at 105×9. */
async function seedWeeklyWorkouts(user: TestUser) {
  const workouts = [];
  for (let weekIndex = 0; weekIndex < 24; weekIndex += 1) {
    const blocks = [
      buildBlock('squat', [{ type: 'warmup', reps: 5 }, [115 - weekIndex, 6], [70, 10]]),
      buildBlock('bench-press', [[105, 9]], { note: weekIndex === 20 ? 'Sore shoulder' : '' }),
      buildBlock('running', [
        { weightKg: 0, reps: 0, distanceM: 5000, durationSec: 1500 + 10 * weekIndex },
      ]),
    ];
    const startedAt = TEST_START_TIME - (1 + 7 * weekIndex) * DAY_MS;
    workouts.push(await saveWorkout(user, buildWorkout({ startedAt, blocks })));
  }
  return workouts;
}

test('Progress and its recaps work offline, and pins and the weekly goal reach another phone', async ({
  server,
  openApp,
}) => {
  const alex = await server.createUser();
  const maya = await server.createUser({ displayName: 'Maya' });
  await createCrew(alex, [maya]);
  const [, { id: joinedWorkoutId, startedAt }] = await seedWeeklyWorkouts(alex);
  await saveWorkout(maya, buildWorkout({ joinedWorkoutId, startedAt }));
  const page = await openApp(alex, '/profile');
  await selectOption(page, 'Progress');
  await expect(page.getByText('5 workouts · 5 records · 1 with Maya')).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'History download' })).toBeHidden();
  await setOffline(page, true);
  await page.reload();
  await selectOption(page, 'Progress');

  await expect(getButton(page, 'Squat Est. max 138 kg +16.8 kg · 14%')).toBeVisible();
  await expect(getButton(page, 'Bench Press Stalled for 6 weeks 136.5 kg No change')).toBeVisible();
  await expectScreenWithText(page, 'progress', "You're 7% stronger");
  await getButton(page, 'Last 3 months').click();
  await getButton(page, 'Since a month…').click();
  await selectOption(page, '2026');
  await getButton(page, 'Dec 5 workouts').click();
  await expect(page.getByText('+7.2 kg · 6%')).toBeVisible();
  await getButton(page, 'Pinned lifts').click();
  await page.getByLabel('Search exercises').fill('Leg Press');
  await getExerciseRow(page, 'Leg Press').click();

  await pressButton(page, /^Consistency/);
  await getButton(page, 'Decrease weekly goal').click();
  await getButton(page, 'Decrease weekly goal').click();
  await expect(page.getByText('days left · 24-week streak')).toBeVisible();
  await getButton(page, 'Back').click();

  await pressButton(page, /^Your December/);
  for (const name of ['5 workouts', '5 records', 'Your ranks', 'Squat']) {
    await expect(page.getByRole('heading', { name })).toBeVisible();
    await getButton(page, 'Next page').click();
  }
  await expect(page.getByText('1 workout together')).toBeVisible();
  await setOffline(page, false);

  const otherPhone = await openApp(alex, '/profile');
  await selectOption(otherPhone, 'Progress');
  await expect(getButton(otherPhone, 'Leg Press Not trained in this period')).toBeVisible();
  await expect(otherPhone.getByText('24-week streak')).toBeVisible();
});

test('muscles, consistency and a recap are finished screens, and a page is shared as a story', async ({
  server,
  openApp,
}) => {
  const alex = await server.createUser();
  await seedWeeklyWorkouts(alex);
  const page = await openApp(alex, '/progress/muscles');
  await expectScreenWithText(page, 'muscles', 'Quads got the most: 2 sets');
  await expectAccessibleSheet(page, 'muscle-weeks', 'Triceps: 0.5 sets, usually 0.5');

  await page.goto('/progress/consistency');
  await selectOption(page, 'Time');
  await selectOption(page, 'Months');
  await page.getByRole('img', { name: /^Bar chart/ }).click({ position: { x: 288, y: 90 } });
  await getButton(page, 'Previous year').click();
  await page
    .getByRole('img', { name: /^Calendar of 2026.*Dec: 5 days/ })
    .click({ position: { x: 32, y: 184 } });
  await expect(page.getByText('December 2026: 3 h 45 min')).toBeVisible();
  await expectScreenWithText(page, 'consistency', 'Tue 1 Dec 2026: 45 min · 2,605 kg · 5 sets');

  await page.goto('/recaps/2026');
  await expectScreenWithText(page, 'recap', '23 workouts');
  await getButton(page, 'Next page').click();
  await expectScreenWithText(page, 'recap-records', '22 records');
  await getButton(page, 'Next page').click();
  await expectScreenWithText(page, 'recap-ranks', '2 new ranks');
  const story = sharp(await shareToStory(page));
  expect(await story.metadata()).toMatchObject({ width: 1080, height: 1920 });
});

test('new bests are marked in the workout and on Finish, and 13 reps do not drop the graph', async ({
  server,
  openApp,
}) => {
  const alex = await server.createUser();
  await seedWeeklyWorkouts(alex);
  await saveActiveWorkout(alex, [
    buildBlock('squat', [{ weightKg: 80, reps: 10, done: false }]),
    buildBlock('bench-press', [
      [80, 5],
      [92.5, 5],
      [105, 13],
    ]),
  ]);
  const page = await openApp(alex, '/workout');
  await tickSet(page, 'Squat', 1);
  await expect(getSetRow(page, 'Squat', 1).getByRole('button', { name: 'new best' })).toBeVisible();
  await finishWorkout(page);
  await expectScreenWithText(page, 'finish-summary', '25 workouts');
  await expect(getCardCanvas(page)).toBeInViewport({ ratio: 0.99 });
  await expectAccessibleSheet(
    page,
    'finish-details',
    'Bench Press +4 reps on last time · 3 new bests',
  );
  await getButton(page, 'Post').click();

  await page.goto('/exercises/bench-press');
  await expect(page.getByRole('img', { name: /^Graph/ })).toHaveAccessibleName(
    /to 136\.5 kg · 5 Jan\. Over 12 reps: 105×13 · 6 Jan$/,
  );
  await expect(getButton(page, '10 reps 105×13 · 6 Jan 105 kg')).toBeVisible();
  await expectScreenWithText(page, 'exercise-high-reps', 'Best session volume');
  await page.goto('/exercises/running');
  await selectOption(page, 'Pace');
  await expect(page.getByText('5:00 /km · 5 Jan')).toBeVisible();
});

test('a first workout is marked and gives Home a ring, and History is picked by month and searched', async ({
  server,
  openApp,
}) => {
  const alex = await server.createUser();
  await saveActiveWorkout(alex, [buildBlock()]);
  const page = await openApp(alex, '/workout');
  await finishWorkout(page);
  await expectScreenWithText(page, 'finish-first-workout', 'Your first workout');
  await expect(getCardCanvas(page)).toBeInViewport({ ratio: 0.99 });
  await getButton(page, 'Post').click();
  await expect(page.getByRole('progressbar', { name: 'Weekly goal' })).toHaveText('1/3');
  await expectScreenWithText(page, 'home-personal-goal', '2 workouts to go');

  await seedWeeklyWorkouts(alex);
  await page.getByRole('tab', { name: 'Profile' }).click();
  await selectOption(page, 'History');
  await getButton(page, 'January 2027').click();
  await selectOption(page, '2026');
  await expectScreenWithText(page, 'month-picker', '4 workouts');
  await getButton(page, 'Jul 1 workout').click();
  const entries = page.getByRole('button', { name: 'Push day' });
  await expect(entries).toHaveText([/^Tue 28 Jul 2026/]);
  await getButton(page, 'Search history').click();
  await page.getByRole('textbox', { name: 'Search history' }).fill('bench sore');
  await expect(entries).toHaveText([/^Tue 18 Aug 2026/]);
});

test("the card stays in view beside a record and the split's offer, and Compare shows 13 reps", async ({
  server,
  openApp,
}) => {
  const alex = await server.createUser();
  const maya = await server.createUser({ displayName: 'Maya' });
  await createCrew(alex, [maya]);
  const day = buildSplitDay('Push', ['squat']);
  await saveSplit(alex, buildSplit({ days: [day] }));
  for (const [user, ageDays, reps] of [
    [alex, 14, 6],
    [alex, 7, 8],
    [maya, 10, 5],
    [maya, 3, 15],
  ] as const) {
    const blocks = [buildBlock('bench-press', [[60, reps]])];
    await saveWorkout(
      user,
      buildWorkout({ startedAt: TEST_START_TIME - ageDays * DAY_MS, blocks }),
    );
  }
  await saveWorkout(
    alex,
    buildWorkout({
      status: 'active',
      splitDayId: day.id,
      startedAt: TEST_START_TIME - 20 * MINUTE_MS,
      lastActivityAt: TEST_START_TIME,
      blocks: ['bench-press', 'leg-press', 'lat-pulldown'].map((id) =>
        buildBlock(id, [[65, 13], {}, {}]),
      ),
    }),
  );
  const page = await openApp(alex, '/workout');
  await finishWorkout(page);
  await expect(page.getByRole('region', { name: 'Achievements' })).toBeVisible();
  await expectScreenWithText(page, 'finish-split-offer', 'Keep 4 changes for next time?');
  await expect(getCardCanvas(page)).toBeInViewport({ ratio: 0.99 });
  await getButton(page, 'Update split').click();
  await expect(page.getByText('Leg Press added, Lat Pulldown added')).toBeVisible();
  await getButton(page, 'Keep changes').click();
  await expect(page.getByText('Push updated')).toBeVisible();
  await getButton(page, 'Post').click();

  await page.getByRole('tab', { name: 'Profile' }).click();
  await pressButton(page, /^Compare with Maya/);
  await expect(page.getByRole('img', { name: /^Graph/ })).toHaveAccessibleName(
    'Graph. You: from 72 kg · 23 Dec 2026 to 65×13 · 6 Jan. Maya: from 70 kg · 27 Dec 2026 to 60×15 · 3 Jan',
  );
  await expectScreenWithText(page, 'compare-high-reps', '60×15 · 3 Jan');
});
