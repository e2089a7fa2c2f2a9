import type { Page } from '@playwright/test';
import { profileRoutes } from '@rackmates/core/models/profiles';
import { DAY_MS } from '@rackmates/core/rules/calendar';
import { buildStrongCsv } from '../factories/history';
import { TEST_START_TIME } from '../factories/time';
import { buildBlock, buildWorkout } from '../factories/workouts';
import { postCard, uploadMedia } from '../support/cards';
import { createCrew } from '../support/crews';
import { importHistory } from '../support/history';
import { saveWorkout } from '../support/workouts';
import { failRequests, setOffline } from './support/device';
import { expect, test } from './support/fixtures';
import { expectAccessibleSheet, expectScreenWithText } from './support/screenChecks';
import { getButton } from './support/workout';

const PROFILE_URLS = new RegExp(
  Object.values(profileRoutes)
    .map(({ path }) => path.replace(/:\w+/g, '[^/]+'))
    .join('|'),
);

const selectSection = (page: Page, name: string) => page.getByRole('radio', { name }).click();

test('the profile screens are finished without data', async ({ server, openApp }) => {
  const page = await openApp(await server.createUser(), '/profile');
  await expectScreenWithText(page, 'ranks-empty', 'Been lifting already?');
  await selectSection(page, 'Records');
  await expectScreenWithText(page, 'records-empty', 'No records yet');
  await selectSection(page, 'History');
  await expectScreenWithText(page, 'history-empty', 'No workouts yet');
  await page.goto('/exercises/bench-press');
  await selectSection(page, 'Progress');
  await expectScreenWithText(page, 'exercise-empty', 'No records yet');
  await page.goto('/compare');
  await expectScreenWithText(page, 'compare-empty', 'Nobody to compare with yet');
});

test('the profile screens are finished with a long history and long names, also offline', async ({
  server,
  openApp,
}) => {
  const user = await server.createUser({ displayName: 'Maximiliana Wolfenberger', unit: 'lb' });
  const mate = await server.createUser({ displayName: 'Bartholomew Featherstone' });
  await createCrew(user, [mate]);
  const endTime = TEST_START_TIME - 2 * DAY_MS;
  await importHistory(user, buildStrongCsv({ workoutCount: 60, endTime }));
  for (const lifter of [user, mate]) {
    const blocks = [
      buildBlock('bench-press', [{ type: 'warmup' }, { weightKg: 142.5, reps: 3, rpe: 9.5 }]),
      buildBlock('pull-up', [[0, 12]]),
    ];
    const { id } = await saveWorkout(lifter, buildWorkout({ blocks }));
    await postCard(lifter, id, { caption: 'Early one', selfieMediaId: await uploadMedia(lifter) });
  }

  const page = await openApp(user, '/profile');
  await expect(page.getByText('345.6 lb · 6 Jan')).toHaveCount(2);
  await expectScreenWithText(page, 'ranks', 'Compare with');
  await selectSection(page, 'History');
  await expectScreenWithText(page, 'history', 'Early one');
  await selectSection(page, 'Records');
  await expectScreenWithText(page, 'records', 'Est. max');
  await page.getByRole('button', { name: /^Bench Press/ }).click();
  await expectScreenWithText(page, 'exercise-progress', 'Heaviest');
  await selectSection(page, 'History');
  await expectScreenWithText(page, 'exercise-history', 'RPE 9.5');

  await page.goto(`/users/${mate.id}`);
  await expectScreenWithText(page, 'member-ranks', 'est. max');
  await selectSection(page, 'Cards');
  await expectScreenWithText(page, 'member-cards', 'Early one');
  await expectAccessibleSheet(page, 'member-menu', 'More options');
  await getButton(page, 'Compare').click();
  await expectScreenWithText(page, 'compare', 'Estimated max');
  await expectAccessibleSheet(page, 'compare-crew-mate-picker', mate.displayName);

  // Only a phone without stored copies reaches these states.
  const newPhone = await openApp(user, '/health/live');
  await failRequests(newPhone, PROFILE_URLS);
  await failRequests(newPhone, /workout-changes/);
  await newPhone.goto('/compare');
  await expectScreenWithText(newPhone, 'compare-error', "Couldn't load this");
  await newPhone.goto('/profile');
  await selectSection(newPhone, 'History');
  await expectScreenWithText(newPhone, 'history-error', "Couldn't load everything");

  await setOffline(newPhone, true);
  await newPhone.unrouteAll();
  await newPhone.goto('/compare');
  await expectScreenWithText(newPhone, 'compare-offline', "You're offline");
  await newPhone.goto(`/users/${mate.id}`);
  await expectScreenWithText(newPhone, 'member-offline', "You're offline");
  await newPhone.goto('/exercises/bench-press');
  await expectScreenWithText(newPhone, 'exercise-offline', 'some workouts may be missing');

  await failRequests(newPhone, PROFILE_URLS);
  await setOffline(newPhone, false);
  await newPhone.goto(`/users/${mate.id}`);
  await expectScreenWithText(newPhone, 'member-error', "Couldn't load this");
  await newPhone.unrouteAll();
  await getButton(newPhone, 'Try again').click();
  await expect(getButton(newPhone, 'Compare')).toBeVisible();
});
