import {
  changeFeedRoutes,
  type ChangePage,
  type ChangeQuery,
} from '@rackmates/core/models/changeFeeds';
import { hasUnknownValue } from '@rackmates/core/models/unknownValues';
import { isTombstone } from '@rackmates/core/rules/tombstones';
import type { ApiClient } from '../apiClient';
import { APP_VERSION } from '../appVersion';
import type { HistoryOperation, HistoryReplica } from './historyReplica';
import { storeEntities, type HistoryContext } from './historyWriter';
import { removeProvisionalRecords } from './indexing/recordIndex';
import type { EntitiesByKind, FeedRow, HistoryKind } from './schema';
import { replaceRows } from './statements';

type FetchPage = (
  apiClient: ApiClient,
  query: ChangeQuery,
  epoch: string,
) => Promise<
  ChangePage<unknown> & { storeItems: HistoryOperation<boolean>; deletedWorkoutIds?: string[] }
>;

function storeCopies<Kind extends HistoryKind>(
  context: HistoryContext,
  kind: Kind,
  entities: readonly EntitiesByKind[Kind][],
  epoch: string,
): Promise<boolean> {
  return storeEntities(context, kind, {
    serverCopies: entities.map((entity) => ({ entity, epoch })),
  });
}

const PAGE_FETCHERS = {
  async workout({ callRoute }, query, epoch) {
    const page = await callRoute(changeFeedRoutes.listWorkoutChanges, { query });
    // An import changes once, when it is undone.
    const imports = page.imports.map((state) => ({ ...state, revision: Number(state.isUndone) }));
    const isFirstDownloadComplete = query.afterRevision === 0 && !page.nextCursor;
    return {
      ...page,
      deletedWorkoutIds: page.items.flatMap((item) =>
        isTombstone(item) && !item.importId ? item.id : [],
      ),
      async storeItems(context) {
        await storeCopies(context, 'import', imports, epoch);
        const hasChanges = await storeCopies(context, 'workout', page.items, epoch);
        if (isFirstDownloadComplete) await removeProvisionalRecords(context.database);
        return hasChanges || isFirstDownloadComplete;
      },
    };
  },
  async card({ callRoute }, query, epoch) {
    const page = await callRoute(changeFeedRoutes.listCardChanges, { query });
    return { ...page, storeItems: (context) => storeCopies(context, 'card', page.items, epoch) };
  },
  async measurement({ callRoute }, query, epoch) {
    const page = await callRoute(changeFeedRoutes.listMeasurementChanges, { query });
    return {
      ...page,
      storeItems: (context) => storeCopies(context, 'measurement', page.items, epoch),
    };
  },
} satisfies Partial<Record<HistoryKind, FetchPage>>;

type FeedKind = keyof typeof PAGE_FETCHERS;
export const FEED_KINDS = Object.keys(PAGE_FETCHERS) as FeedKind[];

/** A feed starts again in each epoch, and after an update of an app that skipped one of its items. */
export async function readFeed(
  { database }: HistoryContext,
  kind: FeedKind,
  epoch: string,
): Promise<FeedRow> {
  const row = await database
    .selectFrom('feeds')
    .selectAll()
    .where((builder) => builder.and({ kind, epoch }))
    .executeTakeFirst();
  if (row && (row.skippedByVersion ?? APP_VERSION) === APP_VERSION) return row;
  return {
    kind,
    epoch,
    revision: null,
    skippedByVersion: null,
    cursor: null,
    targetRevision: null,
    downloadedCount: 0,
    remainingCount: 0,
  };
}

function advanceFeed(feed: FeedRow, page: ChangePage<unknown>): FeedRow {
  const { nextCursor: cursor, remainingCount } = page;
  const skippedByVersion = hasUnknownValue(page, 'items') ? APP_VERSION : feed.skippedByVersion;
  const targetRevision = feed.targetRevision ?? page.revision;
  const downloadedCount = feed.downloadedCount + page.items.length;
  return cursor
    ? { ...feed, skippedByVersion, cursor, remainingCount, targetRevision, downloadedCount }
    : {
        ...feed,
        skippedByVersion,
        cursor,
        remainingCount,
        targetRevision: null,
        downloadedCount: 0,
        revision: targetRevision,
      };
}

/** Stores the next page together with the position after it, and resolves whether more follow. */
export async function downloadPage(
  replica: HistoryReplica,
  apiClient: ApiClient,
  kind: FeedKind,
  epoch: string,
  reportDeletion: (workoutId: string) => void,
): Promise<boolean> {
  const feed = await replica.runRead((context) => readFeed(context, kind, epoch));
  const query = { afterRevision: feed.revision ?? 0, cursor: feed.cursor ?? undefined };
  const fetchersByKind: Record<FeedKind, FetchPage> = PAGE_FETCHERS;
  const page = await fetchersByKind[kind](apiClient, query, epoch);
  const nextFeed = advanceFeed(feed, page);
  if (feed.revision !== null) page.deletedWorkoutIds?.forEach((id) => reportDeletion(id));
  await replica.runWrite(async (context) => {
    const { revision, cursor } = await readFeed(context, kind, epoch);
    // The database was emptied during the request, which also started another download.
    if (revision !== feed.revision || cursor !== feed.cursor) return false;
    await replaceRows(context.database, 'feeds', [nextFeed]);
    return page.storeItems(context);
  });
  return nextFeed.cursor !== null || nextFeed.revision !== page.revision;
}
