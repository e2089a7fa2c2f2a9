import { EMPTY_DECORATION, type Card, type CardState } from '@rackmates/core/models/cards';
import { computeCardStats, listCardBlocks } from '@rackmates/core/rules/cardStats';
import { listRecordSetIds } from '@rackmates/core/rules/records';
import { listExerciseIds } from '@rackmates/core/rules/workoutStats';
import type { Database } from '../../infrastructure/database/database';
import type { Infrastructure } from '../../infrastructure/infrastructure';
import { createNotFoundError } from '../errors';
import type { ExercisesService } from '../exercises/service';
import type { MembershipsService } from '../memberships/service';
import type { PersonalRecordsService } from '../personal-records/service';
import * as repository from './repository';

export interface CardReaderDependencies extends Pick<Infrastructure, 'database'> {
  exercises: ExercisesService;
  memberships: MembershipsService;
  personalRecords: PersonalRecordsService;
}

/** An imported workout has no stored card, but its owner views it as one. */
const IMPORTED_CARD_STATE: Omit<CardState, 'id'> = {
  status: 'imported',
  decoration: EMPTY_DECORATION,
  updatedAt: 0,
  revision: 0,
};

type CardContentBuilder = (workout: repository.FinishedWorkout) => Pick<Card, 'stats' | 'blocks'>;

/** Reads the exercises and PRs of one author's `workouts` at once. The result accepts any of them. */
export async function loadCardContentBuilder(
  { exercises, personalRecords }: CardReaderDependencies,
  database: Database,
  authorId: string,
  workouts: readonly repository.FinishedWorkout[],
): Promise<CardContentBuilder> {
  const exerciseIds = listExerciseIds(workouts);
  const getExercise = await exercises.loadExerciseLookup(database, authorId, exerciseIds);
  const workoutIds = workouts.map(({ id }) => id);
  const prs = await personalRecords.listWorkoutPrs(database, workoutIds);
  return (workout) => {
    const recordSetIds = listRecordSetIds(prs, workout.id);
    return {
      stats: {
        ...computeCardStats(workout, getExercise, recordSetIds),
        ...(workout.isJoined && { isJoined: true }),
      },
      blocks: listCardBlocks(workout, getExercise, recordSetIds),
    };
  };
}

function removeNotes(card: Card): Card {
  return { ...card, note: '', blocks: card.blocks.map((block) => ({ ...block, note: '' })) };
}

export async function readCard(
  dependencies: CardReaderDependencies,
  viewerId: string,
  cardId: string,
): Promise<Card> {
  const { database, memberships } = dependencies;
  const [[workout], [state = IMPORTED_CARD_STATE]] = await Promise.all([
    repository.listFinishedWorkouts(database, [cardId]),
    repository.listCards(database, [cardId]),
  ]);
  const isAuthor = workout?.userId === viewerId;
  if (!workout || (!isAuthor && state.status !== 'posted')) {
    throw createNotFoundError('cardId', cardId);
  }
  if (!(await memberships.isSelfOrCrewMate(database, viewerId, workout.userId))) {
    throw createNotFoundError('cardId', cardId);
  }
  const buildContent = await loadCardContentBuilder(dependencies, database, workout.userId, [
    workout,
  ]);
  const card: Card = {
    ...state,
    ...buildContent(workout),
    id: cardId,
    author: { id: workout.userId, displayName: workout.displayName },
    note: workout.note,
  };
  return isAuthor ? card : removeNotes(card);
}
