import type { RackSharing } from '@rackmates/core/models/rackSharing';
import type { WorkoutBlock } from '@rackmates/core/models/workouts';
import type { RackLifterSource } from '@rackmates/core/rules/rack/rackLifters';
import type { Database } from '../../infrastructure/database/database';
import { matchAnyValue } from '../../infrastructure/database/expressions';

/** Returns each user's latest workout that shared the rack of `groupId` and was active after `since`. */
export async function listRackWorkouts(
  database: Database,
  groupId: string,
  userIds: readonly string[],
  since: number,
): Promise<(RackLifterSource & { userId: string })[]> {
  const rows = await database
    .selectFrom('workouts')
    .distinctOn('userId')
    .select(['id', 'userId', 'status', 'lastActivityAt', 'joinedWorkoutId'])
    .select(['blocks', 'revision', 'rack'])
    .where((where) => where('id', '=', groupId).or('joinedWorkoutId', '=', groupId))
    .where('userId', '=', matchAnyValue(userIds))
    .where('rack', 'is not', null)
    .where('lastActivityAt', '>=', new Date(since))
    .orderBy('userId')
    .orderBy('lastActivityAt', 'desc')
    .execute();
  return rows.map((row) => ({
    ...row,
    lastActivityAt: row.lastActivityAt.getTime(),
    blocks: row.blocks as WorkoutBlock[],
    rack: row.rack as RackSharing,
  }));
}
