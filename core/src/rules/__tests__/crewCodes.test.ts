import { expect, test } from 'vitest';
import { extractInviteKey, generateCrewCode, normalizeCrewCode } from '../crewCodes';

test('generateCrewCode uses 31 characters, without 0, O, 1, I and L', () => {
  let drawCount = 0;
  const codes = Array.from({ length: 10 }, () =>
    generateCrewCode((upperBound) => drawCount++ % upperBound),
  );
  expect(codes[0]).toBe('234567');
  expect(new Set(codes.join('')).size).toBe(31);
  expect(codes.join('')).not.toMatch(/[0O1IL]/);
});

test.each(['abc234', ' ABC 234\n', 'abc-234', 'ABC\u2013234', 'ABC\u00a0234'])(
  'normalizeCrewCode reads %j as ABC234',
  (typedCode) => expect(normalizeCrewCode(typedCode)).toBe('ABC234'),
);

const TOKEN = '0123456789abcdef0123456789abcdef';

test.each([
  [' abc-234 ', 'ABC234'],
  ['rackmates://join/ABC234', 'ABC234'],
  [TOKEN, TOKEN],
  [`(HTTPS://EXAMPLE.COM/INVITE/${TOKEN.toUpperCase()}?from=chat).`, TOKEN],
  [
    `Join /join/ZZZZZZ on Rackmates with the code ABC234: https://example.com/invite/${TOKEN}\nSee you`,
    TOKEN,
  ],
])('extractInviteKey reads %j as %s', (text, expectedKey) => {
  expect(extractInviteKey(text)).toBe(expectedKey);
});
