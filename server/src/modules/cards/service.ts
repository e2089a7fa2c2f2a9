import type { Card, CardInput, CardState, StoryImageInput } from '@rackmates/core/models/cards';
import type { ChangePage, ChangeQuery } from '@rackmates/core/models/changeFeeds';
import { HOUR_MS } from '@rackmates/core/rules/calendar';
import { assertClientTimestamp } from '@rackmates/core/rules/timestamps';
import { runInSnapshot, type Transaction } from '../../infrastructure/database/transaction';
import type { Infrastructure } from '../../infrastructure/infrastructure';
import type { PreparedChange, WorkoutChange } from '../changes';
import { createNotFoundError } from '../errors';
import type { UsersService } from '../users/service';
import { listCardPartnerIds } from './cardPartners';
import { readCard } from './cardReader';
import { createCardWriter, type CardWriterDependencies } from './cardWriter';
import * as repository from './repository';

/** The app can be suspended with the editor open; the stats are then posted after this time. */
const DRAFT_TIMEOUT_MS = HOUR_MS;

export interface CardsService {
  listCardChanges: (userId: string, query: ChangeQuery) => Promise<ChangePage<CardState>>;
  getCard: (viewerId: string, cardId: string) => Promise<Card>;
  listPartnerIds: (viewerId: string, cardId: string) => Promise<string[]>;
  postCard: (userId: string, cardId: string, input: CardInput) => Promise<CardState>;
  deleteCard: (userId: string, cardId: string) => Promise<CardState>;
  saveStoryImage: (userId: string, cardId: string, input: StoryImageInput) => Promise<void>;
  /** Deletes any user's card, for the operator. */
  deleteCardAsOperator: (transaction: Transaction, cardId: string) => Promise<void>;
  postExpiredDrafts: () => Promise<void>;
  prepareWorkoutChange: (
    transaction: Transaction,
    change: WorkoutChange,
  ) => Promise<PreparedChange>;
  /** Recomputes the cards of workouts whose PRs changed. */
  refreshCards: (
    transaction: Transaction,
    userId: string,
    workoutIds: readonly string[],
  ) => Promise<void>;
}

interface CardsDependencies
  extends CardWriterDependencies, Pick<Infrastructure, 'logger' | 'runTransaction'> {
  users: UsersService;
}

export function createCardsService(dependencies: CardsDependencies): CardsService {
  const { clock, database, logger, memberships, runTransaction, users } = dependencies;
  const writer = createCardWriter(dependencies);

  async function lockOwnCard(
    transaction: Transaction,
    userId: string,
    cardId: string,
  ): Promise<repository.StoredCard> {
    const [, [card]] = await Promise.all([
      users.lockUser(transaction, userId),
      repository.listCards(transaction.database, [cardId]),
      memberships.lockUserCrews(transaction, userId),
    ]);
    if (card?.userId !== userId) throw createNotFoundError('cardId', cardId);
    return card;
  }

  function postCard(userId: string, cardId: string, input?: CardInput): Promise<CardState> {
    return runTransaction(async (transaction) => {
      const card = await lockOwnCard(transaction, userId, cardId);
      if (input) assertClientTimestamp('updatedAt', input.updatedAt, clock.now());
      return writer.postCard(transaction, card, input);
    });
  }

  /** Locks another user, so it must not run inside the joiner's transaction. */
  async function refreshStarterPost(cardId: string): Promise<void> {
    const [card] = await repository.listCards(database, [cardId]);
    if (card?.status !== 'posted') return;
    await runTransaction(async (transaction) =>
      writer.refreshPosts(transaction, card.userId, [
        await lockOwnCard(transaction, card.userId, cardId),
      ]),
    );
  }

  return {
    listCardChanges: (userId, query) =>
      runInSnapshot(database, (snapshot) => repository.listCardChanges(snapshot, userId, query)),

    getCard: (viewerId, cardId) => readCard(dependencies, viewerId, cardId),

    listPartnerIds: (viewerId, cardId) => listCardPartnerIds(dependencies, viewerId, cardId),

    postCard,

    deleteCard: (userId, cardId) =>
      runTransaction(async (transaction) =>
        writer.deleteCard(transaction, await lockOwnCard(transaction, userId, cardId)),
      ),

    saveStoryImage: (userId, cardId, { mediaId, cardUpdatedAt }) =>
      runTransaction(async (transaction) => {
        const card = await lockOwnCard(transaction, userId, cardId);
        if (card.status !== 'posted' || card.updatedAt !== cardUpdatedAt) return;
        await writer.saveCard(transaction, card, { storyMediaId: mediaId });
      }),

    async deleteCardAsOperator(transaction, cardId) {
      const [card] = await repository.listCards(transaction.database, [cardId]);
      if (!card) throw createNotFoundError('cardId', cardId);
      await writer.deleteCard(transaction, await lockOwnCard(transaction, card.userId, cardId));
    },

    async postExpiredDrafts() {
      const createdBefore = new Date(clock.now() - DRAFT_TIMEOUT_MS);
      const drafts = await repository.listDraftsCreatedBefore(database, createdBefore);
      for (const { id, userId } of drafts) {
        await postCard(userId, id).catch((error: unknown) =>
          logger.error({ err: error, cardId: id }, 'posting an expired draft failed'),
        );
      }
    },

    async prepareWorkoutChange(transaction, change) {
      const { user, workoutId, previous, current, isAutoFinished, isDeletion } = change;
      if (!previous && current?.importId === null) {
        // The starter can have posted before any set of this workout reached the server.
        const groupId = current.joinedWorkoutId;
        if (groupId) transaction.runAfterCommit(() => refreshStarterPost(groupId));
        const draft = await repository.insertDraft(transaction.database, {
          id: workoutId,
          userId: user.id,
          createdAt: new Date(clock.now()),
        });
        // A workout that an unseen tick brings back still has its deleted card.
        if (draft) {
          return async () => {
            if (isAutoFinished) await writer.postCard(transaction, draft);
          };
        }
      }
      return async () => {
        const [card] = await repository.listCards(transaction.database, [workoutId]);
        if (!card) return;
        await (current && !isDeletion
          ? writer.refreshPosts(transaction, user.id, [card])
          : writer.deleteCard(transaction, card));
      };
    },

    async refreshCards(transaction, userId, workoutIds) {
      if (workoutIds.length === 0) return;
      const cards = await repository.listCards(transaction.database, workoutIds);
      await writer.refreshPosts(transaction, userId, cards);
    },
  };
}
