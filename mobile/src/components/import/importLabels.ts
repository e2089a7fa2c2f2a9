import type { AmbiguityOption, SkipReason } from '@rackmates/core/import/history/errors';
import type { ColumnRole } from '@rackmates/core/models/importOptions';
import type { HistorySource } from '@rackmates/core/models/imports';
import {
  MAX_BLOCKS_PER_WORKOUT,
  MAX_BODYWEIGHT_KG,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_REPS,
  MAX_SET_DISTANCE_M,
  MAX_SETS_PER_WORKOUT,
  MAX_WEIGHT_KG,
  MIN_BODYWEIGHT_KG,
} from '@rackmates/core/models/limits';
import { getImportFileMessage } from '../../services/importFiles';
import type { FileErrorCode } from '../../stores/import/importFlowStore';
import type { ImportJob } from '../../stores/import/importJobStore';
import { formatInteger } from '../../utils/format';
import type { ChipOption } from '../ui';

export const HISTORY_SOURCE_LABELS: Record<HistorySource, string> = {
  strong: 'Strong',
  hevy: 'Hevy',
  fitnotes: 'FitNotes',
  fitbod: 'Fitbod',
  jefit: 'JEFIT',
  stronglifts: 'StrongLifts',
  liftosaur: 'Liftosaur',
  repcount: 'RepCount',
  lyfta: 'Lyfta',
  alphaProgression: 'Alpha Progression',
  progression: 'Progression',
  rackmates: 'Rackmates',
  other: 'Spreadsheet',
};

export function getFileErrorMessage(code: FileErrorCode): string {
  if (code === 'empty')
    return 'That file has no table of workouts. Choose the file that your app exported.';
  return code === 'not_resumable'
    ? "That import can't be resumed. Choose the file again; workouts you already have won't be added twice."
    : getImportFileMessage(code);
}

export const COLUMN_ROLE_LABELS: Record<ColumnRole, string> = {
  startedAt: 'Date',
  exerciseName: 'Exercise',
  weight: 'Weight',
  reps: 'Reps',
  setCount: 'Number of sets',
  setOrder: 'Set number',
  setType: 'Kind of set',
  isWarmup: 'Warm-up or not',
  weightUnit: 'Weight unit',
  equipment: 'Equipment',
  setDuration: 'Time of the set',
  distance: 'Distance',
  distanceUnit: 'Distance unit',
  rpe: 'RPE',
  rir: 'Reps in reserve',
  note: 'Exercise note',
  done: 'Done or not',
  workoutName: 'Workout name',
  workoutNote: 'Workout note',
  startTime: 'Start time',
  endedAt: 'End time',
  workoutDuration: 'Workout length',
  bodyweight: 'Bodyweight',
  supersetGroup: 'Superset',
  muscleGroup: 'Muscle group',
  completedAt: 'Set done at',
  workoutKey: 'Workout number',
  blockNumber: 'Exercise number',
  timeZone: 'Time zone',
  catalogId: 'Catalogue entry',
  trackingType: 'What is tracked',
};

export const SKIP_REASON_MESSAGES: Record<SkipReason, string> = {
  unknown_layout: 'Not a workout history',
  cell_count: 'More columns than the header',
  unclosed_quote: 'A quotation mark is never closed, so the lines after it are skipped too',
  invalid_date: "Couldn't read the date",
  future_date: 'The date is in the future',
  invalid_duration: "Couldn't read the duration",
  invalid_number: "Couldn't read a number",
  invalid_set_count: "The number of sets is unreadable or doesn't fit the reps",
  invalid_name: `A name is missing, unreadable or over ${MAX_NAME_LENGTH} characters`,
  invalid_note: `A note is unreadable or over ${formatInteger(MAX_NOTE_LENGTH)} characters`,
  unknown_unit: 'Unknown unit of weight or distance',
  unknown_set_type: 'Unknown kind of set',
  weight_out_of_range: `Weight must be 0 to ${formatInteger(MAX_WEIGHT_KG)} kg`,
  reps_out_of_range: `Reps must be a whole number up to ${MAX_REPS}`,
  distance_out_of_range: `Distance must be 0 to ${formatInteger(MAX_SET_DISTANCE_M / 1000)} km`,
  rpe_out_of_range: 'RPE must be 1 to 10',
  bodyweight_out_of_range: `Bodyweight must be ${MIN_BODYWEIGHT_KG} to ${MAX_BODYWEIGHT_KG} kg`,
  partial_rep: 'Only the whole reps count',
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
