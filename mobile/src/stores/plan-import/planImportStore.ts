import { appendPlanPage, EMPTY_PLAN_DRAFT } from '@rackmates/core/import/plan/planDraft';
import type { ParsedPlan } from '@rackmates/core/import/plan/planParser';
import { planDraftSchema, type PlanDraft } from '@rackmates/core/models/planDrafts';
import { z } from 'zod';
import { UNFINISHED_WORK_KEYS } from '../../services/accountCleanup';
import { getServices } from '../../services/appServices';
import { createAccountStore } from '../account/accountStore';
import { getCurrentUser } from '../account/authStore';
import { listCustomExercises } from '../exercises/exercisesStore';

const createPlanDraftStateSchema = () =>
  z.object({
    draft: planDraftSchema.nullable(),
    /** The draft as it was before its last page, to which a retake returns. */
    previousDraft: planDraftSchema.nullish(),
    /** The user has not changed the draft since its last page. */
    isUnedited: z.boolean().optional(),
  });

/** Both stores persist, so that a review or typed text survives leaving the screen and a restart. */
export const usePlanDraftStore = createAccountStore<
  z.infer<ReturnType<typeof createPlanDraftStateSchema>>
>({ draft: null }, { key: UNFINISHED_WORK_KEYS.planDraft, getSchema: createPlanDraftStateSchema });
export const usePlanTextStore = createAccountStore(
  { text: '' },
  { key: UNFINISHED_WORK_KEYS.planText, getSchema: () => z.object({ text: z.string() }) },
);

export function updatePlanDraft(update: (draft: PlanDraft) => PlanDraft): void {
  usePlanDraftStore.setState(({ draft }) => ({ draft: draft && update(draft), isUnedited: false }));
}

export function discardPlanDraft(): void {
  usePlanDraftStore.setState({ draft: null }, true);
}

/** Adds `plan` to the draft as a new page, or in place of the last one. */
export function addPlanPage(plan: ParsedPlan, replacesLastPage = false): void {
  const context = {
    generateId: getServices().generateId,
    customExercises: listCustomExercises(),
    unit: getCurrentUser().unit,
  };
  usePlanDraftStore.setState((state) => {
    const previousDraft = replacesLastPage ? state.previousDraft : state.draft;
    const draft = appendPlanPage(previousDraft ?? EMPTY_PLAN_DRAFT, plan, context);
    return { draft, previousDraft, isUnedited: true };
  });
}
