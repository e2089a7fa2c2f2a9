import type { CrewProgramme, ProgrammeBoard } from '@rackmates/core/models/crewProgrammes';
import { ApiError } from '@rackmates/core/models/errors';
import type { Page } from '@rackmates/core/models/pages';
import type { SplitSnapshot } from '@rackmates/core/models/splitSnapshots';
import { getLocalDate } from '@rackmates/core/rules/calendar';
import { ANONYMOUS_NAME, anonymizeSnapshot } from '@rackmates/core/rules/crewProgrammes/splits';
import { runInSnapshot, type Transaction } from '../../infrastructure/database/transaction';
import type { HistoryChange, MembershipChange } from '../changes';
import { buildPage } from '../pages';
import { mapProgramme, readBoard } from './board';
import { createProgrammeCommands, getProgrammeAsMember, type ProgrammeCommands } from './commands';
import { createProgrammeLifecycle, type ProgrammeDependencies } from './lifecycle';
import * as repository from './repository';

const PAGE_SIZE = 3;

export interface CrewProgrammesService extends ProgrammeCommands {
  listRunningProgrammes: (userId: string) => Promise<CrewProgramme[]>;
  /** `cursor` is the id of the last programme of the previous page. */
  listEndedProgrammes: (userId: string, cursor?: string) => Promise<Page<CrewProgramme>>;
  getBoard: (userId: string, programmeId: string) => Promise<ProgrammeBoard>;
  getSnapshot: (userId: string, programmeId: string) => Promise<SplitSnapshot>;
  endDueProgrammes: () => Promise<void>;
  applyHistoryChange: (transaction: Transaction, change: HistoryChange) => Promise<void>;
  applyMembershipChange: (transaction: Transaction, change: MembershipChange) => Promise<void>;
  /** Removes the user's text from the programmes that they started. */
  anonymizeUser: (transaction: Transaction, userId: string) => Promise<void>;
}

export function createCrewProgrammesService(
  dependencies: ProgrammeDependencies,
): CrewProgrammesService {
  const { clock, database, memberships, users } = dependencies;
  const lifecycle = createProgrammeLifecycle(dependencies);

  return {
    ...createProgrammeCommands(dependencies, lifecycle),
    endDueProgrammes: lifecycle.endDueProgrammes,

    async listRunningProgrammes(userId) {
      const programmes = await repository.listRunningProgrammes(database, userId);
      return programmes.map((programme) => mapProgramme(programme, userId));
    },

    async listEndedProgrammes(userId, cursor) {
      const range = { afterId: cursor, limit: PAGE_SIZE + 1 };
      const programmes = await repository.listEndedProgrammes(database, userId, range);
      const rows = programmes.map((programme) => mapProgramme(programme, userId));
      return buildPage(rows, PAGE_SIZE, ({ id }) => id);
    },

    getBoard: (userId, programmeId) =>
      runInSnapshot(database, async (snapshot) => {
        const [programme, { timeZone }, mateIds] = await Promise.all([
          getProgrammeAsMember(snapshot, userId, programmeId),
          users.getUser(snapshot, userId),
          memberships.listUnblockedCrewMateIds(snapshot, userId),
        ]);
        const viewer = { id: userId, localDate: getLocalDate(clock.now(), timeZone) };
        const board = await readBoard(snapshot, programme, viewer);
        const visibleIds = [userId, ...mateIds];
        const allOutSets = board.allOutSets.filter((set) => visibleIds.includes(set.userId));
        return { ...board, allOutSets };
      }),

    async getSnapshot(userId, programmeId) {
      await getProgrammeAsMember(database, userId, programmeId);
      const snapshot = await repository.findSnapshot(database, programmeId);
      if (!snapshot) throw new ApiError('programme_ended', `programmeId ${programmeId} has ended`);
      return snapshot;
    },

    async applyHistoryChange(transaction, { user, crewProgrammeIds }) {
      for (const programmeId of crewProgrammeIds) {
        const programme = await getProgrammeAsMember(transaction.database, user.id, programmeId);
        await lifecycle.grantEarnedBadge(transaction, programme, user.id);
        await lifecycle.notifyCrew(transaction, programme, { isScoreChange: true });
      }
    },

    async applyMembershipChange(transaction, { type, crewId, userId }) {
      if (type !== 'left') return;
      await repository.deactivateParticipant(transaction.database, crewId, userId);
    },

    async anonymizeUser(transaction, userId) {
      for (const id of await repository.lockAuthoredProgrammes(transaction.database, userId)) {
        const snapshot = await repository.findSnapshot(transaction.database, id);
        await repository.updateProgramme(transaction.database, id, {
          name: ANONYMOUS_NAME,
          snapshot: snapshot && JSON.stringify(anonymizeSnapshot(snapshot)),
          authorId: null,
          authorDayIds: [],
        });
      }
    },
  };
}
