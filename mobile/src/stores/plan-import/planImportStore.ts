import { appendPlanPage, EMPTY_PLAN_DRAFT } from '@rackmates/core/import/plan/planDraft';
import { parsePlanLines } from '@rackmates/core/import/plan/planParser';
import { planDraftSchema, type PlanDraft } from '@rackmates/core/models/planDrafts';
import { z } from 'zod';
import { UNFINISHED_WORK_KEYS } from '../../services/accountCleanup';
import { getServices } from '../../services/appServices';
import { createAccountStore } from '../account/accountStore';
import { listCustomExercises } from '../exercises/exercisesStore';

/** Both stores persist, so that a review or typed text survives leaving the screen and a restart. */
export const usePlanDraftStore = createAccountStore<{ draft: PlanDraft | null }>(
  { draft: null },
  { key: UNFINISHED_WORK_KEYS.planDraft, schema: z.object({ draft: planDraftSchema.nullable() }) },
);
export const usePlanTextStore = createAccountStore(
  { text: '' },
  { key: UNFINISHED_WORK_KEYS.planText, schema: z.object({ text: z.string() }) },
);

export function updatePlanDraft(update: (draft: PlanDraft) => PlanDraft): void {
  usePlanDraftStore.setState(({ draft }) => ({ draft: draft && update(draft) }));
}

export function discardPlanDraft(): void {
  usePlanDraftStore.setState({ draft: null });
}

/** Adds a page to the draft. Returns `false` when it has no exercise and no line to assign. */
export function addPlanPage(lines: readonly string[]): boolean {
  const plan = parsePlanLines(lines);
  if (plan.days.length === 0 && !plan.unmatchedLines.some((line) => /\p{L}{3}/u.test(line)))
    return false;
  const context = { generateId: getServices().generateId, customExercises: listCustomExercises() };
  usePlanDraftStore.setState(({ draft }) => ({
    draft: appendPlanPage(draft ?? EMPTY_PLAN_DRAFT, plan, context),
  }));
  return true;
}
