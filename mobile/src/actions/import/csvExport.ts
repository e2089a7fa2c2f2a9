import { formatHistoryCsv, formatHistoryCsvRows } from '@rackmates/core/import/historyExport';
import { listWorkouts } from '../../services/history/reads/workoutPages';
import { listAllWorkoutIds } from '../../services/history/reads/workoutReads';
import { getSession } from '../../stores/account/accountSession';
import { getCurrentUser } from '../../stores/account/authStore';
import { getExercise } from '../../stores/exercises/exercisesStore';
import { readHistory } from '../../stores/history/historyReads';
import { refreshBootstrap } from '../../stores/sync/bootstrapStore';
import { useConnectionStore } from '../../stores/sync/connectionStore';

const WORKOUTS_PER_PIECE = 100;

async function* generateCsvPieces(): AsyncGenerator<string> {
  const { unit } = getCurrentUser();
  const workoutIds = await readHistory(listAllWorkoutIds);
  yield formatHistoryCsv([], getExercise, unit);
  while (workoutIds.length > 0) {
    const workouts = await readHistory(listWorkouts, workoutIds.splice(0, WORKOUTS_PER_PIECE));
    yield formatHistoryCsvRows(workouts, getExercise, unit);
  }
}

/** Needs a connection only while the device lacks a part of the history. */
export async function buildCsvExport(): Promise<AsyncIterable<string>> {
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
  return generateCsvPieces();
}
