import { randomUUID } from 'node:crypto';
import { changeFeedRoutes } from '@rackmates/core/models/changeFeeds';
import { exportRoutes } from '@rackmates/core/models/exports';
import type { Page } from '@rackmates/core/models/pages';
import { DAY_MS } from '@rackmates/core/rules/calendar';
import { afterAll, expect, test } from 'vitest';
import { buildLargeWorkout, LARGEST_NOTE } from '../factories/largeWorkouts';
import { TEST_START_TIME } from '../factories/time';
import { buildWorkout } from '../factories/workouts';
import { getBootstrap } from '../support/accounts';
import { createCrew } from '../support/crews';
import { listMessages } from '../support/messages';
import { startTestServer } from '../support/testServer';
import { saveWorkout } from '../support/workouts';

const server = await startTestServer();
afterAll(server.close);

const user = await server.createUser();
const getStart = (dayCount: number): number => TEST_START_TIME - dayCount * DAY_MS;
const listIds = (items: readonly { id?: unknown }[]) => items.map(({ id }) => id);
const finished = [1, 2, 3, 4].map((dayCount) =>
  buildLargeWorkout({ startedAt: getStart(dayCount) }),
);
const active = [5, 6, 7].map((dayCount) =>
  buildWorkout({ status: 'active', startedAt: getStart(dayCount) }),
);
for (const workout of [...finished, ...active]) await saveWorkout(user, workout);

const { id: threadId } = await createCrew(user, []);
const messageIds = Array.from({ length: 105 }, () => randomUUID());
for (const id of messageIds) {
  server.clock.advanceTime(1);
  await server.services.messages.sendMessage(user.id, { id, threadId, body: LARGEST_NOTE });
}

async function listPages(fetchPage: (cursor?: string) => Promise<Page<object>>, cursor?: string) {
  const { items, nextCursor } = await fetchPage(cursor);
  return [listIds(items), ...(nextCursor ? await listPages(fetchPage, nextCursor) : [])];
}

test('the bootstrap keeps the active workouts, and as many of the newest as fit', async () => {
  const { workouts } = (await getBootstrap(user)).training.history;
  expect(listIds(workouts)).toEqual(listIds([...finished.slice(0, 3), ...active]));
});

test.each([
  [undefined, finished],
  ['asc', finished.toReversed()],
] as const)('workouts of 900 kB are exported one a page with order %s', async (order, expected) => {
  const pages = await listPages((cursor) =>
    user.callRoute(exportRoutes.exportWorkouts, { query: { cursor, order } }),
  );
  expect(pages).toEqual(expected.map(({ id }) => [id]));
});

test('the change feed returns workouts of 900 kB one a page', async () => {
  const pages = await listPages((cursor) =>
    user.callRoute(changeFeedRoutes.listWorkoutChanges, { query: { cursor, afterRevision: 0 } }),
  );
  expect(pages).toEqual(finished.toReversed().map(({ id }) => [id]));
});

test('messages of 8 kB shorten chat and export pages, and none is skipped', async () => {
  const [thread] = (await getBootstrap(user)).chat.threads;
  expect(listIds(thread.messages)).toEqual(messageIds.slice(-7));
  expect(listIds(await listMessages(user, threadId))).toEqual(messageIds);
  const pages = await listPages((cursor) =>
    user.callRoute(exportRoutes.exportMessages, { query: { cursor } }),
  );
  expect(pages).toEqual([messageIds.slice(0, 100), messageIds.slice(100)]);
});

test('the account export is streamed, and holds each row of several batches once', async () => {
  const response = await fetch(server.url + exportRoutes.exportAccount.path, {
    headers: { authorization: `Bearer ${user.token}` },
  });
  expect(response.headers.get('transfer-encoding')).toBe('chunked');
  const { sections } = exportRoutes.exportAccount.response.parse(await response.json());
  expect(listIds(sections.activeWorkouts)).toEqual(listIds(active).sort());
  expect(sections.splits).toEqual([]);
});
