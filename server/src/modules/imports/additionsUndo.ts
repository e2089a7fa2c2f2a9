import type { ImportAdditions } from '@rackmates/core/models/imports';
import { MAX_MEASUREMENTS_PER_REQUEST } from '@rackmates/core/models/limits';
import { IMPORTED_UPDATED_AT } from '@rackmates/core/models/measurements';
import { getMeasurementId } from '@rackmates/core/rules/measurementMerge';
import { splitIntoBatches } from '../../infrastructure/database/batches';
import type { Infrastructure } from '../../infrastructure/infrastructure';
import { ignoreNotFound } from '../errors';
import type { ExercisesService } from '../exercises/service';
import type { MeasurementsService } from '../measurements/service';
import type { PersonalEntitiesService } from '../personal-entities/service';
import type { SplitsService } from '../splits/service';
import { listMeasurementIds } from './additionsRepository';

export interface AdditionsUndoDependencies extends Pick<Infrastructure, 'database'> {
  exercises: ExercisesService;
  measurements: Pick<MeasurementsService, 'saveMeasurements'>;
  personalEntities: Pick<PersonalEntitiesService, 'deleteEntity'>;
  splits: Pick<SplitsService, 'deleteSplit'>;
}

/** Idempotent. A measurement that the user has logged again stays. The caller archives the exercises. */
export async function removeAdditions(
  dependencies: AdditionsUndoDependencies,
  userId: string,
  additions: ImportAdditions,
): Promise<void> {
  const { database, exercises, measurements, personalEntities, splits } = dependencies;
  for (const { kind, id } of additions.entities) {
    const deletion =
      kind === 'split'
        ? splits.deleteSplit(userId, id)
        : personalEntities.deleteEntity({ userId, kind }, id);
    // The client chose the ids, so one can be another user's.
    await deletion.catch(ignoreNotFound);
  }

  for (const id of additions.preferenceIds) await exercises.clearPreference(userId, id);

  const storedIds = await listMeasurementIds(database, userId);
  const removals = additions.measurements
    .flatMap(({ metric, dates }) =>
      dates.map((date) => ({ metric, date, value: null, updatedAt: IMPORTED_UPDATED_AT })),
    )
    .filter((removal) => storedIds.has(getMeasurementId(removal)));
  for (const batch of splitIntoBatches(removals, MAX_MEASUREMENTS_PER_REQUEST))
    await measurements.saveMeasurements(userId, batch);
}
