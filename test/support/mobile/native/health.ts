import { jest } from '@jest/globals';
import { NativeModules } from 'react-native';
import { createCodedError, phone, runNativeCall } from './phone';

const [NOT_DETERMINED, DENIED, AUTHORIZED] = [0, 1, 2];
const [SDK_UNAVAILABLE, SDK_AVAILABLE] = [1, 3];
const WRITE_PERMISSION = { accessType: 'write', recordType: 'ExerciseSession' };

const isPermitted = (): boolean => phone.health.hasPrompted && phone.isGranted;

/** Resolves true whatever the user chose. */
export const showHealthPrompt = jest.fn(() =>
  runNativeCall('requestPermission', () => (phone.health.hasPrompted = true)),
);

function writeRecords(callName: string, updateRecords) {
  return runNativeCall(callName, () => {
    if (!isPermitted()) throw createCodedError('PERMISSION_ERROR');
    if (phone.health.isLocked) throw new Error('Protected health data is inaccessible');
    phone.health.records = updateRecords(phone.health.records);
  });
}

const mockHealthKit = {
  isHealthDataAvailableAsync: () =>
    runNativeCall('getHealthStatus', () => phone.health.isAvailable),
  authorizationStatusFor() {
    if (!phone.health.hasPrompted) return NOT_DETERMINED;
    return phone.isGranted ? AUTHORIZED : DENIED;
  },
  requestAuthorization: showHealthPrompt,
  deleteObjects: (_, { metadata: { withMetadataKey, value } }) =>
    writeRecords('deleteHealthRecord', (records) =>
      records.filter(({ metadata }) => metadata[withMetadataKey] !== value),
    ),
  saveWorkoutSample: (activityType, quantities, startDate, endDate, totals, metadata) =>
    writeRecords('saveHealthRecord', (records) => [
      ...records,
      { activityType, quantities, startDate, endDate, totals, metadata },
    ]),
};

// The library's JavaScript runs unchanged on these hybrid objects.
jest.mock('react-native-nitro-modules', () => ({
  NitroModules: {
    createHybridObject: () =>
      new Proxy(mockHealthKit, { get: (target, name) => target[name] ?? (() => undefined) }),
  },
}));

/** The client belongs to a process, which `resetPhone` ends by replacing `phone.health`. */
const initializedStates = new WeakSet();

const requireClient =
  (method) =>
  async (...parameters) => {
    if (!initializedStates.has(phone.health)) throw createCodedError('CLIENT_NOT_INITIALIZED');
    return method(...parameters);
  };
const listPermissions = () => (isPermitted() ? [WRITE_PERMISSION] : []);

function upsertRecord(records, record) {
  const { clientRecordId, clientRecordVersion } = record.metadata;
  const stored = records.find(({ metadata }) => metadata.clientRecordId === clientRecordId);
  if (stored?.metadata.clientRecordVersion >= clientRecordVersion) return records;
  return [...records.filter((other) => other !== stored), record];
}

NativeModules.HealthConnect = {
  getSdkStatus: jest.fn(() =>
    runNativeCall('getHealthStatus', () =>
      phone.health.isAvailable ? SDK_AVAILABLE : SDK_UNAVAILABLE,
    ),
  ),
  async initialize() {
    if (!phone.health.isAvailable) throw new Error('Service not available');
    initializedStates.add(phone.health);
    return true;
  },
  getGrantedPermissions: requireClient(listPermissions),
  // A refusal resolves, with an empty list.
  requestPermission: requireClient((permissions) =>
    showHealthPrompt(permissions).then(listPermissions),
  ),
  insertRecords: requireClient(([record]) =>
    writeRecords('saveHealthRecord', (records) => upsertRecord(records, record)),
  ),
  deleteRecordsByUuids: requireClient((_, __, clientRecordIds) =>
    writeRecords('deleteHealthRecord', (records) =>
      records.filter(({ metadata }) => !clientRecordIds.includes(metadata.clientRecordId)),
    ),
  ),
};
