/** Runs one task at times that the system chooses, also while the app is closed. */
export interface BackgroundScheduler {
  /** The entry point calls it while the bundle loads, since a background launch mounts no component. */
  defineTask: (runTask: () => Promise<void>) => void;
  /** The schedule outlives the process. Repeated calls have no effect. */
  scheduleTask: () => Promise<void>;
  cancelTask: () => Promise<void>;
}
