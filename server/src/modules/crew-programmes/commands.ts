import {
  programmeTermsSchema,
  type CrewProgramme,
  type CrewProgrammeInput,
} from '@rackmates/core/models/crewProgrammes';
import { ApiError } from '@rackmates/core/models/errors';
import type { User } from '@rackmates/core/models/users';
import { addDays, getLocalDate } from '@rackmates/core/rules/calendar';
import { listScoredLifts } from '@rackmates/core/rules/crewProgrammes/splits';
import { copyProgramme } from '@rackmates/core/rules/programmes';
import { sanitizeSnapshotDraft } from '@rackmates/core/rules/splitSnapshots';
import { DAYS_PER_WEEK } from '@rackmates/core/rules/weeks';
import { randomUUID } from 'node:crypto';
import type { Database } from '../../infrastructure/database/database';
import type { Transaction } from '../../infrastructure/database/transaction';
import { createNotFoundError } from '../errors';
import { mapProgramme } from './board';
import type { ProgrammeDependencies, ProgrammeLifecycle } from './lifecycle';
import * as repository from './repository';
import type { StoredProgramme } from './repository';

type ProgrammeCommand = (userId: string, programmeId: string) => Promise<CrewProgramme>;

/** Each command is idempotent. */
export interface ProgrammeCommands {
  startProgramme: (
    userId: string,
    programmeId: string,
    input: CrewProgrammeInput,
  ) => Promise<CrewProgramme>;
  endProgramme: ProgrammeCommand;
  joinProgramme: ProgrammeCommand;
  leaveProgramme: ProgrammeCommand;
}

/** Rejects with `not_found` unless the user is a member of the programme's crew. */
export async function getProgrammeAsMember(
  database: Database,
  userId: string,
  programmeId: string,
): Promise<StoredProgramme> {
  const programme = await repository.findUserProgramme(database, userId, programmeId);
  if (!programme) throw createNotFoundError('programmeId', programmeId);
  return programme;
}

function assertValidStartDate(startDate: string, today: string): void {
  const latestDate = addDays(today, DAYS_PER_WEEK);
  if (startDate < today || startDate > latestDate) {
    throw new ApiError(
      'invalid_input',
      `startDate must be from ${today} to ${latestDate}, received ${startDate}`,
    );
  }
}

function hasSameTerms(stored: StoredProgramme, input: CrewProgrammeInput): boolean {
  return (
    stored.name === input.split.name &&
    programmeTermsSchema.keyof().options.every((field) => stored[field] === input[field])
  );
}

export function createProgrammeCommands(
  { clock, memberships, messages, runTransaction, users }: ProgrammeDependencies,
  { closeProgramme, notifyCrew, settleProgramme }: ProgrammeLifecycle,
): ProgrammeCommands {
  async function insertProgramme(
    transaction: Transaction,
    author: User,
    id: string,
    { split, ...terms }: CrewProgrammeInput,
  ): Promise<void> {
    assertValidStartDate(terms.startDate, getLocalDate(clock.now(), author.timeZone));
    const source = sanitizeSnapshotDraft(split);
    // New day ids keep the workouts of an earlier programme with this split from counting.
    const snapshot = { ...source, ...copyProgramme(source, randomUUID) };
    const { name } = snapshot;
    const isInserted = await repository.insertProgramme(transaction.database, {
      ...terms,
      id,
      name,
      authorId: author.id,
      snapshot: JSON.stringify(snapshot),
      lifts: listScoredLifts(snapshot),
      dayIds: snapshot.days.map((day) => day.id),
      authorDayIds: source.days.map((day) => day.id),
      createdAt: new Date(clock.now()),
    });
    if (!isInserted) throw createNotFoundError('programmeId', id);
    await messages.postAttachment(transaction, {
      id: randomUUID(),
      threadId: terms.crewId,
      senderId: author.id,
      body: `Started a crew programme: ${name}, ${terms.weekCount} weeks`,
      attachment: { type: 'crewProgramme', programmeId: id, name, weekCount: terms.weekCount },
    });
    await notifyCrew(transaction, { id, crewId: terms.crewId });
  }

  /** Runs `applyChange` with the user and the programme's crew locked. */
  function changeProgramme(
    userId: string,
    programmeId: string,
    applyChange: (
      transaction: Transaction,
      programme: StoredProgramme,
      user: User,
    ) => Promise<void>,
  ): Promise<CrewProgramme> {
    return runTransaction(async (transaction) => {
      const readProgramme = (): Promise<StoredProgramme> =>
        getProgrammeAsMember(transaction.database, userId, programmeId);
      const [user, { crewId }] = await Promise.all([
        users.lockUser(transaction, userId),
        readProgramme(),
      ]);
      const [, programme] = await Promise.all([
        memberships.lockCrews(transaction, [crewId]),
        readProgramme(),
      ]);
      await applyChange(transaction, programme, user);
      return mapProgramme(await readProgramme(), userId);
    });
  }

  function setParticipation(
    userId: string,
    programmeId: string,
    isActive: boolean,
  ): Promise<CrewProgramme> {
    return changeProgramme(userId, programmeId, async (transaction, programme, { timeZone }) => {
      if (isActive === programme.participations.some((entry) => entry.userId === userId)) return;
      if (await closeProgramme(transaction, programme)) {
        throw new ApiError('programme_ended', `programmeId ${programmeId} has ended`);
      }
      const joinedAt = clock.now();
      const participation = { userId, joinedAt, joinDate: getLocalDate(joinedAt, timeZone) };
      await (isActive
        ? repository.activateParticipant(transaction.database, programmeId, participation)
        : repository.deactivateParticipant(transaction.database, programme.crewId, userId));
      await notifyCrew(transaction, programme);
    });
  }

  return {
    startProgramme: (userId, programmeId, input) =>
      runTransaction(async (transaction) => {
        const { database } = transaction;
        const { crewId } = input;
        const [user, , , stored] = await Promise.all([
          users.lockUser(transaction, userId),
          memberships.lockCrews(transaction, [crewId]),
          memberships.assertCrewOwner(database, crewId, userId),
          repository.findUserProgramme(database, userId, programmeId),
        ]);
        if (stored) {
          if (hasSameTerms(stored, input)) return mapProgramme(stored, userId);
          throw new ApiError('conflict', `programmeId ${programmeId} exists with other terms`);
        }
        const running = (await repository.listRunningProgrammes(database, userId)).find(
          (programme) => programme.crewId === crewId,
        );
        if (running && !(await closeProgramme(transaction, running))) {
          throw new ApiError('programme_running', `crewId ${crewId} has a running programme`);
        }
        await insertProgramme(transaction, user, programmeId, input);
        return mapProgramme(await getProgrammeAsMember(database, userId, programmeId), userId);
      }),

    async endProgramme(userId, programmeId) {
      const ended = await changeProgramme(userId, programmeId, async (transaction, programme) => {
        await memberships.assertCrewOwner(transaction.database, programme.crewId, userId);
        await closeProgramme(transaction, programme, { isForced: true });
      });
      await settleProgramme(programmeId);
      return ended;
    },

    joinProgramme: (userId, programmeId) => setParticipation(userId, programmeId, true),
    leaveProgramme: (userId, programmeId) => setParticipation(userId, programmeId, false),
  };
}
