import { expect, type Locator, type Page } from '@playwright/test';

export const getMessageList = (page: Page): Locator => page.getByRole('log', { name: 'Messages' });
export const getComposer = (page: Page): Locator =>
  page.getByRole('textbox', { name: /^Message / });
export const getBanner = (page: Page): Locator =>
  page.getByRole('status', { name: 'Notification' });

/** `label` is the sender and the text, as in "Maya: Hello" or "You: Hello". */
export function getMessage(page: Page, label: string): Locator {
  return getMessageList(page).getByRole('button', { name: label, exact: true });
}

/** Returns the labels of the rendered text messages from top to bottom; recycling reorders the DOM. */
export function listMessageLabels(page: Page): Promise<(string | null)[]> {
  return getMessageList(page)
    .getByTestId('text-message')
    .evaluateAll((elements) =>
      elements
        .sort((left, right) => left.getBoundingClientRect().y - right.getBoundingClientRect().y)
        .map((element) => element.getAttribute('aria-label')),
    );
}

export async function typeAndSend(page: Page, body: string): Promise<void> {
  await getComposer(page).fill(body);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}

/** Holds `message` until its actions open, and returns their sheet. */
export async function openMessageActions(message: Locator): Promise<Locator> {
  const page = message.page();
  const sheet = page.getByRole('dialog');
  await message.hover();
  await page.mouse.down();
  await expect(sheet).toBeVisible();
  await page.mouse.up();
  return sheet;
}
