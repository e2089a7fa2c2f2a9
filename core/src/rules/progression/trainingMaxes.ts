import { MAX_WEIGHT_KG } from '../../models/limits';
import type { Increment, LoadReason } from '../../models/progression';
import type { Programme, Split, TrainingMax } from '../../models/splits';
import { getTrainingMaxExerciseId, listItems, listTrainingMaxExerciseIds } from '../programmes';
import { getBestRecordValues } from '../recordValues';
import { deriveId } from '../ticks';
import { convertToKg } from '../units';
import { roundWeightKg, scaleByEstimatedMax, type ProgressionContext } from './context';
import {
  getSessionDepth,
  isTargetMade,
  listItemSessions,
  listWorkingSets,
  type ItemSession,
} from './itemSessions';

const PROPOSED_MAX_RATIO = 0.9;
const PROPOSAL_PERFORMANCE_COUNT = 4;

export type PersonalProgramme = Programme & Pick<Split, 'trainingMaxes'>;

export interface CurrentTrainingMax {
  weightKg: number;
  /** Present until a workout has used the result. */
  reason?: LoadReason;
}

function raiseTrainingMax(
  { unit }: ProgressionContext,
  { plan }: ItemSession,
  increment: Increment | undefined,
  reason: Omit<LoadReason, 'changeKg'>,
): CurrentTrainingMax {
  const previousKg = plan?.trainingMaxKg ?? 0;
  const changeKg = Math.min(convertToKg(increment?.[unit] ?? 0, unit), MAX_WEIGHT_KG - previousKg);
  return { weightKg: previousKg + changeKg, reason: { ...reason, changeKg } };
}

function isSessionMade({ plan, sets }: ItemSession): boolean {
  const workingSets = listWorkingSets(sets);
  return workingSets.length >= (plan?.setCount ?? 0) && workingSets.every(isTargetMade);
}

/** A repeated day replaces its earlier attempt, and a skipped one is no failure. */
function applyCycleRule(
  context: ProgressionContext,
  sessions: readonly ItemSession[],
  latest: ItemSession,
): CurrentTrainingMax | undefined {
  const attemptsByKey = new Map<string, ItemSession>();
  let increment: Increment | undefined;
  for (const session of sessions) {
    const { item, plan } = session;
    if (item.rule?.type !== 'trainingMaxCycle' || plan?.cycle !== latest.plan?.cycle) continue;
    increment = item.rule.increment;
    attemptsByKey.set(`${item.id} ${plan?.weekId}`, session);
  }
  if (!increment) return undefined;
  return [...attemptsByKey.values()].every(isSessionMade)
    ? raiseTrainingMax(context, latest, increment, { type: 'cycleSuccess' })
    : raiseTrainingMax(context, latest, undefined, { type: 'cycleFailure' });
}

/** Returns another max for the cycle of `latest`, if an edit has reversed the result of the cycle before. */
function reviseCycleResult(
  context: ProgressionContext,
  programme: Programme,
  sessions: readonly ItemSession[],
  { previous, latest }: Record<'previous' | 'latest', ItemSession>,
): CurrentTrainingMax | undefined {
  const cycles = [previous.plan?.cycle, latest.plan?.cycle];
  const cycleSessions = sessions.filter(({ plan }) => cycles.includes(plan?.cycle));
  // Repeated days can push the start of the previous cycle beyond the history depth.
  const exceedsDepth = ({ item }: ItemSession): boolean =>
    cycleSessions.filter((session) => session.item === item).length >
    getSessionDepth(programme, item);
  if (cycleSessions.filter(({ item }) => item.rule?.type === 'trainingMaxCycle').some(exceedsDepth))
    return undefined;
  const result = applyCycleRule(context, sessions, previous);
  const isRaised = (weightKg = 0): boolean => weightKg > (previous.plan?.trainingMaxKg ?? 0);
  return isRaised(result?.weightKg) === isRaised(latest.plan?.trainingMaxKg) ? undefined : result;
}

function applyRepsRule(
  context: ProgressionContext,
  session: ItemSession,
): CurrentTrainingMax | undefined {
  const { rule } = session.item;
  const testSet = session.sets.findLast(({ target }) => target?.isTestSet);
  if (rule?.type !== 'trainingMaxReps' || !testSet) return undefined;
  const [row] = rule.table
    .filter(({ minReps }) => testSet.reps >= minReps && isTargetMade(testSet))
    .sort((left, right) => right.minReps - left.minReps);
  return raiseTrainingMax(context, session, row?.increment, {
    type: 'testSet',
    count: testSet.reps,
  });
}

/** Returns the training max in `cycle`: the entered one, moved by the workouts logged since. */
export function findTrainingMax(
  context: ProgressionContext,
  split: PersonalProgramme,
  exerciseId: string,
  cycle: number,
): CurrentTrainingMax | undefined {
  const entered = split.trainingMaxes?.find((entry) => entry.exerciseId === exerciseId);
  const items = listItems(split).filter((item) => getTrainingMaxExerciseId(item) === exerciseId);
  const allSessions = listItemSessions(context.performances, split, items).filter(
    ({ item, plan }) =>
      plan?.trainingMaxKg !== undefined &&
      (plan.trainingMaxExerciseId ?? item.exerciseId) === exerciseId,
  );
  const sessions = allSessions.filter(({ startedAt }) => startedAt >= (entered?.setAt ?? 0));
  const latest = sessions.at(-1);
  if (!latest?.plan) return entered && { weightKg: entered.weightKg };

  const cycleResult = cycle > latest.plan.cycle && applyCycleRule(context, allSessions, latest);
  if (cycleResult) return cycleResult;
  for (const session of [...sessions].reverse()) {
    const result = applyRepsRule(context, session);
    if (result)
      return session.startedAt === latest.startedAt ? result : { weightKg: result.weightKg };
  }
  const latestCycle = latest.plan.cycle;
  const previous = sessions.findLast(({ plan }) => plan?.cycle !== latestCycle);
  const revised =
    previous?.plan && previous.plan.cycle < latestCycle
      ? reviseCycleResult(context, split, allSessions, { previous, latest })
      : undefined;
  return revised ?? { weightKg: latest.plan.trainingMaxKg ?? 0 };
}

/** Returns 90% of the recent estimated max, or less where a set of the programme would exceed that max. */
export function proposeTrainingMaxKg(
  context: ProgressionContext,
  programme: Programme,
  exerciseId: string,
): number | undefined {
  const recentSets = context.performances
    .filter((performance) => performance.exerciseId === exerciseId)
    .sort((left, right) => right.startedAt - left.startedAt)
    .slice(0, PROPOSAL_PERFORMANCE_COUNT)
    .flatMap(({ blocks }) => blocks.flat());
  const { e1rm } = getBestRecordValues(recentSets, context.getExercise(exerciseId).trackingType);
  if (e1rm === null) return undefined;
  const upperBounds = listItems(programme)
    .filter(
      (item) => item.exerciseId === exerciseId && getTrainingMaxExerciseId(item) === exerciseId,
    )
    .flatMap(({ setGroups = [] }) => setGroups)
    .flatMap(({ load, reps }) =>
      load?.type === 'trainingMax' ? (scaleByEstimatedMax(e1rm, 0, reps) * 100) / load.percent : [],
    );
  return roundWeightKg(
    context,
    exerciseId,
    Math.min(e1rm * PROPOSED_MAX_RATIO, ...upperBounds),
    e1rm,
  );
}

/** Returns the split's training maxes with `entry`, and without those that no item uses. */
export function enterTrainingMax(
  split: PersonalProgramme,
  entry: Omit<TrainingMax, 'id'>,
): TrainingMax[] {
  const usedIds = listTrainingMaxExerciseIds(split);
  const otherEntries = (split.trainingMaxes ?? []).filter(
    ({ exerciseId }) => exerciseId !== entry.exerciseId && usedIds.includes(exerciseId),
  );
  return [...otherEntries, { id: deriveId(entry.exerciseId), ...entry }];
}
