import type { HistoryOptions } from '../../models/importOptions';
import { getLocalDate } from '../../rules/calendar';
import { assertWithinLimit } from '../limits';
import type { Task } from '../tasks';
import { createCellReaders } from './cells';
import { CellError, HistoryAmbiguityError, type SkipReason } from './errors';
import { addRow, type WorkoutGroup, type WorkoutGroups } from './grouping';
import { readRow } from './rows';
import type { SessionTimes } from './sessions';
import { createRowExpanders, type RowTexts } from './shapes';
import type { HistoryTable } from './table';
import { createWorkoutReader, type RowWorkout } from './workoutCells';

const SETS_PER_STEP = 1000;

export interface SkippedRow {
  lineNumber: number;
  reason: SkipReason;
  /** The text that caused the skip; empty when no single cell did. */
  value: string;
}

export interface TableReport {
  skippedRows: SkippedRow[];
  /** Unreadable values whose rows were imported without them, each at its first line. */
  ignoredCells: SkippedRow[];
  /** These rows hold no training data, so they are counted instead of listed. */
  restTimerRowCount: number;
  /** At most one per local date, oldest first. */
  bodyweights: { date: string; weightKg: number }[];
}

function hasDoneSet({ blocks }: WorkoutGroup): boolean {
  return blocks.some(({ sets }) => sets.some((set) => set.done !== false));
}

function convertToSkippedRow(error: unknown, lineNumber: number): SkippedRow {
  if (!(error instanceof CellError)) throw error;
  const { problem, value } = error;
  if (typeof problem === 'string') return { lineNumber, reason: problem, value };
  throw new HistoryAmbiguityError(problem.optionName, lineNumber, value);
}

/** Whether the row only opens a day or records a bodyweight. */
function isHeadingRow({ exerciseName, weight, reps, setDuration, distance }: RowTexts): boolean {
  return !exerciseName.trim() && !/[1-9]/.test(weight + reps + setDuration + distance);
}

/** Reads every row into workouts, oldest first. `sessionsByTime` replaces the times of the rows that it lists. */
export function* readTableRows(
  table: HistoryTable,
  options: HistoryOptions,
  sessionsByTime?: ReadonlyMap<number, SessionTimes>,
): Task<TableReport & { groups: WorkoutGroup[] }> {
  const workouts: WorkoutGroups = { groups: [], openGroupsByKey: new Map() };
  const skippedRows: SkippedRow[] = [];
  const ignoredCellsByKey = new Map<string, SkippedRow>();
  const bodyweightsByWorkout = new Map<RowWorkout, number>();
  let lineNumber = 0;
  let restTimerRowCount = 0;
  const readers = createCellReaders(table, options, (reason, value) => {
    const key = `${reason}:${value}`;
    if (!ignoredCellsByKey.has(key)) ignoredCellsByKey.set(key, { lineNumber, reason, value });
  });
  const readWorkout = createWorkoutReader(readers, options.maxTimestamp);
  const context = { source: table.source, readers };

  function skipRow(error: unknown): void {
    const row = convertToSkippedRow(error, lineNumber);
    const lastRow = skippedRows.at(-1);
    if (lastRow?.lineNumber !== lineNumber || lastRow.value !== row.value) skippedRows.push(row);
  }

  function addSet(texts: RowTexts): void {
    const workout = readWorkout(texts);
    const bodyweightKg =
      texts.bodyweight &&
      readers.readOptionalCell(readers.getBodyweightKgReader(texts.weightUnit), texts.bodyweight);
    if (bodyweightKg) bodyweightsByWorkout.set(workout, bodyweightKg);
    if (isHeadingRow(texts)) return;
    const sessionTimes = sessionsByTime?.get(workout.startedAt);
    const row = readRow(texts, sessionTimes ? { ...workout, ...sessionTimes } : workout, context);
    if (row) addRow(workouts, row, lineNumber, table.source === 'rackmates');
    else restTimerRowCount += 1;
  }

  const expanders = createRowExpanders(table);
  let setCount = 0;
  let nextStepCount = SETS_PER_STEP;
  let rowCount = 0;
  for (const row of table.rows) {
    lineNumber = row.lineNumber;
    rowCount += 1;
    if (row.defect) skippedRows.push({ lineNumber, reason: row.defect, value: '' });
    for (const expandRow of row.defect ? [] : expanders) {
      let sets: RowTexts[] = [];
      try {
        sets = expandRow(row.cells);
      } catch (error) {
        skipRow(error);
      }
      assertWithinLimit('rows', (setCount += sets.length || 1));
      for (const texts of sets) {
        try {
          addSet(texts);
        } catch (error) {
          skipRow(error);
        }
      }
    }
    if (setCount < nextStepCount) continue;
    nextStepCount = setCount + SETS_PER_STEP;
    yield rowCount / table.rows.length;
  }

  for (const { lineNumbers, name } of workouts.groups.filter((group) => !hasDoneSet(group))) {
    for (const number of new Set(lineNumbers))
      skippedRows.push({ lineNumber: number, reason: 'no_set', value: name });
  }
  const bodyweightsByDate = new Map(
    [...bodyweightsByWorkout].map(([{ startedAt, timeZone }, weightKg]) => [
      getLocalDate(startedAt, timeZone),
      weightKg,
    ]),
  );
  return {
    groups: workouts.groups
      .filter(hasDoneSet)
      .sort((left, right) => left.startedAt - right.startedAt),
    skippedRows: skippedRows.sort((left, right) => left.lineNumber - right.lineNumber),
    ignoredCells: [...ignoredCellsByKey.values()],
    restTimerRowCount,
    bodyweights: [...bodyweightsByDate]
      .map(([date, weightKg]) => ({ date, weightKg }))
      .sort((left, right) => (left.date < right.date ? -1 : 1)),
  };
}
