import {
  deleteRecordsByUuids,
  ExerciseType,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  insertRecords,
  openHealthConnectSettings,
  requestPermission,
  SdkAvailabilityStatus,
} from 'react-native-health-connect';
import type { HealthStatus, HealthStore } from '../services/device/healthStore';
import { DeviceTimeoutError, withPromptTimeout, withTimeout } from '../services/device/timeouts';

const RECORD_TYPE = 'ExerciseSession';
const RETRYABLE_ERROR_CODES: unknown[] = [
  'IO_EXCEPTION',
  'SERVICE_UNAVAILABLE',
  'UNDERLYING_ERROR',
];

async function getStatus(): Promise<HealthStatus> {
  if ((await withTimeout(getSdkStatus())) !== SdkAvailabilityStatus.SDK_AVAILABLE)
    return 'unavailable';
  await withTimeout(initialize());
  const isPermitted = (await withTimeout(getGrantedPermissions())).some(
    ({ accessType, recordType }) => accessType === 'write' && recordType === RECORD_TYPE,
  );
  return isPermitted ? 'permitted' : 'notPermitted';
}

export const healthConnectStore: HealthStore = {
  name: 'Health Connect',
  getStatus,
  openSettings: () => Promise.resolve(openHealthConnectSettings()),

  async requestPermission() {
    if ((await getStatus()) === 'notPermitted')
      await withPromptTimeout(
        requestPermission([{ accessType: 'write', recordType: RECORD_TYPE }]),
      );
    return getStatus();
  },

  async saveSession({ workoutId, title, startedAt, endedAt, version }) {
    await withTimeout(initialize());
    await withTimeout(
      insertRecords([
        {
          recordType: RECORD_TYPE,
          exerciseType: ExerciseType.STRENGTH_TRAINING,
          title,
          startTime: new Date(startedAt).toISOString(),
          endTime: new Date(endedAt).toISOString(),
          metadata: { clientRecordId: workoutId, clientRecordVersion: version },
        },
      ]),
    );
  },

  async deleteSession(workoutId) {
    await withTimeout(initialize());
    await withTimeout(deleteRecordsByUuids(RECORD_TYPE, [], [workoutId]));
  },

  isRetryable: (error) =>
    error instanceof DeviceTimeoutError ||
    RETRYABLE_ERROR_CODES.includes((error as { code?: unknown }).code),
};
