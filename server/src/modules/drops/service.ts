import { isAwardItem } from '@rackmates/core/catalog/cosmetics';
import type {
  Drop,
  DropsBootstrap,
  EquippedChanges,
  Inventory,
  OpenedDrop,
} from '@rackmates/core/models/drops';
import { equippedSchema, publicUserSchema, type User } from '@rackmates/core/models/users';
import { drawItem, selectDropGrants, type DropSource } from '@rackmates/core/rules/drops';
import { getEarliestCurrentWeekStart } from '@rackmates/core/rules/weeks';
import type { Database } from '../../infrastructure/database/database';
import { runOnConnection, type Transaction } from '../../infrastructure/database/transaction';
import type { Infrastructure } from '../../infrastructure/infrastructure';
import type { CosmeticsService } from '../cosmetics/service';
import { createNotFoundError } from '../errors';
import type { MembershipsService } from '../memberships/service';
import type { UserChanges, UsersService } from '../users/service';
import * as repository from './repository';

export interface DropsService {
  /** Gives a locked user one drop per crew for the week, within the weekly limits. Idempotent. */
  grantDrops: (
    transaction: Transaction,
    userId: string,
    weekStart: string,
    sources: readonly DropSource[],
  ) => Promise<void>;
  /** Gives a locked user an item that no drop holds. Idempotent. */
  grantAward: (transaction: Transaction, userId: string, itemId: string) => Promise<void>;
  openDrop: (userId: string, dropId: string) => Promise<OpenedDrop>;
  equipItems: (userId: string, changes: EquippedChanges) => Promise<User>;
  getInventory: (userId: string) => Promise<Inventory>;
  getBootstrap: (database: Database, user: User) => Promise<DropsBootstrap>;
}

interface DropsDependencies extends Pick<
  Infrastructure,
  'clock' | 'database' | 'random' | 'runTransaction'
> {
  cosmetics: CosmeticsService;
  memberships: MembershipsService;
  users: UsersService;
}

export function createDropsService(dependencies: DropsDependencies): DropsService {
  const { clock, cosmetics, memberships, random, runTransaction, users } = dependencies;

  async function readInventory(connection: Database, userId: string): Promise<Inventory> {
    const fromWeekStart = getEarliestCurrentWeekStart(clock.now());
    // The revision is read first, so that it is never newer than the content that it labels.
    const [revision, drops, itemIds] = await Promise.all([
      repository.getRevision(connection, userId),
      repository.listCurrentDrops(connection, userId, fromWeekStart),
      cosmetics.listOwnedItemIds(connection, userId),
    ]);
    const awardItemIds = itemIds.filter(isAwardItem);
    return {
      revision,
      drops,
      ownedItemIds: itemIds.filter((itemId) => !isAwardItem(itemId)),
      ...(awardItemIds.length > 0 && { awardItemIds }),
    };
  }

  async function publishInventory(transaction: Transaction, userId: string): Promise<Inventory> {
    const inventory = await readInventory(transaction.database, userId);
    transaction.emitEvent([userId], 'drop:update', inventory);
    return inventory;
  }

  async function updatePublicUser(
    transaction: Transaction,
    userId: string,
    changes: UserChanges,
  ): Promise<User> {
    const user = await users.updateUser(transaction, userId, changes);
    const crewMateIds = await memberships.listCrewMateIds(transaction.database, userId);
    transaction.emitEvent([userId, ...crewMateIds], 'user:update', publicUserSchema.parse(user));
    return user;
  }

  async function grantReward(transaction: Transaction, user: User): Promise<repository.DropReward> {
    const ownedItemIds = await cosmetics.listOwnedItemIds(transaction.database, user.id);
    const item = drawItem(new Set(ownedItemIds), random.nextInt);
    if (item) {
      await cosmetics.grantItem(transaction, user.id, item.id);
      return { itemId: item.id, badgeTier: null };
    }
    const badgeTier = user.badgeTier + 1;
    await updatePublicUser(transaction, user.id, { badgeTier });
    return { itemId: null, badgeTier };
  }

  async function openReadyDrop(transaction: Transaction, user: User, drop: Drop): Promise<Drop> {
    const reward = await grantReward(transaction, user);
    await repository.markDropOpened(transaction.database, user.id, drop.id, {
      ...reward,
      openedAt: new Date(clock.now()),
    });
    return { ...drop, ...reward, status: 'opened' };
  }

  return {
    async grantDrops(transaction, userId, weekStart, sources) {
      if (sources.length === 0) return;
      const earnedDrops = await repository.listWeekDrops(transaction.database, userId, weekStart);
      const grants = selectDropGrants(earnedDrops, sources);
      if (grants.newDrops.length === 0 && grants.grownCrewIds.length === 0) return;
      await repository.saveDropGrants(transaction.database, userId, weekStart, grants);
      await publishInventory(transaction, userId);
    },

    async grantAward(transaction, userId, itemId) {
      const { revision, awardItemIds } = await readInventory(transaction.database, userId);
      if (awardItemIds?.includes(itemId)) return;
      await cosmetics.grantItem(transaction, userId, itemId, revision + 1);
      await publishInventory(transaction, userId);
    },

    openDrop: (userId, dropId) =>
      runTransaction(async (transaction) => {
        // The user lock serializes concurrent opens, so that neither a drop nor an item repeats.
        const user = await users.lockUser(transaction, userId);
        const drop = await repository.findDrop(transaction.database, userId, dropId);
        if (!drop) throw createNotFoundError('dropId', dropId);
        return {
          drop: drop.status === 'ready' ? await openReadyDrop(transaction, user, drop) : drop,
          inventory: await publishInventory(transaction, userId),
          user: await users.getUser(transaction.database, userId),
        };
      }),

    equipItems: (userId, changes) =>
      runTransaction(async (transaction) => {
        const { equipped } = await users.lockUser(transaction, userId);
        for (const kind of equippedSchema.keyof().options) {
          const itemId = changes[kind];
          if (itemId) await cosmetics.assertOwnsItem(transaction.database, userId, kind, itemId);
        }
        return updatePublicUser(transaction, userId, { equipped: { ...equipped, ...changes } });
      }),

    getInventory: (userId) =>
      runOnConnection(dependencies.database, (connection) => readInventory(connection, userId)),

    getBootstrap: async (database, user) => ({ inventory: await readInventory(database, user.id) }),
  };
}
