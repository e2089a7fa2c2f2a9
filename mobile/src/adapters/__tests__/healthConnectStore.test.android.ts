import { NativeModules } from 'react-native';

const [SDK_UNAVAILABLE, SDK_UPDATE_REQUIRED, SDK_AVAILABLE] = [1, 2, 3];
const WRITE_PERMISSION = { accessType: 'write', recordType: 'ExerciseSession' };
const SESSION = {
  workoutId: 'workout-1',
  title: 'Push day',
  startedAt: Date.parse('2027-01-06T10:00Z'),
  endedAt: Date.parse('2027-01-06T11:00Z'),
  version: 5,
};

let state;

const requireClient =
  (method) =>
  async (...parameters) => {
    const code = state.isInitialized ? state.errorCode : 'CLIENT_NOT_INITIALIZED';
    if (code) throw Object.assign(new Error(code), { code });
    return method(...parameters);
  };

NativeModules.HealthConnect = {
  getSdkStatus: async () => state.sdkStatus,
  async initialize() {
    if (state.sdkStatus !== SDK_AVAILABLE) throw new Error('Service not available');
    return (state.isInitialized = true);
  },
  getGrantedPermissions: requireClient(() => state.grantedPermissions),
  // A refusal resolves, with an empty list.
  requestPermission: requireClient(
    (permissions) => (state.grantedPermissions = state.willGrant ? permissions : []),
  ),
  insertRecords: requireClient(([record]) => {
    const { clientRecordId, clientRecordVersion } = record.metadata;
    const storedVersion = state.records.get(clientRecordId)?.metadata.clientRecordVersion ?? -1;
    if (clientRecordVersion > storedVersion) state.records.set(clientRecordId, record);
  }),
  deleteRecordsByUuids: requireClient((_, __, clientRecordIds) =>
    clientRecordIds.forEach((id) => state.records.delete(id)),
  ),
};
const { healthConnectStore } = require('../healthConnectStore');

beforeEach(() => {
  state = {
    sdkStatus: SDK_AVAILABLE,
    isInitialized: false,
    grantedPermissions: [],
    records: new Map(),
  };
});

test.each([SDK_UNAVAILABLE, SDK_UPDATE_REQUIRED])(
  'SDK status %i is unavailable',
  async (sdkStatus) => {
    state.sdkStatus = sdkStatus;
    expect(await healthConnectStore.requestPermission()).toBe('unavailable');
  },
);

test.each([
  [true, 'permitted', [WRITE_PERMISSION]],
  [false, 'notPermitted', []],
])(
  'requestPermission with willGrant %s gives %s',
  async (willGrant, expectedStatus, expectedPermissions) => {
    state.willGrant = willGrant;
    expect(await healthConnectStore.requestPermission()).toBe(expectedStatus);
    expect(state.grantedPermissions).toEqual(expectedPermissions);
  },
);

test('a retry and an edit leave one strength record, and deleteSession removes it', async () => {
  await healthConnectStore.saveSession(SESSION);
  await healthConnectStore.saveSession({ ...SESSION, title: 'Heavy push', version: 6 });
  await healthConnectStore.saveSession(SESSION);
  expect([...state.records.values()]).toEqual([
    {
      recordType: 'ExerciseSession',
      exerciseType: 70,
      title: 'Heavy push',
      startTime: '2027-01-06T10:00:00.000Z',
      endTime: '2027-01-06T11:00:00.000Z',
      metadata: { clientRecordId: 'workout-1', clientRecordVersion: 6 },
    },
  ]);
  await healthConnectStore.deleteSession('workout-1');
  expect(state.records.size).toBe(0);
});

test.each([
  ['IO_EXCEPTION', true],
  ['SERVICE_UNAVAILABLE', true],
  ['UNDERLYING_ERROR', true],
  ['PERMISSION_ERROR', false],
  ['ARGUMENT_VALIDATION_ERROR', false],
])('isRetryable for %s is %s', async (errorCode, expected) => {
  state.errorCode = errorCode;
  expect(await healthConnectStore.saveSession(SESSION).catch(healthConnectStore.isRetryable)).toBe(
    expected,
  );
});
