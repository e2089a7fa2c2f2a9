import { z } from 'zod';

// PLACEHOLDER(cards)
export const cardPostSchema = z.object({ kind: z.literal('card') });
