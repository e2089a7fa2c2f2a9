import type { CardState } from '@rackmates/core/models/cards';
import type { Page } from '@rackmates/core/models/pages';
import type { ActivityEntry, HistoryEntry } from '@rackmates/core/models/profiles';
import type { PersonalRecord } from '@rackmates/core/models/records';
import type { Workout } from '@rackmates/core/models/workouts';
import { buildHistoryEntry } from '@rackmates/core/rules/history';
import { sql, type RawBuilder } from 'kysely';
import { listEntities } from '../entityTable';
import type { HistoryContext } from '../historyWriter';
import { isWorkout } from '../indexing/workoutIndex';
import { buildPageClause, listPrs, readWorkoutPage, type WorkoutKey } from './workoutPages';
import { buildSearchQuery } from './workoutSearch';

/** Both dates are included. */
export interface DateRange {
  fromDate: string;
  toDate: string;
}

export type WorkoutDetail =
  | { status: 'unknown' | 'deleted' }
  | { status: 'finished'; workout: Workout; prs: PersonalRecord[]; card: CardState | undefined };

async function readEntryPage(
  context: HistoryContext,
  keyQuery: RawBuilder<WorkoutKey>,
): Promise<Page<HistoryEntry>> {
  const { items: workouts, prs, nextCursor } = await readWorkoutPage(context, keyQuery);
  const cards = await listEntities(
    context.database,
    'card',
    workouts.map(({ id }) => id),
  );
  const items = workouts.map((workout) => {
    const card = cards.find(({ id, status }) => id === workout.id && status === 'posted');
    return buildHistoryEntry(workout, context.getExercise, prs, card?.decoration ?? null);
  });
  return { items, nextCursor };
}

/** Lists the workouts, newest first. */
export function listHistoryEntries(
  context: HistoryContext,
  range: DateRange | null,
  cursor?: string,
): Promise<Page<HistoryEntry>> {
  const condition = range ? sql`date BETWEEN ${range.fromDate} AND ${range.toDate}` : sql`true`;
  return readEntryPage(
    context,
    sql`SELECT workout_id, started_at FROM workouts WHERE ${condition} AND ${buildPageClause(cursor)}`,
  );
}

export async function searchHistoryEntries(
  context: HistoryContext,
  text: string,
  cursor?: string,
): Promise<Page<HistoryEntry>> {
  return readEntryPage(context, await buildSearchQuery(context, text, cursor));
}

export function listActivity(
  { database }: HistoryContext,
  { fromDate, toDate }: DateRange,
): Promise<ActivityEntry[]> {
  return database
    .selectFrom('workouts')
    .selectAll()
    .where((builder) => builder.between('date', fromDate, toDate))
    .execute();
}

export async function getWorkoutDetail(
  context: HistoryContext,
  workoutId: string,
): Promise<WorkoutDetail> {
  const [workout] = await listEntities(context.database, 'workout', [workoutId]);
  if (!isWorkout(workout)) return { status: workout ? 'deleted' : 'unknown' };
  const [card] = await listEntities(context.database, 'card', [workoutId]);
  return { status: 'finished', workout, card, prs: await listPrs(context, [workoutId]) };
}

/** Returns every workout, oldest first. */
export async function listAllWorkoutIds(context: HistoryContext): Promise<string[]> {
  const rows = await context.database
    .selectFrom('workouts')
    .select('workoutId')
    .orderBy('startedAt')
    .orderBy('workoutId')
    .execute();
  return rows.map(({ workoutId }) => workoutId);
}
