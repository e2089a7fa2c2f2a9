/**
 * A token's kind is one character, so that a sequence of tokens can be matched as a string:
 *
 * - `n` a bare number, `S` a set count, `R` a rep count, `T` a time in seconds, `L` a load
 * - `F` a target that is not a rep count or time, such as AMRAP or a distance
 * - `A` an annotation that does not affect the target, such as RPE, rest, tempo or "each side"
 * - `w` a word, `x` the product sign, `,` and `/` separators, `+` a superset operator
 */
type TokenKind = 'n' | 'S' | 'R' | 'T' | 'L' | 'F' | 'A' | 'w' | 'x' | ',' | '/' | '+';

/** Refines an `A` or `F` token. `at` is a load or an RPE, and a base is what a percentage refers to. */
type TokenRole = 'rest' | 'effort' | 'at' | 'trainingMaxBase' | 'topSetBase' | 'distance';

export interface Token {
  kind: TokenKind;
  role: TokenRole | undefined;
  text: string;
  startIndex: number;
  endIndex: number;
  /** The number, or the lower bound of a range; 0 for a token without a number. */
  value: number;
  maxValue: number | null;
}

const NUMBER = String.raw`\d+(?:\.\d+|,\d{1,2}(?= ?(?:kg|lb)))?`;
const RANGE = String.raw`${NUMBER}(?: ?(?:-|~|to) ?${NUMBER})?`;
/** A spaced dash before a load or a long time separates two fields: `3×8 - 60 kg`. */
const UNSPACED_RANGE = String.raw`${NUMBER}(?:(?:-|~| to )${NUMBER})?`;
const TIME_RANGE = String.raw`(?:[2-9]\d - \d\d|${UNSPACED_RANGE})`;
const WORD_END = String.raw`(?!\p{L})`;
const SECONDS = String.raw`(?:seconds?|secs?|seg|sek|s|"|”|′′)${WORD_END}`;
const MINUTES = String.raw`(?:minut[eo]s?|mins?|'|’|′)${WORD_END}`;
const LOAD_UNIT = String.raw`(?:kgs?|kilos?|lbs?|pounds?|plates|%|(?<! )#)${WORD_END}`;
/** In `1×5 top set` the 5 is not a set count. */
const SETS = String.raw`(?:(?<!×\d+ )(?:work(?:ing)?|hard|heavy|light|easy|slow|controlled|total|straight|top|back-?off) )?(?:sets?|rounds?|s[eé]ries?|sätze|satz)${WORD_END}`;
const REPS = String.raw`(?:total )?(?:r[eé]ps?|r[eé]p[eé]titions?|repeticiones|repetições|ripetizioni|wdh|wiederholungen)${WORD_END}`;
const SIDE = String.raw`(?:side|leg|arm|hand|way|direction)\b`;
const CLOCK = String.raw`\d*:[0-5]\d(?![\d×])`;
const REST_TIME = String.raw`(?:${CLOCK}|${RANGE} ?(?:${SECONDS}|${MINUTES}|m\b))`;
const REST = String.raw`(?:rest(?![- ]pause)|descanso|repos|recupero|satzpause)`;
const BETWEEN_SETS = String.raw`(?: between sets)?`;
const PERIOD = String.raw`(?:week|wk|session|workout|cycle)\b`;
const NO_VALUE_AFTER = String.raw`\b(?!:? ?\d)`;

type TokenRule = readonly [
  kind: TokenKind,
  pattern: string,
  options?: { role?: TokenRole; multiplier?: number },
];

/** The first rule that matches at an index applies. Any other character is skipped. */
const TOKEN_RULES: readonly TokenRule[] = [
  // A date, a number in the thousands, or the number of a label.
  [
    'w',
    String.raw`\d{4}-\d\d-\d\d|(?<=, )20[2-4]\d\b|\d\d?,\d00(?:-\d\d?,\d00)?\b(?! ?(?:×|${LOAD_UNIT}))|(?:zone|exercise|level) \d\b(?! ?×| ${SETS})`,
  ],
  [
    'A',
    String.raw`${REST}(?: for| time)?:? ?~?(?:${REST_TIME}|${RANGE}(?![\d×]))${BETWEEN_SETS}|(?!${NUMBER} - )${REST_TIME} (?:of )?${REST}${NO_VALUE_AFTER}${BETWEEN_SETS}`,
    { role: 'rest' },
  ],
  [
    'A',
    String.raw`(?:@ ?)?(?:(?:rpe|rir):? ?[~@]?${RANGE}|(?<!×)${UNSPACED_RANGE} ?(?:rpe|rir)${NO_VALUE_AFTER})`,
    { role: 'effort' },
  ],
  ['A', String.raw`tempo:? ?\d[-\d×x:./]{2,}|\d[-\d×x:./]{2,} tempo${NO_VALUE_AFTER}(?! \p{L})`],
  ['A', String.raw`(?:of )?(?:your )?(?:tm|training max)\b`, { role: 'trainingMaxBase' }],
  [
    'A',
    String.raw`(?<=% ?)(?:off?|from) (?:the |your )?top(?: set| single| weight)?\b`,
    { role: 'topSetBase' },
  ],
  ['A', String.raw`(?:of )?(?:your )?(?:\d+ ?rm|(?<=% ?(?:of )?(?:your )?)max)\b`],
  ['w', String.raw`\+?${UNSPACED_RANGE} ?${LOAD_UNIT} ?(?:/ ?|(?:per|each|every|a) )${PERIOD}`],
  ['A', String.raw`(?:/|(?:each|per|ea\.?) )${SIDE}|/ ${SIDE}(?! \p{L})|(?:each|ea|e/s)\b`],
  [
    'A',
    String.raw`(?:@|at\b) ?~?${UNSPACED_RANGE}(?!\.?\d| ?×| ?(?:mph|kph|km|rpm|bpm|rm|${SECONDS}|${MINUTES})|[:°])(?: ?${LOAD_UNIT})?`,
    { role: 'at' },
  ],
  [
    'w',
    String.raw`\d+(?:-\d+)?(?:°|[- ]?(?:deg(?:rees?)?|ct|count|inch|board|way)\b)|1(?:[- ]arm|-leg)\b|(?<!×)21'?s\b|^90[-/]90\b`,
  ],
  [
    'L',
    String.raw`(?:weight|load):? ?\+?${UNSPACED_RANGE}(?!\.?\d| ?×| ?${SETS}| ?${REPS})(?: ?${LOAD_UNIT})?`,
  ],
  ['L', String.raw`\+?${UNSPACED_RANGE} ?${LOAD_UNIT}|(?<![\d%])-[12]?\d(?:\.\d)?%|bwt?(?=×)`],
  ['S', String.raw`${RANGE} ?${SETS}|sets ?[:=]? ?${RANGE}(?![\d×])`],
  ['R', String.raw`${RANGE}\+? ?${REPS}|reps ?[:=]? ?${RANGE}(?![\d×])`],
  ['T', String.raw`${TIME_RANGE} ?${SECONDS}|(?=\d)${CLOCK}`],
  ['T', String.raw`${TIME_RANGE} ?${MINUTES}`, { multiplier: 60 }],
  [
    'F',
    String.raw`${UNSPACED_RANGE} ?(?:k|k?m|met(?:er|re)s?|yds?|yards?|ft|feet|mi|miles?)\b(?!/h)`,
    { role: 'distance' },
  ],
  ['F', String.raw`${UNSPACED_RANGE} ?cals?\b`],
  [
    'F',
    String.raw`(?:amrap|amap|max(?: reps| time| hold)?(?! effort)|(?:(?:to|until|till?) )?fail(?:ure)?|f)${WORD_END}`,
  ],
  [
    'n',
    String.raw`${NUMBER}(?:(?:(?:-|~| to )\d+| ?- ?\d+(?!×))(?!\.?\d| ?(?:${LOAD_UNIT}|${SECONDS}|${MINUTES})))?(?:\+(?!\d))?`,
  ],
  ['x', '×'],
  ['+', String.raw`\+|(?:ss|s/s|super ?set(?:ted)?)\b(?: with\b| w/)?`],
  [',', String.raw`[,;&•·→>]|(?:and|then|followed by)\b`],
  ['/', '/'],
  ['w', String.raw`\p{L}[\p{L}\p{M}'’]*`],
];

const COMPILED_RULES = TOKEN_RULES.map(([kind, pattern, { role, multiplier = 1 } = {}]) => ({
  kind,
  role,
  multiplier,
  regex: new RegExp(pattern, 'iuy'),
}));

function parseBounds(text: string, multiplier: number): Pick<Token, 'value' | 'maxValue'> {
  const [first = 0, second = 0] = (text.replace(',', '.').match(/\d+(?:\.\d+)?/g) ?? []).map(
    Number,
  );
  if (/\d:\d/.test(text)) return { value: first * 60 + second, maxValue: null };
  return { value: first * multiplier, maxValue: second > first ? second * multiplier : null };
}

function readToken(text: string, startIndex: number): Token | undefined {
  for (const { kind, role, regex, multiplier } of COMPILED_RULES) {
    regex.lastIndex = startIndex;
    const match = regex.exec(text);
    if (match) {
      return {
        kind,
        role,
        text: match[0],
        startIndex,
        endIndex: regex.lastIndex,
        ...parseBounds(match[0], multiplier),
      };
    }
  }
  return undefined;
}

/** Splits a line in the notation of `normalizeNotation` into tokens. */
export function tokenizeLine(text: string): Token[] {
  const tokens: Token[] = [];
  for (let index = 0; index < text.length;) {
    const token = text[index] === ' ' ? undefined : readToken(text, index);
    if (token) tokens.push(token);
    index = Math.max(index + 1, token?.endIndex ?? 0);
  }
  return tokens;
}

export function joinTokenKinds(tokens: readonly Token[]): string {
  return tokens.map(({ kind }) => kind).join('');
}
