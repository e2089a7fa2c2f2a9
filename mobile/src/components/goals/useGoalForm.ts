import { zodResolver } from '@hookform/resolvers/zod';
import { goalSchema, type Goal } from '@rackmates/core/models/goals';
import { isInMetricRange } from '@rackmates/core/models/measurements';
import type { Unit } from '@rackmates/core/models/primitives';
import { repsSchema, weightKgSchema } from '@rackmates/core/models/workouts';
import { findCurrentValue } from '@rackmates/core/rules/goalProgress';
import { hasRecords } from '@rackmates/core/rules/recordValues';
import { convertToKg, getDisplayWeight, parseDecimal } from '@rackmates/core/rules/units';
import { useRef, useState } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { useHistoryQuery } from '../../hooks/history/useHistoryQuery';
import { useLocalDate } from '../../hooks/time/useLocalDate';
import { useFormSubmit, type FormSubmit } from '../../hooks/ui/useFormSubmit';
import { useLeaveGuard } from '../../hooks/ui/useLeaveGuard';
import { goBack } from '../../navigation/routes/navigation';
import { getServices } from '../../services/appServices';
import { listGoalPoints, type GoalSubject } from '../../services/history/reads/goalReads';
import { useCurrentUser } from '../../stores/account/authStore';
import { getExercise } from '../../stores/exercises/exercisesStore';
import { readHistory } from '../../stores/history/historyReads';
import { confirmDiscardChanges } from '../../stores/overlays/dialogStore';
import {
  createPersonalEntity,
  updatePersonalEntity,
} from '../../stores/sync/personalEntitiesStore';
import { formatGoalValue } from '../../utils/goalText';

const goalFieldsSchema = goalSchema
  .pick({ type: true, exerciseId: true, targetDate: true })
  .extend({ target: z.string(), minWeight: z.string() });
type GoalFields = z.infer<typeof goalFieldsSchema>;

const parseWeightKg = (text: string, unit: Unit): number =>
  convertToKg(parseDecimal(text) ?? NaN, unit);

function parseTarget({ type, target }: GoalFields, unit: Unit): number {
  return type === 'reps' ? (parseDecimal(target) ?? NaN) : parseWeightKg(target, unit);
}

function parseMinWeightKg({ type, minWeight }: GoalFields, unit: Unit): number {
  return type === 'reps' && minWeight.trim() !== '' ? parseWeightKg(minWeight, unit) : 0;
}

function isValidTarget(type: Goal['type'], value: number): boolean {
  if (type === 'bodyweight') return isInMetricRange(type, value);
  return value > 0 && (type === 'reps' ? repsSchema : weightKgSchema).safeParse(value).success;
}

function createFormSchema(unit: Unit) {
  return goalFieldsSchema
    .refine(
      ({ type, exerciseId }) =>
        type === 'bodyweight' || (exerciseId && hasRecords(getExercise(exerciseId).trackingType)),
      { path: ['exerciseId'] },
    )
    .refine((fields) => isValidTarget(fields.type, parseTarget(fields, unit)), { path: ['target'] })
    .refine((fields) => weightKgSchema.safeParse(parseMinWeightKg(fields, unit)).success, {
      path: ['minWeight'],
    });
}

function getInitialFields(goal: Goal | undefined, unit: Unit): GoalFields {
  if (!goal)
    return { type: 'lift', exerciseId: 'bench-press', targetDate: null, target: '', minWeight: '' };
  const { type, exerciseId, targetDate, targetValue, minWeightKg } = goal;
  return {
    type,
    exerciseId,
    targetDate,
    target: String(type === 'reps' ? targetValue : getDisplayWeight(targetValue, unit)),
    minWeight: minWeightKg ? String(getDisplayWeight(minWeightKg, unit)) : '',
  };
}

interface GoalForm {
  form: UseFormReturn<GoalFields>;
  fields: GoalFields;
  submit: FormSubmit;
  currentValue: number | null;
}

/** Creates a goal, or changes the target and the date of `goal`. */
export function useGoalForm(goal: Goal | undefined): GoalForm {
  const { unit, bodyweightKg } = useCurrentUser();
  const today = useLocalDate();
  const [newGoalId] = useState(getServices().generateId);
  const isSaved = useRef(false);
  const form = useForm({
    resolver: zodResolver(createFormSchema(unit)),
    defaultValues: getInitialFields(goal, unit),
  });
  const fields = useWatch({ control: form.control }) as GoalFields;
  const { isDirty } = form.formState;
  useLeaveGuard(() => isSaved.current || !isDirty || confirmDiscardChanges());

  const subject: GoalSubject = goal ?? {
    type: fields.type,
    exerciseId: fields.type === 'bodyweight' ? null : fields.exerciseId,
    minWeightKg: parseMinWeightKg(fields, unit) || null,
    startDate: today,
  };
  const { type } = subject;
  const { data: points = [] } = useHistoryQuery(listGoalPoints, subject);
  const getCurrentValue = (values: typeof points): number | null =>
    type === 'bodyweight' ? bodyweightKg : (findCurrentValue(type, values) ?? null);

  function findTargetError(targetValue: number, currentValue: number | null): string | undefined {
    if (currentValue === null)
      return type === 'bodyweight'
        ? 'Log your bodyweight first, so that the goal has a start.'
        : undefined;
    const currentText = formatGoalValue(type, currentValue, unit);
    if (type !== 'bodyweight')
      return targetValue > currentValue
        ? undefined
        : `You've already done ${currentText}. Aim higher.`;
    return formatGoalValue(type, targetValue, unit) === currentText
      ? 'That is what you weigh now.'
      : undefined;
  }

  const submit = useFormSubmit(form, async (values) => {
    const { targetDate } = values;
    if (goal && values.target === getInitialFields(goal, unit).target) {
      updatePersonalEntity('goal', goal.id, { targetDate });
    } else {
      const targetValue = parseTarget(values, unit);
      const currentValue = getCurrentValue(await readHistory(listGoalPoints, subject));
      const message = findTargetError(targetValue, currentValue);
      if (message) return form.setError('target', { type: 'server', message });
      const target = { targetValue, targetDate };
      const start = { startValue: currentValue ?? 0, startDate: today };
      // A new bodyweight can lie in the other direction, so that goal starts again.
      if (goal)
        updatePersonalEntity('goal', goal.id, { ...target, ...(type === 'bodyweight' && start) });
      else createPersonalEntity('goal', newGoalId, { ...subject, ...start, ...target });
    }
    isSaved.current = true;
    goBack();
  });

  return { form, fields, submit, currentValue: getCurrentValue(points) };
}
