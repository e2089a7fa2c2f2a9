import { FINISHER_BADGE_ID } from '@rackmates/core/catalog/cosmetics';
import { getLocalDate } from '@rackmates/core/rules/calendar';
import { getEndTime } from '@rackmates/core/rules/crewProgrammes/schedule';
import { EASTERNMOST_TIME_ZONE } from '@rackmates/core/rules/weeks';
import type { Transaction } from '../../infrastructure/database/transaction';
import type { Infrastructure } from '../../infrastructure/infrastructure';
import type { DropsService } from '../drops/service';
import type { MembershipsService } from '../memberships/service';
import type { MessagesService } from '../messages/service';
import type { UsersService } from '../users/service';
import { hasBadgeDays } from './board';
import * as repository from './repository';
import type { StoredProgramme } from './repository';

export interface ProgrammeDependencies extends Pick<
  Infrastructure,
  'clock' | 'database' | 'logger' | 'runTransaction'
> {
  drops: Pick<DropsService, 'grantAward'>;
  memberships: MembershipsService;
  messages: MessagesService;
  users: UsersService;
}

export interface ProgrammeLifecycle {
  notifyCrew: (
    transaction: Transaction,
    programme: Pick<StoredProgramme, 'id' | 'crewId'>,
    options?: { isScoreChange?: boolean },
  ) => Promise<void>;
  /**
   * Ends a running programme whose last date is over for every member, or with `isForced` any running
   * one, and posts its recap. Returns whether it has ended. The crew must be locked.
   */
  closeProgramme: (
    transaction: Transaction,
    programme: StoredProgramme,
    options?: { isForced?: boolean },
  ) => Promise<boolean>;
  /** Gives a locked user the badge if the programme has ended and they did enough days. */
  grantEarnedBadge: (
    transaction: Transaction,
    programme: StoredProgramme,
    userId: string,
  ) => Promise<void>;
  /** Grants the badges of an ended programme. Idempotent. */
  settleProgramme: (programmeId: string) => Promise<void>;
  endDueProgrammes: () => Promise<void>;
}

export function createProgrammeLifecycle(dependencies: ProgrammeDependencies): ProgrammeLifecycle {
  const { clock, database, drops, logger, memberships, messages, runTransaction, users } =
    dependencies;

  const lifecycle: ProgrammeLifecycle = {
    async notifyCrew(transaction, { id, crewId }, { isScoreChange = false } = {}) {
      const memberIds = await memberships.listMemberIds(transaction.database, crewId);
      transaction.emitEvent(memberIds, 'crew-programme:update', { programmeId: id, isScoreChange });
    },

    async closeProgramme(transaction, programme, { isForced = false } = {}) {
      if (programme.endedAt !== null) return true;
      const { id, crewId } = programme;
      const timeZones = await repository.listMemberTimeZones(transaction.database, crewId);
      const now = clock.now();
      const isEndedEarly = now < getEndTime(programme, timeZones);
      if (isEndedEarly && !isForced) return false;
      await repository.updateProgramme(transaction.database, id, {
        endedAt: new Date(now),
        isEndedEarly,
        snapshot: null,
      });
      await messages.upsertCrewPosts(transaction, [
        { crewId, refId: id, refKey: 'recap', senderId: null, post: { kind: 'programme' } },
      ]);
      await lifecycle.notifyCrew(transaction, programme);
      return true;
    },

    async grantEarnedBadge(transaction, programme, userId) {
      if (programme.endedAt === null) return;
      if (await hasBadgeDays(transaction.database, programme, userId)) {
        await drops.grantAward(transaction, userId, FINISHER_BADGE_ID);
      }
    },

    async settleProgramme(programmeId) {
      const programme = await repository.findProgramme(database, programmeId);
      if (!programme || programme.endedAt === null) return;
      // One transaction per user, since the one that closed the programme held the crew's lock.
      for (const { userId } of programme.participations) {
        await runTransaction(async (transaction) => {
          if (!(await users.lockAccount(transaction, { id: userId }))) return;
          await lifecycle.grantEarnedBadge(transaction, programme, userId);
        });
      }
      await repository.updateProgramme(database, programmeId, { isSettled: true });
    },

    async endDueProgrammes() {
      const latestDate = getLocalDate(clock.now(), EASTERNMOST_TIME_ZONE);
      for (const { id, crewId } of await repository.listDueProgrammes(database, latestDate)) {
        try {
          await runTransaction(async (transaction) => {
            await memberships.lockCrews(transaction, [crewId]);
            const programme = await repository.findProgramme(transaction.database, id);
            if (programme) await lifecycle.closeProgramme(transaction, programme);
          });
          await lifecycle.settleProgramme(id);
        } catch (error) {
          logger.error({ err: error, programmeId: id }, 'ending a crew programme failed');
        }
      }
    },
  };
  return lifecycle;
}
