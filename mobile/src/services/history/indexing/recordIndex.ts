import type { PersonalRecord } from '@rackmates/core/models/records';
import {
  computeRecordProgression,
  getRecordKey,
  type RecordCandidate,
} from '@rackmates/core/rules/records';
import { END_OF_TIME, type HistoryDatabase, type HistoryTables } from '../schema';
import { buildValueList, replaceRows } from '../statements';

type RecordRow = HistoryTables['records'];

export const parseRecord = ({ record }: Pick<RecordRow, 'record'>): PersonalRecord =>
  JSON.parse(record) as PersonalRecord;

function buildRecordRow(record: PersonalRecord): RecordRow {
  const { workoutId, exerciseId, type, achievedAt: startedAt, supersededAt } = record;
  const validUntil = supersededAt ?? END_OF_TIME;
  return { workoutId, exerciseId, type, startedAt, validUntil, record: JSON.stringify(record) };
}

/** Only a set from the time in which a record was valid can take its place. */
async function listReplacementCandidates(
  database: HistoryDatabase,
  workoutIds: readonly string[],
): Promise<RecordCandidate[]> {
  const rows = await database
    .selectFrom('records')
    .crossJoin('performances as other')
    .select([
      'other.workoutId',
      'other.exerciseId',
      'other.startedAt as achievedAt',
      'recordCandidates',
    ])
    .distinct()
    .where('records.workoutId', 'in', buildValueList(workoutIds))
    .whereRef('other.exerciseId', '=', 'records.exerciseId')
    .whereRef('other.startedAt', '>=', 'records.startedAt')
    .whereRef('other.startedAt', '<=', 'validUntil')
    .execute();
  return rows.flatMap(({ recordCandidates, ...source }) =>
    (JSON.parse(recordCandidates) as RecordCandidate[]).map((candidate) => ({
      ...candidate,
      ...source,
    })),
  );
}

/**
 * Rewrites the progressions from the earliest change on. `performances` must be up to date for
 * `workoutIds`, whose stored records `newCandidates` replace.
 */
export async function updateRecords(
  database: HistoryDatabase,
  workoutIds: readonly string[],
  newCandidates: readonly RecordCandidate[],
): Promise<void> {
  const replacements = await listReplacementCandidates(database, workoutIds);
  const deletion = database.deleteFrom('records').returning('record');
  const removedRows = await deletion.where('workoutId', 'in', buildValueList(workoutIds)).execute();
  const changes = [...removedRows.map(parseRecord), ...newCandidates];
  if (changes.length === 0) return;

  const since = changes.reduce((time, { achievedAt }) => Math.min(time, achievedAt), END_OF_TIME);
  const storedRows = await deletion
    .where('validUntil', '>=', since)
    .where('exerciseId', 'in', buildValueList(new Set(changes.map(({ exerciseId }) => exerciseId))))
    .execute();
  const candidates = [...storedRows.map(parseRecord), ...replacements, ...newCandidates];
  const candidatesByKey = new Map(
    candidates.map((candidate) => [getRecordKey(candidate), candidate]),
  );
  // A record from before the change keeps its stored previousValue.
  const records = computeRecordProgression([...candidatesByKey.values()]).map((record) =>
    record.achievedAt < since
      ? {
          ...record,
          ...candidatesByKey.get(getRecordKey(record)),
          supersededAt: record.supersededAt,
        }
      : record,
  );
  await replaceRows(database, 'records', records.map(buildRecordRow));
}

/** Adds the records of workouts that are not downloaded yet, so that later sets get no false PR mark. */
export async function addProvisionalRecords(
  database: HistoryDatabase,
  records: readonly RecordCandidate[],
): Promise<void> {
  const rows = await database
    .selectFrom('entities')
    .select('id')
    .where('kind', '=', 'workout')
    .where('id', 'in', buildValueList(records.map(({ workoutId }) => workoutId)))
    .execute();
  const storedIds = new Set(rows.map(({ id }) => id));
  await updateRecords(
    database,
    [],
    records.filter(({ workoutId }) => !storedIds.has(workoutId)),
  );
}

/** Removes the provisional records whose workouts a complete download did not contain. */
export async function removeProvisionalRecords(database: HistoryDatabase): Promise<void> {
  const rows = await database
    .selectFrom('records')
    .select('workoutId')
    .except(database.selectFrom('workouts').select('workoutId'))
    .execute();
  await updateRecords(
    database,
    rows.map(({ workoutId }) => workoutId),
    [],
  );
}
