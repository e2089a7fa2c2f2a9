import { expect, type Browser, type Page } from '@playwright/test';
import { DAY_MS, MINUTE_MS } from '@rackmates/core/rules/calendar';
import { signOut, verifyEmail } from '../e2e/support/accounts';
import { addSticker, chooseSelfieFile, shareToStory } from '../e2e/support/cards';
import { getComposer, typeAndSend } from '../e2e/support/chat';
import { openDeepLink } from '../e2e/support/deepLinks';
import { createDevice, setOffline } from '../e2e/support/device';
import { syncDeviceClock } from '../e2e/support/deviceClock';
import { chooseHistoryFile } from '../e2e/support/historyImport';
import { choosePlanPhoto, renderPlanPhoto } from '../e2e/support/planPhotos';
import {
  addExercises,
  finishWorkout,
  getButton,
  logSet,
  startEmptyWorkout,
} from '../e2e/support/workout';
import { buildPhoto } from '../factories/images';
import type { Scenario } from '../integration/support/scenario';
import { readDeviceStorage } from './deviceFixture';

/** Every key that the app stores, without its ids. */
const KEY_KINDS = [
  ...['signedInUserId', 'signedOutSession', 'user', 'bootstrap', 'databaseEpoch', 'blockedUsers'],
  ...['crews', 'thread', 'messageDrafts', 'weeks', 'inventory', 'goalReminder'],
  ...['lastTime', 'restTimer', 'workoutDrafts', 'records', 'comparison', 'recentCards'],
  ...['importJob', 'planDraft', 'planScan', 'planText'],
  ...['healthWrites', 'notificationPrompt', 'restSound', 'watch', 'watchIdleCopy'],
  ...['entity:workout', 'entity:split', 'entity:customExercise', 'entity:exercisePreference'],
  ...['entity:card', 'entity:cardDraft', 'entity:storyImage'],
  ...['entity:message', 'entity:profileUpdate', 'entity:gym'],
];
const ID_SEGMENT = /^[\da-f-]{36}:|:[\da-f-]{36}$/g;

const HISTORY_CSV = 'Date,Exercise,Weight (kg),Reps\n2026-11-02,Deadlift,140,5\n';
/** Wide enough to dock the dev panel beside the app. */
const VIEWPORT = { width: 900, height: 1200 };

const toggleSwitch = (page: Page, name: string) => page.getByRole('switch', { name }).click();

async function advanceTime(page: Page, { server }: Scenario, durationMs: number): Promise<void> {
  server.clock.advanceTime(durationMs);
  await syncDeviceClock(page, server.clock);
}

async function signInWithPendingRevocation(page: Page, { server, users }: Scenario): Promise<void> {
  await page.route('**/v1/auth/sign-out', (route) => route.abort());
  await page.goto('/settings');
  await signOut(page);
  await getButton(page, 'Sign in').click();
  await verifyEmail(page, server.inbox, users.author.email);
  await page.getByRole('tab', { name: 'Home' }).waitFor();
}

async function enableDeviceSettings(page: Page): Promise<void> {
  await page.goto('/settings');
  for (const name of ['Goal reminder', 'Apple Health', 'Apple Watch']) {
    await toggleSwitch(page, name);
    await page.getByRole('switch', { name, checked: true }).waitFor();
  }
  await toggleSwitch(page, 'End-of-rest sound');
}

/** Closes the scenario's week, and lets the app auto-finish the scenario's active workout. */
async function reopenNextWeek(page: Page, scenario: Scenario): Promise<void> {
  await page.goto('/');
  await getButton(page, 'Resume').waitFor();
  await advanceTime(page, scenario, 6 * DAY_MS);
  await page.reload();
  await getButton(page, 'Start').waitFor();
  await scenario.server.runJobs();
}

async function chooseComparison(page: Page, { users }: Scenario): Promise<void> {
  await page.goto(`/compare/${users.member.id}`);
  await page.getByRole('radio', { name: 'Deadlift' }).click();
}

async function draftPlan(page: Page): Promise<void> {
  const browser = page.context().browser()!;
  await page.goto('/import-plan');
  await choosePlanPhoto(page, await renderPlanPhoto(browser, [['Monday', 'Bench 4x6']], 0));
  await getButton(page, 'Add another page').click();
  await getButton(page, 'Type or paste it').click();
  await page.getByLabel('Your plan').fill('Deadlift 1x5');
}

async function pauseHistoryImport(page: Page): Promise<void> {
  await page.route('**/batches', (route) => route.abort());
  await page.goto('/import-history');
  await chooseHistoryFile(page, HISTORY_CSV);
  await getButton(page, 'Import 1 workout').click();
  await getButton(page, 'Resume import').waitFor();
}

async function draftPastWorkout(page: Page): Promise<void> {
  await page.goto('/past-workout');
  await addExercises(page, 'Barbell Row');
  await logSet(page, 'Barbell Row', 1, [70, 9]);
}

async function editPostedCard(page: Page, { card }: Scenario): Promise<void> {
  await page.goto(`/cards/${card.id}/edit`);
  await page.getByLabel('Caption').fill('Synced caption');
  await addSticker(page, 'Flame');
  await getButton(page, 'Save').click();
  await expect(page.getByLabel('Caption')).toBeHidden();
}

async function disconnectAfterSync(page: Page): Promise<void> {
  await page.goto('/sync');
  await page.getByText('Everything is synced').waitFor();
  await setOffline(page, true);
}

async function queueProfileUpdate(page: Page): Promise<void> {
  await page.goto('/settings');
  await page.getByRole('button', { name: /^Name/ }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Pending name');
  await getButton(page, 'Save').click();
  await page.getByRole('button', { name: 'Pending name' }).waitFor();
}

async function queueGym(page: Page): Promise<void> {
  await page.goto('/gyms');
  await getButton(page, 'Add a gym').click();
  await page.getByLabel('Gym name').fill('Garage');
  await getButton(page, 'Save').click();
  await getButton(page, 'Rename gym').waitFor();
}

async function queueMessage(page: Page, { crewId }: Scenario): Promise<void> {
  await page.goto(`/crews/${crewId}`);
  await typeAndSend(page, 'Queued message');
  await getComposer(page).fill('Draft message');
}

/** Also leaves the workout's card, story image and health write pending. */
async function queueFinishedWorkout(page: Page, scenario: Scenario): Promise<void> {
  await page.goto('/');
  // The stand-in forgets this on a reload, so no later step loads the page.
  await toggleSwitch(page, 'Grant permission');
  await startEmptyWorkout(page);
  await addExercises(page, 'Squat');
  for (const setNumber of [1, 2, 3]) await logSet(page, 'Squat', setNumber, [100, 5]);
  await advanceTime(page, scenario, 30 * MINUTE_MS);
  const workoutId = await finishWorkout(page);
  await chooseSelfieFile(page, await buildPhoto(150, 200).jpeg().toBuffer());
  await page.getByRole('img', { name: 'Gym selfie' }).waitFor();
  await page.getByLabel('Caption').fill('Pending caption');
  await getButton(page, 'Post').click();
  await getButton(page, 'Start').waitFor();
  await openDeepLink(page, `/cards/${workoutId}`);
  await shareToStory(page);
}

async function startRestCountdown(page: Page): Promise<void> {
  await openDeepLink(page, '/');
  await startEmptyWorkout(page);
  await addExercises(page, 'Bench Press');
  await logSet(page, 'Bench Press', 1, [62.5, 7]);
}

async function draftCard(page: Page, { card }: Scenario): Promise<void> {
  await openDeepLink(page, `/cards/${card.id}/edit`);
  await page.getByLabel('Caption').fill('Draft caption');
}

const STEPS = [
  signInWithPendingRevocation,
  enableDeviceSettings,
  reopenNextWeek,
  chooseComparison,
  draftPlan,
  pauseHistoryImport,
  draftPastWorkout,
  editPostedCard,
  disconnectAfterSync,
  queueProfileUpdate,
  queueGym,
  queueMessage,
  queueFinishedWorkout,
  startRestCountdown,
  draftCard,
];

/** Uses the app as the scenario's author until it has stored every kind of key. */
export async function createDeviceData(browser: Browser, scenario: Scenario): Promise<Page> {
  const page = await createDevice(browser, scenario.server, scenario.users.author, {
    viewport: VIEWPORT,
    reducedMotion: 'reduce',
  });
  for (const runStep of STEPS) await runStep(page, scenario);
  return page;
}

export async function assertEveryKeyKindIsStored(page: Page): Promise<void> {
  const keys = Object.keys((await readDeviceStorage(page)).textByKey);
  expect(new Set(keys.map((key) => key.replace(ID_SEGMENT, '')))).toEqual(new Set(KEY_KINDS));
}
