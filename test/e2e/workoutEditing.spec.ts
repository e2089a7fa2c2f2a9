import { MAX_BLOCKS_PER_WORKOUT } from '@rackmates/core/models/limits';
import { buildSplit, buildSplitDay } from '../factories/training';
import { buildBlock } from '../factories/workouts';
import { createCrew } from '../support/crews';
import { listCrewPosts } from '../support/messages';
import { getWorkout, saveSplit } from '../support/workouts';
import { getExerciseRow } from './support/exercisePicker';
import { expect, test } from './support/fixtures';
import { finishWorkout, getButton, getSetField, getSetRow, tickSet } from './support/workout';
import {
  buildPendingBlock,
  listDoneSets,
  saveActiveWorkout,
  saveYesterdaysWorkout,
} from './support/workoutSetup';

test('a deleted set or exercise comes back with Undo, on the server too', async ({
  server,
  openApp,
}) => {
  const user = await server.createUser();
  const { id } = await saveActiveWorkout(user, [
    buildBlock('bench-press', [
      [60, 8],
      [70, 6],
    ]),
    buildBlock('squat', [[100, 5]]),
  ]);
  const page = await openApp(user, '/workout');
  const expectDoneSets = (sets: string[]) =>
    expect.poll(() => listDoneSets(user, id)).toEqual(sets);

  await getButton(getSetRow(page, 'Bench Press', 1), 'Options for set 1').click();
  await getButton(page, 'Delete set').click();
  await expect(getSetField(getSetRow(page, 'Bench Press', 1), 'weight')).toHaveText('70');
  await getButton(page, 'Undo').click();

  await getButton(page, 'Options for Bench Press').click();
  await getButton(page, 'Delete exercise').click();
  await expect(getSetRow(page, 'Bench Press', 1)).toBeHidden();
  await getButton(page, 'Undo').click();

  await getButton(page, 'Add set to Squat').click();
  await tickSet(page, 'Squat', 2);
  await expectDoneSets(['60×8', '70×6', '100×5', '100×5']);
});

test('set type, RPE, notes, name and order are saved', async ({ server, openApp }) => {
  const user = await server.createUser();
  const { id } = await saveActiveWorkout(user, [
    buildPendingBlock('bench-press', 2),
    buildPendingBlock('squat', 1),
  ]);
  const page = await openApp(user, '/workout');
  await getButton(getSetRow(page, 'Bench Press', 2), 'Options for set 2').click();
  await page.getByRole('radio', { name: '8.5' }).click();
  await getButton(getSetRow(page, 'Bench Press', 1), 'Options for set 1').click();
  await page.getByRole('radio', { name: 'Warm-up' }).click();

  await getButton(page, 'Options for Bench Press').click();
  await getButton(page, 'Add note').click();
  await page.getByRole('textbox', { name: 'Note' }).fill('Pause on the chest');
  await getButton(page, 'Dismiss').click({ position: { x: 10, y: 10 } });

  await getButton(page, 'Name and note').click();
  await page.getByLabel('Workout name').fill(' ');
  await getButton(page, 'Dismiss').click({ position: { x: 10, y: 10 } });
  await expect(page.getByText('Enter a name of up to 100 characters.')).toBeVisible();
  await page.getByLabel('Workout name').fill('Full body');
  await getButton(page, 'Done').click();

  await getButton(page, 'Options for Squat').click();
  await getButton(page, 'Reorder exercises').click();
  await getButton(page, 'Move Squat up').click();
  await expect
    .poll(() => getWorkout(user, id))
    .toMatchObject({
      name: 'Full body',
      blocks: [
        { exerciseId: 'squat' },
        { note: 'Pause on the chest', sets: [{ type: 'warmup' }, { rpe: 8.5 }] },
      ],
    });
});

test('replacing an exercise midway keeps its done sets and prefills the rest', async ({
  server,
  openApp,
}) => {
  const user = await server.createUser();
  await saveYesterdaysWorkout(user, [buildBlock('overhead-press', [[40, 5]])]);
  await saveActiveWorkout(user);
  const page = await openApp(user, '/workout');
  await tickSet(page, 'Bench Press', 1);
  await getButton(page, 'Options for Bench Press').click();
  await getButton(page, 'Replace exercise').click();
  await page.getByLabel('Search exercises').fill('OHP');
  await getExerciseRow(page, 'Overhead Press').click();
  await getButton(page, 'Keep as Bench Press').click();

  await expect(getSetField(getSetRow(page, 'Overhead Press', 2), 'weight')).toHaveText('40');
  await expect(getSetRow(page, 'Bench Press', 1).getByRole('checkbox')).toBeChecked();
  await expect(page.getByRole('checkbox')).toHaveCount(3);
});

test("a block shows the split's rep range and uses its own weight step", async ({
  server,
  openApp,
}) => {
  const user = await server.createUser();
  const day = buildSplitDay();
  day.items[0]!.maxReps = 12;
  await saveSplit(user, buildSplit({ days: [day] }));
  const page = await openApp(user);
  await getButton(page, 'Start').click();
  await expect(page.getByText('× 8–12')).toBeVisible();
  await getButton(page, 'Options for Bench Press').click();
  await getButton(page, 'Rest time and weight step').click();
  await page.getByRole('radio', { name: '1.25 kg' }).click();
  await getButton(page, 'Done').click();
  await getButton(getSetRow(page, 'Bench Press', 1), 'Increase weight').click();
  await expect(getSetField(getSetRow(page, 'Bench Press', 3), 'weight')).toHaveText('21.25');
});

test('one exercise twice stays two blocks with their own numbers, and posts one record', async ({
  server,
  openApp,
}) => {
  const user = await server.createUser();
  const crew = await createCrew(user, [await server.createUser()]);
  const day = buildSplitDay('Press', ['overhead-press', 'overhead-press']);
  Object.assign(day.items[0]!, { sets: 3, reps: 5 });
  Object.assign(day.items[1]!, { sets: 5, reps: 10 });
  await saveSplit(user, buildSplit({ days: [day] }));
  await saveYesterdaysWorkout(user, [
    buildBlock('overhead-press', Array(3).fill([50, 5])),
    buildBlock('overhead-press', Array(5).fill([45, 10])),
  ]);
  const page = await openApp(user);
  await getButton(page, 'Start').click();
  await expect(page.getByRole('checkbox')).toHaveCount(8);
  for (const row of await getSetRow(page, 'Overhead Press', 1).all())
    await getButton(row, 'Increase weight').click();
  for (const checkbox of await page.getByRole('checkbox').all()) await checkbox.check();
  const workoutId = await finishWorkout(page);

  await expect.poll(() => listCrewPosts(user, crew.id, 'pr')).toHaveLength(1);
  const { blocks } = await getWorkout(user, workoutId);
  expect(blocks.map(({ sets }) => sets.map((set) => `${set.weightKg}×${set.reps}`))).toEqual([
    Array(3).fill('52.5×5'),
    Array(5).fill('47.5×10'),
  ]);
});

test('a workout at the limits resumes at its current set and refuses another', async ({
  server,
  openApp,
}) => {
  const user = await server.createUser();
  const doneBlocks = Array.from({ length: MAX_BLOCKS_PER_WORKOUT - 1 }, () =>
    buildBlock('dip', Array(5).fill({})),
  );
  const { id } = await saveActiveWorkout(user, [...doneBlocks, buildPendingBlock('squat', 5)]);
  const page = await openApp(user, '/workout', { viewport: { width: 320, height: 568 } });
  await expect(getSetRow(page, 'Squat', 1)).toBeInViewport({ ratio: 1 });
  await tickSet(page, 'Squat', 1);
  await getButton(page, 'Add set to Squat').click();
  await expect(page.getByRole('alert')).toContainText('A workout holds up to 500 sets.');
  await expect(getButton(page, 'Add exercise')).toBeDisabled();
  await expect.poll(() => listDoneSets(user, id)).toHaveLength(496);
});
