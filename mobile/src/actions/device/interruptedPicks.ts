import type { AccountSession } from '../../stores/account/accountSession';
import { takeInterruptedPick } from '../../stores/account/pendingPickStore';
import { showErrorToast } from '../../stores/overlays/toastStore';
import { runAfterLaunch } from '../../stores/sync/launchStore';
import { recoverPicture } from '../account/pictures';
import { recoverProgressPhoto } from '../body/bodyActions';
import { recoverMessagePhotos } from '../chat/messagePhotos';

/** The Card Editor and the plan import recover their own photos when they open. */
export function resumeInterruptedPick(session: AccountSession): void {
  const date = takeInterruptedPick('progressPhoto');
  const draftId = takeInterruptedPick('chat');
  const ownerId = takeInterruptedPick('picture');
  const scheduleRecovery = (recoverPhotos: () => Promise<void>): void =>
    session.onStop(runAfterLaunch(() => void recoverPhotos().catch(showErrorToast)));
  if (date) scheduleRecovery(() => recoverProgressPhoto(date));
  if (draftId) scheduleRecovery(() => recoverMessagePhotos(draftId));
  if (ownerId) scheduleRecovery(() => recoverPicture(ownerId));
}
