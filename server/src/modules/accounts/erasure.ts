import { runInBatches } from '../../infrastructure/database/batches';
import { disableStatementTimeout } from '../../infrastructure/database/timeouts';
import type { Infrastructure } from '../../infrastructure/infrastructure';
import type { MediaService } from '../media/service';
import type { MessagesService } from '../messages/service';
import type { SplitsService } from '../splits/service';
import type { UsersService } from '../users/service';
import type { WorkoutsService } from '../workouts/service';

const WORKOUT_BATCH_SIZE = 200;
const MEDIA_BATCH_SIZE = 50;

export interface AccountErasure {
  /** Erases the data of an account that is marked as deleted. Idempotent. */
  eraseAccount: (userId: string) => Promise<void>;
  /** Completes each erasure that a failure or a restart interrupted. */
  eraseDeletedAccounts: () => Promise<void>;
}

export interface ErasureDependencies extends Pick<
  Infrastructure,
  'database' | 'logger' | 'runTransaction'
> {
  media: MediaService;
  messages: MessagesService;
  splits: Pick<SplitsService, 'eraseCopyOwner'>;
  users: UsersService;
  workouts: Pick<WorkoutsService, 'deleteUserWorkouts'>;
}

export function createAccountErasure(dependencies: ErasureDependencies): AccountErasure {
  const { database, logger, runTransaction, media, messages, users, workouts } = dependencies;

  async function eraseAccount(userId: string): Promise<void> {
    // Messages come first, since crew posts are all that other users can still read.
    await messages.eraseUserMessages(userId);
    await dependencies.splits.eraseCopyOwner(userId);
    await runInBatches(runTransaction, (transaction) =>
      workouts.deleteUserWorkouts(transaction.database, userId, WORKOUT_BATCH_SIZE),
    );
    await runInBatches(runTransaction, (transaction) =>
      media.deleteUserMedia(transaction, userId, MEDIA_BATCH_SIZE),
    );
    await runTransaction(async (transaction) => {
      await disableStatementTimeout(transaction.database);
      await users.deleteUser(transaction.database, userId);
    });
  }

  return {
    eraseAccount,
    async eraseDeletedAccounts() {
      for (const userId of await users.listDeletedUserIds(database)) {
        await eraseAccount(userId).catch((error: unknown) =>
          logger.error({ err: error, userId }, 'erasing a deleted account failed'),
        );
      }
    },
  };
}
