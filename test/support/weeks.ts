import { COSMETIC_ITEMS, STARTER_ITEM_IDS } from '@rackmates/core/catalog/cosmetics';
import { awayWeekRoutes, type AwayWeeks } from '@rackmates/core/models/awayWeeks';
import { crewRoutes, type Crew } from '@rackmates/core/models/crews';
import { dropRoutes, type Drop, type OpenedDrop } from '@rackmates/core/models/drops';
import { nudgeRoutes, type Nudge } from '@rackmates/core/models/nudges';
import { weekRoutes, type ClosedWeek, type WeekStatus } from '@rackmates/core/models/weeks';
import type { Workout } from '@rackmates/core/models/workouts';
import { buildWorkout } from '../factories/workouts';
import type { TestServer } from './testServer';
import type { TestUser } from './testUser';
import { saveWorkout } from './workouts';

/** Saves a counted workout that started at `startTime`, in the user's time zone. */
export function saveCountedWorkout(user: TestUser, startTime: string | number): Promise<Workout> {
  const startedAt = new Date(startTime).getTime();
  return saveWorkout(user, buildWorkout({ startedAt, timeZone: user.timeZone }));
}

export function closeWeeksAt(server: TestServer, time: string | number): Promise<void> {
  server.clock.setTime(time);
  return server.services.weeks.closeDueWeeks();
}

export function getWeekStatus(user: TestUser, crewId: string): Promise<WeekStatus> {
  return user.callRoute(weekRoutes.getWeekStatus, { params: { crewId } });
}

export function updateWeeklyGoal(
  user: TestUser,
  crewId: string,
  weeklyGoal: number,
): Promise<WeekStatus> {
  return user.callRoute(weekRoutes.updateWeeklyGoal, { params: { crewId }, body: { weeklyGoal } });
}

export function setAwayOption(
  owner: TestUser,
  crewId: string,
  allowsAwayWeeks: boolean,
): Promise<Crew> {
  return owner.callRoute(crewRoutes.updateCrew, { params: { crewId }, body: { allowsAwayWeeks } });
}

export function markAwayWeek(user: TestUser, weekStart: string): Promise<AwayWeeks> {
  return user.callRoute(awayWeekRoutes.markAwayWeek, { params: { weekStart } });
}

export function unmarkAwayWeek(user: TestUser, weekStart: string): Promise<AwayWeeks> {
  return user.callRoute(awayWeekRoutes.unmarkAwayWeek, { params: { weekStart } });
}

export function nudgeMember(sender: TestUser, crewId: string, userId: string): Promise<Nudge> {
  return sender.callRoute(nudgeRoutes.nudgeMember, { params: { crewId, userId } });
}

/** Returns every closed week, oldest first. */
export async function listClosedWeeks(
  user: TestUser,
  crewId: string,
  cursor?: string,
): Promise<ClosedWeek[]> {
  const { items, nextCursor } = await user.callRoute(weekRoutes.listClosedWeeks, {
    params: { crewId },
    query: { cursor },
  });
  const olderWeeks = nextCursor ? await listClosedWeeks(user, crewId, nextCursor) : [];
  return [...olderWeeks, ...items.reverse()];
}

export async function listDrops(user: TestUser): Promise<Drop[]> {
  return (await user.callRoute(dropRoutes.getInventory)).drops;
}

export function openDrop(user: TestUser, dropId: string): Promise<OpenedDrop> {
  return user.callRoute(dropRoutes.openDrop, { params: { dropId } });
}

/** Adds items to the user's inventory without a drop. */
export function grantItems(
  { services }: TestServer,
  userId: string,
  itemIds: readonly string[],
): Promise<void> {
  return services.runTransaction(async (transaction) => {
    for (const itemId of itemIds) await services.cosmetics.grantItem(transaction, userId, itemId);
  });
}

/** Leaves `unownedItemIds` as the only possible rewards of the user's next drops. */
export function grantAllItemsExcept(
  server: TestServer,
  userId: string,
  unownedItemIds: readonly string[],
): Promise<void> {
  const excludedIds = [...STARTER_ITEM_IDS, ...unownedItemIds];
  const itemIds = COSMETIC_ITEMS.map(({ id }) => id).filter((id) => !excludedIds.includes(id));
  return grantItems(server, userId, itemIds);
}
