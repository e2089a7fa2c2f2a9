import type { ChangePage, ChangeQuery } from '@rackmates/core/models/changeFeeds';
import { MAX_MEASUREMENTS_PER_REQUEST } from '@rackmates/core/models/limits';
import {
  IMPORTED_UPDATED_AT,
  type Measurement,
  type MeasurementChange,
} from '@rackmates/core/models/measurements';
import { publicUserSchema, type User } from '@rackmates/core/models/users';
import { getStartOfDay } from '@rackmates/core/rules/calendar';
import {
  mergeMeasurementChanges,
  shouldReplaceMeasurement,
} from '@rackmates/core/rules/measurementMerge';
import { assertClientTimestamp } from '@rackmates/core/rules/timestamps';
import { runInSnapshot, type Transaction } from '../../infrastructure/database/transaction';
import type { Infrastructure } from '../../infrastructure/infrastructure';
import { getMeasurementRevision } from '../measurementRevisions';
import type { MembershipsService } from '../memberships/service';
import type { PersonalRecordsService } from '../personal-records/service';
import type { UsersService } from '../users/service';
import * as repository from './repository';

export interface MeasurementsService {
  /** Returns what is stored afterwards for each changed metric and date. */
  saveMeasurements: (userId: string, changes: MeasurementChange[]) => Promise<Measurement[]>;
  listChanges: (userId: string, query: ChangeQuery) => Promise<ChangePage<Measurement>>;
}

interface MeasurementsDependencies extends Pick<
  Infrastructure,
  'clock' | 'database' | 'runTransaction'
> {
  memberships: Pick<MembershipsService, 'lockUserCrews'>;
  personalRecords: Pick<PersonalRecordsService, 'applyBodyweightChange'>;
  users: Pick<UsersService, 'lockUser' | 'saveWeighIns' | 'updateUser'>;
}

const isWeighIn = ({ metric }: Measurement): boolean => metric === 'bodyweight';

export function createMeasurementsService(
  dependencies: MeasurementsDependencies,
): MeasurementsService {
  const { clock, memberships, personalRecords, runTransaction, users } = dependencies;

  async function applyWeighIns(
    transaction: Transaction,
    previous: User,
    weighIns: readonly Measurement[],
  ): Promise<void> {
    if (weighIns.length === 0) return;
    const crewIds = await memberships.lockUserCrews(transaction, previous.id);
    const { database, emitEvent } = transaction;
    const { bodyweightKg, since } = await users.saveWeighIns(database, previous, weighIns);
    let user = previous;
    if (bodyweightKg !== previous.bodyweightKg) {
      user = await users.updateUser(transaction, previous.id, { bodyweightKg });
      emitEvent([user.id], 'user:update', publicUserSchema.parse(user));
    }
    const isImport = weighIns.every(({ updatedAt }) => updatedAt === IMPORTED_UPDATED_AT);
    await personalRecords.applyBodyweightChange(transaction, { user, crewIds, isImport }, since);
  }

  return {
    saveMeasurements: (userId, changes) =>
      runTransaction(async (transaction) => {
        const { database } = transaction;
        const user = await users.lockUser(transaction, userId);
        for (const { date, updatedAt } of changes) {
          assertClientTimestamp('updatedAt', updatedAt, clock.now());
          assertClientTimestamp('date', getStartOfDay(date, user.timeZone), clock.now());
        }
        const dates = changes.map(({ date }) => date);
        const stored = await repository.listMeasurementsOnDates(database, userId, dates);
        const storedById = new Map(stored.map((measurement) => [measurement.id, measurement]));
        const previousRevision = await getMeasurementRevision(database, userId);
        let revision = previousRevision;
        const measurements = [...mergeMeasurementChanges(changes)].map(([id, change]) => {
          const current = storedById.get(id);
          if (current && !shouldReplaceMeasurement(current, change)) return current;
          revision += 1;
          return { ...change, id, revision };
        });

        const written = measurements.filter((item) => item.revision > previousRevision);
        const bodyMeasurements = written.filter((item) => !isWeighIn(item));
        await repository.upsertBodyMeasurements(database, userId, bodyMeasurements);
        await applyWeighIns(transaction, user, written.filter(isWeighIn));
        if (written.length > 0)
          transaction.emitEvent([userId], 'measurements:update', { revision });
        return measurements;
      }),

    listChanges: (userId, { afterRevision, cursor }) =>
      runInSnapshot(dependencies.database, async (snapshot) => {
        const revision = await getMeasurementRevision(snapshot, userId);
        const { items, changeCount } = await repository.listChanges(
          snapshot,
          userId,
          { afterRevision, beforeRevision: cursor ? Number(cursor) : revision + 1 },
          MAX_MEASUREMENTS_PER_REQUEST,
        );
        const remainingCount = changeCount - items.length;
        const nextCursor = remainingCount > 0 ? String(items.at(-1)?.revision) : null;
        return { items, nextCursor, revision, remainingCount };
      }),
  };
}
