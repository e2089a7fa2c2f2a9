import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { createCrew } from '../support/crews';
import { openDeepLink } from './support/deepLinks';
import { setOffline } from './support/device';
import { expect, test } from './support/fixtures';
import { expectScreenWithText } from './support/screenChecks';

type ScreenCase = [path: string, name: string, expectedText: string, sectionName?: string];

async function expectScreens(page: Page, screenCases: ScreenCase[]): Promise<void> {
  await expect(page.getByRole('heading').first()).toBeVisible();
  for (const [path, name, expectedText, sectionName] of screenCases) {
    await openDeepLink(page, path);
    if (sectionName) await page.getByRole('radio', { name: sectionName }).click();
    await expectScreenWithText(page, name, expectedText);
  }
}

test("a new account's statistics say what to do next", async ({ server, openApp }) => {
  await expectScreens(await openApp(await server.createUser({ bodyweightKg: null })), [
    ['/profile', 'progress-empty', 'Your progress starts here', 'Progress'],
    ['/progress/muscles', 'muscles-empty', 'No sets in this week'],
    ['/progress/consistency', 'consistency-empty', 'Only you see this weekly goal.'],
    ['/goals', 'goals-empty', 'What are you working towards?'],
    ['/body', 'body-weight-empty', 'Nothing logged yet'],
    ['/body', 'body-measurements-empty', 'Waist', 'Measurements'],
    ['/body', 'body-photos-empty', 'See what the scales miss', 'Photos'],
    ['/recaps/2026-12', 'recap-empty', 'Choose another month'],
  ]);
});

test('screens without content say what to do next', async ({ server, openApp }) => {
  await expectScreens(await openApp(await server.createUser()), [
    ['/splits', 'splits-empty', 'No splits yet'],
    ['/export', 'export', 'Export CSV'],
    ['/settings/email-link', 'signed-in-link', "You're already signed in"],
    ['/create-programme', 'programme-no-crew', 'No crew to run one for'],
    ['/past-workout', 'past-workout-empty', 'What did you lift?'],
    ['/workout', 'workout-missing', 'No workout in progress'],
  ]);
});

test('a link to something deleted says so', async ({ server, openApp }) => {
  const id = randomUUID();
  await expectScreens(await openApp(await server.createUser()), [
    [`/gyms/${id}`, 'gym-missing', "This gym isn't here"],
    [`/users/${id}`, 'member-missing', 'Profile not available'],
    [`/challenges/${id}`, 'challenge-missing', "This isn't available any more."],
    [`/splits/${id}`, 'split-missing', 'Split not found'],
    [`/crews/${id}`, 'crew-missing', "You're not in this crew"],
    [`/planned-workouts/${id}`, 'planned-workout-missing', 'This workout is over or was cancelled'],
  ]);
});

test('a new chat and the screens that need a connection say what to do next', async ({
  server,
  openApp,
}) => {
  const user = await server.createUser();
  const mate = await server.createUser({ displayName: 'Maximiliana Featherstone' });
  const crew = await createCrew(user, [mate]);
  const page = await openApp(user);
  await expectScreens(page, [
    [`/messages/${mate.id}`, 'direct-chat-empty', 'No messages yet'],
    [`/chat-search/${crew.id}`, 'chat-search-empty', 'Find a message'],
    [`/users/${mate.id}`, 'member-cards-empty', 'No cards yet', 'Cards'],
  ]);
  await setOffline(page, true);
  await expectScreens(page, [
    ['/settings/devices', 'signed-in-devices-offline', "You're offline"],
    [`/programmes/${randomUUID()}`, 'programme-offline', "You're offline"],
  ]);
});
