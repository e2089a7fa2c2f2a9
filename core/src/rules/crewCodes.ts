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

export function isInviteToken(text: string): boolean {
  return /^[0-9a-f]{32}$/.test(text);
}

/**
 * Returns the invite token or normalized code in a typed code, a link or a whole shared invitation.
 * The last link counts, because the crew's name precedes it and can contain anything.
 */
export function extractInviteKey(text: string): string {
  const links = [...text.matchAll(/\/(?:invite|join)\/([0-9a-z]+)/gi)];
  const key = normalizeCrewCode(links.at(-1)?.[1] ?? text);
  return isInviteToken(key.toLowerCase()) ? key.toLowerCase() : key;
}
