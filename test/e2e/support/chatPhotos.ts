import { expect, type Page } from '@playwright/test';
import { buildPhoto } from '../../factories/images';
import { getButton } from './workout';

/** Adds photos to an empty composer. */
export async function attachPhotos(page: Page, photoCount: number): Promise<void> {
  const buffer = await buildPhoto().jpeg().toBuffer();
  await getButton(page, 'Attach').click();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose from library').click();
  const files = Array.from({ length: photoCount }, (_, index) => ({
    name: `${index}.jpg`,
    mimeType: 'image/jpeg',
    buffer,
  }));
  await (await fileChooser).setFiles(files);
  await expect(getButton(page, `Remove photo ${photoCount}`)).toBeVisible();
}
