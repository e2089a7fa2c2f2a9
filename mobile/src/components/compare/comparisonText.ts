import type { TrendRange } from '@rackmates/core/models/profiles';
import { roundToDecimals } from '@rackmates/core/rules/units';

/** The most that any displayed value has. */
const MAX_DECIMAL_COUNT = 2;

export const MAIN_LIFTS_TITLE = 'Main lifts';
export const NO_CHANGE_TEXT = 'Too few workouts';

export const PERIOD_NAMES: Record<TrendRange, string> = {
  '3m': 'Last 3 months',
  '6m': 'Last 6 months',
  '1y': 'Last 12 months',
  all: 'All time',
};

/** Two users' values as they are displayed, so that a difference agrees with the numbers beside it. */
export interface DisplayedValues {
  own: number;
  mate: number;
}

export function getDifference({ own, mate }: DisplayedValues): number {
  return roundToDecimals(own - mate, MAX_DECIMAL_COUNT);
}

/** "12.5 kg ahead", "3 reps behind", "Level"; from the viewer's side */
export function describeLead(lead: number, formatValue: (value: number) => string): string {
  return lead === 0 ? 'Level' : `${formatValue(Math.abs(lead))} ${lead > 0 ? 'ahead' : 'behind'}`;
}

/** "You're 12.5 kg ahead", "You're level" */
export function describeStanding(lead: number, formatValue: (value: number) => string): string {
  return `You're ${describeLead(lead, formatValue).toLowerCase()}`;
}

/** Takes the two users' changes in percent. */
export function describeImprovement({ own, mate }: DisplayedValues, mateName: string): string {
  if (Math.max(own, mate) <= 0) return 'No gains for either of you';
  if (own === mate) return 'You improved equally';
  return `${own > mate ? 'You' : mateName} improved more`;
}
