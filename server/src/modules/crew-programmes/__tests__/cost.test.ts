import { DAY_MS } from '@rackmates/core/rules/calendar';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { TEST_START_TIME } from '../../../../../test/factories/time';
import { buildImportBatch } from '../../../../../test/integration/support/scenario';
import { startTestServer } from '../../../../../test/support/testServer';
import { runInSnapshot } from '../../../infrastructure/database/transaction';
import { readBoard } from '../board';
import { getProgrammeAsMember } from '../commands';
import { createScenario } from './scenario';

const server = await startTestServer();
afterAll(server.close);

const rowCountQuery = sql<{ rowCount: number }>`
  SELECT sum(seq_tup_read + idx_tup_fetch)::integer AS row_count FROM pg_stat_xact_user_tables
  WHERE relname IN ('workouts', 'exercise_performances')`;

test("a board reads none of a participant's 1,000 older workouts", async () => {
  const { jo, programme, logSquat } = await createScenario(server);
  const { database, imports } = server.services;
  for (const dayOffset of [-3, 1, 2]) await logSquat(jo, dayOffset);
  const workouts = Array.from(
    { length: 1000 },
    (_, index) => buildImportBatch(TEST_START_TIME + (index - 1100) * DAY_MS).workouts[0],
  );
  while (workouts.length > 0) {
    const batch = { ...buildImportBatch(), workouts: workouts.splice(0, 100) };
    await imports.importBatch(jo.id, randomUUID(), batch);
  }
  await sql`ANALYZE workouts, exercise_performances`.execute(database);

  await runInSnapshot(database, async (snapshot) => {
    const countReadRows = async () => (await rowCountQuery.execute(snapshot)).rows[0].rowCount;
    const stored = await getProgrammeAsMember(snapshot, jo.id, programme.id);
    const initialRowCount = await countReadRows();
    const board = await readBoard(snapshot, stored, { id: jo.id, localDate: '2027-01-08' });
    expect(board.standings).toMatchObject([{ completedDayCount: 2 }]);
    expect((await countReadRows()) - initialRowCount).toBeLessThan(30);
  });
});
