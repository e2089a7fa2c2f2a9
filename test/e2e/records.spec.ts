import type { Page } from '@playwright/test';
import { DAY_MS } from '@rackmates/core/rules/calendar';
import { TEST_START_TIME } from '../factories/time';
import { buildBlock, buildWorkout, type SetSpecification } from '../factories/workouts';
import { createCrew } from '../support/crews';
import { getProfile } from '../support/history';
import { listCrewPosts } from '../support/messages';
import { saveWorkout } from '../support/workouts';
import { getMessageList } from './support/chat';
import { setOffline } from './support/device';
import { expect, test } from './support/fixtures';
import {
  addExercises,
  finishWorkout,
  getButton,
  getSetRow,
  logSet,
  startEmptyWorkout,
} from './support/workout';

function buildBenchWorkout(ageDays: number, ...sets: SetSpecification[]) {
  const startedAt = TEST_START_TIME - ageDays * DAY_MS;
  return buildWorkout({ startedAt, blocks: [buildBlock('bench-press', sets)] });
}

function getRecordMark(page: Page, setNumber: number) {
  return getSetRow(page, 'Bench Press', setNumber).getByRole('button', { name: 'personal record' });
}

const getBenchRank = (page: Page) => page.getByRole('button', { name: /^Bench Press/ });

test('acceptance 09: beating the best e1rm posts one PR message', async ({ server, openApp }) => {
  const alex = await server.createUser({ bodyweightKg: 90 });
  const maya = await server.createUser({ displayName: 'Maya' });
  const crew = await createCrew(alex, [maya]);
  await saveWorkout(alex, buildBenchWorkout(2, [60, 10], [60, 8]));
  const chat = getMessageList(await openApp(maya, `/crews/${crew.id}`));

  const page = await openApp(alex);
  await startEmptyWorkout(page);
  await addExercises(page, 'Bench Press');
  await logSet(page, 'Bench Press', 1, [80, 5]);
  await logSet(page, 'Bench Press', 2, [80, 5]);
  await expect(getRecordMark(page, 1)).toBeVisible();
  await expect(getRecordMark(page, 2)).toBeHidden();
  expect(await listCrewPosts(maya, crew.id, 'pr')).toEqual([]);

  await finishWorkout(page);
  await expect(chat.getByText('Alex reached Gold in Bench Press')).toBeVisible();
  const achievements = page.getByRole('region', { name: 'Achievements' });
  await expect(achievements).toContainText('Gold in Bench Press');
  await expect(achievements).toContainText('Est. max +13.3 kg · Heaviest +20 kg');

  await getButton(page, 'Post').click();
  await expect.poll(() => listCrewPosts(maya, crew.id, 'card')).toHaveLength(1);
  await chat.getByRole('button', { name: 'Bench Press record · now Gold' }).click();
  await expect(chat.getByText('Alex set a new Bench Press record: 80×5 (kg)')).toHaveCount(1);
  expect(await listCrewPosts(maya, crew.id, 'pr')).toHaveLength(1);
});

test('a PR is marked, celebrated and shown on the profile offline', async ({ server, openApp }) => {
  const alex = await server.createUser();
  await saveWorkout(alex, buildBenchWorkout(2, [60, 8]));
  const page = await openApp(alex, '/profile');
  await expect(getBenchRank(page)).toContainText('Silver');
  await setOffline(page, true);
  await page.goto('/');

  await startEmptyWorkout(page);
  await addExercises(page, 'Bench Press');
  await logSet(page, 'Bench Press', 1, [80, 5]);
  await expect(getRecordMark(page, 1)).toBeVisible();
  await finishWorkout(page);
  await expect(page.getByRole('heading', { name: '1 record · 1 new rank' })).toBeVisible();
  await getButton(page, 'Close').click();

  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(getBenchRank(page)).toContainText('6.7 kg to Platinum');
  await page.getByRole('radio', { name: 'History' }).click();
  const entry = page.getByRole('button', { name: /^Today/ });
  await expect(entry).toContainText('Not synced yet');
  await expect(entry).toContainText('PR80×5');

  await setOffline(page, false);
  await expect(entry).not.toContainText('Not synced yet');
  expect((await getProfile(alex)).ranks).toMatchObject([{ tier: 3 }]);
});

test('deleting the later workout restores the earlier record at once', async ({
  server,
  openApp,
}) => {
  const alex = await server.createUser();
  await saveWorkout(alex, buildBenchWorkout(3, [60, 8]));
  await saveWorkout(alex, buildBenchWorkout(1, [80, 5]));
  const page = await openApp(alex, '/profile');
  await expect(getBenchRank(page)).toContainText('93.3');
  await setOffline(page, true);

  await page.getByRole('radio', { name: 'History' }).click();
  await page.getByRole('button', { name: /^Yesterday/ }).click();
  await getButton(page, 'Card options').click();
  await getButton(page, 'Delete workout').click();
  await expect(page.getByText('Delete this workout?')).toBeVisible();
  await getButton(page, 'Delete workout').click();

  await page.getByRole('radio', { name: 'Records' }).click();
  await expect(page.getByRole('button', { name: 'Bench Press Est. max 76 kg 60×8' })).toBeVisible();
});
