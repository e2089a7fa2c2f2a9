import { expect, type Page } from '@playwright/test';
import axe from 'axe-core';
import { join } from 'node:path';
import { getButton } from './workout';

const NARROW_VIEWPORT = { width: 320, height: 640 };

async function listSeriousViolations(page: Page, runOnly?: string[]): Promise<string[]> {
  // Once per document, since the source is 1.5 MB.
  if (await page.evaluate(() => !('axe' in window))) await page.evaluate(axe.source);
  const violations = await page.evaluate(async (ruleIds) => {
    const { axe: pageAxe } = window as unknown as { axe: typeof axe };
    return (await pageAxe.run({ resultTypes: ['violations'], runOnly: ruleIds })).violations;
  }, runOnly);
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

/** Returns the labels of controls that cross the viewport's side outside a horizontal scroller. */
function listClippedControls(page: Page): Promise<string[]> {
  return page.evaluate(() =>
    [...document.querySelectorAll('button, input, [role=radio], [role=checkbox], [role=switch]')]
      .filter((control) => {
        const { left, right } = control.getBoundingClientRect();
        if (left >= -1 && right <= innerWidth + 1) return false;
        for (let parent = control.parentElement; parent; parent = parent.parentElement) {
          if (parent.ariaHidden === 'true' || getComputedStyle(parent).overflowX === 'auto')
            return false;
        }
        return true;
      })
      .map((control) => control.ariaLabel ?? control.textContent),
  );
}

async function saveScreenshot(page: Page, name: string): Promise<void> {
  const directory = process.env.SCREENSHOT_DIRECTORY;
  if (!directory) return;
  // Sheets and lists lay out again a few frames after a resize.
  await page.waitForTimeout(400);
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    const fileName = `${name}-${page.viewportSize()?.width}-${colorScheme}.png`;
    await page.screenshot({ path: join(directory, fileName) });
  }
}

/** Checks the visible screen for accessibility in both themes and for fit at 320 px. `SCREENSHOT_DIRECTORY` also saves it. */
export async function expectAccessibleScreen(page: Page, name: string): Promise<void> {
  const viewport = page.viewportSize() ?? NARROW_VIEWPORT;
  await saveScreenshot(page, name);
  await expect.poll(() => listSeriousViolations(page), `accessibility of ${name}`).toEqual([]);
  await page.setViewportSize(NARROW_VIEWPORT);
  await saveScreenshot(page, name);
  await expect.poll(() => listClippedControls(page), `clipped controls of ${name}`).toEqual([]);
  await page.emulateMedia({ colorScheme: 'light' });
  await expect
    .poll(() => listSeriousViolations(page, ['color-contrast']), `light contrast of ${name}`)
    .toEqual([]);
  await page.emulateMedia({ colorScheme: 'dark' });
  await page.setViewportSize(viewport);
}

/** As `expectAccessibleScreen`, once `expectedText` is visible. */
export async function expectScreenWithText(
  page: Page,
  name: string,
  expectedText: string,
): Promise<void> {
  await expect(page.getByText(expectedText).filter({ visible: true }).first()).toBeVisible();
  await expectAccessibleScreen(page, name);
}

/** Presses the buttons that open a sheet, checks the sheet and dismisses it. */
export async function expectAccessibleSheet(
  page: Page,
  name: string,
  ...buttonNames: string[]
): Promise<void> {
  const sheet = page.getByRole('dialog');
  for (const buttonName of buttonNames)
    await page.getByRole('button', { name: buttonName }).first().click();
  await expect(sheet.getByRole('heading').first()).toBeInViewport();
  await expectAccessibleScreen(page, name);
  await getButton(sheet, 'Dismiss').click({ position: { x: 8, y: 8 } });
  await expect(sheet).toBeHidden();
}
