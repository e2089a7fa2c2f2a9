import type {
  CalendarEvent,
  CalendarGateway,
  CalendarStatus,
} from '@rackmates/mobile/src/services/device/calendarGateway';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { CALENDAR_KEY } from '../storageKeys';

type StoredEvent = CalendarEvent & { id: string };

/** The events outlive a reload, as those of a phone's calendar outlive the app. */
export const useCalendarRecorder = create(() => ({
  events: JSON.parse(localStorage.getItem(CALENDAR_KEY) ?? '[]') as StoredEvent[],
  isPermitted: true,
}));

function getStatus(): Promise<CalendarStatus> {
  return Promise.resolve(useCalendarRecorder.getState().isPermitted ? 'permitted' : 'notPermitted');
}

function replaceEvent(eventId: string, ...replacements: StoredEvent[]): Promise<void> {
  const otherEvents = useCalendarRecorder.getState().events.filter(({ id }) => id !== eventId);
  const events = [...otherEvents, ...replacements].sort(
    (left, right) => left.startsAt - right.startsAt,
  );
  localStorage.setItem(CALENDAR_KEY, JSON.stringify(events));
  useCalendarRecorder.setState({ events });
  return Promise.resolve();
}

export const recordingCalendar: CalendarGateway = {
  getStatus,
  requestPermission: getStatus,
  saveEvent: (event, id = randomUUID()) => replaceEvent(id, { ...event, id }).then(() => id),
  deleteEvent: (eventId) => replaceEvent(eventId),
};
