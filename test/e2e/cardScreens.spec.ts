import { randomUUID } from 'node:crypto';
import { listCatalogExercises } from '@rackmates/core/catalog/exercises';
import { DAY_MS } from '@rackmates/core/rules/calendar';
import { TEST_START_TIME } from '../factories/time';
import { buildBlock, buildWorkout } from '../factories/workouts';
import { createCrew } from '../support/crews';
import { saveWorkout } from '../support/workouts';
import { addSelfie, getCardCanvas } from './support/cards';
import { failRequests, setOffline } from './support/device';
import { expect, test } from './support/fixtures';
import {
  expectAccessibleScreen,
  expectAccessibleSheet,
  expectScreenWithText,
} from './support/screenChecks';
import { getButton } from './support/workout';

test('the card screens are finished with 15 exercises and long texts, also offline', async ({
  server,
  openApp,
}) => {
  const user = await server.createUser({ displayName: 'Maximiliana Wolfenberger', unit: 'lb' });
  await createCrew(user, [await server.createUser()]);
  await saveWorkout(user, buildWorkout({ startedAt: TEST_START_TIME - DAY_MS }));
  const accessories = listCatalogExercises().filter(({ barType }) => barType === 'machine');
  const blocks = [
    ...accessories.slice(0, 14).map(({ id }) => buildBlock(id, [{ type: 'dropSet', rpe: 9.5 }])),
    buildBlock('bench-press', [[102.5, 12]]),
  ];
  const name = 'Full body strength and hypertrophy, the heavy week before the deload';
  const { id } = await saveWorkout(user, buildWorkout({ name, blocks, note: 'Sore shoulder' }));
  const page = await openApp(user, `/cards/${id}/edit`);
  await expect(getCardCanvas(page)).toContainText(/Bench PressPR226×12.*New record/);
  await expect(page.getByRole('region', { name: 'Achievements' })).toBeVisible();
  await expectAccessibleScreen(page, 'editor');

  await addSelfie(page);
  await expectAccessibleSheet(page, 'editor-selfie-source', 'Selfie');
  await getButton(page, 'Song').click();
  await page.getByLabel('Song title').fill(name);
  await expectAccessibleScreen(page, 'editor-song');
  await getButton(page, 'Save song').click();
  await page.getByLabel('Caption').fill('Light weight. '.repeat(20));
  await getButton(page, 'Stickers').click();
  await expect(getButton(page, 'Flame')).toBeVisible();
  await expectAccessibleScreen(page, 'editor-stickers');
  await getButton(page, 'Flame').click();
  await expect(getButton(page, 'Flame sticker')).toBeInViewport({ ratio: 0.9 });
  await expectAccessibleScreen(page, 'editor-decorated');

  await setOffline(page, true);
  await getButton(page, 'Post').click();
  await expect(page.getByText("It posts when you're back online.")).toBeVisible();
  await page.goto(`/cards/${id}`);
  await expect(page.getByText('Saved on this phone.')).toBeVisible();
  await expectAccessibleScreen(page, 'card-unsynced');
  await getButton(page, 'Card options').click();
  await expect(getButton(page, 'Edit card')).toBeVisible();
  await expectAccessibleScreen(page, 'card-menu');

  await page.goto(`/cards/${randomUUID()}`);
  await expect(getButton(page, 'Try again')).toBeVisible();
  await expectAccessibleScreen(page, 'card-offline');
  await setOffline(page, false);
  await expect(page.getByText("This card isn't available")).toBeVisible();
  await expectAccessibleScreen(page, 'card-removed');

  await failRequests(page, '**/v1/cards/*');
  await page.reload();
  await expectScreenWithText(page, 'card-error', "Couldn't load this");
});
