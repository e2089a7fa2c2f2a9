/** Rules for new text that other users read. Stored text may predate them, so no response uses them. */
import type { z } from 'zod';
import { containsSlur } from '../rules/slurs';
import { hasVisibleCharacter } from '../rules/visibleText';
import { OFFENSIVE_TEXT_ISSUE } from './errors';

export function refuseSlurs(textSchema: z.ZodString): z.ZodString {
  return textSchema.refine((text) => !containsSlur(text), OFFENSIVE_TEXT_ISSUE);
}

export function createSharedTextSchema(textSchema: z.ZodString): z.ZodString {
  return refuseSlurs(textSchema.refine(hasVisibleCharacter, 'must have a visible character'));
}
