import '../../../../test/support/mobile/native/expoModules';
import { Platform } from 'react-native';
import { injectFault, phone, resetPhone } from '../../../../test/support/mobile/native/phone';
import { expoCalendarGateway } from '../expoCalendarGateway';

const EVENT = {
  title: 'Legs with Dawn Patrol',
  location: 'Iron Works',
  notes: 'first occurrence',
  startsAt: Date.parse('2027-01-07T18:00Z'),
  endsAt: Date.parse('2027-01-07T19:00Z'),
};

beforeEach(() => resetPhone());

test('the status needs full access and a writable calendar', async () => {
  expect(await expoCalendarGateway.requestPermission()).toBe('permitted');
  phone.calendars.length = 1;
  expect(await expoCalendarGateway.getStatus()).toBe('unavailable');
  phone.isGranted = false;
  expect(await expoCalendarGateway.requestPermission()).toBe('notPermitted');
});

test('an event is created in the default calendar, updated under its id and deleted', async () => {
  const eventId = await expoCalendarGateway.saveEvent(EVENT);
  expect(await expoCalendarGateway.saveEvent({ ...EVENT, location: '' }, eventId)).toBe(eventId);
  expect([...phone.calendarEventsById.values()]).toEqual([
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
  expect(phone.calendarEventsById.size).toBe(0);
});

test('an event that the user deleted can be deleted again, and is created anew by a save', async () => {
  await expoCalendarGateway.deleteEvent('999');
  const eventId = await expoCalendarGateway.saveEvent(EVENT, '999');
  expect([...phone.calendarEventsById.keys()]).toEqual([eventId]);
});

test("another phone's event for the same occurrence is updated, and an unrelated one is not", async () => {
  const unrelatedId = await expoCalendarGateway.saveEvent({ ...EVENT, notes: 'unrelated' });
  const eventId = await expoCalendarGateway.saveEvent(EVENT);
  const movedEvent = { ...EVENT, startsAt: Date.parse('2027-01-07T06:00Z') };
  expect(await expoCalendarGateway.saveEvent(movedEvent)).toBe(eventId);
  expect([...phone.calendarEventsById]).toMatchObject([
    [unrelatedId, { startDate: '2027-01-07T18:00:00.000Z' }],
    [eventId, { startDate: '2027-01-07T06:00:00.000Z' }],
  ]);
});

test('a failed read rejects, and creates no duplicate', async () => {
  const eventId = await expoCalendarGateway.saveEvent(EVENT);
  injectFault('getEvent', 'failure');
  await expect(expoCalendarGateway.saveEvent(EVENT, eventId)).rejects.toThrow('IO_EXCEPTION');
  expect(phone.calendarEventsById.size).toBe(1);
});
