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

test('the items after an invalid one are not examined', () => {
  const isPositive = vi.fn((count: number) => count > 0);
  const countSchema = z.number().refine(isPositive, { error: 'must be positive', abort: true });
  const schema = z.discriminatedUnion('type', [
    z.object({ type: z.literal('none') }),
    z.object({ type: z.literal('counts'), lists: z.array(z.array(countSchema)).nullish() }),
  ]);
  expect(() =>
    createInputParser(
      schema,
      'body',
    )({ type: 'counts', lists: Array(100).fill(Array(100).fill(-1)) }),
  ).toThrow('body.lists.0.0: must be positive');
  expect(isPositive.mock.calls.length).toBeLessThan(20);
});

test('a record of 10,000 entries is accepted, and one of 10,001 is refused', () => {
  const parseInput = createInputParser(z.array(z.record(z.string(), z.number())), 'body');
  expect(parseInput([{ ...Array(10_000).fill(1) }])).toHaveLength(1);
  expect(() => parseInput([{ ...Array(10_001).fill(1) }])).toThrow('at most 10000 fields');
});
