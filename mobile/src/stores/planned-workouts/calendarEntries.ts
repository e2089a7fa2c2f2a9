import { APP_LINK_PREFIX } from '@rackmates/core/models/linkPaths';
import { HOUR_MS } from '@rackmates/core/rules/calendar';
import { getPlannedWorkoutName } from '@rackmates/core/rules/plannedWorkouts/announcements';
import { listAttendedOccurrences } from '@rackmates/core/rules/plannedWorkouts/attendance';
import { getGroupId, type Occurrence } from '@rackmates/core/rules/plannedWorkouts/occurrences';
import { LATE_START_MS } from '@rackmates/core/rules/plannedWorkouts/schedule';
import { z } from 'zod';
import { DEVICE_SETTING_KEYS } from '../../services/accountCleanup';
import { getNow, getServices } from '../../services/appServices';
import type { DeviceEntry, EntryTarget } from '../../services/planned-workouts/entryReconciler';
import { createAccountStore } from '../account/accountStore';
import { getCrews } from '../crews/crewsStore';
import { getPlannedWorkouts } from './plannedWorkoutsStore';
import { findThreadName } from './threadNames';

const EVENT_DURATION_MS = HOUR_MS;

/** The planned workouts that the user added to this phone's calendar. */
const useCalendarChoicesStore = createAccountStore<{ plannedWorkoutIds: string[] }>(
  { plannedWorkoutIds: [] },
  {
    key: DEVICE_SETTING_KEYS.calendarChoices,
    getSchema: () => z.object({ plannedWorkoutIds: z.array(z.string()) }),
  },
);

const isInCalendar = (plannedWorkoutId: string): boolean =>
  useCalendarChoicesStore.getState().plannedWorkoutIds.includes(plannedWorkoutId);

export function useIsInCalendar(plannedWorkoutId: string): boolean {
  return useCalendarChoicesStore(() => isInCalendar(plannedWorkoutId));
}

/** Also forgets the choices for workouts that are no longer planned. */
export function storeCalendarChoice(plannedWorkoutId: string, isAdded: boolean): void {
  const plannedWorkoutIds = getPlannedWorkouts()
    .map(({ id }) => id)
    .filter((id) => (id === plannedWorkoutId ? isAdded : isInCalendar(id)));
  useCalendarChoicesStore.setState({ plannedWorkoutIds });
}

/** A weekly series is one event per occurrence, so that a skipped week needs no recurrence exception. */
function createEventEntry(occurrence: Occurrence, userId: string): DeviceEntry {
  const { plannedWorkout, date, startsAt } = occurrence;
  const names = [
    getPlannedWorkoutName(plannedWorkout),
    findThreadName(getCrews(), plannedWorkout.threadId, userId),
  ];
  const event = {
    title: names.filter(Boolean).join(' with '),
    location: plannedWorkout.location ?? '',
    notes: `Open in Rackmates: ${APP_LINK_PREFIX}planned-workouts/${plannedWorkout.id} (${date})`,
    startsAt,
    endsAt: startsAt + EVENT_DURATION_MS,
  };
  return {
    key: getGroupId(occurrence),
    fingerprint: JSON.stringify(event),
    expiresAt: startsAt + LATE_START_MS,
    writeEntry: (eventId) => getServices().calendarGateway.saveEvent(event, eventId),
  };
}

export function createCalendarTarget(userId: string, storageKey: string): EntryTarget {
  const { getStatus, deleteEvent } = getServices().calendarGateway;
  return {
    storageKey,
    listEntries() {
      const addedWorkouts = getPlannedWorkouts().filter(({ id }) => isInCalendar(id));
      return listAttendedOccurrences(addedWorkouts, userId, getNow()).map((occurrence) =>
        createEventEntry(occurrence, userId),
      );
    },
    isPermitted: async () => (await getStatus()) === 'permitted',
    removeEntry: deleteEvent,
  };
}
