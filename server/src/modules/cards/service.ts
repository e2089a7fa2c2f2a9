import type { Transaction } from '../../infrastructure/database/transaction';
import type { WorkoutChange } from '../changes';

export interface CardsService {
  applyWorkoutChange: (transaction: Transaction, change: WorkoutChange) => Promise<void>;
  /** Recomputes the cards of workouts whose PRs changed. */
  refreshCards: (
    transaction: Transaction,
    userId: string,
    workoutIds: readonly string[],
  ) => Promise<void>;
}

// PLACEHOLDER(cards)
export function createCardsService(_dependencies: object): CardsService {
  return {
    applyWorkoutChange: () => Promise.resolve(),
    refreshCards: () => Promise.resolve(),
  };
}
