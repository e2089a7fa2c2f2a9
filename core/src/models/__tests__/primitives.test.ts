import { expect, test } from 'vitest';
import { createIntegerSchema, createTextSchema } from '../primitives';

test.each([
  ['💪💪💪', true],
  ['💪', false],
  ['abcd', false],
  [' a ', false],
  ['a\0', false],
  ['a\ud83d', false],
])('a text schema of 2 to 3 code points accepts %j: %s', (text, expected) => {
  expect(createTextSchema(2, 3).safeParse(text).success).toBe(expected);
});

test('an integer schema names its range and the received value', () => {
  expect(createIntegerSchema(1, 14).safeParse(15).error.issues[0].message).toBe(
    'must be an integer from 1 to 14, received 15',
  );
});
