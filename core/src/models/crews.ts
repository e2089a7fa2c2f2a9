import { z } from 'zod';
import { MAX_CREW_NAME_LENGTH, MAX_WEEKLY_GOAL, MIN_WEEKLY_GOAL } from './limits';
import { createIntegerSchema, createTextSchema, idSchema, timestampSchema } from './primitives';
import { publicUserSchema } from './users';

export const weeklyGoalSchema = createIntegerSchema(MIN_WEEKLY_GOAL, MAX_WEEKLY_GOAL);

export const crewMemberSchema = publicUserSchema.extend({
  role: z.enum(['owner', 'member']),
  joinedAt: timestampSchema,
});
export type CrewMember = z.infer<typeof crewMemberSchema>;

export const crewSchema = z.object({
  id: idSchema,
  name: createTextSchema(1, MAX_CREW_NAME_LENGTH),
  code: z.string(),
  ownerId: idSchema,
  weeklyGoal: weeklyGoalSchema,
  pendingGoal: weeklyGoalSchema.nullable(),
  streakWeeks: z.number().int(),
  createdAt: timestampSchema,
  members: z.array(crewMemberSchema),
});
export type Crew = z.infer<typeof crewSchema>;

// PLACEHOLDER(chat)
export interface CrewEvents {
  'crew:update': { crewId: string };
}
