import { tokenizeName } from '../../catalog/nameTokens';
import type { HistorySource, ImportedSet } from '../../models/imports';
import type { SetType } from '../../models/workouts';
import type { CellReaders } from './cells';
import { inferDistanceUnit, parseDistanceM } from './distances';
import { rejectCell } from './errors';
import type { RowType } from './rowTypes';
import type { RowTexts } from './shapes';
import { readLaterTimestamp, type RowWorkout } from './workoutCells';

/** These write a hold's seconds where the reps belong. */
const SOURCES_WITH_SECONDS_AS_REPS: readonly HistorySource[] = ['stronglifts', 'jefit', 'other'];
/** In any other source, a row of zeros is a set that was not done. */
const SOURCES_WITH_EMPTY_SETS: readonly HistorySource[] = [
  'rackmates',
  'strong',
  'hevy',
  'fitnotes',
];
/** Beside a cardio exercise in a sheet, a time without a unit is in minutes up to this value. */
const MAX_BARE_CARDIO_MINUTES = 180;
/** Beside a cardio exercise, `m` is minutes below this value. */
const MIN_CARDIO_METERS = 100;

const METERS_OR_MINUTES = /^\s*(\d{1,5}) ?m\s*$/i;
const TIME_IN_REPS = /\d(?::\d| ?(?:s|secs?|seconds?|mins?|minutes?)\s*$)/i;
const DISTANCE_IN_REPS = /\d ?(?:km|mi|yds?|yards|ft|met(?:er|re)s)\s*$/i;
const DISTANCE_WITH_UNIT = /^\s*([\d.,]{1,20}) ?([a-z]{1,10})\s*$/i;
const TRUE_VALUE = /^\s*(?:true|yes|y|x|1|wahr|ja|s[ií]|sim|oui|vrai|verdadero|w|warm ?-?up)\s*$/i;
const NOT_DONE_VALUE =
  /^\s*(?:no?|false|0|skip(?:ped)?|not[ _]?(?:started|done|completed)|pending|planned|to ?do|incomplete|missed)\s*$/i;
const TOTAL_LABEL = /^(?:(?:sub|grand )?totals?|summe|gesamt)$/;

/** One set of any source, validated. */
export interface HistoryRow {
  workout: RowWorkout;
  /** Tells apart workouts with the same start and name. */
  workoutKey: string;
  exerciseName: string;
  exerciseKey: string;
  blockNumber: number | null;
  /** The number of the set within its block, where the source gives one. */
  setNumber: number | null;
  supersetGroup: number | null;
  note: string;
  /** `null` for a row that holds only a note. */
  set: ImportedSet | null;
  texts: RowTexts;
}

export interface RowContext {
  source: HistorySource;
  readers: CellReaders;
}

function readDistanceM(
  text: string,
  texts: RowTexts,
  set: ImportedSet,
  readers: CellReaders,
): number | null {
  const [, numberText = text, cellUnit] = DISTANCE_WITH_UNIT.exec(text) ?? [];
  const distance = readers.readNumber(numberText);
  if (!distance) return distance;
  const unitText = cellUnit || texts.distanceUnit.trim() || readers.getColumnUnit('distance');
  if (unitText) return parseDistanceM(distance, unitText);
  const weightUnit = readers.readWeightUnit(texts.weightUnit, String(distance));
  return parseDistanceM(distance, inferDistanceUnit(distance, set, weightUnit));
}

/** Moves a time or distance from the reps cell to its own, and gives a cardio time its unit. */
function relocateMeasure(
  texts: RowTexts,
  exerciseName: string,
  { source, readers }: RowContext,
): RowTexts {
  if (!SOURCES_WITH_SECONDS_AS_REPS.includes(source)) return texts;
  const trackingType = readers.readTrackingType(exerciseName);
  const amount = Number(METERS_OR_MINUTES.exec(texts.reps)?.[1] ?? 0);
  const isMinutes =
    trackingType === 'timed' || (trackingType === 'distance' && amount < MIN_CARDIO_METERS);
  if (TIME_IN_REPS.test(texts.reps) || (amount && isMinutes))
    return { ...texts, reps: '', setDuration: texts.reps };
  const isMeters = trackingType === 'weightedDistance' || amount >= MIN_CARDIO_METERS;
  if ((DISTANCE_IN_REPS.test(texts.reps) && trackingType !== 'timed') || (amount && isMeters))
    return { ...texts, reps: '', distance: texts.reps };
  if (trackingType === 'timed' && Number(texts.reps) > 1 && !/[1-9]/.test(texts.setDuration)) {
    return { ...texts, reps: '', setDuration: `${texts.reps.trim()} s` };
  }
  const isBareCardioTime =
    source === 'other' && trackingType === 'distance' && !readers.getColumnUnit('setDuration');
  const minutes = isBareCardioTime ? Number(texts.setDuration) : 0;
  return minutes > 0 && minutes <= MAX_BARE_CARDIO_MINUTES
    ? { ...texts, setDuration: `${minutes} min` }
    : texts;
}

/** The weight keeps its sign. */
function readSetValues(texts: RowTexts, { source, readers }: RowContext): ImportedSet {
  const weightKg = readers.getWeightKgReader(texts.weightUnit)(texts.weight);
  const reps = readers.readReps(texts.reps);
  const set: ImportedSet = { weightKg: weightKg ?? 0, reps: reps ?? 0 };
  // A time or distance is optional only beside reps.
  const readCell: CellReaders['readOptionalCell'] = reps
    ? readers.readOptionalCell
    : (read, text) => read(text);
  // Only a Rackmates export distinguishes 0 from no duration or distance.
  const keepsZero = source === 'rackmates';
  const durationSec = readCell(readers.readSetDurationSec, texts.setDuration);
  if (durationSec || (durationSec === 0 && keepsZero)) set.durationSec = durationSec;
  if (texts.distance && (keepsZero || texts.distance !== '0')) {
    const distanceM = readCell((text) => readDistanceM(text, texts, set, readers), texts.distance);
    if (distanceM || (distanceM === 0 && keepsZero)) set.distanceM = distanceM;
  }
  if (reps || durationSec || set.distanceM) return set;
  const isFailedSet =
    (reps ?? durationSec) !== null && (weightKg || SOURCES_WITH_EMPTY_SETS.includes(source));
  return isFailedSet ? set : rejectCell('no_set', texts.exerciseName.trim());
}

function readSet(row: HistoryRow, type: SetType, context: RowContext): ImportedSet {
  const { texts, workout, exerciseName } = row;
  const { readers } = context;
  const set = readSetValues(relocateMeasure(texts, exerciseName, context), context);
  if (type !== 'normal') set.type = type;
  const rpe =
    readers.readOptionalCell(readers.readRpe, texts.rpe) ??
    readers.readOptionalCell(readers.readRirAsRpe, texts.rir);
  if (rpe !== null) set.rpe = rpe;
  if (texts.done && NOT_DONE_VALUE.test(texts.done)) set.done = false;
  if (texts.completedAt)
    set.completedAt = readLaterTimestamp(texts.completedAt, texts.startedAt, workout, readers);
  return set;
}

function readRowType(texts: RowTexts, { readers, source }: RowContext): RowType {
  if (texts.isWarmup && TRUE_VALUE.test(texts.isWarmup)) return 'warmup';
  const label = texts.setType || texts.setOrder;
  const rowType = readers.readRowType(label);
  if (rowType) return rowType;
  // Strong translates "Rest Timer" and "Note". Unlike a set, they are words on a row without reps.
  if (source === 'strong' && label.trim().length > 1 && !readers.readNumber(texts.reps)) {
    return readers.readSetDurationSec(texts.setDuration) ? 'restTimer' : 'note';
  }
  readers.reportIgnoredCell('unknown_set_type', label);
  return 'normal';
}

/** A negative weight is assistance, which is an exercise of its own. */
function getAssistedName({ exerciseName, texts }: HistoryRow, readers: CellReaders): string {
  if (tokenizeName(exerciseName).includes('assisted')) return exerciseName;
  const name = `${exerciseName} (Assisted)`;
  const isAssistable =
    readers.readTrackingType(name) || readers.readTrackingType(exerciseName) !== 'weighted';
  return isAssistable ? name : rejectCell('weight_out_of_range', texts.weight);
}

/** Returns `null` for a rest timer row, and throws `CellError` for one that cannot be imported. */
export function readRow(
  texts: RowTexts,
  workout: RowWorkout,
  context: RowContext,
): HistoryRow | null {
  const { readers } = context;
  const { readOptionalCell } = readers;
  const type = readRowType(texts, context);
  if (type === 'restTimer') return null;
  const setNumber = parseInt(texts.setOrder, 10);
  const exerciseName = readers.getExerciseNameReader(texts.equipment)(texts.exerciseName);
  const row: HistoryRow = {
    workout,
    workoutKey: texts.workoutKey,
    exerciseName,
    exerciseKey: readers.readNameKey(exerciseName),
    blockNumber: readOptionalCell(readers.readNumber, texts.blockNumber),
    setNumber: Number.isNaN(setNumber) ? null : setNumber,
    supersetGroup: readOptionalCell(readers.readSupersetGroup, texts.supersetGroup),
    note: readOptionalCell(readers.readNote, texts.note) ?? '',
    set: null,
    texts,
  };
  if (context.source === 'other' && TOTAL_LABEL.test(row.exerciseKey))
    rejectCell('no_set', exerciseName);
  if (type !== 'note') row.set = readSet(row, type, context);
  if (row.set && row.set.weightKg < 0) {
    row.set.weightKg *= -1;
    row.exerciseName = getAssistedName(row, readers);
    row.exerciseKey = readers.readNameKey(row.exerciseName);
  }
  return row;
}
