import { listSyncedEntities, listUnconfirmedIds } from './entityTable';
import type { HistoryReplica } from './historyReplica';
import { UPLOADERS, uploadImportedWorkouts, type UploadOptions } from './historyUpload';
import { storeEntities } from './historyWriter';
import { isWorkout } from './indexing/workoutIndex';
import type { EntitiesByKind, HistoryKind } from './schema';

const ENTITIES_PER_BATCH = 100;

interface RecoveryOptions extends UploadOptions {
  replica: HistoryReplica;
  epoch: string;
  /** Confirms each stored version that equals the server's. */
  downloadFeeds: () => Promise<void>;
}

async function processUnconfirmed<Kind extends HistoryKind>(
  { replica, epoch }: RecoveryOptions,
  kind: Kind,
  processBatch: (entities: EntitiesByKind[Kind][]) => Promise<void>,
): Promise<void> {
  const ids = await replica.runRead(({ database }) => listUnconfirmedIds(database, epoch, kind));
  while (ids.length > 0) {
    const batchIds = ids.splice(0, ENTITIES_PER_BATCH);
    await processBatch(
      await replica.runRead(({ database }) => listSyncedEntities(database, kind, batchIds)),
    );
  }
}

function storeAcknowledgements<Kind extends HistoryKind>(
  { replica, epoch }: RecoveryOptions,
  kind: Kind,
  entities: readonly EntitiesByKind[Kind][],
): Promise<void> {
  const serverCopies = entities.map((entity) => ({ entity, epoch, isAcknowledgement: true }));
  return replica.runWrite((context) => storeEntities(context, kind, { serverCopies }));
}

/** An import can have thousands of workouts, so they are sent in batches. */
async function recoverImportedWorkouts(options: RecoveryOptions): Promise<void> {
  await processUnconfirmed(options, 'workout', async (versions) => {
    const importIds = [...new Set(versions.flatMap(({ importId }) => importId ?? []))];
    const imports = await options.replica.runRead(({ database }) =>
      listSyncedEntities(database, 'import', importIds),
    );
    for (const state of imports) {
      const ofImport = versions.filter(({ importId }) => importId === state.id);
      // The undo has deleted these on the server, or prevents their arrival.
      const tombstones = ofImport.map(({ id }) => ({ id, isDeleted: true as const, revision: 0 }));
      await (state.isUndone
        ? storeAcknowledgements(options, 'workout', tombstones)
        : uploadImportedWorkouts(options, state, ofImport.filter(isWorkout)));
    }
  });
  await options.downloadFeeds();
}

/** Uploads every version that a complete download of the feeds has left unconfirmed. */
export async function recoverHistory(options: RecoveryOptions): Promise<void> {
  const recoverKind = <Kind extends HistoryKind>(kind: Kind): Promise<void> =>
    processUnconfirmed(options, kind, async (entities) => {
      for (const entity of entities) {
        await storeAcknowledgements(options, kind, [await UPLOADERS[kind](options, entity)]);
      }
    });
  for (const kind of Object.keys(UPLOADERS) as HistoryKind[]) {
    if (kind === 'workout') await recoverImportedWorkouts(options);
    await recoverKind(kind);
  }
}
