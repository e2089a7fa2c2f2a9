import type { WorkoutBlock } from '@rackmates/core/models/workouts';

/** A write to one fact, such as a set's weight. The fact ends with the one under `parentKey`. */
export interface Write {
  key: string;
  /** `null` deletes the fact, whatever is written later. */
  value: string | null;
  parentKey?: string;
  /** The write may not take effect: the app crashed before storing it, or the server may decline it. */
  isOptional?: boolean;
  /** A deleted workout that an unseen tick brings back has the fields of the ticking device. */
  allowsEarlierValues?: boolean;
}

function getRepsByLift(blocks: readonly WorkoutBlock[]): Map<string, string> {
  return new Map(
    blocks.flatMap(({ exerciseId, sets }) =>
      sets
        .filter(({ done }) => done)
        .map(({ weightKg, reps }) => [`lift ${exerciseId} ${weightKg}`, String(reps)] as const),
    ),
  );
}

/**
 * A done set leaves the log only through a device that had seen it done. A lift is therefore known
 * by its exercise and its unique weight, never by an id, and only an action that takes it off the
 * device's own screen deletes it.
 */
export function listLiftWrites(
  blocksBefore: readonly WorkoutBlock[],
  blocksAfter: readonly WorkoutBlock[],
): Write[] {
  const [before, after] = [getRepsByLift(blocksBefore), getRepsByLift(blocksAfter)];
  return [...new Set([...before.keys(), ...after.keys()])]
    .filter((key) => before.get(key) !== after.get(key))
    .map((key) => ({ key, value: after.get(key) ?? null }));
}

const isDeletion = ({ value }: Write) => value === null;

/** Compares the server with the writes, where the last one wins. It shares no code with the app. */
export function listViolations(
  writes: readonly Write[],
  serverValuesByKey: ReadonlyMap<string, string>,
): string[] {
  const writesByKey = new Map<string | undefined, Write[]>();
  for (const write of writes)
    writesByKey.set(write.key, [...(writesByKey.get(write.key) ?? []), write]);

  const listParentWrites = (key: string) =>
    writesByKey.get(writesByKey.get(key)?.[0]?.parentKey) ?? [];

  function listAllowedValues(key: string): (string | null)[] {
    const ownWrites = writesByKey.get(key) ?? [];
    const parentWrites = listParentWrites(key);
    const deletions = [...ownWrites, ...parentWrites].filter(isDeletion);
    if (deletions.some(({ isOptional }) => !isOptional)) return [null];
    const lastRequiredIndex = ownWrites.findLastIndex(({ isOptional }) => !isOptional);
    const mayBeAbsent = lastRequiredIndex < 0 || deletions.length > 0;
    const allowsEarlierValues = deletions.some((write) => write.allowsEarlierValues);
    const firstIndex = allowsEarlierValues ? 0 : Math.max(0, lastRequiredIndex);
    const values = ownWrites.slice(firstIndex).map(({ value }) => value);
    return mayBeAbsent ? [...values, null] : values;
  }

  const keys = new Set([...writes.map(({ key }) => key), ...serverValuesByKey.keys()]);
  return [...keys].flatMap((key) => {
    const value = serverValuesByKey.get(key) ?? null;
    const allowedValues = listAllowedValues(key);
    return allowedValues.includes(value)
      ? []
      : `${key} is ${value}, expected one of ${JSON.stringify(allowedValues)}; the parent's deletions: ${JSON.stringify(listParentWrites(key).filter(isDeletion))}`;
  });
}
