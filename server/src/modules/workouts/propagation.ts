import type { Transaction } from '../../infrastructure/database/transaction';
import type { CardsService } from '../cards/service';
import type { ChallengesService } from '../challenges/service';
import type { WorkoutChange } from '../changes';
import type { PersonalRecordsService } from '../personal-records/service';
import type { WeeksService } from '../weeks/service';
import * as repository from './repository';
import { buildPerformanceRows } from './rows';

export interface PropagationDependencies {
  cards: Pick<CardsService, 'applyWorkoutChange' | 'refreshCards'>;
  challenges: Pick<ChallengesService, 'applyWorkoutChange'>;
  personalRecords: Pick<PersonalRecordsService, 'applyWorkoutChange'>;
  weeks: Pick<WeeksService, 'applyWorkoutChange'>;
}

/** Everything that follows from a workout being finished, edited or deleted. Each step reads the earlier ones. */
export async function propagateWorkoutChange(
  { cards, challenges, personalRecords, weeks }: PropagationDependencies,
  transaction: Transaction,
  change: WorkoutChange,
): Promise<void> {
  const { user, workoutId, previous, current, getExercise } = change;
  if (previous) await repository.deletePerformances(transaction.database, workoutId);
  if (current) {
    const rows = buildPerformanceRows(user.id, current, getExercise);
    await repository.insertRows(transaction.database, 'exercisePerformances', rows);
  }
  const affectedWorkoutIds = await personalRecords.applyWorkoutChange(transaction, change);
  await cards.applyWorkoutChange(transaction, change);
  await cards.refreshCards(transaction, user.id, affectedWorkoutIds);
  await weeks.applyWorkoutChange(transaction, change);
  await challenges.applyWorkoutChange(transaction, change);
}
