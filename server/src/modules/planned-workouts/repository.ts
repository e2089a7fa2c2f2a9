import type { Answer, PlannedWorkout } from '@rackmates/core/models/plannedWorkouts';
import { getExpiryTime } from '@rackmates/core/rules/plannedWorkouts/schedule';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../infrastructure/database/database';
import { convertToEpochMs, matchAnyValue } from '../../infrastructure/database/expressions';

/** Bounds the bootstrap of a user with very many direct threads. Those of crews come first. */
const MAX_LISTED_COUNT = 100;

const answersColumn = sql<Answer[]>`(
  SELECT coalesce(json_agg(json_build_object('userId', user_id, 'date', date, 'isIn', is_in,
    'answeredAt', ${convertToEpochMs('answeredAt')}) ORDER BY id), '[]')
  FROM planned_workout_answers WHERE planned_workout_id = planned_workouts.id
)`.as('answers');

const isCurrent = (now: number) =>
  sql<boolean>`(expires_at IS NULL OR expires_at >= ${new Date(now)})`;

function selectPlannedWorkouts(database: Database) {
  return database
    .selectFrom('plannedWorkouts')
    .select(['id', 'threadId', 'userId as proposerId', 'schedule', 'location', 'day'])
    .select(['cancelledDates', 'revision', answersColumn])
    .$castTo<PlannedWorkout>();
}

function selectThreadIds(database: Database, userId: string) {
  return database.selectFrom('threadMembers').select('threadId').where('userId', '=', userId);
}

export function findPlannedWorkout(
  database: Database,
  id: string,
): Promise<PlannedWorkout | undefined> {
  return selectPlannedWorkouts(database).where('id', '=', id).executeTakeFirst();
}

/** Returns `undefined` unless the user is a member of the planned workout's thread. */
export async function findThreadId(
  database: Database,
  id: string,
  userId: string,
): Promise<string | undefined> {
  const row = await database
    .selectFrom('plannedWorkouts')
    .select('threadId')
    .where('id', '=', id)
    .where('threadId', 'in', selectThreadIds(database, userId))
    .executeTakeFirst();
  return row?.threadId;
}

export function listVisibleWorkouts(
  database: Database,
  userId: string,
  now: number,
): Promise<PlannedWorkout[]> {
  return selectPlannedWorkouts(database)
    .where('threadId', 'in', selectThreadIds(database, userId))
    .where(isCurrent(now))
    .orderBy(sql`(SELECT crew_id IS NULL FROM threads WHERE threads.id = thread_id)`)
    .orderBy('id')
    .limit(MAX_LISTED_COUNT)
    .execute();
}

export function listThreadWorkouts(
  database: Database,
  threadId: string,
): Promise<PlannedWorkout[]> {
  return selectPlannedWorkouts(database).where('threadId', '=', threadId).execute();
}

/** Returns the planned workouts of `proposerId` that `userId` has answered. */
export function listAnsweredWorkouts(
  database: Database,
  userId: string,
  proposerId: string,
): Promise<PlannedWorkout[]> {
  const answeredIds = database
    .selectFrom('plannedWorkoutAnswers')
    .select('plannedWorkoutId')
    .where('userId', '=', userId);
  return selectPlannedWorkouts(database)
    .where('userId', '=', proposerId)
    .where('id', 'in', answeredIds)
    .execute();
}

/** Returns the direct threads, of `userId` or of anyone, that have a planned workout although their users share no crew. */
export async function listReadOnlyThreadIds(
  database: Database,
  userId?: string,
): Promise<string[]> {
  let query = database
    .selectFrom('plannedWorkouts')
    .innerJoin('threads', 'threads.id', 'threadId')
    .select('threadId')
    .distinct()
    .where('threads.crewId', 'is', null).where(sql<boolean>`NOT EXISTS (
      SELECT FROM memberships WHERE memberships.user_id = ANY(threads.member_ids)
      GROUP BY memberships.crew_id HAVING count(*) = 2)`);
  if (userId) query = query.where('threadId', 'in', selectThreadIds(database, userId));
  return (await query.execute()).map(({ threadId }) => threadId);
}

export async function countCurrentWorkouts(
  database: Database,
  filter: { threadId: string } | { userId: string },
  now: number,
): Promise<number> {
  const { count } = await database
    .selectFrom('plannedWorkouts')
    .select((builder) => builder.fn.countAll<number>().as('count'))
    .where((builder) => builder.and(filter))
    .where(isCurrent(now))
    .executeTakeFirstOrThrow();
  return count;
}

function selectAnswers(answers: readonly Answer[]): RawBuilder<unknown> {
  return sql`json_to_recordset(${JSON.stringify(answers)})
    AS answer("userId" uuid, date date, "isIn" boolean, "answeredAt" numeric)`;
}

/** Answers are compared with `storedAnswers` by identity, and only the changed ones are written. */
export async function savePlannedWorkout(
  database: Database,
  { id, threadId, proposerId, answers, schedule, day, ...fields }: PlannedWorkout,
  storedAnswers: readonly Answer[],
): Promise<void> {
  const expiryTime = getExpiryTime(schedule);
  const columns = {
    ...fields,
    schedule: JSON.stringify(schedule),
    day: day && JSON.stringify(day),
    expiresAt: expiryTime === null ? null : new Date(expiryTime),
  };
  const removedAnswers = storedAnswers.filter((answer) => !answers.includes(answer));
  const addedAnswers = answers.filter((answer) => !storedAnswers.includes(answer));
  await Promise.all([
    database
      .insertInto('plannedWorkouts')
      .values({ id, threadId, userId: proposerId, ...columns })
      .onConflict((conflict) => conflict.column('id').doUpdateSet(columns))
      .execute(),
    removedAnswers.length > 0 &&
      sql`
        DELETE FROM planned_workout_answers AS stored USING ${selectAnswers(removedAnswers)}
        WHERE planned_workout_id = ${id} AND user_id = "userId"
          AND stored.date IS NOT DISTINCT FROM answer.date
      `.execute(database),
    addedAnswers.length > 0 &&
      sql`
        INSERT INTO planned_workout_answers (planned_workout_id, user_id, date, is_in, answered_at)
        SELECT ${id}, "userId", date, "isIn", to_timestamp("answeredAt" / 1000)
        FROM ${selectAnswers(addedAnswers)}
      `.execute(database),
  ]);
}

export async function deletePlannedWorkouts(
  database: Database,
  ids: readonly string[],
): Promise<void> {
  await database.deleteFrom('plannedWorkouts').where('id', '=', matchAnyValue(ids)).execute();
}

export async function deleteExpiredWorkouts(
  database: Database,
  maxExpiryTime: number,
): Promise<void> {
  await database
    .deleteFrom('plannedWorkouts')
    .where('expiresAt', '<', new Date(maxExpiryTime))
    .execute();
}
