import { expect, type Locator, type Page } from '@playwright/test';
import { getButton } from './workout';

export const getGroup = (page: Page, name: string): Locator =>
  page.getByRole('group', { name, exact: true });

/** Returns the button of Home's card that names the next day, as in "Next in My split: Push". */
export function getNextDayButton(page: Page, text: string): Locator {
  return page.getByRole('button', { name: `${text}. ` });
}

/** `expectedLabels` are as in "Bench Press, 3 × 8", without the line of an imported plan. */
export async function expectDayItems(
  page: Page,
  dayName: string,
  expectedLabels: string[],
): Promise<void> {
  const items = getGroup(page, dayName).getByRole('button', { name: /, \d+ × / });
  await expect
    .poll(() =>
      items.evaluateAll((elements) => elements.map(({ ariaLabel }) => ariaLabel?.split('. ')[0])),
    )
    .toEqual(expectedLabels);
}

export async function closeSheet(page: Page): Promise<void> {
  await getButton(page.getByRole('dialog'), 'Done').click();
}

/** Opens the menu of the day or split `name`, and chooses `action`. */
export async function chooseMenuAction(page: Page, name: string, action: string): Promise<void> {
  await getButton(page, `Options for ${name}`).click();
  await getButton(page, action).click();
}

/** On the first step of Import a plan. */
export async function typePlan(page: Page, lines: string[]): Promise<void> {
  await getButton(page, 'Type or paste it').click();
  await page.getByLabel('Your plan').fill(lines.join('\n'));
  await getButton(page, 'Read plan').click();
}
