import type { CrewMember } from '@rackmates/core/models/crews';
import type { Database } from '../../infrastructure/database/database';
import { matchAnyValue } from '../../infrastructure/database/expressions';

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

export async function listCrewIds(database: Database, userId: string): Promise<string[]> {
  const rows = await database
    .selectFrom('memberships')
    .select('crewId')
    .where('userId', '=', userId)
    .orderBy('crewId')
    .execute();
  return rows.map((row) => row.crewId);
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
