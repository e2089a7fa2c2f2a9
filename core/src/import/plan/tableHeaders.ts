import { WEEK_WORD_PATTERN } from './headings';

/** `number` is a numeric column that has no field in a split, and `text` a textual one. */
export type ColumnRole =
  | 'weekScheme'
  | 'scheme'
  | 'load'
  | 'rest'
  | 'rpe'
  | 'rir'
  | 'number'
  | 'sets'
  | 'reps'
  | 'exercise'
  | 'week'
  | 'day'
  | 'index'
  | 'note'
  | 'text';

const SETS = 'sets?|s[eé]ries?|sätze';
const REPS = 'r[eé]p[eé]titions|repeticiones|repetições|ripetizioni|r[eé]ps?|wdh|wiederholungen';

const COLUMN_PATTERNS: readonly (readonly [ColumnRole, string])[] = [
  ['weekScheme', String.raw`(?:${WEEK_WORD_PATTERN}|w) ?\d+(?: ?[-–] ?\d+)?`],
  ['scheme', String.raw`(?:${SETS}) ?(?:[x×/&]|and) ?(?:${REPS})|scheme|prescription|volume`],
  ['number', 'warm[- ]?up sets|tempo'],
  [
    'load',
    String.raw`weight|load|kg|lbs?|intensity|percent(?:age)?|% ?(?:of )?(?:1 ?rm|tm)?|peso|carga|gewicht|poids|charge`,
  ],
  ['rest', 'rest(?: time| period)?|descanso|repos|recupero|pause'],
  ['rpe', 'rpe'],
  ['rir', 'rir'],
  ['sets', String.raw`(?:(?:work(?:ing)?|target|# of|no\.? of) )?(?:${SETS})`],
  ['reps', String.raw`(?:target )?(?:${REPS})(?: range| goal| target| ?/ ?(?:time|duration))?`],
  [
    'exercise',
    '(?:exercises?|movements?|lifts?)(?: name)?|name|ejercicios?|exerc[ií]cios?|esercizio?|übung(?:en)?|exercices?',
  ],
  ['week', WEEK_WORD_PATTERN],
  ['day', 'day|workout|session|d[ií]a|tag|jour|treino|giorno'],
  ['index', '#|no|order'],
  ['note', 'notes?|notas?|comments?|cues?'],
  ['text', 'muscles?(?: group)?|body ?part|equipment|video|done'],
];
const COLUMN_NAME = new RegExp(
  `(?<![a-z])(?:${COLUMN_PATTERNS.map(([, pattern]) => `(${pattern})`).join('|')})(?![a-z])`,
  'gi',
);
export const CELL_DELIMITER = /[\t|]/;
const MAX_LABEL_WORD_COUNT = 5;
const COLUMN_GAP = / {2,}/;

export interface TableColumn {
  role: ColumnRole;
  label: string;
}

export interface TableHeader {
  columns: TableColumn[];
  /** `undefined` when only single spaces separate the columns. */
  delimiter: string | RegExp | undefined;
}

const removeBrackets = (text: string): string => text.replace(/\([^)]*\)/g, '');

function findColumns(text: string): TableColumn[] {
  return [...removeBrackets(text).matchAll(COLUMN_NAME)].flatMap((match) => {
    const [role] = COLUMN_PATTERNS.find((_, index) => match[index + 1]) ?? [];
    return role ? { role, label: match[0] } : [];
  });
}

export function splitCells(line: string, delimiter: string | RegExp): string[] {
  const quotedCells: string[] = [];
  return line
    .replace(/^ *\|?|\| *$/g, '')
    .replace(
      /(?<=^|[,;\t])"((?:[^"]|"")*)"/g,
      (_, cell: string) => `\0${quotedCells.push(cell) - 1}\0`,
    )
    .split(delimiter)
    .map((cell) =>
      cell
        .replace(
          /\0(\d+)\0/g,
          (_, index: string) => quotedCells[Number(index)]?.replaceAll('""', '"') ?? '',
        )
        .trim(),
    );
}

/** Whether `text` is a header cell on a line of its own, as text recognition can return it. */
export function isColumnName(text: string): boolean {
  return findColumns(text).length > 0 && !/[\p{L}\d]/u.test(text.replace(COLUMN_NAME, ''));
}

export function parseTableHeader(line: string): TableHeader | undefined {
  const text = line.normalize('NFKC');
  const labelText = removeBrackets(text);
  const otherText = labelText.replace(COLUMN_NAME, '');
  const delimiter =
    CELL_DELIMITER.exec(labelText)?.[0] ??
    /[;,]/.exec(labelText)?.[0] ??
    (text.trim().split(COLUMN_GAP).length > 2 ? COLUMN_GAP : undefined);
  // Delimiters show where a column with an unknown name is; single spaces do not.
  if ((delimiter ? /\d/ : /[\p{L}\d]/u).test(otherText)) return undefined;
  const columns = delimiter
    ? splitCells(text, delimiter).map((label): TableColumn => ({
        role: findColumns(label)[0]?.role ?? 'text',
        label,
      }))
    : findColumns(text);
  const findColumn = (role: ColumnRole) => columns.findLast((column) => column.role === role);
  const hasScheme =
    findColumn('scheme') ??
    findColumn('weekScheme') ??
    ((findColumn('sets') ?? findColumn('exercise')) && findColumn('reps'));
  const labelCount = columns.filter(({ label }) => label).length;
  const isSentence = columns.some(
    ({ label }) => removeBrackets(label).split(' ').length > MAX_LABEL_WORD_COUNT,
  );
  if (!hasScheme || labelCount < 2 || isSentence) return undefined;
  if (!findColumn('exercise')) {
    // `Week 1, Monday` is a heading.
    if (
      columns.filter(({ role }) => /cheme|sets/.test(role)).length === 1 &&
      findColumn('weekScheme')
    )
      return undefined;
    // Without a name column, "Workout" or an unknown column holds the exercises.
    const nameColumn =
      (/workout/i.test(text) && findColumn('day')) || columns.find(({ role }) => role === 'text');
    if (nameColumn) nameColumn.role = 'exercise';
    else if (columns[0]?.role === 'weekScheme') columns.unshift({ role: 'exercise', label: '' });
  }
  return { columns, delimiter };
}
