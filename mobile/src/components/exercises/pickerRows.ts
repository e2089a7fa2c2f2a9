import { listCatalogExercises } from '@rackmates/core/catalog/exercises';
import { searchExercises } from '@rackmates/core/catalog/exerciseSearch';
import type {
  BarType,
  CustomExercise,
  Exercise,
  MuscleGroup,
} from '@rackmates/core/models/exercises';
import { createChipOptions, MUSCLE_GROUP_LABELS } from './exerciseLabels';

const MAX_RECENT_ROW_COUNT = 12;
/** On Android, `localeCompare` constructs a collator for every comparison. */
const NAME_COLLATOR = new Intl.Collator();
/** Listed first until the user has a history. */
const POPULAR_EXERCISE_IDS = [
  'bench-press',
  'squat',
  'deadlift',
  'overhead-press',
  'barbell-row',
  'pull-up',
  'lat-pulldown',
  'leg-press',
  'romanian-deadlift',
  'lateral-raise',
  'dumbbell-curl',
  'triceps-pushdown',
];

export interface ExerciseFilter {
  query: string;
  muscleGroup: MuscleGroup | null;
  barType: BarType | null;
}

export type PickerRow =
  | { kind: 'heading'; key: string; title: string }
  | { kind: 'exercise'; key: string; exercise: Exercise | CustomExercise };

function createSection(title: string | null, exercises: readonly Exercise[]): PickerRow[] {
  const rows = exercises.map((exercise): PickerRow => ({
    kind: 'exercise',
    key: exercise.id,
    exercise,
  }));
  return title && rows.length > 0 ? [{ kind: 'heading', key: title, title }, ...rows] : rows;
}

/** Lists each exercise at most once: by relevance with a query, otherwise in sections. */
export function buildPickerRows(
  { query, muscleGroup, barType }: ExerciseFilter,
  customExercises: readonly CustomExercise[],
  recentIds: readonly string[],
): PickerRow[] {
  const matchesFilter = (exercise: Exercise): boolean =>
    (muscleGroup === null || exercise.muscleGroup === muscleGroup) &&
    (barType === null || exercise.barType === barType);
  const ownExercises = customExercises
    .filter(matchesFilter)
    .sort((left, right) => NAME_COLLATOR.compare(left.name, right.name));
  const archivedExercises = ownExercises.filter(({ isArchived }) => isArchived);
  const activeExercises = ownExercises.filter(({ isArchived }) => !isArchived);
  const catalogExercises = listCatalogExercises().filter(matchesFilter);
  const exercises = [...activeExercises, ...catalogExercises];

  if (query.trim()) {
    return [
      ...createSection(null, searchExercises(exercises, query, recentIds)),
      ...createSection('Archived', searchExercises(archivedExercises, query)),
    ];
  }

  const exercisesById = new Map(exercises.map((exercise) => [exercise.id, exercise]));
  const hasHistory = recentIds.length > 0;
  const leadingExercises: Exercise[] = (hasHistory ? recentIds : POPULAR_EXERCISE_IDS)
    .flatMap((exerciseId) => exercisesById.get(exerciseId) ?? [])
    .slice(0, MAX_RECENT_ROW_COUNT);
  const isNotLeading = (exercise: Exercise): boolean => !leadingExercises.includes(exercise);
  const otherCatalogExercises = catalogExercises.filter(isNotLeading);
  return [
    ...createSection(hasHistory ? 'Recent' : 'Popular', leadingExercises),
    ...createSection('Your exercises', activeExercises.filter(isNotLeading)),
    ...createChipOptions(MUSCLE_GROUP_LABELS).flatMap(({ value, label }) =>
      createSection(
        label,
        otherCatalogExercises.filter((exercise) => exercise.muscleGroup === value),
      ),
    ),
    ...createSection('Archived', archivedExercises),
  ];
}
