import { MAX_SPLITS_PER_USER } from '@rackmates/core/models/limits';
import type { Split } from '@rackmates/core/models/splits';
import { copyDay, truncateName } from '@rackmates/core/rules/splitEditing';
import { getNow, getServices } from '../../services/appServices';
import { confirmAction } from '../../stores/overlays/dialogStore';
import { showToast } from '../../stores/overlays/toastStore';
import { deleteSplit, getSplit, saveSplit, useSplitsStore } from '../../stores/splits/splitsStore';

export type SplitContent = Pick<Split, 'name' | 'days'>;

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
export function createSplit(splitId: string, { name, days }: SplitContent): boolean {
  if (!checkSplitLimit()) return false;
  const [activeSplit] = useSplitsStore.getState().splits;
  const activatedAt = activeSplit ? Math.max(0, activeSplit.activatedAt - 1) : getNow();
  saveSplit({ id: splitId, name, days, activatedAt });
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

export function duplicateSplit({ name, days }: SplitContent): void {
  const { generateId } = getServices();
  createSplit(generateId(), {
    name: truncateName(`${name} copy`),
    days: days.map((day) => copyDay(day, generateId)),
  });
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
