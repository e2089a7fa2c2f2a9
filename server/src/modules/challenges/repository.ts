import type { ChallengeInput, ChallengeState } from '@rackmates/core/models/challenges';
import {
  getNextTransitionTime,
  REVISION_PERIOD_MS,
} from '@rackmates/core/rules/challengeLifecycle';
import { expressionBuilder, type Expression } from 'kysely';
import { jsonArrayFrom, jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Database } from '../../infrastructure/database/database';
import { matchAnyValue } from '../../infrastructure/database/expressions';
import type { DB } from '../../infrastructure/database/schema';

function selectParticipant(userId: Expression<string | null>) {
  return jsonObjectFrom(
    expressionBuilder<DB>()
      .selectFrom('users')
      .select(['users.id', 'users.displayName as name'])
      .where('users.id', '=', userId),
  );
}

function selectChallenges(database: Database) {
  return database
    .selectFrom('challenges')
    .selectAll('challenges')
    .select((builder) => [
      selectParticipant(builder.ref('challenges.creatorId')).as('creator'),
      selectParticipant(builder.ref('challenges.opponentId')).as('opponent'),
      jsonArrayFrom(
        builder
          .selectFrom('challengeEntries as entry')
          .select((entry) => [
            'baseline',
            'current',
            selectParticipant(entry.ref('entry.userId')).as('user'),
          ])
          .whereRef('entry.challengeId', '=', 'challenges.id')
          .orderBy('entry.id'),
      ).as('entries'),
    ]);
}

function selectCrewChallenges(database: Database, crewIds: readonly string[]) {
  return selectChallenges(database)
    .where('crewId', '=', matchAnyValue(crewIds))
    .orderBy('endsAt')
    .orderBy('createdAt');
}

function mapParticipant(user: { id: string; name: string } | null): ChallengeState['creator'] {
  return user && { id: user.id, displayName: user.name };
}

async function loadChallenges(
  query: ReturnType<typeof selectChallenges>,
): Promise<ChallengeState[]> {
  return (await query.execute()).map((row) => ({
    ...row,
    creator: mapParticipant(row.creator),
    opponent: mapParticipant(row.opponent),
    entries: row.entries.map((entry) => ({ ...entry, user: mapParticipant(entry.user) })),
    createdAt: row.createdAt.getTime(),
    startsAt: row.startsAt.getTime(),
    endsAt: row.endsAt.getTime(),
    closedAt: row.closedAt?.getTime() ?? null,
  }));
}

export function listChallenges(
  database: Database,
  challengeIds: readonly string[],
): Promise<ChallengeState[]> {
  return loadChallenges(selectChallenges(database).where('id', '=', matchAnyValue(challengeIds)));
}

export function listOpenChallenges(
  database: Database,
  crewIds: readonly string[],
): Promise<ChallengeState[]> {
  return loadChallenges(selectCrewChallenges(database, crewIds).where('closedAt', 'is', null));
}

export function listInvitations(
  database: Database,
  opponentId: string,
  now: number,
): Promise<ChallengeState[]> {
  return loadChallenges(
    selectChallenges(database)
      .where('opponentId', '=', opponentId)
      .where('status', '=', 'pending')
      .where('nextTransitionAt', '>', new Date(now))
      .orderBy('nextTransitionAt'),
  );
}

/** Returns the open challenges, and those that ended recently enough for a revision. */
export function listCurrentChallenges(
  database: Database,
  crewIds: readonly string[],
  now: number,
): Promise<ChallengeState[]> {
  return loadChallenges(
    selectCrewChallenges(database, crewIds).where((builder) =>
      builder('closedAt', 'is', null).or(
        builder('closedAt', '>', new Date(now - REVISION_PERIOD_MS)).and(
          'closeReason',
          '=',
          'window_ended',
        ),
      ),
    ),
  );
}

/** Newest first. Each crew contributes at most `limit` index entries, however long its history is. */
export function listClosedChallenges(
  database: Database,
  userId: string,
  { afterId, limit }: { afterId: string | undefined; limit: number },
): Promise<ChallengeState[]> {
  const cursor = database
    .selectFrom('challenges')
    .select(['closedAt', 'id'])
    .where('id', '=', afterId ?? null);
  const pageIds = database
    .selectFrom('memberships')
    .crossJoinLateral((membership) =>
      membership
        .selectFrom('challenges')
        .select(['id', 'closedAt'])
        .whereRef('challenges.crewId', '=', 'memberships.crewId')
        .where('closedAt', 'is not', null)
        .where((builder) =>
          builder.or({ status: 'finished', creatorId: userId, opponentId: userId }),
        )
        .$if(afterId !== undefined, (query) =>
          query.where((builder) =>
            builder(builder.refTuple('closedAt', 'id'), '<', cursor.$asTuple('closedAt', 'id')),
          ),
        )
        .orderBy('closedAt', 'desc')
        .orderBy('id', 'desc')
        .limit(limit)
        .as('page'),
    )
    .select('page.id')
    .where('memberships.userId', '=', userId)
    .orderBy('page.closedAt', 'desc')
    .orderBy('page.id', 'desc')
    .limit(limit);
  return loadChallenges(
    selectChallenges(database)
      .where('id', 'in', pageIds)
      .orderBy('closedAt', 'desc')
      .orderBy('id', 'desc'),
  );
}

/** Returns the crews, among `crewIds` if given, that have a challenge with a due transition. */
export async function listDueCrewIds(
  database: Database,
  now: number,
  crewIds?: readonly string[],
): Promise<string[]> {
  const query = database
    .selectFrom('challenges')
    .select('crewId')
    .distinct()
    .where('closedAt', 'is', null)
    .where('nextTransitionAt', '<=', new Date(now));
  const rows = await (
    crewIds ? query.where('crewId', '=', matchAnyValue(crewIds)) : query
  ).execute();
  return rows.map(({ crewId }) => crewId);
}

type NewChallenge = ChallengeInput &
  Pick<ChallengeState, 'id' | 'status' | 'createdAt' | 'startsAt' | 'endsAt'> & {
    creatorId: string;
  };

/** Returns whether the id was unused. The row is due at once, until `updateLifecycle` schedules it. */
export async function insertChallenge(
  database: Database,
  challenge: NewChallenge,
): Promise<boolean> {
  const row = await database
    .insertInto('challenges')
    .values({
      ...challenge,
      hasStarted: false,
      createdAt: new Date(challenge.createdAt),
      nextTransitionAt: new Date(challenge.createdAt),
      startsAt: new Date(challenge.startsAt),
      endsAt: new Date(challenge.endsAt),
    })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returning('id')
    .executeTakeFirst();
  return row !== undefined;
}

export async function updateLifecycle(
  database: Database,
  challenge: ChallengeState,
): Promise<void> {
  const { id, status, hasStarted, closeReason, closedAt } = challenge;
  const nextTransitionAt = getNextTransitionTime(challenge);
  await database
    .updateTable('challenges')
    .set({
      status,
      hasStarted,
      closeReason,
      closedAt: closedAt === null ? null : new Date(closedAt),
      nextTransitionAt: nextTransitionAt === null ? null : new Date(nextTransitionAt),
    })
    .where('id', '=', id)
    .execute();
}
