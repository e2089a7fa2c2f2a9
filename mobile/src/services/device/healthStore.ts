export type HealthStatus = 'unavailable' | 'notPermitted' | 'permitted';

/** A strength session. It has no energy value, since the app measures none. */
export interface HealthSession {
  workoutId: string;
  title: string;
  startedAt: number;
  /** Later than `startedAt`. */
  endedAt: number;
  /** Rises with each edit. */
  version: number;
}

export interface HealthStore {
  /** The name that users know the store by. */
  name: string;
  getStatus: () => Promise<HealthStatus>;
  requestPermission: () => Promise<HealthStatus>;
  /** Opens the store's own app, where a refused permission can be granted. */
  openSettings: () => Promise<void>;
  /** Replaces an earlier session of the same workout. */
  saveSession: (session: HealthSession) => Promise<void>;
  deleteSession: (workoutId: string) => Promise<void>;
  /** Whether a call that rejected with `error` can succeed when repeated. */
  isRetryable: (error: unknown) => boolean;
}
