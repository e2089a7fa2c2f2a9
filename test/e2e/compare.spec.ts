import type { Page } from '@playwright/test';
import { DAY_MS } from '@rackmates/core/rules/calendar';
import { TEST_START_TIME } from '../factories/time';
import { buildBlock, buildWorkout } from '../factories/workouts';
import { createCrew } from '../support/crews';
import { getProfile } from '../support/history';
import type { TestServer } from '../support/testServer';
import type { TestUser } from '../support/testUser';
import { saveWorkout } from '../support/workouts';
import { setOffline } from './support/device';
import { expect, test } from './support/fixtures';
import { expectScreenWithText } from './support/screenChecks';
import { getButton } from './support/workout';

const getRadio = (page: Page, name: string) => page.getByRole('radio', { name });

/** Six reps make the e1rm 1.2 times the weight. */
function logWorkout(user: TestUser, startedAt: number, squatKg: number, plankSec = 60) {
  const blocks = [
    buildBlock('squat', [[squatKg, 6]]),
    buildBlock('bench-press', [[squatKg / 2, 6]]),
    buildBlock('plank', [{ weightKg: 0, reps: 0, durationSec: plankSec }]),
  ];
  return saveWorkout(user, buildWorkout({ startedAt, blocks }));
}

async function createLifters(server: Pick<TestServer, 'createUser'>) {
  const alex = await server.createUser({ displayName: 'Alex', bodyweightKg: 90 });
  const maya = await server.createUser({
    displayName: 'Maximiliana Wolfenberger',
    bodyweightKg: 60,
  });
  const crew = await createCrew(alex, [maya]);
  await logWorkout(alex, TEST_START_TIME - 40 * DAY_MS, 115);
  await logWorkout(maya, TEST_START_TIME - 40 * DAY_MS, 46);
  return { alex, maya, crew };
}

test('Compare says who improved more, totals the shared lifts, and takes any shared exercise', async ({
  server,
  openApp,
}) => {
  const { alex, maya } = await createLifters(server);
  await logWorkout(alex, TEST_START_TIME - DAY_MS, 120, 75);
  await logWorkout(maya, TEST_START_TIME - DAY_MS, 49, 120);
  await saveWorkout(alex, buildWorkout({ blocks: [buildBlock('deadlift', [[150, 6]])] }));
  const page = await openApp(alex, '/compare');

  await expect(page.getByRole('img', { name: /^Graph/ })).toHaveAccessibleName(
    /You: from 69 kg .* to 72 kg/,
  );
  await expectScreenWithText(page, 'compare-answer', 'Maximiliana Wolfenberger improved more');
  await expect(page.getByRole('heading', { name: 'Bench Press' }).locator('..')).toBeInViewport({
    ratio: 0.85,
  });
  await expect(page.getByRole('group', { name: 'Change' })).toHaveText(/^\+4\.3%.*\+6\.5%$/);
  await expect(page.getByRole('group', { name: 'Total of 2 lifts' })).toHaveText(
    /^216.*127\.8 kg ahead88\.2$/,
  );
  await expect(getRadio(page, 'You: 144 kg, Gold, +4.3% Squat 85.2 kg ahead')).toBeVisible();

  await getButton(page, 'Main lifts').click();
  await expectScreenWithText(page, 'compare-exercise-picker', 'Plank');
  await expect(getButton(page.getByRole('dialog'), 'Deadlift')).toHaveCount(0);
  await getButton(page, 'Plank').click();
  await expectScreenWithText(page, 'compare-exercise', "You're 0:45 behind");
  await expect(page.getByRole('group', { name: 'Change' })).toHaveText(/^\+25%.*\+100%$/);
});

test("women's standards are chosen offline after a warning, and a crew-mate sees the same rank", async ({
  server,
  openApp,
}) => {
  const { alex, maya, crew } = await createLifters(server);
  const page = await openApp(maya, '/profile');
  await page.getByRole('button', { name: /^Squat Bronze/ }).click();
  await getRadio(page, 'Progress').click();
  await setOffline(page, true);
  await page.getByRole('button', { name: 'Rank standards' }).click();
  await expectScreenWithText(page, 'rank-standards', '65% of those targets');
  await page.getByRole('button', { name: "Women's standards" }).click();
  await expectScreenWithText(page, 'rank-standards-warning', 'Your crew-mates will see');
  await expect(page.getByText('could help them guess it')).toBeVisible();
  await getButton(page, 'Switch standards').click();
  // Gold starts at 1.4 × 0.75 × 60 = 63 kg, and the e1rm is 55.2 kg.
  await expect(page.getByText('7.8 kg to Gold').filter({ visible: true })).toBeVisible();

  await setOffline(page, false);
  await expect.poll(async () => (await getProfile(alex, maya.id)).rankStandard).toBe('womens');
  const matePage = await openApp(alex, `/users/${maya.id}`);
  await expectScreenWithText(matePage, 'member-womens-ranks', "Ranked by women's standards");
  await expect(matePage.getByRole('button', { name: /^Squat Silver/ })).toBeVisible();

  const blocks = [buildBlock('squat', [[53, 6]])];
  await saveWorkout(maya, buildWorkout({ startedAt: server.clock.now(), blocks }));
  await matePage.goto(`/crews/${crew.id}`);
  await expect(matePage.getByText("reached Gold in Squat (women's standards)")).toBeVisible();
});

test('a lift gain is scored in kg unless percent is chosen, where +6.5% leads +4.3%', async ({
  server,
  openApp,
}) => {
  const { alex, maya } = await createLifters(server);
  const page = await openApp(alex, '/create-challenge');
  await getRadio(page, 'Biggest lift gain').click();
  await getRadio(page, 'Squat').click();
  await expect(getRadio(page, 'Gain in kg')).toBeChecked();
  await getRadio(page, 'Gain in percent').click();
  await expectScreenWithText(page, 'challenge-form-percent', 'Percent is fairer');
  await getButton(page, 'Create challenge').click();
  await expect(page.getByText('Scored in percent')).toBeVisible();

  await logWorkout(alex, server.clock.now(), 120);
  await logWorkout(maya, server.clock.now(), 49);
  await expect(page.getByRole('listitem')).toHaveText([
    /^1.*Wolfenberger.*\+6\.5%/,
    /^2.*You.*\+4\.3%/,
  ]);
  await expectScreenWithText(page, 'challenge-percent', 'Biggest Squat gain in %');
});
