import type { Exercise, TrackingType } from '../models/exercises';
import { DAY_MS } from '../rules/calendar';
import { WEIGHT_TOLERANCE_KG } from '../rules/workoutStats';
import { isHighRepSession, isImprovement, isLowerBetter, type SessionMetrics } from './metrics';
import { getPaceDistanceM, PACE_DISTANCES_M } from './paceDistances';

/** Strength is the best of this time span, so that a light day or a deload is not a loss. */
export const STRENGTH_WINDOW_MS = 28 * DAY_MS;
export const STALL_WEEK_COUNT = 6;
export const STALL_WINDOW_MS = STALL_WEEK_COUNT * 7 * DAY_MS;
const MIN_STALL_SESSION_COUNT = 4;
export const SPARKLINE_BUCKET_COUNT = 10;

export const STRENGTH_METRICS = [
  'e1rm',
  'weight',
  'reps',
  'assistance',
  'duration',
  'distance',
  'pace',
] as const;
export type StrengthMetric = (typeof STRENGTH_METRICS)[number];
const STALL_METRICS = ['weight', 'distance'] as const;

/** A lift is measured by the first of these that changed between the ends of the period. */
export const METRICS_BY_TRACKING_TYPE: Record<TrackingType, readonly StrengthMetric[]> = {
  weighted: ['e1rm', 'weight', 'reps'],
  bodyweight: ['weight', 'reps'],
  assisted: ['assistance'],
  timed: ['weight', 'duration'],
  distance: ['distance', 'pace', 'duration'],
  weightedDistance: ['weight', 'distance', 'duration'],
};

export interface LiftSession extends Pick<SessionMetrics, StrengthMetric | 'weightReps'> {
  startedAt: number;
}

export interface StrengthPeriod {
  since: number;
  now: number;
}

export interface LiftProgress {
  exerciseId: string;
  metric: StrengthMetric;
  /** Whether `value` is a whole load, so that its percentage is one of strength. */
  isLoad: boolean;
  value: number;
  /** `null` with a single session. `percent` is `null` for a change from 0. */
  change: { difference: number; percent: number | null; direction: 1 | 0 | -1 } | null;
  isStalled: boolean;
  /** The best values of equal parts of the period, oldest first. */
  sparkline: number[];
}

export function getSessionValue(session: LiftSession, metric: StrengthMetric): number | null {
  return metric === 'e1rm' && isHighRepSession(session) ? null : session[metric];
}

function findBestValue(sessions: readonly LiftSession[], metric: StrengthMetric): number | null {
  const values = sessions.flatMap((session) => getSessionValue(session, metric) ?? []);
  if (values.length === 0) return null;
  return isLowerBetter(metric) ? Math.min(...values) : Math.max(...values);
}

function selectSessions(
  sessions: readonly LiftSession[],
  startTime: number,
  endTime = Infinity,
): LiftSession[] {
  return sessions.filter(({ startedAt }) => startedAt >= startTime && startedAt < endTime);
}

function selectLatestWindow(sessions: readonly LiftSession[]): LiftSession[] {
  return selectSessions(sessions, (sessions.at(-1)?.startedAt ?? 0) - STRENGTH_WINDOW_MS);
}

/** Sets each session's `reps` to those of its top set, or to `null` if that had another load. */
function selectRepsAtLoad(sessions: readonly LiftSession[], loadKg: number): LiftSession[] {
  return sessions.map((session) => {
    const differenceKg = (session.weight ?? session.assistance ?? Infinity) - loadKg;
    const hasLoad = Math.abs(differenceKg) <= WEIGHT_TOLERANCE_KG;
    return { ...session, reps: (hasLoad && session.weightReps) || null };
  });
}

function selectFromDistance(sessions: readonly LiftSession[], minDistanceM: number): LiftSession[] {
  return sessions.filter(({ distance }) => getPaceDistanceM(distance) >= minDistanceM);
}

/** Returns the sessions over the period's most frequent pace distance, the longer one on a tie. */
function selectUsualDistance(sessions: readonly LiftSession[], since: number): LiftSession[] {
  const countRecent = (group: LiftSession[]): number => selectSessions(group, since).length;
  return PACE_DISTANCES_M.map((distanceM) =>
    sessions.filter(({ pace, distance }) => pace && getPaceDistanceM(distance) === distanceM),
  ).reduce((usual, group) => (countRecent(group) >= countRecent(usual) ? group : usual));
}

/** A heavier top set, more reps at its load or a faster pace is progress that `metric` can miss. */
function hasStalled(
  sessions: readonly LiftSession[],
  metric: StrengthMetric,
  now: number,
): boolean {
  const recent = selectSessions(sessions, now - STALL_WINDOW_MS);
  const earlier = selectSessions(sessions, now - 2 * STALL_WINDOW_MS, now - STALL_WINDOW_MS);
  const windows = [recent, earlier];
  if (recent.length < MIN_STALL_SESSION_COUNT) return false;
  if (windows.some((window) => findBestValue(window, metric) === null)) return false;
  function hasImproved(candidate: StrengthMetric, comparedWindows: LiftSession[][]): boolean {
    const [value, previousValue] = comparedWindows.map((window) =>
      findBestValue(window, candidate),
    );
    return isImprovement(
      candidate,
      value ?? NaN,
      previousValue ?? (candidate === 'weight' ? 0 : NaN),
    );
  }
  const loadKg = findBestValue(earlier, 'weight') ?? findBestValue(earlier, 'assistance') ?? 0;
  return (
    ![metric, ...STALL_METRICS].some((candidate) => hasImproved(candidate, windows)) &&
    !PACE_DISTANCES_M.some((distanceM) =>
      hasImproved(
        'pace',
        windows.map((window) => selectFromDistance(window, distanceM)),
      ),
    ) &&
    !hasImproved(
      'reps',
      windows.map((window) => selectRepsAtLoad(window, loadKg)),
    )
  );
}

function computeSparkline(sessions: readonly LiftSession[], metric: StrengthMetric): number[] {
  const startTime = sessions[0]?.startedAt ?? 0;
  const widthMs = ((sessions.at(-1)?.startedAt ?? 0) + 1 - startTime) / SPARKLINE_BUCKET_COUNT;
  return Array.from({ length: SPARKLINE_BUCKET_COUNT }, (_, index) =>
    selectSessions(sessions, startTime + index * widthMs, startTime + (index + 1) * widthMs),
  ).flatMap((bucket) => findBestValue(bucket, metric) ?? []);
}

function computeChange(
  metric: StrengthMetric,
  value: number,
  baseline: number,
): LiftProgress['change'] {
  const isBetter = isImprovement(metric, value, baseline);
  if (!isBetter && !isImprovement(metric, baseline, value))
    return { difference: 0, percent: 0, direction: 0 };
  const difference = value - baseline;
  const percent = baseline > 0 ? (100 * difference) / baseline : null;
  return { difference, percent, direction: isBetter ? 1 : -1 };
}

/** As `computeLiftProgress`, by a given `metric`. */
export function measureLift(
  { id: exerciseId, trackingType }: Pick<Exercise, 'id' | 'trackingType'>,
  allSessions: readonly LiftSession[],
  { since, now }: StrengthPeriod,
  metric: StrengthMetric,
): LiftProgress | null {
  const sessions = metric === 'pace' ? selectUsualDistance(allSessions, since) : allSessions;
  const periodSessions = selectSessions(sessions, since);
  const value = findBestValue(selectLatestWindow(periodSessions), metric);
  if (value === null) return null;
  const firstWindowEnd = (periodSessions[0]?.startedAt ?? 0) + STRENGTH_WINDOW_MS;
  const firstSessions = selectSessions(periodSessions.slice(0, -1), since, firstWindowEnd);
  const baseline =
    findBestValue(selectSessions(sessions, since - STRENGTH_WINDOW_MS, since), metric) ??
    firstSessions.flatMap((session) => getSessionValue(session, metric) ?? [])[0];
  return {
    exerciseId,
    metric,
    isLoad: trackingType === 'weighted' && metric !== 'reps',
    value,
    change: baseline === undefined ? null : computeChange(metric, value, baseline),
    isStalled: hasStalled(sessions, metric, now),
    sparkline: computeSparkline(periodSessions, metric),
  };
}

/**
 * Compares the latest strength with that before `since`, or else with the first session after it.
 * `sessions` are oldest first. Returns `null` when none is in the period.
 */
export function computeLiftProgress(
  exercise: Pick<Exercise, 'id' | 'trackingType'>,
  sessions: readonly LiftSession[],
  period: StrengthPeriod,
): LiftProgress | null {
  const candidates: LiftProgress[] = [];
  for (const metric of METRICS_BY_TRACKING_TYPE[exercise.trackingType]) {
    const progress = measureLift(exercise, sessions, period, metric);
    if (!progress) continue;
    const { change, value } = progress;
    // An e1rm already accounts for both the weight and the reps.
    if (change && (change.direction !== 0 || metric === 'e1rm')) return progress;
    if (change && (metric === 'weight' || metric === 'assistance')) {
      const repProgress = measureLift(exercise, selectRepsAtLoad(sessions, value), period, 'reps');
      if (repProgress?.change?.direction) return repProgress;
    }
    candidates.push(progress);
  }
  return candidates.find(({ change }) => change) ?? candidates[0] ?? null;
}

/** Returns the mean change of the loads in whole percent, or `null` when none has a change. */
export function computeStrengthPercent(lifts: readonly LiftProgress[]): number | null {
  const percents = lifts.flatMap(({ isLoad, change }) => (isLoad ? (change?.percent ?? []) : []));
  if (percents.length === 0) return null;
  return Math.round(percents.reduce((sum, percent) => sum + percent) / percents.length);
}
