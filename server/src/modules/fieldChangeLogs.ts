import {
  mapPersonalEntityKinds,
  type PersonalEntityKind,
} from '@rackmates/core/models/personalEntityKinds';
import type { Edited } from '@rackmates/core/models/primitives';
import {
  mergeFields,
  omitEditState,
  type FieldChange,
  type Versioned,
} from '@rackmates/core/rules/fieldMerge';
import type { Database } from '../infrastructure/database/database';

/** The caller holds the lock of `userId`. */
export interface LogKey {
  userId: string;
  entityKind: 'split' | 'card' | 'customExercise' | 'exercisePreference' | PersonalEntityKind;
  entityId: string;
}

/** In characters of JSON. The log of a split holds about 1,000 edits. */
const MAX_LOG_LENGTH_BY_KIND: Record<LogKey['entityKind'], number> = {
  split: 200_000,
  card: 20_000,
  customExercise: 10_000,
  exercisePreference: 10_000,
  ...mapPersonalEntityKinds(() => 20_000),
};

/** Drops the oldest changes beyond `maxLength`. */
function truncateLog(changes: FieldChange[], maxLength: number): FieldChange[] {
  let remainingLength = JSON.stringify(changes).length;
  return changes.filter((change) => {
    const isKept = remainingLength <= maxLength;
    remainingLength -= JSON.stringify(change).length + 1;
    return isKept;
  });
}

export async function listFieldChanges(database: Database, key: LogKey): Promise<FieldChange[]> {
  const row = await database
    .selectFrom('fieldChangeLogs')
    .select('changes')
    .where((builder) => builder.and({ ...key }))
    .executeTakeFirst();
  return (row?.changes ?? []) as unknown as FieldChange[];
}

/** Logs the edits in `copy` and returns the entity to write, or `stored` itself when it is unchanged. */
export async function mergeLoggedCopy<Entity extends Versioned>(
  database: Database,
  key: LogKey,
  stored: Entity | undefined,
  copy: Edited<Entity>,
  now: number,
): Promise<Entity> {
  const storedLog = stored ? await listFieldChanges(database, key) : [];
  const { entity, log } = mergeFields(
    stored ?? { ...omitEditState(copy), revision: 0 },
    storedLog,
    copy,
    now,
  );
  if (log !== storedLog) {
    const changes = JSON.stringify(truncateLog(log, MAX_LOG_LENGTH_BY_KIND[key.entityKind]));
    await database
      .insertInto('fieldChangeLogs')
      .values({ ...key, changes })
      .onConflict((conflict) =>
        conflict.columns(['userId', 'entityKind', 'entityId']).doUpdateSet({ changes }),
      )
      .execute();
  }
  return entity;
}

/** The log holds earlier values, so it is deleted with its entity. */
export async function deleteFieldChanges(database: Database, key: LogKey): Promise<void> {
  await database
    .deleteFrom('fieldChangeLogs')
    .where((builder) => builder.and({ ...key }))
    .execute();
}
