import { z } from 'zod';

// PLACEHOLDER(weekly)
export const streakPostSchema = z.object({ kind: z.literal('streak') });

export const weeksBootstrapSchema = z.object({});
export type WeeksBootstrap = z.infer<typeof weeksBootstrapSchema>;

export interface WeekEvents {
  'week:update': { crewId: string };
}
