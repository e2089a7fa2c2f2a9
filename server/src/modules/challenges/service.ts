import type { Transaction } from '../../infrastructure/database/transaction';
import type { WorkoutChange, HistoryChange, MembershipChange } from '../changes';

export interface ChallengesService {
  applyWorkoutChange: (transaction: Transaction, change: WorkoutChange) => Promise<void>;
  applyHistoryChange: (transaction: Transaction, change: HistoryChange) => Promise<void>;
  applyMembershipChange: (transaction: Transaction, change: MembershipChange) => Promise<void>;
  applyUserBlock: (transaction: Transaction, blockerId: string, blockedId: string) => Promise<void>;
  advanceDueChallenges: () => Promise<void>;
}

// PLACEHOLDER(cards)
export function createChallengesService(_dependencies: object): ChallengesService {
  return {
    applyWorkoutChange: () => Promise.resolve(),
    applyHistoryChange: () => Promise.resolve(),
    applyMembershipChange: () => Promise.resolve(),
    applyUserBlock: () => Promise.resolve(),
    advanceDueChallenges: () => Promise.resolve(),
  };
}
