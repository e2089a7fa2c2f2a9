import { readFile } from 'node:fs/promises';
import { expect, type Locator, type Page } from '@playwright/test';
import { buildPhoto } from '../../factories/images';
import { getButton } from './workout';

interface Point {
  x: number;
  y: number;
}

export const getCardCanvas = (page: Page): Locator =>
  page.getByTestId('card-canvas').filter({ visible: true }).last();

export async function chooseSelfieFile(page: Page, content: Buffer): Promise<void> {
  await getButton(page, 'Selfie').click();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose from library').click();
  await (
    await fileChooser
  ).setFiles({ name: 'selfie.jpg', mimeType: 'image/jpeg', buffer: content });
}

export async function addSelfie(page: Page): Promise<void> {
  await chooseSelfieFile(page, await buildPhoto(1800, 2400).jpeg().toBuffer());
  await expect(page.getByRole('img', { name: 'Gym selfie' })).toBeVisible();
}

export async function addSticker(page: Page, name: string): Promise<Locator> {
  await getButton(page, 'Stickers').click();
  await getButton(page.getByRole('dialog'), name).click();
  return getButton(page, `${name} sticker`).last();
}

/** Hovering first waits until the element is on screen, still and uncovered. */
export async function getCenter(locator: Locator): Promise<Point> {
  await locator.hover();
  const { x, y, width, height } = (await locator.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

export async function dragByOffset(locator: Locator, offset: Point): Promise<void> {
  const { mouse } = locator.page();
  const { x, y } = await getCenter(locator);
  await mouse.down();
  await mouse.move(x + offset.x, y + offset.y, { steps: 20 });
  await mouse.up();
}

/** Returns the centre and bounding width of a sticker as fractions of its card. */
export async function getStickerLayout(
  page: Page,
  name: string,
): Promise<Point & { width: number }> {
  const canvas = getCardCanvas(page);
  const sticker = (await canvas.getByLabel(`${name} sticker`).boundingBox())!;
  const card = (await canvas.boundingBox())!;
  return {
    x: (sticker.x + sticker.width / 2 - card.x) / card.width,
    y: (sticker.y + sticker.height / 2 - card.y) / card.height,
    width: sticker.width / card.width,
  };
}

/** Returns the image that was handed to the share sheet. */
export async function shareToStory(page: Page): Promise<Buffer> {
  const download = page.waitForEvent('download');
  await getButton(page, 'Share to story').click();
  return readFile(await (await download).path());
}
