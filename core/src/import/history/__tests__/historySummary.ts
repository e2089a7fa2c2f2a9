import type { ImportedSet } from '../../../models/imports';
import type { Unit } from '../../../models/primitives';
import { getDisplayWeight } from '../../../rules/units';
import { parseHistoryCsv } from '../../historyParser';

/** `warmup 40x5 60s 30m @8`, without the parts that the set lacks. */
function formatSet(
  { type, weightKg, reps, durationSec, distanceM, rpe, done }: ImportedSet,
  unit: Unit,
): string {
  return [
    type,
    (weightKg || reps) && `${getDisplayWeight(weightKg, unit)}x${reps}`,
    durationSec && `${durationSec}s`,
    distanceM && `${distanceM}m`,
    rpe && `@${rpe}`,
    done === false && 'not done',
  ]
    .filter(Boolean)
    .join(' ');
}

/** A line for each workout, exercise, bodyweight, skipped row and ignored cell, with weights in `unit`. */
export function summarizeHistory(text: string, unit: Unit = 'kg'): string[] {
  const history = parseHistoryCsv(text, { defaultUnit: 'kg', timeZone: 'UTC' });
  const formatTime = (timestamp: number): string => new Date(timestamp).toISOString().slice(0, 16);
  const formatNote = (note: string): string => note && ` (${note})`;
  return [
    ...history.workouts.flatMap(({ name, note, startedAt, endedAt, blocks }) => [
      `${name} ${formatTime(startedAt)}${endedAt > startedAt ? `-${formatTime(endedAt).slice(11)}` : ''}${formatNote(note)}`,
      ...blocks.map(
        (block) =>
          `${block.exerciseId ?? `"${block.exerciseName}"`}: ${block.sets.map((set) => formatSet(set, unit)).join(', ')}${formatNote(block.note)}`,
      ),
    ]),
    ...history.bodyweights.map(
      ({ date, weightKg }) => `bodyweight ${date} ${getDisplayWeight(weightKg, unit)}`,
    ),
    ...history.skippedRows.map(({ reason, value }) => `skipped ${reason} ${value}`.trim()),
    ...history.ignoredCells.map(({ reason, value }) => `ignored ${reason} ${value}`),
  ];
}
