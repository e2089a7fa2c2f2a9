import type { HistoryImport } from '@rackmates/core/models/imports';
import { confirmAction } from '../../stores/dialogStore';
import { resetImportFlow } from '../../stores/importFlowStore';
import { undoImport } from '../../stores/importUpload';
import { showToast } from '../../stores/toastStore';
import { formatCount } from '../../utils/format';

export async function confirmUndoImport({ id, workoutCount }: HistoryImport): Promise<void> {
  const isConfirmed = await confirmAction({
    title: 'Undo this import?',
    message: `This removes the ${formatCount(workoutCount, 'workout')} it added, with any changes you've made since. You can import the file again later.`,
    confirmLabel: 'Remove workouts',
    isDestructive: true,
  });
  if (!isConfirmed) return;
  await undoImport(id);
  resetImportFlow();
  showToast({ message: 'Import undone' });
}
