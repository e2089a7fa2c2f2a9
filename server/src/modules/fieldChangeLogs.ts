import type { Edited } from '@rackmates/core/models/primitives';
import { mergeFields, type FieldChange, type Versioned } from '@rackmates/core/rules/fieldMerge';
import type { Database } from '../infrastructure/database/database';

/** The caller holds the lock of `userId`. */
export interface LogKey {
  userId: string;
  entityKind: 'split' | 'card' | 'customExercise' | 'exercisePreference';
  entityId: string;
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
): Promise<Entity> {
  const { editTimes: _, ...fields } = copy;
  const storedLog = stored ? await listFieldChanges(database, key) : [];
  const { entity, log } = mergeFields(
    stored ?? ({ ...fields, revision: 0 } as Entity),
    storedLog,
    copy,
  );
  if (log !== storedLog) {
    const changes = JSON.stringify(log);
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
