import {
  findCosmeticItem,
  STARTER_ITEM_IDS,
  type CosmeticKind,
} from '@rackmates/core/catalog/cosmetics';
import { ApiError } from '@rackmates/core/models/errors';
import type { Database } from '../../infrastructure/database/database';
import type { Transaction } from '../../infrastructure/database/transaction';
import * as repository from './repository';

export interface CosmeticsService {
  /** Includes the starter items. */
  listOwnedItemIds: (database: Database, userId: string) => Promise<string[]>;
  /** `itemId` must not be owned yet. `revision` is the inventory's, for an item without a drop. */
  grantItem: (
    transaction: Transaction,
    userId: string,
    itemId: string,
    revision?: number,
  ) => Promise<void>;
  /** Rejects with `item_not_owned`. */
  assertOwnsItem: (
    database: Database,
    userId: string,
    kind: CosmeticKind,
    itemId: string,
  ) => Promise<void>;
}

async function isItemOwned(database: Database, userId: string, itemId: string): Promise<boolean> {
  return (
    STARTER_ITEM_IDS.includes(itemId) ||
    (await repository.listItemIds(database, userId)).includes(itemId)
  );
}

export function createCosmeticsService(): CosmeticsService {
  return {
    async listOwnedItemIds(database, userId) {
      return [...STARTER_ITEM_IDS, ...(await repository.listItemIds(database, userId))];
    },

    grantItem: ({ database }, ...item) => repository.insertItem(database, ...item),

    async assertOwnsItem(database, userId, kind, itemId) {
      if (!findCosmeticItem(itemId, kind) || !(await isItemOwned(database, userId, itemId))) {
        throw new ApiError('item_not_owned', `The user owns no ${kind} with itemId ${itemId}`);
      }
    },
  };
}
