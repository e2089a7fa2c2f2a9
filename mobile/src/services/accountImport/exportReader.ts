import { AccountFileError, type ExportEntry } from '@rackmates/core/import/account/exportContents';
import { MAX_JSON_BODY_BYTES } from '@rackmates/core/models/limits';
import { JSONParser } from '@streamparser/json';

/** Well above an indented split or workout, and an encoded image. */
const MAX_ENTRY_BYTES = 8 * MAX_JSON_BODY_BYTES;

/** Yields a JSON export entry by entry, and holds only the entries of one chunk at a time. */
export async function* readExportEntries(
  chunks: AsyncIterable<Uint8Array>,
  onChunkRead: (readByteCount: number) => void,
): AsyncGenerator<ExportEntry> {
  const parser = new JSONParser({ paths: ['$.*', '$.*.*'] });
  const entries: ExportEntry[] = [];
  parser.onValue = ({ key, value, parent, stack }) => {
    if (Array.isArray(parent)) {
      entries.push({ section: String(stack.at(-1)?.key), value });
      parent.pop();
    } else if (stack.length === 1 && !Array.isArray(value)) {
      entries.push({ section: String(key), value });
    }
  };

  let readByteCount = 0;
  let entryStartOffset = 0;
  for await (const chunk of chunks) {
    try {
      parser.write(chunk);
    } catch (error) {
      // The preceding entries tell a damaged export from another kind of file.
      yield* entries;
      throw new AccountFileError('damaged', String(error));
    }
    readByteCount += chunk.length;
    if (entries.length > 0) entryStartOffset = readByteCount;
    if (readByteCount - entryStartOffset > MAX_ENTRY_BYTES)
      throw new AccountFileError('damaged', `An entry exceeds ${MAX_ENTRY_BYTES} bytes`);
    yield* entries.splice(0);
    onChunkRead(readByteCount);
  }
  if (!parser.isEnded) throw new AccountFileError('damaged', 'The file ends before its JSON does');
}
