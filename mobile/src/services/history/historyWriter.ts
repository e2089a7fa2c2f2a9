import type { ExerciseLookup } from '@rackmates/core/models/exercises';
import { listTickIds } from '@rackmates/core/rules/ticks';
import {
  writeEntities,
  type EntityWrites,
  type ExtendCopy,
  type VisibleChange,
} from './entityTable';
import { indexWorkoutChanges, isWorkout } from './indexing/workoutIndex';
import type { EntitiesByKind, HistoryDatabase, HistoryKind } from './schema';

/** What every read and write of the history receives. */
export interface HistoryContext {
  database: HistoryDatabase;
  getExercise: ExerciseLookup;
}

interface KindHandlers<Entity> {
  extendCopy: ExtendCopy<Entity>;
  indexChanges: (
    database: HistoryDatabase,
    changes: readonly VisibleChange<Entity>[],
    getExercise: ExerciseLookup,
  ) => Promise<void>;
}

const HANDLERS_BY_KIND: { [Kind in HistoryKind]?: KindHandlers<EntitiesByKind[Kind]> } = {
  workout: {
    // A tombstone names the ticks that it removed, so that after a restore no stale copy revives them.
    extendCopy: (copy, previous) =>
      isWorkout(copy) || !previous
        ? copy
        : {
            ...copy,
            importId: copy.importId ?? previous.importId,
            deletedIds: [
              ...(previous.deletedIds ?? []),
              ...(isWorkout(previous) ? listTickIds(previous) : []),
            ],
          },
    indexChanges: indexWorkoutChanges,
  },
};

/** Writes entities and what derives from them. Returns whether the user can see a difference. */
export async function storeEntities<Kind extends HistoryKind>(
  { database, getExercise }: HistoryContext,
  kind: Kind,
  writes: EntityWrites<EntitiesByKind[Kind]>,
): Promise<boolean> {
  const handlers = HANDLERS_BY_KIND[kind];
  const changes = await writeEntities(database, kind, writes, handlers?.extendCopy);
  await handlers?.indexChanges(database, changes, getExercise);
  return changes.length > 0;
}
