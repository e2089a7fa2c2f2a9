import {
  customExerciseSchema,
  exercisePreferenceSchema,
  type CustomExercise,
  type ExercisePreference,
} from '@rackmates/core/models/exercises';
import {
  PERSONAL_ENTITIES,
  type PersonalEntityBase,
} from '@rackmates/core/models/personalEntities';
import type { PersonalEntityKind } from '@rackmates/core/models/personalEntityKinds';
import { editTimesSchema, type Edited } from '@rackmates/core/models/primitives';
import { splitSchema, type Split } from '@rackmates/core/models/splits';
import { tombstoneSchema, trainingRoutes, type Tombstone } from '@rackmates/core/models/training';
import { isTombstone } from '@rackmates/core/rules/tombstones';
import { recordEdits, type Versioned } from '@rackmates/core/rules/fieldMerge';
import { listExerciseIds } from '@rackmates/core/rules/programmes';
import { z } from 'zod';
import type { ApiClient } from '../apiClient';
import type { MediaFiles } from '../cards/mediaFiles';
import type { ReplicaKind } from '../outbox/replica';
import type { EntityRecord, EntityReference } from '../outbox/types';
import { ignoreNotFound } from '../requestErrors';

const CUSTOM_EXERCISE_KIND = 'customExercise';

/** A catalogue id matches no entity, so it never holds a dependent back. */
export function getExerciseReference({ exerciseId }: { exerciseId: string }): EntityReference {
  return { kind: CUSTOM_EXERCISE_KIND, id: exerciseId };
}

/** Adds the fields that changed since the last sync, so that the server overwrites no other one. */
function addEditTimes<Entity extends Versioned>(
  entity: Entity,
  record: EntityRecord<Edited<Partial<Versioned>>> | undefined,
): Edited<Entity> {
  const previous = record?.entity ?? {};
  const { editTimes, isBaseLost } = previous;
  // The server infers the changes of an entity that was queued without them.
  const isTracked = !record || record.sync.status === 'synced' || editTimes || isBaseLost;
  if (!isTracked) return entity;
  return {
    ...entity,
    editTimes: recordEdits(previous, entity, entity.updatedAt),
    baseUpdatedAt: editTimes ? previous.baseUpdatedAt : previous.updatedAt,
    isBaseLost,
  };
}

export function createCustomExerciseKind({ callRoute }: ApiClient): ReplicaKind<CustomExercise> {
  return {
    name: CUSTOM_EXERCISE_KIND,
    queue: 'training',
    getSchema: () => customExerciseSchema.extend(editTimesSchema.shape),
    prepareSave: addEditTimes,
    describeEntity: ({ name }) => `Exercise: ${name}`,
    sendEntity: ({ id, ...body }) =>
      callRoute(trainingRoutes.saveCustomExercise, { params: { exerciseId: id }, body }),
  };
}

export function createPreferenceKind({ callRoute }: ApiClient): ReplicaKind<ExercisePreference> {
  return {
    name: 'exercisePreference',
    queue: 'training',
    getSchema: () => exercisePreferenceSchema.extend(editTimesSchema.shape),
    prepareSave: addEditTimes,
    describeEntity: () => 'Exercise settings',
    listDependencies: ({ id }) => [getExerciseReference({ exerciseId: id })],
    sendEntity: ({ id, ...body }) =>
      callRoute(trainingRoutes.saveExercisePreference, { params: { exerciseId: id }, body }),
  };
}

export function createSplitKind({ callRoute }: ApiClient): ReplicaKind<Split | Tombstone> {
  return {
    name: 'split',
    queue: 'training',
    getSchema: () => z.union([splitSchema.extend(editTimesSchema.shape), tombstoneSchema]),
    prepareSave: (split, record) => (isTombstone(split) ? split : addEditTimes(split, record)),
    describeEntity: (split) => (isTombstone(split) ? 'Deleted split' : `Split: ${split.name}`),
    listDependencies: (split) =>
      isTombstone(split)
        ? []
        : listExerciseIds(split).map((exerciseId) => getExerciseReference({ exerciseId })),
    sendEntity(split) {
      const params = { splitId: split.id };
      return isTombstone(split)
        ? callRoute(trainingRoutes.deleteSplit, { params })
        : callRoute(trainingRoutes.saveSplit, { params, body: split });
    },
  };
}

export function createPersonalEntityKind(
  { callRoute }: ApiClient,
  kind: PersonalEntityKind,
  photoFiles: MediaFiles,
): ReplicaKind<PersonalEntityBase | Tombstone> {
  // Read on use, so that start-up builds no schema.
  const getDefinition = () => PERSONAL_ENTITIES[kind];
  return {
    name: kind,
    queue: 'training',
    getSchema: () => getDefinition().storedSchema,
    prepareSave: (entity, record) => (isTombstone(entity) ? entity : addEditTimes(entity, record)),
    describeEntity(entity) {
      const { label } = getDefinition();
      if (isTombstone(entity)) return `Deleted ${label.toLowerCase()}`;
      return 'name' in entity ? `${label}: ${String(entity.name)}` : label;
    },
    listFileNames: (entity) =>
      getDefinition().hasImage && !isTombstone(entity) ? [photoFiles.getFileName(entity.id)] : [],
    async sendEntity(entity) {
      const { hasImage, saveRoute, deleteRoute } = getDefinition();
      const params = { id: entity.id };
      if (isTombstone(entity)) return callRoute(deleteRoute, { params });
      // The upload is part of every attempt, because the server removes one that nothing refers to.
      if (hasImage) await photoFiles.uploadFile(entity.id);
      const sendCopy = () => callRoute(saveRoute, { params, body: entity });
      if (!hasImage || entity.revision === 0 || (await photoFiles.findFileUri(entity.id)))
        return sendCopy();
      // After a restore only the device with the file can return it. The next snapshot replaces this copy.
      return (await sendCopy().catch(ignoreNotFound)) ?? { ...entity, revision: 0 };
    },
  };
}
