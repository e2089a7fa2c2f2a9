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

const UNIT_SUFFIX = /(?:^| )(kgs?|lbs?|km|mi|miles|meters|m)$/;

const COLUMNS_BY_ALIAS = new Map(
  Object.entries(ALIASES_BY_COLUMN).flatMap(([column, aliases]) =>
    aliases.map((alias) => [alias.replaceAll(' ', ''), column as Column] as const),
  ),
);

export interface Layout {
  source: HistorySource;
  indexByColumn: Partial<Record<Column, number>>;
  /** The units that the header states, as in `Weight (kg)`. */
  unitByColumn: Partial<Record<Column, string>>;
}

/** Returns lower-case ASCII words separated by single spaces. */
export function normalizeLabel(label: string): string {
  return label
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/[^a-z0-9]+/g, ' ')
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
    const column = findColumn(label) ?? findColumn(label.replace(UNIT_SUFFIX, ''));
    if (!column || column in indexByColumn) return;
    indexByColumn[column] = index;
    unitByColumn[column] = UNIT_SUFFIX.exec(label)?.[1];
  });
  if (!REQUIRED_COLUMNS.every((column) => column in indexByColumn)) return null;
  const source = SOURCE_COLUMNS.find(([column]) => column in indexByColumn)?.[1] ?? 'other';
  return { source, indexByColumn, unitByColumn };
}
