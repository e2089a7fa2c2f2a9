export const CREW_CODE_LENGTH = 6;

/** Omits 0, O, 1, I and L, which are easily confused. */
const CREW_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

/** `nextInt` returns a random integer from 0 to `upperBound - 1`. */
export function generateCrewCode(nextInt: (upperBound: number) => number): string {
  return Array.from({ length: CREW_CODE_LENGTH }, () =>
    CREW_CODE_ALPHABET.charAt(nextInt(CREW_CODE_ALPHABET.length)),
  ).join('');
}

/** Code entry ignores case, white space and hyphens, typographic ones included. */
export function normalizeCrewCode(typedCode: string): string {
  return typedCode.replace(/[\s\u2010-\u2015-]/g, '').toUpperCase();
}
