import type { z } from 'zod';
import type { TrackingType } from '../../models/exercises';
import type { ColumnRole, HistoryOptions } from '../../models/importOptions';
import { nameSchema, noteSchema, timestampSchema, type Unit } from '../../models/primitives';
import {
  repsSchema,
  setDurationSchema,
  setEntrySchema,
  supersetGroupSchema,
} from '../../models/workouts';
import { isValidTimeZone } from '../../rules/calendar';
import { matchExercise } from '../exerciseMatching';
import { detectDateOrder, parseDateTime, type GetDateOrder } from './dates';
import { qualifyExerciseName } from './equipment';
import { CellError, rejectCell, type SkipReason } from './errors';
import { normalizeLabel } from './labels';
import { createLocalTimeConverter } from './localTimes';
import {
  detectDecimalSeparator,
  NUMBER_SUFFIX,
  padFraction,
  parseDurationSec,
  parseNumber,
  parseSheetDurationSec,
  type GetDecimalSeparator,
} from './numbers';
import { parseRowType, type RowType } from './rowTypes';
import { listColumnTexts, type HistoryTable } from './table';
import { parseBodyweightKg, parseWeightKg, resolveUnit } from './weights';

interface CellOptions extends HistoryOptions {
  getDateOrder: GetDateOrder;
  getDecimalSeparator: GetDecimalSeparator;
}

/** A spreadsheet evaluates a cell that starts like this. The apostrophe that prevents it is escaped too. */
export const FORMULA_START = /^[=+\-@\t\r']/;

/** `NaN` and `#N/A` mean that a value was lost, so they are invalid rather than missing. */
const MISSING_VALUE = /^(?:|[-–—]|null|none|n\/?a)$/i;
const MAX_VALUE_LENGTH = 100;
const MAX_RPE = 10;
const SECONDS_PER_UNIT: Readonly<Record<string, number>> = { s: 1, m: 60, min: 60, h: 3600 };
/** Bounds the memory of a reader in a file whose values never repeat. */
const MAX_MEMOIZED_TEXT_COUNT = 50_000;

type CellReader<Value> = (text: string) => Value;

/** Each reader returns a valid value or throws `CellError`. An empty cell gives `null` where the type allows it. */
export interface CellReaders {
  /** Reports a cell that `readCell` rejects, and returns `null` for it and for an empty one. */
  readOptionalCell: <Value>(readCell: CellReader<Value>, text: string) => Value | null;
  reportIgnoredCell: (reason: SkipReason, value: string) => void;
  /** The unit in the label of the role's first column. */
  getColumnUnit: (role: ColumnRole) => string | undefined;
  getExerciseNameReader: (equipmentText: string) => CellReader<string>;
  /** The tracking type of the catalogue exercise with this name. */
  readTrackingType: CellReader<TrackingType | null>;
  readName: CellReader<string>;
  /** Equal for the spellings of a name that differ only in case or punctuation. */
  readNameKey: CellReader<string>;
  readNote: CellReader<string>;
  /** Returns `null` for an unknown label. */
  readRowType: CellReader<RowType | null>;
  readTimeZone: CellReader<string>;
  getTimestampReader: (timeZone: string) => CellReader<number | null>;
  getWeightKgReader: (unitText: string) => CellReader<number | null>;
  getBodyweightKgReader: (unitText: string) => CellReader<number | null>;
  /** Takes the row's unit cell, and falls back to the header's unit and then the default one. */
  readWeightUnit: (unitText: string, ambiguousText: string) => Unit;
  readNumber: CellReader<number | null>;
  readReps: CellReader<number | null>;
  readRpe: CellReader<number | null>;
  readRirAsRpe: CellReader<number | null>;
  readSupersetGroup: CellReader<number | null>;
  readSetDurationSec: CellReader<number | null>;
  readWorkoutDurationSec: CellReader<number | null>;
}

/** A history repeats few distinct texts, so each is parsed and validated once. */
function memoizeReader<Value>(readCell: CellReader<Value>): CellReader<Value> {
  const valuesByText = new Map<string, Value>();
  return (text) => {
    let value = valuesByText.get(text);
    if (value === undefined) {
      value = readCell(text);
      if (valuesByText.size >= MAX_MEMOIZED_TEXT_COUNT) valuesByText.clear();
      valuesByText.set(text, value);
    }
    return value;
  };
}

function memoizeValue<Value>(computeValue: () => Value): () => Value {
  let result: { value: Value } | undefined;
  return () => (result ??= { value: computeValue() }).value;
}

function createOptionalReader<Value>(readCell: CellReader<Value>): CellReader<Value | null> {
  return memoizeReader((text) => {
    const normalizedText = text.trim().slice(0, MAX_VALUE_LENGTH).normalize('NFKC');
    return MISSING_VALUE.test(normalizedText) ? null : readCell(normalizedText);
  });
}

function createValidator<Value>(
  schema: z.ZodType<Value>,
  reason: SkipReason,
  parseText: CellReader<unknown>,
): CellReader<Value> {
  return (text) => {
    const result = schema.safeParse(parseText(text));
    return result.success ? result.data : rejectCell(reason, text);
  };
}

function unescapeFormula(text: string): string {
  return text.startsWith("'") && FORMULA_START.test(text.slice(1)) ? text.slice(1) : text;
}

function normalizeName(text: string): string {
  return text.normalize('NFC').replace(/\s+/g, ' ');
}

/** Strong and Hevy write a line break as a backslash and an n. */
function normalizeNote(text: string): string {
  return text.replace(/\\n|\r\n?/g, '\n').trim();
}

function parseTimestamp(
  text: string,
  options: CellOptions,
  convertLocalTime: (localTime: number) => number,
): number {
  const { localTime, offsetMs } = parseDateTime(text, options.getDateOrder);
  if (!timestampSchema.safeParse(Math.abs(localTime)).success) rejectCell('invalid_date', text);
  const timestamp = offsetMs === null ? convertLocalTime(localTime) : localTime - offsetMs;
  if (!timestampSchema.safeParse(timestamp).success) rejectCell('invalid_date', text);
  if (timestamp > (options.maxTimestamp ?? Infinity)) rejectCell('future_date', text);
  return timestamp;
}

export function createCellReaders(
  table: HistoryTable,
  givenOptions: HistoryOptions,
  reportIgnoredCell: CellReaders['reportIgnoredCell'],
): CellReaders {
  const options: CellOptions = {
    ...givenOptions,
    getDateOrder: memoizeValue(
      () =>
        givenOptions.dateOrder ?? detectDateOrder(listColumnTexts(table, ['startedAt', 'endedAt'])),
    ),
    getDecimalSeparator: memoizeValue(
      () =>
        givenOptions.decimalSeparator ??
        detectDecimalSeparator(
          listColumnTexts(table, [
            'weight',
            'rpe',
            'distance',
            'bodyweight',
            ...(table.source === 'other' ? [] : ['reps' as const]),
          ]),
        ),
    ),
  };
  const parseFileNumber = (text: string): number => parseNumber(text, options.getDecimalSeparator);
  const getColumnUnit = (role: ColumnRole): string | undefined =>
    table.columns.find((column) => column.role === role)?.unit;
  const getWeightUnit = (unitText: string): string =>
    unitText.trim() || (getColumnUnit('weight') ?? '');
  const setUnitSec = SECONDS_PER_UNIT[getColumnUnit('setDuration') ?? ''];
  const workoutUnitSec = SECONDS_PER_UNIT[getColumnUnit('workoutDuration') ?? ''];
  const [parseName, parseNote] =
    table.source === 'rackmates'
      ? [unescapeFormula, unescapeFormula]
      : [normalizeName, normalizeNote];

  const parseReps = (text: string): number => {
    const reps = parseFileNumber(text.replace(NUMBER_SUFFIX, '').replace(/\+$/, ''));
    // People write a last rep that stalled as a half.
    if (table.source !== 'other' || reps % 1 !== 0.5) return reps;
    reportIgnoredCell('partial_rep', text);
    return Math.floor(reps);
  };
  const readName = memoizeReader(createValidator(nameSchema, 'invalid_name', parseName));

  return {
    readOptionalCell(readCell, text) {
      try {
        return text ? readCell(text) : null;
      } catch (error) {
        if (!(error instanceof CellError) || typeof error.problem !== 'string') throw error;
        reportIgnoredCell(error.problem, error.value);
        return null;
      }
    },
    reportIgnoredCell,
    getColumnUnit,
    readName,
    getExerciseNameReader: memoizeReader((equipmentText) =>
      equipmentText && table.source !== 'rackmates'
        ? memoizeReader((name) =>
            readName(qualifyExerciseName(readName(name), equipmentText.slice(0, MAX_VALUE_LENGTH))),
          )
        : readName,
    ),
    readTrackingType: memoizeReader((name) => matchExercise(name)?.trackingType ?? null),
    readNameKey: memoizeReader((name) => normalizeLabel(name) || name),
    readNote: memoizeReader(createValidator(noteSchema, 'invalid_note', parseNote)),
    readRowType: memoizeReader((text) => parseRowType(MISSING_VALUE.test(text.trim()) ? '' : text)),
    readTimeZone: memoizeReader((text) => {
      const timeZone = text.trim() || options.timeZone;
      return isValidTimeZone(timeZone) ? timeZone : rejectCell('invalid_date', timeZone);
    }),
    getTimestampReader: memoizeReader((timeZone) => {
      const convertLocalTime = createLocalTimeConverter(timeZone);
      return createOptionalReader((text) => parseTimestamp(text, options, convertLocalTime));
    }),
    getWeightKgReader: memoizeReader((unitText) => {
      const columnUnit = getWeightUnit(unitText);
      return createOptionalReader((text) => parseWeightKg(text, columnUnit, options));
    }),
    getBodyweightKgReader: memoizeReader((unitText) => {
      const columnUnit = getColumnUnit('bodyweight') ?? getWeightUnit(unitText);
      return createOptionalReader((text) => parseBodyweightKg(text, columnUnit, options));
    }),
    readWeightUnit: (unitText, ambiguousText) =>
      resolveUnit(getWeightUnit(unitText), ambiguousText, options),
    readNumber: createOptionalReader(parseFileNumber),
    readReps: createOptionalReader(createValidator(repsSchema, 'reps_out_of_range', parseReps)),
    readRpe: createOptionalReader(
      createValidator(
        setEntrySchema.shape.rpe,
        'rpe_out_of_range',
        (text) => parseFileNumber(text) || null,
      ),
    ),
    readRirAsRpe: createOptionalReader(
      createValidator(
        setEntrySchema.shape.rpe,
        'rpe_out_of_range',
        (text) => MAX_RPE - parseFileNumber(text),
      ),
    ),
    readSupersetGroup: createOptionalReader(
      createValidator(supersetGroupSchema, 'invalid_number', (text) =>
        /^[a-h]\d?$/i.test(text) ? parseInt(text.charAt(0), 36) : parseFileNumber(text),
      ),
    ),
    readSetDurationSec: createOptionalReader(
      createValidator(setDurationSchema, 'invalid_duration', (text) =>
        parseDurationSec(padFraction(text, options.getDecimalSeparator), setUnitSec),
      ),
    ),
    readWorkoutDurationSec: createOptionalReader((text) =>
      table.source === 'other' && !workoutUnitSec
        ? parseSheetDurationSec(text)
        : parseDurationSec(text, workoutUnitSec),
    ),
  };
}
