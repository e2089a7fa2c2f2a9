import { z } from 'zod';
import { exerciseSchema } from './exercises';
import { idSchema, nameSchema } from './primitives';
import { splitSchema } from './splits';

/** What the preview shows about an imported item. */
const itemAnnotationSchema = z.object({
  sourceText: z.string(),
  needsReview: z.boolean(),
  /** The item was written for certain weeks, so it is absent from a week that a later page adds. */
  hasWeeks: z.boolean().optional(),
});
export type ItemAnnotation = z.infer<typeof itemAnnotationSchema>;

const planAnnotationsSchema = z.object({
  itemsById: z.record(idSchema, itemAnnotationSchema),
  /** Exercises outside the catalogue, which are created only when the split is saved. */
  newExercisesById: z.record(idSchema, exerciseSchema),
});
export type PlanAnnotations = z.infer<typeof planAnnotationsSchema>;

const pendingLineSchema = z.object({
  id: idSchema,
  text: z.string(),
  /** The day under which the line stood, and the item below it. */
  dayId: idSchema.nullable(),
  nextItemId: idSchema.nullable(),
});
export type PendingLine = z.infer<typeof pendingLineSchema>;

/** An imported plan under review. It stays on the device until it is saved as a split. */
export const planDraftSchema = z.object({
  name: nameSchema,
  weeks: splitSchema.shape.weeks,
  /** The only week so far. It joins `weeks` when a later page has another. */
  soleWeek: splitSchema.shape.weeks.unwrap().element.optional(),
  /** The weeks under whose heading the last page ended. */
  openWeekNames: z.array(z.string()).optional(),
  days: splitSchema.shape.days,
  annotations: planAnnotationsSchema,
  unmatchedLines: z.array(pendingLineSchema),
  skippedLines: z.array(z.string()),
});
export type PlanDraft = z.infer<typeof planDraftSchema>;
