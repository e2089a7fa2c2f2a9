import { joinTokenKinds, type Token } from './tokenizer';

/** A larger first factor, as in `100×5`, is a load. */
const MAX_WRITTEN_SET_COUNT = 20;
/** A larger set count needs review, and among several products it is a load: `12×10, 14×8`. */
const MAX_USUAL_SET_COUNT = 10;
/** In a list of loads or rep counts, only a number up to this one is read as a set count. */
const MAX_SET_COUNT_IN_LIST = 5;

/** `count` sets with one target. Either is `null` when the line does not give it. */
export interface WrittenSets {
  count: number | null;
  target: Token | null;
}

/** One product or list of a line, such as the `3×5` of `3×5, 1×8`. */
export interface SchemeTerm {
  sets: WrittenSets[];
  countToken?: Token;
  loadToken?: Token;
  /** The notation has more than one reading. */
  isAmbiguous?: boolean;
}

/** The sets and reps that a line prescribes. */
export interface Scheme {
  /** `null` when the line gives only a target. */
  setCount: number | null;
  /** The reps or time of the first set; `null` when the line gives only a set count. */
  target: Token | null;
  terms: SchemeTerm[];
  isAmbiguous: boolean;
}

interface TermRule {
  /** Matches token kinds. */
  regex: RegExp;
  /** The rule applies only before any other term, because loads and tempos have the same shape. */
  isFirstOnly?: boolean;
  /** Receives the matched tokens without operators and separators. */
  readTerm: (values: [Token, ...Token[]], maxSetCount: number) => SchemeTerm;
}

function createProduct(countToken?: Token, target?: Token, loadToken?: Token): SchemeTerm {
  const sets = [{ count: countToken?.value ?? null, target: target ?? null }];
  return { sets, countToken, loadToken };
}

function createList(targets: readonly Token[], loadToken?: Token): SchemeTerm {
  return { sets: targets.map((target) => ({ count: 1, target })), loadToken };
}

function isLoad({ kind, value }: Token, maxSetCount: number): boolean {
  return kind === 'L' || (kind === 'n' && (value > maxSetCount || !Number.isInteger(value)));
}

/** Reads `3 × 12, 10, 8`. The last target of a shorter list repeats, and the 90 s of `3×8, 90 s` is none. */
function readCountedList(countToken: Token, tokens: readonly Token[]): SchemeTerm {
  const isTimed = tokens[0]?.kind === 'T';
  const targets = tokens.filter(({ kind }) => kind === 'F' || (kind === 'T') === isTimed);
  const missingCount = countToken.value - targets.length;
  if (targets.length < (missingCount === 0 ? 2 : 3)) return createProduct(countToken, tokens[0]);
  const { sets } = createList(targets);
  if (missingCount > 0) sets.push({ count: missingCount, target: targets.at(-1) ?? null });
  return { sets, countToken, isAmbiguous: missingCount !== 0 };
}

const TERM_RULES: readonly TermRule[] = [
  // 3 × 100 kg × 5
  {
    regex: /(?:nx|Sx?)Lx[nRTF]/y,
    readTerm: ([sets, load, target]) => createProduct(sets, target, load),
  },
  // 3×5×140, or 140×5×3 as load, reps and sets
  {
    regex: /[nL]x[nR]x[nLS]/y,
    readTerm: ([first, target, last]) =>
      isLoad(first, MAX_WRITTEN_SET_COUNT) || last?.kind === 'S'
        ? { ...createProduct(last, target, first), isAmbiguous: last?.kind !== 'S' }
        : createProduct(first, target, last),
  },
  // 12 reps × 3, 45 s × 3, 10 × 3 sets, 12 reps for 3 sets, and 12 reps × 60 as one set
  {
    regex: /[RTF]x[nS]|nxS|[RT][,/]?S(?![x,/]?[nRTF])/y,
    readTerm: ([target, last]) =>
      last && isLoad(last, MAX_WRITTEN_SET_COUNT)
        ? createList([target], last)
        : createProduct(last, target),
  },
  // 3×8, 4 sets of 12, 3 × 12, 10, 8, and 100×5, 5, 4 as one set per rep count
  {
    regex: /(?:[nL]x|S[x,/]?)[nRTF](?:[,/][nRTF](?!x))*/y,
    readTerm: ([first, ...targets], maxSetCount) =>
      isLoad(first, maxSetCount) ? createList(targets, first) : readCountedList(first, targets),
  },
  // 5 × 100 kg
  { regex: /[nR]xL/y, readTerm: ([target, load]) => createList([target], load) },
  // 12/10/8, unless a product follows directly, as it does a list of loads or a tempo
  {
    regex: /[nRT](?:[,/][nRTF](?!x))+(?!S|nx|[,/][nRTF](?!x)|\/L)/y,
    isFirstOnly: true,
    readTerm: (values) => {
      const [first, second] = values;
      const isPair = values.length === 2;
      return isPair && first.value <= MAX_SET_COUNT_IN_LIST && first.value < (second?.value ?? 0)
        ? { ...createProduct(first, second), isAmbiguous: true }
        : { ...createList(values), isAmbiguous: isPair && first.kind === 'n' };
    },
  },
  // 4 12 as a table row without a header, or 12 10 8
  {
    regex: /n(?:[nRTF](?!x))+/y,
    isFirstOnly: true,
    readTerm: (values) => {
      const [first, second] = values;
      const isList =
        values.length > 2 && first.value > Math.max(MAX_SET_COUNT_IN_LIST, second?.value ?? 0);
      if (isList) return { ...createList(values), isAmbiguous: true };
      const term = isLoad(first, MAX_USUAL_SET_COUNT)
        ? createList(values.slice(1, 2), first)
        : createProduct(first, second);
      return { ...term, isAmbiguous: true };
    },
  },
  // 3 sets, 3×
  { regex: /S|nx/y, isFirstOnly: true, readTerm: ([sets]) => createProduct(sets) },
];

function readTerms(tokens: readonly Token[]): SchemeTerm[] {
  const kinds = joinTokenKinds(tokens);
  const firstFactors = tokens.filter(
    (_, index) => kinds.startsWith('nx', index) && kinds[index - 1] !== 'x',
  );
  const isLoadList =
    firstFactors.length > 1 && firstFactors.some(({ value }) => value > MAX_USUAL_SET_COUNT);
  const maxSetCount = isLoadList ? MAX_SET_COUNT_IN_LIST : MAX_WRITTEN_SET_COUNT;

  const terms: SchemeTerm[] = [];
  for (let index = 0; index < tokens.length;) {
    const rule = TERM_RULES.find(({ regex, isFirstOnly }) => {
      regex.lastIndex = index;
      return !(isFirstOnly && terms.length > 0) && regex.test(kinds);
    });
    const endIndex = rule?.regex.lastIndex ?? index + 1;
    const [first, ...others] = tokens
      .slice(index, endIndex)
      .filter(({ kind }) => !'x,/'.includes(kind));
    if (rule && first) terms.push(rule.readTerm([first, ...others], maxSetCount));
    index = endIndex;
  }
  return terms;
}

/** Removes the words and annotations, and the rest of a list of loads such as `@ 75/85/95%`. */
function removeAnnotations(tokens: readonly Token[]): Token[] {
  const kinds = tokens
    .map(({ kind, role }) => (role === 'at' || role === 'effort' ? '@' : kind))
    .join('')
    .replace(/@(?:\/[nL](?![x@]))*/g, (list) => 'A'.repeat(list.length));
  return tokens.filter((_, index) => kinds[index] !== 'A' && kinds[index] !== 'w');
}

/** Adds up the terms in `tokens`, as in `3×5, 1×5+`. The first one gives the target. */
export function parseScheme(tokens: readonly Token[]): Scheme | null {
  const schemeTokens = removeAnnotations(tokens);
  const terms = readTerms(schemeTokens);
  if (terms.length === 0) {
    const target = schemeTokens.find(({ kind }) => 'nRTF'.includes(kind));
    if (!target) return null;
    return {
      setCount: null,
      target,
      terms: [createProduct(undefined, target)],
      isAmbiguous: false,
    };
  }
  const sets = terms.flatMap((term) => term.sets);
  return {
    setCount: sets.reduce((total, { count }) => total + (count ?? 0), 0),
    target: sets.find(({ target }) => target)?.target ?? null,
    terms,
    isAmbiguous:
      terms.some(({ isAmbiguous }) => isAmbiguous) ||
      sets.some(({ count }) => (count ?? 0) > MAX_USUAL_SET_COUNT),
  };
}
