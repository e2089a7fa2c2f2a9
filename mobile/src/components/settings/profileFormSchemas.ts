import { newDisplayNameSchema } from '@rackmates/core/models/accounts';
import { passwordSchema } from '@rackmates/core/models/auth';
import { unitSchema, type Unit } from '@rackmates/core/models/primitives';
import { userSchema } from '@rackmates/core/models/users';
import { convertToKg, parseDecimal } from '@rackmates/core/rules/units';
import { z } from 'zod';

interface BodyweightInput {
  bodyweight: string;
  unit: Unit;
}

/** Returns `null` for an empty field, and `NaN` for text that is no number. */
export function parseBodyweightKg({ bodyweight, unit }: BodyweightInput): number | null {
  return bodyweight.trim() === '' ? null : convertToKg(parseDecimal(bodyweight) ?? NaN, unit);
}

export const displayNameFormSchema = z.object({ displayName: newDisplayNameSchema });

export const bodyweightFormSchema = z
  .object({ bodyweight: z.string(), unit: unitSchema })
  .refine((input) => userSchema.shape.bodyweightKg.safeParse(parseBodyweightKg(input)).success, {
    path: ['bodyweight'],
  });

/** An intersection, so that an invalid name does not suppress the bodyweight's refinement. */
export const profileSetupFormSchema = bodyweightFormSchema.and(
  z.object({
    ...displayNameFormSchema.shape,
    password: passwordSchema.or(z.literal('')),
    hasAcceptedTerms: z.boolean().refine((hasAccepted) => hasAccepted),
  }),
);
