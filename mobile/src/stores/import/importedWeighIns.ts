import type { ParsedHistory } from '@rackmates/core/import/historyParser';
import { z } from 'zod';
import { listMeasurements } from '../../services/history/reads/measurementReads';
import { getSession } from '../account/accountSession';
import { createAccountStore } from '../account/accountStore';
import { importMeasurements, removeImportedMeasurements } from '../body/measurements';
import { readHistory } from '../history/historyReads';

const stateSchema = z.object({ datesByImportId: z.record(z.string(), z.array(z.string())) });

/** The dates of the weigh-ins that each import from this phone has added. */
const useWeighInStore = createAccountStore<z.infer<typeof stateSchema>>(
  { datesByImportId: {} },
  { key: 'importedWeighIns', schema: stateSchema },
);

export async function importWeighIns(
  importId: string,
  bodyweights: ParsedHistory['bodyweights'],
): Promise<void> {
  if (bodyweights.length === 0) return;
  const session = getSession();
  const loggedDates = new Set(
    (await readHistory(listMeasurements, 'bodyweight')).map(({ date }) => date),
  );
  if (session !== getSession()) return;
  const weighIns = bodyweights.filter(({ date }) => !loggedDates.has(date));
  useWeighInStore.setState(({ datesByImportId }) => ({
    datesByImportId: { [importId]: weighIns.map(({ date }) => date), ...datesByImportId },
  }));
  await importMeasurements(
    weighIns.map(({ date, weightKg }) => ({ metric: 'bodyweight', date, value: weightKg })),
  );
}

/** Removes the weigh-ins that the import added, apart from those that the user has changed. */
export async function undoWeighIns(importId: string): Promise<void> {
  const { [importId]: dates = [], ...datesByImportId } = useWeighInStore.getState().datesByImportId;
  if (dates.length === 0) return;
  useWeighInStore.setState({ datesByImportId });
  await removeImportedMeasurements(dates.map((date) => ({ metric: 'bodyweight', date })));
}
