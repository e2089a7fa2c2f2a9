import { useLeaveGuard } from '../../hooks/ui/useLeaveGuard';
import { confirmAction } from '../../stores/overlays/dialogStore';
import { dismissToast } from '../../stores/overlays/toastStore';
import { hasWorkoutDraft, removeWorkoutDraft } from '../../stores/workout/editorSources';

async function confirmDiscardDraft(draftKey: string): Promise<boolean> {
  const isConfirmed = await confirmAction({
    title: 'Discard your changes?',
    message: "Your changes to this workout haven't been saved.",
    confirmLabel: 'Discard changes',
    cancelLabel: 'Keep editing',
    isDestructive: true,
  });
  if (!isConfirmed) return false;
  // An Undo that outlived the screen would create the draft again.
  dismissToast();
  removeWorkoutDraft(draftKey);
  return true;
}

/** Asks before Close or Android's Back leaves the unsaved changes of a past workout. */
export function useDraftLeaveGuard(draftKey: string): void {
  useLeaveGuard(() => !hasWorkoutDraft(draftKey) || confirmDiscardDraft(draftKey));
}
