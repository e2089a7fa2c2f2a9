import type { ColumnRole } from '../../models/importOptions';
import type { HistorySource } from '../../models/imports';
import { MAX_IMPORT_COLUMNS } from '../../models/limits';
import type { Task } from '../tasks';
import { detectColumns, listSamples, type HistoryColumn } from './columns';
import { convertAlphaProgression } from './converters/alphaProgression';
import type { ConvertedTable } from './converters/convertedTable';
import { convertGrid } from './converters/grid';
import { convertJefit } from './converters/jefit';
import { DELIMITERS, guessDelimiter, splitLine, splitRows, type TableRow } from './csv';
import { isDateText } from './dates';
import { getLabelKey, matchLabel } from './labels';
import { joinSplitName, joinSplitNote, removeTrailingCells } from './repairs';
import { findStrongLabels, identifySource } from './sources';

/** A spreadsheet may put a title and blank rows above the header. */
const HEADER_SEARCH_LENGTH = 10_000;
const MAX_HEADER_LINE_NUMBER = 50;
/** A header has a label from each of these lists. */
const HEADER_ROLES: readonly (readonly ColumnRole[])[] = [
  ['startedAt', 'startTime'],
  ['exerciseName'],
  ['reps', 'weight', 'setDuration', 'distance'],
];

export interface HistoryTable {
  source: HistorySource;
  columns: HistoryColumn[];
  rows: TableRow[];
}

interface Header {
  lineIndex: number;
  delimiter: string;
  /** The English labels of a translated header. */
  knownLabels?: string[];
}

function findHeader(lines: readonly string[]): Header | undefined {
  for (const [lineIndex, line] of lines.entries()) {
    for (const delimiter of DELIMITERS.filter((candidate) => line.includes(candidate))) {
      const cells = splitLine(line, delimiter);
      // JEFIT's sections have labels of a history too.
      if (cells.some((cell) => cell.trim().toLowerCase() === 'belongsys')) return undefined;
      const knownLabels = findStrongLabels(cells, splitLine(lines[lineIndex + 1] ?? '', delimiter));
      const roles = cells.map((cell) => matchLabel(cell)?.role);
      const isHeader = HEADER_ROLES.every((options) =>
        options.some((role) => roles.includes(role)),
      );
      if (knownLabels || isHeader) return { lineIndex, delimiter, knownLabels };
    }
  }
  return undefined;
}

function buildConvertedTable({
  source,
  labels,
  rows: convertedRows,
}: ConvertedTable): HistoryTable {
  const roles = Object.keys(labels) as ColumnRole[];
  const rows = convertedRows.map(({ lineNumber, cells }) => ({
    lineNumber,
    cells: roles.map((role) => cells[role] ?? ''),
    defect: null,
  }));
  const columns = roles.map((role, index) => ({
    label: labels[role] ?? '',
    role,
    unit: undefined,
    samples: listSamples(rows, index),
  }));
  return { source, columns, rows };
}

function buildTable(
  labels: readonly string[],
  bodyRows: readonly TableRow[],
  knownLabels = labels,
): HistoryTable {
  const labelIndex = labels.findIndex((label) => label.trim());
  const firstLabel = labels[labelIndex]?.trim();
  const isRepeatedHeader = ({ cells }: TableRow): boolean =>
    labelIndex >= 0 &&
    cells[labelIndex]?.trim() === firstLabel &&
    cells.every((cell, index) => cell.trim() === (labels[index]?.trim() ?? ''));
  const rows = bodyRows.filter((row) => !isRepeatedHeader(row));
  const definition = identifySource(knownLabels);
  const columns = detectColumns(labels.slice(0, MAX_IMPORT_COLUMNS), knownLabels, rows, definition);
  const roles = columns.map(({ role }) => role);
  const fallbackIndexes = Object.entries(definition.fallbackLabels ?? {}).map((pair) =>
    pair.map((label) => knownLabels.map(getLabelKey).indexOf(getLabelKey(label))),
  );
  for (const row of rows) {
    for (const [index = -1, fallbackIndex = -1] of fallbackIndexes) {
      if (row.cells[index]?.trim() === '') row.cells[index] = row.cells[fallbackIndex] ?? '';
    }
    if (definition.hasUnquotedNames) joinSplitName(row.cells, roles);
    removeTrailingCells(row.cells, roles);
    joinSplitNote(row.cells, roles);
    if (row.cells.length > labels.length) row.defect ??= 'cell_count';
  }
  return { source: definition.source, columns, rows };
}

/** Takes the first row that is about as full as any other for the header, unless it holds a date. */
function buildUnknownTable(rows: readonly TableRow[]): HistoryTable {
  const firstRows = rows.slice(0, MAX_HEADER_LINE_NUMBER);
  const counts = firstRows.map(({ cells }) => cells.filter((cell) => cell.trim()).length);
  const headerIndex = Math.max(
    0,
    counts.findIndex((count) => count * 3 >= Math.max(...counts) * 2),
  );
  const cells = rows[headerIndex]?.cells ?? [];
  if (!cells.some(isDateText)) return buildTable(cells, rows.slice(headerIndex + 1));
  const columnCount = Math.max(...firstRows.map((row) => row.cells.length));
  return buildTable(Array<string>(columnCount).fill(''), rows.slice(headerIndex));
}

/** Splits `text` into rows and detects the role of each column. Throws `ImportFileError` past a limit. */
export function* readHistoryTable(text: string): Task<HistoryTable> {
  const lines = (
    text.slice(0, HEADER_SEARCH_LENGTH).match(/[^\r\n]*(?:\r{0,2}\n|\r|$)/g) ?? []
  ).slice(0, MAX_HEADER_LINE_NUMBER);
  const header = findHeader(lines);
  const { lineIndex, delimiter } = header ?? { lineIndex: 0, delimiter: guessDelimiter(lines) };
  const newline = lines[lineIndex]?.endsWith('\r') ? '\r' : '\n';
  const offset = lines.slice(0, lineIndex).join('').length;
  const rows = yield* splitRows(text.slice(offset), { delimiter, newline }, lineIndex + 1);
  if (header) return buildTable(rows[0]?.cells ?? [], rows.slice(1), header.knownLabels);
  const convertedTable = convertJefit(rows) ?? convertAlphaProgression(rows) ?? convertGrid(rows);
  return convertedTable ? buildConvertedTable(convertedTable) : buildUnknownTable(rows);
}

/** Returns the distinct texts of the columns that have one of `roles`. */
export function listColumnTexts(
  { columns, rows }: HistoryTable,
  roles: readonly ColumnRole[],
): string[] {
  const texts = new Set<string>();
  for (const [index, { role }] of columns.entries()) {
    if (!role || !roles.includes(role)) continue;
    for (const { cells, defect } of rows) {
      if (!defect) texts.add(cells[index] ?? '');
    }
  }
  return [...texts];
}
