import type { MeasurementChange } from '../models/measurements';
import { DAY_MS, getLocalDate, getStartOfDay } from './calendar';

const CORRECTION_WINDOW_MS = DAY_MS;

/** A bodyweight that is in force from `measuredAt` until the next entry. */
export interface BodyweightEntry {
  id: string;
  /** `null` when the user removed their bodyweight. */
  weightKg: number | null;
  measuredAt: number;
}

/** Whether a change at `changedAt` replaces the value that was entered at `enteredAt`. */
export function isBodyweightCorrection(enteredAt: number, changedAt: number): boolean {
  return changedAt - enteredAt < CORRECTION_WINDOW_MS;
}

/**
 * Returns the bodyweight that applies before `firstEntry`. A weight that was known at sign-up, or
 * corrected the sign-up form, also applies to earlier workouts; a later one does not.
 */
export function getInitialBodyweightKg(
  firstEntry: BodyweightEntry | undefined,
  signedUpAt: number,
): number | null {
  const isInitial = firstEntry && isBodyweightCorrection(signedUpAt, firstEntry.measuredAt);
  return isInitial ? firstEntry.weightKg : null;
}

/** A weigh-in applies from when it was entered, or from the start of its day if it is backdated. */
export function getWeighInTime({ date, updatedAt }: MeasurementChange, timeZone: string): number {
  return getLocalDate(updatedAt, timeZone) === date ? updatedAt : getStartOfDay(date, timeZone);
}
