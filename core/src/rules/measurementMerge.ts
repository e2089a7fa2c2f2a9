import { IMPORTED_UPDATED_AT, type MeasurementChange } from '../models/measurements';

/** Ids of one metric sort by date. */
export function getMeasurementId({
  metric,
  date,
}: Pick<MeasurementChange, 'metric' | 'date'>): string {
  return `${metric}:${date}`;
}

/** The later change wins. A repeated one replaces nothing, and an imported value only the undo of an import. */
export function shouldReplaceMeasurement(
  stored: MeasurementChange | undefined,
  change: MeasurementChange,
): boolean {
  if (!stored) return true;
  if (change.updatedAt !== stored.updatedAt) return change.updatedAt > stored.updatedAt;
  if (change.value === stored.value) return false;
  return change.updatedAt !== IMPORTED_UPDATED_AT || change.value === null || stored.value === null;
}

/** Returns the winning change for each measurement id. */
export function mergeMeasurementChanges(
  changes: readonly MeasurementChange[],
): Map<string, MeasurementChange> {
  const changesById = new Map<string, MeasurementChange>();
  for (const change of changes) {
    const id = getMeasurementId(change);
    if (shouldReplaceMeasurement(changesById.get(id), change)) changesById.set(id, change);
  }
  return changesById;
}
