import type { HistoryOptions } from '../models/importOptions';
import type { HistorySource, ImportedBlock, ImportedSet, ImportedWorkout } from '../models/imports';
import { applyColumnRoles, isLayoutRecognized, listMissingRoles } from './history/columns';
import { HistoryAmbiguityError } from './history/errors';
import { buildHistoryExercise, type HistoryExercise } from './history/exercises';
import type { BlockGroup, WorkoutGroup } from './history/grouping';
import { findSessionTimes } from './history/sessions';
import { readHistoryTable, type HistoryTable } from './history/table';
import { readTableRows, type TableReport } from './history/tableReading';
import { assertWithinLimit, ImportFileError } from './limits';
import { runTask, type Task } from './tasks';

const PREVIEW_ROW_COUNT = 100;
const FIRST_ANSWERS = { defaultUnit: 'kg', dateOrder: 'dayFirst', decimalSeparator: '.' } as const;
const SOURCES_WITH_SET_TIMES: readonly HistorySource[] = ['fitbod', 'other'];

interface ParsedBlock extends ImportedBlock {
  exerciseName: string;
  /** `null` without a catalogue match. */
  exerciseId: string | null;
}

export interface ParsedWorkout extends ImportedWorkout {
  blocks: ParsedBlock[];
}

export interface ParsedHistory extends TableReport {
  source: HistorySource;
  /** Oldest first. */
  workouts: ParsedWorkout[];
  /** Indexed by the `exerciseIndex` of the blocks. */
  exercises: HistoryExercise[];
}

/** Collects the distinct exercises, whose fields can be inferred only once all their sets are known. */
function resolveExercises(
  table: HistoryTable,
  groups: readonly WorkoutGroup[],
): Pick<ParsedHistory, 'workouts' | 'exercises'> {
  const usagesByKey = new Map<string, { index: number; block: BlockGroup; sets: ImportedSet[] }>();
  const convertBlock = (block: BlockGroup): ParsedBlock => {
    const { exerciseName, note, supersetGroup, sets, texts } = block;
    const key = `${texts.catalogId || texts.trackingType}:${exerciseName}`;
    const usage = usagesByKey.get(key) ?? { index: usagesByKey.size, block, sets: [] };
    assertWithinLimit('exercises', usagesByKey.set(key, usage).size);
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
    buildHistoryExercise(table.source, block.exerciseName, block.texts, sets),
  );
  for (const block of workouts.flatMap(({ blocks }) => blocks)) {
    block.exerciseId = exercises[block.exerciseIndex]?.exerciseId ?? null;
  }
  return { workouts, exercises };
}

/**
 * Throws `HistoryAmbiguityError` when the table has two readings that `options` does not decide,
 * and `ImportFileError` past a limit. A layout that needs `options.columnRoles` gives no workouts,
 * and a skipped row with the reason `unknown_layout`.
 */
export function* parseHistoryTable(
  detectedTable: HistoryTable,
  options: HistoryOptions,
): Task<ParsedHistory> {
  const { columnRoles } = options;
  const columns = applyColumnRoles(detectedTable.columns, columnRoles);
  const isReadable = columnRoles
    ? listMissingRoles(columnRoles).length === 0
    : isLayoutRecognized(columns);
  const table = {
    source: detectedTable.source,
    columns,
    rows: isReadable ? detectedTable.rows : [],
  };
  let result = yield* readTableRows(table, options);
  const sessionsByTime = SOURCES_WITH_SET_TIMES.includes(table.source)
    ? findSessionTimes(result.groups)
    : undefined;
  if (sessionsByTime?.size) result = yield* readTableRows(table, options, sessionsByTime);
  const { groups, ...report } = result;
  if (!isReadable) report.skippedRows.push({ lineNumber: 1, reason: 'unknown_layout', value: '' });
  return { source: table.source, ...resolveExercises(table, groups), ...report };
}

/** Parses the start of `table` for a live preview, in which an open question takes its first answer. */
export function parseFirstRows(table: HistoryTable, options: HistoryOptions): ParsedHistory {
  try {
    return runTask(
      parseHistoryTable({ ...table, rows: table.rows.slice(0, PREVIEW_ROW_COUNT) }, options),
    );
  } catch (error) {
    if (error instanceof ImportFileError) return parseFirstRows({ ...table, rows: [] }, options);
    if (!(error instanceof HistoryAmbiguityError)) throw error;
    return parseFirstRows(table, {
      ...options,
      [error.optionName]: FIRST_ANSWERS[error.optionName],
    });
  }
}

/** Reads an app's export or a home-made sheet. Throws as `parseHistoryTable` does. */
export function parseHistoryCsv(text: string, options: HistoryOptions): ParsedHistory {
  return runTask(parseHistoryTable(runTask(readHistoryTable(text)), options));
}
