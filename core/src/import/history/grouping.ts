import type { ImportedBlock } from '../../models/imports';
import { MAX_BLOCKS_PER_WORKOUT, MAX_NOTE_LENGTH, MAX_SETS_PER_WORKOUT } from '../../models/limits';
import { countCodePoints } from '../../models/primitives';
import { rejectCell } from './errors';
import { pickExerciseTexts, type ExerciseTexts } from './exercises';
import { normalizeLabel } from './labels';
import type { HistoryRow } from './rows';

export interface BlockGroup extends Omit<ImportedBlock, 'exerciseIndex'> {
  exerciseName: string;
  exerciseKey: string;
  blockNumber: number | null;
  setNumbers: number[];
  texts: ExerciseTexts;
}

export type WorkoutGroup = HistoryRow['workout'] & {
  blocks: BlockGroup[];
  setCount: number;
  lineNumbers: number[];
};

export interface WorkoutGroups {
  groups: WorkoutGroup[];
  /** The latest workout of each start, name and key. */
  openGroupsByKey: Map<string, WorkoutGroup>;
  /** Spares the lookup for consecutive rows of one workout. */
  last?: { row: HistoryRow; key: string };
}

/** Sources repeat a note on every row, so text that is already present is not added again, nor text past the limit. */
function appendNote(note: string, text: string): string {
  if (!text || note === text || `\n${note}\n`.includes(`\n${text}\n`)) return note;
  const joinedNote = note ? `${note}\n${text}` : text;
  return countCodePoints(joinedNote) > MAX_NOTE_LENGTH ? note : joinedNote;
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

function addRowToWorkout(workout: WorkoutGroup, row: HistoryRow, lineNumber: number): void {
  const openBlock = findOpenBlock(workout.blocks, row);
  const block = openBlock ?? {
    exerciseName: row.exerciseName,
    exerciseKey: row.exerciseKey,
    blockNumber: row.blockNumber,
    supersetGroup: row.supersetGroup,
    note: '',
    sets: [],
    setNumbers: [],
    texts: pickExerciseTexts(row.texts),
  };
  const hasNoBlockSlot = !openBlock && workout.blocks.length === MAX_BLOCKS_PER_WORKOUT;
  if (hasNoBlockSlot || (row.set && workout.setCount === MAX_SETS_PER_WORKOUT)) {
    rejectCell('workout_too_large', row.exerciseName);
  }
  workout.note = appendNote(workout.note, row.workout.note);
  // Without an end time, a workout ends with its last set.
  const hasEnd = row.workout.endedAt > row.workout.startedAt || row.texts.endedAt !== '';
  workout.endedAt = Math.max(
    workout.endedAt,
    hasEnd ? row.workout.endedAt : (row.set?.completedAt ?? 0),
  );
  workout.lineNumbers.push(lineNumber);
  block.note = appendNote(block.note, row.note);
  if (!openBlock) workout.blocks.push(block);
  // A sheet can list the newest set first.
  const isReversed = row.setNumber !== null && block.setNumbers[0] === row.setNumber + 1;
  if (row.setNumber !== null) block.setNumbers[isReversed ? 'unshift' : 'push'](row.setNumber);
  if (row.set) {
    block.sets[isReversed ? 'unshift' : 'push'](row.set);
    workout.setCount += 1;
  }
}

/** Whether the workout already has a row at this exercise and set number. */
function hasPosition({ blocks }: WorkoutGroup, { blockNumber, setNumber }: HistoryRow): boolean {
  const block =
    blockNumber === null ? undefined : blocks.find((other) => other.blockNumber === blockNumber);
  return (
    block !== undefined &&
    (setNumber === null || block.sets.length === 0 || block.setNumbers.includes(setNumber))
  );
}

/**
 * A workout is one start time, name and key. With `hasUniquePositions`, a repeated exercise and set
 * number starts another. Throws `CellError` when the row would exceed a limit.
 */
export function addRow(
  workouts: WorkoutGroups,
  row: HistoryRow,
  lineNumber: number,
  hasUniquePositions: boolean,
): void {
  if (
    workouts.last?.row.workout !== row.workout ||
    workouts.last.row.workoutKey !== row.workoutKey
  ) {
    workouts.last = {
      row,
      key: `${row.workout.startedAt}\n${row.workoutKey.trim()}\n${normalizeLabel(row.workout.name) || row.workout.name}`,
    };
  }
  let workout = workouts.openGroupsByKey.get(workouts.last.key);
  if (!workout || (hasUniquePositions && hasPosition(workout, row))) {
    workout = { ...row.workout, blocks: [], setCount: 0, lineNumbers: [] };
    workouts.groups.push(workout);
    workouts.openGroupsByKey.set(workouts.last.key, workout);
  }
  addRowToWorkout(workout, row, lineNumber);
}
