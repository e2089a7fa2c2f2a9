import type { HistorySource, ImportedBlock, ImportedSet, ImportedWorkout } from '../models/imports';
import type { HistoryOptions } from './history/cells';
import { CellError, HistoryAmbiguityError, type SkipReason } from './history/errors';
import { buildHistoryExercise, type HistoryExercise } from './history/exercises';
import { addRow, type BlockGroup, type WorkoutGroup } from './history/grouping';
import { createRowReader, getCell } from './history/rows';
import { readHistoryTable, type HistoryTable } from './history/table';

export interface SkippedRow {
  lineNumber: number;
  reason: SkipReason;
  /** The text that caused the skip; empty when no single cell did. */
  value: string;
}

interface ParsedBlock extends ImportedBlock {
  exerciseName: string;
  /** `null` without a catalogue match. */
  exerciseId: string | null;
}

interface ParsedWorkout extends ImportedWorkout {
  blocks: ParsedBlock[];
}

export interface ParsedHistory {
  source: HistorySource;
  /** Oldest first. */
  workouts: ParsedWorkout[];
  /** Indexed by the `exerciseIndex` of the blocks. */
  exercises: HistoryExercise[];
  skippedRows: SkippedRow[];
  /** These rows hold no training data, so they are counted instead of listed. */
  restTimerRowCount: number;
}

interface GroupedRows extends Pick<ParsedHistory, 'skippedRows' | 'restTimerRowCount'> {
  groups: WorkoutGroup[];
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

function groupRows(table: HistoryTable, options: HistoryOptions): GroupedRows {
  const readRow = createRowReader(table, options);
  const workoutsByStart = new Map<number, Map<string, WorkoutGroup>>();
  const skippedRows: SkippedRow[] = [];
  let restTimerRowCount = 0;
  for (const tableRow of table.rows) {
    try {
      const row = readRow(tableRow);
      if (row) addRow(workoutsByStart, row, tableRow);
      else restTimerRowCount += 1;
    } catch (error) {
      skippedRows.push(convertToSkippedRow(error, tableRow.lineNumber));
    }
  }
  const groups = [...workoutsByStart.values()].flatMap((workoutsByName) => [
    ...workoutsByName.values(),
  ]);
  for (const { lineNumbers, name } of groups.filter((group) => !hasDoneSet(group))) {
    for (const lineNumber of lineNumbers) {
      skippedRows.push({ lineNumber, reason: 'no_set', value: name });
    }
  }
  return {
    groups: groups.filter(hasDoneSet).sort((left, right) => left.startedAt - right.startedAt),
    skippedRows: skippedRows.sort((left, right) => left.lineNumber - right.lineNumber),
    restTimerRowCount,
  };
}

/** Collects the distinct exercises, whose fields can be inferred only once all their sets are known. */
function resolveExercises(
  table: HistoryTable,
  groups: readonly WorkoutGroup[],
): Pick<ParsedHistory, 'workouts' | 'exercises'> {
  const usagesByKey = new Map<string, { index: number; block: BlockGroup; sets: ImportedSet[] }>();
  const convertBlock = (block: BlockGroup): ParsedBlock => {
    const { exerciseName, note, supersetGroup, sets, cells } = block;
    const { catalogId, trackingType } = table.indexByColumn;
    const key = `${getCell(cells, catalogId) || getCell(cells, trackingType)}:${exerciseName}`;
    const usage = usagesByKey.get(key) ?? { index: usagesByKey.size, block, sets: [] };
    usagesByKey.set(key, usage);
    usage.sets.push(...sets);
    return {
      exerciseName,
      exerciseId: null,
      exerciseIndex: usage.index,
      note,
      supersetGroup,
      sets,
    };
  };
  const workouts = groups.map(({ name, note, startedAt, endedAt, timeZone, blocks }) => ({
    name,
    note,
    startedAt,
    endedAt,
    timeZone,
    blocks: blocks.map(convertBlock),
  }));
  const exercises = [...usagesByKey.values()].map(({ block, sets }) =>
    buildHistoryExercise(table, block.exerciseName, block.cells, sets),
  );
  for (const block of workouts.flatMap(({ blocks }) => blocks)) {
    block.exerciseId = exercises[block.exerciseIndex]?.exerciseId ?? null;
  }
  return { workouts, exercises };
}

/** Throws `HistoryAmbiguityError` when the table has two readings that `options` does not decide. */
export function parseHistoryTable(table: HistoryTable, options: HistoryOptions): ParsedHistory {
  const { groups, ...rowReport } = groupRows(table, options);
  return { source: table.source, ...resolveExercises(table, groups), ...rowReport };
}

/** Reads an export of Strong, Hevy, FitNotes or Rackmates. Throws as `parseHistoryTable` does. */
export function parseHistoryCsv(text: string, options: HistoryOptions): ParsedHistory {
  const table = readHistoryTable(text);
  if (table) return parseHistoryTable(table, options);
  const skippedRows: SkippedRow[] = [{ lineNumber: 1, reason: 'unknown_layout', value: '' }];
  return { source: 'other', workouts: [], exercises: [], skippedRows, restTimerRowCount: 0 };
}
