import * as Calendar from 'expo-calendar';
import { Platform } from 'react-native';
import type { CalendarGateway, CalendarStatus } from '../services/device/calendarGateway';
import { getDeviceTimeZone } from '../utils/timeZone';

/** Android has no default calendar, and marks one per account as primary. */
async function findDefaultCalendar(): Promise<Calendar.ExpoCalendar | undefined> {
  const calendars = (await Calendar.getCalendars(Calendar.EntityTypes.EVENT)).filter(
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
    return await Calendar.ExpoCalendarEvent.get(eventId);
  } catch (error) {
    // For a missing event, Android's module resolves null, on which the library throws a TypeError.
    const isMissing =
      error instanceof TypeError || (error as { code?: string }).code === 'ERR_EVENT_NOT_FOUND';
    if (!isMissing) throw error;
    return undefined;
  }
}

/** Needs full access: iOS's write-only access can neither update nor delete an event. */
export const expoCalendarGateway: CalendarGateway = {
  getStatus: () => Calendar.getCalendarPermissions().then(mapPermission),
  requestPermission: () => Calendar.requestCalendarPermissions().then(mapPermission),

  async saveEvent({ title, location, startsAt, endsAt }, eventId) {
    const details = {
      title,
      location,
      startDate: new Date(startsAt),
      endDate: new Date(endsAt),
      timeZone: getDeviceTimeZone(),
    };
    const event = eventId === undefined ? undefined : await findEvent(eventId);
    if (event) {
      await event.update(details);
      return event.id;
    }
    const calendar = await findDefaultCalendar();
    if (!calendar) throw new Error('saveEvent found no writable calendar');
    return (await calendar.createEvent(details)).id;
  },

  async deleteEvent(eventId) {
    await (await findEvent(eventId))?.delete();
  },
};
