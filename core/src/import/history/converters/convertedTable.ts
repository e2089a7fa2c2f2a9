import type { ColumnRole } from '../../../models/importOptions';
import type { HistorySource } from '../../../models/imports';

export type ConvertedCells = Partial<Record<ColumnRole, string>>;

/** A file that is not a table with one header, rewritten as rows whose cells have known roles. */
export interface ConvertedTable {
  source: HistorySource;
  /** What the file calls each value. */
  labels: ConvertedCells;
  rows: { lineNumber: number; cells: ConvertedCells }[];
}
