import type { TrackingType } from '../../models/exercises';
import type { Equipment } from '../equipment';

/**
 * One catalogue exercise. Its id is the kebab-case `name` and is stored in workouts, so a released
 * `name` must keep its id. An alias needs no variant for case, word order, hyphens, plurals or the
 * entry's own `equipment`; an alias that names no equipment also claims the unqualified name.
 */
export type ListingEntry = readonly [
  name: string,
  equipment: Equipment,
  aliases?: readonly string[],
  trackingType?: TrackingType,
];
