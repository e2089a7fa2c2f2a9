import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { planDraftSchema, type PlanDraft } from '../../../models/planDrafts';
import { createMutationArbitrary } from '../../__tests__/mutations';
import { appendPlanPage, EMPTY_PLAN_DRAFT } from '../planDraft';
import { parsePlanLines } from '../planParser';
import { splitPlanText } from '../planText';

const PLAN_DIRECTORY = new URL('plans/', import.meta.url);

function createDraft(text: string): PlanDraft {
  const context = { generateId: randomUUID, customExercises: [], unit: 'kg' } as const;
  return appendPlanPage(EMPTY_PLAN_DRAFT, parsePlanLines(splitPlanText(text)), context);
}

test.each([
  ['planLines', `${'Mon\t'.repeat(240)}\n${'a\t\n'.repeat(10_000)}`],
  ['planLines', `${'Mon\t'.repeat(100)}\n${`${'a\t'.repeat(100)}\n`.repeat(100)}`],
  ['columns', `${'Mon\t'.repeat(240)}\na\tb`],
  ['planLength', 'Squat 5x5 '.repeat(10_001)],
])('a plan past the limit %s is refused', (code, text) => {
  expect(() => createDraft(text)).toThrow(
    expect.objectContaining({ name: 'ImportFileError', code }),
  );
});

test('50 long lines give a draft of under 100 kB that lists each line once', () => {
  const draft = createDraft(`${'Row 3x8, '.repeat(110)}\n`.repeat(50));
  expect(JSON.stringify(draft).length).toBeLessThan(100_000);
  expect(draft.unmatchedLines).toHaveLength(50);
});

test('a mutated plan gives a valid draft', () => {
  const samples = readdirSync(PLAN_DIRECTORY).map(
    (fileName) => readFileSync(new URL(fileName, PLAN_DIRECTORY), 'utf8').split('>>>')[0] ?? '',
  );
  const fragments = [
    '\nWeek 2\n',
    '\nWeeks 1-99\n',
    ' @ 999%',
    ' -29%',
    'x0',
    ' 0m',
    ' 9999999km',
    ' RIR 40',
    ' rest 999 min',
    '☐☐',
    ' all 3x10',
    '/1'.repeat(60),
  ];
  const property = fc.property(createMutationArbitrary(samples, fragments), (text) => {
    expect(planDraftSchema.safeParse(createDraft(text)).error).toBeUndefined();
  });
  fc.assert(property, { seed: 1, numRuns: 400 });
});
