import { z } from 'zod';

/** The sort key and the id of the last item of the previous page, joined by `_`. */
export const WORKOUT_CURSOR_PATTERN = '\\d{1,14}_[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}';

export function createCursorSchema(pattern: string): z.ZodOptional<z.ZodString> {
  return z
    .string()
    .regex(new RegExp(`^${pattern}$`), 'must be a nextCursor value')
    .optional();
}

export const workoutPageQuerySchema = z.object({
  cursor: createCursorSchema(WORKOUT_CURSOR_PATTERN),
});

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Page<Item>> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}
