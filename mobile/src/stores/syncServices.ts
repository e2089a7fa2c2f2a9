import type { AccountStorage } from '../services/accountStorage';
import type { Outbox } from '../services/outbox/outbox';
import type { TrainingSync } from '../services/training/trainingSync';

/** The local data of the signed-in account. */
interface SyncServices {
  storage: AccountStorage;
  outbox: Outbox;
  training: TrainingSync;
}

// Kept after sign-out, stopped, so that a screen that saves while it unmounts has no effect.
let syncServices: SyncServices | undefined;

export function installSyncServices(services: SyncServices): void {
  syncServices = services;
}

export function getSyncServices(): SyncServices {
  if (!syncServices) throw new Error('getSyncServices was called before sign-in');
  return syncServices;
}

/** A feature registers its entity kinds here when its session starts. */
export function getOutbox(): Outbox {
  return getSyncServices().outbox;
}
