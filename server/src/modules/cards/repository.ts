import type { BackdropId, CardState, PlacedSticker } from '@rackmates/core/models/cards';
import type { ChangePage, ChangeQuery } from '@rackmates/core/models/changeFeeds';
import type { WorkoutBlock } from '@rackmates/core/models/workouts';
import type { CardWorkout } from '@rackmates/core/rules/cardStats';
import { sql, type Selectable } from 'kysely';
import type { Database } from '../../infrastructure/database/database';
import { matchAnyValue } from '../../infrastructure/database/expressions';
import { precompileQuery } from '../../infrastructure/database/precompiledQuery';
import type { Cards, CardStatus } from '../../infrastructure/database/schema';
import { buildChangeCondition, buildChangePage, MAX_CHANGES_PER_PAGE } from '../changeFeeds';

export interface StoredCard extends CardState {
  userId: string;
  status: CardStatus;
  storyMediaId: string | null;
}

export interface FinishedWorkout extends CardWorkout {
  id: string;
  userId: string;
  displayName: string;
  note: string;
  /** The workout joined a group, or one with a done set joined it. */
  isJoined: boolean;
}

function mapCardRow(row: Selectable<Cards>): StoredCard {
  const { id, userId, status, storyMediaId, revision } = row;
  const { selfieMediaId, caption, songTitle, songArtist } = row;
  const stickers = row.stickers as PlacedSticker[];
  const backdrop = row.backdropId !== null && { backdropId: row.backdropId as BackdropId };
  return {
    id,
    userId,
    status,
    storyMediaId,
    revision,
    updatedAt: row.updatedAt.getTime(),
    decoration: { selfieMediaId, stickers, caption, songTitle, songArtist, ...backdrop },
  };
}

export async function listCards(
  database: Database,
  cardIds: readonly string[],
): Promise<StoredCard[]> {
  const rows = await database
    .selectFrom('cards')
    .selectAll()
    .where('id', '=', matchAnyValue(cardIds))
    .execute();
  return rows.map(mapCardRow);
}

/** Omits the drafts of suspended users. */
export function listDraftsCreatedBefore(
  database: Database,
  createdBefore: Date,
): Promise<Pick<StoredCard, 'id' | 'userId'>[]> {
  return database
    .selectFrom('cards')
    .innerJoin('users', 'users.id', 'cards.userId')
    .select(['cards.id', 'userId'])
    .where('status', '=', 'draft')
    .where('cards.createdAt', '<=', createdBefore)
    .where('suspendedAt', 'is', null)
    .orderBy('cards.createdAt')
    .execute();
}

const insertDraftRow = precompileQuery((database, id: string, userId: string, createdAt: Date) =>
  database
    .insertInto('cards')
    .values({ id, userId, createdAt })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returningAll(),
);

/** Returns `undefined` when the workout already has a card. */
export async function insertDraft(
  database: Database,
  values: { id: string; userId: string; createdAt: Date },
): Promise<StoredCard | undefined> {
  const [row] = await insertDraftRow(database, values.id, values.userId, values.createdAt);
  return row && mapCardRow(row);
}

function selectLatestRevision(database: Database, userId: string) {
  return database
    .selectFrom('cards')
    .select(sql<number>`coalesce(max(revision), 0)`.as('revision'))
    .where('userId', '=', userId);
}

/** `snapshot` must come from `runInSnapshot`, so that the revision and the count match the rows. */
export async function listCardChanges(
  snapshot: Database,
  userId: string,
  query: ChangeQuery,
): Promise<ChangePage<CardState>> {
  const changes = snapshot
    .selectFrom('cards')
    .where('userId', '=', userId)
    .where('status', '<>', 'draft')
    .where(buildChangeCondition('revision', query));
  const { changeCount } = await changes
    .select(({ fn }) => fn.countAll<number>().as('changeCount'))
    .executeTakeFirstOrThrow();
  const rows = await changes
    .selectAll()
    .orderBy('revision', 'desc')
    .orderBy('id', 'desc')
    .limit(MAX_CHANGES_PER_PAGE)
    .execute();
  const { revision } = await selectLatestRevision(snapshot, userId).executeTakeFirstOrThrow();
  return buildChangePage(rows.map(mapCardRow), changeCount, revision);
}

/** Revisions rise across a user's cards, so the author must be locked. */
export async function updateCard(
  database: Database,
  { id, userId, status, decoration, storyMediaId, updatedAt }: StoredCard,
): Promise<StoredCard> {
  const row = await database
    .updateTable('cards')
    .set({
      ...decoration,
      backdropId: decoration.backdropId ?? null,
      stickers: JSON.stringify(decoration.stickers),
      status,
      storyMediaId,
      updatedAt: new Date(updatedAt),
      revision: sql`${selectLatestRevision(database, userId)} + 1`,
    })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
  return mapCardRow(row);
}

export async function listFinishedWorkouts(
  database: Database,
  workoutIds: readonly string[],
): Promise<FinishedWorkout[]> {
  const rows = await database
    .selectFrom('workouts')
    .innerJoin('users', 'users.id', 'workouts.userId')
    .select([
      'workouts.id',
      'userId',
      'displayName',
      'name',
      'note',
      'startedAt',
      'endedAt',
      'workouts.timeZone',
      'blocks',
      sql<boolean>`joined_workout_id IS NOT NULL OR (
        SELECT true FROM workouts partner
        WHERE partner.joined_workout_id = workouts.id AND partner.done_set_count > 0 LIMIT 1
      ) IS NOT NULL`.as('isJoined'),
    ])
    .where('workouts.id', '=', matchAnyValue(workoutIds))
    .where('status', '=', 'finished')
    .execute();
  return rows.map((row) => ({
    ...row,
    startedAt: row.startedAt.getTime(),
    endedAt: row.endedAt?.getTime() ?? null,
    blocks: row.blocks as WorkoutBlock[],
  }));
}
