import type { Page } from '@playwright/test';

/** On the first step of Import history. */
export async function chooseHistoryFile(
  page: Page,
  content: string | Uint8Array,
  name = 'strong.csv',
): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose CSV or Excel file' }).click();
  await (await fileChooser).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(content) });
}
