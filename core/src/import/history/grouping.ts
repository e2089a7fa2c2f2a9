import type { ImportedBlock } from '../../models/imports';
import { MAX_BLOCKS_PER_WORKOUT, MAX_NOTE_LENGTH, MAX_SETS_PER_WORKOUT } from '../../models/limits';
import { countCodePoints } from '../../models/primitives';
import { rejectCell } from './errors';
import type { HistoryRow } from './rows';
import type { TableRow } from './table';

export interface BlockGroup extends Omit<ImportedBlock, 'exerciseIndex'> {
  exerciseName: string;
  exerciseKey: string;
  blockNumber: number | null;
  setNumbers: number[];
  /** The cells of the block's first row. */
  cells: readonly string[];
}

export type WorkoutGroup = HistoryRow['workout'] & {
  blocks: BlockGroup[];
  setCount: number;
  lineNumbers: number[];
};

/** Sources repeat a note on every row, so text that is already present is not added again. */
function appendNote(note: string, text: string): string {
  if (!text || note === text || `\n${note}\n`.includes(`\n${text}\n`)) return note;
  const joinedNote = note ? `${note}\n${text}` : text;
  if (countCodePoints(joinedNote) > MAX_NOTE_LENGTH) rejectCell('invalid_note', text);
  return joinedNote;
}

/**
 * A row continues its exercise's latest block, also after rows of other exercises. A repeated set
 * number starts a second block, and so does a warm-up or note that follows another exercise.
 */
function findOpenBlock(blocks: readonly BlockGroup[], row: HistoryRow): BlockGroup | undefined {
  const block = blocks.findLast(
    ({ exerciseKey, blockNumber }) =>
      exerciseKey === row.exerciseKey && blockNumber === row.blockNumber,
  );
  if (!block) return undefined;
  if (row.setNumber !== null) return block.setNumbers.includes(row.setNumber) ? undefined : block;
  const isOpeningRow = row.set === null || row.set.type === 'warmup';
  return isOpeningRow && block.setNumbers.length > 0 && block !== blocks.at(-1) ? undefined : block;
}

function addRowToWorkout(workout: WorkoutGroup, row: HistoryRow, tableRow: TableRow): void {
  const openBlock = findOpenBlock(workout.blocks, row);
  const block = openBlock ?? {
    exerciseName: row.exerciseName,
    exerciseKey: row.exerciseKey,
    blockNumber: row.blockNumber,
    supersetGroup: row.supersetGroup,
    note: '',
    sets: [],
    setNumbers: [],
    cells: tableRow.cells,
  };
  const hasNoBlockSlot = !openBlock && workout.blocks.length === MAX_BLOCKS_PER_WORKOUT;
  if (hasNoBlockSlot || (row.set && workout.setCount === MAX_SETS_PER_WORKOUT)) {
    rejectCell('workout_too_large', row.exerciseName);
  }
  const blockNote = appendNote(block.note, row.note);

  // Nothing is changed before the last call that can reject the row.
  workout.note = appendNote(workout.note, row.workout.note);
  workout.lineNumbers.push(tableRow.lineNumber);
  block.note = blockNote;
  if (!openBlock) workout.blocks.push(block);
  if (row.setNumber !== null) block.setNumbers.push(row.setNumber);
  if (row.set) {
    block.sets.push(row.set);
    workout.setCount += 1;
  }
}

/** A workout is one start time and name. Throws `CellError` when the row would exceed a limit. */
export function addRow(
  workoutsByStart: Map<number, Map<string, WorkoutGroup>>,
  row: HistoryRow,
  tableRow: TableRow,
): void {
  const { startedAt, name } = row.workout;
  const workoutsByName = workoutsByStart.get(startedAt) ?? new Map<string, WorkoutGroup>();
  let workout = workoutsByName.get(name);
  if (!workout) {
    workout = { ...row.workout, blocks: [], setCount: 0, lineNumbers: [] };
    workoutsByStart.set(startedAt, workoutsByName.set(name, workout));
  }
  addRowToWorkout(workout, row, tableRow);
}
