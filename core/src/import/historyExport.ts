import Papa from 'papaparse';
import { findCatalogExercise } from '../catalog/exercises';
import type { ExerciseLookup } from '../models/exercises';
import type { Unit } from '../models/primitives';
import type { SetEntry, Workout } from '../models/workouts';
import { convertToLocalTime, MINUTE_MS } from '../rules/calendar';
import { convertToKg, getDisplayWeight } from '../rules/units';
import { FORMULA_START } from './history/cells';

/** The last column is not free text, because the importer ignores space at the end of a line. */
const HEADER = [
  'Start Time',
  'End Time',
  'Workout Name',
  'Exercise Name',
  'Set Order',
  'Set Type',
  'Weight',
  'Weight Unit',
  'Reps',
  'Seconds',
  'RPE',
  'Done',
  'Completed At',
  'Exercise Notes',
  'Workout Notes',
  'Exercise Order',
  'Superset',
  'Catalogue ID',
  'Equipment',
  'Tracking',
  'Muscle Group',
  'Time Zone',
  'Distance (m)',
] as const;

type CsvRow = Partial<Record<(typeof HEADER)[number], string | number | null>>;

export type ExportedWorkout = Pick<
  Workout,
  'name' | 'note' | 'startedAt' | 'endedAt' | 'timeZone' | 'blocks'
>;

/** Formats as local time with the offset at the workout's start, which identifies the instant across DST changes. */
function createTimeFormatter(workout: ExportedWorkout): (timestamp: number | null) => string {
  const { startedAt, timeZone } = workout;
  const offsetMs =
    Math.round((convertToLocalTime(startedAt, timeZone) - startedAt) / MINUTE_MS) * MINUTE_MS;
  const sign = offsetMs < 0 ? '-' : '+';
  const offset = sign + new Date(Math.abs(offsetMs)).toISOString().slice(11, 16);
  return (timestamp) =>
    timestamp === null ? '' : new Date(timestamp + offsetMs).toISOString().replace('Z', offset);
}

function buildSetCells(set: SetEntry, unit: Unit): CsvRow {
  // A weight that was entered in the other unit is written in kg, where it is exact.
  const displayWeight = getDisplayWeight(set.weightKg, unit);
  const isExact = convertToKg(displayWeight, unit) === set.weightKg;
  return {
    'Set Type': set.type,
    Weight: isExact ? displayWeight : set.weightKg,
    'Weight Unit': isExact ? unit : 'kg',
    Reps: set.reps,
    Seconds: set.durationSec,
    'Distance (m)': set.distanceM,
    RPE: set.rpe,
    Done: set.done ? 'yes' : 'no',
  };
}

function buildWorkoutRows(
  workout: ExportedWorkout,
  getExercise: ExerciseLookup,
  unit: Unit,
): CsvRow[] {
  const formatTime = createTimeFormatter(workout);
  return workout.blocks.flatMap(
    ({ exerciseId, note, supersetGroup, sets }, blockIndex): CsvRow[] => {
      const { name, barType, trackingType, muscleGroup } = getExercise(exerciseId);
      const blockCells: CsvRow = {
        'Start Time': formatTime(workout.startedAt),
        'End Time': formatTime(workout.endedAt),
        'Time Zone': workout.timeZone,
        'Workout Name': workout.name,
        'Workout Notes': workout.note,
        'Exercise Order': blockIndex + 1,
        'Exercise Name': name,
        'Exercise Notes': note,
        'Catalogue ID': findCatalogExercise(exerciseId)?.id,
        Superset: supersetGroup,
        Equipment: barType,
        Tracking: trackingType,
        'Muscle Group': muscleGroup,
      };
      if (sets.length === 0) return [{ ...blockCells, 'Set Type': 'note' }];
      return sets.map((set, setIndex) => ({
        ...blockCells,
        ...buildSetCells(set, unit),
        'Set Order': setIndex + 1,
        'Completed At': formatTime(set.completedAt),
      }));
    },
  );
}

/** Pads 1.125 to 1.1250, which no reader can take for a grouped integer. */
function formatCell(value: CsvRow[keyof CsvRow]): string {
  return typeof value === 'number' ? String(value).replace(/^\d\.\d{3}$/, '$&0') : (value ?? '');
}

/** Writes one row per set, each after a line break, to append to the text of `formatHistoryCsv`. */
export function formatHistoryCsvRows(
  workouts: readonly ExportedWorkout[],
  getExercise: ExerciseLookup,
  unit: Unit,
): string {
  const rows = workouts
    .flatMap((workout) => buildWorkoutRows(workout, getExercise, unit))
    .map((row) => HEADER.map((column) => formatCell(row[column])));
  return rows.length > 0 ? `\r\n${Papa.unparse(rows, { escapeFormulae: FORMULA_START })}` : '';
}

/** Writes the header and the rows. The history parser reads every value back unchanged. */
export function formatHistoryCsv(...input: Parameters<typeof formatHistoryCsvRows>): string {
  // Excel reads a file as UTF-8 only when it starts with a byte order mark.
  return Papa.BYTE_ORDER_MARK + Papa.unparse([HEADER]) + formatHistoryCsvRows(...input);
}
