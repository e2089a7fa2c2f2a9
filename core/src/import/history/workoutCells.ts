import type { ImportedWorkout } from '../../models/imports';
import { DAY_MS, SECOND_MS } from '../../rules/calendar';
import type { CellReaders } from './cells';
import { isTimeOfDay, replaceTimeOfDay } from './dates';
import { rejectCell } from './errors';
import type { RowTexts } from './shapes';

const DEFAULT_WORKOUT_NAME = 'Workout';
/** A workout that was finished late has a duration of days, but not of years. */
const MAX_WORKOUT_DURATION_MS = 3650 * DAY_MS;

export type RowWorkout = Omit<ImportedWorkout, 'blocks'>;

/** Reads a date and time, or the first occurrence of a time of day from the workout's start on. */
export function readLaterTimestamp(
  text: string,
  dateText: string,
  { startedAt, timeZone }: Pick<RowWorkout, 'startedAt' | 'timeZone'>,
  readers: CellReaders,
): number | null {
  const readTimestamp = readers.getTimestampReader(timeZone);
  if (!text || !isTimeOfDay(text)) return readers.readOptionalCell(readTimestamp, text);
  const timestamp = readers.readOptionalCell(readTimestamp, replaceTimeOfDay(dateText, text));
  return timestamp !== null && timestamp < startedAt - DAY_MS / 2 ? timestamp + DAY_MS : timestamp;
}

function readWorkout(texts: RowTexts, readers: CellReaders, maxTimestamp: number): RowWorkout {
  const { readOptionalCell } = readers;
  const timeZone = readers.readTimeZone(texts.timeZone);
  const readTimestamp = readers.getTimestampReader(timeZone);
  const date = readTimestamp(texts.startedAt) ?? rejectCell('invalid_date', texts.startedAt);
  const startText = isTimeOfDay(texts.startTime)
    ? replaceTimeOfDay(texts.startedAt, texts.startTime)
    : texts.startTime;
  const startedAt = readOptionalCell(readTimestamp, startText) ?? date;
  const readDurationMs = (text: string): number => {
    const durationMs = (readers.readWorkoutDurationSec(text) ?? 0) * SECOND_MS;
    const isPossible = durationMs <= Math.min(MAX_WORKOUT_DURATION_MS, maxTimestamp - startedAt);
    return isPossible ? durationMs : rejectCell('invalid_duration', text);
  };
  const endedAt =
    readLaterTimestamp(texts.endedAt, texts.startedAt, { startedAt, timeZone }, readers) ??
    startedAt + (readOptionalCell(readDurationMs, texts.workoutDuration) ?? 0);
  return {
    name:
      (texts.workoutName.trim() && readOptionalCell(readers.readName, texts.workoutName)) ||
      DEFAULT_WORKOUT_NAME,
    note: readOptionalCell(readers.readNote, texts.workoutNote) ?? '',
    startedAt,
    // A local end time can precede the start when DST ended in between.
    endedAt: Math.max(startedAt, Math.min(endedAt, maxTimestamp)),
    timeZone,
  };
}

function hasSameWorkoutCells(left: RowTexts, right: RowTexts): boolean {
  return (
    left.startedAt === right.startedAt &&
    left.startTime === right.startTime &&
    left.endedAt === right.endedAt &&
    left.timeZone === right.timeZone &&
    left.workoutName === right.workoutName &&
    left.workoutNote === right.workoutNote &&
    left.workoutDuration === right.workoutDuration
  );
}

/** The reader throws `CellError` for a row without a readable date. Consecutive rows of a workout are read once. */
export function createWorkoutReader(
  readers: CellReaders,
  maxTimestamp = Infinity,
): (texts: RowTexts) => RowWorkout {
  let last: { texts: RowTexts; workout: RowWorkout } | undefined;
  return (texts) => {
    if (!last || !hasSameWorkoutCells(last.texts, texts)) {
      last = { texts: { ...texts }, workout: readWorkout(texts, readers, maxTimestamp) };
    }
    return last.workout;
  };
}
