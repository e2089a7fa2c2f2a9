import {
  MAX_CUSTOM_EXERCISES,
  MAX_HISTORY_FILE_BYTES,
  MAX_IMPORT_CELLS,
  MAX_IMPORT_COLUMNS,
  MAX_IMPORT_ROWS,
  MAX_PLAN_LINES,
  MAX_PLAN_TEXT_LENGTH,
  MAX_UNPACKED_FILE_BYTES,
} from '../models/limits';

export const IMPORT_LIMITS = {
  fileBytes: MAX_HISTORY_FILE_BYTES,
  unpackedBytes: MAX_UNPACKED_FILE_BYTES,
  rows: MAX_IMPORT_ROWS,
  columns: MAX_IMPORT_COLUMNS,
  cells: MAX_IMPORT_CELLS,
  exercises: MAX_CUSTOM_EXERCISES,
  planLines: MAX_PLAN_LINES,
  planLength: MAX_PLAN_TEXT_LENGTH,
};
export type ImportLimitName = keyof typeof IMPORT_LIMITS;

/** The input is refused as a whole, because it exceeds a limit or is not a readable file. */
export class ImportFileError extends Error {
  override readonly name = 'ImportFileError';
  readonly code: ImportLimitName | 'unreadable';

  constructor(code: ImportFileError['code'], message: string) {
    super(message);
    this.code = code;
  }
}

export function assertWithinLimit(limitName: ImportLimitName, count: number): void {
  const limit = IMPORT_LIMITS[limitName];
  if (count > limit) {
    throw new ImportFileError(
      limitName,
      `${limitName} must be at most ${limit}, received ${count}`,
    );
  }
}
