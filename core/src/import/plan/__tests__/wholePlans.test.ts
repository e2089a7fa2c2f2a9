import { readdirSync, readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { parsePlanLines } from '../planParser';
import { summarizePlan } from './planSummary';

/** Each file holds a plan, then this line, then the expected summary. */
const EXPECTED_MARKER = '\n>>> expected\n';
const PLAN_DIRECTORY = new URL('plans/', import.meta.url);

test.each(readdirSync(PLAN_DIRECTORY))('parsePlanLines reads %s', (fileName) => {
  const [planText = '', expectedSummary = ''] = readFileSync(
    new URL(fileName, PLAN_DIRECTORY),
    'utf8',
  ).split(EXPECTED_MARKER);
  expect(summarizePlan(parsePlanLines(planText.split('\n')))).toEqual(
    expectedSummary.trim().split('\n'),
  );
});
