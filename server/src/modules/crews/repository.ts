import type { Crew, CrewMember, CrewPreview } from '@rackmates/core/models/crews';
import type { PublicUser } from '@rackmates/core/models/users';
import { isInviteToken } from '@rackmates/core/rules/crewCodes';
import { sql, type Insertable, type Selectable } from 'kysely';
import type { Database } from '../../infrastructure/database/database';
import { convertToEpochMs, publicUserFields } from '../../infrastructure/database/expressions';
import type { Crews, FormerMemberships, Memberships } from '../../infrastructure/database/schema';

const MAX_FORMER_MEMBERS = 200;

/** The members of the current `crews` row, longest-standing first. */
const membersJson = sql<CrewMember[]>`(
  SELECT json_agg(json_build_object(
    ${publicUserFields}, 'role', role, 'joinedAt', ${convertToEpochMs('joinedAt')}
  ) ORDER BY joined_at, user_id)
  FROM memberships JOIN users ON users.id = memberships.user_id
  WHERE crew_id = crews.id
)`;

const formerMembersJson = sql<PublicUser[]>`to_json(ARRAY(
  SELECT json_build_object(${publicUserFields})
  FROM former_memberships JOIN users ON users.id = former_memberships.user_id
  WHERE crew_id = crews.id
  ORDER BY left_at DESC LIMIT ${sql.lit(MAX_FORMER_MEMBERS)}
))`;

/** Returns the user's crews in the order in which they were joined. */
export async function listCrews(database: Database, userId: string): Promise<Crew[]> {
  const rows = await database
    .selectFrom('memberships as viewer')
    .innerJoin('crews', 'crews.id', 'viewer.crewId')
    .innerJoin('crewGoals', 'crewGoals.crewId', 'crews.id')
    .innerJoin('memberships as owner', (join) =>
      join.onRef('owner.crewId', '=', 'crews.id').on('owner.role', '=', 'owner'),
    )
    .select(['crews.id', 'name', 'code', 'crews.createdAt', 'owner.userId as ownerId'])
    .select(['weeklyGoal', 'pendingGoal', 'streakWeeks', 'inviteToken', 'crews.pictureId'])
    .select('allowsAwayWeeks')
    .select([membersJson.as('members'), formerMembersJson.as('formerMembers')])
    .where('viewer.userId', '=', userId)
    .orderBy('viewer.joinedAt')
    .orderBy('crews.id')
    .execute();
  return rows.map((row) => ({ ...row, createdAt: row.createdAt.getTime() }));
}

/** `inviteKey` is a normalized code or an invite token. */
function selectInvitingCrew(database: Database, inviteKey: string) {
  return database
    .selectFrom('crews')
    .where(isInviteToken(inviteKey) ? 'inviteToken' : 'code', '=', inviteKey);
}

export async function findCrewIdByCode(
  database: Database,
  inviteKey: string,
): Promise<string | undefined> {
  return (await selectInvitingCrew(database, inviteKey).select('id').executeTakeFirst())?.id;
}

export function findCrewPreview(
  database: Database,
  inviteKey: string,
): Promise<CrewPreview | undefined> {
  return selectInvitingCrew(database, inviteKey)
    .innerJoin('crewGoals', 'crewGoals.crewId', 'crews.id')
    .select(['name', 'code', 'weeklyGoal'])
    .select(
      sql<number>`(SELECT count(*) FROM memberships WHERE crew_id = crews.id)`.as('memberCount'),
    )
    .executeTakeFirst();
}

export function findCrewPicture(
  database: Database,
  crewId: string,
): Promise<{ id: string; userId: string } | undefined> {
  return database
    .selectFrom('crews')
    .innerJoin('media', 'media.id', 'crews.pictureId')
    .select(['media.id', 'media.userId'])
    .where('crews.id', '=', crewId)
    .executeTakeFirst();
}

/** Stores `code` and a new random invite token. */
export async function replaceInvitation(
  database: Database,
  crewId: string,
  code: string,
): Promise<void> {
  await database
    .updateTable('crews')
    .set({ code, inviteToken: sql`DEFAULT` })
    .where('id', '=', crewId)
    .execute();
}

/** Returns `false` when the id exists. */
export async function insertCrew(database: Database, crew: Insertable<Crews>): Promise<boolean> {
  const insertedCrew = await database
    .insertInto('crews')
    .values(crew)
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returning('id')
    .executeTakeFirst();
  return insertedCrew !== undefined;
}

export async function updateCrew(
  database: Database,
  crewId: string,
  changes: { name: string } | { pictureId: string | null },
): Promise<void> {
  await database.updateTable('crews').set(changes).where('id', '=', crewId).execute();
}

export async function deleteCrew(database: Database, crewId: string): Promise<void> {
  await database.deleteFrom('crews').where('id', '=', crewId).execute();
}

export async function insertMembership(
  database: Database,
  membership: Insertable<Memberships>,
): Promise<void> {
  await database.insertInto('memberships').values(membership).execute();
}

export function deleteFormerMembership(
  database: Database,
  crewId: string,
  userId: string,
): Promise<Selectable<FormerMemberships> | undefined> {
  return database
    .deleteFrom('formerMemberships')
    .where((builder) => builder.and({ crewId, userId }))
    .returningAll()
    .executeTakeFirst();
}

/** Returns the role that the user had, or `undefined` when they were not a member. */
export async function deleteMembership(
  database: Database,
  crewId: string,
  userId: string,
  leftAt: Date,
): Promise<CrewMember['role'] | undefined> {
  const membership = await database
    .deleteFrom('memberships')
    .where('crewId', '=', crewId)
    .where('userId', '=', userId)
    .returning(['role', 'firstRequiredWeekStart'])
    .executeTakeFirst();
  if (!membership) return undefined;
  const { role, firstRequiredWeekStart } = membership;
  await database
    .insertInto('formerMemberships')
    .values({ crewId, userId, leftAt, firstRequiredWeekStart })
    .execute();
  return role;
}

/**
 * Makes the longest-standing member the owner, and a suspended one only when there is no other.
 * Returns the owner's id, unless the crew is empty.
 */
export async function reassignOwner(
  database: Database,
  crewId: string,
): Promise<string | undefined> {
  const successorId = database
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .select('userId')
    .where('crewId', '=', crewId)
    .orderBy((builder) => builder('suspendedAt', 'is not', null))
    .orderBy('joinedAt')
    .orderBy('userId')
    .limit(1);
  const crewUpdate = database.updateTable('memberships').where('crewId', '=', crewId);
  await crewUpdate.set({ role: 'member' }).where('role', '=', 'owner').execute();
  const owner = await crewUpdate
    .set({ role: 'owner' })
    .where('userId', '=', successorId)
    .returning('userId')
    .executeTakeFirst();
  return owner?.userId;
}
