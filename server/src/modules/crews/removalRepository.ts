import type { CrewRemoval } from '@rackmates/core/models/crews';
import type { NotNull } from 'kysely';
import type { Database } from '../../infrastructure/database/database';
import { convertToEpochMs } from '../../infrastructure/database/expressions';

const MAX_LISTED_REMOVALS = 10;

const removalColumns = [
  'crewId',
  'removedFromName as crewName',
  convertToEpochMs('leftAt').as('removedAt'),
] as const;

/** Records that the owner ended a membership which has just been deleted. */
export function markRemoved(
  database: Database,
  crewId: string,
  userId: string,
): Promise<CrewRemoval> {
  return database
    .updateTable('formerMemberships')
    .set({ removedFromName: database.selectFrom('crews').select('name').where('id', '=', crewId) })
    .where((builder) => builder.and({ crewId, userId }))
    .returning(removalColumns)
    .$narrowType<{ crewName: NotNull }>()
    .executeTakeFirstOrThrow();
}

export function listRemovals(
  database: Database,
  userId: string,
  since: Date,
): Promise<CrewRemoval[]> {
  return database
    .selectFrom('formerMemberships')
    .select(removalColumns)
    .where('userId', '=', userId)
    .where('removedFromName', 'is not', null)
    .where('leftAt', '>=', since)
    .orderBy('leftAt', 'desc')
    .limit(MAX_LISTED_REMOVALS)
    .$narrowType<{ crewName: NotNull }>()
    .execute();
}
