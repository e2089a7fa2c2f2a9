import fc from 'fast-check';
import { readdirSync, readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { importRoutes } from '../../../models/imports';
import { createMutationArbitrary } from '../../__tests__/mutations';
import { buildImportBatches } from '../../historyBatches';
import { parseHistoryCsv, parseHistoryTable } from '../../historyParser';
import { runTask } from '../../tasks';
import { readHistoryTable } from '../table';

const OPTIONS = {
  defaultUnit: 'kg',
  timeZone: 'UTC',
  dateOrder: 'dayFirst',
  decimalSeparator: '.',
} as const;
const HEADER = 'Date,Exercise,Weight,Reps,Notes\n';

test.each([
  ['rows', () => HEADER + '\n'.repeat(25_000_000)],
  ['cells', () => HEADER + ','.repeat(6_000_001)],
  ['columns', () => HEADER + '1,'.repeat(201)],
  [
    'exercises',
    () =>
      HEADER +
      Array.from({ length: 2001 }, (_, index) => `${40_000 + index},Lift ${index},60,5\n`).join(''),
  ],
])('a file past the limit %s is refused', (code, buildText) => {
  expect(() => parseHistoryCsv(buildText(), OPTIONS)).toThrow(
    expect.objectContaining({ name: 'ImportFileError', code }),
  );
});

test('a long file is read in steps, and no note that spans lines is cut between them', () => {
  const note = 'line\n'.repeat(20) + 'end';
  const rows = Array.from(
    { length: 3000 },
    (_, index) => `${40_000 + index},Squat,60,5,"${note}"\n`,
  );
  const text = `${HEADER}${rows.join('')}never,Squat,60,5,`;
  const table = runTask(readHistoryTable(text));
  const { workouts, skippedRows } = runTask(parseHistoryTable(table, OPTIONS));
  expect(workouts.filter(({ blocks }) => blocks[0]?.note === note)).toHaveLength(3000);
  expect(skippedRows).toMatchObject([{ lineNumber: 2 + 3000 * 21 }]);
  expect([...readHistoryTable(text)].length).toBeGreaterThan(2);
  expect([...parseHistoryTable(table, OPTIONS)].length).toBeGreaterThan(2);
});

test('a mutated sample gives only batches that the API accepts', () => {
  const samples = ['fixtures', 'layouts'].flatMap((directory) => {
    const path = `${import.meta.dirname}/${directory}`;
    return readdirSync(path).map((fileName) => readFileSync(`${path}/${fileName}`, 'utf8'));
  });
  const fragments = [
    ',Sets,',
    ',Set 1,',
    ',Exercise,',
    '99x99x99',
    'BW-',
    '1e9',
    '23:59',
    '\n#,KG\n',
    '\n###\n',
    '9999999999',
  ];
  const property = fc.property(createMutationArbitrary(['', ...samples], fragments), (text) => {
    const { workouts, exercises, source } = parseHistoryCsv(text, OPTIONS);
    const errors = buildImportBatches(
      workouts,
      exercises.map(({ draft }) => draft),
    ).flatMap(
      (batch) =>
        importRoutes.importBatch.body.safeParse({ ...batch, source, fileName: 'a' }).error ?? [],
    );
    expect(errors).toEqual([]);
  });
  fc.assert(property, { seed: 1, numRuns: 2000 });
});
