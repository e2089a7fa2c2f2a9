import { z } from 'zod';
import { weeklyGoalSchema } from './crews';

/** A change to a crew. The sender of its message is the member whom it concerns. */
export const noticeSchema = z.discriminatedUnion('type', [
  z.object({ type: z.enum(['joined', 'ownerChanged']) }),
  z.object({ type: z.enum(['left', 'removed']), hasCancelledPlans: z.boolean().optional() }),
  z.object({ type: z.literal('goalChanged'), weeklyGoal: weeklyGoalSchema }),
  z.object({ type: z.enum(['awayWeeksAllowed', 'awayWeeksDisallowed']) }),
]);
export type CrewNotice = z.infer<typeof noticeSchema>;
