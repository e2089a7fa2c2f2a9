import Papa from 'papaparse';
import { recognizeLayout, recognizeTranslatedLayout, type Column, type Layout } from './columns';
import { repairRow } from './repairs';

const DELIMITERS = [',', ';', '\t', '|'];
/** A spreadsheet may put a title and blank rows above the header. */
const HEADER_SEARCH_LENGTH = 10_000;
const MAX_HEADER_LINE_NUMBER = 50;

export interface TableRow {
  /** The line on which the row starts; a quoted cell can span several. */
  lineNumber: number;
  cells: string[];
  defect: 'cell_count' | 'unclosed_quote' | null;
}

export interface HistoryTable extends Layout {
  rows: TableRow[];
}

interface Header {
  layout: Layout;
  delimiter: string;
  /** `\n` also splits CRLF and mixed line ends, leaving the CR as trailing space. */
  newline: '\r' | '\n';
  lineNumber: number;
  offset: number;
}

function splitLine(line: string, delimiter: string): string[] {
  return Papa.parse<string[]>(line.trimEnd(), { delimiter }).data[0] ?? [];
}

function findHeader(text: string): Header | null {
  const lines = text.slice(0, HEADER_SEARCH_LENGTH).match(/[^\r\n]*(?:\r*\n|\r|$)/g) ?? [];
  let offset = 0;
  for (const [index, line] of lines.slice(0, MAX_HEADER_LINE_NUMBER).entries()) {
    for (const delimiter of DELIMITERS) {
      const cells = splitLine(line, delimiter);
      const layout =
        recognizeLayout(cells) ??
        recognizeTranslatedLayout(cells, splitLine(lines[index + 1] ?? '', delimiter));
      const newline = line.endsWith('\r') ? '\r' : '\n';
      if (layout) return { layout, delimiter, newline, lineNumber: index + 1, offset };
    }
    offset += line.length;
  }
  return null;
}

function countLines(cells: readonly string[], newline: string): number {
  let lineCount = 1;
  for (const cell of cells) {
    if (cell.includes(newline)) lineCount += cell.split(newline).length - 1;
  }
  return lineCount;
}

/** Splits `text` into rows, without blank rows and repeated headers. Returns `null` when it has no known header. */
export function readHistoryTable(text: string): HistoryTable | null {
  const header = findHeader(text);
  if (!header) return null;
  const { layout, delimiter, newline } = header;
  const { data, errors } = Papa.parse<string[]>(text.slice(header.offset), { delimiter, newline });
  const misquotedRowIndexes = new Set(errors.map(({ row }) => row));
  const [headerCells = []] = data;
  const dateIndex = layout.indexByColumn.startedAt ?? 0;
  const dateLabel = headerCells[dateIndex]?.trim();

  const rows: TableRow[] = [];
  let lineNumber = header.lineNumber;
  data.forEach((cells, rowIndex) => {
    const lineCount = countLines(cells, newline);
    if (cells[dateIndex]?.trim() !== dateLabel && cells.some((cell) => cell.trim() !== '')) {
      repairRow(cells, layout);
      const row: TableRow = { lineNumber, cells, defect: null };
      if (cells.length > headerCells.length) row.defect = 'cell_count';
      // A stray quote that runs past its line has consumed the rows after it.
      if (lineCount > 1 && misquotedRowIndexes.has(rowIndex)) row.defect = 'unclosed_quote';
      rows.push(row);
    }
    lineNumber += lineCount;
  });
  return { ...layout, rows };
}

/** Returns the distinct texts of the columns. */
export function listColumnTexts(table: HistoryTable, columns: readonly Column[]): string[] {
  const texts = new Set<string>();
  for (const index of columns.flatMap((column) => table.indexByColumn[column] ?? [])) {
    for (const { cells, defect } of table.rows) {
      if (!defect) texts.add(cells[index] ?? '');
    }
  }
  return [...texts];
}
