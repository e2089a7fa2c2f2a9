import type { ExportContents } from '@rackmates/core/import/account/exportContents';
import type { ExercisePreference } from '@rackmates/core/models/exercises';
import type { ImportAdditions } from '@rackmates/core/models/imports';
import { metricSchema } from '@rackmates/core/models/measurements';
import { PERSONAL_ENTITY_KINDS } from '@rackmates/core/models/personalEntityKinds';
import type { Replica } from '../outbox/replica';
import type { Identified } from '../outbox/types';
import type { TrainingSync } from '../training/trainingSync';

export function listMissing<Entity extends Identified>(
  replica: Pick<Replica<unknown>, 'getRecords'>,
  entities: readonly Entity[],
): Entity[] {
  return entities.filter(({ id }) => !replica.getRecords()[id]);
}

/** A preference cannot be deleted, so one without a value also counts as missing. */
export function listMissingPreferences(
  { exercisePreferences }: TrainingSync,
  preferences: readonly ExercisePreference[],
): ExercisePreference[] {
  return preferences.flatMap((preference) => {
    const own = exercisePreferences.getRecords()[preference.id]?.entity;
    if (!own) return preference;
    const { id: _, updatedAt, revision, ...values } = own;
    const isEmpty = Object.values(values).every((value) => (value ?? null) === null);
    return isEmpty ? { ...preference, updatedAt: updatedAt + 1, revision } : [];
  });
}

/** Returns what importing `copies`, which have this account's ids, adds besides workouts. */
export function listAdditions(training: TrainingSync, copies: ExportContents): ImportAdditions {
  const listIds = (entities: readonly Identified[]): string[] => entities.map(({ id }) => id);
  const replicas = { ...training.personalEntities, split: training.splits };
  const entities = { ...copies.personalEntities, split: copies.splits };
  return {
    exerciseIds: listIds(copies.customExercises).filter(
      (id) => training.customExercises.getRecords()[id]?.entity.isArchived ?? true,
    ),
    preferenceIds: listIds(listMissingPreferences(training, copies.exercisePreferences)),
    entities: (['split', ...PERSONAL_ENTITY_KINDS] as const).flatMap((kind) =>
      listMissing<Identified>(replicas[kind], entities[kind]).map(({ id }) => ({ kind, id })),
    ),
    measurements: metricSchema.options.map((metric) => ({
      metric,
      dates: copies.measurements.flatMap((change) => (change.metric === metric ? change.date : [])),
    })),
  };
}
