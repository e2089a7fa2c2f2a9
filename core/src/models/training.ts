import { z } from 'zod';

// PLACEHOLDER(sync): splits, custom exercises, preferences, active and recent workouts, last-time numbers.
export const trainingBootstrapSchema = z.object({});
export type TrainingBootstrap = z.infer<typeof trainingBootstrapSchema>;

// PLACEHOLDER(sync)
export interface TrainingEvents {
  'workout:update': { workoutId: string; revision: number };
}
