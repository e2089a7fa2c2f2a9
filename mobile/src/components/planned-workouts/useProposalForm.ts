import { zodResolver } from '@hookform/resolvers/zod';
import {
  MAX_PLANNED_WORKOUTS_PER_THREAD,
  MAX_PLANNED_WORKOUTS_PER_USER,
} from '@rackmates/core/models/limits';
import { locationSchema } from '@rackmates/core/models/plannedWorkoutRoutes';
import {
  plannedDaySchema,
  scheduleSchema,
  type PlannedWorkout,
  type Schedule,
} from '@rackmates/core/models/plannedWorkouts';
import { findScheduleError } from '@rackmates/core/rules/plannedWorkouts/changes';
import {
  convertSchedule,
  createDefaultSchedule,
} from '@rackmates/core/rules/plannedWorkouts/schedule';
import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useForm, useFormState, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { shallow } from 'zustand/shallow';
import { requestReminders } from '../../actions/planned-workouts/plannedWorkoutActions';
import { useFormSubmit, type FormSubmit } from '../../hooks/ui/useFormSubmit';
import { useLeaveGuard } from '../../hooks/ui/useLeaveGuard';
import { goBack } from '../../navigation/routes/navigation';
import { getNow, getServices } from '../../services/appServices';
import { confirmDiscardChanges } from '../../stores/overlays/dialogStore';
import { savePlannedWorkout } from '../../stores/planned-workouts/plannedWorkoutMutations';
import { getDeviceTimeZone } from '../../utils/timeZone';

const MESSAGES_BY_ERROR_CODE = {
  limit_exceeded: `A chat holds ${MAX_PLANNED_WORKOUTS_PER_THREAD} planned workouts, and you can plan ${MAX_PLANNED_WORKOUTS_PER_USER} in all. Cancel one first.`,
  payload_too_large: 'That split day is too big to plan. Choose another.',
};

const formSchema = z.object({
  schedule: scheduleSchema,
  location: z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(locationSchema.nullable()),
  day: plannedDaySchema.nullable(),
});
type FormValues = z.input<typeof formSchema>;
type FormOutput = z.output<typeof formSchema>;

/** The form shows the next occurrence in the device's time zone. */
function getFormSchedule(stored: PlannedWorkout | undefined, now: number): Schedule {
  return stored
    ? convertSchedule(stored.schedule, getDeviceTimeZone(), now)
    : createDefaultSchedule(getDeviceTimeZone(), now);
}

export function useProposalForm(
  threadId: string,
  stored: PlannedWorkout | undefined,
): { form: UseFormReturn<FormValues, unknown, FormOutput>; submit: FormSubmit } {
  // One id per form, so that submitting again after a lost response corrects the first proposal.
  const [plannedWorkoutId] = useState(() => stored?.id ?? getServices().generateId());
  const [openedAt] = useState(getNow);
  const isSaved = useRef(false);
  const navigation = useNavigation();
  /** An untouched schedule keeps its own time zone, and may have begun. */
  const findUnchangedSchedule = (schedule: Schedule): Schedule | undefined =>
    shallow(schedule, getFormSchedule(stored, openedAt)) ? stored?.schedule : undefined;
  const form = useForm({
    resolver: zodResolver(
      formSchema.refine(
        ({ schedule }) => findUnchangedSchedule(schedule) ?? !findScheduleError(schedule, getNow()),
        { path: ['schedule'], error: 'must start in the future' },
      ),
    ),
    defaultValues: {
      schedule: getFormSchedule(stored, openedAt),
      location: stored?.location ?? '',
      day: stored?.day ?? null,
    },
  });
  const { isDirty } = useFormState({ control: form.control });
  useLeaveGuard(() => isSaved.current || !isDirty || confirmDiscardChanges());

  async function sendProposal({ schedule, ...fields }: FormOutput): Promise<void> {
    await savePlannedWorkout(plannedWorkoutId, {
      ...fields,
      threadId,
      schedule: findUnchangedSchedule(schedule) ?? schedule,
    });
    isSaved.current = true;
    // The user may have left the form while its request was in flight.
    if (navigation.isFocused()) goBack();
    requestReminders();
  }

  return { form, submit: useFormSubmit(form, sendProposal, {}, MESSAGES_BY_ERROR_CODE) };
}
