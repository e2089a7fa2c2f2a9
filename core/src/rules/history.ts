import type { ExerciseLookup } from '../models/exercises';
import type {
  ActivityEntry,
  ExerciseSession,
  HistoryEntry,
  TopSetPoint,
  TrendPoint,
  TrendRange,
} from '../models/profiles';
import type { PersonalRecord } from '../models/records';
import type { Workout } from '../models/workouts';
import { isHighRepSession, type Metric } from '../statistics/metrics';
import { DAY_MS, getLocalDate } from './calendar';
import { computeCardStats, listDoneSets, type CardWorkout } from './cardStats';
import { listRecordSetIds, type CandidateValue } from './records';
import type { RecordType } from './recordValues';
import { addWeeks, getWeekEnd } from './weeks';
import { listSets } from './workoutStats';

export type HistoryWorkout = CardWorkout & Pick<Workout, 'id'>;

export interface WeekVolume {
  weekStart: string;
  volumeKg: number;
  workoutCount: number;
}

/**
 * A graph has a point for each of the latest `latestCount` workouts. It also splits its time span
 * into `bucketCount` parts and shows the best of the last `samplesPerBucket` workouts of each, so
 * the rows that it reads are bounded.
 */
export const TREND_SAMPLING = { latestCount: 48, bucketCount: 48, samplesPerBucket: 6 };

export interface TrendFilter {
  exerciseIds: readonly string[];
  type: RecordType;
  since: number;
}

/** Both lists are oldest first. */
export interface MetricGraph {
  linePoints: TrendPoint[];
  highRepPoints: TopSetPoint[];
}

const DAY_COUNT_BY_RANGE: Record<TrendRange, number> = {
  '3m': 92,
  '6m': 183,
  '1y': 366,
  all: Infinity,
};

export function getTrendStart(range: TrendRange, now: number): number {
  return Math.max(0, now - DAY_COUNT_BY_RANGE[range] * DAY_MS);
}

function buildTrendPoint({ workoutId, achievedAt, value }: CandidateValue): TrendPoint {
  return { workoutId, startedAt: achievedAt, value };
}

/** Returns the highest point of each workout, oldest first. */
function mergeTrendPoints<Point extends TrendPoint>(points: readonly Point[]): Point[] {
  const ascendingPoints = [...points].sort((left, right) => left.value - right.value);
  const pointsByWorkoutId = new Map(ascendingPoints.map((point) => [point.workoutId, point]));
  return [...pointsByWorkoutId.values()].sort((left, right) => left.startedAt - right.startedAt);
}

/** Adds the current records to the sample, so that a graph never misses its peak. */
export function buildTrend(
  sampledPoints: readonly TrendPoint[],
  currentRecords: readonly PersonalRecord[],
  { type, since }: { type: Metric; since: number },
): TrendPoint[] {
  const peaks = currentRecords.filter(
    (record) => record.type === type && record.achievedAt >= since,
  );
  return mergeTrendPoints([...sampledPoints, ...peaks.map(buildTrendPoint)]).map(
    ({ workoutId, startedAt, value }) => ({ workoutId, startedAt, value }),
  );
}

/** As `buildTrend`, but an e1rm line omits the workouts whose heaviest set has no estimate. */
export function buildMetricGraph(
  sampledPoints: readonly TopSetPoint[],
  currentRecords: readonly PersonalRecord[],
  filter: { type: Metric; since: number },
): MetricGraph {
  const highRepPoints =
    filter.type === 'e1rm' ? mergeTrendPoints(sampledPoints.filter(isHighRepSession)) : [];
  const linePoints = buildTrend(sampledPoints, currentRecords, filter).filter(
    (point) => !highRepPoints.some(({ workoutId }) => workoutId === point.workoutId),
  );
  return { linePoints, highRepPoints };
}

/** `prs` may include those of other workouts. */
export function buildHistoryEntry(
  workout: HistoryWorkout,
  getExercise: ExerciseLookup,
  prs: readonly PersonalRecord[],
  card: HistoryEntry['card'],
): HistoryEntry {
  const stats = computeCardStats(workout, getExercise, listRecordSetIds(prs, workout.id));
  return { workoutId: workout.id, startedAt: workout.startedAt, stats, card };
}

/** `prs` may include those of other workouts. */
export function buildExerciseSession(
  workout: HistoryWorkout,
  exerciseId: string,
  prs: readonly PersonalRecord[],
): ExerciseSession {
  const blocks = workout.blocks.filter((block) => block.exerciseId === exerciseId);
  return {
    workoutId: workout.id,
    startedAt: workout.startedAt,
    date: getLocalDate(workout.startedAt, workout.timeZone),
    workoutName: workout.name,
    note: blocks.flatMap(({ note }) => note || []).join('\n'),
    sets: listDoneSets(listSets({ blocks }), listRecordSetIds(prs, workout.id)),
  };
}

/** Returns `weekCount` consecutive weeks from the Monday `firstWeekStart`, empty ones included. */
export function computeWeekVolumes(
  entries: readonly ActivityEntry[],
  firstWeekStart: string,
  weekCount: number,
): WeekVolume[] {
  return Array.from({ length: weekCount }, (_, weekIndex) => {
    const weekStart = addWeeks(firstWeekStart, weekIndex);
    const weekEnd = getWeekEnd(weekStart);
    const weekEntries = entries.filter(({ date }) => date >= weekStart && date <= weekEnd);
    return {
      weekStart,
      volumeKg: weekEntries.reduce((sumKg, { volumeKg }) => sumKg + volumeKg, 0),
      workoutCount: weekEntries.length,
    };
  });
}
