import { z } from 'zod';
import { exerciseSchema } from './exercises';
import { MAX_CUSTOM_EXERCISES } from './limits';
import { idSchema } from './primitives';
import { programmeSchema } from './splits';

/** A split as other users see it. `createSplitSnapshot` is its only source. */
export const splitSnapshotSchema = programmeSchema.extend({
  /** Every exercise of the split that is not in the catalogue, under its author's id. */
  customExercises: z
    .array(exerciseSchema.extend({ id: idSchema, isMain: z.literal(false) }))
    .max(MAX_CUSTOM_EXERCISES),
});
export type SplitSnapshot = z.infer<typeof splitSnapshotSchema>;

/** A split as its author's device holds it, so that sharing depends on no earlier sync. */
export const splitSnapshotDraftSchema = splitSnapshotSchema.extend({
  /** Item notes are removed unless this is `true`. */
  includesNotes: z.boolean().optional(),
});
export type SplitSnapshotDraft = z.infer<typeof splitSnapshotDraftSchema>;

export const splitSummarySchema = z.object({
  name: z.string(),
  dayCount: z.int(),
  weekCount: z.int(),
});
export type SplitSummary = z.infer<typeof splitSummarySchema>;

/** The id of its message is the `shareId` of the snapshot. */
export const splitAttachmentSchema = splitSummarySchema.extend({
  type: z.literal('split'),
  /** The users who keep a copy. */
  copyOwnerIds: z.array(idSchema),
});
export type SplitAttachment = z.infer<typeof splitAttachmentSchema>;
