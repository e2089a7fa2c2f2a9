import { MAX_MEASUREMENTS_PER_REQUEST } from '@rackmates/core/models/limits';
import {
  measurementChangeSchema,
  measurementRoutes,
  type Measurement,
  type MeasurementChange,
} from '@rackmates/core/models/measurements';
import { idSchema } from '@rackmates/core/models/primitives';
import {
  mergeMeasurementChanges,
  shouldReplaceMeasurement,
} from '@rackmates/core/rules/measurementMerge';
import { z } from 'zod';
import { createEmitter, type Subscribe } from '../../utils/emitter';
import type { ApiClient } from '../apiClient';
import type { Outbox } from '../outbox/outbox';
import type { ApplyPendingChange, ServerCopy } from './entityTable';
import type { HistoryReplica } from './historyReplica';
import { storeEntities } from './historyWriter';

/** Only unacknowledged changes are in the outbox, so start-up reads nothing of a long log. */
export interface MeasurementQueue {
  /** Stores the changes at once, shows them in the replica's reads, and queues them. */
  saveChanges: (changes: readonly MeasurementChange[]) => void;
  /** Returns the winning queued change of each metric and date. */
  listChanges: () => MeasurementChange[];
  /** Emits when the last queued change was acknowledged or discarded. */
  onEmptied: Subscribe<void>;
}

interface MeasurementQueueOptions {
  apiClient: ApiClient;
  outbox: Outbox;
  generateId: () => string;
  getEpoch: () => string;
}

export function createMeasurementQueue(
  replica: Pick<HistoryReplica, 'addLocalSource'>,
  { apiClient, outbox, generateId, getEpoch }: MeasurementQueueOptions,
): MeasurementQueue {
  const acknowledgements: ServerCopy<Measurement>[] = [];
  const emptyEvents = createEmitter();

  const batches = outbox.registerKind({
    name: 'measurements',
    queue: 'training',
    getSchema: () => z.object({ id: idSchema, changes: z.array(measurementChangeSchema) }),
    describeEntity: ({ changes }) =>
      changes.every(({ metric }) => metric === 'bodyweight') ? 'Bodyweight' : 'Measurements',
    sendEntity: ({ changes }) =>
      apiClient.callRoute(measurementRoutes.saveMeasurements, { body: { changes } }),
    onAcknowledged({ measurements }) {
      for (const entity of measurements)
        acknowledgements.push({ entity, epoch: getEpoch(), isAcknowledgement: true });
    },
  });

  const mergeQueuedChanges = (): Map<string, MeasurementChange> =>
    mergeMeasurementChanges(
      Object.values(batches.getRecords()).flatMap(({ entity }) => entity.changes),
    );

  const reportChange = replica.addLocalSource((context) => {
    const pendingChanges = new Map<string, ApplyPendingChange<Measurement>>();
    for (const [id, change] of mergeQueuedChanges()) {
      pendingChanges.set(id, (synced) =>
        shouldReplaceMeasurement(synced, change) ? { ...change, id, revision: 0 } : undefined,
      );
    }
    const serverCopies = acknowledgements.splice(0);
    return storeEntities(context, 'measurement', { serverCopies, pendingChanges });
  });
  batches.observeRecords((records) => {
    reportChange();
    if (Object.keys(records).length === 0) emptyEvents.emit();
  });

  return {
    onEmptied: emptyEvents.subscribe,
    listChanges: () => [...mergeQueuedChanges().values()],
    saveChanges(changes) {
      for (let index = 0; index < changes.length; index += MAX_MEASUREMENTS_PER_REQUEST) {
        const batch = changes.slice(index, index + MAX_MEASUREMENTS_PER_REQUEST);
        batches.saveEntity({ id: generateId(), changes: batch });
      }
    },
  };
}
