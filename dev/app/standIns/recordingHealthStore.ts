import type {
  HealthSession,
  HealthStatus,
  HealthStore,
} from '@rackmates/mobile/src/services/device/healthStore';
import { create } from 'zustand';

interface RecorderState {
  sessions: HealthSession[];
  isPermitted: boolean;
  /** The next write is stored and then rejects, as when a response is lost. */
  shouldFailNextWrite: boolean;
  writeCount: number;
}

export const useHealthRecorder = create<RecorderState>(() => ({
  sessions: [],
  isPermitted: true,
  shouldFailNextWrite: false,
  writeCount: 0,
}));

function getStatus(): Promise<HealthStatus> {
  return Promise.resolve(useHealthRecorder.getState().isPermitted ? 'permitted' : 'notPermitted');
}

function replaceSession(workoutId: string, ...replacements: HealthSession[]): Promise<void> {
  const { sessions, shouldFailNextWrite, writeCount } = useHealthRecorder.getState();
  useHealthRecorder.setState({
    sessions: [...sessions.filter((session) => session.workoutId !== workoutId), ...replacements],
    shouldFailNextWrite: false,
    writeCount: writeCount + 1,
  });
  return shouldFailNextWrite
    ? Promise.reject(new Error('The write was set to fail'))
    : Promise.resolve();
}

export const recordingHealthStore: HealthStore = {
  name: 'Apple Health',
  getStatus,
  requestPermission: getStatus,
  openSettings: () => Promise.resolve(),
  saveSession: (session) => replaceSession(session.workoutId, session),
  deleteSession: (workoutId) => replaceSession(workoutId),
  isRetryable: () => true,
};
