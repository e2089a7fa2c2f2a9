import { expect, type Browser, type Page } from '@playwright/test';
import { DAY_MS, MINUTE_MS } from '@rackmates/core/rules/calendar';
import { signOut, verifyEmail } from '../e2e/support/accounts';
import { chooseProgressPhoto } from '../e2e/support/body';
import { addSticker, chooseSelfieFile, shareToStory } from '../e2e/support/cards';
import { getComposer, getMessage, openMessageActions, typeAndSend } from '../e2e/support/chat';
import { attachPhotos } from '../e2e/support/chatPhotos';
import { openDeepLink } from '../e2e/support/deepLinks';
import { createDevice, setOffline } from '../e2e/support/device';
import { syncDeviceClock } from '../e2e/support/deviceClock';
import { chooseHistoryFile } from '../e2e/support/historyImport';
import { choosePlanPhoto, renderPlanPhoto } from '../e2e/support/planPhotos';
import {
  addExercises,
  finishWorkout,
  getButton,
  getSetField,
  getSetRow,
  logSet,
  startEmptyWorkout,
} from '../e2e/support/workout';
import { buildPhoto } from '../factories/images';
import { buildBlock, buildWorkout } from '../factories/workouts';
import type { Scenario } from '../integration/support/scenario';
import { getBootstrap } from '../support/accounts';
import { createChallenge } from '../support/challenges';
import { createCrew, leaveCrew, removeMember } from '../support/crews';
import { deleteWorkout, saveWorkout } from '../support/workouts';
import { readDeviceStorage } from './deviceFixture';

/** Every key that the app stores, without its ids, except the marker of a running restore. */
const KEY_KINDS = [
  ...['signedInUserId', 'signedOutSession', 'user', 'bootstrap', 'databaseEpoch', 'blockedUsers'],
  ...['crews', 'thread', 'messageDrafts', 'weeks', 'inventory', 'goalReminder'],
  ...['awayWeeks', 'declinedAwayOffers', 'nudges'],
  ...['crewRemovals', 'invitations', 'notificationLog'],
  ...['lastTime', 'restTimer', 'workoutDrafts', 'records', 'comparison', 'recentCards'],
  ...['importJob', 'planDraft', 'planScan', 'planText', 'pendingPick'],
  ...[
    'healthWrites',
    'notificationKinds',
    'notificationPrompt',
    'restSound',
    'watch',
    'watchIdleCopy',
  ],
  ...['appearance', 'serverClock', 'query', 'selectedCrew'],
  ...['joinedWorkout', 'stopwatch', 'watchRemovals'],
  ...['plannedWorkouts', 'calendarChoices', 'deviceEntries:reminders', 'deviceEntries:calendar'],
  'entity:plannedWorkoutAnswer',
  ...['entity:workout', 'entity:split', 'entity:customExercise', 'entity:exercisePreference'],
  ...['entity:measurements', 'entity:progressPhoto', 'entity:goal'],
  ...['entity:pinnedLift', 'entity:weeklyGoal'],
  ...['entity:photoMessage', 'entity:messageDraft', 'entity:messageEdit'],
  ...['entity:card', 'entity:cardDraft', 'entity:storyImage'],
  ...['entity:message', 'entity:messageDeletion', 'entity:profileUpdate', 'entity:gym'],
];
const ID_SEGMENT = /^[\da-f-]{36}:|:[\da-f-]{36}$|(?<=query):.*/g;

const HISTORY_CSV = 'Date,Exercise,Weight (kg),Reps\n2026-11-02,Deadlift,140,5\n';
/** Wide enough to dock the dev panel beside the app. */
const VIEWPORT = { width: 900, height: 1200 };

const toggleSwitch = (page: Page, name: string) => page.getByRole('switch', { name }).click();

async function advanceTime(page: Page, { server }: Scenario, durationMs: number): Promise<void> {
  server.clock.advanceTime(durationMs);
  await syncDeviceClock(page, server.clock);
}

async function waitForSync(page: Page): Promise<void> {
  await page.goto('/sync');
  await page.getByText('Everything is synced').waitFor();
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
  await toggleSwitch(page, 'Other crew messages');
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

async function measureClockOffset(page: Page, { server }: Scenario): Promise<void> {
  // On each start, the dev entry point would set the device's clock to the server's.
  await page.route('/dev/clock', (route) => route.abort());
  server.clock.advanceTime(MINUTE_MS);
  await page.reload();
  await page.waitForFunction(() => localStorage.getItem('serverClock'));
  await syncDeviceClock(page, server.clock);
}

async function switchCrew(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name: /switch crew$/ }).click();
  await page.getByRole('dialog').getByText(name).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** Uses a temporary second crew whose streak has ended. */
async function declineAwayOffer(page: Page, { server, users }: Scenario): Promise<void> {
  const { id: crewId } = await createCrew(users.author, [], { name: 'Second crew' });
  const closedAt = new Date('2026-12-28');
  await server.services.database
    .insertInto('closedWeeks')
    .values({ crewId, weekStart: '2026-12-21', weeklyGoal: 3, streakWeeks: 1, closedAt })
    .execute();
  await page.goto('/');
  await switchCrew(page, 'Second crew');
  await getButton(page, 'Not now').click();
  await switchCrew(page, 'Dawn Patrol');
  await leaveCrew(users.author, crewId);
}

async function receiveCrewRemoval(page: Page, { users }: Scenario): Promise<void> {
  const { id: crewId } = await createCrew(users.nonMember, [users.author], { name: 'Third crew' });
  await removeMember(users.nonMember, crewId, users.author.id);
  await page.goto('/crews');
  await page
    .getByText(/removed you/)
    .first()
    .waitFor();
}

async function receiveInvitation(page: Page, { crewId, users }: Scenario): Promise<void> {
  const terms = { opponentId: users.author.id, startDate: '2027-01-13' };
  await createChallenge(users.member, crewId, terms);
  await page.goto('/');
  await getButton(page, 'Accept').waitFor();
}

/** Times a set of a joined workout, which another device then discards. */
async function joinWorkout(page: Page, { server, users }: Scenario): Promise<void> {
  const blocks = [buildBlock('plank', [{ done: false, reps: 0, durationSec: 30 }])];
  const startedAt = server.clock.now();
  await saveWorkout(users.member, buildWorkout({ status: 'active', startedAt, blocks }));
  await page.goto('/');
  await getButton(page, `Join ${users.member.displayName}`).click();
  await getSetField(getSetRow(page, 'Plank', 1), 'time').click();
  await getButton(page, 'Time it').click();
  await waitForSync(page);
  const { workouts } = (await getBootstrap(users.author)).training.history;
  await page.goto('/');
  await getButton(page, 'Resume').waitFor();
  await deleteWorkout(users.author, workouts.find(({ status }) => status === 'active')!.id);
  await getButton(page, 'Start').waitFor();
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

/** The export waits for every change feed, which the reloads of the other steps can interrupt. */
async function downloadHistory(page: Page): Promise<void> {
  await page.goto('/export');
  await Promise.all([page.waitForEvent('download'), getButton(page, 'Export CSV').click()]);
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

async function sendMessage(page: Page, { crewId }: Scenario): Promise<void> {
  await page.goto(`/crews/${crewId}`);
  await typeAndSend(page, 'Sent message');
  await getMessage(page, 'You: Sent message').waitFor();
}

async function disconnectAfterSync(page: Page): Promise<void> {
  await waitForSync(page);
  await setOffline(page, true);
}

async function queueProfileUpdate(page: Page): Promise<void> {
  await page.goto('/settings');
  await page.getByRole('button', { name: /^Name/ }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Pending name');
  await getButton(page, 'Save').click();
  await page.getByRole('button', { name: 'Pending name' }).waitFor();
}

async function queueAnswer(page: Page, { plannedWorkout }: Scenario): Promise<void> {
  await page.goto(`/planned-workouts/${plannedWorkout.id}`);
  await toggleSwitch(page, 'Add to calendar');
  await page.getByRole('radio', { name: 'Out' }).click();
  await page.getByRole('button', { name: 'Only' }).click();
  await page.getByText('Calendar: 7 events').waitFor();
}

async function queueGym(page: Page): Promise<void> {
  await page.goto('/gyms');
  await getButton(page, 'Add a gym').click();
  await page.getByLabel('Gym name').fill('Garage');
  await getButton(page, 'Save').click();
  await getButton(page, 'Rename gym').waitFor();
}

async function queueBodyData(page: Page): Promise<void> {
  await page.goto('/goals');
  await getButton(page, 'New goal').click();
  await page.getByLabel('Target in').fill('300');
  await getButton(page, 'Save goal').click();
  await getButton(page, 'New goal').waitFor();

  await page.goto('/body');
  await getButton(page, 'Log bodyweight').click();
  await page.getByRole('textbox', { name: 'Bodyweight' }).fill('84');
  await getButton(page, 'Save').click();
  await page.getByText('Photos', { exact: true }).click();
  await chooseProgressPhoto(page);
  await page.getByText('Side by side', { exact: true }).waitFor();
}

/** A scroll cancels a long press, so this first waits until the list's layout has ended. */
async function holdMessage(page: Page, label: string): Promise<void> {
  const message = getMessage(page, label);
  await message.hover();
  await page.evaluate(() => new Promise((resolve) => requestIdleCallback(() => resolve(null))));
  await openMessageActions(message);
}

async function queueMessage(page: Page, { crewId }: Scenario): Promise<void> {
  await page.goto(`/crews/${crewId}`);
  await page.getByText('Offline. Messages will send later.').waitFor();
  await holdMessage(page, 'You: Sent message');
  await getButton(page, 'Edit message').click();
  await getComposer(page).fill('Edited message');
  await getButton(page, 'Save edit').click();
  for (const body of ['Queued message', 'Deleted message']) await typeAndSend(page, body);
  await holdMessage(page, 'You: Deleted message');
  await getButton(page, 'Delete message').click();
  await attachPhotos(page, 1);
  await typeAndSend(page, 'Queued photo');
  await attachPhotos(page, 1);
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

/** Also deletes a set, which a watch that is out of reach may still tick. */
async function startRestCountdown(page: Page): Promise<void> {
  await openDeepLink(page, '/');
  await startEmptyWorkout(page);
  await addExercises(page, 'Bench Press');
  await page.getByRole('button', { name: 'Options for set 3' }).click();
  await getButton(page, 'Delete set').click();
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
  measureClockOffset,
  declineAwayOffer,
  receiveCrewRemoval,
  receiveInvitation,
  joinWorkout,
  chooseComparison,
  draftPlan,
  pauseHistoryImport,
  draftPastWorkout,
  editPostedCard,
  sendMessage,
  downloadHistory,
  disconnectAfterSync,
  queueProfileUpdate,
  queueAnswer,
  queueGym,
  queueBodyData,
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
