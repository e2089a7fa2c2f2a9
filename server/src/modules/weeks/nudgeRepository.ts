import type { Nudge } from '@rackmates/core/models/nudges';
import type { Database } from '../../infrastructure/database/database';

export async function listNudgesAfter(
  database: Database,
  userId: string,
  time: number,
): Promise<Nudge[]> {
  const rows = await database
    .selectFrom('nudges')
    .select(['recipientId', 'sentAt'])
    .where('userId', '=', userId)
    .where('sentAt', '>', new Date(time))
    .orderBy('sentAt')
    .execute();
  return rows.map(({ recipientId, sentAt }) => ({ recipientId, sentAt: sentAt.getTime() }));
}

export async function upsertNudge(database: Database, userId: string, nudge: Nudge): Promise<void> {
  const sentAt = new Date(nudge.sentAt);
  await database
    .insertInto('nudges')
    .values({ userId, recipientId: nudge.recipientId, sentAt })
    .onConflict((conflict) => conflict.columns(['userId', 'recipientId']).doUpdateSet({ sentAt }))
    .execute();
}
