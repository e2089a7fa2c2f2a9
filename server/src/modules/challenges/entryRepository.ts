import type { ChallengeEntry, ChallengeState } from '@rackmates/core/models/challenges';
import { sql } from 'kysely';
import type { Database } from '../../infrastructure/database/database';
import { matchAnyValue } from '../../infrastructure/database/expressions';

export interface EntryValues extends Pick<ChallengeEntry, 'baseline' | 'current'> {
  userId: string;
}

export async function upsertEntries(
  database: Database,
  challengeId: string,
  entries: readonly EntryValues[],
): Promise<void> {
  await sql`
    INSERT INTO challenge_entries (challenge_id, user_id, baseline, current)
    SELECT ${challengeId}, "userId", baseline, current
    FROM json_to_recordset(${JSON.stringify(entries)}) AS entry("userId" uuid, baseline float8, current float8)
    ON CONFLICT (challenge_id, user_id) DO UPDATE SET (baseline, current) = (excluded.baseline, excluded.current)
  `.execute(database);
}

export async function deleteFormerMemberEntries(
  database: Database,
  { id, crewId }: Pick<ChallengeState, 'id' | 'crewId'>,
): Promise<void> {
  await database
    .deleteFrom('challengeEntries')
    .where('challengeId', '=', id)
    .where((builder) =>
      builder.not(
        builder.exists(
          builder
            .selectFrom('memberships')
            .select('role')
            .where('crewId', '=', crewId)
            .whereRef('memberships.userId', '=', 'challengeEntries.userId'),
        ),
      ),
    )
    .execute();
}

export async function listTimeZones(
  database: Database,
  userIds: readonly string[],
): Promise<string[]> {
  const rows = await database
    .selectFrom('users')
    .select('timeZone')
    .distinct()
    .where('id', '=', matchAnyValue(userIds))
    .execute();
  return rows.map(({ timeZone }) => timeZone);
}

export async function listParticipationCrewIds(
  database: Database,
  userId: string,
): Promise<string[]> {
  const rows = await database
    .selectFrom('challengeEntries')
    .innerJoin('challenges', 'challenges.id', 'challengeEntries.challengeId')
    .select('challenges.crewId')
    .distinct()
    .where('challengeEntries.userId', '=', userId)
    .execute();
  return rows.map(({ crewId }) => crewId);
}

/** Removes the user's id from every challenge and entry, and returns the challenges they took part in. */
export async function anonymizeUser(database: Database, userId: string): Promise<string[]> {
  await database
    .updateTable('challenges')
    .set({ creatorId: null })
    .where('creatorId', '=', userId)
    .execute();
  await database
    .updateTable('challenges')
    .set({ opponentId: null })
    .where('opponentId', '=', userId)
    .execute();
  const rows = await database
    .updateTable('challengeEntries')
    .set({ userId: null })
    .where('userId', '=', userId)
    .returning('challengeId')
    .execute();
  return rows.map(({ challengeId }) => challengeId);
}
