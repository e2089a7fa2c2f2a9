import { z } from 'zod';

// PLACEHOLDER(records)
export const recordPostSchema = z.object({ kind: z.literal('pr') });
export const rankPostSchema = z.object({ kind: z.literal('rank') });

export const recordsBootstrapSchema = z.object({});
export type RecordsBootstrap = z.infer<typeof recordsBootstrapSchema>;
