import type { CrewProgramme } from '@rackmates/core/models/crewProgrammes';
import type { SplitSnapshot } from '@rackmates/core/models/splitSnapshots';
import type { Participation } from '@rackmates/core/rules/crewProgrammes/board';
import { sql, type Insertable, type Updateable } from 'kysely';
import type { Database } from '../../infrastructure/database/database';
import { convertToEpochMs } from '../../infrastructure/database/expressions';
import type { CrewProgrammes } from '../../infrastructure/database/schema';

export interface StoredProgramme extends Omit<CrewProgramme, 'participantIds'> {
  authorId: string | null;
  authorDayIds: string[];
  /** The current members who have opted in, earliest first. */
  participations: Participation[];
}

const participations = sql`(
  SELECT coalesce(json_agg(json_build_object(
    'userId', participant.user_id,
    'joinedAt', ${convertToEpochMs('participant.joinedAt')},
    'joinDate', participant.join_date
  ) ORDER BY participant.joined_at, participant.user_id), '[]')
  FROM crew_programme_participants AS participant
  JOIN memberships ON memberships.user_id = participant.user_id
    AND memberships.crew_id = crew_programmes.crew_id
  WHERE participant.programme_id = crew_programmes.id AND participant.is_active)`;

function selectProgrammes(database: Database) {
  return database
    .selectFrom('crewProgrammes')
    .select(['id', 'crewId', 'authorId', 'name', 'lifts', 'dayIds', 'authorDayIds'])
    .select(['startDate', 'weekCount', 'daysPerWeek', 'isEndedEarly'])
    .select([convertToEpochMs('endedAt').as('endedAt'), participations.as('participations')])
    .$castTo<StoredProgramme>();
}

function selectUserProgrammes(database: Database, userId: string) {
  const crewIds = database.selectFrom('memberships').select('crewId').where('userId', '=', userId);
  return selectProgrammes(database).where('crewId', 'in', crewIds);
}

export function findProgramme(
  database: Database,
  programmeId: string,
): Promise<StoredProgramme | undefined> {
  return selectProgrammes(database).where('id', '=', programmeId).executeTakeFirst();
}

/** Returns `undefined` unless the user is a member of the programme's crew. */
export function findUserProgramme(
  database: Database,
  userId: string,
  programmeId: string,
): Promise<StoredProgramme | undefined> {
  return selectUserProgrammes(database, userId).where('id', '=', programmeId).executeTakeFirst();
}

export function listRunningProgrammes(
  database: Database,
  userId: string,
): Promise<StoredProgramme[]> {
  return selectUserProgrammes(database, userId)
    .where('endedAt', 'is', null)
    .orderBy('createdAt', 'desc')
    .execute();
}

export function listEndedProgrammes(
  database: Database,
  userId: string,
  { afterId, limit }: { afterId: string | undefined; limit: number },
): Promise<StoredProgramme[]> {
  const query = selectUserProgrammes(database, userId)
    .where('endedAt', 'is not', null)
    .orderBy('crewProgrammes.endedAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit);
  const isAfterCursor = sql<boolean>`(ended_at, id) < (SELECT ended_at, id FROM crew_programmes WHERE id = ${afterId})`;
  return (afterId ? query.where(isAfterCursor) : query).execute();
}

/** Returns the unsettled programmes that have ended, or whose last date precedes `latestDate`. */
export function listDueProgrammes(
  database: Database,
  latestDate: string,
): Promise<Pick<StoredProgramme, 'id' | 'crewId'>[]> {
  return database
    .selectFrom('crewProgrammes')
    .select(['id', 'crewId'])
    .where('isSettled', '=', sql.lit(false))
    .where(sql<boolean>`(ended_at IS NOT NULL OR start_date + 7 * week_count <= ${latestDate})`)
    .execute();
}

/** Returns their ids. */
export async function lockAuthoredProgrammes(
  database: Database,
  authorId: string,
): Promise<string[]> {
  const rows = await database
    .selectFrom('crewProgrammes')
    .select('id')
    .where('authorId', '=', authorId)
    .forNoKeyUpdate()
    .execute();
  return rows.map(({ id }) => id);
}

/** Returns `null` for a programme that has ended. */
export async function findSnapshot(
  database: Database,
  programmeId: string,
): Promise<SplitSnapshot | null> {
  const row = await database
    .selectFrom('crewProgrammes')
    .select('snapshot')
    .where('id', '=', programmeId)
    .executeTakeFirst();
  return (row?.snapshot ?? null) as SplitSnapshot | null;
}

export async function listMemberTimeZones(database: Database, crewId: string): Promise<string[]> {
  const rows = await database
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .select('timeZone')
    .distinct()
    .where('crewId', '=', crewId)
    .execute();
  return rows.map(({ timeZone }) => timeZone);
}

/** Returns `false` when the id is taken. */
export async function insertProgramme(
  database: Database,
  values: Insertable<CrewProgrammes>,
): Promise<boolean> {
  const row = await database
    .insertInto('crewProgrammes')
    .values(values)
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returning('id')
    .executeTakeFirst();
  return row !== undefined;
}

export async function updateProgramme(
  database: Database,
  programmeId: string,
  values: Updateable<CrewProgrammes>,
): Promise<void> {
  await database.updateTable('crewProgrammes').set(values).where('id', '=', programmeId).execute();
}

/** An earlier participation keeps its `joinedAt` and `joinDate`. */
export async function activateParticipant(
  database: Database,
  programmeId: string,
  { userId, joinedAt, joinDate }: Participation,
): Promise<void> {
  await database
    .insertInto('crewProgrammeParticipants')
    .values({ programmeId, userId, joinDate, joinedAt: new Date(joinedAt) })
    .onConflict((conflict) =>
      conflict.columns(['programmeId', 'userId']).doUpdateSet({ isActive: true }),
    )
    .execute();
}

/** Opts the user out of the crew's running programme. */
export async function deactivateParticipant(
  database: Database,
  crewId: string,
  userId: string,
): Promise<void> {
  const runningIds = database
    .selectFrom('crewProgrammes')
    .select('id')
    .where('crewId', '=', crewId)
    .where('endedAt', 'is', null);
  await database
    .updateTable('crewProgrammeParticipants')
    .set({ isActive: false })
    .where('userId', '=', userId)
    .where('programmeId', 'in', runningIds)
    .execute();
}
