import type { Page } from '@playwright/test';
import { MINUTE_MS } from '@rackmates/core/rules/calendar';
import { signUp } from './support/accounts';
import { getMessageList } from './support/chat';
import { expect, test } from './support/fixtures';
import { finishWorkout, getButton, logSet, tickSet } from './support/workout';

type PlannedExercise = [name: string, setCount: number, weight: number, reps: number];

async function startPushDay(page: Page): Promise<void> {
  await getButton(page, 'Back').click();
  await page.getByRole('tab', { name: 'Home' }).click();
  await getButton(page, 'Create your split').click();
  await page.getByRole('button', { name: 'Push Pull Legs' }).click();
  await getButton(page, 'Start with this split').click();
  await getButton(page, 'Done').click();
  await getButton(page, 'Start').click();
}

/** The first set's weight carries over to the other sets, which keep the split's target reps. */
async function logExercises(page: Page, exercises: PlannedExercise[]): Promise<void> {
  for (const [name, setCount, weight, reps] of exercises) {
    await logSet(page, name, 1, [weight, reps]);
    for (let setNumber = 2; setNumber <= setCount; setNumber += 1) {
      await tickSet(page, name, setNumber);
    }
  }
}

async function postCardAndOpenChat(page: Page, caption: string): Promise<void> {
  await finishWorkout(page);
  await page.getByLabel('Caption').fill(caption);
  await getButton(page, 'Post').click();
  await page.getByRole('tab', { name: /^Crews/ }).click();
  await page.getByRole('button', { name: /^Dawn Patrol.*members/ }).click();
}

test("two new accounts form a crew, log a push day and see each other's card arrive", async ({
  server,
  openApp,
  advanceTime,
}) => {
  test.slow();
  const alexPage = await openApp();
  await signUp(alexPage, server.inbox, { email: 'alex@rackmates.test', displayName: 'Alex' });
  await alexPage.getByRole('tab', { name: 'Crews' }).click();
  await getButton(alexPage, 'Create a crew').click();
  await alexPage.getByLabel('Crew name').fill('Dawn Patrol');
  await getButton(alexPage, 'Create crew').click();
  const code = await alexPage.getByTestId('invite-code').innerText();

  const mayaPage = await openApp();
  await signUp(mayaPage, server.inbox, {
    email: 'maya@rackmates.test',
    displayName: 'Maya',
    unit: 'lb',
  });
  await mayaPage.getByRole('tab', { name: 'Crews' }).click();
  await getButton(mayaPage, 'Join with a code').click();
  await mayaPage.getByLabel('Invite code').fill(code);
  await getButton(mayaPage, 'Join crew').click();
  await expect(mayaPage.getByRole('textbox', { name: 'Message Dawn Patrol' })).toBeVisible();

  await startPushDay(alexPage);
  await startPushDay(mayaPage);
  await logExercises(alexPage, [
    ['Bench Press', 4, 80, 6],
    ['Overhead Press', 3, 45, 8],
    ['Dip', 3, 10, 8],
    ['Lateral Raise', 3, 7.5, 12],
    ['Triceps Pushdown', 3, 25, 10],
  ]);
  await logExercises(mayaPage, [
    ['Bench Press', 4, 95, 6],
    ['Overhead Press', 3, 55, 8],
  ]);
  await advanceTime(50 * MINUTE_MS);
  await postCardAndOpenChat(alexPage, 'First push day');
  await postCardAndOpenChat(mayaPage, 'Short on time');

  const alexCard = getMessageList(mayaPage).getByRole('button', { name: 'First push day' });
  await expect(alexCard).toHaveAccessibleName(/Alex .* Push day .* 9,392 lb · 16 sets/);
  await expect(alexCard).toHaveAccessibleName(/Bench Press 176.4×6/);
  const mayaCard = getMessageList(alexPage).getByRole('button', { name: 'Short on time' });
  await expect(mayaCard).toHaveAccessibleName(/Maya .* Push day .* 1,633 kg · 7 sets/);
  await expect(mayaCard).toHaveAccessibleName(/Bench Press 43.1×6 Overhead Press 24.9×8/);
});
