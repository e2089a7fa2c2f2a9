import { changeFeedRoutes, type WorkoutChangePage } from '@rackmates/core/models/changeFeeds';
import { importRoutes } from '@rackmates/core/models/imports';
import {
  MAX_BLOCKS_PER_WORKOUT,
  MAX_NOTE_LENGTH,
  MAX_PAGE_BYTES,
} from '@rackmates/core/models/limits';
import { isTombstone } from '@rackmates/core/rules/tombstones';
import { afterAll, expect, test } from 'vitest';
import { buildStrongCsv } from '../../../../../test/factories/history';
import { buildBlock, buildWorkout } from '../../../../../test/factories/workouts';
import { deleteCard, postCard } from '../../../../../test/support/cards';
import { importHistory } from '../../../../../test/support/history';
import { startTestServer } from '../../../../../test/support/testServer';
import type { TestUser } from '../../../../../test/support/testUser';
import { deleteWorkout, saveWorkout } from '../../../../../test/support/workouts';

const server = await startTestServer();
afterAll(server.close);

async function listPages(
  user: TestUser,
  afterRevision = 0,
  cursor?: string,
): Promise<WorkoutChangePage[]> {
  const query = { afterRevision, cursor };
  const page = await user.callRoute(changeFeedRoutes.listWorkoutChanges, { query });
  return page.nextCursor
    ? [page, ...(await listPages(user, afterRevision, page.nextCursor))]
    : [page];
}

test('the feed lists finished and deleted workouts, latest change first, and no active one', async () => {
  const user = await server.createUser();
  const first = await saveWorkout(user, buildWorkout());
  const second = await saveWorkout(user, buildWorkout());
  await saveWorkout(user, buildWorkout({ status: 'active' }));
  const [page] = await listPages(user);
  expect(page?.items).toEqual([second, first]);

  await deleteWorkout(user, first.id);
  expect(await listPages(user, page?.revision)).toMatchObject([
    { items: [{ id: first.id, isDeleted: true }], remainingCount: 0 },
  ]);
});

test('an import batch is paged within its revision, and its undo leaves a tombstone per workout', async () => {
  const user = await server.createUser();
  const { id: importId } = await importHistory(user, buildStrongCsv({ workoutCount: 130 }));
  const pages = await listPages(user);
  expect(pages.map(({ remainingCount }) => remainingCount)).toEqual([30, 0]);
  const importedIds = new Set(pages.flatMap(({ items }) => items.map(({ id }) => id)));
  expect(importedIds.size).toBe(130);

  await user.callRoute(importRoutes.undoImport, { params: { importId } });
  const laterPages = await listPages(user, pages[0]?.revision);
  const tombstones = laterPages.flatMap(({ items }) => items).filter(isTombstone);
  expect(new Set(tombstones.map(({ id }) => id))).toEqual(importedIds);
  expect(laterPages[0]?.imports).toMatchObject([{ id: importId, isUndone: true }]);
});

test('a download ends although a workout of a later page changed after the first', async () => {
  const user = await server.createUser();
  await importHistory(user, buildStrongCsv({ workoutCount: 130 }));
  const [firstPage, secondPage] = await listPages(user);
  await deleteWorkout(user, secondPage!.items[0]!.id);
  expect(await listPages(user, 0, firstPage!.nextCursor!)).toMatchObject([
    { items: secondPage!.items.slice(1), remainingCount: 0, nextCursor: null },
  ]);
});

test('a page of large workouts ends once it reaches MAX_PAGE_BYTES', async () => {
  const user = await server.createUser();
  const buildLargeBlock = () =>
    buildBlock('bench-press', [{}], { note: '力'.repeat(MAX_NOTE_LENGTH) });
  const buildLargeWorkout = () =>
    buildWorkout({ blocks: Array.from({ length: MAX_BLOCKS_PER_WORKOUT }, buildLargeBlock) });
  const pageSize = Math.ceil(
    MAX_PAGE_BYTES / Buffer.byteLength(JSON.stringify(buildLargeWorkout())),
  );
  for (let index = 0; index < pageSize + 1; index += 1)
    await saveWorkout(user, buildLargeWorkout());
  expect((await listPages(user)).map(({ items }) => items.length)).toEqual([pageSize, 1]);
});

test('the card feed lists each card that changed after a revision', async () => {
  const user = await server.createUser();
  const first = await saveWorkout(user, buildWorkout());
  const second = await saveWorkout(user, buildWorkout());
  const listCards = (afterRevision: number) =>
    user.callRoute(changeFeedRoutes.listCardChanges, { query: { afterRevision } });
  await postCard(user, first.id);
  await deleteCard(user, first.id);
  const page = await listCards(0);
  expect(page.items).toMatchObject([{ id: first.id, status: 'deleted' }]);

  const card = await postCard(user, second.id, { caption: 'Heavy' });
  expect((await listCards(page.revision)).items).toEqual([card]);
});

test('a new revision of an active workout is a heap-only update', async () => {
  const user = await server.createUser();
  const { id } = await saveWorkout(user, buildWorkout({ status: 'active' }));
  const connection = await server.services.pool.connect();
  const countHeapOnlyUpdates = async (): Promise<number> =>
    (
      await connection.query(
        "SELECT pg_stat_get_xact_tuples_hot_updated('workouts'::regclass) AS count",
      )
    ).rows[0].count;
  // Leaves room on the page, without which no update is heap-only.
  await connection.query('ALTER TABLE workouts SET (fillfactor = 50)');
  await connection.query('VACUUM FULL workouts');
  await connection.query('BEGIN');
  const previousCount = await countHeapOnlyUpdates();
  await connection.query(
    "UPDATE workouts SET revision = revision + 1, blocks = '[]', last_activity_at = now() WHERE id = $1",
    [id],
  );
  const updateCount = (await countHeapOnlyUpdates()) - previousCount;
  await connection.query('ROLLBACK');
  connection.release();
  expect(updateCount).toBe(1);
});
