/** Events and responses can overtake each other, so the server's revision decides between two copies. */
export function selectLatestRevision<Value extends { revision: number }>(
  stored: Value | undefined,
  received: Value,
): Value {
  return stored && stored.revision > received.revision ? stored : received;
}
