import { ApiError } from '@rackmates/core/models/errors';
import { MAX_CUSTOM_EXERCISES, MAX_SPLIT_STORAGE_BYTES } from '@rackmates/core/models/limits';
import type { Programme } from '@rackmates/core/models/splits';
import type { SplitSnapshot, SplitSnapshotDraft } from '@rackmates/core/models/splitSnapshots';
import { listItems } from '@rackmates/core/rules/programmes';
import { createSplitSnapshot, replaceExerciseIds } from '@rackmates/core/rules/splitSnapshots';
import { getServices } from '../../services/appServices';
import {
  findEquivalentExercise,
  findOrCreateExercise,
  getExercise,
  listCustomExercises,
} from '../../stores/exercises/exercisesStore';
import { showToast } from '../../stores/overlays/toastStore';
import { useSplitsStore } from '../../stores/splits/splitsStore';
import { checkSplitLimit, createSplit } from './splitActions';

function showRefusal(message: string): undefined {
  showToast({ message, isError: true });
}

/** Returns `undefined`, and shows the reason, for a split that the server would refuse to share. */
export function buildSnapshotDraft(
  split: Programme,
  includesNotes: boolean,
): SplitSnapshotDraft | undefined {
  if (listItems(split).length === 0) return showRefusal('Add an exercise to this split first.');
  try {
    return { ...createSplitSnapshot(split, getExercise, includesNotes), includesNotes };
  } catch (error) {
    if (!(error instanceof ApiError) || error.code !== 'offensive_text') throw error;
    return showRefusal("A name or note in this split has a word that can't be shared.");
  }
}

/**
 * Returns the id of a new split with the day and item ids of `snapshot`.
 * At a limit it creates nothing, shows the reason and returns `undefined`.
 */
export function createSplitFromSnapshot(
  sourceId: string,
  snapshot: SplitSnapshot,
): string | undefined {
  if (!checkSplitLimit()) return undefined;
  // A lower bound of the size that the server measures.
  const splitDays = [snapshot, ...useSplitsStore.getState().splits].map(({ days }) => days);
  if (JSON.stringify(splitDays).length > MAX_SPLIT_STORAGE_BYTES) {
    return showRefusal('Your splits have filled their storage. Delete one first.');
  }
  const { customExercises } = snapshot;
  const newExercises = customExercises.filter((exercise) => !findEquivalentExercise(exercise));
  if (listCustomExercises().length + newExercises.length > MAX_CUSTOM_EXERCISES) {
    return showRefusal(
      `This split would take you past the limit of ${MAX_CUSTOM_EXERCISES} custom exercises.`,
    );
  }
  const ownIdsById = new Map(
    customExercises.map((exercise) => [exercise.id, findOrCreateExercise(exercise).id]),
  );
  const splitId = getServices().generateId();
  createSplit(splitId, { ...replaceExerciseIds(snapshot, ownIdsById), sourceId });
  return splitId;
}
