import { z } from 'zod';

// PLACEHOLDER(weekly): ready drops and owned items.
export const dropsBootstrapSchema = z.object({});
export type DropsBootstrap = z.infer<typeof dropsBootstrapSchema>;

export interface DropEvents {
  'drop:update': { dropId: string };
}
