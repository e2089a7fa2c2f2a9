import { MAX_SET_DISTANCE_M } from '../../models/limits';
import type { Unit } from '../../models/primitives';
import type { SetValues } from '../../models/workouts';
import { TRACKING_DEFINITIONS } from '../../rules/tracking';
import { convertToMeters, type DistanceUnit } from '../../rules/units';
import { findDistanceUnit } from '../distanceUnits';
import { rejectCell } from './errors';

/** Above these, a number without a unit cannot be in km or miles. */
const MAX_LONG_UNITS_PER_SEC = 0.025;
const MAX_LONG_UNITS = { loaded: 9, unloaded: 199 };

/** Returns the unit of a distance whose file states none: km or m beside kg, and miles or yards beside lb. */
export function inferDistanceUnit(
  distance: number,
  { weightKg, durationSec }: Partial<SetValues>,
  weightUnit: Unit,
): DistanceUnit {
  const maxDistance = durationSec
    ? durationSec * MAX_LONG_UNITS_PER_SEC
    : MAX_LONG_UNITS[weightKg ? 'loaded' : 'unloaded'];
  const trackingType = distance > maxDistance ? 'weightedDistance' : 'distance';
  return TRACKING_DEFINITIONS[trackingType].distanceUnits[weightUnit];
}

/** Throws `CellError` for an unknown `unitText` or a distance out of range. */
export function parseDistanceM(distance: number, unitText: string): number {
  const unit = findDistanceUnit(unitText) ?? rejectCell('unknown_unit', unitText);
  const distanceM = unit === 'm' ? distance : convertToMeters(distance, unit);
  return distanceM >= 0 && distanceM <= MAX_SET_DISTANCE_M
    ? distanceM
    : rejectCell('distance_out_of_range', `${distance} ${unitText}`);
}
