import { isDeepStrictEqual } from 'node:util';
import type { PersonalRecord } from '@rackmates/core/models/records';
import {
  computeRecordProgression,
  getRecordKey,
  listRecordCandidates,
  type CandidateValue,
  type RecordCandidate,
  type RecordWorkout,
} from '@rackmates/core/rules/records';
import { mapInBatches, WORKOUT_DOCUMENT_BATCH_SIZE } from '../../infrastructure/database/batches';
import type { Database } from '../../infrastructure/database/database';
import type { Transaction } from '../../infrastructure/database/transaction';
import type { HistoryChange } from '../changes';
import * as repository from './recordRepository';

/** The records of the workouts in a scope, before and after a change. */
interface RecordChange {
  previous: PersonalRecord[];
  current: PersonalRecord[];
}

function indexRecords<Entry extends CandidateValue>(records: readonly Entry[]): Map<string, Entry> {
  return new Map(records.map((record) => [getRecordKey(record), record]));
}

/** Returns the sets behind `values`. It reads a workout only when no stored record names the set. */
async function loadCandidates(
  database: Database,
  { exerciseIds, workouts, getExercise }: HistoryChange,
  values: readonly CandidateValue[],
  storedRecords: readonly PersonalRecord[],
): Promise<Map<string, RecordCandidate>> {
  const storedKeys = new Set(storedRecords.map(getRecordKey));
  const missingIds = new Set(
    values.filter((value) => !storedKeys.has(getRecordKey(value))).map((value) => value.workoutId),
  );
  for (const { id } of workouts) missingIds.delete(id);
  const scopedIds = new Set(exerciseIds);
  function listScopedCandidates(workout: RecordWorkout): RecordCandidate[] {
    const blocks = workout.blocks.filter(({ exerciseId }) => scopedIds.has(exerciseId));
    return listRecordCandidates({ ...workout, blocks }, getExercise);
  }
  const loadedCandidates = await mapInBatches(
    [...missingIds],
    WORKOUT_DOCUMENT_BATCH_SIZE,
    async (workoutIds) =>
      (await repository.listWorkoutBlocks(database, workoutIds)).flatMap(listScopedCandidates),
  );
  return indexRecords([
    ...storedRecords,
    ...workouts.flatMap(listScopedCandidates),
    ...loadedCandidates,
  ]);
}

/** Rewrites the progression from `scope.since` on, so the cost is independent of the earlier history. */
export async function recomputeRecords(
  { database, deferWrite }: Transaction,
  userId: string,
  scope: HistoryChange,
): Promise<RecordChange> {
  const isInScope = ({ achievedAt }: CandidateValue): boolean => achievedAt >= scope.since;
  const [storedRecords, candidateValues] = await Promise.all([
    repository.listRecords(database, userId, scope),
    repository.listCandidateValues(database, userId, scope),
  ]);
  const progression = computeRecordProgression<CandidateValue>([
    ...storedRecords.filter((record) => !isInScope(record)),
    ...candidateValues,
  ]);
  const candidatesByKey = await loadCandidates(database, scope, progression, storedRecords);
  const records = progression.map(({ previousValue, supersededAt, ...value }): PersonalRecord => {
    const candidate = candidatesByKey.get(getRecordKey(value));
    if (!candidate) throw new Error(`No set matches the performance ${getRecordKey(value)}`);
    // A record from before the scope keeps the previousValue of its stored row.
    return isInScope(value)
      ? { ...candidate, previousValue, supersededAt }
      : { previousValue, ...candidate, supersededAt };
  });

  const storedByKey = indexRecords(storedRecords);
  const recordsByKey = indexRecords(records);
  const removedRecords = storedRecords.filter((record) => !recordsByKey.has(getRecordKey(record)));
  const changedRecords = records.filter(
    (record) => !isDeepStrictEqual(record, storedByKey.get(getRecordKey(record))),
  );
  deferWrite(repository.deleteRecords(database, removedRecords));
  deferWrite(repository.upsertRecords(database, userId, changedRecords));
  return { previous: storedRecords.filter(isInScope), current: records.filter(isInScope) };
}
