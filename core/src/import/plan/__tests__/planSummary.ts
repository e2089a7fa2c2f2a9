import type { PlanItem } from '../items';
import type { ParsedPlan } from '../planParser';
import type { PlanGroup } from '../targets';

function formatTarget({ reps, maxReps, durationSec, distanceM }: Omit<PlanGroup, 'count'>): string {
  if (distanceM) return `${distanceM}m`;
  return durationSec ? `${durationSec}s` : [reps, maxReps].filter(Boolean).join('-');
}

/** `bench-press 3x8-10 #0 ?`: the id or quoted name, the targets, the superset group and the review flag. */
export function summarizeItem(item: PlanItem): string {
  return [
    item.exerciseId ?? `"${item.exerciseName}"`,
    `${item.sets}x${formatTarget(item)}`,
    item.supersetGroup !== null && `#${item.supersetGroup}`,
    item.needsReview && '?',
  ]
    .filter(Boolean)
    .join(' ');
}

/** `3x5+ 100kg @8`: the sets, the load and the RPE. */
function formatGroup({ count, maxDurationSec, isAmrap, load, rpe, ...target }: PlanGroup): string {
  return [
    `${count}x${formatTarget(target)}${maxDurationSec ? `-${maxDurationSec}s` : ''}${isAmrap ? '+' : ''}`,
    load?.type === 'fixed' && `${load.weight}${load.unit ?? ''}`,
    load?.type === 'trainingMax' && `${load.percent}%`,
    load?.type === 'topSet' && `${load.percent}% of top`,
    rpe && `@${rpe}`,
  ]
    .filter(Boolean)
    .join(' ');
}

/** The groups of each week, the rest time and the note. */
export function summarizePrescription({ groups, weeks, restSec, note }: PlanItem): string {
  return [
    weeks.map((week) => `${week.name}: ${week.groups.map(formatGroup).join(', ')}`).join(' | ') ||
      groups.map(formatGroup).join(', '),
    restSec !== null && `rest ${restSec}`,
    note && `"${note}"`,
  ]
    .filter(Boolean)
    .join(' ');
}

export function summarizePlan({ title, days, unmatchedLines }: ParsedPlan): string[] {
  return [
    ...(title === null ? [] : [`title: ${title}`]),
    ...days.map(({ name, items }) => `[${name}] ${items.map(summarizeItem).join('; ')}`),
    ...unmatchedLines.map((line) => `unmatched: ${line.trim()}`),
  ];
}
