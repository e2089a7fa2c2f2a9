/** Yields the text of one JSON array of all items, with a chunk per batch and a line per item. */
export async function* generateJsonArray(
  batches: AsyncIterable<readonly unknown[]>,
  serializeItem: (item: unknown) => string = JSON.stringify,
): AsyncGenerator<string> {
  let separator = '\n';
  yield '[';
  for await (const batch of batches) {
    if (batch.length === 0) continue;
    yield separator + batch.map((item) => serializeItem(item)).join(',\n');
    separator = ',\n';
  }
  yield ']';
}
