import { isDeepStrictEqual } from 'node:util';
import { computeRankProgression, type RankStep } from '@rackmates/core/rules/rankProgression';
import { computeRanks } from '@rackmates/core/rules/ranks';
import type { Transaction } from '../../infrastructure/database/transaction';
import type { UsersService } from '../users/service';
import {
  syncPosts,
  type PostSyncContext,
  type PostSyncDependencies,
  type SupportedPost,
} from './postSync';
import * as repository from './rankRepository';

export interface RankDependencies extends PostSyncDependencies {
  users: Pick<UsersService, 'listBodyweightEntries'>;
}

function buildRankPosts(senderId: string, steps: readonly RankStep[]): SupportedPost[] {
  return steps.map(({ refId, lift, tier, isFromWorkout, reachedAt }) => ({
    draft: { refId, refKey: lift, senderId, post: { kind: 'rank', lift, tier } },
    isFromWorkout,
    achievedAt: reachedAt,
  }));
}

/** Makes the ranks and their posts follow a change to the records or bodyweights from `since` on. */
export async function recomputeRanks(
  dependencies: RankDependencies,
  transaction: Transaction,
  change: PostSyncContext & { since: number },
): Promise<void> {
  const { clock, users } = dependencies;
  const { database } = transaction;
  const { user, since } = change;
  const records = await repository.listLiftRecords(database, user.id);
  const ranks = computeRanks(
    records.map(({ exerciseId, e1rmKg }) => ({ exerciseId, type: 'e1rm', value: e1rmKg })),
    user.bodyweightKg,
  );
  if (!isDeepStrictEqual(ranks, await repository.listRanks(database, user.id))) {
    await repository.replaceRanks(database, user.id, ranks, new Date(clock.now()));
  }

  const bodyweightEntries = await users.listBodyweightEntries(database, user.id);
  const previousSteps = await repository.listRankSteps(database, user.id, since);
  const steps = computeRankProgression({
    records,
    bodyweightEntries,
    signedUpAt: user.createdAt,
  }).filter(({ reachedAt }) => reachedAt >= since);
  if (isDeepStrictEqual(steps, previousSteps)) return;
  await repository.replaceRankSteps(database, user.id, since, steps);
  await syncPosts(dependencies, transaction, change, {
    previous: buildRankPosts(user.id, previousSteps),
    current: buildRankPosts(user.id, steps),
  });
}
