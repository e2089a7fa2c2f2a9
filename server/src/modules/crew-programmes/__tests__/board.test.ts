import { importRoutes } from '@rackmates/core/models/imports';
import { DAY_MS } from '@rackmates/core/rules/calendar';
import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { TEST_START_TIME } from '../../../../../test/factories/time';
import { buildCustomExercise, buildSplitDay } from '../../../../../test/factories/training';
import { buildBlock } from '../../../../../test/factories/workouts';
import { buildImportBatch } from '../../../../../test/integration/support/scenario';
import { blockUser } from '../../../../../test/support/accounts';
import {
  getProgrammeBoard,
  joinProgramme,
  leaveProgramme,
} from '../../../../../test/support/crewProgrammes';
import { joinCrew, leaveCrew } from '../../../../../test/support/crews';
import { recordServerEvents } from '../../../../../test/support/serverEvents';
import { startTestServer } from '../../../../../test/support/testServer';
import {
  deleteWorkout,
  editSet,
  saveCustomExercise,
  saveWorkout,
} from '../../../../../test/support/workouts';
import { createScenario } from './scenario';

const server = await startTestServer();
afterAll(server.close);

test('a light lifter who adds 5 kg leads a heavy one who adds 10 kg', async () => {
  const { alex, jo, programme, logSquat, findStanding } = await createScenario(server);
  await joinProgramme(alex, programme.id);
  await logSquat(alex, -10, 200);
  await logSquat(jo, -10, 40);
  await logSquat(alex, 1, 210);
  await logSquat(jo, 1, 45);
  expect((await findStanding(alex)).gainPercent).toBeCloseTo(5);
  expect(await findStanding(jo)).toEqual({
    userId: jo.id,
    completedDayCount: 1,
    hasBadgeDays: false,
    gainPercent: expect.closeTo(12.5),
    liftGains: [{ lift: 'squat', gainPercent: expect.closeTo(12.5) }],
  });
});

test('a corrected typo and a deletion leave no trace, and the crew is notified of each', async () => {
  const { jo, sam, programme, logSquat, findStanding } = await createScenario(server);
  await logSquat(jo, -10, 100);
  const workout = await logSquat(jo, 1, 900);
  const events = await recordServerEvents(sam, 'crew-programme:update');
  const corrected = await saveWorkout(jo, editSet(workout, { weightKg: 110 }));
  expect((await findStanding(jo)).gainPercent).toBeCloseTo(10);
  await deleteWorkout(jo, workout.id, corrected.revision);
  expect(await findStanding(jo)).toMatchObject({ completedDayCount: 0, gainPercent: null });
  await expect
    .poll(() => events)
    .toEqual(Array(2).fill({ programmeId: programme.id, isScoreChange: true }));
});

test('history imported afterwards sets the baseline, until the import is undone', async () => {
  const { jo, logSquat, findStanding } = await createScenario(server);
  await logSquat(jo, 1, 0, { blocks: [buildBlock('bench-press', [[50, 5]])] });
  const params = { importId: randomUUID() };
  await jo.callRoute(importRoutes.importBatch, { params, body: buildImportBatch() });
  expect((await findStanding(jo)).gainPercent).toBeCloseTo(25);
  await jo.callRoute(importRoutes.undoImport, { params });
  expect((await findStanding(jo)).gainPercent).toBeNull();
});

test('neither an opt-out nor leaving the crew resets the baseline or the days', async () => {
  const { jo, crew, programme, logSquat, findStanding } = await createScenario(server);
  await logSquat(jo, -85, 100);
  await logSquat(jo, 1, 50);
  server.clock.setTime(TEST_START_TIME + 10 * DAY_MS);
  await leaveProgramme(jo, programme.id);
  expect(await findStanding(jo)).toBeUndefined();
  await joinProgramme(jo, programme.id);
  await leaveCrew(jo, crew.id);
  await joinCrew(jo, crew);
  expect(await findStanding(jo)).toBeUndefined();
  await joinProgramme(jo, programme.id);
  await logSquat(jo, 11, 102);
  expect(await findStanding(jo)).toMatchObject({
    completedDayCount: 2,
    gainPercent: expect.closeTo(2),
  });
});

test("the author's own split counts for the author only, and other workouts for nobody", async () => {
  const ownDay = buildSplitDay('Legs', ['squat']);
  const { alex, jo, programme, logSquat, findStanding } = await createScenario(server, {
    split: { name: 'Mine', days: [ownDay], customExercises: [] },
  });
  expect((await joinProgramme(alex, programme.id)).dayIds).toContain(ownDay.id);
  for (const user of [alex, jo]) {
    await logSquat(user, 1, 100, { splitDayId: ownDay.id });
    await logSquat(user, 2, 100, { splitDayId: null });
  }
  expect((await findStanding(alex)).completedDayCount).toBe(1);
  expect((await findStanding(jo)).completedDayCount).toBe(0);
});

test('the same instant is the last date in New York and too late in Berlin', async () => {
  const { alex, jo, programme, logSquat, findStanding } = await createScenario(server);
  await joinProgramme(alex, programme.id);
  const startedAt = Date.parse('2027-02-03T01:00:00Z');
  await logSquat(alex, 0, 100, { startedAt, timeZone: 'America/New_York' });
  await logSquat(jo, 0, 100, { startedAt, timeZone: 'Europe/Berlin' });
  expect((await findStanding(alex)).completedDayCount).toBe(1);
  expect((await findStanding(jo)).completedDayCount).toBe(0);
});

test("the all-out sets are each exercise's best of the current week", async () => {
  const { jo, sam, programme, logSquat } = await createScenario(server);
  const sandbag = await saveCustomExercise(jo, buildCustomExercise({ name: 'Sandbag' }));
  const logAllOutSet = (dayOffset: number, exerciseId: string, weightKg: number, reps: number) => {
    const set = { weightKg, reps, target: { reps: 5, isAmrap: true } };
    return logSquat(jo, dayOffset, 0, { blocks: [buildBlock(exerciseId, [[200, 1], {}, set])] });
  };
  await logAllOutSet(6, 'squat', 150, 5);
  await logAllOutSet(7, 'squat', 100, 9);
  await logAllOutSet(8, 'squat', 90, 12);
  await logAllOutSet(9, sandbag.id, 40, 15);
  const { allOutSets } = await getProgrammeBoard(sam, programme.id);
  expect(allOutSets.map((set) => `${set.exercise.name} ${set.weightKg}×${set.reps}`)).toEqual([
    'Sandbag 40×15',
    'Squat 100×9',
  ]);
});

test("a block in either direction hides a participant's all-out sets, and not their standing", async () => {
  const { alex, jo, sam, programme, logSquat } = await createScenario(server);
  await logSquat(jo, 0, 0, { blocks: [buildBlock('squat', [{}, {}, { type: 'failure' }])] });
  await blockUser(jo, sam.id);
  await blockUser(alex, jo.id);
  const boards = await Promise.all(
    [jo, sam, alex].map((user) => getProgrammeBoard(user, programme.id)),
  );
  expect(boards.map(({ allOutSets }) => allOutSets.length)).toEqual([1, 0, 0]);
  expect(boards.map(({ standings }) => standings.length)).toEqual([1, 1, 1]);
});
