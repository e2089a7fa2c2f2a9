import { MAX_SPLITS_PER_USER } from '@rackmates/core/models/limits';
import { messageRoutes } from '@rackmates/core/models/messageRoutes';
import { DEFAULT_RULES } from '@rackmates/core/rules/progression/ruleDefaults';
import { randomUUID } from 'node:crypto';
import {
  buildCustomExercise,
  buildSetGroup,
  buildSplit,
  buildSplitDay,
  buildSplitItem,
} from '../factories/training';
import { buildWorkout } from '../factories/workouts';
import { getBootstrap } from '../support/accounts';
import { joinCrew } from '../support/crews';
import { sendMessage } from '../support/messages';
import { getShare, listShares, sendSplit } from '../support/splitShares';
import { saveCustomExercise, saveSplit, saveWorkout } from '../support/workouts';
import { getMessage } from './support/chat';
import { expect, test } from './support/chatFixtures';
import { setOffline, startTapCounter } from './support/device';
import { expectAccessibleScreen } from './support/screenChecks';
import { chooseMenuAction, getGroup } from './support/splits';
import { getButton, getSetField, getSetRow } from './support/workout';

const LONG_SPLIT_NAME = 'Off-season strength and conditioning for the spring meet, second edition';

test.slow();

function buildWaveSplit() {
  const customExercises = ['Yoke walk', 'Sandbag shouldering'].map((name) =>
    buildCustomExercise({ name }),
  );
  const weeks = [1, 2, 3, 4].map((number) => ({ id: randomUUID(), name: `Week ${number}` }));
  const setGroups = weeks.map(({ id: weekId }, index) =>
    buildSetGroup({
      weekId,
      count: 3,
      reps: 8 - index,
      load: { type: 'trainingMax', percent: 70 + 5 * index },
    }),
  );
  const items = [
    buildSplitItem({ exerciseId: 'squat', setGroups, note: 'Pause the last rep' }),
    ...customExercises.map(({ id }) =>
      buildSplitItem({ exerciseId: id, startWeightKg: 80, rule: DEFAULT_RULES.linear }),
    ),
  ];
  const split = buildSplit({
    name: 'Four-week wave',
    weeks,
    days: [
      { ...buildSplitDay('Legs'), items },
      ...['Push', 'Pull', 'Arms'].map((name) => buildSplitDay(name)),
    ],
    trainingMaxes: [{ id: randomUUID(), exerciseId: 'squat', weightKg: 140, setAt: 1 }],
  });
  return { ...split, customExercises };
}

test("a new member starts the crew's split within 4 taps, with their own weights, unit and exercises", async ({
  server,
  openApp,
  maya,
  crew,
}) => {
  const split = buildWaveSplit();
  await sendMessage(maya, crew.id, "Here's my split");
  await sendSplit(maya, crew.id, { ...split, includesNotes: true });
  const ben = await server.createUser({ displayName: 'Ben', unit: 'lb' });
  await saveCustomExercise(ben, buildCustomExercise({ name: 'yoke Walk' }));
  await joinCrew(ben, crew);
  const page = await openApp(ben);
  await expect(getGroup(page, "Start with your crew's split")).toContainText('Maya · 4 days');
  await expect(getButton(page, 'Create your split')).toBeVisible();
  await expectAccessibleScreen(page, 'split-offer');

  await page.goto(`/crews/${crew.id}`);
  const getTapCount = await startTapCounter(page);
  await getMessage(page, 'Four-week wave, 4 days').click();
  await expect(getGroup(page, 'Legs')).toContainText('+5 lb each time');
  await expect(getGroup(page, 'Legs')).toContainText('Pause the last rep');
  await expectAccessibleScreen(page, 'split-preview');
  await getButton(page, 'Use this split').click();
  await getButton(page, 'Start Legs').click();
  await page.getByLabel('Squat (lb)').fill('200');
  await getButton(page, 'Start Legs').click();
  await expect(getSetField(getSetRow(page, 'Squat', 1).first(), 'weight')).toHaveText('140');
  expect(await getTapCount()).toBeLessThanOrEqual(4);

  const { id: shareId } = await sendSplit(maya, crew.id, { ...split, name: LONG_SPLIT_NAME });
  await page.goto(`/shared-splits/${shareId}`);
  await getButton(page, 'Save for later').dblclick();
  await expect(getButton(page, 'Open your copy')).toBeVisible();
  const getTraining = async () => (await getBootstrap(ben)).training;
  await expect
    .poll(async () => (await getTraining()).splits.splits.map(({ name }) => name))
    .toEqual(['Four-week wave', LONG_SPLIT_NAME]);
  expect((await getTraining()).customExercises.map(({ name }) => name).sort()).toEqual([
    'Sandbag shouldering',
    'yoke Walk',
  ]);
  await page.goto(`/crews/${crew.id}`);
  await expect(getMessage(page, 'Four-week wave, 4 days · you use it')).toBeVisible();
  await expectAccessibleScreen(page, 'split-bubble-received');
});

test('a split that is edited and sent offline arrives as its author saw it, until they stop sharing', async ({
  openApp,
  alex,
  maya,
  crew,
}) => {
  const split = buildWaveSplit();
  for (const exercise of split.customExercises) await saveCustomExercise(alex, exercise);
  await saveSplit(alex, { ...split, name: 'Draft' });
  const page = await openApp(alex, `/split-builder/${split.id}`);
  await expect(page.getByLabel('Split name')).toHaveValue('Draft');
  await setOffline(page, true);
  await page.getByLabel('Split name').fill('Four-week wave');
  await getButton(page, 'Done').click();
  await page.getByRole('tab', { name: 'Crews' }).click();
  await page.getByRole('button', { name: /^Dawn Patrol/ }).click();
  await getButton(page, 'Attach').click();
  await getButton(page, 'Send a split').click();
  await expectAccessibleScreen(page, 'split-picker');
  await page.getByRole('dialog').getByRole('button', { name: 'Four-week wave' }).click();
  await expect(page.getByRole('img', { name: 'Waiting to send' })).toBeVisible();
  await setOffline(page, false);

  await expect.poll(() => listShares(maya)).toMatchObject([{ name: 'Four-week wave' }]);
  const [{ id: shareId }] = await listShares(maya);
  expect(JSON.stringify(await getShare(maya, shareId))).not.toContain('Pause the last rep');
  await saveSplit(maya, buildSplit({ sourceId: shareId }));
  await expect(getMessage(page, 'Four-week wave, 4 days · Maya uses it')).toBeVisible();
  await expectAccessibleScreen(page, 'split-bubble');

  await page.goto('/splits');
  await chooseMenuAction(page, 'Four-week wave', 'Share split');
  await page.getByRole('switch', { name: 'Show on my profile' }).click();
  await getButton(page, 'Send to Maya').dblclick();
  await expect(page.getByText('✓ Sent')).toHaveCount(2);
  await expectAccessibleScreen(page, 'split-sharing');
  await chooseMenuAction(page, crew.name, 'Stop sharing');
  await getButton(page.getByRole('alertdialog'), 'Stop sharing').click();
  await expect(getButton(page, `Send to ${crew.name}`)).toBeVisible();
  await expect
    .poll(async () => (await listShares(maya)).map(({ id }) => id === shareId))
    .toEqual([false, false]);
  await page.goto(`/shared-splits/${shareId}`);
  await expect(page.getByText('This split is no longer shared')).toBeVisible();
  await expectAccessibleScreen(page, 'split-unshared');
});

test('a split on a profile is not copied at the limit of splits, nor are its exercises', async ({
  server,
  openApp,
  alex,
  maya,
}) => {
  const split = buildWaveSplit();
  for (const exercise of split.customExercises) await saveCustomExercise(maya, exercise);
  await saveSplit(maya, { ...split, profileSharing: 'withoutNotes' });
  for (let count = 0; count < MAX_SPLITS_PER_USER; count += 1) {
    await server.services.splits.saveSplit(alex.id, buildSplit());
  }
  const page = await openApp(alex, `/users/${maya.id}`);
  await getGroup(page, 'Splits').scrollIntoViewIfNeeded();
  await expectAccessibleScreen(page, 'split-on-profile');
  await getGroup(page, 'Splits').getByRole('button', { name: 'Four-week wave' }).click();
  await getButton(page, 'Use this split').click();
  await expect(page.getByText('You can keep up to 50 splits. Delete one first.')).toBeVisible();
  expect((await getBootstrap(alex)).training.customExercises).toEqual([]);
});

test('a late offer moves nothing on Home, and its open preview ends with the share', async ({
  openApp,
  alex,
  maya,
  crew,
}) => {
  await saveWorkout(alex, buildWorkout());
  const page = await openApp(alex);
  const lastWorkout = page.getByText('Your last workout');
  await expect(page.getByRole('button', { name: /^You, / })).toBeVisible();
  const initialBox = await lastWorkout.boundingBox();
  const { id: messageId } = await sendSplit(maya, crew.id, buildWaveSplit());
  const offer = getGroup(page, "Start with your crew's split");
  await expect(offer).toBeVisible();
  expect(await lastWorkout.boundingBox()).toEqual(initialBox);

  await offer.getByRole('button').click();
  await expect(getButton(page, 'Use this split')).toBeVisible();
  await maya.callRoute(messageRoutes.deleteMessage, { params: { messageId } });
  await expect(page.getByText('This split is no longer shared')).toBeVisible();
  await expect(getButton(page, 'Use this split')).toBeHidden();
});
