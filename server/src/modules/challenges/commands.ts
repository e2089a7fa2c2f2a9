import type { Challenge, ChallengeInput, ChallengeState } from '@rackmates/core/models/challenges';
import {
  acceptInvitation,
  assertChallengeAllowed,
  cancelChallenge,
  declineInvitation,
  type ChallengeAction,
  type ChallengeActionContext,
} from '@rackmates/core/rules/challengeActions';
import { advanceChallenge, getChallengeWindow } from '@rackmates/core/rules/challengeLifecycle';
import { rankChallenge } from '@rackmates/core/rules/challengeScores';
import type { Database } from '../../infrastructure/database/database';
import type { Transaction } from '../../infrastructure/database/transaction';
import type { Infrastructure } from '../../infrastructure/infrastructure';
import { createNotFoundError } from '../errors';
import type { MembershipsService } from '../memberships/service';
import type { UsersService } from '../users/service';
import type { ChallengeWriter } from './challengeWriter';
import * as entryRepository from './entryRepository';
import * as repository from './repository';

type ChallengeCommand = (userId: string, challengeId: string) => Promise<Challenge>;

/** Each command is idempotent, so that a client can repeat it after a lost response. */
export interface ChallengeCommands {
  createChallenge: (
    userId: string,
    challengeId: string,
    input: ChallengeInput,
  ) => Promise<Challenge>;
  acceptChallenge: ChallengeCommand;
  declineChallenge: ChallengeCommand;
  cancelChallenge: ChallengeCommand;
}

export interface ChallengeCommandDependencies extends Pick<
  Infrastructure,
  'clock' | 'runTransaction'
> {
  memberships: MembershipsService;
  users: UsersService;
}

async function getChallenge(database: Database, challengeId: string): Promise<ChallengeState> {
  const [challenge] = await repository.listChallenges(database, [challengeId]);
  if (!challenge) throw createNotFoundError('challengeId', challengeId);
  return challenge;
}

/** Rejects with `not_found` unless the user is a member of the challenge's crew. */
export async function getChallengeAsMember(
  memberships: MembershipsService,
  database: Database,
  userId: string,
  challengeId: string,
): Promise<ChallengeState> {
  const challenge = await getChallenge(database, challengeId);
  if (await memberships.findRole(database, challenge.crewId, userId)) return challenge;
  throw createNotFoundError('challengeId', challengeId);
}

export function createChallengeCommands(
  { clock, memberships, runTransaction, users }: ChallengeCommandDependencies,
  { advanceCrews, saveChallenge }: ChallengeWriter,
): ChallengeCommands {
  /** The crew lock serializes concurrent commands, which keeps the crew within MAX_ACTIVE_CHALLENGES. */
  async function lockCrewChallenges(
    transaction: Transaction,
    userId: string,
    crewId: string,
  ): Promise<ChallengeActionContext> {
    const user = await users.lockUser(transaction, userId);
    await memberships.lockCrews(transaction, [crewId]);
    await memberships.assertCrewMember(transaction.database, crewId, userId);
    const now = clock.now();
    return { user, now, crewChallenges: await advanceCrews(transaction, [crewId], now) };
  }

  async function listParticipantIds(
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
    id: string,
    input: ChallengeInput,
    context: ChallengeActionContext,
  ): Promise<ChallengeState> {
    const { database } = transaction;
    const { user, now } = context;
    assertChallengeAllowed(input, context);
    const userIds = await listParticipantIds(database, user.id, input);
    const isInserted = await repository.insertChallenge(database, {
      ...input,
      ...getChallengeWindow(input, user.timeZone, now),
      id,
      creatorId: user.id,
      createdAt: now,
      status: input.scope === '1v1' ? 'pending' : 'active',
    });
    if (!isInserted) throw createNotFoundError('challengeId', id);
    await entryRepository.insertScoredEntries(database, { challengeIds: [id], userIds });
    const challenge = advanceChallenge(await getChallenge(database, id), now);
    await saveChallenge(transaction, null, challenge);
    return challenge;
  }

  function createCommand(applyAction: ChallengeAction): ChallengeCommand {
    return (userId, challengeId) =>
      runTransaction(async (transaction) => {
        const { database } = transaction;
        const { crewId } = await getChallengeAsMember(memberships, database, userId, challengeId);
        const context = await lockCrewChallenges(transaction, userId, crewId);
        // The challenge may have changed before the lock was granted.
        const previous = await getChallenge(database, challengeId);
        const current = applyAction(previous, context);
        await saveChallenge(transaction, previous, current);
        return rankChallenge(current);
      });
  }

  return {
    createChallenge: (userId, challengeId, input) =>
      runTransaction(async (transaction) => {
        const context = await lockCrewChallenges(transaction, userId, input.crewId);
        const [existing] = await repository.listChallenges(transaction.database, [challengeId]);
        if (existing && (existing.creator?.id !== userId || existing.crewId !== input.crewId)) {
          throw createNotFoundError('challengeId', challengeId);
        }
        return rankChallenge(
          existing ?? (await insertChallenge(transaction, challengeId, input, context)),
        );
      }),

    acceptChallenge: createCommand(acceptInvitation),
    declineChallenge: createCommand(declineInvitation),
    cancelChallenge: createCommand(cancelChallenge),
  };
}
