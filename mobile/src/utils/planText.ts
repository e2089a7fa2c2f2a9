import type { TrackingType } from '@rackmates/core/models/exercises';
import type { Unit } from '@rackmates/core/models/primitives';
import type { LoadReason, ProgressionRule, Stage } from '@rackmates/core/models/progression';
import type { Programme, SplitItem } from '@rackmates/core/models/splits';
import type { PerformedSet } from '@rackmates/core/models/training';
import type { SetTarget, WorkoutBlock } from '@rackmates/core/models/workouts';
import { listWorkingSets } from '@rackmates/core/rules/progression/itemSessions';
import { listItemTargets } from '@rackmates/core/rules/progression/itemTargets';
import { isEqualJson } from '@rackmates/core/rules/structure';
import { getDisplayWeight } from '@rackmates/core/rules/units';
import { capitalizeText, formatCount, formatDistance, formatWeight } from './format';
import { formatTargetDuration } from './splitText';
import { WEEKDAY_NAMES } from './weekdayNames';

export const RULE_LABELS: Record<ProgressionRule['type'], string> = {
  linear: 'Linear',
  double: 'Reps, then weight',
  stages: 'Stages',
  trainingMaxCycle: 'Training max per cycle',
  trainingMaxReps: 'Training max by reps',
};

export function joinParts(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** "70–90", or "50" when the values are equal. */
function formatRange(values: readonly number[]): string {
  return [...new Set([Math.min(...values), Math.max(...values)])].join('–');
}

/** "5", "5+", "8–12", "30 s–45 s", "20 m" */
function formatTarget(target: SetTarget, trackingType: TrackingType, unit: Unit): string {
  const { reps, maxReps, durationSec, maxDurationSec, distanceM, isAmrap } = target;
  if (distanceM) return formatDistance(distanceM, trackingType, unit);
  const bounds = durationSec
    ? [formatTargetDuration(durationSec), maxDurationSec && formatTargetDuration(maxDurationSec)]
    : [reps, maxReps];
  return bounds.filter(Boolean).join('–') + (isAmrap ? '+' : '');
}

/** Counts each run of equal texts and loads. A final "+" continues the run, as in 5 × 3+. */
function listRuns(
  texts: readonly string[],
  targets: readonly SetTarget[],
): { text: string; count: number }[] {
  const runs: ReturnType<typeof listRuns> = [];
  texts.forEach((text, index) => {
    const continuesRun =
      runs.at(-1)?.text === text.replace(/\+$/, '') &&
      isEqualJson(targets[index - 1]?.load, targets[index]?.load);
    runs.push({ text, count: 1 + ((continuesRun ? runs.pop()?.count : 0) ?? 0) });
  });
  return runs;
}

/** "3 × 8–10", "5 × 3+", "5 · 3 · 1+" */
export function formatTargetList(
  targets: readonly SetTarget[],
  trackingType: TrackingType,
  unit: Unit,
): string {
  const texts = targets.map((target) => formatTarget(target, trackingType, unit));
  return listRuns(texts, targets)
    .map(({ text, count }, _, { length }) =>
      count > 1 || length === 1 ? `${count} × ${text}` : text,
    )
    .join(' · ');
}

/** The item's common sets, else those of the first week that has its own. */
export function formatItemTargets(item: SplitItem, trackingType: TrackingType, unit: Unit): string {
  const weekIds = item.setGroups?.map(({ weekId }) => weekId ?? null) ?? [];
  const weekId = weekIds.includes(null) ? null : (weekIds[0] ?? null);
  return formatTargetList(listItemTargets(item, trackingType, weekId).working, trackingType, unit);
}

/** "70–90%", or "" when no target is such a percentage. */
export function formatPercents(
  targets: readonly SetTarget[],
  type: 'trainingMax' | 'topSet' = 'trainingMax',
): string {
  const percents = targets.flatMap(({ load }) => (load?.type === type ? load.percent : []));
  return percents.length > 0 ? `${formatRange(percents)}%` : '';
}

/** "80% of top set", or "" without any. */
function formatTopSetPercents(targets: readonly SetTarget[]): string {
  const percents = formatPercents(targets, 'topSet');
  return percents && `${percents} of top set`;
}

/** "RPE 7–8", or "" without any. */
function formatRpes(targets: readonly SetTarget[]): string {
  const rpes = targets.flatMap(({ rpe }) => rpe ?? []);
  return rpes.length > 0 ? `RPE ${formatRange(rpes)}` : '';
}

/** "65–85% · RPE 8", "80 kg", "90% of top set" */
export function formatLoads(targets: readonly SetTarget[], unit: Unit): string {
  const weights = targets.flatMap(({ load }) =>
    load?.type === 'fixed' ? getDisplayWeight(load.weightKg, unit) : [],
  );
  return joinParts(
    weights.length > 0 && `${formatRange(weights)} ${unit}`,
    formatPercents(targets),
    formatTopSetPercents(targets),
    formatRpes(targets),
  );
}

export function listWorkingTargets(sets: readonly PerformedSet[]): SetTarget[] {
  return listWorkingSets(sets).flatMap(({ target }) => target ?? []);
}

/** "3 × 8–10", "5 · 3 · 1+ at 75–95% of 125 kg" */
export function formatBlockTargets(
  { sets, plan }: WorkoutBlock,
  trackingType: TrackingType,
  unit: Unit,
): string {
  const targets = listWorkingTargets(sets);
  const percents = formatPercents(targets);
  const loadText =
    percents && plan?.trainingMaxKg
      ? ` at ${percents} of ${formatWeight(plan.trainingMaxKg, unit)}`
      : '';
  return joinParts(
    formatTargetList(targets, trackingType, unit) + loadText,
    formatTopSetPercents(targets),
    formatRpes(targets),
  );
}

/** "5 × 10 at 62.5", "87.5×3 · 100×3 · 112.5×3+" */
export function formatPlannedSets(
  sets: readonly PerformedSet[],
  trackingType: TrackingType,
  unit: Unit,
): string {
  const targets = listWorkingTargets(sets);
  const weights = listWorkingSets(sets).map(({ weightKg }) => getDisplayWeight(weightKg, unit));
  if (new Set(weights).size <= 1) {
    return formatTargetList(targets, trackingType, unit) + (weights[0] ? ` at ${weights[0]}` : '');
  }
  return listRuns(
    targets.map((target, index) => `${weights[index]}×${formatTarget(target, trackingType, unit)}`),
    targets,
  )
    .map(({ text, count }) => (count > 1 ? `${count} sets of ${text}` : text))
    .join(' · ');
}

/** "3 or more", "8–12 reps · RPE 8", "45 s" */
export function formatSetTarget(target: SetTarget, trackingType: TrackingType, unit: Unit): string {
  const { reps, maxReps, isAmrap } = target;
  const amount = formatTarget(target, trackingType, unit);
  const repsText = maxReps
    ? `${amount} reps`
    : isAmrap
      ? `${reps} or more`
      : formatCount(reps, 'rep');
  return joinParts(reps > 0 ? repsText : amount, formatRpes([target]));
}

export function formatStage({ sets, reps, isAmrap }: Stage): string {
  return `${sets} × ${reps}${isAmrap ? '+' : ''}`;
}

/** "+2.5 kg each time", "Reps, then weight" */
export function formatRule(rule: ProgressionRule, unit: Unit): string {
  if (rule.type === 'double' && rule.increment[unit] === 0) return 'More reps';
  return rule.type === 'linear'
    ? `+${rule.increment[unit]} ${unit} each time`
    : RULE_LABELS[rule.type];
}

function describeCause({ type, changeKg, count = 0 }: LoadReason): string {
  switch (type) {
    case 'bar':
      return 'start with the bar';
    case 'estimated':
      return `worked out from your last set of ${count}`;
    case 'success':
    case 'increaseOffered':
      return 'you got all your reps';
    case 'rangeCompleted':
      return `${count ? `you got all ${count}s` : 'you topped the range'}${changeKg ? '' : ', so make it harder'}`;
    case 'rangeIncomplete':
      return count ? `aim for all ${count}s` : 'aim for the top of the range';
    case 'failure':
      return `same again: ${count > 1 ? `${count} misses in a row` : 'missed last time'}`;
    case 'deload':
      return count > 1 ? `${count} misses in a row` : 'missed last time';
    case 'nextStage':
      return 'next stage: missed last time';
    case 'stageReset':
      return 'back to the first stage';
    case 'cycleSuccess':
      return 'you got your reps last cycle';
    case 'cycleFailure':
      return 'same max: reps missed last cycle';
    case 'testSet':
      return `${changeKg ? '' : 'same max: '}${formatCount(count, 'rep')} on the test set`;
  }
}

/** "▲ 2.5 kg: you got all 10s", "Same again: missed last time" */
export function formatReason(reason: LoadReason, unit: Unit): string {
  const { type, changeKg } = reason;
  const cause = describeCause(reason);
  if (changeKg === 0 || type === 'increaseOffered') return capitalizeText(cause);
  return `${changeKg > 0 ? '▲' : '▼'}\u00A0${formatWeight(Math.abs(changeKg), unit)}: ${cause}`;
}

/** "Week 2 of 4" for a week with its default name, else the name. */
export function formatWeek({ weeks = [] }: Programme, weekId: string | null | undefined): string {
  const index = weeks.findIndex(({ id }) => id === weekId);
  const name = weeks[index]?.name ?? '';
  return name === `Week ${index + 1}` ? `${name} of ${weeks.length}` : name;
}

/** "Mon, Thu" */
export function formatWeekdays(weekdays: readonly number[] = []): string {
  return WEEKDAY_NAMES.filter((_, index) => weekdays.includes(index + 1))
    .map((name) => name.slice(0, 3))
    .join(', ');
}
