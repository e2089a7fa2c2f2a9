import type { TrackingType } from '@rackmates/core/models/exercises';
import type { Unit } from '@rackmates/core/models/primitives';
import type { SetValues } from '@rackmates/core/models/workouts';
import { getInputUnits } from '@rackmates/core/rules/editing/setInput';
import type { Totals } from '@rackmates/core/rules/totals';
import {
  getSetMeasure,
  TRACKING_DEFINITIONS,
  type WeightRole,
} from '@rackmates/core/rules/tracking';
import { computePaceSec, getDisplayDistance, getDisplayWeight } from '@rackmates/core/rules/units';
import dayjs from 'dayjs';

/** "6,420" */
export function formatInteger(value: number): string {
  return String(Math.round(value)).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** "1 set", "3 sets" */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

/** "82.5 kg" */
export function formatWeight(weightKg: number, unit: Unit): string {
  return `${getDisplayWeight(weightKg, unit)} ${unit}`;
}

/** "93.3 kg" */
export function formatOneRepMax(e1rmKg: number, unit: Unit): string {
  return `${getDisplayWeight(e1rmKg, unit, 1)} ${unit}`;
}

/** "6,420 kg" */
export function formatVolume(volumeKg: number, unit: Unit): string {
  return `${formatInteger(getDisplayWeight(volumeKg, unit, 0))} ${unit}`;
}

/** "1:12", "1:04:10" */
export function formatTimer(totalSec: number): string {
  const padDigits = (value: number): string => String(value).padStart(2, '0');
  const hours = Math.floor(totalSec / 3600);
  const minutes = Math.floor(totalSec / 60) % 60;
  const seconds = padDigits(Math.floor(totalSec) % 60);
  return hours > 0 ? `${hours}:${padDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

/** "45 s", "58 min", "1 h 4 min" */
export function formatDuration(totalSec: number): string {
  if (totalSec < 60) return `${Math.floor(totalSec)} s`;
  const hours = Math.floor(totalSec / 3600);
  const minutes = Math.floor(totalSec / 60) % 60;
  return [hours > 0 && `${hours} h`, minutes > 0 && `${minutes} min`].filter(Boolean).join(' ');
}

/** "58 min · 6,420 kg · 18 sets" */
export function formatTotals(
  { durationSec, volumeKg, setCount }: Pick<Totals, 'durationSec' | 'volumeKg' | 'setCount'>,
  unit: Unit,
): string {
  const texts = [
    durationSec > 0 && formatDuration(durationSec),
    volumeKg > 0 && formatVolume(volumeKg, unit),
    formatCount(setCount, 'set'),
  ];
  return texts.filter(Boolean).join(' · ');
}

/** "5 km", "3.11 mi", "20 m". Less than a kilometre is given in metres. */
export function formatDistance(distanceM: number, trackingType: TrackingType, unit: Unit): string {
  const { distanceUnit } = getInputUnits(trackingType, unit);
  const displayUnit = distanceUnit === 'km' && distanceM < 1000 ? 'm' : distanceUnit;
  return `${getDisplayDistance(distanceM, displayUnit)} ${displayUnit}`;
}

/** "5:00 /km", "8:03 /mi", or `null` for a set that has no pace. */
export function formatPace(set: SetValues, trackingType: TrackingType, unit: Unit): string | null {
  const { distanceUnits, hasPace } = TRACKING_DEFINITIONS[trackingType];
  const paceSec = hasPace ? computePaceSec(set, distanceUnits[unit]) : null;
  return paceSec === null ? null : `${formatTimer(paceSec)} /${distanceUnits[unit]}`;
}

const WEIGHT_SIGNS: Record<WeightRole, string> = { load: '', added: '+', assistance: '−' };
export const SET_VALUE_SEPARATOR = ' · ';

/** "60×8", "+10×6" for added load, "−30×8" for assistance, "12 reps", "40 kg · 0:45", "5 km · 25:00" */
export function formatSet(set: SetValues, trackingType: TrackingType, unit: Unit): string {
  const { weightKg, reps, durationSec, distanceM } = set;
  if (getSetMeasure(trackingType, set) === 'reps') {
    if (weightKg === 0) return formatCount(reps, 'rep');
    const sign = WEIGHT_SIGNS[TRACKING_DEFINITIONS[trackingType].weightRole ?? 'load'];
    return `${sign}${getDisplayWeight(weightKg, unit)}×${reps}`;
  }
  const valueTexts = [
    weightKg && formatWeight(weightKg, unit),
    distanceM && formatDistance(distanceM, trackingType, unit),
    durationSec && formatTimer(durationSec),
  ];
  return valueTexts.filter(Boolean).join(SET_VALUE_SEPARATOR) || formatTimer(0);
}

/** "07:42" */
export function formatTime(timestamp: number): string {
  return dayjs(timestamp).format('HH:mm');
}

/** "7 Jan", with the year unless it is that of `now`. Takes a timestamp or `YYYY-MM-DD`. */
export function formatShortDate(date: number | string, now: number): string {
  return dayjs(date).format(dayjs(date).isSame(now, 'year') ? 'D MMM' : 'D MMM YYYY');
}

/** "Thu 7 Jan" */
export function formatDate(date: number | string, now: number): string {
  return `${dayjs(date).format('ddd')} ${formatShortDate(date, now)}`;
}

/** "Today", "Yesterday", "Tue 5 Jan" */
export function formatRelativeDate(date: number | string, now: number): string {
  if (dayjs(now).isSame(date, 'day')) return 'Today';
  return dayjs(now).subtract(1, 'day').isSame(date, 'day') ? 'Yesterday' : formatDate(date, now);
}

/** "+6.5%", "−2%" */
export function formatPercentChange(percent: number): string {
  return `${percent < 0 ? '−' : '+'}${Math.abs(percent)}%`;
}

/** "25", "25 and 15", "25, 15 and 5" */
export function formatList(items: readonly string[]): string {
  return [items.slice(0, -1).join(', '), items.at(-1)].filter(Boolean).join(' and ');
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
