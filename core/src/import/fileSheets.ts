import { ensureString } from 'ensure-string';
import { assertWithinLimit, ImportFileError } from './limits';
import { readWorkbookSheets, type FileSheet } from './workbook';

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
const BINARY_SEARCH_LENGTH = 1000;
/** A stray NUL spoils only its cell. */
const MAX_NUL_COUNT = 3;

/** Returns the sheets of an .xlsx file, or a text file as one sheet. Rejects with `ImportFileError`. */
export async function readFileSheets(bytes: Uint8Array): Promise<FileSheet[]> {
  assertWithinLimit('fileBytes', bytes.length);
  if (ZIP_SIGNATURE.every((byte, index) => bytes[index] === byte)) return readWorkbookSheets(bytes);
  const text = ensureString(bytes);
  if (
    text.startsWith('%PDF') ||
    text.slice(0, BINARY_SEARCH_LENGTH).split('\0').length - 1 > MAX_NUL_COUNT
  ) {
    throw new ImportFileError('unreadable', 'bytes must be text or an .xlsx workbook');
  }
  return [{ name: '', text }];
}
