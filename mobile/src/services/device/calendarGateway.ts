/** `unavailable` means that the phone has no calendar to write to. */
export type CalendarStatus = 'unavailable' | 'notPermitted' | 'permitted';

export interface CalendarEvent {
  title: string;
  location: string;
  /** Unique to the occurrence, so that it identifies the event on every phone that shares the calendar. */
  notes: string;
  startsAt: number;
  endsAt: number;
}

/** The phone's default calendar. The app changes only the events that it created. */
export interface CalendarGateway {
  getStatus: () => Promise<CalendarStatus>;
  requestPermission: () => Promise<CalendarStatus>;
  /** Updates the event `eventId`, else the one with the same `notes`, else creates one. Resolves its id, which can change. */
  saveEvent: (event: CalendarEvent, eventId?: string) => Promise<string>;
  /** Also resolves when the event no longer exists. */
  deleteEvent: (eventId: string) => Promise<void>;
}
