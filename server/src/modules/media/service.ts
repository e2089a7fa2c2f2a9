import type { Transaction } from '../../infrastructure/database/transaction';

export interface MediaService {
  deleteUserMedia: (transaction: Transaction, userId: string) => Promise<void>;
  deleteUnreferencedMedia: () => Promise<void>;
}

// PLACEHOLDER(cards)
export function createMediaService(_dependencies: object): MediaService {
  return {
    deleteUserMedia: () => Promise.resolve(),
    deleteUnreferencedMedia: () => Promise.resolve(),
  };
}
