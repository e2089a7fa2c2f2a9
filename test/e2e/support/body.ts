import type { Page } from '@playwright/test';
import { buildPhoto } from '../../factories/images';
import { getButton } from './workout';

export async function chooseProgressPhoto(page: Page): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Library').click();
  const buffer = await buildPhoto().jpeg().toBuffer();
  await (await fileChooser).setFiles({ name: 'front.jpg', mimeType: 'image/jpeg', buffer });
}
