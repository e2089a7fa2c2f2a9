import { zodResolver } from '@hookform/resolvers/zod';
import { equipmentWeightSchema } from '@rackmates/core/models/gyms';
import {
  MAX_DUMBBELLS_PER_GYM,
  MAX_EQUIPMENT_WEIGHT,
  MIN_EQUIPMENT_WEIGHT,
} from '@rackmates/core/models/limits';
import type { Unit } from '@rackmates/core/models/primitives';
import { listWeightRange } from '@rackmates/core/rules/gyms';
import { parseDecimal } from '@rackmates/core/rules/units';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { FormTextField, SaveFormSheet } from '../ui';

const WEIGHT_FIELD = {
  inputMode: 'decimal',
  maxLength: 6,
  selectTextOnFocus: true,
  invalidMessage: `Enter a weight from ${MIN_EQUIPMENT_WEIGHT} to ${MAX_EQUIPMENT_WEIGHT}.`,
} as const;

const weightTextSchema = z
  .string()
  .transform((text) => parseDecimal(text) ?? 0)
  .pipe(equipmentWeightSchema);
const weightFormSchema = z.object({ weight: weightTextSchema });
const rangeFormSchema = z
  .object({ minWeight: weightTextSchema, maxWeight: weightTextSchema, step: weightTextSchema })
  .refine(({ minWeight, maxWeight }) => minWeight <= maxWeight, { path: ['maxWeight'] })
  .refine(
    ({ minWeight, maxWeight, step }) => (maxWeight - minWeight) / step <= MAX_DUMBBELLS_PER_GYM - 1,
    { path: ['step'] },
  );

interface WeightSheetProps<Value> {
  unit: Unit;
  onSave: (value: Value) => void;
  onClose: () => void;
}

export function WeightSheet({
  unit,
  onSave,
  ...props
}: WeightSheetProps<number> & { title: string }): ReactElement {
  const form = useForm({ resolver: zodResolver(weightFormSchema), defaultValues: { weight: '' } });
  return (
    <SaveFormSheet {...props} form={form} onSave={({ weight }) => onSave(weight)}>
      <FormTextField
        {...WEIGHT_FIELD}
        control={form.control}
        name="weight"
        label={`Weight (${unit})`}
      />
    </SaveFormSheet>
  );
}

/** Replaces the dumbbells with an evenly spaced rack. `weights` is ascending. */
export function DumbbellRangeSheet({
  weights,
  unit,
  onSave,
  onClose,
}: WeightSheetProps<number[]> & { weights: readonly number[] }): ReactElement {
  const form = useForm({
    resolver: zodResolver(rangeFormSchema),
    defaultValues: {
      minWeight: String(weights[0] ?? ''),
      maxWeight: String(weights.at(-1) ?? ''),
      step: unit === 'kg' ? '2.5' : '5',
    },
  });
  const field = { ...WEIGHT_FIELD, control: form.control };
  return (
    <SaveFormSheet
      title="Dumbbell rack"
      form={form}
      onSave={({ minWeight, maxWeight, step }) =>
        onSave(listWeightRange(minWeight, maxWeight, step))
      }
      onClose={onClose}
    >
      <FormTextField {...field} name="minWeight" label={`Lightest (${unit})`} />
      <FormTextField
        {...field}
        name="maxWeight"
        label={`Heaviest (${unit})`}
        invalidMessage={`Enter a weight between the lightest and ${MAX_EQUIPMENT_WEIGHT}.`}
      />
      <FormTextField
        {...field}
        name="step"
        label={`In steps of (${unit})`}
        invalidMessage={`Enter a step that gives up to ${MAX_DUMBBELLS_PER_GYM} dumbbells.`}
      />
    </SaveFormSheet>
  );
}
