import type { Challenge, ChallengeInput } from '@rackmates/core/models/challenges';
import type { User } from '@rackmates/core/models/users';
import {
  acceptInvitation,
  assertChallengeAllowed,
  assertChallengeCancellable,
  assertChallengeJoinable,
  cancelChallenge,
  declineInvitation,
  isSameChallenge,
  type ChallengeAction,
  type ChallengeActionContext,
} from '@rackmates/core/rules/challengeActions';
import { advanceChallenge, getChallengeWindow } from '@rackmates/core/rules/challengeLifecycle';
import {
  isParticipant,
  listParticipantIds,
  rankChallenge,
} from '@rackmates/core/rules/challengeScores';
import type { Database } from '../../infrastructure/database/database';
import type { Transaction } from '../../infrastructure/database/transaction';
import type { Infrastructure } from '../../infrastructure/infrastructure';
import { createNotFoundError } from '../errors';
import type { MembershipsService } from '../memberships/service';
import type { UsersService } from '../users/service';
import type { ChallengeWriter } from './challengeWriter';
import { listTimeZones } from './entryRepository';
import { scoreEntries } from './entryScoring';
import * as repository from './repository';
import type { StoredChallenge } from './repository';

type ChallengeCommand = (userId: string, challengeId: string) => Promise<Challenge>;

type ChallengeChange = (
  transaction: Transaction,
  challenge: StoredChallenge,
  context: ChallengeActionContext,
) => Promise<StoredChallenge>;

/** Each command is idempotent, so that a client can repeat it after a lost response. */
export interface ChallengeCommands {
  /** A repeated `challengeId` with other terms replaces the challenge, as long as it can be cancelled. */
  createChallenge: (
    userId: string,
    challengeId: string,
    input: ChallengeInput,
  ) => Promise<Challenge>;
  acceptChallenge: ChallengeCommand;
  declineChallenge: ChallengeCommand;
  joinChallenge: ChallengeCommand;
  cancelChallenge: ChallengeCommand;
}

export interface ChallengeCommandDependencies extends Pick<
  Infrastructure,
  'clock' | 'runTransaction'
> {
  memberships: MembershipsService;
  users: UsersService;
}

/** Rejects with `not_found` unless the user is a member of the challenge's crew. */
export async function getChallengeAsMember(
  memberships: MembershipsService,
  database: Database,
  userId: string,
  challengeId: string,
): Promise<StoredChallenge> {
  const challenge = await repository.getChallenge(database, challengeId);
  if (await memberships.findRole(database, challenge.crewId, userId)) return challenge;
  throw createNotFoundError('challengeId', challengeId);
}

/** An omitted `scoring` is unchanged while the type is. */
function keepScoring(input: ChallengeInput, { type, scoring }: StoredChallenge): ChallengeInput {
  return input.type === type ? { scoring, ...input } : input;
}

export function createChallengeCommands(
  { clock, memberships, runTransaction, users }: ChallengeCommandDependencies,
  { advanceCrews, deleteChallenge, saveChallenge, saveParticipants }: ChallengeWriter,
): ChallengeCommands {
  /** The crew lock serializes concurrent commands, which keeps the crew within MAX_ACTIVE_CHALLENGES. */
  async function lockCrewChallenges(
    transaction: Transaction,
    user: User,
    crewId: string,
  ): Promise<
    { crewChallenges: StoredChallenge[] } & Omit<ChallengeActionContext, 'crewChallenges'>
  > {
    const [, role] = await Promise.all([
      memberships.lockCrews(transaction, [crewId]),
      memberships.findRole(transaction.database, crewId, user.id),
    ]);
    if (!role) throw createNotFoundError('crewId', crewId);
    const now = clock.now();
    return {
      user: { ...user, isCrewOwner: role === 'owner' },
      now,
      crewChallenges: await advanceCrews(transaction, [crewId], now),
    };
  }

  async function listInitialParticipantIds(
    database: Database,
    userId: string,
    { crewId, opponentId }: ChallengeInput,
  ): Promise<string[]> {
    if (opponentId === null) return memberships.listMemberIds(database, crewId);
    await memberships.assertCrewMember(database, crewId, opponentId);
    await users.assertNotBlocked(database, userId, opponentId);
    return [userId, opponentId];
  }

  async function insertChallenge(
    transaction: Transaction,
    user: User,
    input: ChallengeInput & Pick<StoredChallenge, 'id' | 'replacementCount'>,
  ): Promise<StoredChallenge> {
    const { database } = transaction;
    const context = await lockCrewChallenges(transaction, user, input.crewId);
    const { now } = context;
    assertChallengeAllowed(input, context);
    const userIds = await listInitialParticipantIds(database, user.id, input);
    const isInserted = await repository.insertChallenge(database, {
      ...input,
      ...getChallengeWindow(input, await listTimeZones(database, userIds), now),
      creatorId: user.id,
      createdAt: now,
      status: input.scope === '1v1' ? 'pending' : 'active',
    });
    if (!isInserted) throw createNotFoundError('challengeId', input.id);
    await scoreEntries(database, await repository.getChallenge(database, input.id), userIds);
    const challenge = await repository.getChallenge(database, input.id);
    return saveChallenge(transaction, null, advanceChallenge(challenge, now));
  }

  async function repeatCreation(
    transaction: Transaction,
    user: User,
    { id, crewId, creator }: StoredChallenge,
    input: ChallengeInput,
  ): Promise<StoredChallenge> {
    if (creator?.id !== user.id) throw createNotFoundError('challengeId', id);
    await memberships.lockCrews(transaction, [crewId, input.crewId]);
    const context = await lockCrewChallenges(transaction, user, crewId);
    const existing = await repository.getChallenge(transaction.database, id);
    if (isSameChallenge(existing, input, user.id)) return existing;
    assertChallengeCancellable(existing, context);
    await deleteChallenge(transaction, existing);
    const replacementCount = existing.replacementCount + 1;
    return insertChallenge(transaction, user, { ...input, id, replacementCount });
  }

  function createCommand(applyChange: ChallengeChange): ChallengeCommand {
    return (userId, challengeId) =>
      runTransaction(async (transaction) => {
        const { database } = transaction;
        const [user, crewId] = await Promise.all([
          users.lockUser(transaction, userId),
          repository.findMemberCrewId(database, userId, challengeId),
        ]);
        if (!crewId) throw createNotFoundError('challengeId', challengeId);
        const context = await lockCrewChallenges(transaction, user, crewId);
        // The challenge may have changed before the lock was granted.
        const challenge =
          context.crewChallenges.find(({ id }) => id === challengeId) ??
          (await repository.getChallenge(database, challengeId));
        if (challenge.crewId !== crewId) throw createNotFoundError('challengeId', challengeId);
        return rankChallenge(await applyChange(transaction, challenge, context));
      });
  }

  function createClosingCommand(applyAction: ChallengeAction): ChallengeCommand {
    return createCommand((transaction, challenge, context) =>
      saveChallenge(transaction, challenge, applyAction(challenge, context)),
    );
  }

  return {
    createChallenge: (userId, id, input) =>
      runTransaction(async (transaction) => {
        const [user, [existing]] = await Promise.all([
          users.lockUser(transaction, userId),
          repository.listChallenges(transaction.database, [id]),
        ]);
        return rankChallenge(
          existing
            ? await repeatCreation(transaction, user, existing, keepScoring(input, existing))
            : await insertChallenge(transaction, user, { ...input, id, replacementCount: 0 }),
        );
      }),

    acceptChallenge: createCommand(async (transaction, challenge, context) => {
      const accepted = acceptInvitation(challenge, context);
      // The baseline of a lift gain ends at the acceptance.
      await scoreEntries(transaction.database, accepted, listParticipantIds(accepted));
      return saveParticipants(transaction, challenge, context.now, accepted);
    }),

    joinChallenge: createCommand(async (transaction, challenge, { user, now }) => {
      if (isParticipant(challenge, user.id)) return challenge;
      assertChallengeJoinable(challenge);
      await scoreEntries(transaction.database, challenge, [user.id]);
      return saveParticipants(transaction, challenge, now);
    }),

    declineChallenge: createClosingCommand(declineInvitation),
    cancelChallenge: createClosingCommand(cancelChallenge),
  };
}
