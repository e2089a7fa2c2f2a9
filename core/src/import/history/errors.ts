/** The option that resolves an ambiguity. */
export type AmbiguityOption = 'defaultUnit' | 'dateOrder' | 'decimalSeparator';

export type SkipReason =
  | 'unknown_layout'
  | 'cell_count'
  | 'unclosed_quote'
  | 'invalid_date'
  | 'future_date'
  | 'invalid_duration'
  | 'invalid_number'
  | 'invalid_set_count'
  | 'invalid_name'
  | 'invalid_note'
  | 'unknown_unit'
  | 'unknown_set_type'
  | 'weight_out_of_range'
  | 'reps_out_of_range'
  | 'distance_out_of_range'
  | 'rpe_out_of_range'
  | 'bodyweight_out_of_range'
  | 'partial_rep'
  | 'no_set'
  | 'workout_too_large';

/** The file has two readings. Parse it again with `optionName` set. */
export class HistoryAmbiguityError extends Error {
  override readonly name = 'HistoryAmbiguityError';
  readonly optionName: AmbiguityOption;
  readonly lineNumber: number;
  readonly value: string;

  constructor(optionName: AmbiguityOption, lineNumber: number, value: string) {
    super(`"${value}" on line ${lineNumber} is ambiguous without the option ${optionName}`);
    this.optionName = optionName;
    this.lineNumber = lineNumber;
    this.value = value;
  }
}

/** Raised by a cell reader. The parser adds the line number, and skips the row or reports the ambiguity. */
export class CellError extends Error {
  override readonly name = 'CellError';
  readonly problem: SkipReason | { optionName: AmbiguityOption };
  readonly value: string;

  constructor(problem: CellError['problem'], value: string) {
    super(`Cannot parse the cell "${value}"`);
    this.problem = problem;
    this.value = value;
  }
}

export function rejectCell(problem: CellError['problem'], value: string): never {
  throw new CellError(problem, value);
}
