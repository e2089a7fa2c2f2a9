import { joinTokenKinds, type Token } from './tokenizer';

/** A larger first factor, as in `100×5`, is a load. */
const MAX_WRITTEN_SET_COUNT = 20;
/** A larger set count needs review, and among several products it is a load: `12×10, 14×8`. */
const MAX_USUAL_SET_COUNT = 10;
/** In a list of loads or rep counts, only a number up to this one is read as a set count. */
const MAX_SET_COUNT_IN_LIST = 5;

/** The sets and reps that a line prescribes. */
export interface Scheme {
  /** `null` when the line gives only a target. */
  setCount: number | null;
  /** The reps or time of the first set; `null` when the line gives only a set count. */
  target: Token | null;
  /** The notation has more than one reading. */
  isAmbiguous: boolean;
  /** The 25 of a lone `25×3`, which is the target of an exercise that takes no load. */
  unitlessLoad?: Token;
}

interface GroupRule {
  /** Matches token kinds. */
  regex: RegExp;
  /** The rule applies only before any other group, because loads and tempos have the same shape. */
  isFirstOnly?: boolean;
  /** Receives the matched tokens without operators and separators. */
  readGroup: (values: [Token, ...Token[]], maxSetCount: number) => Scheme;
}

function createScheme(
  setCount: number | null | undefined,
  target?: Token,
  isAmbiguous = false,
): Scheme {
  return { setCount: setCount ?? null, target: target ?? null, isAmbiguous };
}

function isLoad({ kind, value }: Token, maxSetCount: number): boolean {
  return kind === 'L' || (kind === 'n' && (value > maxSetCount || !Number.isInteger(value)));
}

const GROUP_RULES: readonly GroupRule[] = [
  // 3 × 100 kg × 5
  {
    regex: /(?:nx|Sx?)Lx[nRTF]/y,
    readGroup: ([sets, , target]) => createScheme(sets.value, target),
  },
  // 3×5×140, or 140×5×3 as load, reps and sets
  {
    regex: /[nL]x[nR]x[nLS]/y,
    readGroup: ([first, target, last]) =>
      isLoad(first, MAX_WRITTEN_SET_COUNT)
        ? createScheme(last?.value, target, last?.kind !== 'S')
        : createScheme(first.value, target),
  },
  // 12 reps × 3, 45 s × 3, 10 × 3 sets, 12 reps for 3 sets
  {
    regex: /[RTF]x[nS]|nxS|[RT][,/]?S(?![x,/]?[nRTF])/y,
    readGroup: ([target, sets]) => createScheme(sets?.value, target),
  },
  // 3×8, 4 sets of 12, 3 × 12, 10, 8, and 100×5, 5, 4 as one set per rep count
  {
    regex: /(?:[nL]x|S[x,/]?)[nRTF](?:[,/][nRTF](?!x))*/y,
    readGroup: ([first, ...targets], maxSetCount) =>
      isLoad(first, maxSetCount)
        ? {
            ...createScheme(targets.length, targets[0]),
            unitlessLoad: first.kind === 'n' ? first : undefined,
          }
        : createScheme(first.value, targets[0]),
  },
  // 5 × 100 kg
  { regex: /[nR]xL/y, readGroup: ([target]) => createScheme(1, target) },
  // 12/10/8, unless a product follows directly, as it does a list of loads or a tempo
  {
    regex: /[nRT](?:[,/][nRTF](?!x))+(?!S|nx|[,/][nRTF](?!x))/y,
    isFirstOnly: true,
    readGroup: ([first, second, ...others]) =>
      others.length === 0 &&
      first.value <= MAX_SET_COUNT_IN_LIST &&
      first.value < (second?.value ?? 0)
        ? createScheme(first.value, second, true)
        : createScheme(others.length + 2, first, others.length === 0 && first.kind === 'n'),
  },
  // 4 12 as a table row without a header, or 12 10 8
  {
    regex: /n(?:[nRTF](?!x))+/y,
    isFirstOnly: true,
    readGroup: ([first, second, ...others]) =>
      others.length > 0 && first.value > Math.max(MAX_SET_COUNT_IN_LIST, second?.value ?? 0)
        ? createScheme(others.length + 2, first, true)
        : createScheme(isLoad(first, MAX_USUAL_SET_COUNT) ? 1 : first.value, second, true),
  },
  // 3 sets, 3×
  { regex: /S|nx/y, isFirstOnly: true, readGroup: ([sets]) => createScheme(sets.value) },
];

function readGroups(tokens: readonly Token[]): Scheme[] {
  const kinds = joinTokenKinds(tokens);
  const firstFactors = tokens.filter(
    (_, index) => kinds.startsWith('nx', index) && kinds[index - 1] !== 'x',
  );
  const isLoadList =
    firstFactors.length > 1 && firstFactors.some(({ value }) => value > MAX_USUAL_SET_COUNT);
  const maxSetCount = isLoadList ? MAX_SET_COUNT_IN_LIST : MAX_WRITTEN_SET_COUNT;

  const groups: Scheme[] = [];
  for (let index = 0; index < tokens.length;) {
    const rule = GROUP_RULES.find(({ regex, isFirstOnly }) => {
      regex.lastIndex = index;
      return !(isFirstOnly && groups.length > 0) && regex.test(kinds);
    });
    const endIndex = rule?.regex.lastIndex ?? index + 1;
    const [first, ...others] = tokens
      .slice(index, endIndex)
      .filter(({ kind }) => !'x,/'.includes(kind));
    if (rule && first) groups.push(rule.readGroup([first, ...others], maxSetCount));
    index = endIndex;
  }
  return groups;
}

/** Adds up the set groups in `tokens`, as in `3×5, 1×5+`. The first group gives the target. */
export function parseScheme(tokens: readonly Token[]): Scheme | null {
  const schemeTokens = tokens.filter(({ kind }) => kind !== 'A' && kind !== 'w');
  const groups = readGroups(schemeTokens);
  if (groups.length === 0) {
    const target = schemeTokens.find(({ kind }) => 'nRTF'.includes(kind));
    return target ? createScheme(null, target) : null;
  }
  const totalSetCount = groups.reduce((total, { setCount }) => total + (setCount ?? 0), 0);
  return {
    setCount: totalSetCount,
    unitlessLoad: totalSetCount === 1 ? groups[0]?.unitlessLoad : undefined,
    target: groups.find(({ target }) => target)?.target ?? null,
    isAmbiguous: groups.some(
      ({ setCount, isAmbiguous }) => isAmbiguous || (setCount ?? 0) > MAX_USUAL_SET_COUNT,
    ),
  };
}
