import type { z } from 'zod';
import { MAX_WEIGHT_KG } from '../../models/limits';
import { nameSchema, noteSchema, timestampSchema, type Unit } from '../../models/primitives';
import {
  repsSchema,
  setDurationSchema,
  setEntrySchema,
  supersetGroupSchema,
  type SetType,
} from '../../models/workouts';
import { convertFromLocalTime, isValidTimeZone } from '../../rules/calendar';
import { convertToKg } from '../../rules/units';
import { normalizeLabel } from './columns';
import { detectDateOrder, parseDateTime, type DateOrder, type GetDateOrder } from './dates';
import { rejectCell, type SkipReason } from './errors';
import {
  detectDecimalSeparator,
  parseDurationSec,
  parseNumber,
  type DecimalSeparator,
  type GetDecimalSeparator,
} from './numbers';
import { listColumnTexts, type HistoryTable } from './table';

export interface HistoryOptions {
  /** The unit of weights for which the file states none. */
  defaultUnit?: Unit;
  /** The zone of times for which the file states none. */
  timeZone: string;
  /** Decides dates such as 01/02/2024. */
  dateOrder?: DateOrder;
  /** Decides numbers such as 1.234. */
  decimalSeparator?: DecimalSeparator;
  /** Rows with a later time are skipped. */
  maxTimestamp?: number;
}

interface CellOptions extends HistoryOptions {
  getDateOrder: GetDateOrder;
  getDecimalSeparator: GetDecimalSeparator;
}

export type RowType = SetType | 'note' | 'restTimer';

/** A spreadsheet evaluates a cell that starts like this. The apostrophe that prevents it is escaped too. */
export const FORMULA_START = /^[=+\-@\t\r']/;

/** `NaN` and `#N/A` mean that a value was lost, so they are invalid rather than missing. */
const MISSING_VALUE = /^(?:|[-–—]|null|none)$/i;
const WEIGHT_WITH_UNIT = /^(.*\d)\s*([a-z]{1,10})$/i;

const ROW_TYPE_PATTERNS: readonly [RegExp, RowType][] = [
  [/^(\d|$|normal$)/, 'normal'],
  [/^(w|warm ?up)$/, 'warmup'],
  [/^(d|drop ?set)$/, 'dropSet'],
  [/^(f|failure)$/, 'failure'],
  [/^note$/, 'note'],
  [/^rest timer$/, 'restTimer'],
];

type CellReader<Value> = (text: string) => Value;

/** Each reader returns a valid value or throws `CellError`. An empty cell gives `null` where the type allows it. */
export interface CellReaders {
  readName: CellReader<string>;
  /** Equal for the spellings of a name that differ only in case or punctuation. */
  readNameKey: CellReader<string>;
  readNote: CellReader<string>;
  /** Returns `null` for an unknown label. */
  readRowType: CellReader<RowType | null>;
  readTimeZone: CellReader<string>;
  getTimestampReader: (timeZone: string) => CellReader<number | null>;
  getWeightKgReader: (unitText: string) => CellReader<number | null>;
  /** Takes the row's unit cell, and falls back to the header's unit and then the default one. */
  readWeightUnit: (unitText: string, ambiguousText: string) => Unit;
  readNumber: CellReader<number | null>;
  readReps: CellReader<number | null>;
  readRpe: CellReader<number | null>;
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
    const normalizedText = text.normalize('NFKC').trim();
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
  if (/^(kgs?|kilo\w*)$/i.test(text)) return 'kg';
  return /^(lbs?|pounds?)$/i.test(text) ? 'lb' : rejectCell('unknown_unit', text);
}

function resolveUnit(unitText: string, cellText: string, { defaultUnit }: CellOptions): Unit {
  if (unitText) return parseUnit(unitText);
  return defaultUnit ?? rejectCell({ optionName: 'defaultUnit' }, cellText);
}

/** The sign is kept, because some sources write assistance as a negative weight. */
function parseWeightKg(text: string, columnUnit: string, options: CellOptions): number {
  const [, numberText = text, cellUnit] = WEIGHT_WITH_UNIT.exec(text) ?? [];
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

function parseRowType(text: string): RowType | null {
  const label = normalizeLabel(text) || text.trim();
  const [, rowType] = ROW_TYPE_PATTERNS.find(([pattern]) => pattern.test(label)) ?? [];
  return rowType ?? null;
}

export function createCellReaders(table: HistoryTable, givenOptions: HistoryOptions): CellReaders {
  const options: CellOptions = {
    ...givenOptions,
    getDateOrder: memoizeValue(
      () =>
        givenOptions.dateOrder ?? detectDateOrder(listColumnTexts(table, ['startedAt', 'endedAt'])),
    ),
    getDecimalSeparator: memoizeValue(
      () =>
        givenOptions.decimalSeparator ??
        detectDecimalSeparator(listColumnTexts(table, ['weight', 'reps', 'rpe', 'distance'])),
    ),
  };
  const parseFileNumber = (text: string): number => parseNumber(text, options.getDecimalSeparator);
  const getColumnUnit = (unitText: string): string =>
    unitText.trim() || (table.unitByColumn.weight ?? '');
  const [parseName, parseNote] =
    table.source === 'rackmates'
      ? [unescapeFormula, unescapeFormula]
      : [normalizeName, normalizeNote];

  return {
    readName: memoizeReader(createValidator(nameSchema, 'invalid_name', parseName)),
    readNameKey: memoizeReader((name) => normalizeLabel(name) || name),
    readNote: memoizeReader(createValidator(noteSchema, 'invalid_note', parseNote)),
    readRowType: memoizeReader(parseRowType),
    readTimeZone: memoizeReader((text) => {
      const timeZone = text.trim() || options.timeZone;
      return isValidTimeZone(timeZone) ? timeZone : rejectCell('invalid_date', timeZone);
    }),
    getTimestampReader: memoizeReader((timeZone) =>
      createOptionalReader((text) => parseTimestamp(text, { ...options, timeZone })),
    ),
    getWeightKgReader: memoizeReader((unitText) => {
      const columnUnit = getColumnUnit(unitText);
      return createOptionalReader((text) => parseWeightKg(text, columnUnit, options));
    }),
    readWeightUnit: (unitText, ambiguousText) =>
      resolveUnit(getColumnUnit(unitText), ambiguousText, options),
    readNumber: createOptionalReader(parseFileNumber),
    readReps: createOptionalReader(
      createValidator(repsSchema, 'reps_out_of_range', parseFileNumber),
    ),
    readRpe: createOptionalReader(
      createValidator(
        setEntrySchema.shape.rpe,
        'rpe_out_of_range',
        (text) => parseFileNumber(text) || null,
      ),
    ),
    readSupersetGroup: createOptionalReader(
      createValidator(supersetGroupSchema, 'invalid_number', parseFileNumber),
    ),
    readSetDurationSec: createOptionalReader(
      createValidator(setDurationSchema, 'invalid_duration', parseDurationSec),
    ),
    readWorkoutDurationSec: createOptionalReader(parseDurationSec),
  };
}
