import type { Page } from '@rackmates/core/models/pages';
import type { PersonalRecord } from '@rackmates/core/models/records';
import type { Workout } from '@rackmates/core/models/workouts';
import { isPr } from '@rackmates/core/rules/records';
import { sql, type RawBuilder } from 'kysely';
import { listEntities } from '../entityTable';
import type { HistoryContext } from '../historyWriter';
import { parseRecord } from '../indexing/recordIndex';
import { isWorkout } from '../indexing/workoutIndex';
import { buildValueList } from '../statements';

export const PAGE_SIZE = 20;

export interface WorkoutKey {
  workoutId: string;
  startedAt: number;
}

/** The conditions, order and limit of a page of `workout_id` and `started_at` after `cursor`. */
export function buildPageClause(cursor: string | undefined): RawBuilder<unknown> {
  const [startedAt, workoutId] = cursor?.split('_') ?? [];
  const condition = cursor
    ? sql`(started_at, workout_id) < (${Number(startedAt)}, ${workoutId})`
    : sql`true`;
  return sql`${condition} ORDER BY started_at DESC, workout_id DESC LIMIT ${PAGE_SIZE + 1}`;
}

/** Returns the finished workouts among `workoutIds`, in that order. */
export async function listWorkouts(
  { database }: HistoryContext,
  workoutIds: readonly string[],
): Promise<Workout[]> {
  return (await listEntities(database, 'workout', workoutIds)).filter(isWorkout);
}

/** Returns the records of the workouts that beat an earlier record. */
export async function listPrs(
  { database }: HistoryContext,
  workoutIds: readonly string[],
): Promise<PersonalRecord[]> {
  const rows = await database
    .selectFrom('records')
    .select('record')
    .where('workoutId', 'in', buildValueList(workoutIds))
    .execute();
  return rows.map(parseRecord).filter(isPr);
}

/** `keyQuery` ends with `buildPageClause`. */
export async function readWorkoutPage(
  context: HistoryContext,
  keyQuery: RawBuilder<WorkoutKey>,
): Promise<Page<Workout> & { prs: PersonalRecord[] }> {
  const { rows } = await keyQuery.execute(context.database);
  const lastKey = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : undefined;
  const workoutIds = rows.slice(0, PAGE_SIZE).map(({ workoutId }) => workoutId);
  return {
    items: await listWorkouts(context, workoutIds),
    prs: await listPrs(context, workoutIds),
    nextCursor: lastKey ? `${lastKey.startedAt}_${lastKey.workoutId}` : null,
  };
}
