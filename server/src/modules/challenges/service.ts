import type { Challenge } from '@rackmates/core/models/challenges';
import type { Page } from '@rackmates/core/models/pages';
import { advanceChallenge } from '@rackmates/core/rules/challengeLifecycle';
import { isParticipant, rankChallenge } from '@rackmates/core/rules/challengeScores';
import type { Transaction } from '../../infrastructure/database/transaction';
import type { Infrastructure } from '../../infrastructure/infrastructure';
import { buildPage } from '../pages';
import { buildChallengePosts } from './challengePosts';
import { createChallengeWriter, type ChallengeWriterDependencies } from './challengeWriter';
import { createChangeHandlers, type ChallengeChangeHandlers } from './changeHandlers';
import {
  createChallengeCommands,
  getChallengeAsMember,
  type ChallengeCommands,
  type ChallengeCommandDependencies,
} from './commands';
import * as entryRepository from './entryRepository';
import * as repository from './repository';

const PAGE_SIZE = 20;

export interface ChallengesService extends ChallengeCommands, ChallengeChangeHandlers {
  getChallenge: (userId: string, challengeId: string) => Promise<Challenge>;
  listOpenChallenges: (userId: string) => Promise<Challenge[]>;
  listInvitations: (userId: string) => Promise<Challenge[]>;
  /** `cursor` is the id of the last challenge of the previous page. */
  listClosedChallenges: (userId: string, cursor?: string) => Promise<Page<Challenge>>;
  advanceDueChallenges: () => Promise<void>;
  /** Removes the user's id from challenges and their posts. Call it after the user left their crews. */
  anonymizeUser: (transaction: Transaction, userId: string) => Promise<void>;
}

type ChallengesDependencies = ChallengeCommandDependencies &
  ChallengeWriterDependencies &
  Pick<Infrastructure, 'database' | 'logger'>;

export function createChallengesService(dependencies: ChallengesDependencies): ChallengesService {
  const { clock, database, logger, memberships, messages, runTransaction } = dependencies;
  const writer = createChallengeWriter(dependencies);

  /** One transaction per crew keeps locks short, and one crew's failure does not stop the others. */
  async function advanceDueCrews(crewIds?: readonly string[]): Promise<void> {
    for (const crewId of await repository.listDueCrewIds(database, clock.now(), crewIds)) {
      await runTransaction(async (transaction) => {
        await memberships.lockCrews(transaction, [crewId]);
        await writer.advanceCrews(transaction, [crewId], clock.now());
      }).catch((error: unknown) =>
        logger.error({ err: error, crewId }, 'advancing challenges failed'),
      );
    }
  }

  return {
    ...createChallengeCommands(dependencies, writer),
    ...createChangeHandlers(dependencies, writer),

    // Reads apply due transitions in memory, so they are right before the job stores them.
    async listOpenChallenges(userId) {
      const crewIds = await memberships.listCrewIds(database, userId);
      return (await repository.listOpenChallenges(database, crewIds))
        .map((challenge) => advanceChallenge(challenge, clock.now()))
        .filter(
          (challenge) =>
            challenge.status === 'active' ||
            (challenge.status === 'pending' && isParticipant(challenge, userId)),
        )
        .map(rankChallenge);
    },

    async getChallenge(userId, challengeId) {
      const challenge = await getChallengeAsMember(memberships, database, userId, challengeId);
      return rankChallenge(advanceChallenge(challenge, clock.now()));
    },

    async listInvitations(userId) {
      return (await repository.listInvitations(database, userId, clock.now())).map(rankChallenge);
    },

    async listClosedChallenges(userId, cursor) {
      // Paging is by the stored closing time, so due transitions are stored first.
      await advanceDueCrews(await memberships.listCrewIds(database, userId));
      const rows = await repository.listClosedChallenges(database, userId, {
        afterId: cursor,
        limit: PAGE_SIZE + 1,
      });
      return buildPage(rows.map(rankChallenge), PAGE_SIZE, ({ id }) => id);
    },

    advanceDueChallenges: () => advanceDueCrews(),

    async anonymizeUser(transaction, userId) {
      // Includes crews that the user has left, where a concurrent revision could post the id again.
      const crewIds = await entryRepository.listParticipationCrewIds(transaction.database, userId);
      await memberships.lockCrews(transaction, crewIds);
      const challengeIds = await entryRepository.anonymizeUser(transaction.database, userId);
      const challenges = await repository.listChallenges(transaction.database, challengeIds);
      await messages.updatePosts(transaction, challenges.flatMap(buildChallengePosts));
    },
  };
}
