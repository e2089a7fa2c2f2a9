import { tokenizeName } from '../../catalog/nameTokens';
import type { ImportedSet, ImportedWorkout } from '../../models/imports';
import type { SetType } from '../../models/workouts';
import { DAY_MS, SECOND_MS } from '../../rules/calendar';
import { createCellReaders, type CellReaders, type HistoryOptions, type RowType } from './cells';
import type { Layout } from './columns';
import { inferDistanceUnit, parseDistanceM } from './distances';
import { rejectCell } from './errors';
import type { HistoryTable, TableRow } from './table';

const DEFAULT_WORKOUT_NAME = 'Workout';
/** A workout that was finished late has a duration of days, but not of years. */
const MAX_WORKOUT_DURATION_MS = 3650 * DAY_MS;

/** One row of any source, validated. */
export interface HistoryRow {
  workout: Omit<ImportedWorkout, 'blocks'>;
  exerciseName: string;
  exerciseKey: string;
  blockNumber: number | null;
  /** The number of the set within its block, where the source gives one. */
  setNumber: number | null;
  supersetGroup: number | null;
  note: string;
  /** `null` for a row that holds only a note. */
  set: ImportedSet | null;
}

interface RowContext extends Layout {
  readers: CellReaders;
  maxTimestamp: number;
}

type Cells = readonly string[];

/** Returns the empty string for a column that the layout or the row lacks. */
export function getCell(cells: Cells, index: number | undefined): string {
  return index === undefined ? '' : (cells[index] ?? '');
}

function readWorkout(
  cells: Cells,
  { indexByColumn, readers, maxTimestamp }: RowContext,
): HistoryRow['workout'] {
  const timeZone = readers.readTimeZone(getCell(cells, indexByColumn.timeZone));
  const readTimestamp = readers.getTimestampReader(timeZone);
  const startText = getCell(cells, indexByColumn.startedAt);
  const startedAt = readTimestamp(startText) ?? rejectCell('invalid_date', startText);
  const durationText = getCell(cells, indexByColumn.workoutDuration);
  const durationMs = (readers.readWorkoutDurationSec(durationText) ?? 0) * SECOND_MS;
  if (durationMs > Math.min(MAX_WORKOUT_DURATION_MS, maxTimestamp - startedAt)) {
    rejectCell('invalid_duration', durationText);
  }
  const endedAt = readTimestamp(getCell(cells, indexByColumn.endedAt)) ?? startedAt + durationMs;
  const nameText = getCell(cells, indexByColumn.workoutName);
  return {
    name: nameText.trim() ? readers.readName(nameText) : DEFAULT_WORKOUT_NAME,
    note: readers.readNote(getCell(cells, indexByColumn.workoutNote)),
    startedAt,
    // A local end time can precede the start when DST ended in between.
    endedAt: Math.max(startedAt, endedAt),
    timeZone,
  };
}

function convertDistance(
  distance: number,
  cells: Cells,
  { indexByColumn, unitByColumn, readers }: RowContext,
  set: ImportedSet,
): number {
  const unitText = getCell(cells, indexByColumn.distanceUnit).trim() || unitByColumn.distance;
  if (unitText) return parseDistanceM(distance, unitText);
  const weightUnit = readers.readWeightUnit(
    getCell(cells, indexByColumn.weightUnit),
    String(distance),
  );
  return parseDistanceM(distance, inferDistanceUnit(distance, set, weightUnit));
}

function readSet(
  cells: Cells,
  context: RowContext,
  { workout, exerciseName }: HistoryRow,
  type: SetType,
): ImportedSet {
  const { indexByColumn, readers } = context;
  const weightText = getCell(cells, indexByColumn.weight);
  const weightKg = readers.getWeightKgReader(getCell(cells, indexByColumn.weightUnit))(weightText);
  const reps = readers.readReps(getCell(cells, indexByColumn.reps));
  const durationSec = readers.readSetDurationSec(getCell(cells, indexByColumn.setDuration));
  const distance = readers.readNumber(getCell(cells, indexByColumn.distance));
  if ((reps ?? durationSec) === null && !distance) rejectCell('no_set', exerciseName);
  if ((weightKg ?? 0) < 0 && !tokenizeName(exerciseName).includes('assisted')) {
    rejectCell('weight_out_of_range', weightText);
  }
  const rpe = readers.readRpe(getCell(cells, indexByColumn.rpe));
  const completedText = getCell(cells, indexByColumn.completedAt);
  const doneText = getCell(cells, indexByColumn.done);

  const set: ImportedSet = { weightKg: Math.abs(weightKg ?? 0), reps: reps ?? 0 };
  if (type !== 'normal') set.type = type;
  // Only a Rackmates export, which has the done column, distinguishes 0 from no duration or distance.
  if (durationSec || (durationSec === 0 && doneText)) set.durationSec = durationSec;
  if (distance || (distance === 0 && doneText)) {
    set.distanceM = convertDistance(distance, cells, context, set);
  }
  if (rpe !== null) set.rpe = rpe;
  if (doneText && /^\s*(no|false|0)\s*$/i.test(doneText)) set.done = false;
  if (completedText) set.completedAt = readers.getTimestampReader(workout.timeZone)(completedText);
  return set;
}

function readRowType(cells: Cells, { indexByColumn, readers, source }: RowContext): RowType {
  const label = getCell(cells, indexByColumn.setType) || getCell(cells, indexByColumn.setOrder);
  const rowType = readers.readRowType(label);
  if (rowType) return rowType;
  // Strong translates "Rest Timer" and "Note". Unlike a set, they are words on a row without reps.
  const isTranslatedLabel =
    source === 'strong' &&
    label.trim().length > 1 &&
    !readers.readNumber(getCell(cells, indexByColumn.reps));
  if (!isTranslatedLabel) rejectCell('unknown_set_type', label);
  return readers.readSetDurationSec(getCell(cells, indexByColumn.setDuration))
    ? 'restTimer'
    : 'note';
}

/** The reader returns `null` for a rest timer row, and throws `CellError` for one that it cannot import. */
export function createRowReader(
  table: HistoryTable,
  options: HistoryOptions,
): (tableRow: TableRow) => HistoryRow | null {
  const { indexByColumn } = table;
  const readers = createCellReaders(table, options);
  const context = { ...table, readers, maxTimestamp: options.maxTimestamp ?? Infinity };
  return ({ cells, defect }) => {
    if (defect) rejectCell(defect, '');
    const workout = readWorkout(cells, context);
    const orderText = getCell(cells, indexByColumn.setOrder);
    const type = readRowType(cells, context);
    if (type === 'restTimer') return null;
    const setNumber = parseInt(orderText, 10);
    const exerciseName = readers.readName(getCell(cells, indexByColumn.exerciseName));
    const row: HistoryRow = {
      workout,
      exerciseName,
      exerciseKey: readers.readNameKey(exerciseName),
      blockNumber: readers.readNumber(getCell(cells, indexByColumn.blockNumber)),
      setNumber: Number.isNaN(setNumber) ? null : setNumber,
      supersetGroup: readers.readSupersetGroup(getCell(cells, indexByColumn.supersetGroup)),
      note: readers.readNote(getCell(cells, indexByColumn.note)),
      set: null,
    };
    if (type !== 'note') row.set = readSet(cells, context, row, type);
    return row;
  };
}
