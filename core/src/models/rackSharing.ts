import { z } from 'zod';
import { equipmentWeightSchema, gymSchema } from './gyms';
import { MAX_PLATE_PAIRS, MAX_PLATE_SIZES_PER_GYM } from './limits';
import { idSchema, timestampSchema } from './primitives';

export const MAX_RACK_LIFTERS = 4;
export const MAX_RACK_TURNS = 8;
export const MAX_RACK_QUEUE_ENTRIES = 8;

/** Weights are in `unit`. */
const rackEquipmentSchema = gymSchema.pick({ unit: true, plates: true }).extend({
  barWeight: equipmentWeightSchema,
  /** When a lifter chose it for the whole rack; 0 for a default. */
  chosenAt: timestampSchema,
});
export type RackEquipment = z.infer<typeof rackEquipmentSchema>;

const rackTurnSchema = z.object({
  setId: idSchema,
  takenAt: timestampSchema,
  /** The loading that the lifter's phone showed, innermost first; `null` without the bar. */
  platesPerSide: z
    .array(equipmentWeightSchema)
    .max(MAX_PLATE_SIZES_PER_GYM * MAX_PLATE_PAIRS)
    .nullable(),
});
export type RackTurn = z.infer<typeof rackTurnSchema>;

/**
 * One workout's part in a shared rack. Its times are logical: each is later than every time that
 * the device had seen in the rack, so a slow clock reorders nothing.
 */
export const rackSharingSchema = z.object({
  isSharing: z.boolean(),
  joinedAt: timestampSchema,
  equipment: rackEquipmentSchema,
  /** The latest ticks at the rack, oldest first. One counts while its set is done. */
  turns: z.array(rackTurnSchema).max(MAX_RACK_TURNS),
  /** Queue positions without a tick: this lifter's arrival, and the turns that they skipped. */
  queueEntries: z
    .array(z.object({ workoutId: idSchema, queuedAt: timestampSchema }))
    .max(MAX_RACK_QUEUE_ENTRIES),
});
export type RackSharing = z.infer<typeof rackSharingSchema>;
