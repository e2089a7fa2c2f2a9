import type { PendingLine, PlanDraft } from '../../models/planDrafts';
import type { Unit } from '../../models/primitives';
import { truncateName } from '../../rules/splitEditing';
import { DraftBuilder, type DraftContext } from './draftBuilder';
import { cleanLine } from './normalization';
import type { ParsedPlan, PlanDay } from './planParser';
import { findWeekLabel, getWeekKey } from './weeks';

export const DEFAULT_PLAN_NAME = 'Imported plan';

export const EMPTY_PLAN_DRAFT: PlanDraft = {
  name: DEFAULT_PLAN_NAME,
  days: [],
  annotations: { itemsById: {}, newExercisesById: {} },
  unmatchedLines: [],
  skippedLines: [],
};

function listWeekNames(days: readonly PlanDay[]): string[] {
  const weeks = days.flatMap(({ items }) => items).flatMap((item) => item.weeks);
  return [...new Set(weeks.map(({ name }) => name))];
}

/** Returns the unit of the weights that state one, if they agree. */
function findPlanUnit({ days }: ParsedPlan): Unit | undefined {
  const groups = days.flatMap(({ items }) => items).flatMap((item) => item.groups);
  const [unit, otherUnit] = new Set(
    groups.flatMap(({ load }) => (load?.type === 'fixed' && load.unit) || []),
  );
  return otherUnit ? undefined : unit;
}

/** The exercises above a page's first week heading belong to the last week of the page before, or to week 1. */
function assignOpenWeeks(plan: ParsedPlan, previousWeekNames: readonly string[] = []): PlanDay[] {
  const startsAtSecondWeek =
    plan.openWeekNames.length > 0 && getWeekKey(listWeekNames(plan.days)[0] ?? '') === 'Week 2';
  const weekNames =
    previousWeekNames.length === 0 && startsAtSecondWeek ? ['Week 1'] : previousWeekNames;
  return plan.days.map((day) => ({
    ...day,
    items: day.items.map((item) =>
      item.weeks.length > 0
        ? item
        : { ...item, weeks: weekNames.map((name) => ({ name, groups: item.groups })) },
    ),
  }));
}

/** A table's first row can lack a week, so numbered weeks are not taken in order of appearance. */
function sortWeekNames(names: string[]): string[] {
  const getNumber = (name: string): number => Number(/^Week (\d+)/.exec(name)?.[1]);
  return names.every(getNumber)
    ? names.sort((left, right) => getNumber(left) - getNumber(right))
    : names;
}

/** Adds one page to the draft. Exercises past a split's limits are listed as unmatched lines. */
export function appendPlanPage(
  draft: PlanDraft,
  plan: ParsedPlan,
  context: DraftContext,
): PlanDraft {
  const builder = new DraftBuilder(draft, { ...context, unit: findPlanUnit(plan) ?? context.unit });
  const planDays = assignOpenWeeks(plan, draft.openWeekNames);
  for (const weekName of sortWeekNames(listWeekNames(planDays))) builder.addWeek(weekName);

  const overflowTextsByLine = new Map<number, string>();
  const placements = planDays.map((planDay) => {
    const day = builder.openDay(planDay);
    const firstSupersetGroup =
      Math.max(-1, ...(day?.items ?? []).map((item) => item.supersetGroup ?? -1)) + 1;
    const items = planDay.items.map((item) => {
      const supersetGroup =
        item.supersetGroup === null ? null : firstSupersetGroup + item.supersetGroup;
      const itemIds = day ? builder.addItem(day, { ...item, supersetGroup }) : [undefined];
      if (itemIds.includes(undefined)) overflowTextsByLine.set(item.lineIndex, item.sourceText);
      return { lineIndex: item.lineIndex, id: itemIds[0] };
    });
    return { dayId: day?.id ?? null, items };
  });

  const unmatchedLines = plan.lines
    .filter(({ outcome }) => outcome === 'unmatched')
    .map(({ text, lineIndex, dayIndex }): Omit<PendingLine, 'id'> => {
      const placement = placements[dayIndex ?? -1];
      const nextItem = placement?.items.find((item) => item.lineIndex > lineIndex);
      return {
        text: text.trim(),
        dayId: placement?.dayId ?? null,
        nextItemId: nextItem?.id ?? null,
      };
    })
    .concat(
      [...overflowTextsByLine.values()].map((text) => ({ text, dayId: null, nextItemId: null })),
    );
  const skippedLines = plan.lines
    .filter(({ outcome }) => outcome === 'skipped')
    .map(({ text }) => cleanLine(text));

  const title = truncateName(plan.title ?? '');
  const name = draft.name === DEFAULT_PLAN_NAME && title ? title : draft.name;
  if (title !== name) skippedLines.unshift(title);

  const { days, weeks, annotations } = builder;
  const hasWeeks = weeks.length > 1 || Boolean(draft.weeks?.length);
  return {
    name,
    ...(hasWeeks ? { weeks } : { soleWeek: weeks[0] }),
    openWeekNames: plan.openWeekNames.length > 0 ? plan.openWeekNames : draft.openWeekNames,
    days,
    annotations,
    unmatchedLines: [
      ...draft.unmatchedLines,
      ...unmatchedLines.map((line) => ({ ...line, id: context.generateId() })),
    ],
    skippedLines: [...new Set([...draft.skippedLines, ...skippedLines])].filter(
      (text) => text && !(hasWeeks && findWeekLabel(text)),
    ),
  };
}
