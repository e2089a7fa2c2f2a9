import { ensureString } from 'ensure-string';
import { assertWithinLimit, ImportFileError } from './limits';
import { readWorkbookTexts } from './workbook';

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
const BINARY_SEARCH_LENGTH = 1000;

/** Returns the text of a file, or of each sheet of an .xlsx file. Rejects with `ImportFileError`. */
export async function readFileTexts(bytes: Uint8Array): Promise<string[]> {
  assertWithinLimit('fileBytes', bytes.length);
  if (ZIP_SIGNATURE.every((byte, index) => bytes[index] === byte)) return readWorkbookTexts(bytes);
  const text = ensureString(bytes);
  if (text.startsWith('%PDF') || text.slice(0, BINARY_SEARCH_LENGTH).includes('\0')) {
    throw new ImportFileError('unreadable', 'bytes must be text or an .xlsx workbook');
  }
  return [text];
}
