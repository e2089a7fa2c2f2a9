import type { AmbiguityOption, SkipReason } from '@rackmates/core/import/history/errors';
import type { HistorySource } from '@rackmates/core/models/imports';
import {
  MAX_BLOCKS_PER_WORKOUT,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_REPS,
  MAX_SET_DISTANCE_M,
  MAX_SETS_PER_WORKOUT,
  MAX_WEIGHT_KG,
} from '@rackmates/core/models/limits';
import type { FileErrorCode } from '../../stores/import/importFlowStore';
import type { ImportJob } from '../../stores/import/importJobStore';
import { formatInteger } from '../../utils/format';
import type { ChipOption } from '../ui';

export const HISTORY_SOURCE_LABELS: Record<HistorySource, string> = {
  strong: 'Strong',
  hevy: 'Hevy',
  fitnotes: 'FitNotes',
  rackmates: 'Rackmates',
  other: 'Spreadsheet',
};

export const FILE_ERROR_MESSAGES: Record<FileErrorCode, string> = {
  too_large: 'That file is too large. The limit is 25 MB.',
  unknown_layout:
    "Couldn't find the date, exercise, weight and reps columns. Choose the CSV file that your app exported. If you edited it, save it as CSV UTF-8.",
  not_resumable:
    "That import can't be resumed. Choose the file again; workouts you already have won't be added twice.",
};

export const SKIP_REASON_MESSAGES: Record<SkipReason, string> = {
  unknown_layout: 'Not a workout history',
  cell_count: 'More columns than the header',
  unclosed_quote: 'A quotation mark is never closed, so the lines after it are skipped too',
  invalid_date: "Couldn't read the date",
  future_date: 'The date is in the future',
  invalid_duration: "Couldn't read the duration",
  invalid_number: "Couldn't read a number",
  invalid_name: `A name is missing, unreadable or over ${MAX_NAME_LENGTH} characters`,
  invalid_note: `A note is unreadable or over ${formatInteger(MAX_NOTE_LENGTH)} characters`,
  unknown_unit: 'Unknown unit of weight or distance',
  unknown_set_type: 'Unknown kind of set',
  weight_out_of_range: `Weight must be 0 to ${formatInteger(MAX_WEIGHT_KG)} kg`,
  reps_out_of_range: `Reps must be a whole number up to ${MAX_REPS}`,
  distance_out_of_range: `Distance must be 0 to ${formatInteger(MAX_SET_DISTANCE_M / 1000)} km`,
  rpe_out_of_range: 'RPE must be 1 to 10',
  no_set: 'No reps, time or distance',
  workout_too_large: `A workout holds up to ${MAX_BLOCKS_PER_WORKOUT} exercises and ${MAX_SETS_PER_WORKOUT} sets`,
};

interface AmbiguityQuestion<Answer> {
  title: string;
  /** Follows "Line 2 has “…”, ". */
  explanation: string;
  answers: ChipOption<NonNullable<Answer>>[];
}

export const AMBIGUITY_QUESTIONS: {
  [Option in AmbiguityOption]: AmbiguityQuestion<ImportJob['options'][Option]>;
} = {
  defaultUnit: {
    title: 'Kilograms or pounds?',
    explanation: "and the file doesn't say in which unit. Pick the one you used in that app.",
    answers: [
      { value: 'kg', label: 'Kilograms' },
      { value: 'lb', label: 'Pounds' },
    ],
  },
  dateOrder: {
    title: 'Day or month first?',
    explanation: 'which could be read either way.',
    answers: [
      { value: 'dayFirst', label: 'Day first (31/12)' },
      { value: 'monthFirst', label: 'Month first (12/31)' },
    ],
  },
  decimalSeparator: {
    title: 'How does this file write decimals?',
    explanation: 'which could be a small weight or a very large one.',
    answers: [
      { value: '.', label: 'With a point (2.5)' },
      { value: ',', label: 'With a comma (2,5)' },
    ],
  },
};
