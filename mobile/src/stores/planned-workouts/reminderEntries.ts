import { MINUTE_MS } from '@rackmates/core/rules/calendar';
import { getPlannedWorkoutName } from '@rackmates/core/rules/plannedWorkouts/announcements';
import { listAttendedOccurrences } from '@rackmates/core/rules/plannedWorkouts/attendance';
import { getGroupId, type Occurrence } from '@rackmates/core/rules/plannedWorkouts/occurrences';
import { getReminderTime, LATE_START_MS } from '@rackmates/core/rules/plannedWorkouts/schedule';
import { convertToDeviceTime, getNow, getServices } from '../../services/appServices';
import type { DeviceEntry, EntryTarget } from '../../services/planned-workouts/entryReconciler';
import { formatTime } from '../../utils/format';
import { joinParts } from '../../utils/planText';
import { useWorkoutsStore } from '../workout/workoutsStore';
import { getPlannedWorkouts } from './plannedWorkoutsStore';

/** iOS keeps 64 scheduled notifications per app. */
const MAX_REMINDER_COUNT = 32;

function createReminderEntry(occurrence: Occurrence, sessionStartedAt: number): DeviceEntry {
  const { plannedWorkout, startsAt } = occurrence;
  const notification = {
    id: `planned-workout-${getGroupId(occurrence)}`,
    channel: 'plannedWorkouts',
    title: `${getPlannedWorkoutName(plannedWorkout)} at ${formatTime(startsAt)}`,
    body: joinParts(plannedWorkout.location, "You're in. Open Rackmates to start together."),
    path: `planned-workouts/${plannedWorkout.id}`,
  } as const;
  const deviceMinute = Math.round(convertToDeviceTime(startsAt) / MINUTE_MS);
  return {
    key: notification.id,
    // Android drops the alarms of a force-stopped app, so each start of the app schedules them again.
    fingerprint: JSON.stringify([
      notification.title,
      plannedWorkout.location,
      deviceMinute,
      sessionStartedAt,
    ]),
    expiresAt: startsAt + LATE_START_MS,
    async writeEntry() {
      const { scheduleNotification, cancelNotification } = getServices().localNotifications;
      const reminderTime = getReminderTime(occurrence, getNow());
      await (reminderTime === null
        ? cancelNotification(notification.id)
        : scheduleNotification({ ...notification, triggerAt: convertToDeviceTime(reminderTime) }));
      return notification.id;
    },
  };
}

function hasStarted(occurrence: Occurrence): boolean {
  const groupId = getGroupId(occurrence);
  return Object.values(useWorkoutsStore.getState().workoutsById).some(
    ({ joinedWorkoutId }) => joinedWorkoutId === groupId,
  );
}

export function createReminderTarget(userId: string, storageKey: string): EntryTarget {
  const { getPermission, cancelNotification } = getServices().localNotifications;
  const sessionStartedAt = getNow();
  return {
    storageKey,
    listEntries: () =>
      listAttendedOccurrences(getPlannedWorkouts(), userId, getNow())
        .slice(0, MAX_REMINDER_COUNT)
        .filter((occurrence) => !hasStarted(occurrence))
        .map((occurrence) => createReminderEntry(occurrence, sessionStartedAt)),
    isPermitted: async () => (await getPermission()) === 'granted',
    removeEntry: cancelNotification,
  };
}
