import type { HistoryImport } from '@rackmates/core/models/imports';
import { resetImportFlow } from '../../stores/import/importFlowStore';
import { confirmAction } from '../../stores/overlays/dialogStore';
import { showToast } from '../../stores/overlays/toastStore';
import { formatCount } from '../../utils/format';
import { undoImport } from './importUpload';

export async function confirmUndoImport(historyImport: HistoryImport): Promise<void> {
  const { workoutCount, additionCount } = historyImport;
  const additionsText = additionCount
    ? ' Its splits, gyms, goals, measurements, progress photos and settings go too.'
    : '';
  const isConfirmed = await confirmAction({
    title: 'Undo this import?',
    message: `This removes the ${formatCount(workoutCount, 'workout')} it added, with any changes you've made since.${additionsText} You can import the file again later.`,
    confirmLabel: additionCount ? 'Undo import' : 'Remove workouts',
    isDestructive: true,
  });
  if (!isConfirmed) return;
  await undoImport(historyImport);
  resetImportFlow();
  showToast({ message: 'Import undone' });
}
