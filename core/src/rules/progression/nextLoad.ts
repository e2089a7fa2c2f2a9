/** The three rules that move an item's own weight. Every weight here is in the user's unit. */
import type { LoadReason } from '../../models/progression';
import { roundLoad as roundToAvailableLoad } from '../availableLoads';

/** Above the floating-point error of a unit conversion or a percentage. */
const TOLERANCE = 1e-6;
/** Bounds the search for the next heavier load, which the equipment may not have. */
const MAX_INCREMENT_MULTIPLE = 100;

type RoundLoad = (weight: number) => number;

export type LoadRule =
  | {
      type: 'linear';
      increment: number;
      failureLimit: number;
      deloadPercent: number;
      doubleIncrementReps?: number;
    }
  | { type: 'double'; increment: number; maxReps: number }
  | { type: 'stages'; increment: number; stageCount: number; resetPercent: number };

interface LiftedSet {
  /** Negative for assistance. */
  weight: number;
  reps: number;
  /** Takes precedence over the `maxReps` of a `double` rule. */
  maxReps?: number;
}

export interface LoadSession {
  targetSetCount: number;
  targetReps: number;
  /** The done working sets. A session without any was skipped. */
  sets: readonly LiftedSet[];
  /** The stage that was attempted. Without it, the stage follows from the earlier sessions. */
  stageIndex?: number;
}

export interface NextLoad {
  weight: number;
  stageIndex: number;
  /** The working weight of the latest session. */
  previousWeight: number;
  reason: LoadReason['type'];
  /** The failures in a row under a `linear` rule. */
  failureCount?: number;
}

export interface NextLoadInput {
  rule: LoadRule;
  /** Oldest first. */
  sessions: readonly LoadSession[];
  weightStep: number;
  /** Replaces rounding to a multiple of `weightStep`. */
  roundLoad?: RoundLoad;
}

/** An increment that rounding would cancel gives the next heavier load instead. */
function addIncrement(weight: number, increment: number, roundLoad: RoundLoad): number {
  for (let multiple = 1; increment > 0 && multiple <= MAX_INCREMENT_MULTIPLE; multiple += 1) {
    const nextWeight = roundLoad(weight + multiple * increment);
    if (nextWeight > weight + TOLERANCE) return nextWeight;
  }
  return weight;
}

function subtractPercent(weight: number, percent: number, roundLoad: RoundLoad): number {
  if (percent === 0) return weight;
  const nextWeight = roundLoad(weight - (Math.abs(weight) * percent) / 100);
  return percent > 0 ? Math.min(weight, nextWeight) : nextWeight;
}

/** Returns the commonest weight of the session's heaviest sets, so that extra sets do not move it. */
function getWorkingWeight({ sets, targetSetCount, targetReps }: LoadSession): number {
  const madeSets = sets.filter(({ reps }) => reps >= targetReps);
  const weights = (madeSets.length >= Math.max(1, targetSetCount) ? madeSets : sets)
    .map(({ weight }) => weight)
    .sort((left, right) => right - left)
    .slice(0, Math.max(1, targetSetCount));
  const countSets = (weight: number): number => weights.filter((other) => other === weight).length;
  return weights.reduce((best, weight) => (countSets(weight) > countSets(best) ? weight : best));
}

function isSessionMade(
  session: LoadSession,
  getRequiredReps: (set: LiftedSet) => number = () => session.targetReps,
): boolean {
  const minWeight = getWorkingWeight(session) - TOLERANCE;
  const isMade = (set: LiftedSet): boolean =>
    set.weight >= minWeight && set.reps >= getRequiredReps(set);
  return session.sets.filter(isMade).length >= session.targetSetCount;
}

/** Counts the latest failures in a row. Lowering the weight starts a new count. */
function countFailures(sessions: readonly LoadSession[]): number {
  const endsRun = (session: LoadSession, index: number): boolean =>
    isSessionMade(session) ||
    getWorkingWeight(sessions[index + 1] ?? session) < getWorkingWeight(session) - TOLERANCE;
  return sessions.length - 1 - sessions.findLastIndex(endsRun);
}

/** Returns the load that follows `sessions` under `rule`, or `null` when they have no done set. */
export function getNextLoad(input: NextLoadInput): NextLoad | null {
  const {
    rule,
    weightStep,
    roundLoad = (weight) => roundToAvailableLoad(weight, { weightStep }),
  } = input;
  const sessions = input.sessions.filter(({ sets }) => sets.length > 0);
  const latest = sessions.at(-1);
  if (!latest) return null;
  const previousWeight = getWorkingWeight(latest);
  const unchanged = { weight: previousWeight, previousWeight, stageIndex: 0 };
  const increased = {
    ...unchanged,
    weight: addIncrement(previousWeight, rule.increment, roundLoad),
  };

  switch (rule.type) {
    case 'linear': {
      const failureCount = countFailures(sessions);
      if (failureCount === 0) {
        const isDoubled = (latest.sets.at(-1)?.reps ?? 0) >= (rule.doubleIncrementReps ?? Infinity);
        const weight = addIncrement(
          previousWeight,
          rule.increment * (isDoubled ? 2 : 1),
          roundLoad,
        );
        return { ...unchanged, weight, reason: 'success' };
      }
      if (failureCount < rule.failureLimit)
        return { ...unchanged, reason: 'failure', failureCount };
      const weight = subtractPercent(previousWeight, rule.deloadPercent, roundLoad);
      return { ...unchanged, weight, reason: 'deload', failureCount };
    }
    case 'double':
      return isSessionMade(latest, ({ maxReps = rule.maxReps }) => maxReps)
        ? { ...increased, reason: 'rangeCompleted' }
        : { ...unchanged, reason: 'rangeIncomplete' };
    case 'stages': {
      const stageIndex = sessions.reduce((derivedIndex, session) => {
        const index = Math.min(session.stageIndex ?? derivedIndex, rule.stageCount - 1);
        return isSessionMade(session) ? index : (index + 1) % rule.stageCount;
      }, 0);
      if (isSessionMade(latest)) return { ...increased, stageIndex, reason: 'success' };
      if (stageIndex > 0) return { ...unchanged, stageIndex, reason: 'nextStage' };
      const weight = subtractPercent(previousWeight, 100 - rule.resetPercent, roundLoad);
      return { ...unchanged, weight, reason: 'stageReset' };
    }
  }
}
