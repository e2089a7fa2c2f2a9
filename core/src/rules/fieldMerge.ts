import type { PlatePairs } from '../models/gyms';
import { idSchema, type Edited } from '../models/primitives';
import { indexById, isEqualJson, reuseIfEqual } from './structure';
import { deriveId } from './ticks';
import { getNextUpdatedAt } from './timestamps';

/**
 * Merges splits, cards, custom exercises and exercise preferences field by field. A list whose
 * elements have UUIDs is merged per element. Its paths are `days` for the order, `days/<id>` for the
 * presence of an element, and `days/<id>/name` for a field. So are the lists in `KEYED_LISTS`, with
 * a key in place of the id. Any other value is replaced as a whole.
 */

type Fields = Record<string, unknown>;
type Element = Fields & { id: string };

export interface Versioned {
  updatedAt: number;
  revision: number;
}

/** One accepted edit, which the server keeps to tell a stale value in a later copy from a changed one. */
export interface FieldChange {
  path: string;
  /** The revision that the edit replaced. A copy at or below it has not seen the edit. */
  baseRevision: number;
  editedAt: number;
  /** The server's time. Absent for a value of a lost base, of which the time of the edit is unknown. */
  receivedAt?: number;
  /** As `hashTexts` returns it. */
  previousValue?: unknown;
}

/** Returns whether `path` takes the incoming value. */
type ChooseIncoming = (path: string, storedValue: unknown, incomingValue: unknown) => boolean;

const VERSION_FIELDS = ['id', 'updatedAt', 'revision', 'editTimes', 'baseUpdatedAt', 'isBaseLost'];

/** By field name, the key of an element of each list that has no ids. */
const KEYED_LISTS = new Map<string, (element: unknown) => string>([
  ['barWeights', String],
  ['dumbbellWeights', String],
  ['equipment', String],
  ['plates', (plate) => String((plate as PlatePairs).weight)],
]);

function isElementList(value: unknown): value is Element[] {
  return (
    Array.isArray(value) &&
    value.every((element: Partial<Element> | null) => idSchema.safeParse(element?.id).success)
  );
}

const isElementPath = (path: string): boolean => idSchema.safeParse(path.split('/').at(-1)).success;

/** Returns `ids` with each other id inserted after the one that precedes it in `otherIds`. */
function interleaveIds(ids: readonly string[], otherIds: readonly string[]): string[] {
  const mergedIds = [...ids];
  let index = 0;
  for (const id of otherIds) {
    if (!mergedIds.includes(id)) mergedIds.splice(index, 0, id);
    index = mergedIds.indexOf(id) + 1;
  }
  return mergedIds;
}

function mergeElements(
  path: string,
  stored: Element[],
  incoming: Element[],
  chooseIncoming: ChooseIncoming,
): Element[] {
  const [storedById, incomingById] = [indexById(stored), indexById(incoming)];
  const [storedIds, incomingIds] = [[...storedById.keys()], [...incomingById.keys()]];
  const ids = chooseIncoming(path, { order: storedIds }, { order: incomingIds })
    ? interleaveIds(incomingIds, storedIds)
    : interleaveIds(storedIds, incomingIds);
  return ids.flatMap((id) => {
    const [storedElement, element] = [storedById.get(id), incomingById.get(id)];
    const isIncoming = chooseIncoming(`${path}/${id}`, storedById.has(id), incomingById.has(id));
    if (!storedElement || !element) return (isIncoming ? element : storedElement) ?? [];
    return mergeObjects(`${path}/${id}/`, storedElement, element, chooseIncoming);
  });
}

/** Each element is one value at `path/<key>`, which is `null` where the list lacks it. */
function mergeKeyedList(
  path: string,
  lists: [stored: unknown[], incoming: unknown[]],
  getKey: (element: unknown) => string,
  chooseIncoming: ChooseIncoming,
): unknown[] {
  const indexByKey = (list: unknown[]) =>
    new Map(list.map((element) => [getKey(element), element]));
  const [stored, incoming] = [indexByKey(lists[0]), indexByKey(lists[1])];
  return interleaveIds([...stored.keys()], [...incoming.keys()]).flatMap((key) => {
    const [storedElement = null, element = null] = [stored.get(key), incoming.get(key)];
    return (
      (chooseIncoming(`${path}/${key}`, storedElement, element) ? element : storedElement) ?? []
    );
  });
}

/** A field that `incoming` omits is unchanged. */
function mergeObjects<Value extends object>(
  pathPrefix: string,
  stored: Value,
  incoming: Value,
  chooseIncoming: ChooseIncoming,
): Value {
  const merged = { ...stored } as Fields;
  for (const [field, value] of Object.entries(incoming as Fields)) {
    if (value === undefined || VERSION_FIELDS.includes(field)) continue;
    const [path, storedValue] = [pathPrefix + field, merged[field]];
    // An absent list is empty, so that two devices can each add its first element.
    const storedList = storedValue ?? [];
    const isList = isElementList(storedList) && isElementList(value);
    const getKey = KEYED_LISTS.get(field);
    if (getKey && Array.isArray(storedList) && Array.isArray(value)) {
      merged[field] = mergeKeyedList(path, [storedList, value], getKey, chooseIncoming);
    } else if (isList && storedList.length + value.length > 0) {
      merged[field] = mergeElements(path, storedList, value, chooseIncoming);
    } else if (chooseIncoming(path, storedValue ?? null, value)) {
      merged[field] = value;
    }
  }
  return reuseIfEqual(stored, merged as Value);
}

function isOrder(value: unknown): value is { order: string[] } {
  return Array.isArray((value as Fields | null | undefined)?.order);
}

/** Two orders are equal when the elements that both have are in the same sequence. */
function isEqualValue(left: unknown, right: unknown): boolean {
  if (!isOrder(left) || !isOrder(right)) return isEqualJson(left, right);
  return isEqualJson(
    left.order.filter((id) => right.order.includes(id)),
    right.order.filter((id) => left.order.includes(id)),
  );
}

/** The log only compares values, so it keeps no text that its author replaced. Ids stay readable. */
function hashTexts(value: unknown): unknown {
  return JSON.parse(JSON.stringify(value), (_, part: unknown) =>
    typeof part === 'string' && !idSchema.safeParse(part).success ? deriveId(part) : part,
  );
}

/** Returns the time of the latest edit inside each element or list, by its path. */
function indexInnerEditTimes(edits: readonly (readonly [string, number])[]): Map<string, number> {
  const timesByPath = new Map<string, number>();
  for (const [path, editedAt] of edits) {
    for (const { index } of path.matchAll(/\//g)) {
      const parentPath = path.slice(0, index);
      timesByPath.set(parentPath, Math.max(editedAt, timesByPath.get(parentPath) ?? 0));
    }
  }
  return timesByPath;
}

/** Returns the `editTimes` of `previous`, with `editedAt` for each path that `next` changes. */
export function recordEdits(
  previous: Edited<object>,
  next: object,
  editedAt: number,
): Record<string, number> {
  const editTimes = { ...previous.editTimes };
  mergeObjects<object>('', previous, next, (path, previousValue, value) => {
    if (!isEqualValue(previousValue, value)) editTimes[path] = editedAt;
    return false;
  });
  return editTimes;
}

export function omitEditState<Entity>(copy: Edited<Entity>): Entity {
  const { editTimes: _, baseUpdatedAt: _time, isBaseLost: _isLost, ...entity } = copy;
  return entity as Entity;
}

/** Returns `base` with the values that `edited` has at the paths of `editTimes`. */
export function applyEdits<Value extends object>(
  base: Value,
  edited: Value,
  editTimes: Record<string, number>,
): Value {
  return mergeObjects('', base, edited, (path) => path in editTimes);
}

/** A restored database issues its revisions again, but no copy includes an edit that is later than it. */
function getBaseRevision(revision: number, updatedAt: number, log: readonly FieldChange[]): number {
  const laterChange = log.find(({ editedAt }) => editedAt > updatedAt);
  return Math.min(revision, laterChange?.baseRevision ?? Infinity);
}

/**
 * Applies what `copy` changed, and the later edit where two devices changed one field. The changes
 * are those in its `editTimes`, or else its differences from the version at its `revision`. A copy
 * with neither replaces an older stored version as a whole. An edit inside an element overrides an
 * earlier removal of it. A lost base returns too, but over no edit that arrived after it. Unchanged
 * results keep their identity.
 */
export function mergeFields<Entity extends Versioned>(
  stored: Entity,
  log: FieldChange[],
  copy: Edited<Entity>,
  now: number,
): { entity: Entity; log: FieldChange[] } {
  const { editTimes, updatedAt } = copy;
  const isBaseLost = copy.isBaseLost === true && copy.revision > 0;
  const inferredTime = isBaseLost ? (copy.baseUpdatedAt ?? updatedAt) : updatedAt;
  const revision =
    copy.revision > 0 ? getBaseRevision(copy.revision, inferredTime, log) : stored.revision;
  if (!editTimes && !isBaseLost && revision >= stored.revision && updatedAt <= stored.updatedAt) {
    return { entity: stored, log };
  }
  const indexByPath = (changes: FieldChange[]): Map<string, FieldChange> =>
    new Map(changes.map((change) => [change.path, change]));
  const latestChanges = indexByPath(log);
  const firstUnseenChanges = indexByPath(
    log.filter(({ baseRevision }) => baseRevision >= revision).reverse(),
  );
  const isBaseKnown = revision >= (log[0]?.baseRevision ?? stored.revision);

  function inferEditTime(path: string, storedValue: unknown, value: unknown): number | undefined {
    if (editTimes && !isBaseLost) return;
    if (isBaseLost && (latestChanges.get(path)?.receivedAt ?? 0) > inferredTime) return;
    const unseenChange = firstUnseenChanges.get(path);
    const isUnchanged = unseenChange
      ? isEqualValue(unseenChange.previousValue, hashTexts(value))
      : isEqualValue(storedValue, value);
    if (isUnchanged) return;
    if (isBaseKnown) return inferredTime;
    // The log does not reach back to the copy, which may never have had an element that it lacks.
    const isRemoval = value === false && isElementPath(path);
    return isRemoval || (value !== true && inferredTime <= stored.updatedAt)
      ? undefined
      : inferredTime;
  }

  const copyInnerTimes = indexInnerEditTimes(Object.entries(editTimes ?? {}));
  const storedInnerTimes = indexInnerEditTimes(log.map(({ path, editedAt }) => [path, editedAt]));
  const changes: FieldChange[] = [];
  const acceptEdit: ChooseIncoming = (path, previousValue, value) => {
    const editTime = editTimes?.[path] ?? inferEditTime(path, previousValue, value);
    const innerEditTime = value === true && !previousValue ? copyInnerTimes.get(path) : undefined;
    const editedAt = Math.min(Math.max(editTime ?? 0, innerEditTime ?? 0), updatedAt);
    if (editedAt <= (latestChanges.get(path)?.editedAt ?? 0)) return false;
    if (value === false && editedAt < (storedInnerTimes.get(path) ?? 0)) return false;
    const change = {
      path,
      previousValue: hashTexts(previousValue),
      editedAt,
      receivedAt: isBaseLost && editTimes?.[path] === undefined ? undefined : now,
      baseRevision: stored.revision,
    };
    changes.push(change);
    latestChanges.set(path, change);
    return true;
  };
  const merged = mergeObjects<Entity>('', stored, copy, acceptEdit);
  // The removal of an element can overtake the request that adds it.
  for (const path of Object.keys(editTimes ?? {}).filter(isElementPath)) {
    acceptEdit(path, false, false);
  }
  return {
    // A version is identified by its `updatedAt`, so that rises even when an older edit arrives.
    entity:
      merged === stored && updatedAt <= stored.updatedAt
        ? stored
        : { ...merged, updatedAt: getNextUpdatedAt(stored.updatedAt, updatedAt) },
    log: changes.length > 0 ? [...log, ...changes] : log,
  };
}
