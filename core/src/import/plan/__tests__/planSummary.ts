import type { PlanItem } from '../days';
import type { ParsedPlan } from '../planParser';

/** `bench-press 3x8-10 #0 ?`: the id or quoted name, the targets, the superset group and the review flag. */
export function summarizeItem(item: PlanItem): string {
  const reps = item.maxReps === null ? item.reps : `${item.reps}-${item.maxReps}`;
  return [
    item.exerciseId ?? `"${item.exerciseName}"`,
    `${item.sets}x${item.durationSec === null ? reps : `${item.durationSec}s`}`,
    item.supersetGroup !== null && `#${item.supersetGroup}`,
    item.needsReview && '?',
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
