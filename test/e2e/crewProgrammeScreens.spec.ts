import type { Locator, Page } from '@playwright/test';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@rackmates/core/rules/calendar';
import { TEST_START_TIME } from '../factories/time';
import { buildSplitDay } from '../factories/training';
import { buildBlock, buildWorkout } from '../factories/workouts';
import { blockUser } from '../support/accounts';
import { joinProgramme, startProgramme } from '../support/crewProgrammes';
import { createCrew } from '../support/crews';
import type { TestUser } from '../support/testUser';
import { saveWorkout } from '../support/workouts';
import { getMessageList } from './support/chat';
import { openDeepLink } from './support/deepLinks';
import { expect, test } from './support/fixtures';
import { expectAccessibleScreen, expectScreenWithText } from './support/screenChecks';
import { finishWorkout, getButton, tickSet } from './support/workout';

const getStandings = (page: Page): Locator =>
  page.getByRole('list', { name: 'Standings' }).getByRole('listitem');
const getButtonContaining = (page: Page, name: string): Locator =>
  page.getByRole('button', { name });

test('the owner starts a starter split, and a member joins from Home and does a day', async ({
  server,
  openApp,
  advanceTime,
}) => {
  const jo = await server.createUser({ displayName: 'Jo' });
  const maya = await server.createUser({ displayName: 'Maya', unit: 'lb' });
  await createCrew(jo, [maya]);
  const ownerPage = await openApp(jo, '/challenges');
  await getButtonContaining(ownerPage, 'Run a crew programme').click();
  await expectScreenWithText(ownerPage, 'programme-splits', 'Starter splits');
  await getButtonContaining(ownerPage, 'Push Pull Legs').click();
  await getButton(ownerPage, 'Start with this split').click();
  await expectScreenWithText(ownerPage, 'programme-form', '18 days earn the Finisher badge');
  await getButton(ownerPage, 'Start the programme').click();
  await expect(getStandings(ownerPage)).toHaveText([/You0 of 1 day/]);
  await expect(getButton(ownerPage, 'Start Push day')).toBeVisible();

  const page = await openApp(maya);
  await expectScreenWithText(page, 'programme-offer', 'Train it with Dawn Patrol');
  await getButton(page, 'See the programme').click();
  await getButtonContaining(page, '3 days a week').click();
  await expect(page.getByRole('group', { name: 'Push day' })).toContainText('Bench Press');
  await expectAccessibleScreen(page, 'programme-split');
  await getButton(page, 'Back').click();
  await getButton(page, 'Join the programme').click();
  await getButton(page, 'Start Push day').click();
  await advanceTime(15 * MINUTE_MS);
  for (const setNumber of [1, 2, 3]) await tickSet(page, 'Bench Press', setNumber);
  await finishWorkout(page);
  await getButton(page, 'Close').click();
  await expect(getStandings(ownerPage)).toHaveText([/Maya1 of 1 day/, /You0 of 1 day/]);

  const { database, splits } = server.services;
  await splits.deleteSplit(maya.id, (await splits.getSnapshot(database, maya.id)).splits[0]!.id);
  await getButton(page, 'Get the split again').click();
  await expect(getButton(page, 'Start Pull day')).toBeVisible();
  await getButton(page, 'Programme options').click();
  await getButton(page, 'Leave the programme').click();
  await getButton(page, 'Leave').click();
  await expect(getStandings(ownerPage)).toHaveCount(1);

  await getButton(ownerPage, 'Programme options').click();
  await getButton(ownerPage, 'End it early').click();
  await getButton(ownerPage, 'End it now').click();
  await expect(page.getByText('Programme recap · Ended early')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getButtonContaining(page, 'Pull day')).toBeVisible();
});

test('the board ranks by percentage, and ends with a recap and a badge', async ({
  server,
  openApp,
  advanceTime,
}) => {
  const [alex, ben, maya] = await Promise.all(
    ['Alex', 'Ben', 'Maximiliana Featherstone'].map((displayName) =>
      server.createUser({ displayName }),
    ),
  );
  const crew = await createCrew(alex, [ben, maya]);
  const days = [buildSplitDay('Bench day', ['squat', 'bench-press', 'deadlift', 'overhead-press'])];
  const { id, dayIds } = await startProgramme(alex, crew.id, {
    daysPerWeek: 1,
    split: { name: 'Four-week wave', days, customExercises: [] },
  });
  const logLift = (user: TestUser, dayOffset: number, exerciseId: string, weightKg: number) =>
    saveWorkout(
      user,
      buildWorkout({
        startedAt: TEST_START_TIME + dayOffset * DAY_MS - HOUR_MS,
        splitDayId: dayIds[0],
        blocks: [
          buildBlock(exerciseId, [
            [20, 5],
            [20, 5],
            { weightKg, target: { reps: 5, isAmrap: true } },
          ]),
        ],
      }),
    );
  for (const user of [alex, ben, maya]) await joinProgramme(user, id);
  server.clock.advanceTime(17 * DAY_MS);
  for (const dayOffset of [-7, 1, 8]) await logLift(alex, dayOffset, 'squat', 200);
  await logLift(alex, 15, 'squat', 210);
  await logLift(ben, -7, 'bench-press', 40);
  await logLift(ben, 16, 'bench-press', 45);
  await logLift(maya, -7, 'squat', 100);
  await logLift(maya, 17, 'squat', 102.5);
  // Posts the workouts' cards, so that the recap is the chat's last message.
  server.clock.advanceTime(2 * HOUR_MS);
  await server.runJobs();

  const page = await openApp(alex, '/challenges');
  await expectScreenWithText(page, 'programme-list', "3 lifters · you're in");
  await getButtonContaining(page, 'Four-week wave').click();
  await expect(getStandings(page)).toHaveText([
    /Ben1 of 3 days\+12\.5%/,
    /You3 of 3 days\+5%/,
    /Featherstone1 of 3 days\+2\.5%/,
  ]);
  await expectScreenWithText(page, 'programme-board', 'The crew is 6.7% stronger');
  await page.getByRole('radio', { name: 'Squat' }).click();
  await expect(getStandings(page)).toHaveText([/You/, /Featherstone/, /Ben/]);
  const allOutSets = page.getByRole('list', { name: 'all-out sets' }).getByRole('listitem');
  await expect(allOutSets).toHaveText([
    /Squat102\.5×8/,
    /Ben · Bench Press45×8/,
    /You · Squat210×8/,
  ]);
  await blockUser(alex, ben.id);
  await expect(allOutSets).toHaveCount(2);

  await advanceTime(11 * DAY_MS);
  await server.runJobs();
  await expectScreenWithText(page, 'programme-recap', 'The crew got 6.7% stronger');
  await getButton(page, 'See your badge').click();
  await page.getByRole('switch', { name: 'Finisher' }).click();
  await expect(page.getByRole('img', { name: 'Finisher badge' })).toBeVisible();
  await openDeepLink(page, `/crews/${crew.id}`);
  await expect(getMessageList(page).getByRole('button', { name: 'Programme recap' })).toContainText(
    /Biggest gain \+12\.5%Ben.*Finisher badgeYou/,
  );
  await expectAccessibleScreen(page, 'programme-chat');
  await page.goto('/challenges');
  await page.getByRole('radio', { name: 'Finished' }).click();
  await expect(getButtonContaining(page, 'Four-week wave')).toContainText('4 weeks done');
});
