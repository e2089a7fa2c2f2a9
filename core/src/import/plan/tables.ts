import { findHeadingKind } from './headings';
import { cleanLine, normalizeNotation } from './normalization';
import { joinTokenKinds, tokenizeLine, type Token } from './tokenizer';

/** `number` is a numeric column that a split does not store, and `text` a textual one. */
type ColumnRole = 'scheme' | 'number' | 'sets' | 'reps' | 'exercise' | 'day' | 'index' | 'text';

const COLUMN_PATTERNS: readonly (readonly [ColumnRole, string])[] = [
  [
    'scheme',
    String.raw`(?:sets?|s[eé]ries) ?(?:[x×/&]|and) ?reps?|(?:week|wk) ?\d+|scheme|prescription|volume`,
  ],
  [
    'number',
    String.raw`warm[- ]?up sets|weight|load|kg|lbs?|rest(?: time| period)?|rpe|rir|tempo|intensity|% ?(?:1rm|tm)?|peso|gewicht`,
  ],
  ['sets', String.raw`(?:(?:work(?:ing)?|target|# of|no\.? of) )?sets?|s[eé]ries|sätze`],
  [
    'reps',
    String.raw`(?:target )?(?:repetitions|repeticiones|reps?)(?: range| goal| target| ?/ ?(?:time|duration))?|wdh|wiederholungen`,
  ],
  [
    'exercise',
    String.raw`(?:exercises?|movements?|lifts?)(?: name)?|name|ejercicio|übung|exercice`,
  ],
  ['day', 'day|workout|session'],
  ['index', String.raw`#|no|order`],
  ['text', String.raw`notes?|comments?|cues?|muscles?(?: group)?|body ?part|equipment|video|done`],
];
const COLUMN_NAME = new RegExp(
  `(?:${COLUMN_PATTERNS.map(([, pattern]) => `(${pattern})`).join('|')})(?![a-z])`,
  'gi',
);
const CELL_DELIMITER = /[\t|]/;

export interface TableHeader {
  roles: ColumnRole[];
  /** `undefined` when only spaces separate the columns. */
  delimiter: string | undefined;
}

function findColumnRoles(text: string): ColumnRole[] {
  return [...text.matchAll(COLUMN_NAME)].flatMap(
    (match) => COLUMN_PATTERNS.find((_, index) => match[index + 1])?.[0] ?? [],
  );
}

function splitCells(line: string, delimiter: string | RegExp): string[] {
  return line
    .replace(/^ *\||\| *$/g, '')
    .replace(
      /(^|[,;\t])"([^"]*)"/g,
      (_, prefix: string, cell: string) => prefix + cell.replace(/[,;]/g, ' '),
    )
    .split(delimiter)
    .map((cell) => cell.trim());
}

export function parseTableHeader(line: string): TableHeader | undefined {
  const text = line.normalize('NFKC').replace(/\([^)]*\)/g, '');
  const delimiter = CELL_DELIMITER.exec(text)?.[0] ?? /[;,]/.exec(text)?.[0];
  const otherText = text.replace(COLUMN_NAME, '');
  // Delimiters show where a column with an unknown name is; spaces do not.
  if ((delimiter ? /\d/ : /[\p{L}\d]/u).test(otherText)) return undefined;
  const roles = delimiter
    ? splitCells(text, delimiter).map((cell) => findColumnRoles(cell)[0] ?? 'text')
    : findColumnRoles(text);
  // Without another name column, "Workout" holds the exercises.
  if (!roles.includes('exercise') && /workout/i.test(text) && roles.includes('day')) {
    roles[roles.lastIndexOf('day')] = 'exercise';
  }
  const hasScheme = roles.includes('scheme') || (roles.includes('sets') && roles.includes('reps'));
  return hasScheme && roles.length > 1 ? { roles, delimiter } : undefined;
}

function formatScheme(setsText: string, repsText: string): string {
  if (!/\d/.test(setsText)) return repsText;
  return /^[\d -]+$/.test(setsText) ? `${setsText} sets ${repsText}` : `${setsText} ${repsText}`;
}

export interface TableRow {
  /** The row as an ordinary plan line. */
  text: string;
  dayName?: string;
}

function readDelimitedRow(
  cells: readonly string[],
  roles: readonly ColumnRole[],
): TableRow | undefined {
  const getCell = (role: ColumnRole): string => cleanLine(cells[roles.indexOf(role)] ?? '');
  const scheme = getCell('sets')
    ? formatScheme(getCell('sets'), getCell('reps'))
    : getCell('scheme') || getCell('reps');
  // Recognised rows omit their empty cells, which shifts the cells after them.
  const isComplete = cells.length >= roles.length || Boolean(getCell('scheme') || getCell('reps'));
  if (!isComplete || !/\p{L}{2}/u.test(getCell('exercise')) || !scheme) return undefined;
  const label = getCell('index') && `${getCell('index')}: `;
  return {
    text: `${label}${getCell('exercise')}: ${scheme}`,
    dayName: getCell('day') || undefined,
  };
}

/** Assigns the row's numbers to the numeric columns in order. */
function readSpacedRow(line: string, roles: readonly ColumnRole[]): TableRow | undefined {
  const cleanText = cleanLine(line);
  const label =
    (roles[0] === 'index' ? /^[a-z]?\d+[a-z]?\W+/i : /^(?:[a-z]\d\W+|\d+[a-z]?[.)] )/i).exec(
      cleanText,
    )?.[0] ?? '';
  const text = normalizeNotation(cleanText.slice(label.length));
  const tokens = tokenizeLine(text);
  // In `Smith 45 row 3 8` the first number is part of the name.
  const nameTokenCount = /^w+nw+(?=[nS][nRTF])/.exec(joinTokenKinds(tokens))?.[0].length;
  const values = tokens.slice(nameTokenCount).filter(({ kind }) => 'nSRTLF'.includes(kind));
  const firstWord = tokens.find(({ kind }) => kind === 'w');
  if (!firstWord || values.length < 2 || tokens.some(({ kind }) => kind === 'x')) return undefined;

  const numericRoles = roles.filter((role) => ['number', 'sets', 'reps'].includes(role));
  const hasAllValues =
    values.length > Math.max(numericRoles.indexOf('sets'), numericRoles.indexOf('reps'));
  const valueRoles = hasAllValues ? numericRoles : numericRoles.filter((role) => role !== 'number');
  const getText = (token?: Token): string =>
    token ? text.slice(token.startIndex, token.endIndex) : '';
  const scheme = formatScheme(
    getText(values[valueRoles.indexOf('sets')]),
    getText(values[valueRoles.indexOf('reps')]),
  );
  const nameEndIndex = values.find(
    ({ startIndex }) => startIndex > firstWord.startIndex,
  )?.startIndex;
  return scheme
    ? { text: `${label}${text.slice(firstWord.startIndex, nameEndIndex).trim()}: ${scheme}` }
    : undefined;
}

/** Returns `undefined` for a line that is not a row of the table. */
export function parseTableRow(
  line: string,
  { roles, delimiter }: TableHeader,
): TableRow | undefined {
  const cells = delimiter ? splitCells(line, delimiter) : [];
  return (
    (cells.length > 1 ? readDelimitedRow(cells, roles) : undefined) ?? readSpacedRow(line, roles)
  );
}

/** Returns the index of each day's first cell when `line` is a row of several day headings. */
function findDayColumns(line: string): number[] | undefined {
  if (!CELL_DELIMITER.test(line)) return undefined;
  const cells = splitCells(line, CELL_DELIMITER);
  const cellIndexes = cells.flatMap((cell, index) => (cell ? [index] : []));
  const kinds = cellIndexes.map((index) =>
    findHeadingKind(normalizeNotation(cleanLine(cells[index] ?? ''))),
  );
  // `Monday | Push` is one heading.
  const isUniform = new Set(kinds.map((kind) => kind === 'numberedDay')).size === 1;
  return kinds.length > 1 && isUniform && kinds.every(Boolean) ? cellIndexes : undefined;
}

export interface SourceLine {
  text: string;
  /** The index in the parser's input. */
  lineIndex: number;
}

/** Rewrites each table that has one day per column as those days in sequence. */
export function unstackDayColumns(lines: readonly SourceLine[]): SourceLine[] {
  const blocks: { cellIndexes: number[] | undefined; rows: SourceLine[] }[] = [];
  for (const [index, line] of lines.entries()) {
    const cellIndexes = CELL_DELIMITER.test(lines[index + 1]?.text ?? '')
      ? findDayColumns(line.text)
      : undefined;
    const lastBlock = blocks.at(-1);
    const continuesTable =
      lastBlock?.cellIndexes &&
      !cellIndexes &&
      (CELL_DELIMITER.test(line.text) ||
        (line.text.trim() && !findHeadingKind(cleanLine(line.text))));
    if (continuesTable) lastBlock.rows.push(line);
    else blocks.push({ cellIndexes, rows: [line] });
  }
  return blocks.flatMap(
    ({ cellIndexes, rows }) =>
      cellIndexes?.flatMap((cellIndex, dayIndex) =>
        rows.map(({ text, lineIndex }) => ({
          lineIndex,
          text: splitCells(text, CELL_DELIMITER)
            .slice(dayIndex === 0 ? 0 : cellIndex, cellIndexes[dayIndex + 1])
            .join('\t'),
        })),
      ) ?? rows,
  );
}
