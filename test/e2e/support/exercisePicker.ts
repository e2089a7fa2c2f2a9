import type { Locator, Page } from '@playwright/test';

/** A row is a checkbox when several exercises can be picked, and a button otherwise. */
export function getExerciseRow(page: Page, name: string): Locator {
  return page
    .getByRole('checkbox')
    .or(page.getByRole('button'))
    .filter({ has: page.getByText(name, { exact: true }), hasText: ' · ' });
}
