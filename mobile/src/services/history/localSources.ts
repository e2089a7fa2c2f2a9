import { createTombstone } from '@rackmates/core/rules/tombstones';
import { shallow } from 'zustand/vanilla/shallow';
import { resolveCardState, selectCardSources } from '../cards/cardState';
import type { CardSync } from '../cards/cardSync';
import type { TrainingSync } from '../training/trainingSync';
import { getVisibleWorkout } from '../training/visibleWorkout';
import type { WorkoutEntity } from '../training/workoutKind';
import type { ApplyPendingChange, ServerCopy } from './entityTable';
import type { HistoryReplica } from './historyReplica';
import { storeEntities } from './historyWriter';
import { indexTrackingTypeChanges } from './indexing/workoutIndex';
import type { EntitiesByKind } from './schema';

type WorkoutVersion = EntitiesByKind['workout'];

export interface LocalSources {
  training: Pick<TrainingSync, 'customExercises' | 'workouts'>;
  cards: Pick<CardSync, 'store' | 'pruneSelfies'>;
  /** The server database that the synced entities of `training` and `cards` came from. */
  getEpoch: () => string;
}

const isClosed = (entity: WorkoutEntity): boolean => getVisibleWorkout(entity)?.status !== 'active';

/** Only a finished workout is part of the history. */
export function getHistoryVersion(entity: WorkoutEntity): WorkoutVersion {
  const workout = getVisibleWorkout(entity);
  return workout?.status === 'finished' ? workout : createTombstone(entity);
}

function connectWorkouts(
  replica: HistoryReplica,
  { training: { workouts }, getEpoch }: LocalSources,
): void {
  // An old workout leaves the working set as soon as its edit is acknowledged.
  const acknowledgementsById = new Map<string, WorkoutVersion>();
  const listClosedRecords = () =>
    Object.values(workouts.getRecords()).filter(({ entity }) => isClosed(entity));
  let records = listClosedRecords();

  const reportChange = replica.addLocalSource((context) => {
    const serverCopies = [...acknowledgementsById.values()].map(
      (entity): ServerCopy<WorkoutVersion> => ({
        entity,
        epoch: getEpoch(),
        isAcknowledgement: true,
      }),
    );
    // An acknowledgement replaces any version of another epoch, so a second write could undo a later change.
    acknowledgementsById.clear();
    const pendingChanges = new Map<string, ApplyPendingChange<WorkoutVersion>>();
    for (const { entity, sync } of records) {
      if (sync.status === 'synced')
        serverCopies.push({ entity: getHistoryVersion(entity), epoch: getEpoch() });
      else pendingChanges.set(entity.id, () => getHistoryVersion(entity));
    }
    return storeEntities(context, 'workout', { serverCopies, pendingChanges });
  });

  workouts.onAcknowledged((entity) => {
    if (isClosed(entity)) acknowledgementsById.set(entity.id, getHistoryVersion(entity));
  });
  workouts.observeRecords(() => {
    const previousRecords = records;
    records = listClosedRecords();
    // A tick changes none of them, and so never reaches SQLite.
    if (!shallow(previousRecords, records)) reportChange();
  });
}

function connectCards(replica: HistoryReplica, { cards: { store }, getEpoch }: LocalSources): void {
  const reportChange = replica.addLocalSource((context) => {
    const state = store.getState();
    return storeEntities(context, 'card', {
      serverCopies: state.recentCards.map((entity) => ({ entity, epoch: getEpoch() })),
      pendingChanges: new Map(
        Object.keys(state.changes).map((id) => [
          id,
          (synced) => resolveCardState(id, selectCardSources(state, id), synced),
        ]),
      ),
    });
  });
  store.subscribe(({ changes, recentCards }, previous) => {
    if (changes !== previous.changes || recentCards !== previous.recentCards) reportChange();
  });
}

/** Copies what the outbox and the working set hold into the replica, now and after each change. */
export function connectLocalSources(replica: HistoryReplica, sources: LocalSources): void {
  sources.training.customExercises.observeRecords(
    replica.addLocalSource(({ database, getExercise }) =>
      indexTrackingTypeChanges(database, getExercise),
    ),
  );
  connectWorkouts(replica, sources);
  connectCards(replica, sources);
}
