import type { Page } from '@playwright/test';
import { PERSONAL_ENTITIES } from '@rackmates/core/models/personalEntities';
import { buildCustomExercise, buildGym, buildSplit, buildSplitDay } from '../factories/training';
import { buildBlock } from '../factories/workouts';
import { getBootstrap } from '../support/accounts';
import { saveCustomExercise, saveSplit } from '../support/workouts';
import { setOffline } from './support/device';
import { getExerciseRow } from './support/exercisePicker';
import { expect, test } from './support/fixtures';
import { expectAccessibleScreen, expectScreenWithText } from './support/screenChecks';
import { getButton, getSetRow } from './support/workout';
import {
  buildPendingBlock,
  saveActiveWorkout,
  saveYesterdaysWorkout,
} from './support/workoutSetup';

const getSection = (page: Page, name: string) => page.getByRole('radio', { name });

test('a thumbnail opens the guide offline, and Back returns to the same place', async ({
  server,
  openApp,
}) => {
  const user = await server.createUser();
  const gym = buildGym({ name: 'Garage', equipment: ['pullUpBar'] });
  await user.callRoute(PERSONAL_ENTITIES.gym.saveRoute, { params: { id: gym.id }, body: gym });
  await saveYesterdaysWorkout(user, [buildBlock('romanian-deadlift')]);
  await saveActiveWorkout(user, [buildPendingBlock('romanian-deadlift')]);
  const page = await openApp(user, '/workout', { reducedMotion: 'no-preference' });
  await expect(getSetRow(page, 'Romanian Deadlift', 1)).toBeVisible();
  await setOffline(page, true);

  await getButton(page, 'How to do Romanian Deadlift').click();
  const barPath = page
    .getByRole('img', { name: 'Romanian Deadlift, animated' })
    .locator('path')
    .last();
  await expect(barPath).not.toHaveAttribute('d', (await barPath.getAttribute('d'))!);
  await getButton(page, 'Pause animation').click();
  await page.getByRole('button', { name: /^Your note/ }).click();
  await page.getByRole('textbox', { name: 'Pinned note' }).fill('Straps from 90 kg');
  await getButton(page, 'Done').click();
  await expectScreenWithText(page, 'guide', 'Watch for: a rounded back. Go less deep instead.');
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Edit pinned note, Straps from 90 kg')).toBeVisible();
  await setOffline(page, false);
  await expect
    .poll(async () => (await getBootstrap(user)).training.exercisePreferences)
    .toMatchObject([{ id: 'romanian-deadlift', pinnedNote: 'Straps from 90 kg' }]);
  await expectAccessibleScreen(page, 'guide-workout');

  await getButton(page, 'Add exercise').click();
  await page.getByLabel('Search exercises').fill('pulldown');
  await getExerciseRow(page, 'Lat Pulldown').click();
  await getButton(page, 'How to do Machine Lat Pulldown').click();
  await getButton(page, 'Back').click();
  await expect(page.getByLabel('Search exercises')).toHaveValue('pulldown');
  await getButton(page, 'Add 1 exercise').click();

  await getButton(page, 'Options for Lat Pulldown').click();
  await getButton(page, 'Replace exercise').click();
  await expectScreenWithText(page, 'guide-replace', 'Same movement at Garage');
  await expect(getExerciseRow(page, 'Pull-up')).toBeInViewport();
  await expect(getExerciseRow(page, 'Machine Lat Pulldown')).toBeHidden();
});

test('an exercise without history opens on its guide, which a custom exercise fills itself', async ({
  server,
  openApp,
}) => {
  const user = await server.createUser();
  const exercise = await saveCustomExercise(user, buildCustomExercise({ name: 'Yoke' }));
  const split = buildSplit({
    days: [buildSplitDay('Events', ['deadlift', 'log-press', exercise.id])],
  });
  await saveSplit(user, split);
  const page = await openApp(user, '/exercises/deadlift', { reducedMotion: 'reduce' });

  await expect(getSection(page, 'How to')).toBeChecked();
  await expect(
    page.getByRole('img', { name: 'Deadlift, pose by pose' }).locator('svg'),
  ).toHaveCount(3);
  await getButton(page, 'Dumbbell Deadlift').click();
  await expect(page.getByRole('heading', { name: 'Dumbbell Deadlift' })).toBeVisible();

  await page.goto(`/splits/${split.id}`);
  await expectScreenWithText(page, 'guide-split', 'Log Press');
  await getButton(page, 'How to do Log Press').click();
  await expectScreenWithText(
    page,
    'guide-muscle-map',
    'Mainly shoulders. Also triceps, quads, traps.',
  );
  await getButton(page, 'Back').click();

  await getButton(page, 'How to do Yoke').click();
  await getButton(page, 'Edit exercise').click();
  await getButton(page, 'Add muscles and a note').click();
  for (const [group, name] of [
    ['Also works', 'Quads'],
    ['Also works', 'Abs'],
    ['Main muscles', 'Quads'],
  ])
    await page.getByRole('group', { name: group }).getByRole('checkbox', { name }).click();
  await page.getByRole('textbox', { name: 'How to do it' }).fill('Short, quick steps');
  await expectAccessibleScreen(page, 'guide-custom-form');
  await getButton(page, 'Save exercise').click();
  await expect(page.getByText('Mainly quads. Also abs.')).toBeVisible();
  await expect
    .poll(async () => (await getBootstrap(user)).training.customExercises)
    .toMatchObject([
      { primaryMuscles: ['quads'], secondaryMuscles: ['abs'], note: 'Short, quick steps' },
    ]);
});
