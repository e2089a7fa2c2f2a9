import { findCatalogExercise } from '@rackmates/core/catalog/exercises';
import {
  findDuplicateIndexes,
  listDuplicateCandidates,
  type ComparedWorkout,
  type WorkoutIdentity,
} from '@rackmates/core/import/duplicates';
import type { ImportedExercise, ImportedSet } from '@rackmates/core/models/imports';
import { HOUR_MS } from '@rackmates/core/rules/calendar';
import type { Database } from '../../infrastructure/database/database';
import { listWorkoutBlocks, listWorkoutIdentities } from './importRepository';

/** One local date spans instants up to this far apart, from UTC+14 to UTC-12. */
const MAX_DATE_SPAN_MS = 50 * HOUR_MS;

interface BlockSets {
  sets: readonly ImportedSet[];
}

function describeWorkout<Block extends BlockSets>(
  { name, startedAt, endedAt, timeZone }: WorkoutIdentity,
  blocks: readonly Block[],
  getExercise: (block: Block) => ImportedExercise | undefined,
): ComparedWorkout {
  return {
    name,
    startedAt,
    endedAt,
    timeZone,
    sets: blocks.flatMap(({ sets }) => sets.filter(({ done }) => done !== false)),
    exerciseIds: blocks
      .map(getExercise)
      .map((id) => (typeof id === 'string' && findCatalogExercise(id)?.id) || null),
  };
}

/** Drops the workouts that the user already has. */
export async function removeDuplicates<Entry extends WorkoutIdentity & { blocks: BlockSets[] }>(
  database: Database,
  { userId, importId }: { userId: string; importId: string },
  workouts: readonly Entry[],
  getExercise: (block: Entry['blocks'][number]) => ImportedExercise | undefined,
): Promise<Entry[]> {
  const startTimes = workouts.map(({ startedAt }) => startedAt);
  const identities = await listWorkoutIdentities(database, userId, startTimes, MAX_DATE_SPAN_MS);
  const candidateLists = listDuplicateCandidates(workouts, identities);
  const candidates = [...new Set(candidateLists.flat())];
  if (candidates.length === 0) return [...workouts];

  const blocksById = await listWorkoutBlocks(
    database,
    candidates.map(({ id }) => id),
  );
  const storedById = new Map(
    candidates.map((candidate) => [
      candidate.id,
      {
        ...describeWorkout(
          candidate,
          blocksById.get(candidate.id) ?? [],
          ({ exerciseId }) => exerciseId,
        ),
        isSameImport: candidate.importId === importId,
      },
    ]),
  );
  const duplicateIndexes = findDuplicateIndexes(
    workouts.map((workout) => describeWorkout(workout, workout.blocks, getExercise)),
    candidateLists.map((list) => list.flatMap(({ id }) => storedById.get(id) ?? [])),
  );
  return workouts.filter((_, index) => !duplicateIndexes.has(index));
}
