import { jest } from '@jest/globals';
import { randomUUID } from 'node:crypto';
import { Platform } from 'react-native';
import { createCodedError, phone, runNativeCall } from './phone';

class ExpoCalendarEvent {
  update(details) {
    return runNativeCall('updateEvent', () => {
      Object.assign(phone.calendarEventsById.get(this.id), details);
    });
  }
  delete() {
    return runNativeCall('deleteEvent', () => void phone.calendarEventsById.delete(this.id));
  }
}
const createEvent = (id) =>
  Object.assign(new ExpoCalendarEvent(), { id, ...phone.calendarEventsById.get(id) });

class ExpoCalendar {
  createEvent(details) {
    return runNativeCall('createEvent', () => {
      const id = randomUUID();
      phone.calendarEventsById.set(id, { ...details, calendarId: this.id });
      return createEvent(id);
    });
  }
  async listEvents(from, to) {
    return [...phone.calendarEventsById.keys()]
      .map(createEvent)
      .filter(
        (event) => event.calendarId === this.id && event.startDate <= to && event.endDate >= from,
      );
  }
}
const createCalendar = (fields) => Object.assign(new ExpoCalendar(), fields);
const getCalendarPermissions = (isWriteOnly) => ({ granted: phone.isGranted && !isWriteOnly });

async function launchPicker() {
  const result = { canceled: false, assets: [{ uri: 'file:///cache/photo.heic' }] };
  await runNativeCall('launchPicker', () => (phone.pendingPick = result));
  phone.pendingPick = null;
  return result;
}

const mockModulesByName = {
  CalendarNext: {
    ExpoCalendar,
    ExpoCalendarEvent,
    ExpoCalendarAttendee: class {},
    ExpoCalendarReminder: class {},
    getCalendarPermissions: async (isWriteOnly) => getCalendarPermissions(isWriteOnly),
    requestCalendarPermissions: (isWriteOnly) =>
      runNativeCall('requestPermission', () => getCalendarPermissions(isWriteOnly)),
    getCalendars: async () => phone.calendars.map(createCalendar),
    getDefaultCalendarSync: () => createCalendar({ id: 'default' }),
    getEventById: (id) =>
      runNativeCall('getEvent', () => {
        if (phone.calendarEventsById.has(id)) return createEvent(id);
        if (Platform.OS === 'android') return null;
        throw createCodedError('ERR_EVENT_NOT_FOUND');
      }),
  },
  ExponentImagePicker: {
    requestCameraPermissionsAsync: () =>
      runNativeCall('requestPermission', () => ({ granted: phone.isGranted })),
    launchCameraAsync: launchPicker,
    launchImageLibraryAsync: launchPicker,
    ...(Platform.OS === 'android' && {
      async getPendingResultAsync() {
        const { pendingPick } = phone;
        phone.pendingPick = null;
        return pendingPick;
      },
    }),
  },
  ExpoSecureStore: {
    getValueWithKeyAsync: (key) =>
      runNativeCall('readSecret', () => phone.secretsByKey.get(key) ?? null),
    setValueWithKeyAsync: (value, key) =>
      runNativeCall('writeSecret', () => void phone.secretsByKey.set(key, value)),
    deleteValueWithKeyAsync: (key) =>
      runNativeCall('deleteSecret', () => void phone.secretsByKey.delete(key)),
  },
  ExpoSharing: {
    shareAsync: (uri) => runNativeCall('share', () => void phone.sharedItems.push(uri)),
  },
};

/** Replaces only the native modules, so that each library's own JavaScript runs. */
jest.mock('expo', () => {
  const expo = jest.requireActual('expo');
  return {
    ...expo,
    isRunningInExpoGo: () => false,
    requireNativeModule: (name) => mockModulesByName[name] ?? expo.requireNativeModule(name),
  };
});

jest.mock('expo-localization', () => ({ getCalendars: () => [{ timeZone: 'Europe/Berlin' }] }));

jest.mock('expo-image-manipulator', () => {
  const saveAsync = async () => ({ uri: 'file:///cache/photo.jpeg' });
  const image = { width: 640, height: 480, saveAsync, release() {} };
  return {
    SaveFormat: { JPEG: 'jpeg' },
    ImageManipulator: { manipulate: () => ({ renderAsync: async () => image, release() {} }) },
  };
});
