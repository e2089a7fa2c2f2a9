import { findCatalogExercise } from '../catalog/exercises';
import { ApiError, OFFENSIVE_TEXT_ISSUE } from '../models/errors';
import type { ExerciseLookup } from '../models/exercises';
import type { Programme, Split, SplitItem } from '../models/splits';
import {
  splitSnapshotSchema,
  type SplitAttachment,
  type SplitSnapshot,
  type SplitSnapshotDraft,
  type SplitSummary,
} from '../models/splitSnapshots';
import { extractProgramme, listExerciseIds, listItems } from './programmes';
import { containsSlur } from './slurs';
import { listWeekIds } from './splitRotation';
import { assertValidProgramme } from './trainingValidation';

/** Drops each day's weekdays, which are its owner's schedule. */
function mapItems(programme: Programme, mapItem: (item: SplitItem) => SplitItem): Programme {
  const days = programme.days.map(({ id, name, items }) => ({
    id,
    name,
    items: items.map(mapItem),
  }));
  return { ...programme, days };
}

function removeNote({ note: _, ...item }: SplitItem): SplitItem {
  return item;
}

export function hasItemNotes(programme: Programme): boolean {
  return listItems(programme).some(({ note }) => note);
}

export function listSnapshotTexts(snapshot: SplitSnapshot): string[] {
  const { weeks = [], days, customExercises } = snapshot;
  return [
    ...[snapshot, ...weeks, ...days, ...customExercises].map(({ name }) => name),
    ...listItems(snapshot).flatMap(({ note }) => note ?? []),
  ];
}

/** Resolves the ids in `snapshot`, and throws `exercise_not_found` for any other. */
export function createSnapshotLookup({ customExercises }: SplitSnapshot): ExerciseLookup {
  const exercisesById = new Map(customExercises.map((exercise) => [exercise.id, exercise]));
  return (exerciseId) => {
    const exercise = findCatalogExercise(exerciseId) ?? exercisesById.get(exerciseId);
    if (exercise) return exercise;
    throw new ApiError(
      'exercise_not_found',
      `exerciseId ${exerciseId} is neither in the catalogue nor in customExercises`,
    );
  };
}

/**
 * Returns what other users may see of a split: no fixed load, starting weight, training max, position,
 * weekday or exercise note. Throws an `ApiError` for a split that is empty, inconsistent or has a slur.
 */
export function createSplitSnapshot(
  split: Programme,
  getExercise: ExerciseLookup,
  includesNotes = false,
): SplitSnapshot {
  const programme = mapItems(extractProgramme(split), includesNotes ? (item) => item : removeNote);
  if (listItems(programme).length === 0) {
    throw new ApiError('invalid_input', 'days must have at least one item');
  }
  assertValidProgramme(programme);
  const customExercises = listExerciseIds(programme)
    .filter((exerciseId) => !findCatalogExercise(exerciseId))
    .map(getExercise);
  // Parsing drops every undeclared field, such as a custom exercise's note.
  const snapshot = splitSnapshotSchema.parse({ ...programme, customExercises });
  if (listSnapshotTexts(snapshot).some(containsSlur)) {
    throw new ApiError('offensive_text', `A shared name or note ${OFFENSIVE_TEXT_ISSUE}`);
  }
  return snapshot;
}

/** The server stores only this result, whatever a client left in `draft`. */
export function sanitizeSnapshotDraft(draft: SplitSnapshotDraft): SplitSnapshot {
  return createSplitSnapshot(draft, createSnapshotLookup(draft), draft.includesNotes);
}

/** Returns `null` for a split that is not on its owner's profile, or that cannot be shared as it is. */
export function createProfileSnapshot(
  split: Split,
  getExercise: ExerciseLookup,
): SplitSnapshot | null {
  if (!split.profileSharing) return null;
  try {
    return createSplitSnapshot(split, getExercise, split.profileSharing === 'withNotes');
  } catch (error) {
    if (error instanceof ApiError) return null;
    throw error;
  }
}

export function createSplitMessageContent(
  summary: SplitSummary,
  copyOwnerIds: string[] = [],
): { body: string; attachment: SplitAttachment } {
  return {
    body: `Shared a split: ${summary.name}`,
    attachment: { ...summary, type: 'split', copyOwnerIds },
  };
}

export function summarizeSplit(programme: Programme): SplitSummary {
  return {
    name: programme.name,
    dayCount: programme.days.filter(({ items }) => items.length > 0).length,
    weekCount: listWeekIds(programme).length,
  };
}

/** Returns a programme in which `ownIdsById` replaces the custom exercise ids. */
export function replaceExerciseIds(
  { name, weeks, days }: SplitSnapshot,
  ownIdsById: ReadonlyMap<string, string>,
): Programme {
  const getOwnId = (exerciseId: string): string => ownIdsById.get(exerciseId) ?? exerciseId;
  return mapItems({ name, weeks, days }, (item) => ({
    ...item,
    exerciseId: getOwnId(item.exerciseId),
    trainingMaxExerciseId: item.trainingMaxExerciseId && getOwnId(item.trainingMaxExerciseId),
  }));
}
