import type { Browser, Page } from '@playwright/test';
import { getButton } from './workout';

/** Renders a sheet of paper on a desk as a JPEG. The first line of each column is its heading. */
export async function renderPlanPhoto(
  browser: Browser,
  columns: string[][],
  degrees: number,
): Promise<Buffer> {
  const page = await browser.newPage({ viewport: { width: 1500, height: 900 } });
  const columnsHtml = columns.map(
    ([heading, ...lines]) => `<div><b>${heading}</b><br>${lines.join('<br>')}</div>`,
  );
  await page.setContent(`
    <body style="margin: 0; height: 100vh; display: grid; place-items: center; background: #d9d2c4">
      <main style="display: flex; gap: 120px; padding: 90px; background: #fbf8f0; color: #23283a;
        font: 38px/1.7 sans-serif; rotate: ${degrees}deg">${columnsHtml.join('')}</main>
    </body>`);
  const photo = await page.screenshot({ type: 'jpeg' });
  await page.close();
  return photo;
}

export async function choosePlanPhoto(page: Page, photo: Buffer): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose from library').click();
  await (await fileChooser).setFiles({ name: 'plan.jpg', mimeType: 'image/jpeg', buffer: photo });
}
