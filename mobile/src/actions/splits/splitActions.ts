import { MAX_SPLITS_PER_USER } from '@rackmates/core/models/limits';
import type { Programme, Split, SplitPosition } from '@rackmates/core/models/splits';
import { copyProgramme, listTrainingMaxExerciseIds } from '@rackmates/core/rules/programmes';
import {
  applyStartingWeights,
  listStartingWeights,
} from '@rackmates/core/rules/progression/startingWeights';
import { truncateName } from '@rackmates/core/rules/splitEditing';
import { getNow, getServices } from '../../services/appServices';
import { confirmAction } from '../../stores/overlays/dialogStore';
import { showToast } from '../../stores/overlays/toastStore';
import { getNextPosition, getProgressionContext } from '../../stores/splits/progression';
import { deleteSplit, getSplit, saveSplit, useSplitsStore } from '../../stores/splits/splitsStore';

export type SplitContent = Programme &
  Pick<Split, 'trainingMaxes' | 'chosenPosition' | 'sourceId' | 'profileSharing'>;

/** Returns `false`, and shows an error toast, when the account already has `MAX_SPLITS_PER_USER` splits. */
export function checkSplitLimit(): boolean {
  const isBelowLimit = useSplitsStore.getState().splits.length < MAX_SPLITS_PER_USER;
  if (!isBelowLimit) {
    showToast({
      message: `You can keep up to ${MAX_SPLITS_PER_USER} splits. Delete one first.`,
      isError: true,
    });
  }
  return isBelowLimit;
}

/** Returns `false` at the limit. The split is active only when it is the account's first. */
export function createSplit(
  splitId: string,
  { name, weeks, days, trainingMaxes, chosenPosition, sourceId }: SplitContent,
): boolean {
  if (!checkSplitLimit()) return false;
  const [activeSplit] = useSplitsStore.getState().splits;
  const activatedAt = activeSplit ? Math.max(0, activeSplit.activatedAt - 1) : getNow();
  saveSplit({
    id: splitId,
    name,
    weeks,
    days,
    trainingMaxes,
    chosenPosition,
    sourceId,
    activatedAt,
  });
  return true;
}

/** Applies `update` to the stored split, which may have changed since the caller rendered. */
export function updateSplit(
  splitId: string,
  update: (content: SplitContent) => Partial<SplitContent>,
): void {
  const split = getSplit(splitId);
  if (split) saveSplit({ ...split, ...update(split) });
}

/** Makes `position` the next one, on every device. */
export function jumpToPosition(splitId: string, position: SplitPosition): void {
  updateSplit(splitId, () => ({ chosenPosition: { ...position, setAt: getNow() } }));
}

/** Returns `copy` with those of the training maxes reached in `original` that it uses. */
export function inheritTrainingMaxes(copy: SplitContent, original: Split): SplitContent {
  const position = getNextPosition(original) ?? { weekId: null, cycle: 1 };
  const usedIds = listTrainingMaxExerciseIds(copy);
  const trainingMaxes = listStartingWeights(getProgressionContext(), original, position).filter(
    ({ kind, exerciseId, isProposal }) =>
      kind === 'trainingMax' && !isProposal && usedIds.includes(exerciseId),
  );
  return applyStartingWeights(copy, trainingMaxes, getNow());
}

export function duplicateSplit(split: Split): void {
  const { generateId } = getServices();
  const copy = { ...copyProgramme(split, generateId), name: truncateName(`${split.name} copy`) };
  createSplit(generateId(), inheritTrainingMaxes(copy, split));
}

export async function confirmDeleteSplit({ id, name }: Split): Promise<void> {
  const isConfirmed = await confirmAction({
    title: `Delete ${name}?`,
    message: "The workouts you've logged with it stay in your history.",
    confirmLabel: 'Delete split',
    isDestructive: true,
  });
  if (isConfirmed) deleteSplit(id);
}
