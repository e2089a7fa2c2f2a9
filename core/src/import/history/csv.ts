import Papa from 'papaparse';
import { assertWithinLimit, IMPORT_LIMITS, type ImportLimitName } from '../limits';
import type { Task } from '../tasks';

/** In order of preference, since commas also occur inside the cells of the other formats. */
export const DELIMITERS = ['\t', ';', '|', ','];
const CHUNK_LENGTH = 100_000;

export interface TableRow {
  /** The line on which the row starts; a quoted cell can span several. */
  lineNumber: number;
  cells: string[];
  defect: 'cell_count' | 'unclosed_quote' | null;
}

export interface CsvFormat {
  delimiter: string;
  /** `\n` also splits CRLF and mixed line ends, leaving the CR as trailing space. */
  newline: '\r' | '\n';
}

export function splitLine(line: string, delimiter: string): string[] {
  return Papa.parse<string[]>(line.replace(/[\r\n]/g, ''), { delimiter }).data[0] ?? [];
}

/** Returns the first delimiter that occurs in at least half as many lines as any other. */
export function guessDelimiter(lines: readonly string[]): string {
  const unquotedLines = lines.map((line) => line.replace(/"[^"]*"/g, ''));
  const counts = DELIMITERS.map(
    (delimiter) => unquotedLines.filter((line) => line.includes(delimiter)).length,
  );
  return DELIMITERS[counts.findIndex((count) => count * 2 >= Math.max(...counts))] ?? ',';
}

function assertSeparatorCount(text: string, separator: string, limitName: ImportLimitName): void {
  if (text.length <= IMPORT_LIMITS[limitName]) return;
  let count = 0;
  for (
    let index = text.indexOf(separator);
    index >= 0;
    index = text.indexOf(separator, index + 1)
  ) {
    assertWithinLimit(limitName, (count += 1));
  }
}

const isFilled = (cell: string): boolean => cell.trim() !== '';

function countLines(cells: readonly string[], newline: string): number {
  let lineCount = 1;
  for (const cell of cells) {
    if (cell.includes(newline)) lineCount += cell.split(newline).length - 1;
  }
  return lineCount;
}

/** Returns the rows that are not blank. Throws `ImportFileError` past a limit. */
export function* splitRows(
  text: string,
  format: CsvFormat,
  firstLineNumber: number,
): Task<TableRow[]> {
  const { delimiter, newline } = format;
  assertSeparatorCount(text, newline, 'rows');
  assertSeparatorCount(text, delimiter, 'cells');
  const rows: TableRow[] = [];
  let lineNumber = firstLineNumber;
  for (let offset = 0; offset < text.length;) {
    const window = text.slice(offset, offset + CHUNK_LENGTH);
    const isLastChunk = offset + CHUNK_LENGTH >= text.length;
    let chunkLength = isLastChunk ? window.length : window.lastIndexOf(newline);
    if (chunkLength < 0) {
      assertWithinLimit('columns', window.split(delimiter).length);
      rows.push({ lineNumber: lineNumber++, cells: [], defect: 'cell_count' });
      offset = text.indexOf(newline, offset) + 1 || text.length;
      continue;
    }
    const { data, errors } = Papa.parse<string[]>(window.slice(0, chunkLength), {
      delimiter,
      newline,
    });
    // The chunk ended inside a quoted cell, so its last row is read with the next chunk.
    if (!isLastChunk && data.length > 1 && errors.at(-1)?.code === 'MissingQuotes') {
      for (let count = countLines(data.pop() ?? [], newline); count > 0; count -= 1) {
        chunkLength = window.lastIndexOf(newline, chunkLength - 1);
      }
    }
    const misquotedRowIndexes = new Set(errors.map(({ row }) => row));
    data.forEach((cells, rowIndex) => {
      const lineCount = countLines(cells, newline);
      if (cells.length > IMPORT_LIMITS.columns)
        assertWithinLimit('columns', cells.findLastIndex(isFilled) + 1);
      // A stray quote that runs past its line has consumed the rows after it.
      const defect = lineCount > 1 && misquotedRowIndexes.has(rowIndex) ? 'unclosed_quote' : null;
      if (cells.some(isFilled)) rows.push({ lineNumber, cells, defect });
      lineNumber += lineCount;
    });
    offset += Math.max(0, chunkLength) + 1;
    yield offset / text.length;
  }
  return rows;
}
