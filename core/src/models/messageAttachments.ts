import { plannedWorkoutAttachmentSchema } from './plannedWorkouts';
import { z } from 'zod';
import { programmeAttachmentSchema } from './crewProgrammes';
import { splitAttachmentSchema } from './splitSnapshots';

/**
 * Structured content of a `text` message, which the app draws in place of its `body`. Every page of
 * a chat and every quote carries it, so a variant is small and holds no display name.
 */
export const messageAttachmentSchema = z.discriminatedUnion('type', [
  // One line per variant.
  plannedWorkoutAttachmentSchema,
  splitAttachmentSchema,
  programmeAttachmentSchema,
]);
export type MessageAttachment = z.infer<typeof messageAttachmentSchema>;
export type AttachmentType = MessageAttachment['type'];
export type AttachmentOfType<Type extends AttachmentType> = Extract<
  MessageAttachment,
  { type: Type }
>;
