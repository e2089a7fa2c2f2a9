import { listGoalReminders, type GoalReminder } from '@rackmates/core/rules/goalReminders';
import { z } from 'zod';
import { DEVICE_SETTING_KEYS } from '../../services/accountCleanup';
import { convertToDeviceTime, getNow, getServices } from '../../services/appServices';
import { replaceGoalReminders } from '../../services/goalReminders';
import { coalesceRuns } from '../../utils/coalesceRuns';
import { getDeviceTimeZone } from '../../utils/timeZone';
import type { AccountSession } from '../account/accountSession';
import { createAccountStore } from '../account/accountStore';
import { crewsQuery, getCrews } from '../crews/crewsStore';
import { useWorkoutsStore } from '../workout/workoutsStore';
import { awayWeeksQuery } from './awayWeeksStore';
import { weeksQuery } from './weeksStore';

/** A setting of this device, like the notification permission that it depends on. */
export const useGoalReminderStore = createAccountStore(
  { isEnabled: false },
  { key: DEVICE_SETTING_KEYS.goalReminder, getSchema: () => z.object({ isEnabled: z.boolean() }) },
);

const isReminderEnabled = (): boolean => useGoalReminderStore.getState().isEnabled;

function listUpcomingReminders(): GoalReminder[] {
  const { statuses } = weeksQuery.getData();
  return listGoalReminders({
    schedules: getCrews().flatMap(({ id }) => statuses[id] ?? []),
    awayWeekStarts: awayWeeksQuery.getData().weekStarts,
    workouts: useWorkoutsStore.getState().finishedWorkouts,
    now: getNow(),
    timeZone: getDeviceTimeZone(),
  }).map((reminder) => ({ ...reminder, triggerAt: convertToDeviceTime(reminder.triggerAt) }));
}

const rescheduleReminders = coalesceRuns(() =>
  replaceGoalReminders(
    getServices().localNotifications,
    isReminderEnabled() ? listUpcomingReminders() : [],
  ).catch((error: unknown) => console.warn('Scheduling the goal reminders failed', error)),
);

function rescheduleEnabledReminders(): void {
  if (isReminderEnabled()) void rescheduleReminders();
}

/** Reschedules the notifications whenever the setting, a goal, an away week or a workout changes. */
export function startGoalReminders(session: AccountSession): void {
  session.onStop(useGoalReminderStore.subscribe(() => void rescheduleReminders()));
  session.onStop(crewsQuery.subscribe(rescheduleEnabledReminders));
  session.onStop(weeksQuery.subscribe(rescheduleEnabledReminders));
  session.onStop(awayWeeksQuery.subscribe(rescheduleEnabledReminders));
  session.onStop(
    useWorkoutsStore.subscribe((state, previous) => {
      if (state.finishedWorkouts !== previous.finishedWorkouts) rescheduleEnabledReminders();
    }),
  );
  session.onForeground(rescheduleEnabledReminders);
  // The run starts after sign-out has reset the setting, so it cancels every reminder.
  session.onStop(rescheduleEnabledReminders);
  rescheduleEnabledReminders();
}
