import {
  AuthorizationStatus,
  authorizationStatusFor,
  deleteObjects,
  isHealthDataAvailableAsync,
  requestAuthorization,
  saveWorkoutSample,
  WorkoutActivityType,
  WorkoutTypeIdentifier,
} from '@kingstinct/react-native-healthkit';
import { Linking } from 'react-native';
import type { HealthStatus, HealthStore } from '../services/device/healthStore';
import { withPromptTimeout, withTimeout } from '../services/device/timeouts';

/** The value of `HKMetadataKeyExternalUUID`. */
const WORKOUT_ID_KEY = 'HKExternalUUID';

async function getStatus(): Promise<HealthStatus> {
  if (!(await withTimeout(isHealthDataAvailableAsync()))) return 'unavailable';
  const authorization = authorizationStatusFor(WorkoutTypeIdentifier);
  return authorization === AuthorizationStatus.sharingAuthorized ? 'permitted' : 'notPermitted';
}

async function deleteSession(workoutId: string): Promise<void> {
  await withTimeout(
    deleteObjects(WorkoutTypeIdentifier, {
      metadata: { withMetadataKey: WORKOUT_ID_KEY, value: workoutId },
    }),
  );
}

export const healthKitStore: HealthStore = {
  name: 'Apple Health',
  getStatus,
  deleteSession,
  openSettings: () => Linking.openURL('x-apple-health://'),

  async requestPermission() {
    // The result says only that the prompt ended, not what the user chose.
    if ((await getStatus()) === 'notPermitted')
      await withPromptTimeout(requestAuthorization({ toShare: [WorkoutTypeIdentifier] }));
    return getStatus();
  },

  async saveSession({ workoutId, startedAt, endedAt }) {
    // Samples are immutable, so an edit or a retry replaces the earlier one.
    await deleteSession(workoutId);
    await withTimeout(
      saveWorkoutSample(
        WorkoutActivityType.traditionalStrengthTraining,
        [],
        new Date(startedAt),
        new Date(endedAt),
        undefined,
        { [WORKOUT_ID_KEY]: workoutId },
      ),
    );
  },

  // Rejections carry no code. With permission, the usual cause is a locked phone.
  isRetryable: () => true,
};
