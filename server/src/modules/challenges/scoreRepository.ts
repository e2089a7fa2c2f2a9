import type { ChallengeState } from '@rackmates/core/models/challenges';
import type { WorkoutBlock } from '@rackmates/core/models/workouts';
import { addDays, getWeekStartOfDate } from '@rackmates/core/rules/calendar';
import { BASELINE_PERIOD_MS, getLiftGainStart } from '@rackmates/core/rules/liftGain';
import { EASTERNMOST_TIME_ZONE, WESTERNMOST_TIME_ZONE } from '@rackmates/core/rules/weeks';
import { sql } from 'kysely';
import type { Database } from '../../infrastructure/database/database';
import { matchAnyValue } from '../../infrastructure/database/expressions';

/** One variant of the lift in one finished workout. */
export interface LiftPerformance {
  userId: string;
  workoutId: string;
  exerciseId: string;
  timeZone: string;
  importId: string | null;
  startedAt: Date;
  endedAt: Date;
  bestE1rmKg: number;
  /** Read only for a workout during which the challenge may have started. */
  blocks: WorkoutBlock[] | null;
}

/** Returns the number of counted workouts on the challenge's dates by user id, without zeros. */
export async function countWorkouts(
  database: Database,
  { startDate, endDate }: ChallengeState,
  userIds: readonly string[],
): Promise<Map<string, number>> {
  const rows = await database
    .selectFrom('workouts')
    .select((builder) => ['userId', builder.fn.countAll<number>().as('workoutCount')])
    .where('userId', '=', matchAnyValue(userIds))
    .where('isCounted', '=', sql.lit(true))
    // weekStart is indexed, and localDate is not.
    .where((builder) => builder.between('weekStart', getWeekStartOfDate(startDate), endDate))
    .where((builder) => builder.between('localDate', startDate, endDate))
    .groupBy('userId')
    .execute();
  return new Map(rows.map(({ userId, workoutCount }) => [userId, workoutCount]));
}

/** Returns the performances from the baseline period to the last day, oldest first. */
export function listLiftPerformances(
  database: Database,
  challenge: ChallengeState,
  userIds: readonly string[],
  exerciseIds: readonly string[],
): Promise<LiftPerformance[]> {
  const earliestStart = getLiftGainStart(challenge, EASTERNMOST_TIME_ZONE);
  const latestStart = getLiftGainStart(challenge, WESTERNMOST_TIME_ZONE);
  const blocks = sql`CASE
    WHEN workout.started_at < ${new Date(latestStart)} AND workout.ended_at >= ${new Date(earliestStart)}
    THEN workout.blocks END`;
  return database
    .selectFrom('exercisePerformances as performance')
    .innerJoin('workouts as workout', 'workout.id', 'performance.workoutId')
    .select(['performance.userId', 'performance.workoutId', 'performance.exerciseId'])
    .select(['workout.timeZone', 'workout.importId', 'workout.startedAt', 'workout.endedAt'])
    .select(['performance.bestE1rmKg', blocks.as('blocks')])
    .where('performance.userId', '=', matchAnyValue(userIds))
    .where('performance.exerciseId', 'in', exerciseIds)
    .where('performance.bestE1rmKg', 'is not', null)
    .where('performance.startedAt', '>=', new Date(earliestStart - BASELINE_PERIOD_MS))
    .where('performance.startedAt', '<', new Date(addDays(challenge.endDate, 2)))
    .where('workout.localDate', '<=', challenge.endDate)
    .orderBy('performance.startedAt')
    .orderBy('performance.workoutId')
    .$castTo<LiftPerformance>()
    .execute();
}
