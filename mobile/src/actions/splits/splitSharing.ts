import type { Split } from '@rackmates/core/models/splits';
import type { SplitShareDetail } from '@rackmates/core/models/splitShares';
import { createSplitMessageContent, summarizeSplit } from '@rackmates/core/rules/splitSnapshots';
import { replaceScreen } from '../../navigation/routes/navigation';
import { getNow, getServices } from '../../services/appServices';
import { getSession } from '../../stores/account/accountSession';
import { confirmAction } from '../../stores/overlays/dialogStore';
import { showToast } from '../../stores/overlays/toastStore';
import { activateSplit } from '../../stores/splits/splitsStore';
import { updateSplit } from './splitActions';
import { buildSnapshotDraft, takeSplitCopy } from './splitSnapshots';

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

/** Takes a copy, makes it the active split and opens it. */
export function adoptSharedSplit({ id, snapshot }: SplitShareDetail): void {
  const splitId = takeSplitCopy(id, snapshot);
  if (!splitId) return;
  activateSplit(splitId);
  replaceScreen('SplitOverview', { splitId });
}

export function saveSharedSplit({ id, snapshot }: SplitShareDetail): void {
  if (takeSplitCopy(id, snapshot)) showToast({ message: 'Saved to your splits' });
}
