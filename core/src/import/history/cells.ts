import type { z } from 'zod';
import { MAX_BODYWEIGHT_KG, MAX_WEIGHT_KG, MIN_BODYWEIGHT_KG } from '../../models/limits';
import { nameSchema, noteSchema, timestampSchema, type Unit } from '../../models/primitives';
import {
  repsSchema,
  setDurationSchema,
  setEntrySchema,
  supersetGroupSchema,
} from '../../models/workouts';
import { convertFromLocalTime, isValidTimeZone } from '../../rules/calendar';
import { convertToKg } from '../../rules/units';
import type { TrackingType } from '../../models/exercises';
import type { ColumnRole, HistoryOptions } from '../../models/importOptions';
import { matchExercise } from '../exerciseMatching';
import { qualifyExerciseName } from './equipment';
import { normalizeLabel } from './labels';
import { parseRowType, type RowType } from './rowTypes';
import { detectDateOrder, parseDateTime, type GetDateOrder } from './dates';
import { CellError, rejectCell, type SkipReason } from './errors';
import {
  detectDecimalSeparator,
  parseDurationSec,
  parseNumber,
  type GetDecimalSeparator,
} from './numbers';
import { listColumnTexts, type HistoryTable } from './table';

interface CellOptions extends HistoryOptions {
  getDateOrder: GetDateOrder;
  getDecimalSeparator: GetDecimalSeparator;
}

/** A spreadsheet evaluates a cell that starts like this. The apostrophe that prevents it is escaped too. */
export const FORMULA_START = /^[=+\-@\t\r']/;

/** `NaN` and `#N/A` mean that a value was lost, so they are invalid rather than missing. */
const MISSING_VALUE = /^(?:|[-–—]|null|none|n\/?a)$/i;
const WEIGHT_WITH_UNIT = /^(.*\d)\s*(\p{L}{1,10}|#)\.?$/iu;
/** Any added or assisting weight follows it, as in `BW+10`. */
const BODYWEIGHT_PREFIX =
  /^(?:bwt?|body ?(?:weight|wt)?|eigengewicht|körpergewicht|peso corporal|pdc) ?(?=$|[+-])/i;
/** Words after a number that do not change it. */
const NUMBER_SUFFIX = /(?: ?reps?)?(?: (?:each|ea|per)(?: (?:side|leg|arm|hand))?\.?)?$/i;
const MAX_VALUE_LENGTH = 100;
const MAX_RPE = 10;
const SECONDS_PER_UNIT: Readonly<Record<string, number>> = { s: 1, m: 60, min: 60, h: 3600 };
/** In a sheet, a workout's duration without a unit is in minutes up to this value. */
const MAX_BARE_WORKOUT_MINUTES = 300;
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

function parseUnit(text: string): Unit {
  if (/^(kgs?|kilo\w*|кг|公斤)$/i.test(text)) return 'kg';
  return /^(lbs?|pounds?|#|磅)$/i.test(text) ? 'lb' : rejectCell('unknown_unit', text);
}

function resolveUnit(unitText: string, cellText: string, { defaultUnit }: CellOptions): Unit {
  if (unitText) return parseUnit(unitText);
  return defaultUnit ?? rejectCell({ optionName: 'defaultUnit' }, cellText);
}

/** The sign is kept, because some sources write assistance as a negative weight. */
function parseWeightKg(text: string, columnUnit: string, options: CellOptions): number {
  const loadText = text.replace(BODYWEIGHT_PREFIX, '').replace(NUMBER_SUFFIX, '') || '0';
  const [, numberText = loadText, cellUnit] = WEIGHT_WITH_UNIT.exec(loadText) ?? [];
  const weight = parseNumber(numberText, options.getDecimalSeparator);
  if (weight === 0) return 0;
  const weightKg = convertToKg(weight, resolveUnit(cellUnit || columnUnit, text, options));
  return Math.abs(weightKg) <= MAX_WEIGHT_KG ? weightKg : rejectCell('weight_out_of_range', text);
}

function parseTimestamp(text: string, options: CellOptions): number {
  const { localTime, offsetMs } = parseDateTime(text, options.getDateOrder);
  if (!timestampSchema.safeParse(Math.abs(localTime)).success) rejectCell('invalid_date', text);
  const timestamp =
    offsetMs === null ? convertFromLocalTime(localTime, options.timeZone) : localTime - offsetMs;
  if (!timestampSchema.safeParse(timestamp).success) rejectCell('invalid_date', text);
  if (timestamp > (options.maxTimestamp ?? Infinity)) rejectCell('future_date', text);
  return timestamp;
}

function parseBodyweightKg(text: string, columnUnit: string, options: CellOptions): number | null {
  const weightKg = parseWeightKg(text, columnUnit, options);
  if (weightKg === 0) return null;
  return weightKg >= MIN_BODYWEIGHT_KG && weightKg <= MAX_BODYWEIGHT_KG
    ? weightKg
    : rejectCell('bodyweight_out_of_range', text);
}

/** Pads 45.123 to 45.1230 where the file's other numbers show that it is no grouped integer. */
function padFraction(text: string, { getDecimalSeparator }: CellOptions): string {
  const separator = /^\d+([.,])\d{3}$/.exec(text)?.[1];
  return separator && separator === getDecimalSeparator() ? `${text}0` : text;
}

/** A sheet writes 75 minutes as `75` or `1:15`, which are seconds in an app's export. */
function parseSheetDurationSec(text: string): number {
  if (/^0?[0-4]:\d\d$/.test(text)) return parseDurationSec(`${text}:00`);
  return parseDurationSec(
    text,
    parseFloat(text) <= MAX_BARE_WORKOUT_MINUTES && !/\d{3}$/.test(text.slice(1)) ? 60 : 1,
  );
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
    const reps = parseFileNumber(text.replace(NUMBER_SUFFIX, ''));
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
    getTimestampReader: memoizeReader((timeZone) =>
      createOptionalReader((text) => parseTimestamp(text, { ...options, timeZone })),
    ),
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
        parseDurationSec(padFraction(text, options), setUnitSec),
      ),
    ),
    readWorkoutDurationSec: createOptionalReader((text) =>
      table.source === 'other' && !workoutUnitSec
        ? parseSheetDurationSec(text)
        : parseDurationSec(text, workoutUnitSec),
    ),
  };
}
