import type { Compilable, CompiledQuery } from 'kysely';
import type { Database } from './database';
import { hasSingleValue } from './expressions';

/** Stands for an argument, or for the one value of a list, while a query is built. */
class Placeholder {
  constructor(readonly readValue: (values: readonly unknown[]) => unknown) {}
}

function createPlaceholder(value: unknown, index: number): unknown {
  return hasSingleValue(value)
    ? [new Placeholder((values) => (values[index] as unknown[])[0])]
    : new Placeholder((values) => values[index]);
}

/**
 * Builds and compiles a query once, which otherwise costs as much as running it. `buildQuery` gets
 * placeholders, so it may only bind them, and a list only through `matchAnyValue`.
 */
export function precompileQuery<Values extends unknown[], Row>(
  buildQuery: (database: Database, ...values: Values) => Compilable<Row>,
): (database: Database, ...values: Values) => Promise<Row[]> {
  const queriesByVariant = new Map<string, CompiledQuery<Row>>();
  return async (database, ...values) => {
    const variant = values.map(hasSingleValue).join();
    const query =
      queriesByVariant.get(variant) ??
      buildQuery(database, ...(values.map(createPlaceholder) as Values)).compile();
    queriesByVariant.set(variant, query);
    const parameters = query.parameters.map((parameter) =>
      parameter instanceof Placeholder ? parameter.readValue(values) : parameter,
    );
    return (await database.executeQuery<Row>({ ...query, parameters })).rows;
  };
}
