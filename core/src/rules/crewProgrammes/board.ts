import type { CrewProgramme, ProgrammeStanding } from '../../models/crewProgrammes';
import type { MainLift } from '../../models/exercises';
import type { PerformedSet } from '../../models/training';
import { addDays } from '../calendar';
import { BASELINE_PERIOD_MS, getBestE1rmKg } from '../liftGain';
import { computeMean } from '../mean';
import { computePercentChange } from '../percentChange';
import { roundToDecimals } from '../units';
import { countBadgeDays, getLastDate, type ProgrammeSchedule } from './schedule';

/** Without an earlier e1rm, a lift's baseline is the best of this many dates of the participant. */
const FALLBACK_BASELINE_DATE_COUNT = 14;
/** Below every gain, which is at least -100%. */
const MISSING_GAIN_SORT_KEY = -101;
const MAX_UNCOLLAPSED_STANDING_COUNT = 8;
const COLLAPSED_STANDING_COUNT = 4;

export type ScoredProgramme = ProgrammeSchedule &
  Pick<CrewProgramme, 'lifts' | 'endedAt' | 'isEndedEarly'>;

/** The member's first opt-in, which opting out and in again does not move. */
export interface Participation {
  userId: string;
  joinedAt: number;
  /** The date of `joinedAt` in the member's time zone at that time. */
  joinDate: string;
}

/** A workout's start, and its date in the time zone where it was logged. */
export interface WorkoutTiming {
  startedAt: number;
  localDate: string;
}

/** The best set of one variant of a main lift in one finished workout. */
export interface LiftResult extends WorkoutTiming {
  lift: MainLift;
  e1rmKg: number;
}

function getFirstDate({ startDate }: ScoredProgramme, { joinDate }: Participation): string {
  return joinDate > startDate ? joinDate : startDate;
}

function isBeforeEnd(programme: ScoredProgramme, workout: WorkoutTiming): boolean {
  const cutoffTime = programme.isEndedEarly ? programme.endedAt : null;
  return (
    workout.localDate <= getLastDate(programme) && workout.startedAt < (cutoffTime ?? Infinity)
  );
}

/** Keeps the workouts on the participant's dates. The whole date of the opt-in belongs to them. */
export function selectProgrammeWorkouts<Workout extends WorkoutTiming>(
  programme: ScoredProgramme,
  participation: Participation,
  workouts: readonly Workout[],
): Workout[] {
  const firstDate = getFirstDate(programme, participation);
  return workouts.filter(
    (workout) => workout.localDate >= firstDate && isBeforeEnd(programme, workout),
  );
}

/** Returns `null` until the lift has both a baseline and a later result. */
function computeGainPercent(
  programme: ScoredProgramme,
  participation: Participation,
  allResults: readonly LiftResult[],
): number | null {
  const { joinedAt } = participation;
  const results = allResults.filter(
    (result) => result.startedAt >= joinedAt - BASELINE_PERIOD_MS && isBeforeEnd(programme, result),
  );
  const isBeforeStart = ({ startedAt, localDate }: LiftResult): boolean =>
    startedAt < joinedAt || localDate < programme.startDate;
  const fallbackEndDate = addDays(
    getFirstDate(programme, participation),
    FALLBACK_BASELINE_DATE_COUNT,
  );
  const isBaseline = results.some(isBeforeStart)
    ? isBeforeStart
    : ({ localDate }: LiftResult): boolean => localDate < fallbackEndDate;
  const baselineKg = getBestE1rmKg(results.filter(isBaseline));
  const currentKg = getBestE1rmKg(results.filter((result) => !isBaseline(result)));
  if (baselineKg === 0 || currentKg === 0) return null;
  return computePercentChange(baselineKg, currentKg);
}

/** `dayWorkouts` are the participant's counted workouts of the programme's split days. */
export function computeStanding(
  programme: ScoredProgramme,
  participation: Participation,
  dayWorkouts: readonly WorkoutTiming[],
  liftResults: readonly LiftResult[],
): ProgrammeStanding {
  const workouts = selectProgrammeWorkouts(programme, participation, dayWorkouts);
  const completedDayCount = new Set(workouts.map(({ localDate }) => localDate)).size;
  const liftGains = programme.lifts.flatMap((lift) => {
    const results = liftResults.filter((result) => result.lift === lift);
    const gainPercent = computeGainPercent(programme, participation, results);
    return gainPercent === null ? [] : { lift, gainPercent };
  });
  return {
    userId: participation.userId,
    completedDayCount,
    hasBadgeDays: completedDayCount >= countBadgeDays(programme),
    gainPercent: computeMean(liftGains.map(({ gainPercent }) => gainPercent)) ?? null,
    liftGains,
  };
}

/** The mean over the participants who have a gain. */
export function computeCrewGainPercent(standings: readonly ProgrammeStanding[]): number | null {
  const meanPercent = computeMean(standings.flatMap(({ gainPercent }) => gainPercent ?? []));
  return roundPercent(meanPercent ?? null);
}

function roundPercent(percent: number | null): number | null {
  return percent === null ? null : roundToDecimals(percent, 1);
}

export interface RankedStanding extends ProgrammeStanding {
  /** Shared by equal gains; `null` without a gain above 0. */
  position: number | null;
}

/** Sorts by the gain of `lift`, or by the overall one, at the one decimal that is shown; then by days. */
export function rankStandings(
  standings: readonly ProgrammeStanding[],
  lift: MainLift | null = null,
): RankedStanding[] {
  const getGainPercent = ({ gainPercent, liftGains }: ProgrammeStanding): number | null =>
    lift ? (liftGains.find((gain) => gain.lift === lift)?.gainPercent ?? null) : gainPercent;
  const sorted = standings
    .map((standing) => ({ ...standing, gainPercent: roundPercent(getGainPercent(standing)) }))
    .sort(
      (left, right) =>
        (right.gainPercent ?? MISSING_GAIN_SORT_KEY) -
          (left.gainPercent ?? MISSING_GAIN_SORT_KEY) ||
        right.completedDayCount - left.completedDayCount,
    );
  return sorted.map((standing) => ({
    ...standing,
    position:
      (standing.gainPercent ?? 0) > 0
        ? 1 + sorted.findIndex(({ gainPercent }) => gainPercent === standing.gainPercent)
        : null,
  }));
}

/** Keeps the leaders and the viewer of a long board, so that its all-out sets stay within reach. */
export function collapseStandings(ranked: RankedStanding[], viewerId: string): RankedStanding[] {
  if (ranked.length <= MAX_UNCOLLAPSED_STANDING_COUNT) return ranked;
  return ranked.filter(
    ({ userId }, index) => index < COLLAPSED_STANDING_COUNT || userId === viewerId,
  );
}

/** Returns the heaviest set for as many reps as possible or to failure; of equals, the one with most reps. */
export function findBestAllOutSet(doneSets: readonly PerformedSet[]): PerformedSet | undefined {
  return doneSets
    .filter(({ type, target, reps }) => reps > 0 && (type === 'failure' || target?.isAmrap))
    .sort((left, right) => right.weightKg - left.weightKg || right.reps - left.reps)[0];
}
