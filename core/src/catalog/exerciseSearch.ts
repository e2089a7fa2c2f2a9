import type { Exercise } from '../models/exercises';
import { findCatalogExercise } from './exercises';
import { splitNameWords, tokenizeName } from './nameTokens';

const MIN_TYPO_WORD_LENGTH = 4;

/** Lower sorts first. */
const MATCH_RANKS = { exact: 0, name: 1, alias: 2, category: 3 } as const;

interface TermSet {
  terms: string[];
  /** `terms`, each after a space, so that one substring search finds a prefix of any. */
  prefixText: string;
}

/** Its terms are the canonical tokens and the words as written, which a partly typed word may begin. */
interface NameTerms extends TermSet {
  tokens: string[];
}

interface SearchDocument {
  /** The display name, then the aliases. */
  names: NameTerms[];
  categoryTerms: string[];
  /** One pass over them rules out most exercises. */
  allTerms: TermSet;
}

type TermSetTest = (termSet: TermSet) => boolean;
type CreateWordTest = (queryWord: string) => TermSetTest;

function createTermSet(terms: readonly string[]): TermSet {
  const distinctTerms = [...new Set(terms)];
  return { terms: distinctTerms, prefixText: ` ${distinctTerms.join(' ')}` };
}

const documentsByExercise = new WeakMap<Exercise, SearchDocument>();

function getSearchDocument(exercise: Exercise): SearchDocument {
  let document = documentsByExercise.get(exercise);
  if (!document) {
    const { aliases = [], equipment = exercise.barType } = findCatalogExercise(exercise.id) ?? {};
    const names = [exercise.name, ...aliases].map((name) => {
      const tokens = tokenizeName(name);
      return { tokens, ...createTermSet([...tokens, ...splitNameWords(name)]) };
    });
    const categoryTerms = [equipment.toLowerCase(), ...tokenizeName(exercise.muscleGroup)];
    const allTerms = createTermSet([...names.flatMap(({ terms }) => terms), ...categoryTerms]);
    document = { names, categoryTerms, allTerms };
    documentsByExercise.set(exercise, document);
  }
  return document;
}

/** Indexes one exercise in each step, so that the first search does not have to. */
export function* buildSearchIndex(exercises: readonly Exercise[]): Generator<unknown> {
  for (const exercise of exercises) yield getSearchDocument(exercise);
}

/** Allows one wrong, extra, missing or transposed character in `queryWord`. */
function startsWithTypo(term: string, queryWord: string): boolean {
  if (term.startsWith(queryWord)) return true;
  if (queryWord.length < MIN_TYPO_WORD_LENGTH) return false;
  let index = 0;
  while (term[index] === queryWord[index]) index += 1;
  const termSuffix = term.slice(index);
  const querySuffix = queryWord.slice(index);
  return (
    termSuffix.startsWith(querySuffix.slice(1), 1) ||
    termSuffix.startsWith(querySuffix.slice(1)) ||
    termSuffix.startsWith(querySuffix, 1) ||
    termSuffix.startsWith(querySuffix.charAt(1) + querySuffix.charAt(0) + querySuffix.slice(2))
  );
}

const createPrefixTest: CreateWordTest = (queryWord) => {
  const prefix = ` ${queryWord}`;
  return ({ prefixText }) => prefixText.includes(prefix);
};

const createTypoTest: CreateWordTest =
  (queryWord) =>
  ({ terms }) =>
    terms.some((term) => startsWithTypo(term, queryWord));

function createRanker(query: string, createWordTest: CreateWordTest) {
  const queryTokens = tokenizeName(query);
  // A partly typed word can look like an abbreviation or a stop word, so both readings are tried.
  const queryWords = splitNameWords(query);
  const queryReadings = (
    queryWords.join() === queryTokens.join() ? [queryWords] : [queryTokens, queryWords]
  ).filter((words) => words.length > 0);
  const testsByReading = queryReadings.map((words) => words.map(createWordTest));
  const matchesTerms: TermSetTest = (termSet) =>
    testsByReading.some((tests) => tests.every((test) => test(termSet)));
  const isExactMatch = ({ tokens }: NameTerms): boolean =>
    tokens.length === queryTokens.length && tokens.every((token) => queryTokens.includes(token));

  return (exercise: Exercise): number | undefined => {
    if (queryReadings.length === 0) {
      return exercise.name.includes(query) ? MATCH_RANKS.name : undefined;
    }
    const { names, categoryTerms, allTerms } = getSearchDocument(exercise);
    if (!matchesTerms(allTerms)) return undefined;
    const nameIndex = names.findIndex(matchesTerms);
    if (nameIndex >= 0) {
      if (names.some(isExactMatch)) return MATCH_RANKS.exact;
      return nameIndex === 0 ? MATCH_RANKS.name : MATCH_RANKS.alias;
    }
    const matchesCategory = names.some(({ terms }) =>
      matchesTerms(createTermSet([...terms, ...categoryTerms])),
    );
    return matchesCategory ? MATCH_RANKS.category : undefined;
  };
}

/**
 * Returns the `exercises` in which every word of `query` begins a word of a name, an alias, the
 * equipment or the muscle group, best first. Typos are tolerated only when nothing else matches.
 */
export function searchExercises<Item extends Exercise>(
  exercises: readonly Item[],
  query: string,
  recentIds: readonly string[] = [],
): Item[] {
  const findMatches = (createWordTest: CreateWordTest): Item[] => {
    const getRank = createRanker(query.trim(), createWordTest);
    const matches = [];
    for (const exercise of exercises) {
      const rank = getRank(exercise);
      if (rank === undefined) continue;
      const recency = Number(recentIds.includes(exercise.id));
      matches.push({ exercise, rank, recency, wordCount: exercise.name.split(' ').length });
    }
    return matches
      .sort(
        (left, right) =>
          left.rank - right.rank ||
          right.recency - left.recency ||
          left.wordCount - right.wordCount,
      )
      .map(({ exercise }) => exercise);
  };
  const prefixMatches = findMatches(createPrefixTest);
  return prefixMatches.length > 0 ? prefixMatches : findMatches(createTypoTest);
}
