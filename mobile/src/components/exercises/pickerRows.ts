import { listCatalogExercises } from '@rackmates/core/catalog/exercises';
import { searchExercises } from '@rackmates/core/catalog/exerciseSearch';
import { findAlternatives } from '@rackmates/core/guides/alternatives';
import type {
  BarType,
  CustomExercise,
  Exercise,
  MuscleGroup,
} from '@rackmates/core/models/exercises';
import type { Gym } from '@rackmates/core/models/gyms';
import { createChipOptions, MUSCLE_GROUP_LABELS } from './exerciseLabels';

const MAX_RECENT_ROW_COUNT = 12;
const MAX_ALTERNATIVE_ROW_COUNT = 8;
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

interface Replacement {
  exercise: Exercise;
  gym: Gym | undefined;
}

/** Within each section, the exercises that the user has done come first. */
function createAlternativeSections(
  { exercise, gym }: Replacement,
  candidates: readonly Exercise[],
  recentIds: readonly string[],
): PickerRow[] {
  const { sameMovement, sameMuscles } = findAlternatives(exercise, candidates, gym);
  const getPriority = ({ id }: Exercise): number => Number(recentIds.includes(id));
  const selectExercises = (exercises: Exercise[]): Exercise[] =>
    exercises
      .sort((left, right) => getPriority(right) - getPriority(left))
      .slice(0, MAX_ALTERNATIVE_ROW_COUNT);
  const suffix = gym ? ` at ${gym.name}` : '';
  return [
    ...createSection(`Same movement${suffix}`, selectExercises(sameMovement)),
    ...createSection(`Same muscles${suffix}`, selectExercises(sameMuscles)),
  ];
}

/** Lists each exercise at most once: by relevance with a query, otherwise in sections. */
export function buildPickerRows(
  { query, muscleGroup, barType }: ExerciseFilter,
  customExercises: readonly CustomExercise[],
  recentIds: readonly string[],
  replacement?: Replacement,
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

  const alternativeRows = replacement
    ? createAlternativeSections(replacement, exercises, recentIds)
    : [];
  const isNotAlternative = ({ id }: Exercise): boolean =>
    !alternativeRows.some(({ key }) => key === id);
  const exercisesById = new Map(
    exercises.filter(isNotAlternative).map((exercise) => [exercise.id, exercise]),
  );
  const hasHistory = recentIds.length > 0;
  const leadingExercises: Exercise[] = (hasHistory ? recentIds : POPULAR_EXERCISE_IDS)
    .flatMap((exerciseId) => exercisesById.get(exerciseId) ?? [])
    .slice(0, MAX_RECENT_ROW_COUNT);
  const isNotLeading = (exercise: Exercise): boolean =>
    isNotAlternative(exercise) && !leadingExercises.includes(exercise);
  const otherCatalogExercises = catalogExercises.filter(isNotLeading);
  return [
    ...alternativeRows,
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
