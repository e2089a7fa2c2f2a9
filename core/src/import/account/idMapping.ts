/** Ids are unique across accounts, and the exporting account may still exist, so copies need new ones. */
import type { CustomExercise } from '../../models/exercises';
import { idSchema } from '../../models/primitives';
import type { Workout } from '../../models/workouts';
import { xorIds } from '../../rules/threadIds';
import { deriveId } from '../../rules/ticks';
import type { ExportContents } from './exportContents';

const ID_FIELD_NAME = /^id$|Ids?$/;

export type MapId = (id: string) => string;

/**
 * XOR with both user ids gives an entity one id per account, through whichever exports it arrives,
 * so a repeated import finds its earlier copies. An exercise that the user already has is reused.
 * An id in `undoneIds` is a tombstone that an undo left, so the next in a fixed sequence replaces it.
 */
export function createIdMapping(
  { user, customExercises }: ExportContents,
  userId: string,
  ownExercises: readonly CustomExercise[],
  undoneIds: ReadonlySet<string> = new Set(),
): MapId {
  const mask = xorIds(user.id, userId);
  const getKey = ({ name, trackingType }: CustomExercise): string => `${trackingType} ${name}`;
  const copyIds = new Set(customExercises.map(({ id }) => xorIds(id, mask)));
  const ownIds = new Set(ownExercises.map(({ id }) => id));
  const ownIdsByKey = new Map(
    ownExercises.filter(({ id }) => !copyIds.has(id)).map((own) => [getKey(own), own.id]),
  );
  const reusedIds = new Map(
    customExercises
      .filter(({ id }) => !ownIds.has(xorIds(id, mask)))
      .map((exercise) => [exercise.id, ownIdsByKey.get(getKey(exercise))]),
  );
  const skipUndoneIds: MapId = (id) => (undoneIds.has(id) ? skipUndoneIds(deriveId(id)) : id);
  return (id) =>
    reusedIds.get(id) ?? (idSchema.safeParse(id).success ? skipUndoneIds(xorIds(id, mask)) : id);
}

function mapIdFields<Value>(value: Value, mapId: MapId, fieldName = ''): Value {
  if (typeof value === 'string')
    return (ID_FIELD_NAME.test(fieldName) ? mapId(value) : value) as Value;
  if (Array.isArray(value))
    return value.map((item: unknown) => mapIdFields(item, mapId, fieldName)) as Value;
  if (typeof value !== 'object' || value === null) return value;
  return Object.fromEntries(
    Object.entries(value).map(([key, field]: [string, unknown]) => [
      key,
      mapIdFields(field, mapId, key),
    ]),
  ) as Value;
}

export function mapContentIds(contents: ExportContents, mapId: MapId): ExportContents {
  const mapped = mapIdFields(contents, mapId);
  const splits = mapped.splits.map((split) => ({
    ...split,
    // The importing account has other crew-mates.
    profileSharing: undefined,
    trainingMaxes: split.trainingMaxes?.map((max) => ({ ...max, id: deriveId(max.exerciseId) })),
  }));
  return { ...mapped, splits };
}

/** The copy's id depends on `importId`, because an undone import leaves tombstones under its ids. */
export function mapWorkoutIds(workout: Workout, mapId: MapId, importId: string): Workout {
  return {
    ...workout,
    id: deriveId(importId, workout.id),
    splitDayId: workout.splitDayId && mapId(workout.splitDayId),
    sourceCardId: null,
    joinedWorkoutId: null,
    ...(workout.rack && { rack: undefined }),
    blocks: workout.blocks.map((block) => ({
      ...block,
      exerciseId: mapId(block.exerciseId),
      plan: mapIdFields(block.plan, mapId),
    })),
    deletedIds: [],
    revision: 0,
  };
}
