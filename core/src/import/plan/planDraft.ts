import { findCatalogExercise } from '../../catalog/exercises';
import type { Exercise } from '../../models/exercises';
import { MAX_DAYS_PER_SPLIT, MAX_ITEMS_PER_SPLIT_DAY } from '../../models/limits';
import type { PlanAnnotations, PlanDraft } from '../../models/planDrafts';
import type { SplitDay, SplitItem } from '../../models/splits';
import { createSplitItem, truncateName } from '../../rules/splitEditing';
import { tracksMeasure } from '../../rules/tracking';
import { inferExerciseDraft } from '../exerciseInference';
import { getExerciseNameKey } from '../exerciseMatching';
import type { PlanItem } from './days';
import { cleanLine } from './normalization';
import type { ParsedPlan, PlanDay } from './planParser';

export const DEFAULT_PLAN_NAME = 'Imported plan';

export const EMPTY_PLAN_DRAFT: PlanDraft = {
  name: DEFAULT_PLAN_NAME,
  days: [],
  annotations: { itemsById: {}, newExercisesById: {} },
  unmatchedLines: [],
  skippedLines: [],
};

interface DraftContext {
  generateId: () => string;
  customExercises: readonly Exercise[];
}

/** Returns a function that converts a parsed item and records its annotations in `annotations`. */
function createItemConverter(
  annotations: PlanAnnotations,
  { generateId, customExercises }: DraftContext,
) {
  const exercisesByNameKey = new Map(
    [...Object.values(annotations.newExercisesById), ...customExercises].map((exercise) => [
      getExerciseNameKey(exercise.name),
      exercise,
    ]),
  );

  function resolveExercise({ exerciseId, exerciseName, durationSec }: PlanItem): Exercise {
    const name = truncateName(exerciseName.charAt(0).toUpperCase() + exerciseName.slice(1));
    const knownExercise =
      findCatalogExercise(exerciseId ?? '') ?? exercisesByNameKey.get(getExerciseNameKey(name));
    if (knownExercise) return knownExercise;
    const exercise: Exercise = { ...inferExerciseDraft(name), id: generateId(), isMain: false };
    if (durationSec !== null && !tracksMeasure(exercise.trackingType, 'durationSec')) {
      exercise.trackingType = 'timed';
    }
    exercisesByNameKey.set(getExerciseNameKey(name), exercise);
    annotations.newExercisesById[exercise.id] = exercise;
    return exercise;
  }

  return (planItem: PlanItem, firstSupersetGroup: number): SplitItem => {
    const supersetGroup =
      planItem.supersetGroup === null ? null : firstSupersetGroup + planItem.supersetGroup;
    const item = createSplitItem(generateId(), resolveExercise(planItem), {
      ...planItem,
      supersetGroup,
    });
    const needsReview = planItem.needsReview || item.durationSec !== planItem.durationSec;
    annotations.itemsById[item.id] = { sourceText: planItem.sourceText, needsReview };
    return item;
  };
}

/** Returns the day of `days` that receives `planDay`, appending it if it is new and within the limit. */
function findOrAddDay(
  days: SplitDay[],
  planDay: PlanDay,
  generateId: () => string,
): SplitDay | undefined {
  // A page that starts without a heading continues the last day of the page before it.
  if (!planDay.hasHeading && days.length > 0) return days.at(-1);
  if (days.length >= MAX_DAYS_PER_SPLIT) return undefined;
  days.push({ id: generateId(), name: truncateName(planDay.name), items: [] });
  return days.at(-1);
}

/** Adds one page to the draft. Exercises past a split's limits are listed as unmatched lines. */
export function appendPlanPage(
  draft: PlanDraft,
  plan: ParsedPlan,
  context: DraftContext,
): PlanDraft {
  const days = draft.days.map((day) => ({ ...day, items: [...day.items] }));
  const annotations = {
    itemsById: { ...draft.annotations.itemsById },
    newExercisesById: { ...draft.annotations.newExercisesById },
  };
  const convertItem = createItemConverter(annotations, context);
  const overflowTexts: string[] = [];

  const placements = plan.days.map((planDay) => {
    const day = findOrAddDay(days, planDay, context.generateId);
    const freeItemCount = day ? MAX_ITEMS_PER_SPLIT_DAY - day.items.length : 0;
    const firstSupersetGroup =
      Math.max(-1, ...(day?.items ?? []).map((item) => item.supersetGroup ?? -1)) + 1;
    const items = planDay.items
      .slice(0, freeItemCount)
      .map((item) => convertItem(item, firstSupersetGroup));
    day?.items.push(...items);
    for (const { sourceText } of planDay.items.slice(freeItemCount)) overflowTexts.push(sourceText);
    return { dayId: day?.id ?? null, planDay, items };
  });

  const unmatchedLines = plan.lines
    .filter(({ outcome }) => outcome === 'unmatched')
    .map(({ text, lineIndex, dayIndex }) => {
      const placement = placements[dayIndex ?? -1];
      const nextItem =
        placement?.items[placement.planDay.items.findIndex((item) => item.lineIndex > lineIndex)];
      return {
        text: text.trim(),
        dayId: placement?.dayId ?? null,
        nextItemId: nextItem?.id ?? null,
      };
    })
    .concat(overflowTexts.map((text) => ({ text, dayId: null, nextItemId: null })));
  const skippedLines = plan.lines
    .filter(({ outcome }) => outcome === 'skipped')
    .map(({ text }) => cleanLine(text));

  const title = truncateName(plan.title ?? '');
  const name = draft.name === DEFAULT_PLAN_NAME && title ? title : draft.name;
  if (title !== name) skippedLines.unshift(title);

  return {
    name,
    days,
    annotations,
    unmatchedLines: [
      ...draft.unmatchedLines,
      ...unmatchedLines.map((line) => ({ ...line, id: context.generateId() })),
    ],
    skippedLines: [...new Set([...draft.skippedLines, ...skippedLines])].filter(Boolean),
  };
}
