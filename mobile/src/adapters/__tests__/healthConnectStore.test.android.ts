import { NativeModules } from 'react-native';
import { showHealthPrompt } from '../../../../test/support/mobile/native/health';
import { injectFault, phone, resetPhone } from '../../../../test/support/mobile/native/phone';
import { healthConnectStore } from '../healthConnectStore';

const [SDK_UNAVAILABLE, SDK_UPDATE_REQUIRED] = [1, 2];
const WRITE_PERMISSION = { accessType: 'write', recordType: 'ExerciseSession' };
const SESSION = {
  workoutId: 'workout-1',
  title: 'Push day',
  startedAt: Date.parse('2027-01-06T10:00Z'),
  endedAt: Date.parse('2027-01-06T11:00Z'),
  version: 5,
};

beforeEach(() => resetPhone());

test.each([SDK_UNAVAILABLE, SDK_UPDATE_REQUIRED])(
  'SDK status %i is unavailable',
  async (sdkStatus) => {
    phone.health.isAvailable = false;
    NativeModules.HealthConnect.getSdkStatus.mockResolvedValueOnce(sdkStatus);
    expect(await healthConnectStore.requestPermission()).toBe('unavailable');
  },
);

test.each([
  [true, 'permitted'],
  [false, 'notPermitted'],
])('requestPermission with willGrant %s gives %s', async (willGrant, expectedStatus) => {
  phone.isGranted = willGrant;
  phone.health.hasPrompted = false;
  expect(await healthConnectStore.requestPermission()).toBe(expectedStatus);
  expect(showHealthPrompt).toHaveBeenLastCalledWith([WRITE_PERMISSION]);
});

test('a retry and an edit leave one strength record, and deleteSession removes it', async () => {
  await healthConnectStore.saveSession(SESSION);
  await healthConnectStore.saveSession({ ...SESSION, title: 'Heavy push', version: 6 });
  await healthConnectStore.saveSession(SESSION);
  expect(phone.health.records).toEqual([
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
  expect(phone.health.records).toEqual([]);
});

test.each([
  ['IO_EXCEPTION', true],
  ['SERVICE_UNAVAILABLE', true],
  ['UNDERLYING_ERROR', true],
  ['PERMISSION_ERROR', false],
  ['ARGUMENT_VALIDATION_ERROR', false],
])('isRetryable for %s is %s', async (errorCode, expected) => {
  injectFault('saveHealthRecord', 'failure', errorCode);
  expect(await healthConnectStore.saveSession(SESSION).catch(healthConnectStore.isRetryable)).toBe(
    expected,
  );
});
