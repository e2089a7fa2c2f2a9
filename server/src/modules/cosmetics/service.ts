import type { Database } from '../../infrastructure/database/database';

export interface CosmeticsService {
  /** Rejects with `item_not_owned`. */
  assertOwnsItem: (
    database: Database,
    userId: string,
    kind: 'color' | 'border' | 'badge' | 'reaction',
    itemId: string,
  ) => Promise<void>;
}

// PLACEHOLDER(weekly)
export function createCosmeticsService(_dependencies: object): CosmeticsService {
  return {
    assertOwnsItem: () => Promise.resolve(),
  };
}
