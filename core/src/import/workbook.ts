import { strFromU8, unzipSync, zipSync } from 'fflate';
import Papa from 'papaparse';
import readXlsxFile from 'read-excel-file/universal';
import { SECOND_MS } from '../rules/calendar';
import { assertWithinLimit, ImportFileError } from './limits';

const CELL_OR_ROW_ADDRESS = /<(?:\w{1,20}:)?(?:c|row)\s[^<>]{0,200}?\br=["']([A-Z]{0,9})(\d+)/g;
/** Above the digits that a spreadsheet shows, and below those of its rounding errors. */
const SIGNIFICANT_DIGIT_COUNT = 14;

export interface FileSheet {
  name: string;
  text: string;
}

/** The reader allocates every cell up to the last address, so a small file can describe a huge grid. */
function countGridCells(sheetXml: string): number {
  let rowCount = 0;
  let columnCount = 0;
  for (const [, letters = '', digits] of sheetXml.matchAll(CELL_OR_ROW_ADDRESS)) {
    let columnNumber = 0;
    for (const letter of letters) columnNumber = columnNumber * 26 + parseInt(letter, 36) - 9;
    columnCount = Math.max(columnCount, columnNumber);
    // Formatting alone makes a spreadsheet write its last row, without cells.
    if (letters) rowCount = Math.max(rowCount, Number(digits));
    else assertWithinLimit('cells', Number(digits));
  }
  assertWithinLimit('rows', rowCount);
  return rowCount * columnCount;
}

/** Returns the archive without compression, which the reader would undo in a `Worker`. */
function unpackWorkbook(bytes: Uint8Array): Uint8Array {
  let unpackedBytes = 0;
  const entries = unzipSync(bytes, {
    filter: ({ name, size, originalSize }) => {
      const isXml = /\.(?:xml|rels)$/.test(name);
      if (isXml)
        assertWithinLimit('unpackedBytes', (unpackedBytes += Math.max(size, originalSize)));
      return isXml;
    },
  });
  const cellCount = Object.values(entries).reduce(
    (sum, entry) => sum + countGridCells(strFromU8(entry)),
    0,
  );
  assertWithinLimit('cells', cellCount);
  return zipSync(entries, { level: 0 });
}

/** A date cell holds a local time as if it were UTC, and a time of day lies in 1899. */
function formatCell(value: unknown): string {
  if (value instanceof Date) {
    const text = new Date(Math.round(value.getTime() / SECOND_MS) * SECOND_MS).toISOString();
    const [date, time] = [text.slice(0, 10), text.slice(11, 19)];
    if (date < '1905') return time;
    return time === '00:00:00' ? date : `${date} ${time}`;
  }
  if (typeof value === 'number') return String(Number(value.toPrecision(SIGNIFICANT_DIGIT_COUNT)));
  return typeof value === 'string' || typeof value === 'boolean' ? String(value) : '';
}

/** Returns each sheet that has data as tab-separated text. */
export async function readWorkbookSheets(bytes: Uint8Array): Promise<FileSheet[]> {
  try {
    const sheets = await readXlsxFile(unpackWorkbook(bytes));
    return sheets
      .filter(({ data }) => data.length > 0)
      .map(({ sheet, data }) => {
        const rows = data.map((cells) => cells.map(formatCell));
        return { name: sheet, text: Papa.unparse(rows, { delimiter: '\t', newline: '\n' }) };
      });
  } catch (error) {
    if (error instanceof ImportFileError) throw error;
    throw new ImportFileError('unreadable', `bytes are not an .xlsx workbook: ${String(error)}`);
  }
}
