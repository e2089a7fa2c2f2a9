import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { DAY_MS } from '@rackmates/core/rules/calendar';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { TEST_START_TIME } from '../../../../../test/factories/time';
import { buildBlock, buildWorkout } from '../../../../../test/factories/workouts';
import { startTestServer } from '../../../../../test/support/testServer';
import { getFixturePaths } from '../../../../../test/upgrade/fixturePaths';
import { migrateDatabase } from '../../../infrastructure/database/migrate';
import { listRankSteps } from '../rankRepository';

const server = await startTestServer();
afterAll(server.close);
const { database, personalRecords, pool, workouts } = server.services;

const userId = randomUUID();
const bodyweightRefId = randomUUID();
const getDay = (dayIndex: number) => new Date(TEST_START_TIME + (dayIndex - 100) * DAY_MS);
const buildBenchWorkout = (dayIndex: number, weightKg: number, reps: number) =>
  buildWorkout({
    startedAt: getDay(dayIndex).getTime(),
    blocks: [buildBlock('bench-press', [[weightKg, reps]])],
  });

// The user weighed 80 kg, then 105 from day 15, 90 from day 30 and 100 from day 45.
const history = [
  buildBenchWorkout(10, 70, 6),
  buildBenchWorkout(20, 100, 6),
  buildBenchWorkout(40, 115, 6),
  buildBenchWorkout(50, 115, 8),
];
const announcements = [
  { refId: history[0]!.id, dayIndex: 10, previousTier: 0, tier: 3, bodyweightKg: 80 },
  { refId: bodyweightRefId, dayIndex: 30, previousTier: 3, tier: 4, bodyweightKg: 90 },
  { refId: history[2]!.id, dayIndex: 40, previousTier: 4, tier: 5, bodyweightKg: 90 },
];

/** Inserts a copy of one of the fixture's rows, with `columns` replaced. */
function insertRow(table: string, columns: object) {
  return pool.query(
    `INSERT INTO ${table} SELECT copy.* FROM ${table}, json_populate_record(${table}, $1) AS copy LIMIT 1`,
    [JSON.stringify({ user_id: userId, ...columns })],
  );
}

beforeAll(async () => {
  await pool.query('DROP SCHEMA public CASCADE; CREATE SCHEMA public');
  await pool.query(await readFile(getFixturePaths('1.0.0').databaseDump, 'utf8'));
  const email = 'lifter@rackmates.test';
  await insertRow('users', { id: userId, email, bodyweight_kg: 100, created_at: getDay(0) });
  for (const [index, { id, blocks, startedAt, endedAt }] of history.entries()) {
    const { id: setId, weightKg, reps } = blocks[0]!.sets[0]!;
    const e1rmKg = weightKg * (1 + reps / 30);
    const source = { workout_id: id, exercise_id: 'bench-press', started_at: new Date(startedAt) };
    const state = { status: 'finished', ended_at: new Date(endedAt!), import_id: null };
    await insertRow('workouts', { ...source, ...state, id, blocks });
    await insertRow('exercise_performances', {
      ...source,
      best_e1rm_kg: e1rmKg,
      best_weight_kg: weightKg,
      best_reps: null,
      performed_blocks: [blocks[0]!.sets],
    });
    for (const [type, value, stepCount] of [
      ['e1rm', e1rmKg, 4],
      ['weight', weightKg, 3],
    ] as const) {
      if (index >= stepCount) continue;
      const next = history.slice(0, stepCount)[index + 1];
      await insertRow('personal_records', {
        ...source,
        type,
        value,
        reps,
        set_id: setId,
        weight_kg: weightKg,
        achieved_at: source.started_at,
        superseded_at: next ? new Date(next.startedAt) : null,
      });
    }
  }
  for (const { refId, dayIndex, previousTier, tier, bodyweightKg } of announcements) {
    await insertRow('rank_announcements', {
      ref_id: refId,
      is_from_workout: refId !== bodyweightRefId,
      tier,
      previous_tier: previousTier,
      bodyweight_kg: bodyweightKg,
      announced_at: getDay(dayIndex),
    });
  }
  await migrateDatabase(database);
});

test('a weight record of 1.0.0 shows the most reps at its weight', async () => {
  const records = await personalRecords.listRecords(database, userId);
  expect(records.filter(({ type }) => type === 'weight')).toMatchObject([
    { weightKg: 115, reps: 8, setId: history[3]!.blocks[0]!.sets[0]!.id, previousValue: null },
  ]);
});

test('the rank posts of 1.0.0 survive a replay of the whole log', async () => {
  await workouts.saveWorkout(userId, buildBenchWorkout(-5, 20, 5));
  expect(await listRankSteps(database, userId, 0)).toMatchObject(
    announcements.map(({ refId, tier }) => ({ refId, tier })),
  );
});
