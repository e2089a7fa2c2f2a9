import { accountRoutes } from '@rackmates/core/models/accounts';
import { buildWorkout } from '../factories/workouts';
import { getCard } from '../support/cards';
import { saveWorkout } from '../support/workouts';
import { addSticker, getCardCanvas } from './support/cards';
import { expect, test } from './support/chatFixtures';
import { expectAccessibleScreen, expectAccessibleSheet } from './support/screenChecks';
import { getButton } from './support/workout';

test('the author chooses a backdrop, and the large number is clear of a sticker in both units', async ({
  alex,
  maya,
  openApp,
}) => {
  await maya.callRoute(accountRoutes.updateProfile, { body: { unit: 'lb' } });
  const { id } = await saveWorkout(alex, buildWorkout());
  const page = await openApp(alex, `/cards/${id}/edit`);
  await expectAccessibleSheet(page, 'backdrops', 'Backdrop');
  await getButton(page, 'Backdrop').click();
  await page.getByRole('radio', { name: 'Summit' }).click();
  await addSticker(page, 'Flame');
  await expectAccessibleScreen(page, 'card-backdrop');
  await getButton(page, 'Post').click();
  await expect.poll(async () => (await getCard(alex, id)).decoration.backdropId).toBe('summit');

  await page.goto(`/cards/${id}`);
  const readers = [
    { readerPage: page, expectedText: '60 kg × 8' },
    { readerPage: await openApp(maya, `/cards/${id}`), expectedText: '132.3 lb × 8' },
  ];
  for (const { readerPage, expectedText } of readers) {
    const canvas = getCardCanvas(readerPage);
    await expect(canvas.getByTestId('card-highlight')).toHaveText(expectedText);
    const text = (await canvas.getByTestId('card-highlight').boundingBox())!;
    const sticker = (await canvas.getByLabel('Flame sticker').boundingBox())!;
    expect(text.x + text.width).toBeLessThan(sticker.x);
  }
});
