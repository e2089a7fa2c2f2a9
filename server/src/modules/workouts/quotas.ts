import { ApiError } from '@rackmates/core/models/errors';
import { MAX_ACTIVE_WORKOUTS } from '@rackmates/core/models/limits';
import type { Workout } from '@rackmates/core/models/workouts';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../infrastructure/database/database';
import { matchAnyValue } from '../../infrastructure/database/expressions';
import { precompileQuery } from '../../infrastructure/database/precompiledQuery';

function measureContentBytes({ blocks = [], note = '' }: Partial<Workout> = {}): number {
  return Buffer.byteLength(JSON.stringify([blocks, note]));
}

const updateByteCount = (database: Database, userId: string, byteCount: RawBuilder<number>) =>
  database
    .updateTable('historyRevisions')
    .set({ chargedByteCount: byteCount })
    .where('userId', '=', userId)
    .returning('chargedByteCount');

const addByteCounts = precompileQuery((database, userId: string, workoutIds: string[]) =>
  updateByteCount(
    database,
    userId,
    sql`charged_byte_count + (SELECT sum(byte_count) FROM workouts WHERE id = ${matchAnyValue(workoutIds)})`,
  ),
);

/**
 * Adds the size of `workouts`, which are already written, to an upper bound, and measures the history
 * only when that bound passes `maxBytes`. A deletion therefore needs no accounting.
 */
async function chargeWorkoutBytes(
  database: Database,
  userId: string,
  workouts: readonly Workout[],
  maxBytes: number,
): Promise<number> {
  const [charged] = await addByteCounts(
    database,
    userId,
    workouts.map(({ id }) => id),
  );
  const chargedByteCount = charged?.chargedByteCount ?? Infinity;
  if (chargedByteCount <= maxBytes) return chargedByteCount;
  const measured = await updateByteCount(
    database,
    userId,
    sql`(SELECT sum(byte_count) FROM workouts WHERE user_id = ${userId})`,
  ).executeTakeFirstOrThrow();
  return measured.chargedByteCount ?? 0;
}

function createStorageError(maxBytes: number): ApiError {
  return new ApiError(
    'workout_storage_full',
    `A user's workouts can take at most ${maxBytes} bytes`,
  );
}

/** Call it under the user's lock, after inserting `workouts`. */
export async function assertImportQuota(
  database: Database,
  userId: string,
  workouts: readonly Workout[],
  maxBytes: number,
): Promise<void> {
  const byteCount = await chargeWorkoutBytes(database, userId, workouts, maxBytes);
  if (byteCount > maxBytes) throw createStorageError(maxBytes);
}

async function assertActiveWorkoutQuota(database: Database, userId: string): Promise<void> {
  const { activeCount } = await database
    .selectFrom('workouts')
    .select((builder) => builder.fn.countAll<number>().as('activeCount'))
    .where((builder) => builder.and({ userId, status: 'active' }))
    .executeTakeFirstOrThrow();
  if (activeCount > MAX_ACTIVE_WORKOUTS) {
    const message = `A user can have at most ${MAX_ACTIVE_WORKOUTS} active workouts`;
    throw new ApiError('active_workout_limit_reached', message);
  }
}

/**
 * Call it under the user's lock, after writing `current`. A workout that was already active can
 * always be continued and finished, and any workout can be shortened or deleted.
 */
export async function assertWorkoutQuotas(
  database: Database,
  userId: string,
  { previous, current }: { previous: Workout | undefined; current: Workout },
  maxBytes: number,
): Promise<void> {
  const byteCount = await chargeWorkoutBytes(database, userId, [current], maxBytes);
  if (previous?.status === 'active') return;
  if (current.status === 'active') await assertActiveWorkoutQuota(database, userId);
  if (byteCount <= maxBytes) return;
  // An empty workout is refused too, because once active it could grow without a check.
  const isNew = current.status !== 'discarded' && (!previous || previous.status === 'discarded');
  if (isNew || measureContentBytes(current) > measureContentBytes(previous)) {
    throw createStorageError(maxBytes);
  }
}
