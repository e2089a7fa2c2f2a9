import type { AwayWeeks } from '@rackmates/core/models/awayWeeks';
import { ApiError } from '@rackmates/core/models/errors';
import {
  AWAY_WINDOW_WEEKS,
  MAX_AWAY_WEEKS,
  MAX_AWAY_WEEKS_AHEAD,
} from '@rackmates/core/models/limits';
import type { User } from '@rackmates/core/models/users';
import {
  isAwayOptionOn,
  isWithinAwayLimit,
  toggleAwayOption,
} from '@rackmates/core/rules/awayWeeks';
import { getWeekStart } from '@rackmates/core/rules/calendar';
import { addWeeks } from '@rackmates/core/rules/weeks';
import type { Database } from '../../infrastructure/database/database';
import type { Transaction } from '../../infrastructure/database/transaction';
import type { Infrastructure } from '../../infrastructure/infrastructure';
import type { MembershipsService } from '../memberships/service';
import type { UsersService } from '../users/service';
import * as repository from './awayWeekRepository';
import { getCrewGoal, listCrewGoals } from './goalRepository';
import { listTimeZones, publishCrewGoals } from './weekStatus';

export interface AwayWeekOperations {
  listAwayWeeks: (database: Database, userId: string) => Promise<AwayWeeks>;
  setWeekAway: (userId: string, weekStart: string, isAway: boolean) => Promise<AwayWeeks>;
  /** Sets the option of a locked crew. Returns whether it changed. */
  setAwayOption: (transaction: Transaction, crewId: string, isOn: boolean) => Promise<boolean>;
}

interface AwayWeekDependencies extends Pick<Infrastructure, 'clock' | 'runTransaction'> {
  memberships: MembershipsService;
  users: UsersService;
}

/** A week that ended in the user's previous time zone stays ended after a move west. */
function assertWeekEditable(
  user: User,
  reachedWeekStart: string | undefined,
  weekStart: string,
  now: number,
): void {
  const currentWeekStart = getWeekStart(now, user.timeZone);
  if (weekStart < currentWeekStart || (reachedWeekStart && weekStart < reachedWeekStart)) {
    throw new ApiError('week_ended', `The week of weekStart ${weekStart} has ended`);
  }
  if (weekStart > addWeeks(currentWeekStart, MAX_AWAY_WEEKS_AHEAD)) {
    throw new ApiError(
      'invalid_input',
      `weekStart must be at most ${MAX_AWAY_WEEKS_AHEAD} weeks ahead, received ${weekStart}`,
    );
  }
}

export function createAwayWeekOperations({
  clock,
  memberships,
  runTransaction,
  users,
}: AwayWeekDependencies): AwayWeekOperations {
  const listAwayWeeks: AwayWeekOperations['listAwayWeeks'] = async (database, userId) => ({
    weekStarts: await repository.listAwayWeekStarts(database, userId),
  });

  return {
    listAwayWeeks,

    setWeekAway: (userId, weekStart, isAway) =>
      runTransaction(async (transaction) => {
        const { database } = transaction;
        // The user's lock makes the limit exact, and the crews' locks order this with a week's close.
        const [user, crewIds, reachedWeekStart, { weekStarts }] = await Promise.all([
          users.lockUser(transaction, userId),
          memberships.lockUserCrews(transaction, userId),
          repository.findReachedWeekStart(database, userId),
          listAwayWeeks(database, userId),
        ]);
        assertWeekEditable(user, reachedWeekStart, weekStart, clock.now());
        if (weekStarts.includes(weekStart) === isAway) return { weekStarts };
        if (isAway && !isWithinAwayLimit(weekStarts, weekStart)) {
          throw new ApiError(
            'away_limit_reached',
            `weekStart ${weekStart} would exceed ${MAX_AWAY_WEEKS} away weeks in ${AWAY_WINDOW_WEEKS}`,
          );
        }
        const saveChange = isAway ? repository.insertAwayWeek : repository.deleteAwayWeek;
        transaction.deferWrite(saveChange(database, { userId, weekStart }));
        transaction.emitEvent([userId], 'away:update', { weekStart });
        publishCrewGoals(transaction, await listCrewGoals(database, crewIds, clock.now()));
        return listAwayWeeks(database, userId);
      }),

    async setAwayOption(transaction, crewId, isOn) {
      const now = clock.now();
      const goal = await getCrewGoal(transaction.database, crewId, now);
      if (isAwayOptionOn(goal) === isOn) return false;
      const currentWeekStarts = listTimeZones(goal).map((timeZone) => getWeekStart(now, timeZone));
      const awayPeriods = toggleAwayOption(goal, currentWeekStarts);
      publishCrewGoals(transaction, [{ ...goal, awayPeriods }]);
      return true;
    },
  };
}
