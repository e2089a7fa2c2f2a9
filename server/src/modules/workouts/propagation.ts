import { listExerciseIds } from '@rackmates/core/rules/workoutStats';
import type { Transaction } from '../../infrastructure/database/transaction';
import type { CardsService } from '../cards/service';
import type { ChallengesService } from '../challenges/service';
import type { ExerciseRename, HistoryChange, WorkoutChange } from '../changes';
import type { CrewProgrammesService } from '../crew-programmes/service';
import type { PersonalRecordsService } from '../personal-records/service';
import type { WeeksService } from '../weeks/service';
import { insertPerformances } from './performanceRepository';
import * as repository from './repository';
import { buildPerformanceRows } from './rows';

export interface PropagationDependencies {
  cards: Pick<CardsService, 'prepareWorkoutChange' | 'refreshCards'>;
  challenges: Pick<ChallengesService, 'prepareHistoryChange'>;
  crewProgrammes: Pick<CrewProgrammesService, 'applyHistoryChange'>;
  personalRecords: Pick<PersonalRecordsService, 'applyExerciseRename' | 'applyHistoryChange'>;
  weeks: Pick<WeeksService, 'prepareWorkoutChange'>;
}

/**
 * Everything that follows from a change to the finished workouts, in the order of its posts. Weeks
 * and challenges read beside the records, so records and cards must write none of their tables.
 * An import has no `workoutChange`, because its workouts have no card and count in no week.
 */
export async function propagateHistoryChange(
  { cards, challenges, crewProgrammes, personalRecords, weeks }: PropagationDependencies,
  transaction: Transaction,
  change: HistoryChange,
  workoutChange?: WorkoutChange,
): Promise<void> {
  const [changedIds, updateCard, updateWeeks, updateChallenges] = await Promise.all([
    personalRecords.applyHistoryChange(transaction, change),
    workoutChange && cards.prepareWorkoutChange(transaction, workoutChange),
    workoutChange && weeks.prepareWorkoutChange(transaction, workoutChange),
    challenges.prepareHistoryChange(transaction, change),
  ]);
  const otherIds = changedIds.filter((workoutId) => workoutId !== workoutChange?.workoutId);
  await cards.refreshCards(transaction, change.user.id, otherIds);
  await updateCard?.();
  await updateWeeks?.();
  await updateChallenges();
  await crewProgrammes.applyHistoryChange(transaction, change);
}

/** Rewrites the performances of a workout that was finished, edited or deleted, and propagates that. */
export async function propagateWorkoutChange(
  dependencies: PropagationDependencies,
  transaction: Transaction,
  change: WorkoutChange,
): Promise<void> {
  const { user, crewIds, workoutId, previous, current, getExercise } = change;
  const { database, deferWrite } = transaction;
  if (previous) deferWrite(repository.deletePerformances(database, workoutId));
  if (current) {
    const rows = buildPerformanceRows(user.id, current, getExercise);
    deferWrite(insertPerformances(database, rows));
  }
  const versions = [previous, current].filter((workout) => workout !== null);
  const historyChange: HistoryChange = {
    user,
    crewIds,
    crewProgrammeIds: change.crewProgrammeIds,
    getExercise,
    exerciseIds: listExerciseIds(versions),
    since: Math.min(...versions.map(({ startedAt }) => startedAt)),
    workouts: current ? [current] : [],
    workoutCountDelta: Number(current !== null) - Number(previous !== null),
  };
  await propagateHistoryChange(dependencies, transaction, historyChange, change);
}

/** Rewrites the posts that hold the name of a custom exercise. */
export async function propagateExerciseRename(
  { cards, personalRecords }: PropagationDependencies,
  transaction: Transaction,
  rename: ExerciseRename,
): Promise<void> {
  const { userId, exercise } = rename;
  await personalRecords.applyExerciseRename(transaction, rename);
  const workoutIds = await repository.listLoggedWorkoutIds(
    transaction.database,
    userId,
    exercise.id,
  );
  await cards.refreshCards(transaction, userId, workoutIds);
}
