/** Spaces, controls, format characters, lone marks, and the fillers of Hangul and Braille. */
const INVISIBLE_CHARACTERS = /[\p{Z}\p{Cc}\p{Cf}\p{M}\u115F\u1160\u2800\u3164\uFFA0]/gu;

/**
 * A flag, or a visible character with its marks, skin tone, tags and joined emoji. Hermes has no
 * `Intl.Segmenter`.
 */
const GRAPHEME =
  /^(?:[\u{1F1E6}-\u{1F1FF}]{2}|.(?:\p{M}|[\u{1F3FB}-\u{1F3FF}]|[\u{E0020}-\u{E007F}]|\u200D\p{S})*)/u;

const removeInvisibleCharacters = (text: string): string => text.replace(INVISIBLE_CHARACTERS, '');

export function hasVisibleCharacter(text: string): boolean {
  return removeInvisibleCharacters(text) !== '';
}

/** Returns the first character of `name` as a reader sees it, or `undefined` when none is visible. */
export function findInitial(name: string): string | undefined {
  const [firstVisible] = removeInvisibleCharacters(name);
  return firstVisible && GRAPHEME.exec(name.slice(name.indexOf(firstVisible)))?.[0].toUpperCase();
}
