export interface Clock {
  /** Milliseconds since the Unix epoch. */
  now: () => number;
}

/** The phone's own clock, which can be wrong and can be set at any moment. */
export interface DeviceClock extends Clock {
  /** Milliseconds that setting the clock does not affect. They may stand still while the phone sleeps. */
  getMonotonicTime: () => number;
  /** Two equal results mean that the phone stayed awake between the calls; `null` is unknown. */
  getAwakePeriodId: () => number | null;
}
