import { getExerciseNameKey } from '@rackmates/core/import/exerciseMatching';
import { ApiError } from '@rackmates/core/models/errors';
import type { CustomExercise, CustomExerciseDraft } from '@rackmates/core/models/exercises';
import { MAX_CUSTOM_EXERCISES } from '@rackmates/core/models/limits';
import type { Edited } from '@rackmates/core/models/primitives';
import { getNextUpdatedAt } from '@rackmates/core/rules/timestamps';
import { areTrackingTypesCompatible } from '@rackmates/core/rules/tracking';
import { randomUUID } from 'node:crypto';
import type { Transaction } from '../../infrastructure/database/transaction';
import { createNotFoundError } from '../errors';
import { mergeLoggedCopy } from '../fieldChangeLogs';
import * as repository from './repository';

async function writeExercises(
  { database, emitEvent }: Transaction,
  userId: string,
  exercises: readonly CustomExercise[],
): Promise<CustomExercise[]> {
  if (exercises.length === 0) return [];
  const writtenExercises = await repository.upsertCustomExercises(database, userId, exercises);
  if ((await repository.countCustomExercises(database, userId)) > MAX_CUSTOM_EXERCISES) {
    throw new ApiError(
      'limit_exceeded',
      `A user can have at most ${MAX_CUSTOM_EXERCISES} custom exercises`,
    );
  }
  emitEvent([userId], 'exercises:update', writtenExercises);
  return writtenExercises;
}

function setArchived(exercise: CustomExercise, isArchived: boolean, now: number): CustomExercise {
  return { ...exercise, isArchived, updatedAt: getNextUpdatedAt(exercise.updatedAt, now) };
}

export async function saveCustomExercise(
  transaction: Transaction,
  userId: string,
  copy: Edited<CustomExercise>,
  now: number,
): Promise<CustomExercise> {
  const { database } = transaction;
  const [stored] = await repository.listCustomExercises(database, userId, [copy.id]);
  const logKey = { userId, entityKind: 'customExercise', entityId: copy.id } as const;
  const exercise = await mergeLoggedCopy(database, logKey, stored, copy, now);
  if (exercise === stored) return stored;
  // The tracking type decides what the numbers of past sets mean, so it is fixed once there are any.
  const isPerformed = stored && (await repository.hasDoneSet(database, userId, stored.id));
  const { trackingType } = isPerformed ? stored : exercise;
  const [written] = await writeExercises(transaction, userId, [{ ...exercise, trackingType }]);
  if (!written) throw createNotFoundError('exerciseId', exercise.id);
  return written;
}

export async function ensureCustomExercises(
  transaction: Transaction,
  userId: string,
  drafts: readonly CustomExerciseDraft[],
  isExactMatch: boolean,
  now: number,
): Promise<CustomExercise[]> {
  const getKey = ({ name, barType, trackingType }: CustomExerciseDraft): string =>
    isExactMatch ? [name, barType, trackingType].join() : getExerciseNameKey(name);
  const storedExercises = await repository.listCustomExercises(transaction.database, userId);
  const exercisesByNameKey = new Map<string, CustomExercise[]>();
  const indexExercise = (exercise: CustomExercise): void => {
    const nameKey = getKey(exercise);
    exercisesByNameKey.set(nameKey, [...(exercisesByNameKey.get(nameKey) ?? []), exercise]);
  };
  storedExercises.forEach(indexExercise);
  const exercises = drafts.map((draft) => {
    const candidates = exercisesByNameKey.get(getKey(draft)) ?? [];
    const match =
      candidates.find(({ trackingType }) => trackingType === draft.trackingType) ??
      candidates.find(({ trackingType }) =>
        areTrackingTypesCompatible(trackingType, draft.trackingType),
      );
    if (match) return match;
    const exercise: CustomExercise = {
      ...draft,
      id: randomUUID(),
      isMain: false,
      isArchived: false,
      updatedAt: 0,
      revision: 0,
    };
    indexExercise(exercise);
    return exercise;
  });
  const writtenExercises = await writeExercises(
    transaction,
    userId,
    [...new Set(exercises)]
      .filter(({ isArchived, revision }) => isArchived || revision === 0)
      .map((exercise) => setArchived(exercise, false, now)),
  );
  const writtenExercisesById = new Map(writtenExercises.map((exercise) => [exercise.id, exercise]));
  return exercises.map((exercise) => writtenExercisesById.get(exercise.id) ?? exercise);
}

export async function archiveCustomExercises(
  transaction: Transaction,
  userId: string,
  exerciseIds: readonly string[],
  now: number,
): Promise<void> {
  const exercises = await repository.listCustomExercises(transaction.database, userId, exerciseIds);
  const archivedExercises = exercises.map((exercise) => setArchived(exercise, true, now));
  await writeExercises(transaction, userId, archivedExercises);
}
