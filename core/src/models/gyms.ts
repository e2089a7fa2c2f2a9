import { z } from 'zod';
import type { Equipment } from '../catalog/equipment';
import {
  MAX_BARS_PER_GYM,
  MAX_DUMBBELLS_PER_GYM,
  MAX_EQUIPMENT_WEIGHT,
  MAX_PLATE_PAIRS,
  MAX_PLATE_SIZES_PER_GYM,
  MIN_EQUIPMENT_WEIGHT,
} from './limits';
import {
  createIntegerSchema,
  createNumberSchema,
  idSchema,
  nameSchema,
  revisionSchema,
  timestampSchema,
  unitSchema,
} from './primitives';

/** The kinds that a gym either has or lacks. Barbells and dumbbells follow from their weights. */
export const optionalEquipmentSchema = z.enum([
  'cable',
  'machine',
  'smithMachine',
  'ezBar',
  'trapBar',
  'kettlebell',
  'landmine',
  'band',
  'pullUpBar',
] satisfies (Equipment | 'pullUpBar')[]);

export const equipmentWeightSchema = createNumberSchema(MIN_EQUIPMENT_WEIGHT, MAX_EQUIPMENT_WEIGHT);

const platePairsSchema = z.object({
  weight: equipmentWeightSchema,
  pairCount: createIntegerSchema(0, MAX_PLATE_PAIRS),
});
export type PlatePairs = z.infer<typeof platePairsSchema>;

/** Weights are in the gym's `unit`. */
export const gymSchema = z.object({
  id: idSchema,
  name: nameSchema,
  unit: unitSchema,
  barWeights: z.array(equipmentWeightSchema).max(MAX_BARS_PER_GYM),
  plates: z.array(platePairsSchema).max(MAX_PLATE_SIZES_PER_GYM),
  dumbbellWeights: z.array(equipmentWeightSchema).max(MAX_DUMBBELLS_PER_GYM),
  equipment: z.array(optionalEquipmentSchema).max(optionalEquipmentSchema.options.length),
  /** The gym with the latest value is the current one; there is none while every value is `null`. */
  activatedAt: timestampSchema.nullable(),
  updatedAt: timestampSchema,
  revision: revisionSchema,
});
export type Gym = z.infer<typeof gymSchema>;

/** The fields of a gym that its owner edits. */
export type GymDraft = Omit<Gym, 'id' | 'activatedAt' | 'updatedAt' | 'revision'>;
