import type { RawInput } from './rawRequests';

/** No field accepts more characters or items. */
const OVERSIZED_LENGTH = 5001;
const MAX_TIMESTAMP = Date.UTC(9000, 0, 1);

/** A URL carries these values as ordinary text, which a free-text parameter accepts. */
const VALID_WHEN_URL_ENCODED = /surrogate|^\{/;

type ValueType = 'string' | 'number' | 'boolean' | 'null' | 'array' | 'object';
type MutateValue = (value: never) => unknown;

export interface Mutation {
  description: string;
  /** Otherwise the value may be valid, and only a server error fails the test. */
  isInvalid: boolean;
  mutateInput: (input: RawInput) => RawInput;
}

function createReplacements(...values: unknown[]): Record<string, MutateValue> {
  return Object.fromEntries(
    values.map((value) => [JSON.stringify(value) ?? 'missing', () => value]),
  );
}

const INVALID_MUTATORS: Record<ValueType, Record<string, MutateValue>> = {
  string: {
    NUL: (text) => `${text}\0`,
    'a lone high surrogate': (text) => `${text}\uD800`,
    'a lone low surrogate': (text) => `\uDC00${text}`,
    oversized: (text: string) => text.padEnd(OVERSIZED_LENGTH, 'a'),
    ...createReplacements({ length: 3 }),
  },
  number: createReplacements(1e308, -1e308, Number.MAX_SAFE_INTEGER, 'seven'),
  boolean: createReplacements('yes', 1),
  null: createReplacements('\0', '\uD800', 1e308, {}),
  array: {
    oversized: ([item]) => Array(OVERSIZED_LENGTH).fill(item),
    ...createReplacements([null], {}),
  },
  object: createReplacements(7, [[]]),
};

const BOUNDARY_MUTATORS: Record<ValueType, Record<string, MutateValue>> = {
  string: createReplacements(
    undefined,
    null,
    '',
    'constructor',
    '__proto__',
    `%_\\'"{},`,
    '1969-01-01',
    '8999-12-31',
    '2027-02-30',
    '00000000-0000-0000-0000-000000000000',
    '99999999999999_ffffffff-ffff-ffff-ffff-ffffffffffff',
  ),
  number: createReplacements(
    undefined,
    null,
    -1,
    0,
    Number.MIN_VALUE,
    0.5,
    100,
    1000,
    2 ** 31 - 1,
    2 ** 31,
    MAX_TIMESTAMP,
  ),
  boolean: { negated: (value) => !value, ...createReplacements(undefined) },
  null: createReplacements(
    undefined,
    0,
    10,
    2 ** 31,
    MAX_TIMESTAMP,
    'constructor',
    'ffffffff-ffff-ffff-ffff-ffffffffffff',
  ),
  array: { duplicated: (items: unknown[]) => [...items, ...items], ...createReplacements([]) },
  object: createReplacements(undefined, null, {}),
};

function getValueType(value: unknown): ValueType {
  if (value === null) return 'null';
  return Array.isArray(value) ? 'array' : (typeof value as ValueType);
}

function mutateAtPath(value, [key, ...remainingPath]: string[], mutateValue: MutateValue) {
  if (key === undefined) return mutateValue(value as never);
  const copy = Array.isArray(value) ? [...value] : { ...value };
  copy[key] = mutateAtPath(value[key], remainingPath, mutateValue);
  return copy;
}

function listValueMutations(value: unknown, path: string[]): Mutation[] {
  return [INVALID_MUTATORS, BOUNDARY_MUTATORS].flatMap((mutators) =>
    Object.entries(mutators[getValueType(value)]).map(([name, mutateValue]) => ({
      description: `${path.join('.')} = ${name}`,
      isInvalid:
        mutators === INVALID_MUTATORS &&
        !(path.join('.') === 'query.text' && VALID_WHEN_URL_ENCODED.test(name)),
      mutateInput: (input) => mutateAtPath(input, path, mutateValue),
    })),
  );
}

/** The first item of an array stands for all of them. */
function listChildMutations(parent: unknown, path: string[]): Mutation[] {
  if (typeof parent !== 'object' || parent === null) return [];
  return Object.entries(Array.isArray(parent) ? parent.slice(0, 1) : parent).flatMap(
    ([key, value]) => [
      ...listValueMutations(value, [...path, key]),
      ...listChildMutations(value, [...path, key]),
    ],
  );
}

/** Returns mutations that each change one value of a valid input, the invalid ones first. */
export function listMutations({ params, query, body }: RawInput): Mutation[] {
  return [
    ...listChildMutations(params, ['params']),
    ...listChildMutations(query, ['query']),
    ...listChildMutations(body, ['body']),
    ...(body ? listValueMutations(body, ['body']) : []),
  ].sort((left, right) => Number(right.isInvalid) - Number(left.isInvalid));
}
