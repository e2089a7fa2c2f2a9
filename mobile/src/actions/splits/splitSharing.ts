import type { Split } from '@rackmates/core/models/splits';
import type { SplitShareDetail } from '@rackmates/core/models/splitShares';
import { copyProgramme } from '@rackmates/core/rules/programmes';
import { createSplitMessageContent, summarizeSplit } from '@rackmates/core/rules/splitSnapshots';
import { replaceScreen } from '../../navigation/routes/navigation';
import { getNow, getServices } from '../../services/appServices';
import { getSession } from '../../stores/account/accountSession';
import { confirmAction } from '../../stores/overlays/dialogStore';
import { showToast } from '../../stores/overlays/toastStore';
import { activateSplit, findSplitCopy } from '../../stores/splits/splitsStore';
import { inheritTrainingMaxes, updateSplit } from './splitActions';
import { buildSnapshotDraft, createSplitFromSnapshot } from './splitSnapshots';

/** Queues a message with the split as it is now. Returns the share's id, or `undefined` after showing why not. */
export function sendSplit(
  split: Split,
  threadId: string,
  includesNotes: boolean,
): string | undefined {
  const draft = buildSnapshotDraft(split, includesNotes);
  if (!draft) return undefined;
  const id = getServices().generateId();
  getSession().chatClient.sendMessage({
    ...createSplitMessageContent(summarizeSplit(draft)),
    id,
    threadId,
    splitShare: { splitId: split.id, split: draft },
    createdAt: getNow(),
  });
  return id;
}

export function setProfileSharing(split: Split, profileSharing: Split['profileSharing']): void {
  if (profileSharing && !buildSnapshotDraft(split, profileSharing === 'withNotes')) return;
  updateSplit(split.id, () => ({ profileSharing }));
}

/** Queues the deletion of the shares' messages. Resolves to `false` if the user declines. */
export async function confirmStopSharing(shareIds: readonly string[]): Promise<boolean> {
  const isConfirmed = await confirmAction({
    title: 'Stop sharing this split?',
    message: 'It will be deleted from the chat. Anyone who took a copy keeps it.',
    confirmLabel: 'Stop sharing',
    isDestructive: true,
  });
  if (isConfirmed) shareIds.forEach(getSession().chatClient.discardMessage);
  return isConfirmed;
}

/** Returns the id of a new split, or `undefined` after showing why not. */
function createCopy({ id, snapshot }: SplitShareDetail): string | undefined {
  const copy = copyProgramme(snapshot, getServices().generateId);
  return createSplitFromSnapshot(id, { ...snapshot, ...copy });
}

function activateAndOpenSplit(splitId: string): void {
  activateSplit(splitId);
  replaceScreen('SplitOverview', { splitId });
}

/** Takes a copy unless the user has one, makes it the active split and opens it. */
export function adoptSharedSplit(share: SplitShareDetail): void {
  const splitId = findSplitCopy(share.id)?.id ?? createCopy(share);
  if (splitId) activateAndOpenSplit(splitId);
}

export function saveSharedSplit(share: SplitShareDetail): void {
  if (findSplitCopy(share.id) ?? createCopy(share)) showToast({ message: 'Saved to your splits' });
}

/** Adopts the current version of a profile's split. `earlierCopy` may hold the user's edits, so it stays. */
export async function confirmNewCopy(share: SplitShareDetail, earlierCopy: Split): Promise<void> {
  const isConfirmed = await confirmAction({
    title: 'Take a new copy?',
    message:
      'This version becomes your active split, from its first day and with the training maxes you have reached. Your earlier copy stays in your splits.',
    confirmLabel: 'Take it',
  });
  const splitId = isConfirmed && createCopy(share);
  if (!splitId) return;
  updateSplit(splitId, (copy) => inheritTrainingMaxes(copy, earlierCopy));
  activateAndOpenSplit(splitId);
}
