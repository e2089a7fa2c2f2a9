import { TRANSLATED_VOCABULARY } from './translations';
import { ENGLISH_VOCABULARY, STOP_WORDS } from './vocabulary';

const MAX_PHRASE_WORD_COUNT = 4;

let replacementsByPhrase: Map<string, string[]> | undefined;

function singularizeWord(word: string): string {
  if (word.length < 3 || !word.endsWith('s') || word.endsWith('ss')) return word;
  if (word.length > 4 && word.endsWith('ies')) return `${word.slice(0, -3)}y`;
  return word.slice(0, /(?:ss|ch|sh)es$/.test(word) ? -2 : -1);
}

/** Splits `text` into singular lower-case words without Latin diacritics or punctuation. */
export function splitNameWords(text: string): string[] {
  const foldedText = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]|['’`]/g, '');
  return (foldedText.match(/[\p{L}\p{M}\p{N}]+/gu) ?? []).map(singularizeWord);
}

function findReplacement(words: readonly string[]): string[] | undefined {
  replacementsByPhrase ??= new Map(
    [ENGLISH_VOCABULARY, TRANSLATED_VOCABULARY]
      .flatMap((vocabulary) => Object.entries(vocabulary))
      .flatMap(([canonicalForm, variants]) =>
        variants.map(
          (variant) => [splitNameWords(variant).join(' '), canonicalForm.split(' ')] as const,
        ),
      ),
  );
  return replacementsByPhrase.get(words.join(' '));
}

/** Returns the distinct canonical tokens of an exercise name: `DB Chest Flyes` gives `dumbbell`, `fly`. */
export function tokenizeName(name: string): string[] {
  const words = splitNameWords(name);
  const tokens = new Set<string>();
  for (let index = 0; index < words.length;) {
    const phrase = words.slice(index, index + MAX_PHRASE_WORD_COUNT);
    while (phrase.length > 1 && !findReplacement(phrase)) phrase.pop();
    for (const token of findReplacement(phrase) ?? phrase) {
      if (!STOP_WORDS.has(token)) tokens.add(token);
    }
    index += phrase.length;
  }
  return [...tokens];
}
