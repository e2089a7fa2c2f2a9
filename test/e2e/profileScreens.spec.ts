import type { Page } from '@playwright/test';
import { DAY_MS } from '@rackmates/core/rules/calendar';
import { buildStrongCsv } from '../factories/history';
import { TEST_START_TIME } from '../factories/time';
import { buildBlock, buildWorkout } from '../factories/workouts';
import { postCard, uploadMedia } from '../support/cards';
import { createCrew } from '../support/crews';
import { importHistory } from '../support/history';
import { saveWorkout } from '../support/workouts';
import { setOffline } from './support/device';
import { expect, test } from './support/fixtures';
import { expectFinishedScreen } from './support/screenChecks';
import { getButton } from './support/workout';

const selectSection = (page: Page, name: string) => page.getByRole('radio', { name }).click();

async function expectScreen(page: Page, name: string, expectedText: string): Promise<void> {
  await expect(page.getByText(expectedText).filter({ visible: true }).first()).toBeVisible();
  await expectFinishedScreen(page, name);
}

test('the profile screens are finished without data', async ({ server, openApp }) => {
  const page = await openApp(await server.createUser(), '/profile');
  await expectScreen(page, 'ranks-empty', 'Been lifting already?');
  await selectSection(page, 'Records');
  await expectScreen(page, 'records-empty', 'No records yet');
  await selectSection(page, 'History');
  await expectScreen(page, 'history-empty', 'No workouts yet');
  await page.goto('/exercises/bench-press');
  await expectScreen(page, 'exercise-empty', 'No records yet');
  await page.goto('/compare');
  await expectScreen(page, 'compare-empty', 'Nobody to compare with yet');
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
  await expectScreen(page, 'ranks', 'Compare with');
  await selectSection(page, 'History');
  await expectScreen(page, 'history', 'Early one');
  await selectSection(page, 'Records');
  await expectScreen(page, 'records', 'Est. max');
  await page.getByRole('button', { name: /^Bench Press/ }).click();
  await expectScreen(page, 'exercise-progress', 'Heaviest');
  await selectSection(page, 'History');
  await expectScreen(page, 'exercise-history', 'RPE 9.5');

  await page.goto(`/users/${mate.id}`);
  await expectScreen(page, 'member-ranks', 'est. max');
  await selectSection(page, 'Cards');
  await expectScreen(page, 'member-cards', 'Early one');
  await getButton(page, 'Compare').click();
  await expectScreen(page, 'compare', 'Estimated max');

  await setOffline(page, true);
  await page.goto('/compare');
  await expectScreen(page, 'compare-offline', "You're offline");
  await page.goto(`/users/${mate.id}`);
  await expectScreen(page, 'member-offline', "You're offline");
  await page.goto('/exercises/bench-press');
  await expectScreen(page, 'exercise-offline', 'some workouts may be missing');
  await page.goto('/profile');
  await selectSection(page, 'History');
  await expectScreen(page, 'history-offline', 'some workouts may be missing');
});
