import { cardStateSchema } from '@rackmates/core/models/cards';
import { parseTolerantly } from '@rackmates/core/models/tolerantParsing';
import { isTombstone } from '@rackmates/core/rules/tombstones';
import { mentionsUnknownValues, restoreUnknownValues } from '@rackmates/core/models/unknownValues';
import { workoutSchema } from '@rackmates/core/models/workouts';
import { replaceEqualDeep } from '@tanstack/react-query';
import { sql, type RawBuilder } from 'kysely';
import type { Revisioned } from '../outbox/replica';
import type { EntitiesByKind, EntityRow, HistoryDatabase, HistoryKind } from './schema';
import { buildValueList, replaceRows } from './statements';

export interface ServerCopy<Entity> {
  entity: Entity;
  epoch: string;
  /** The server merged the device's version into it. */
  isAcknowledgement?: boolean;
}

/** Returns an entity as it will be once the outbox has sent its change. */
export type ApplyPendingChange<Entity> = (synced: Entity | undefined) => Entity | undefined;

export interface EntityWrites<Entity> {
  serverCopies: readonly ServerCopy<Entity>[];
  /** Every unacknowledged change of the kind, by id. Without it, the stored ones stay. */
  pendingChanges?: ReadonlyMap<string, ApplyPendingChange<Entity>>;
}

/** Returns what to store for a server copy that replaces `previous`. */
export type ExtendCopy<Entity> = (copy: Entity, previous: Entity | undefined) => Entity;

export interface VisibleChange<Entity> {
  previous: Entity | undefined;
  current: Entity | undefined;
}

function parseEntity(json: string | null): unknown {
  if (!json) return undefined;
  const entity: unknown = JSON.parse(json);
  if (!mentionsUnknownValues(json)) return entity;
  // An updated app may know the values that an older one could only keep.
  const schema = workoutSchema.or(cardStateSchema);
  return parseTolerantly(schema, restoreUnknownValues(entity))?.value ?? entity;
}

function hasEqualContent(left: Revisioned | undefined, right: Revisioned | undefined): boolean {
  if (!left || !right) return left === right;
  if (isTombstone(left)) return isTombstone(right);
  return replaceEqualDeep(left, { ...right, revision: left.revision }) === left;
}

/** A version from another epoch may be the only one left, so it stays until the server has it too. */
function shouldReplace(row: EntityRow, copy: ServerCopy<Revisioned>): boolean {
  const { entity, epoch, isAcknowledgement = false } = copy;
  if (row.synced === null) return true;
  if (row.epoch === epoch) return entity.revision > row.revision;
  return isAcknowledgement || hasEqualContent(parseEntity(row.synced) as Revisioned, entity);
}

/** Returns the changes to what the user sees. */
export async function writeEntities<Kind extends HistoryKind>(
  database: HistoryDatabase,
  kind: Kind,
  { serverCopies, pendingChanges }: EntityWrites<EntitiesByKind[Kind]>,
  extendCopy?: ExtendCopy<EntitiesByKind[Kind]>,
): Promise<VisibleChange<EntitiesByKind[Kind]>[]> {
  const parseVersion = parseEntity as (json: string | null) => EntitiesByKind[Kind] | undefined;
  const ofKind = database.selectFrom('entities').where('kind', '=', kind);
  const pendingRows = pendingChanges
    ? await ofKind.select('id').where('pending', 'is not', null).execute()
    : [];
  const ids = new Set([
    ...serverCopies.map(({ entity }) => entity.id),
    ...pendingRows.map(({ id }) => id),
    ...(pendingChanges?.keys() ?? []),
  ]);
  if (ids.size === 0) return [];
  const storedRows = await ofKind.selectAll().where('id', 'in', buildValueList(ids)).execute();

  const rowChanges = [...ids].flatMap((id) => {
    const emptyRow = { kind, id, epoch: '', revision: 0, pending: null, synced: null };
    const storedRow = storedRows.find((row) => row.id === id) ?? emptyRow;
    const row: EntityRow = { ...storedRow };
    for (const copy of serverCopies) {
      if (copy.entity.id !== id || !shouldReplace(row, copy)) continue;
      row.epoch = copy.epoch;
      row.revision = copy.entity.revision;
      row.synced = JSON.stringify(
        extendCopy?.(copy.entity, parseVersion(row.synced)) ?? copy.entity,
      );
    }
    if (pendingChanges) {
      const pending = pendingChanges.get(id)?.(parseVersion(row.synced));
      row.pending = pending ? JSON.stringify(pending) : null;
    }
    return replaceEqualDeep(storedRow, row) === storedRow ? [] : { storedRow, row };
  });
  await replaceRows(
    database,
    'entities',
    rowChanges.map(({ row }) => row),
  );
  return rowChanges
    .map(({ storedRow, row }) => ({
      previous: parseVersion(storedRow.pending ?? storedRow.synced),
      current: parseVersion(row.pending ?? row.synced),
    }))
    .filter(({ previous, current }) => !hasEqualContent(previous, current));
}

async function listVersions<Kind extends HistoryKind>(
  database: HistoryDatabase,
  kind: Kind,
  ids: readonly string[],
  json: RawBuilder<string | null>,
): Promise<EntitiesByKind[Kind][]> {
  const rows = await database
    .selectFrom('entities')
    .select(['id', json.as('json')])
    .where('kind', '=', kind)
    .where('id', 'in', buildValueList(ids))
    .execute();
  const jsonById = new Map(rows.map((row) => [row.id, row.json]));
  return ids.flatMap((id) => parseEntity(jsonById.get(id) ?? null) ?? []) as EntitiesByKind[Kind][];
}

/** Returns the stored ones among `ids`, in that order. */
type ListEntities = <Kind extends HistoryKind>(
  database: HistoryDatabase,
  kind: Kind,
  ids: readonly string[],
) => Promise<EntitiesByKind[Kind][]>;

/** Returns the versions that the user sees. */
export const listEntities: ListEntities = (...input) =>
  listVersions(...input, sql`coalesce(pending, synced)`);

export const listSyncedEntities: ListEntities = (...input) => listVersions(...input, sql`synced`);

/** Returns the entities whose version the server database of `epoch` has not confirmed, oldest first. */
export async function listUnconfirmedIds(
  database: HistoryDatabase,
  epoch: string,
  kind?: HistoryKind,
): Promise<string[]> {
  // Unlike an inequality, two ranges use the index.
  const selectRange = (operator: '<' | '>') =>
    database
      .selectFrom('entities')
      .leftJoin('workouts', 'workoutId', 'id')
      .select(['kind', 'id', 'startedAt'])
      .where('synced', 'is not', null)
      .where('epoch', operator, epoch);
  const rows = await selectRange('<').unionAll(selectRange('>')).orderBy('startedAt').execute();
  return rows.filter((row) => !kind || row.kind === kind).map(({ id }) => id);
}

export async function listSelfieIds(database: HistoryDatabase): Promise<string[]> {
  const rows = await database
    .selectFrom('entities')
    .select(sql<string | null>`json_extract(synced, '$.decoration.selfieMediaId')`.as('mediaId'))
    .where('kind', '=', 'card')
    .execute();
  return rows.flatMap(({ mediaId }) => mediaId ?? []);
}
