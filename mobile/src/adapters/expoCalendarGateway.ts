import { DAY_MS } from '@rackmates/core/rules/calendar';
import * as Calendar from 'expo-calendar';
import { Platform } from 'react-native';
import type {
  CalendarEvent,
  CalendarGateway,
  CalendarStatus,
} from '../services/device/calendarGateway';
import { withPromptTimeout, withTimeout } from '../services/device/timeouts';
import { getDeviceTimeZone } from '../utils/timeZone';

/** An edit that keeps an occurrence's date moves it by less than this, in any two time zones. */
const SEARCH_MARGIN_MS = 3 * DAY_MS;

/** Android has no default calendar, and marks one per account as primary. */
async function findDefaultCalendar(): Promise<Calendar.ExpoCalendar | undefined> {
  const calendars = (await withTimeout(Calendar.getCalendars(Calendar.EntityTypes.EVENT))).filter(
    ({ allowsModifications, isVisible }) => allowsModifications && isVisible !== false,
  );
  if (Platform.OS === 'ios' && calendars.length > 0) return Calendar.getDefaultCalendarSync();
  return calendars.find(({ isPrimary }) => isPrimary) ?? calendars[0];
}

async function mapPermission({ granted }: Calendar.PermissionResponse): Promise<CalendarStatus> {
  if (!granted) return 'notPermitted';
  return (await findDefaultCalendar()) ? 'permitted' : 'unavailable';
}

async function findEvent(eventId: string): Promise<Calendar.ExpoCalendarEvent | undefined> {
  try {
    return await withTimeout(Calendar.ExpoCalendarEvent.get(eventId));
  } catch (error) {
    // For a missing event, Android's module resolves null, on which the library throws a TypeError.
    const isMissing =
      error instanceof TypeError || (error as { code?: string }).code === 'ERR_EVENT_NOT_FOUND';
    if (!isMissing) throw error;
    return undefined;
  }
}

/** Finds the copy that another phone, or a process that was killed before it stored the id, added to `calendar`. */
async function findEventByNotes(
  calendar: Calendar.ExpoCalendar,
  { notes, startsAt }: CalendarEvent,
): Promise<Calendar.ExpoCalendarEvent | undefined> {
  const events = await withTimeout(
    calendar.listEvents(
      new Date(startsAt - SEARCH_MARGIN_MS),
      new Date(startsAt + SEARCH_MARGIN_MS),
    ),
  );
  return events.find((event) => event.notes?.includes(notes));
}

/** Needs full access: iOS's write-only access can neither update nor delete an event. */
export const expoCalendarGateway: CalendarGateway = {
  getStatus: () => withTimeout(Calendar.getCalendarPermissions()).then(mapPermission),
  requestPermission: () =>
    withPromptTimeout(Calendar.requestCalendarPermissions()).then(mapPermission),

  async saveEvent(event, eventId) {
    const { title, location, notes, startsAt, endsAt } = event;
    const details = {
      title,
      location,
      notes,
      startDate: new Date(startsAt),
      endDate: new Date(endsAt),
      timeZone: getDeviceTimeZone(),
    };
    const calendar = await findDefaultCalendar();
    if (!calendar) throw new Error('saveEvent found no writable calendar');
    const storedEvent =
      (eventId === undefined ? undefined : await findEvent(eventId)) ??
      (await findEventByNotes(calendar, event));
    if (!storedEvent) return (await withTimeout(calendar.createEvent(details))).id;
    await withTimeout(storedEvent.update(details));
    return storedEvent.id;
  },

  async deleteEvent(eventId) {
    const event = await findEvent(eventId);
    if (event) await withTimeout(event.delete());
  },
};
