import { buildImportBatches } from '@rackmates/core/import/historyBatches';
import { parseHistoryCsv } from '@rackmates/core/import/historyParser';
import { importRoutes } from '@rackmates/core/models/imports';
import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../../../../test/support/testServer';

const server = await startTestServer();
afterAll(server.close);

test('listImports gives every device the weighInDates, which a repeated batch does not replace', async () => {
  const user = await server.createUser();
  const params = { importId: randomUUID() };
  const { workouts } = parseHistoryCsv('Date,Exercise,Reps,Weight\n2026-03-02,Squat,5,100 kg', {
    timeZone: 'UTC',
  });
  for (const weighInDates of [['2026-03-01', '2026-03-02'], ['2026-03-02'], []]) {
    const [batch] = buildImportBatches(workouts, ['squat'], weighInDates);
    const body = { ...batch!, fileName: 'log.csv', source: 'other' as const };
    await user.callRoute(importRoutes.importBatch, { params, body });
  }
  expect(await user.callRoute(importRoutes.listImports)).toMatchObject([
    { workoutCount: 1, weighInDates: ['2026-03-01', '2026-03-02'] },
  ]);
});
