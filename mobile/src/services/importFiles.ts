import { readFileSheets } from '@rackmates/core/import/fileSheets';
import {
  assertWithinLimit,
  IMPORT_LIMITS,
  type ImportFileError,
} from '@rackmates/core/import/limits';
import type { FileSheet } from '@rackmates/core/import/workbook';
import { formatInteger } from '../utils/format';
import { getServices } from './appServices';

const BYTES_PER_MEGABYTE = 1024 * 1024;

interface ImportFile {
  uri: string;
  size?: number;
}

/** Rejects with `ImportFileError`, and before reading anything when `size` is past the limit. */
export async function readImportFile({ uri, size = 0 }: ImportFile): Promise<FileSheet[]> {
  assertWithinLimit('fileBytes', size);
  return readFileSheets(await getServices().fileStore.readBytes(uri));
}

/** Joins the sheets that start with the same header, as one for each month does. */
export async function readHistorySheets(file: ImportFile): Promise<FileSheet[]> {
  const sheetsByHeader = new Map<string | undefined, FileSheet>();
  for (const sheet of await readImportFile(file)) {
    const [header] = sheet.text.split('\n', 1);
    const first = sheetsByHeader.get(header);
    sheetsByHeader.set(
      header?.trim() ? header : sheet.name,
      first
        ? { name: `${first.name}, ${sheet.name}`, text: `${first.text}\n${sheet.text}` }
        : sheet,
    );
  }
  return [...sheetsByHeader.values()];
}

export function getImportFileMessage(code: ImportFileError['code']): string {
  if (code === 'unreadable')
    return "Couldn't open that file. Choose a CSV, text or Excel (.xlsx) file.";
  const limit = formatInteger(IMPORT_LIMITS[code]);
  const megabytes = IMPORT_LIMITS[code] / BYTES_PER_MEGABYTE;
  const messages: Record<typeof code, string> = {
    fileBytes: `That file is too large. The limit is ${megabytes} MB.`,
    unpackedBytes: `That workbook unpacks to over ${megabytes} MB. Save the sheet you need as CSV.`,
    rows: `That file has over ${limit} rows or sets. Import it in parts.`,
    columns: `That's over ${limit} columns. Remove the ones you don't need.`,
    cells: `That file has over ${limit} cells. Import it in parts.`,
    exercises: `That file has over ${limit} different exercises. Check that it is a workout history.`,
    planLines: `That's over ${limit} lines. Add it in parts.`,
    planLength: `That's over ${limit} characters. Add it in parts.`,
  };
  return messages[code];
}
