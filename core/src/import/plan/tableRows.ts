import { findLoadUnit } from './modifiers';
import { cleanLine, normalizeNotation } from './normalization';
import { joinNotes } from './notes';
import { parseScheme } from './scheme';
import { splitCells, type ColumnRole, type TableColumn, type TableHeader } from './tableHeaders';
import { joinTokenKinds, tokenizeLine } from './tokenizer';
import { findWeekLabel, listHeadingWeekNames } from './weeks';

const MODIFIER_ROLES: readonly ColumnRole[] = ['load', 'rpe', 'rir', 'rest'];
const NUMERIC_ROLES: readonly ColumnRole[] = [...MODIFIER_ROLES, 'number', 'sets', 'reps'];
const NOTE_ROLES: readonly ColumnRole[] = [...MODIFIER_ROLES, 'number', 'note', 'text'];
const BARE_NUMBERS = /^\+?\d[-\d.,/ ]*$/;

export interface TableRow {
  /** The exercise with its label, as an ordinary plan line starts. */
  nameText: string;
  /** The rest of such a line. `weekNames` is empty when the table has no weeks. */
  schemes: { text: string; weekNames: string[] }[];
  note: string;
  dayName?: string;
}

interface Cell extends TableColumn {
  text: string;
}

function formatScheme(setsText: string, repsText: string): string {
  if (!/\d/.test(setsText)) return repsText;
  return /^[\d -]+$/.test(setsText) ? `${setsText} sets ${repsText}` : `${setsText} ${repsText}`;
}

function formatBareLoad({ label, text }: Cell): string {
  const unit = /percent|intensity/i.test(label) ? '%' : findLoadUnit(label);
  // A spreadsheet stores 75% as 0.75.
  const isFraction = unit === '%' ? Number(text) <= 1.5 : !unit && /^0\.[3-9]/.test(text);
  return isFraction ? `${Math.round(Number(text) * 1000) / 10}%` : `load ${text}${unit ?? ''}`;
}

/** Returns the cell as a line would state it, or `undefined` unless it is a load, an effort or a rest time. */
function formatModifier(cell: Cell): string | undefined {
  const { role, label, text } = cell;
  if (!MODIFIER_ROLES.includes(role) || !/\d/.test(text)) return undefined;
  const isBare = BARE_NUMBERS.test(text);
  let modifier =
    /rpe|rir|rest/i.test(text) || findLoadUnit(text)
      ? text
      : `${role.length === 3 ? role.toUpperCase() : role} ${text}`;
  if (isBare && role === 'load')
    modifier = formatBareLoad({ ...cell, text: text.replace(/^(\d+),(\d\d?)$/, '$1.$2') });
  if (isBare && role === 'rest') modifier += /min|sec|\bs\b/i.exec(label)?.[0] ?? '';
  const kinds = joinTokenKinds(tokenizeLine(normalizeNotation(modifier)));
  return /^[AL](?:[AL]|[,/][nL])*$/.test(kinds) ? modifier : undefined;
}

/** A week's cell holds a whole scheme, or the load or reps that complete the row's other columns. */
function formatWeekScheme(cell: Cell, rowScheme: string): string {
  const scheme = parseScheme(tokenizeLine(normalizeNotation(rowScheme)));
  const cellText = normalizeNotation(cell.text);
  if (!scheme || /×|set/i.test(cellText)) return cell.text;
  const isLoad = scheme.target && BARE_NUMBERS.test(cellText);
  return `${rowScheme} ${isLoad ? formatBareLoad(cell) : cell.text}`;
}

function readCells(cells: readonly Cell[]): TableRow | undefined {
  const getText = (role: ColumnRole): string =>
    cells.find((cell) => cell.role === role)?.text ?? '';
  const rowScheme = getText('sets')
    ? formatScheme(getText('sets'), getText('reps'))
    : getText('scheme') || getText('reps').replace(/^\d+(?:-\d+)?$/, '$& reps');
  const weekCells = cells.filter(({ role }) => role === 'weekScheme');
  const weekText = getText('week');
  const schemes = weekCells.some(({ text }) => text)
    ? weekCells.map((cell) => {
        const weekLabel = findWeekLabel(cleanLine(cell.label));
        return {
          text: formatWeekScheme(cell, rowScheme),
          weekNames: weekLabel ? listHeadingWeekNames(weekLabel) : [],
        };
      })
    : [
        {
          text: rowScheme,
          weekNames: (findWeekLabel(weekText) ?? findWeekLabel(`Week ${weekText}`))?.names ?? [],
        },
      ];
  if (!/\p{L}{2}/u.test(getText('exercise')) || !schemes.some(({ text }) => text)) return undefined;

  const modifiers = cells.map(formatModifier);
  const notes = cells
    .filter(({ role, text }, index) => text && !modifiers[index] && NOTE_ROLES.includes(role))
    .map(({ role, label, text }) =>
      role === 'note' || !cleanLine(label) ? text : `${cleanLine(label)}: ${text}`,
    );
  const dayTexts = cells.filter(({ role, text }) => role === 'day' && text).map(({ text }) => text);
  return {
    nameText: [getText('index'), getText('exercise')].filter(Boolean).join(': '),
    schemes: schemes
      .filter(({ text }) => text)
      .map((scheme) => ({
        ...scheme,
        text: [scheme.text, ...modifiers].filter(Boolean).join(' '),
      })),
    note: joinNotes(notes),
    dayName: dayTexts.join(': ').replace(/^\d+(?=:|$)/, 'Day $&') || undefined,
  };
}

/** Unlike a line's bullet, a cell's leading sign is part of its value. */
function cleanCell(text: string, role: ColumnRole): string {
  if (role === 'sets' && /^[☐□]$/.test(text)) return '1';
  return (/^\+(?=\d)|^-(?=\d+%)/.exec(text)?.[0] ?? '') + cleanLine(text);
}

function readDelimitedRow(
  texts: readonly string[],
  columns: readonly TableColumn[],
): TableRow | undefined {
  const cells = columns.map((column, index) => ({
    ...column,
    text: cleanCell(texts[index] ?? '', column.role),
  }));
  // Recognised rows omit their empty cells, which shifts the cells after them.
  const hasTarget = cells.some(({ role, text }) => text && /cheme|reps/.test(role));
  return texts.length >= columns.length || hasTarget ? readCells(cells) : undefined;
}

/** Assigns the row's numbers to the numeric columns in order, or its schemes to the weeks. */
function readSpacedRow(line: string, columns: readonly TableColumn[]): TableRow | undefined {
  const cleanText = cleanLine(line);
  const labelPattern =
    columns[0]?.role === 'index' ? /^[a-z]?\d+[a-z]?\W+/i : /^(?:[a-z]\d\W+|\d+[a-z]?[.)] )/i;
  const label = labelPattern.exec(cleanText)?.[0] ?? '';
  const text = normalizeNotation(cleanText.slice(label.length));
  const tokens = tokenizeLine(text);
  // In `Smith 45 row 3 8` the first number is part of the name.
  const nameTokenCount = /^w+nw+(?=[nS][nRTF])/.exec(joinTokenKinds(tokens))?.[0].length;
  const values = tokens.slice(nameTokenCount).filter(({ kind }) => 'nSRTLF'.includes(kind));
  const firstWord = tokens.find(({ kind }) => kind === 'w');
  if (!firstWord || values.length < 2) return undefined;
  const nameEndIndex = values.find(
    ({ startIndex }) => startIndex > firstWord.startIndex,
  )?.startIndex;
  const readValues = (valueColumns: readonly TableColumn[], texts: readonly string[], note = '') =>
    readCells([
      {
        role: 'exercise',
        label: '',
        text: label + text.slice(firstWord.startIndex, nameEndIndex).trim(),
      },
      ...valueColumns.map((column, index) => ({ ...column, text: texts[index] ?? '' })),
      { role: 'note', label: '', text: note },
    ]);

  const weekColumns = columns.filter(({ role }) => role === 'weekScheme');
  const weekTexts = text.slice(nameEndIndex).split(/(?<!@) (?=\d+[×/])/);
  if (weekColumns.length === weekTexts.length) return readValues(weekColumns, weekTexts);
  if (tokens.some(({ kind }) => kind === 'x')) return undefined;

  const numericColumns = columns.filter(({ role }) => NUMERIC_ROLES.includes(role));
  const isTarget = ({ role }: TableColumn): boolean => role === 'sets' || role === 'reps';
  const hasAllValues = values.length > numericColumns.findLastIndex(isTarget);
  const valueColumns = hasAllValues ? numericColumns : numericColumns.filter(isTarget);
  const lastValue = values.slice(0, valueColumns.length).at(-1);
  return readValues(
    valueColumns,
    values.map((value) => value.text),
    nameEndIndex === undefined ? '' : cleanLine(text.slice(lastValue?.endIndex)),
  );
}

/** Returns `undefined` for a line that is not a row of the table. */
export function parseTableRow(
  line: string,
  { columns, delimiter }: TableHeader,
): TableRow | undefined {
  const texts = delimiter ? splitCells(line, delimiter) : [];
  return (
    (texts.length > 1 ? readDelimitedRow(texts, columns) : undefined) ??
    readSpacedRow(line, columns)
  );
}
