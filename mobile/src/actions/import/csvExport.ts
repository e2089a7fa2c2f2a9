import { formatHistoryCsv } from '@rackmates/core/import/historyExport';
import { listAllWorkouts } from '../../services/history/reads/workoutReads';
import { getSession } from '../../stores/account/accountSession';
import { getCurrentUser } from '../../stores/account/authStore';
import { getExercise } from '../../stores/exercises/exercisesStore';
import { readHistory } from '../../stores/history/historyReads';
import { refreshBootstrap } from '../../stores/sync/bootstrapStore';
import { useConnectionStore } from '../../stores/sync/connectionStore';

/** Needs a connection only while the device lacks a part of the history. */
export async function buildCsvExport(): Promise<string> {
  const { downloadChanges, statusStore } = getSession().history;
  const isComplete = (): boolean => {
    const { progress, workoutRevision } = statusStore.getState();
    return progress === null && workoutRevision >= 0;
  };
  if (!isComplete() || useConnectionStore.getState().status === 'online') {
    // The file must name the custom exercises that another device created.
    await refreshBootstrap().catch(() => undefined);
    await downloadChanges();
  }
  if (!isComplete()) throw statusStore.getState().error;
  return formatHistoryCsv(await readHistory(listAllWorkouts), getExercise, getCurrentUser().unit);
}
