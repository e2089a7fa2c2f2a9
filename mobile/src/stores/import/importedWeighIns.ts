import type { ParsedHistory } from '@rackmates/core/import/historyParser';
import { listMeasurements } from '../../services/history/reads/measurementReads';
import { importMeasurements, removeImportedMeasurements } from '../body/measurements';
import { readHistory } from '../history/historyReads';

type WeighIns = ParsedHistory['bodyweights'];

/** Returns the weigh-ins whose dates have none yet. */
export async function listNewWeighIns(weighIns: WeighIns): Promise<WeighIns> {
  if (weighIns.length === 0) return [];
  const loggedDates = new Set(
    (await readHistory(listMeasurements, 'bodyweight')).map(({ date }) => date),
  );
  return weighIns.filter(({ date }) => !loggedDates.has(date));
}

export async function importWeighIns(weighIns: WeighIns): Promise<void> {
  if (weighIns.length === 0) return;
  await importMeasurements(
    weighIns.map(({ date, weightKg }) => ({ metric: 'bodyweight', date, value: weightKg })),
  );
}

/** Removes the weigh-ins that an import added, apart from those that the user has changed. */
export async function undoWeighIns(dates: readonly string[]): Promise<void> {
  await removeImportedMeasurements(dates.map((date) => ({ metric: 'bodyweight', date })));
}
