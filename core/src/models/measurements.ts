import { z } from 'zod';
import { defineRoute } from './api';
import {
  MAX_BODY_FAT_PERCENT,
  MAX_BODYWEIGHT_KG,
  MAX_CIRCUMFERENCE_CM,
  MAX_MEASUREMENTS_PER_REQUEST,
  MIN_BODY_FAT_PERCENT,
  MIN_BODYWEIGHT_KG,
  MIN_CIRCUMFERENCE_CM,
} from './limits';
import { localDateSchema, revisionSchema, timestampSchema } from './primitives';

export const metricSchema = z.enum([
  'bodyweight',
  'waist',
  'chest',
  'hips',
  'shoulders',
  'neck',
  'leftArm',
  'rightArm',
  'leftThigh',
  'rightThigh',
  'leftCalf',
  'rightCalf',
  'bodyFat',
]);
export type Metric = z.infer<typeof metricSchema>;

/** Bodyweight is stored in kilograms, body fat in percent, and the rest in centimetres. */
export function getMetricRange(metric: Metric): { min: number; max: number } {
  if (metric === 'bodyweight') return { min: MIN_BODYWEIGHT_KG, max: MAX_BODYWEIGHT_KG };
  if (metric === 'bodyFat') return { min: MIN_BODY_FAT_PERCENT, max: MAX_BODY_FAT_PERCENT };
  return { min: MIN_CIRCUMFERENCE_CM, max: MAX_CIRCUMFERENCE_CM };
}

export function isInMetricRange(metric: Metric, value: number): boolean {
  const { min, max } = getMetricRange(metric);
  return value >= min && value <= max;
}

/** The `updatedAt` of an imported value, which replaces no stored one. */
export const IMPORTED_UPDATED_AT = 0;

/** A user has at most one value per metric and date. */
const measurementFieldsSchema = z.object({
  metric: metricSchema,
  date: localDateSchema,
  /** `null` deletes the value. */
  value: z.number().nullable(),
  updatedAt: timestampSchema,
});

export const measurementChangeSchema = measurementFieldsSchema.refine(
  ({ metric, value }) => value === null || isInMetricRange(metric, value),
  { path: ['value'], error: 'must be within the range of its metric' },
);
export type MeasurementChange = z.infer<typeof measurementChangeSchema>;

export const measurementSchema = measurementFieldsSchema.extend({
  /** `<metric>:<date>` */
  id: z.string(),
  revision: revisionSchema,
});
export type Measurement = z.infer<typeof measurementSchema>;

export const measurementRoutes = {
  saveMeasurements: defineRoute({
    method: 'PATCH',
    path: '/v1/measurements',
    summary: 'Save or delete bodyweights and body measurements; the later updatedAt wins',
    body: z.object({
      changes: z.array(measurementChangeSchema).min(1).max(MAX_MEASUREMENTS_PER_REQUEST),
    }),
    response: z.object({ measurements: z.array(measurementSchema) }),
  }),
};

export const measurementEventSchemas = {
  /** Sent to the owner's devices only. */
  'measurements:update': z.object({ revision: revisionSchema }),
};
