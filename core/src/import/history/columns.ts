import type { HistorySource } from '../../models/imports';

/** The header spellings of every source, as `normalizeLabel` returns them. */
const ALIASES_BY_COLUMN = {
  startedAt: ['date', 'start time', 'datum', 'fecha', 'data'],
  endedAt: ['end time'],
  timeZone: ['time zone'],
  workoutName: ['workout name', 'workout title', 'title', 'nom de l entrainement'],
  workoutDuration: ['duration', 'duration sec', 'workout duration', 'dauer', 'duree'],
  workoutNote: ['workout notes', 'description', 'workout notizen', 'notes d entrainement'],
  blockNumber: ['exercise order'],
  exerciseName: [
    'exercise name',
    'exercise title',
    'exercise',
    'name der ubung',
    'nom de l exercice',
  ],
  catalogId: ['catalogue id'],
  barType: ['equipment'],
  trackingType: ['tracking'],
  muscleGroup: ['muscle group', 'category'],
  supersetGroup: ['superset', 'superset id'],
  note: ['notes', 'exercise notes', 'comment', 'notizen'],
  setOrder: ['set order', 'set index', 'reihenfolge festlegen', 'ordre de la serie'],
  setType: ['set type'],
  weight: ['weight', 'kg', 'kgs', 'lb', 'lbs', 'gewicht', 'poids'],
  /** The weight in the other unit, where a header has both. */
  secondWeight: [],
  weightUnit: ['weight unit', 'unit'],
  reps: ['reps', 'repetitions', 'wiederh', 'wiederholungen'],
  rpe: ['rpe'],
  distance: ['distance', 'km', 'mi', 'miles', 'entfernung'],
  distanceUnit: ['distance unit'],
  setDuration: ['seconds', 'duration seconds', 'time', 'sekunden', 'secondes'],
  done: ['done'],
  completedAt: ['completed at'],
} satisfies Record<string, string[]>;

export type Column = keyof typeof ALIASES_BY_COLUMN;

const REQUIRED_COLUMNS: readonly Column[] = ['startedAt', 'exerciseName', 'weight', 'reps'];

/** The first of these columns that a header has identifies its source. */
const SOURCE_COLUMNS: readonly [Column, HistorySource][] = [
  ['catalogId', 'rackmates'],
  ['setType', 'hevy'],
  ['setOrder', 'strong'],
  ['muscleGroup', 'fitnotes'],
];

const STRONG_HEADERS = ['RPE', 'Notes,Workout Notes,RPE'].map((lastLabels) =>
  `Date,Workout Name,Duration,Exercise Name,Set Order,Weight,Reps,Distance,Seconds,${lastLabels}`.split(
    ',',
  ),
);
/** A row of `STRONG_HEADERS`, joined by tabs, up to its seconds. */
const STRONG_ROW =
  /^\d{4}-\d\d-\d\d [^\t]+\t[^\t]*\t\d+ ?\p{L}[^\t]*\t[^\t]+\t[^\t]+(?:\t[-\d.,]+){4}\t/u;

const UNIT_SUFFIX = /(?:^| )(kgs?|lbs?|km|mi|miles|meters|m)$/;

const COLUMNS_BY_ALIAS = new Map(
  Object.entries(ALIASES_BY_COLUMN).flatMap(([column, aliases]) =>
    aliases.map((alias: string) => [alias.replaceAll(' ', ''), column as Column] as const),
  ),
);

export interface Layout {
  source: HistorySource;
  columnCount: number;
  indexByColumn: Partial<Record<Column, number>>;
  /** The units that the header states, as in `Weight (kg)`. */
  unitByColumn: Partial<Record<Column, string>>;
}

/** Returns lower-case words without diacritics, separated by single spaces. */
export function normalizeLabel(label: string): string {
  return label
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/[^\p{L}\d]+/gu, ' ')
    .trim();
}

function findColumn(label: string): Column | undefined {
  return COLUMNS_BY_ALIAS.get(label.replaceAll(' ', ''));
}

/** Returns `null` unless `cells` is the header of a history file. */
export function recognizeLayout(cells: readonly string[]): Layout | null {
  const indexByColumn: Layout['indexByColumn'] = {};
  const unitByColumn: Layout['unitByColumn'] = {};
  cells.map(normalizeLabel).forEach((label, index) => {
    const unit = UNIT_SUFFIX.exec(label)?.[1];
    let column = findColumn(label) ?? findColumn(label.replace(UNIT_SUFFIX, ''));
    if (column === 'weight' && unit && unitByColumn.weight) column = 'secondWeight';
    if (!column || column in indexByColumn) return;
    indexByColumn[column] = index;
    unitByColumn[column] = unit;
  });
  if (!REQUIRED_COLUMNS.every((column) => column in indexByColumn)) return null;
  const source = SOURCE_COLUMNS.find(([column]) => column in indexByColumn)?.[1] ?? 'other';
  return { source, columnCount: cells.length, indexByColumn, unitByColumn };
}

/** Strong translates its header but keeps the column order, so the first row identifies the layout. */
export function recognizeTranslatedLayout(
  headerCells: readonly string[],
  rowCells: readonly string[],
): Layout | null {
  const labels = STRONG_HEADERS.find(({ length }) => length === headerCells.length);
  const isHeader = headerCells.every((cell) => /^\D+$/.test(cell));
  return labels && isHeader && STRONG_ROW.test(rowCells.join('\t'))
    ? recognizeLayout(labels)
    : null;
}
