import {
  IMPORTED_UPDATED_AT,
  measurementChangeSchema,
  type MeasurementChange,
} from '@rackmates/core/models/measurements';
import { getLocalDate } from '@rackmates/core/rules/calendar';
import { getNextUpdatedAt } from '@rackmates/core/rules/timestamps';
import { getNow } from '../../services/appServices';
import { listMeasurements } from '../../services/history/reads/measurementReads';
import { getDeviceTimeZone } from '../../utils/timeZone';
import { getSession } from '../account/accountSession';
import { getCurrentUser } from '../account/authStore';
import { applyLoggedBodyweight, updateProfile } from '../account/profileUpdates';
import { readHistory } from '../history/historyReads';

export type MeasurementInput = Omit<MeasurementChange, 'updatedAt'>;

export const getToday = (): string => getLocalDate(getNow(), getDeviceTimeZone());

/** Makes the profile, and so the ranks, follow the log before the server has answered. */
async function updateCurrentBodyweight(changes: readonly MeasurementChange[]): Promise<void> {
  const dates = changes.flatMap(({ metric, date }) => (metric === 'bodyweight' ? date : []));
  if (dates.length === 0) return;
  const session = getSession();
  const [latest] = await readHistory(listMeasurements, 'bodyweight', 1);
  if (session === getSession() && dates.some((date) => date >= (latest?.date ?? '')))
    applyLoggedBodyweight(latest?.value ?? null);
}

function queueChanges(changes: readonly MeasurementChange[]): Promise<void> {
  getSession().history.measurements.saveChanges(changes);
  return updateCurrentBodyweight(changes).catch(console.error);
}

/** A `value` of `null` deletes. `replacedUpdatedAt` is that of the version which the user saw. */
export function saveMeasurements(
  inputs: readonly MeasurementInput[],
  replacedUpdatedAt: number = getCurrentUser().createdAt,
): void {
  const updatedAt = getNextUpdatedAt(replacedUpdatedAt, getNow());
  void queueChanges(inputs.map((input) => ({ ...input, updatedAt })));
}

/** Logs today's weigh-in. `null` removes the weight from the profile and keeps earlier weigh-ins. */
export function saveCurrentBodyweight(bodyweightKg: number | null): void {
  if (bodyweightKg === null) return updateProfile({ bodyweightKg });
  applyLoggedBodyweight(bodyweightKg);
  saveMeasurements([{ metric: 'bodyweight', date: getToday(), value: bodyweightKg }]);
}

/** Adds the valid values whose metric and date the user has neither logged nor deleted. */
export function importMeasurements(inputs: readonly MeasurementInput[]): Promise<void> {
  const today = getToday();
  return queueChanges(
    inputs
      .map((input) => ({ ...input, updatedAt: IMPORTED_UPDATED_AT }))
      .flatMap((change) => measurementChangeSchema.safeParse(change).data ?? [])
      .filter(({ date, value }) => value !== null && date <= today),
  );
}

/** Undoes `importMeasurements`. A value that the user has logged since stays. */
export function removeImportedMeasurements(
  inputs: readonly Omit<MeasurementInput, 'value'>[],
): Promise<void> {
  return queueChanges(
    inputs.map((input) => ({ ...input, value: null, updatedAt: IMPORTED_UPDATED_AT })),
  );
}
