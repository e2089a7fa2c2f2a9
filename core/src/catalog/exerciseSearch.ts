import type { Exercise } from '../models/exercises';
import { findCatalogExercise } from './exercises';
import { splitNameWords, tokenizeName } from './nameTokens';

const MIN_TYPO_WORD_LENGTH = 4;

/** Lower sorts first. */
const MATCH_RANKS = { exact: 0, name: 1, alias: 2, category: 3 } as const;

interface NameTerms {
  tokens: string[];
  /** The canonical tokens and the words as written, which a partly typed word may begin. */
  terms: string[];
}

interface SearchDocument {
  /** The display name, then the aliases. */
  names: NameTerms[];
  categoryTerms: string[];
  /** Distinct. One pass over them rules out most exercises. */
  allTerms: string[];
  /** `allTerms`, each after a space, so that one substring search finds a prefix of any. */
  prefixText: string;
}

type TermMatcher = (term: string, queryWord: string) => boolean;

const documentsByExercise = new WeakMap<Exercise, SearchDocument>();

function getSearchDocument(exercise: Exercise): SearchDocument {
  let document = documentsByExercise.get(exercise);
  if (!document) {
    const { aliases = [], equipment = exercise.barType } = findCatalogExercise(exercise.id) ?? {};
    const names = [exercise.name, ...aliases].map((name) => {
      const tokens = tokenizeName(name);
      return { tokens, terms: [...tokens, ...splitNameWords(name)] };
    });
    const categoryTerms = [equipment.toLowerCase(), ...tokenizeName(exercise.muscleGroup)];
    const allTerms = [...new Set([...names.flatMap(({ terms }) => terms), ...categoryTerms])];
    document = { names, categoryTerms, allTerms, prefixText: ` ${allTerms.join(' ')}` };
    documentsByExercise.set(exercise, document);
  }
  return document;
}

/** Indexes one exercise in each step, so that the first search does not have to. */
export function* buildSearchIndex(exercises: readonly Exercise[]): Generator<unknown> {
  for (const exercise of exercises) yield getSearchDocument(exercise);
}

const matchesPrefix: TermMatcher = (term, queryWord) => term.startsWith(queryWord);

/** Allows one wrong, extra, missing or transposed character in `queryWord`. */
const matchesWithTypo: TermMatcher = (term, queryWord) => {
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
};

function createRanker(query: string, matchesTerm: TermMatcher) {
  const queryTokens = tokenizeName(query);
  // A partly typed word can look like an abbreviation or a stop word, so both readings are tried.
  const queryReadings = [queryTokens, splitNameWords(query)].filter((words) => words.length > 0);
  const hasMatch = (terms: readonly string[], word: string): boolean =>
    terms.some((term) => matchesTerm(term, word));
  const matchesTerms = (terms: readonly string[]): boolean =>
    queryReadings.some((words) => words.every((word) => hasMatch(terms, word)));
  const prefixReadings = queryReadings.map((words) => words.map((word) => ` ${word}`));
  const hasPrefixes = (text: string): boolean =>
    prefixReadings.some((prefixes) => prefixes.every((prefix) => text.includes(prefix)));
  const isExactMatch = ({ tokens }: NameTerms): boolean =>
    tokens.length === queryTokens.length && tokens.every((token) => queryTokens.includes(token));

  return (exercise: Exercise): number | undefined => {
    if (queryReadings.length === 0) {
      return exercise.name.includes(query) ? MATCH_RANKS.name : undefined;
    }
    const { names, categoryTerms, allTerms, prefixText } = getSearchDocument(exercise);
    const isCandidate =
      matchesTerm === matchesPrefix ? hasPrefixes(prefixText) : matchesTerms(allTerms);
    if (!isCandidate) return undefined;
    const nameIndex = names.findIndex(({ terms }) => matchesTerms(terms));
    if (nameIndex >= 0) {
      if (names.some(isExactMatch)) return MATCH_RANKS.exact;
      return nameIndex === 0 ? MATCH_RANKS.name : MATCH_RANKS.alias;
    }
    const matchesCategory = names.some(({ terms }) => matchesTerms([...terms, ...categoryTerms]));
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
  const findMatches = (matchesTerm: TermMatcher): Item[] => {
    const getRank = createRanker(query.trim(), matchesTerm);
    return exercises
      .flatMap((exercise) => {
        const rank = getRank(exercise);
        if (rank === undefined) return [];
        const recency = Number(recentIds.includes(exercise.id));
        return [{ exercise, rank, recency, wordCount: exercise.name.split(' ').length }];
      })
      .sort(
        (left, right) =>
          left.rank - right.rank ||
          right.recency - left.recency ||
          left.wordCount - right.wordCount,
      )
      .map(({ exercise }) => exercise);
  };
  const prefixMatches = findMatches(matchesPrefix);
  return prefixMatches.length > 0 ? prefixMatches : findMatches(matchesWithTypo);
}
