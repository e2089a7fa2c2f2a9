import type {
  CalendarEvent,
  CalendarGateway,
  CalendarStatus,
} from '@rackmates/mobile/src/services/device/calendarGateway';
import { randomUUID } from 'node:crypto';

export function createMemoryCalendar() {
  const state = {
    status: 'permitted' as CalendarStatus,
    eventsById: new Map<string, CalendarEvent>(),
  };
  const gateway: CalendarGateway = {
    getStatus: async () => state.status,
    requestPermission: async () => state.status,
    async saveEvent(event, eventId = randomUUID()) {
      state.eventsById.set(eventId, event);
      return eventId;
    },
    deleteEvent: async (eventId) => void state.eventsById.delete(eventId),
  };
  return { ...gateway, state };
}
