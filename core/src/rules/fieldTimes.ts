import { fieldTimesSchema } from '../models/workouts';

/**
 * A workout and each of its blocks record when each of their own fields changed, so that two devices
 * can change different ones. `others` is the time of every field that has no entry.
 */

type FieldTimes = Record<string, number>;

interface Version {
  updatedAt: number;
  fieldTimes?: FieldTimes;
}

/** Fields that are only valid together share one entry. */
const ENTRY_BY_FIELD = new Map([
  ['plan', 'exerciseId'],
  ['startedAt', 'status'],
  ['endedAt', 'status'],
  ['timeZone', 'status'],
  ['lastActivityAt', 'status'],
]);

const getEntryName = (field: string): string =>
  field in fieldTimesSchema.shape ? field : (ENTRY_BY_FIELD.get(field) ?? 'others');

const readTime = (times: FieldTimes, field: string): number =>
  times[getEntryName(field)] ?? times.others ?? 0;

/** A client that raised `updatedAt` without recording an entry may have changed any field. */
export function getFieldTimes({ updatedAt, fieldTimes }: Version): FieldTimes {
  const isCurrent = fieldTimes && Math.max(...Object.values(fieldTimes)) === updatedAt;
  return isCurrent ? fieldTimes : { others: updatedAt };
}

export function getFieldTime(version: Version, field: string): number {
  return readTime(getFieldTimes(version), field);
}

/** Returns the `fieldTimes` of the version that changes `fields` of `previous` at `updatedAt`. */
export function recordFieldTimes(
  previous: Version,
  fields: readonly string[],
  updatedAt: number,
): FieldTimes {
  const entries = fields.map((field) => [getEntryName(field), updatedAt] as const);
  return { ...getFieldTimes(previous), ...Object.fromEntries(entries) };
}

/**
 * Each field takes its later change. On a tie the newer version wins, and then `incoming`. A field
 * that one version omits keeps the other's value.
 */
export function mergeByFieldTimes<Value extends Version>(
  base: Value,
  incoming: Value,
  baseTimes: FieldTimes = getFieldTimes(base),
): Value {
  if (base === incoming) return incoming;
  const incomingTimes = getFieldTimes(incoming);
  const baseUpdatedAt = Math.max(0, ...Object.values(baseTimes));
  const isBaseLater = (field: string): boolean =>
    (readTime(baseTimes, field) - readTime(incomingTimes, field) ||
      baseUpdatedAt - incoming.updatedAt) > 0;
  const entryNames = Object.keys({ ...baseTimes, ...incomingTimes });
  const hasLaterField = isBaseLater('others') || entryNames.some(isBaseLater);
  const baseFields = hasLaterField
    ? Object.entries(base).filter(([field]) => isBaseLater(field))
    : [];
  const { fieldTimes: _, ...fields } = { ...base, ...incoming, ...Object.fromEntries(baseFields) };

  const getMergedTime = (field: string): number =>
    Math.max(readTime(baseTimes, field), readTime(incomingTimes, field));
  const others = getMergedTime('others');
  const entries = entryNames
    .map((field) => [field, getMergedTime(field)] as const)
    .filter(([, time]) => time !== others);
  return {
    ...fields,
    updatedAt: Math.max(baseUpdatedAt, incoming.updatedAt),
    ...(entries.length > 0 && { fieldTimes: { others, ...Object.fromEntries(entries) } }),
  } as Value;
}
