import {
  trainingRoutes,
  type HistorySnapshot,
  type TrainingEvents,
} from '@rackmates/core/models/training';
import { createTombstone } from '@rackmates/core/rules/tombstones';
import type { ApiClient } from '../apiClient';
import type { Replica } from '../outbox/replica';
import { ignoreNotFound } from '../requestErrors';
import { createRetryingTask, type GetRetryDelayMs } from '../retryingTask';
import type { WorkoutEntity } from './workoutKind';

export interface WorkoutDownloaderOptions {
  apiClient: ApiClient;
  /** Stores last-time numbers. It runs before the workouts that they cover are evicted. */
  storePerformances: (performances: HistorySnapshot['performances']) => void;
  getRetryDelayMs: GetRetryDelayMs;
}

/** Fetches the workout changes that the server announces and the device does not hold yet. */
interface WorkoutDownloader {
  applyHistorySnapshot: (snapshot: HistorySnapshot) => void;
  handleWorkoutUpdate: (update: TrainingEvents['workout:update']) => void;
  handleHistoryUpdate: (update: TrainingEvents['history:update']) => void;
  stopDownloads: () => void;
}

export function createWorkoutDownloader(
  workouts: Replica<WorkoutEntity>,
  { apiClient, storePerformances, getRetryDelayMs }: WorkoutDownloaderOptions,
): WorkoutDownloader {
  const announcedRevisionsById = new Map<string, number>();
  let announcedHistoryRevision = 0;
  let historyRevision = -1;
  let isStopped = false;

  function applyHistorySnapshot(snapshot: HistorySnapshot): void {
    if (isStopped || snapshot.revision < historyRevision) return;
    historyRevision = snapshot.revision;
    storePerformances(snapshot.performances);
    workouts.applySnapshot(snapshot.workouts, snapshot.revision);
  }

  async function downloadWorkout(id: string, revision: number): Promise<void> {
    const record = workouts.getRecords()[id];
    // The announcement of this device's own write can precede the response, so wait for that.
    if (isStopped || (record && record.sync.status !== 'synced')) return;
    if (revision > (record?.entity.revision ?? 0)) {
      const workout = await apiClient
        .callRoute(trainingRoutes.getWorkout, { params: { workoutId: id } })
        .catch(ignoreNotFound);
      workouts.applyServerCopies([workout ?? createTombstone({ id, revision })]);
    }
    if (announcedRevisionsById.get(id) === revision) announcedRevisionsById.delete(id);
  }

  const task = createRetryingTask(async () => {
    for (const [id, revision] of announcedRevisionsById) await downloadWorkout(id, revision);
    if (announcedHistoryRevision > Math.max(0, historyRevision) && !isStopped) {
      applyHistorySnapshot(await apiClient.callRoute(trainingRoutes.getHistorySnapshot));
    }
  }, getRetryDelayMs);

  workouts.observeRecords(() => {
    if (announcedRevisionsById.size > 0) task.requestRun();
  });

  return {
    applyHistorySnapshot,
    handleWorkoutUpdate({ id, revision }) {
      announcedRevisionsById.set(id, Math.max(revision, announcedRevisionsById.get(id) ?? 0));
      void task.runNow();
    },
    handleHistoryUpdate({ revision }) {
      announcedHistoryRevision = Math.max(revision, announcedHistoryRevision);
      void task.runNow();
    },
    stopDownloads() {
      isStopped = true;
      task.stopRuns();
    },
  };
}
