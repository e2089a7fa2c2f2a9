import { workoutSchema } from '@rackmates/core/models/workouts';
import { expect, test, vi } from 'vitest';
import { z } from 'zod';
import { buildBlock, buildWorkout } from '../../../../test/factories/workouts';
import { createInputParser } from '../http/validation';

test('a workout of 200,000 empty sets is refused at its first invalid field', () => {
  const validBlock = buildBlock('bench-press', [[100, 5]]);
  const blocks = [validBlock, ...Array(199).fill({ ...validBlock, sets: Array(1000).fill({}) })];
  expect(() => createInputParser(workoutSchema, 'body')({ ...buildWorkout(), blocks })).toThrow(
    /^body\.blocks\.1\.sets\.0\.\w+: /,
  );
});

test.each([
  ['body.lists.0.0', { lists: Array(100).fill(Array(100).fill(-1)) }],
  ['body.counts.0', { counts: { ...Array(10_000).fill(-1) } }],
])('the values after the invalid %s are not examined', (expectedPath, input) => {
  const isPositive = vi.fn((count: number) => count > 0);
  const countSchema = z.number().refine(isPositive, { error: 'must be positive', abort: true });
  const schema = z.object({
    lists: z.array(z.array(countSchema)).nullish(),
    counts: z.record(z.string(), countSchema).default({}),
  });
  expect(() => createInputParser(schema, 'body')(input)).toThrow(
    `${expectedPath}: must be positive`,
  );
  expect(isPositive.mock.calls.length).toBeLessThan(20);
});
