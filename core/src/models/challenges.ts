import { z } from 'zod';

// PLACEHOLDER(cards)
export const challengePostSchema = z.object({ kind: z.literal('challenge') });

export interface ChallengeEvents {
  'challenge:update': { challengeId: string };
}
