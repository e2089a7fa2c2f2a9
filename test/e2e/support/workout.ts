import { expect, type Locator, type Page } from '@playwright/test';
import { getExerciseRow } from './exercisePicker';

export const getButton = (scope: Page | Locator, name: string): Locator =>
  scope.getByRole('button', { name, exact: true });

export const getKeypad = (page: Page): Locator => page.getByRole('dialog', { name: 'Keypad' });

export function getSetRow(page: Page, exerciseName: string, setNumber: number): Locator {
  return page.getByRole('group', { name: `${exerciseName} set ${setNumber}`, exact: true });
}

export function getSetField(
  row: Locator,
  fieldName: 'weight' | 'reps' | 'time' | 'distance',
): Locator {
  return row.getByRole('button', { name: `Edit ${fieldName}` });
}

/** From Home. */
export async function startEmptyWorkout(page: Page): Promise<void> {
  await getButton(page, 'Start empty workout').click();
}

export async function addExercises(page: Page, ...exerciseNames: string[]): Promise<void> {
  await getButton(page, 'Add exercise').click();
  for (const name of exerciseNames) {
    await page.getByLabel('Search exercises').fill(name);
    await getExerciseRow(page, name).click();
  }
  await page.getByRole('button', { name: /^Add \d+ exercises?$/ }).click();
}

/** Presses the keys of the open keypad. */
export async function pressKeys(page: Page, text: string): Promise<void> {
  for (const key of text) {
    await getButton(getKeypad(page), /\d/.test(key) ? key : 'Decimal point').click();
  }
}

export async function tickSet(page: Page, exerciseName: string, setNumber: number): Promise<void> {
  await getSetRow(page, exerciseName, setNumber).getByRole('checkbox').check();
}

/** Types the weight and reps on the keypad, and ticks the set with its Done key. */
export async function logSet(
  page: Page,
  exerciseName: string,
  setNumber: number,
  [weight, reps]: readonly [weight: number, reps: number],
): Promise<void> {
  const row = getSetRow(page, exerciseName, setNumber);
  await getSetField(row, 'weight').click();
  await pressKeys(page, String(weight));
  await getButton(getKeypad(page), 'Next').click();
  await pressKeys(page, String(reps));
  await getButton(getKeypad(page), 'Done').click();
  await expect(row.getByRole('checkbox')).toBeChecked();
}

/** Confirms the dialog of a short or incomplete workout, and resolves its id on Card Editor. */
export async function finishWorkout(page: Page): Promise<string> {
  const finishButton = getButton(page, 'Finish');
  await finishButton.click();
  // Either the dialog or Card Editor hides the button.
  await expect(finishButton).toBeHidden();
  const confirmButton = getButton(page, 'Finish workout');
  if (await confirmButton.isVisible()) await confirmButton.click();
  await expect(page).toHaveURL(/\/cards\/.+\/edit$/);
  return page.url().split('/').at(-2)!;
}
