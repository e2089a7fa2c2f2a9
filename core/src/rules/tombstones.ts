import type { Tombstone } from '../models/training';

export function createTombstone({ id, revision }: { id: string; revision: number }): Tombstone {
  return { id, isDeleted: true, revision };
}

export function isTombstone(entity: object): entity is Tombstone {
  return 'isDeleted' in entity;
}
