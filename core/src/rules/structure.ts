function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

/** Compares JSON values. An `undefined` field equals an absent one, as it does once serialised. */
export function isEqualJson(left: unknown, right: unknown): boolean {
  if (left === right) return true;
  if (!isObject(left) || !isObject(right)) return false;
  // `for...in` is several times as slow on an array.
  if (Array.isArray(left) && Array.isArray(right))
    return (
      left.length === right.length && left.every((item, index) => isEqualJson(item, right[index]))
    );
  for (const key in left) if (!isEqualJson(left[key], right[key])) return false;
  for (const key in right) if (left[key] === undefined && right[key] !== undefined) return false;
  return true;
}

/** Returns `base` when it equals `candidate`, so that an unchanged value keeps its identity. */
export function reuseIfEqual<Value>(base: Value | undefined, candidate: Value): Value {
  return base !== undefined && isEqualJson(base, candidate) ? base : candidate;
}

export function indexById<Item extends { id: string }>(items: readonly Item[]): Map<string, Item> {
  return new Map(items.map((item) => [item.id, item]));
}

/** `flat` and `flatMap` are several times as slow, which matters on the path of a tick. */
export function concatLists<Item>(lists: readonly (readonly Item[])[]): Item[] {
  const items: Item[] = [];
  for (const list of lists) for (const item of list) items.push(item);
  return items;
}
