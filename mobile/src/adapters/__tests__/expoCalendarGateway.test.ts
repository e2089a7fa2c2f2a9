import { Platform } from 'react-native';
import { expoCalendarGateway } from '../expoCalendarGateway';

const EVENT = {
  title: 'Legs with Dawn Patrol',
  location: 'Iron Works',
  notes: 'first occurrence',
  startsAt: Date.parse('2027-01-07T18:00Z'),
  endsAt: Date.parse('2027-01-07T19:00Z'),
};

const mockSystem = {
  isGranted: true,
  calendars: [],
  eventsById: new Map(),
  readError: null,
  platform: Platform.OS,
};

/** Replaces only the native module, so that the library's own JavaScript runs. */
jest.mock('expo', () => {
  class ExpoCalendarEvent {
    async update(details) {
      mockSystem.eventsById.set(this.id, { ...mockSystem.eventsById.get(this.id), ...details });
    }
    async delete() {
      mockSystem.eventsById.delete(this.id);
    }
  }
  const createEvent = (id) => Object.assign(new ExpoCalendarEvent(), { id });
  let lastEventNumber = 0;
  class ExpoCalendar {
    async listEvents(from, to) {
      return [...mockSystem.eventsById]
        .filter(([, { startDate }]) => startDate >= from && startDate <= to)
        .map(([id, { notes }]) => Object.assign(createEvent(id), { notes }));
    }
    async createEvent(details) {
      lastEventNumber += 1;
      mockSystem.eventsById.set(String(lastEventNumber), { ...details, calendarId: this.id });
      return createEvent(String(lastEventNumber));
    }
  }
  const createCalendar = (fields) => Object.assign(new ExpoCalendar(), fields);
  const getPermissions = async (isWriteOnly) => ({ granted: mockSystem.isGranted && !isWriteOnly });
  const nativeModule = {
    ExpoCalendar,
    ExpoCalendarEvent,
    ExpoCalendarAttendee: class {},
    ExpoCalendarReminder: class {},
    getCalendarPermissions: getPermissions,
    requestCalendarPermissions: getPermissions,
    getCalendars: async () => mockSystem.calendars.map(createCalendar),
    getDefaultCalendarSync: () => createCalendar({ id: 'default' }),
    async getEventById(id) {
      if (mockSystem.readError) throw mockSystem.readError;
      if (mockSystem.eventsById.has(id)) return createEvent(id);
      if (mockSystem.platform === 'android') return null;
      throw Object.assign(new Error(`Event with id ${id} could not be found`), {
        code: 'ERR_EVENT_NOT_FOUND',
      });
    },
  };
  const expo = jest.requireActual('expo');
  return {
    ...expo,
    isRunningInExpoGo: () => false,
    requireNativeModule: (name) =>
      name === 'CalendarNext' ? nativeModule : expo.requireNativeModule(name),
  };
});
jest.mock('expo-localization', () => ({ getCalendars: () => [{ timeZone: 'Europe/Berlin' }] }));

beforeEach(() => {
  Object.assign(mockSystem, {
    isGranted: true,
    eventsById: new Map(),
    readError: null,
    calendars: [
      { id: 'holidays', allowsModifications: false, isPrimary: true },
      { id: 'family', allowsModifications: true },
      { id: 'primary', allowsModifications: true, isPrimary: true },
    ],
  });
});

test('the status needs full access and a writable calendar', async () => {
  expect(await expoCalendarGateway.requestPermission()).toBe('permitted');
  mockSystem.calendars.length = 1;
  expect(await expoCalendarGateway.getStatus()).toBe('unavailable');
  mockSystem.isGranted = false;
  expect(await expoCalendarGateway.requestPermission()).toBe('notPermitted');
});

test('an event is created in the default calendar, updated under its id and deleted', async () => {
  const eventId = await expoCalendarGateway.saveEvent(EVENT);
  expect(await expoCalendarGateway.saveEvent({ ...EVENT, location: '' }, eventId)).toBe(eventId);
  expect([...mockSystem.eventsById.values()]).toEqual([
    {
      calendarId: Platform.OS === 'ios' ? 'default' : 'primary',
      title: 'Legs with Dawn Patrol',
      location: '',
      notes: 'first occurrence',
      startDate: '2027-01-07T18:00:00.000Z',
      endDate: '2027-01-07T19:00:00.000Z',
      timeZone: 'Europe/Berlin',
    },
  ]);
  await expoCalendarGateway.deleteEvent(eventId);
  expect(mockSystem.eventsById.size).toBe(0);
});

test('an event that the user deleted can be deleted again, and is created anew by a save', async () => {
  await expoCalendarGateway.deleteEvent('999');
  const eventId = await expoCalendarGateway.saveEvent(EVENT, '999');
  expect([...mockSystem.eventsById.keys()]).toEqual([eventId]);
});

test("another phone's event for the same occurrence is updated, and an unrelated one is not", async () => {
  const unrelatedId = await expoCalendarGateway.saveEvent({ ...EVENT, notes: 'unrelated' });
  const eventId = await expoCalendarGateway.saveEvent(EVENT);
  const movedEvent = { ...EVENT, startsAt: Date.parse('2027-01-07T06:00Z') };
  expect(await expoCalendarGateway.saveEvent(movedEvent)).toBe(eventId);
  expect([...mockSystem.eventsById]).toMatchObject([
    [unrelatedId, { startDate: '2027-01-07T18:00:00.000Z' }],
    [eventId, { startDate: '2027-01-07T06:00:00.000Z' }],
  ]);
});

test('a failed read rejects, and creates no duplicate', async () => {
  const eventId = await expoCalendarGateway.saveEvent(EVENT);
  mockSystem.readError = new Error('The calendar provider is busy');
  await expect(expoCalendarGateway.saveEvent(EVENT, eventId)).rejects.toBe(mockSystem.readError);
  expect(mockSystem.eventsById.size).toBe(1);
});
