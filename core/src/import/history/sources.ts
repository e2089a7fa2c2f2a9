import type { ColumnRole } from '../../models/importOptions';
import type { HistorySource } from '../../models/imports';
import { getLabelKey } from './labels';

export interface SourceDefinition {
  source: HistorySource;
  /** A header with all of these labels is from the source. */
  labels: readonly string[];
  /** The labels whose role the values would otherwise have to decide, by `LabelMatch.key`. */
  rolesByKey?: Readonly<Record<string, ColumnRole>>;
  hasUnquotedNames?: boolean;
  /** Each weight is also given in the other unit, rounded to plates. The bodyweight's cell names the logged unit. */
  hasRoundedConversions?: boolean;
  /** For a label, the label of the column that applies where its cell is blank. */
  fallbackLabels?: Readonly<Record<string, string>>;
}

const STRONG = {
  source: 'strong',
  rolesByKey: { duration: 'workoutDuration', dauer: 'workoutDuration', duree: 'workoutDuration' },
} as const;
const STRONGLIFTS = {
  source: 'stronglifts',
  rolesByKey: { note: 'workoutNote', duration: 'workoutDuration' },
} as const;
const FITNOTES = { source: 'fitnotes', rolesByKey: { time: 'setDuration' } } as const;

/** The first definition that matches applies. */
const SOURCE_DEFINITIONS: readonly SourceDefinition[] = [
  { source: 'rackmates', labels: ['Catalogue ID'] },
  {
    source: 'hevy',
    labels: ['exercise_title', 'set_type'],
    rolesByKey: { duration: 'setDuration' },
  },
  {
    source: 'fitbod',
    labels: ['isWarmup', 'Incline', 'Resistance'],
    rolesByKey: { duration: 'setDuration' },
  },
  {
    source: 'liftosaur',
    labels: ['Workout DateTime', 'Completed Reps'],
    fallbackLabels: {
      'Completed Weight Value': 'Required Weight Value',
      'Completed Weight Unit': 'Required Weight Unit',
    },
  },
  {
    source: 'repcount',
    labels: ['Workout Start', 'Workout End'],
    rolesByKey: { duration: 'setDuration' },
  },
  {
    source: 'lyfta',
    labels: ['Title', 'Duration', 'Exercise', 'Set Type'],
    rolesByKey: { duration: 'workoutDuration', time: 'setDuration' },
  },
  {
    source: 'progression',
    labels: ['Set Timestamp', 'Session Duration (s)'],
    rolesByKey: { time: 'startTime' },
  },
  { ...STRONGLIFTS, labels: ['Program Name', 'Set 1 (Reps)'] },
  { ...STRONGLIFTS, labels: ['Exercise 1', 'Weight (LB)', 'Set 1'], hasRoundedConversions: true },
  { ...STRONG, labels: ['Set Order', 'Exercise Name'] },
  { ...STRONG, labels: ['Reihenfolge festlegen'] },
  { ...STRONG, labels: ['Ordre de la série'] },
  { ...FITNOTES, labels: ['Category', 'Distance Unit'], hasUnquotedNames: true },
  { ...FITNOTES, labels: ['Categories', 'IsWarmup', 'StartTime'] },
];

const STRONG_HEADERS = ['RPE', 'Notes,Workout Notes,RPE'].map((lastLabels) =>
  `Date,Workout Name,Duration,Exercise Name,Set Order,Weight,Reps,Distance,Seconds,${lastLabels}`.split(
    ',',
  ),
);
/** A row of `STRONG_HEADERS`, joined by tabs, up to its seconds. */
const STRONG_ROW =
  /^\d{4}-\d\d-\d\d [^\t]+\t[^\t]*\t\d+ ?\p{L}[^\t]*\t[^\t]+\t[^\t]+(?:\t[-\d.,]+){4}\t/u;

export function identifySource(labels: readonly string[]): SourceDefinition {
  const keys = new Set(labels.map(getLabelKey));
  const definition = SOURCE_DEFINITIONS.find((entry) =>
    entry.labels.every((label) => keys.has(getLabelKey(label))),
  );
  return definition ?? { source: 'other', labels: [] };
}

/** Strong translates its header but keeps the column order, so the first row identifies the English labels. */
export function findStrongLabels(
  headerCells: readonly string[],
  rowCells: readonly string[],
): string[] | undefined {
  const labels = STRONG_HEADERS.find(({ length }) => length === headerCells.length);
  const isHeader = headerCells.every((cell) => /^\D+$/.test(cell));
  return labels && isHeader && STRONG_ROW.test(rowCells.join('\t')) ? labels : undefined;
}
