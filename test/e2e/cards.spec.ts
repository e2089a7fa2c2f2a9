import type { Page } from '@playwright/test';
import { DAY_MS, MINUTE_MS } from '@rackmates/core/rules/calendar';
import sharp from 'sharp';
import { TEST_START_TIME } from '../factories/time';
import { buildBlock, buildWorkout } from '../factories/workouts';
import { deleteCard, getCard, postCard } from '../support/cards';
import { createCrew } from '../support/crews';
import { listMediaFileNames } from '../support/mediaFiles';
import type { TestServer } from '../support/testServer';
import { editSet, getWorkout, saveWorkout } from '../support/workouts';
import {
  addSelfie,
  addSticker,
  chooseSelfieFile,
  dragByOffset,
  getCardCanvas,
  getCenter,
  getStickerLayout,
  shareToStory,
} from './support/cards';
import { getMessageList } from './support/chat';
import { setOffline } from './support/device';
import { expect, test } from './support/fixtures';
import {
  addExercises,
  finishWorkout,
  getButton,
  getSetField,
  getSetRow,
  logSet,
  startEmptyWorkout,
} from './support/workout';

/** Jo has finished a workout whose card is not posted yet, and shares a crew with Maya. */
async function createScenario(server: TestServer) {
  const jo = await server.createUser({ displayName: 'Jo' });
  const maya = await server.createUser({ displayName: 'Maya' });
  const crew = await createCrew(jo, [maya]);
  const { id: cardId } = await saveWorkout(jo, buildWorkout({ note: 'Sore shoulder' }));
  return { jo, maya, cardId, editorPath: `/cards/${cardId}/edit`, chatPath: `/crews/${crew.id}` };
}

const getThumbnail = (page: Page) => getMessageList(page).getByRole('img', { name: 'Gym selfie' });
const getSelfie = (page: Page) => getCardCanvas(page).getByRole('img', { name: 'Gym selfie' });

/** The server stores two sizes of each image. */
async function countStoredImages({ services }: TestServer): Promise<number> {
  return (await listMediaFileNames(services.mediaStorage)).length / 2;
}

test('acceptance 06: a posted card appears in crew chat with exercises, top sets, duration and volume', async ({
  server,
  openApp,
  advanceTime,
}) => {
  const { jo, maya, chatPath } = await createScenario(server);
  const page = await openApp(maya);
  await startEmptyWorkout(page);
  await addExercises(page, 'Deadlift', 'Barbell Row');
  await logSet(page, 'Deadlift', 1, [100, 5]);
  await logSet(page, 'Deadlift', 2, [160, 3]);
  await logSet(page, 'Barbell Row', 1, [80, 8]);
  await advanceTime(40 * MINUTE_MS);
  await finishWorkout(page);
  const chatPage = await openApp(jo, chatPath);

  await page.getByLabel('Caption').fill('Three plates and change.');
  await getButton(page, 'Song').click();
  await page.getByLabel('Song title').fill('Heavy Morning');
  await page.getByLabel('Artist').fill('The Plates');
  await getButton(page, 'Save song').click();
  await getButton(page, 'Post').click();

  const post = getMessageList(chatPage).getByRole('button', { name: 'Three plates and change.' });
  await expect(post).toHaveAccessibleName(/Maya .* 4\d min · 1,620 kg · 3 sets/);
  await expect(post).toHaveAccessibleName(/Deadlift 160×3 Barbell Row 80×8/);
  await post.click();
  await expect(getCardCanvas(chatPage)).toContainText('Heavy Morning · The Plates');
});

test("a crew-mate sees the author's photo and sticker layout, and starts the workout with their own numbers", async ({
  server,
  openApp,
}) => {
  const { jo, maya, editorPath, chatPath } = await createScenario(server);
  await saveWorkout(
    maya,
    buildWorkout({
      startedAt: TEST_START_TIME - DAY_MS,
      blocks: [buildBlock('bench-press', [[42.5, 10]])],
    }),
  );
  const page = await openApp(jo, editorPath);
  await addSelfie(page);
  const sticker = await addSticker(page, 'Flame');
  const initialLayout = await getStickerLayout(page, 'Flame');

  await dragByOffset(sticker, { x: -120, y: 50 });
  await dragByOffset(page.getByTestId('sticker-handle'), { x: 20, y: 50 });
  await getButton(page, 'Done').click();
  const expectedLayout = await getStickerLayout(page, 'Flame');
  expect(expectedLayout.x).toBeLessThan(initialLayout.x - 0.2);
  expect(expectedLayout.width).toBeGreaterThan(initialLayout.width * 1.4);
  await getButton(page, 'Post').click();

  const matePage = await openApp(maya, chatPath, { viewport: { width: 320, height: 700 } });
  await expect(getThumbnail(matePage)).toHaveJSProperty('naturalHeight', 800);
  await getThumbnail(matePage).click();
  await expect(getSelfie(matePage)).toHaveJSProperty('naturalHeight', 1600);
  const layout = await getStickerLayout(matePage, 'Flame');
  for (const key of ['x', 'y', 'width'] as const)
    expect(layout[key]).toBeCloseTo(expectedLayout[key], 2);
  await expect(matePage.getByText('Sore shoulder')).toHaveCount(0);

  await getButton(matePage, 'Do this workout').click();
  await expect(getSetField(getSetRow(matePage, 'Bench Press', 1), 'weight')).toHaveText('42.5');
  await expect(matePage.getByRole('group', { name: /^Bench Press set/ })).toHaveCount(3);
});

test('two fingers scale and rotate a sticker, and the toolbar adjusts and removes one', async ({
  server,
  openApp,
}) => {
  const { jo, cardId, editorPath } = await createScenario(server);
  const page = await openApp(jo, editorPath);
  await addSticker(page, 'Crown');
  await addSticker(page, 'Trophy');
  await getButton(page, 'Make sticker bigger').click();
  await getButton(page, 'Turn sticker right').click();
  await getButton(page, 'Crown sticker').click();
  await getButton(page, 'Remove sticker').click();
  await addSticker(page, 'Star');

  const { x, y } = await getCenter(getCardCanvas(page));
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= 20; step += 1) {
    const [radius, angle] = [30 + 5 * step, (step / 20) * (Math.PI / 2)];
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [1, -1].map((sign, id) => ({
        id,
        x: x + sign * radius * Math.cos(angle),
        y: y + sign * radius * Math.sin(angle),
      })),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await getButton(page, 'Post').tap();

  await expect.poll(async () => (await getCard(jo, cardId)).status).toBe('posted');
  const [trophy, star, ...others] = (await getCard(jo, cardId)).decoration.stickers;
  expect([trophy, others]).toMatchObject([{ id: 'trophy', scale: 1.2, rotation: 9 }, []]);
  // Each recognizer ignores the movement below its activation threshold.
  expect(star?.scale).toBeGreaterThan(1.8);
  expect(star?.rotation).toBeGreaterThan(70);
});

test('the story image is 1080×1920, and is uploaded only once the card is posted', async ({
  server,
  openApp,
}) => {
  const { jo, cardId, editorPath } = await createScenario(server);
  const page = await openApp(jo, editorPath);
  await addSelfie(page);
  expect(await sharp(await shareToStory(page)).metadata()).toMatchObject({
    width: 1080,
    height: 1920,
  });
  await getButton(page, 'Post').click();
  await expect.poll(async () => (await getCard(jo, cardId)).status).toBe('posted');
  expect(await countStoredImages(server)).toBe(1);

  await setOffline(page, true);
  await page.goto(`/cards/${cardId}`);
  const { data: wallColor } = await sharp(await shareToStory(page))
    .extract({ left: 320, top: 420, width: 1, height: 1 })
    .raw()
    .toBuffer({ resolveWithObject: true });
  expect(Math.min(...wallColor), 'the pale wall of the selfie').toBeGreaterThan(200);
  await setOffline(page, false);
  await expect.poll(() => countStoredImages(server)).toBe(2);
});

test('an offline draft reopens after a restart, and its failed upload is retried after another', async ({
  server,
  openApp,
}) => {
  const { jo, maya, chatPath } = await createScenario(server);
  const page = await openApp(jo);
  await startEmptyWorkout(page);
  await addExercises(page, 'Squat');
  await setOffline(page, true);
  await logSet(page, 'Squat', 1, [100, 5]);
  await finishWorkout(page);
  await addSelfie(page);
  await page.getByLabel('Caption').fill('From the basement');

  await page.goto('/');
  await expect(page.getByLabel('Caption')).toHaveValue('From the basement');
  await expect(getSelfie(page)).toHaveJSProperty('naturalHeight', 1600);
  await getButton(page, 'Post').click();
  await page.route('**/v1/media/*', (route) => route.abort());
  const failedUpload = page.waitForEvent('requestfailed', (request) =>
    request.url().includes('/v1/media/'),
  );
  await setOffline(page, false);
  await failedUpload;
  await page.goto('/health/live');
  await page.unroute('**/v1/media/*');
  await page.goto('/');
  await expect.poll(() => countStoredImages(server)).toBeGreaterThan(0);

  const matePage = await openApp(maya, chatPath);
  await expect(getThumbnail(matePage)).toHaveJSProperty('naturalHeight', 800);
  await expect(getMessageList(matePage).getByText('From the basement')).toHaveCount(1);
});

test('closing the editor posts the stats alone, and the selfie and caption stay on the device', async ({
  server,
  openApp,
}) => {
  const { jo, cardId, editorPath } = await createScenario(server);
  const page = await openApp(jo, editorPath);
  await expect(
    page.getByText('Close without posting and your crew sees only the stats.'),
  ).toBeVisible();
  await addSelfie(page);
  await page.getByLabel('Caption').fill('x'.repeat(281));
  await expect(getButton(page, 'Post')).toBeDisabled();

  await getButton(page, 'Close').click();
  await getButton(page, 'Discard').click();

  await expect
    .poll(() => getCard(jo, cardId))
    .toMatchObject({ status: 'posted', decoration: { caption: '', selfieMediaId: null } });
  expect(await countStoredImages(server)).toBe(0);
  await expect(page.getByLabel('Caption')).toHaveCount(0);
});

test('a file that is not an image shows an error', async ({ server, openApp }) => {
  const { jo, editorPath } = await createScenario(server);
  const page = await openApp(jo, editorPath);
  await chooseSelfieFile(page, Buffer.from('not an image'));
  await expect(page.getByText("That file isn't a photo we can use. Choose another.")).toBeVisible();
});

test('an edit reaches an open chat, and a deletion reaches the open card and its post', async ({
  server,
  openApp,
}) => {
  const { jo, maya, cardId, chatPath } = await createScenario(server);
  await postCard(jo, cardId, { caption: 'First caption' });
  const matePage = await openApp(maya, chatPath);
  await expect(getMessageList(matePage).getByText('First caption')).toBeVisible();
  const page = await openApp(jo, `/cards/${cardId}`);
  await expect(page.getByText('Sore shoulder')).toBeVisible();

  await getButton(page, 'Card options').click();
  await getButton(page, 'Edit card').click();
  await page.getByLabel('Caption').fill('Second caption');
  await getButton(page, 'Save').click();
  await getMessageList(matePage).getByText('Second caption').click();
  await expect(getButton(matePage, 'Card options')).toBeVisible();

  await getButton(page, 'Card options').click();
  await getButton(page, 'Delete card').click();
  await expect(page.getByText('Delete this card?')).toBeVisible();
  await getButton(page, 'Delete card').click();

  await expect(
    page.getByText('You deleted this card, so only you can see the workout.'),
  ).toBeVisible();
  await expect(matePage.getByText("This card isn't available")).toBeVisible();
  await getButton(matePage, 'Back').click();
  await expect(matePage.getByText('Second caption')).toHaveCount(0);
});

test('both profiles list an edit and a deletion of a card, and the own one does so offline', async ({
  server,
  openApp,
}) => {
  const { jo, maya, cardId } = await createScenario(server);
  const page = await openApp(jo, '/profile');
  await page.getByRole('radio', { name: 'History' }).click();
  const matePage = await openApp(maya, `/users/${jo.id}`);
  await matePage.getByRole('radio', { name: 'Cards' }).click();
  await expect(matePage.getByText('No cards yet')).toBeVisible();
  const getEntry = (target: Page) => target.getByRole('button', { name: /^Today/ });

  await postCard(jo, cardId, { caption: 'First caption' });
  await expect(getEntry(page)).toContainText('First caption');
  await expect(getEntry(matePage)).toContainText('First caption');

  await getEntry(page).click();
  await expect(page.getByText('First caption')).toHaveCount(2);
  await setOffline(page, true);
  await getButton(page, 'Card options').click();
  await getButton(page, 'Edit card').click();
  await page.getByLabel('Caption').fill('Second caption');
  await getButton(page, 'Save').click();
  await getButton(page, 'Back').click();
  await expect(getEntry(page)).toContainText('Second caption');
  await setOffline(page, false);
  await expect(getEntry(matePage)).toContainText('Second caption');

  await deleteCard(jo, cardId);
  await expect(getEntry(page)).not.toContainText('caption');
  await expect(matePage.getByText('No cards yet')).toBeVisible();
});

test('an open workout without a posted card follows an edit from another device', async ({
  server,
  openApp,
}) => {
  const { jo, cardId } = await createScenario(server);
  await deleteCard(jo, cardId);
  const page = await openApp(jo, `/cards/${cardId}`);
  await expect(page.getByText('You deleted this card')).toBeVisible();
  await saveWorkout(jo, editSet(await getWorkout(jo, cardId), { weightKg: 72.5 }));
  await expect(getCardCanvas(page)).toContainText('72.5×8');
});

test('an added past workout is posted to the crew', async ({ server, openApp }) => {
  const { jo, maya, chatPath } = await createScenario(server);
  const page = await openApp(jo, '/past-workout');
  await addExercises(page, 'Barbell Row');
  await logSet(page, 'Barbell Row', 1, [70, 9]);
  await getButton(page, 'Save').click();
  await expect(
    getMessageList(await openApp(maya, chatPath)).getByRole('button', { name: 'Barbell Row 70×9' }),
  ).toBeVisible();
});
