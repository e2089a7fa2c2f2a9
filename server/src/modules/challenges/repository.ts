import type { ChallengeInput, ChallengeState } from '@rackmates/core/models/challenges';
import { MAX_CHALLENGE_DAYS } from '@rackmates/core/models/limits';
import { DAY_MS } from '@rackmates/core/rules/calendar';
import {
  getNextTransitionTime,
  REVISION_PERIOD_MS,
} from '@rackmates/core/rules/challengeLifecycle';
import { sql, type InferResult } from 'kysely';
import type { Database } from '../../infrastructure/database/database';
import { matchAnyValue } from '../../infrastructure/database/expressions';
import { precompileQuery } from '../../infrastructure/database/precompiledQuery';
import { createNotFoundError } from '../errors';

/** Time zones lengthen a window by less than two days. */
const MAX_WINDOW_MS = (MAX_CHALLENGE_DAYS + 2) * DAY_MS;

export interface StoredChallenge extends ChallengeState {
  /** How often the creator replaced the terms. */
  replacementCount: number;
  /** How often a reached crew goal lost its deciding workout. */
  reopenCount: number;
}

const selectParticipant = (column: string): string =>
  `(SELECT json_build_object('id', id, 'displayName', display_name) FROM users WHERE id = ${column})`;

const PARTICIPANT_COLUMNS = [
  sql.raw<ChallengeState['creator']>(selectParticipant('challenges.creator_id')).as('creator'),
  sql.raw<ChallengeState['opponent']>(selectParticipant('challenges.opponent_id')).as('opponent'),
  sql
    .raw<ChallengeState['entries']>(
      `ARRAY(
        SELECT json_build_object('baseline', baseline, 'current', current,
          'user', ${selectParticipant('entry.user_id')})
        FROM challenge_entries AS entry WHERE entry.challenge_id = challenges.id ORDER BY entry.id
      )`,
    )
    .as('entries'),
] as const;

function selectChallenges(database: Database) {
  return database.selectFrom('challenges').selectAll('challenges').select(PARTICIPANT_COLUMNS);
}

function selectCrewChallenges(database: Database, crewIds: readonly string[]) {
  return selectChallenges(database)
    .where('crewId', '=', matchAnyValue(crewIds))
    .orderBy('endsAt')
    .orderBy('createdAt');
}

type ChallengeQuery = ReturnType<typeof selectChallenges>;

function mapChallengeRow(row: InferResult<ChallengeQuery>[number]): StoredChallenge {
  return {
    ...row,
    createdAt: row.createdAt.getTime(),
    acceptedAt: row.acceptedAt?.getTime() ?? null,
    startsAt: row.startsAt.getTime(),
    endsAt: row.endsAt.getTime(),
    closedAt: row.closedAt?.getTime() ?? null,
  };
}

async function loadChallenges(query: ChallengeQuery): Promise<StoredChallenge[]> {
  return (await query.execute()).map(mapChallengeRow);
}

export function listChallenges(
  database: Database,
  challengeIds: readonly string[],
): Promise<StoredChallenge[]> {
  return loadChallenges(selectChallenges(database).where('id', '=', matchAnyValue(challengeIds)));
}

export async function getChallenge(
  database: Database,
  challengeId: string,
): Promise<StoredChallenge> {
  const [challenge] = await listChallenges(database, [challengeId]);
  if (!challenge) throw createNotFoundError('challengeId', challengeId);
  return challenge;
}

/** Returns `undefined` unless the user is a member of the challenge's crew. */
export async function findMemberCrewId(
  database: Database,
  userId: string,
  challengeId: string,
): Promise<string | undefined> {
  const row = await database
    .selectFrom('challenges')
    .innerJoin('memberships', 'memberships.crewId', 'challenges.crewId')
    .select('challenges.crewId')
    .where('challenges.id', '=', challengeId)
    .where('memberships.userId', '=', userId)
    .executeTakeFirst();
  return row?.crewId;
}

export function listOpenChallenges(
  database: Database,
  crewIds: readonly string[],
): Promise<StoredChallenge[]> {
  return loadChallenges(selectCrewChallenges(database, crewIds).where('closedAt', 'is', null));
}

export function listInvitations(
  database: Database,
  opponentId: string,
  now: number,
): Promise<StoredChallenge[]> {
  return loadChallenges(
    selectChallenges(database)
      .where('opponentId', '=', opponentId)
      .where('status', '=', 'pending')
      .where('nextTransitionAt', '>', new Date(now))
      .orderBy('nextTransitionAt'),
  );
}

const listCurrentRows = precompileQuery(
  (database, crewIds: readonly string[], now: Date, revisableSince: Date, reachedSince: Date) =>
    selectCrewChallenges(database, crewIds).where((builder) =>
      builder.or([
        builder('closedAt', 'is', null),
        builder('closeReason', '=', 'window_ended').and('closedAt', '>', revisableSince),
        // The bound on closedAt lets the index skip the crew's older results.
        builder('closeReason', '=', 'goal_reached')
          .and('closedAt', '>', reachedSince)
          .and('endsAt', '>', now),
      ]),
    ),
);

/** Returns the open challenges, and those whose result is not final. */
export async function listCurrentChallenges(
  database: Database,
  crewIds: readonly string[],
  now: number,
): Promise<StoredChallenge[]> {
  if (crewIds.length === 0) return [];
  const rows = await listCurrentRows(
    database,
    crewIds,
    new Date(now),
    new Date(now - REVISION_PERIOD_MS),
    new Date(now - MAX_WINDOW_MS),
  );
  return rows.map(mapChallengeRow);
}

/** Newest first. Each crew contributes at most `limit` index entries, however long its history is. */
export function listClosedChallenges(
  database: Database,
  userId: string,
  { afterId, limit }: { afterId: string | undefined; limit: number },
): Promise<StoredChallenge[]> {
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
  Pick<
    StoredChallenge,
    'id' | 'status' | 'createdAt' | 'startsAt' | 'endsAt' | 'replacementCount'
  > & {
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

export async function deleteChallenge(database: Database, challengeId: string): Promise<void> {
  await database.deleteFrom('challenges').where('id', '=', challengeId).execute();
}

function convertToDate(timestamp: number | null): Date | null {
  return timestamp === null ? null : new Date(timestamp);
}

export async function updateLifecycle(
  database: Database,
  challenge: StoredChallenge,
): Promise<void> {
  const { id, status, hasStarted, closeReason, reopenCount } = challenge;
  await database
    .updateTable('challenges')
    .set({
      status,
      hasStarted,
      closeReason,
      reopenCount,
      startsAt: new Date(challenge.startsAt),
      endsAt: new Date(challenge.endsAt),
      acceptedAt: convertToDate(challenge.acceptedAt),
      closedAt: convertToDate(challenge.closedAt),
      nextTransitionAt: convertToDate(getNextTransitionTime(challenge)),
    })
    .where('id', '=', id)
    .execute();
}
