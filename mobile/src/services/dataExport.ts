import type { ExerciseLookup } from '@rackmates/core/models/exercises';
import { exportRoutes } from '@rackmates/core/models/exports';
import type { Page } from '@rackmates/core/models/pages';
import type { Unit } from '@rackmates/core/models/primitives';
import type { Workout } from '@rackmates/core/models/workouts';
import type { ApiClient } from './apiClient';

const JSON_FORMAT_VERSION = 1;

export interface ExportContext {
  apiClient: Pick<ApiClient, 'request'>;
  getExercise: ExerciseLookup;
  unit: Unit;
  now: number;
  /** Changes that the server has not received yet. */
  unsyncedWorkouts: readonly Workout[];
  deletedWorkoutIds: readonly string[];
}

async function fetchAllPages<Item>(
  fetchPage: (input: { query: { cursor?: string } }) => Promise<Page<Item>>,
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page = await fetchPage({ query: { cursor } });
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return items;
}

/** Returns every finished workout, oldest first. */
async function fetchWorkouts(context: ExportContext): Promise<Workout[]> {
  const { apiClient, unsyncedWorkouts, deletedWorkoutIds } = context;
  const workouts = await fetchAllPages((input) =>
    apiClient.request(exportRoutes.exportWorkouts, input),
  );
  const changedIds = new Set([...deletedWorkoutIds, ...unsyncedWorkouts.map(({ id }) => id)]);
  return [...workouts.filter(({ id }) => !changedIds.has(id)), ...unsyncedWorkouts].sort(
    (left, right) => left.startedAt - right.startedAt,
  );
}

export async function buildJsonExport(context: ExportContext): Promise<string> {
  const { apiClient, now } = context;
  const [{ user, sections }, workouts, messages] = await Promise.all([
    apiClient.request(exportRoutes.exportAccount),
    fetchWorkouts(context),
    fetchAllPages((input) => apiClient.request(exportRoutes.exportMessages, input)),
  ]);
  messages.sort((left, right) => Number(left.createdAt) - Number(right.createdAt));
  const header = { formatVersion: JSON_FORMAT_VERSION, exportedAt: now };
  return JSON.stringify({ ...header, user, workouts, messages, ...sections }, null, 1);
}
