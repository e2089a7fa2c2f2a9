import { sql } from 'kysely';
import type { Database } from '../../infrastructure/database/database';

/** Returns the owner of a workout, if that is `viewerId` or its card is posted. */
export async function findAuthorId(
  database: Database,
  viewerId: string,
  workoutId: string,
): Promise<string | undefined> {
  const row = await database
    .selectFrom('workouts')
    .leftJoin('cards', 'cards.id', 'workouts.id')
    .select('workouts.userId')
    .where('workouts.id', '=', workoutId)
    .where((where) => where('workouts.userId', '=', viewerId).or('cards.status', '=', 'posted'))
    .executeTakeFirst();
  return row?.userId;
}

/** Returns who else did a set in the workout's group while it lasted, in the order of their start. */
export async function listPartnerIds(database: Database, workoutId: string): Promise<string[]> {
  const { rows } = await sql<{ userId: string }>`
    SELECT partner.user_id
    FROM workouts own JOIN workouts partner
      ON partner.id = own.joined_workout_id
      OR partner.joined_workout_id = coalesce(own.joined_workout_id, own.id)
    WHERE own.id = ${workoutId} AND partner.user_id <> own.user_id AND partner.done_set_count > 0
      AND partner.started_at <= coalesce(own.ended_at, 'infinity')
      AND own.started_at <= coalesce(partner.ended_at, 'infinity')
    GROUP BY partner.user_id ORDER BY min(partner.started_at), partner.user_id
  `.execute(database);
  return rows.map(({ userId }) => userId);
}
