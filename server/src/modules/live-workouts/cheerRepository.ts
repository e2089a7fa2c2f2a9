import { CHEER_INTERVAL_MS, type Cheer } from '@rackmates/core/models/cheers';
import type { Selectable } from 'kysely';
import type { Database } from '../../infrastructure/database/database';
import type { WorkoutCheers } from '../../infrastructure/database/schema';

function mapCheerRow({ workoutId, userId, cheeredAt }: Selectable<WorkoutCheers>): Cheer {
  return { workoutId, senderId: userId, cheeredAt: cheeredAt.getTime() };
}

/** Returns `false`, and writes nothing, within `CHEER_INTERVAL_MS` of the sender's previous cheer. */
export async function upsertCheer(
  database: Database,
  { workoutId, senderId, cheeredAt }: Cheer,
): Promise<boolean> {
  const row = await database
    .insertInto('workoutCheers')
    .values({ workoutId, userId: senderId, cheeredAt: new Date(cheeredAt) })
    .onConflict((conflict) =>
      conflict
        .columns(['workoutId', 'userId'])
        .doUpdateSet({ cheeredAt: new Date(cheeredAt) })
        .where('workoutCheers.cheeredAt', '<=', new Date(cheeredAt - CHEER_INTERVAL_MS)),
    )
    .returning('workoutId')
    .executeTakeFirst();
  return row !== undefined;
}

export async function getCheer(
  database: Database,
  { workoutId, senderId }: Omit<Cheer, 'cheeredAt'>,
): Promise<Cheer> {
  return mapCheerRow(
    await database
      .selectFrom('workoutCheers')
      .selectAll()
      .where('workoutId', '=', workoutId)
      .where('userId', '=', senderId)
      .executeTakeFirstOrThrow(),
  );
}

/** Returns the cheers within `CHEER_INTERVAL_MS` by the user, and of the user's active workouts. */
export async function listRecentCheers(
  database: Database,
  userId: string,
  now: number,
): Promise<Cheer[]> {
  const recentCheers = database
    .selectFrom('workoutCheers')
    .selectAll()
    .where('cheeredAt', '>', new Date(now - CHEER_INTERVAL_MS));
  const activeWorkoutIds = database
    .selectFrom('workouts')
    .select('id')
    .where('userId', '=', userId)
    .where('status', '=', 'active');
  const rows = await recentCheers
    .where('userId', '=', userId)
    .unionAll(recentCheers.where('workoutId', 'in', activeWorkoutIds))
    .execute();
  return rows.map(mapCheerRow);
}
