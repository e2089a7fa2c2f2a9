import { z } from 'zod';

/** The sort key and the id of the last item of the previous page, joined by `_`. */
const workoutCursorSchema = z
  .string()
  .regex(/^\d{1,14}_[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}$/, 'must be a nextCursor value');

export const workoutPageQuerySchema = z.object({ cursor: workoutCursorSchema.optional() });

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Page<Item>> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}
