import { MAX_NOTE_LENGTH } from '../../models/limits';
import type { Prescription } from './prescription';

const MASK = '\n';
const WORD = /[\p{L}\p{M}\p{N}]+/gu;
/** Words that only connect the parts of a line. */
const CONNECTIVE = String.raw`(?:sets?|reps?|rep range|of|de|for|do|then|and|followed by|plus|with|w|using|con|com|mit|avec|at|x|ss|s/s|super ?set(?:ted)?|hold|(?:on )?(?:the )?(?:last|final)(?: set)?)`;
const ONLY_CONNECTIVES = new RegExp(String.raw`^(?:${CONNECTIVE}(?:[^\p{L}\p{N}]+|$))*$`, 'iu');
const TRAILING_CONNECTIVE = /[,;]? (?:then|and|ss)$/i;

interface NotedClause {
  identifyingText: string;
  prescription: Prescription;
}

export function joinNotes(notes: readonly (string | undefined)[], separator = ', '): string {
  const note = [...new Set(notes.filter(Boolean))].join(separator);
  return note.length > MAX_NOTE_LENGTH ? Array.from(note).slice(0, MAX_NOTE_LENGTH).join('') : note;
}

function cleanFragment(fragment: string): string {
  const text = fragment.replace(/^ *\/ ?(?=(?:side|leg|arm|hand|way|direction)\b)/i, 'per ');
  const content =
    /(?:[+@~] ?(?=\d))?[\p{L}\p{N}](?:.*[\p{L}\p{M}\p{N}%°"'’”])?/u.exec(text)?.[0] ?? '';
  return ONLY_CONNECTIVES.test(content) ? '' : content.replace(TRAILING_CONNECTIVE, '');
}

/** Returns, for each clause, the parts of `text` that neither its name nor its prescription expresses. */
export function extractNotes(text: string, clauses: readonly NotedClause[]): string[] {
  const characters = text.replace(/[()[\]]/g, MASK).split('');
  for (const { startIndex, endIndex } of clauses.flatMap(
    ({ prescription }) => prescription.usedTokens,
  )) {
    characters.fill(MASK, startIndex, endIndex);
  }
  const words = [...characters.join('').matchAll(WORD)];
  let nextWordIndex = 0;
  const startIndexes = clauses.map(({ identifyingText }) => {
    let startIndex: number | undefined;
    for (const nameWord of identifyingText.match(WORD) ?? []) {
      const wordIndex = words.findIndex(
        ([word], index) => index >= nextWordIndex && word === nameWord,
      );
      const index = words[wordIndex]?.index;
      if (index === undefined) continue;
      characters.fill(MASK, index, index + nameWord.length);
      startIndex ??= index;
      nextWordIndex = wordIndex + 1;
    }
    return startIndex ?? text.length;
  });
  // A number before the first name is the line's index in a list.
  const maskedText = characters
    .join('')
    .replace(/^\d+ (?=\n)/, (index) => MASK.repeat(index.length));
  return clauses.map(({ prescription: { setCountRange } }, index) => {
    const clauseText = maskedText.slice(
      index === 0 ? 0 : startIndexes[index],
      startIndexes[index + 1],
    );
    return joinNotes([
      setCountRange && `${setCountRange.value}-${setCountRange.maxValue} sets`,
      ...clauseText.split(MASK).map(cleanFragment),
    ]);
  });
}
