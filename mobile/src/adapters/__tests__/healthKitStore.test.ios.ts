import { healthKitStore } from '../healthKitStore';

const [NOT_DETERMINED, DENIED, AUTHORIZED] = [0, 1, 2];
const SESSION = {
  workoutId: 'workout-1',
  title: 'Push day',
  startedAt: 1_000_000,
  endedAt: 4_000_000,
  version: 1,
};

let mockHealthKit;

// The library's JavaScript runs unchanged on these hybrid objects.
jest.mock('react-native-nitro-modules', () => {
  const assertWritable = () => {
    if (mockHealthKit.authorization !== 2) throw new Error('Not authorized');
    if (mockHealthKit.isLocked) throw new Error('Protected health data is inaccessible');
  };
  const methods = {
    isHealthDataAvailableAsync: async () => mockHealthKit.isAvailable,
    authorizationStatusFor: () => mockHealthKit.authorization,
    // Resolves true whatever the user chose, and prompts only once.
    async requestAuthorization(types) {
      mockHealthKit.requests.push(types);
      if (mockHealthKit.authorization === 0) mockHealthKit.authorization = mockHealthKit.choice;
      return true;
    },
    async deleteObjects(_, { metadata: { withMetadataKey, value } }) {
      assertWritable();
      mockHealthKit.samples = mockHealthKit.samples.filter(
        ({ metadata }) => metadata[withMetadataKey] !== value,
      );
    },
    async saveWorkoutSample(activityType, quantities, startDate, endDate, totals, metadata) {
      assertWritable();
      mockHealthKit.samples.push({
        activityType,
        quantities,
        startDate,
        endDate,
        totals,
        metadata,
      });
    },
  };
  const hybridObject = new Proxy(methods, {
    get: (target, name) => target[name] ?? (() => undefined),
  });
  return { NitroModules: { createHybridObject: () => hybridObject } };
});

beforeEach(() => {
  mockHealthKit = {
    isAvailable: true,
    authorization: AUTHORIZED,
    isLocked: false,
    requests: [],
    samples: [],
  };
});

test.each([
  [AUTHORIZED, 'permitted'],
  [DENIED, 'notPermitted'],
])(
  'requestPermission asks to write workouts only and maps choice %i to %s',
  async (choice, expectedStatus) => {
    Object.assign(mockHealthKit, { authorization: NOT_DETERMINED, choice });
    expect(await healthKitStore.getStatus()).toBe('notPermitted');
    expect(mockHealthKit.requests).toEqual([]);
    expect(await healthKitStore.requestPermission()).toBe(expectedStatus);
    expect(mockHealthKit.requests).toEqual([{ toShare: ['HKWorkoutTypeIdentifier'] }]);
  },
);

test('requestPermission does not prompt without health data', async () => {
  mockHealthKit.isAvailable = false;
  expect(await healthKitStore.requestPermission()).toBe('unavailable');
  expect(mockHealthKit.requests).toEqual([]);
});

test('saveSession replaces the sample of the same workout and records no energy', async () => {
  await healthKitStore.saveSession(SESSION);
  await healthKitStore.saveSession({ ...SESSION, endedAt: 5_000_000, version: 2 });
  expect(mockHealthKit.samples).toEqual([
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
  expect(mockHealthKit.samples.map(({ metadata }) => metadata)).toEqual([
    { HKExternalUUID: 'workout-2' },
  ]);
});

test('a write on a locked phone stores nothing and is retryable', async () => {
  mockHealthKit.isLocked = true;
  expect(await healthKitStore.saveSession(SESSION).catch(healthKitStore.isRetryable)).toBe(true);
  expect(mockHealthKit.samples).toEqual([]);
});
