import { showHealthPrompt } from '../../../../test/support/mobile/native/health';
import { phone, resetPhone } from '../../../../test/support/mobile/native/phone';
import { healthKitStore } from '../healthKitStore';

const SESSION = {
  workoutId: 'workout-1',
  title: 'Push day',
  startedAt: 1_000_000,
  endedAt: 4_000_000,
  version: 1,
};

beforeEach(() => {
  resetPhone();
  showHealthPrompt.mockClear();
});

test.each([
  [true, 'permitted'],
  [false, 'notPermitted'],
])(
  'requestPermission asks to write workouts only and maps isGranted %s to %s',
  async (isGranted, expectedStatus) => {
    phone.isGranted = isGranted;
    phone.health.hasPrompted = false;
    expect(await healthKitStore.getStatus()).toBe('notPermitted');
    expect(showHealthPrompt.mock.calls.flat()).toEqual([]);
    expect(await healthKitStore.requestPermission()).toBe(expectedStatus);
    expect(showHealthPrompt.mock.calls.flat()).toEqual([{ toShare: ['HKWorkoutTypeIdentifier'] }]);
  },
);

test('requestPermission does not prompt without health data', async () => {
  phone.health.isAvailable = false;
  expect(await healthKitStore.requestPermission()).toBe('unavailable');
  expect(showHealthPrompt.mock.calls.flat()).toEqual([]);
});

test('saveSession replaces the sample of the same workout and records no energy', async () => {
  await healthKitStore.saveSession(SESSION);
  await healthKitStore.saveSession({ ...SESSION, endedAt: 5_000_000, version: 2 });
  expect(phone.health.records).toEqual([
    {
      activityType: 50,
      quantities: [],
      startDate: new Date(1_000_000),
      endDate: new Date(5_000_000),
      totals: undefined,
      metadata: { HKExternalUUID: 'workout-1' },
    },
  ]);
});

test('deleteSession leaves the samples of other workouts', async () => {
  await healthKitStore.saveSession(SESSION);
  await healthKitStore.saveSession({ ...SESSION, workoutId: 'workout-2' });
  await healthKitStore.deleteSession('workout-1');
  expect(phone.health.records.map(({ metadata }) => metadata)).toEqual([
    { HKExternalUUID: 'workout-2' },
  ]);
});

test('a write on a locked phone stores nothing and is retryable', async () => {
  phone.health.isLocked = true;
  expect(await healthKitStore.saveSession(SESSION).catch(healthKitStore.isRetryable)).toBe(true);
  expect(phone.health.records).toEqual([]);
});
