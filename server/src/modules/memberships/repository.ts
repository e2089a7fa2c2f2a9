import type { CrewMember } from '@rackmates/core/models/crews';
import { sql } from 'kysely';
import type { Database } from '../../infrastructure/database/database';
import { matchAnyValue } from '../../infrastructure/database/expressions';
import { precompileQuery } from '../../infrastructure/database/precompiledQuery';
import type { HistoryScope } from '../changes';

function selectCrewMates(database: Database, userId: string) {
  return database
    .selectFrom('memberships as own')
    .innerJoin('memberships as mate', 'mate.crewId', 'own.crewId')
    .select('mate.userId')
    .distinct()
    .where('own.userId', '=', userId)
    .where('mate.userId', '<>', userId);
}

export async function lockCrews(database: Database, crewIds: readonly string[]): Promise<void> {
  await database
    .selectFrom('crews')
    .select('id')
    .where('id', '=', matchAnyValue(crewIds))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}

export async function lockUserCrews(database: Database, userId: string): Promise<void> {
  await sql`
    SELECT FROM crews WHERE id = ANY(ARRAY(SELECT crew_id FROM memberships WHERE user_id = ${userId}))
    ORDER BY id FOR NO KEY UPDATE
  `.execute(database);
}

export async function listCrewIds(database: Database, userId: string): Promise<string[]> {
  const rows = await database
    .selectFrom('memberships')
    .select('crewId')
    .where('userId', '=', userId)
    .orderBy('crewId')
    .execute();
  return rows.map((row) => row.crewId);
}

const listScopeRows = precompileQuery((database, userId: string, since: Date) => {
  // A workout on a programme's last date can start up to 26 hours after it has ended elsewhere.
  const programmeIds = sql<string[]>`ARRAY(
    SELECT programme.id::text FROM crew_programme_participants AS participant
    JOIN crew_programmes AS programme ON programme.id = participant.programme_id
    WHERE participant.user_id = memberships.user_id AND participant.is_active
      AND programme.crew_id = memberships.crew_id
      AND coalesce(programme.ended_at + interval '26 hours' > ${since}, true))`;
  return database
    .selectFrom('memberships')
    .select(['crewId', programmeIds.as('programmeIds')])
    .where('userId', '=', userId)
    .orderBy('crewId');
});

/** One statement, so that Finish costs a user outside any crew programme nothing more. */
export async function getHistoryScope(
  database: Database,
  userId: string,
  since: number,
): Promise<HistoryScope> {
  const rows = await listScopeRows(database, userId, new Date(since));
  return {
    crewIds: rows.map((row) => row.crewId),
    crewProgrammeIds: rows.flatMap((row) => row.programmeIds),
  };
}

export async function listMemberIds(database: Database, crewId: string): Promise<string[]> {
  const rows = await database
    .selectFrom('memberships')
    .select('userId')
    .where('crewId', '=', crewId)
    .execute();
  return rows.map((row) => row.userId);
}

export async function listCrewMateIds(database: Database, userId: string): Promise<string[]> {
  const rows = await selectCrewMates(database, userId).execute();
  return rows.map((row) => row.userId);
}

export async function listUnblockedCrewMateIds(
  database: Database,
  userId: string,
): Promise<string[]> {
  const blocks = database.selectFrom('userBlocks');
  const rows = await selectCrewMates(database, userId)
    .where('mate.userId', 'not in', blocks.select('blockedId').where('blockerId', '=', userId))
    .where('mate.userId', 'not in', blocks.select('blockerId').where('blockedId', '=', userId))
    .execute();
  return rows.map((row) => row.userId);
}

export async function findRole(
  database: Database,
  crewId: string,
  userId: string,
): Promise<CrewMember['role'] | undefined> {
  const row = await database
    .selectFrom('memberships')
    .select('role')
    .where('crewId', '=', crewId)
    .where('userId', '=', userId)
    .executeTakeFirst();
  return row?.role;
}

export async function isSelfOrCrewMate(
  database: Database,
  viewerId: string,
  userId: string,
): Promise<boolean> {
  if (viewerId === userId) return true;
  const row = await selectCrewMates(database, viewerId)
    .where('mate.userId', '=', userId)
    .executeTakeFirst();
  return row !== undefined;
}
