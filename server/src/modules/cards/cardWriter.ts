import { EMPTY_DECORATION, type CardInput } from '@rackmates/core/models/cards';
import { mapInBatches, WORKOUT_DOCUMENT_BATCH_SIZE } from '../../infrastructure/database/batches';
import type { Transaction } from '../../infrastructure/database/transaction';
import type { Infrastructure } from '../../infrastructure/infrastructure';
import {
  deleteFieldChanges,
  listFieldChanges,
  mergeLoggedCopy,
  type LogKey,
} from '../fieldChangeLogs';
import type { MediaService } from '../media/service';
import type { MessagesService, PostDraft } from '../messages/service';
import { loadCardContentBuilder, type CardReaderDependencies } from './cardReader';
import * as repository from './repository';

type StoredCard = repository.StoredCard;

export interface CardWriterDependencies
  extends CardReaderDependencies, Pick<Infrastructure, 'clock'> {
  media: MediaService;
  messages: MessagesService;
}

/** Changes a card together with its media and posts. The author and their crews must be locked. */
interface CardWriter {
  saveCard: (
    transaction: Transaction,
    card: StoredCard,
    changes: Partial<StoredCard>,
  ) => Promise<StoredCard>;
  /** Without `input`, posts the stats alone. */
  postCard: (transaction: Transaction, card: StoredCard, input?: CardInput) => Promise<StoredCard>;
  refreshPosts: (
    transaction: Transaction,
    authorId: string,
    cards: readonly StoredCard[],
  ) => Promise<void>;
  deleteCard: (transaction: Transaction, card: StoredCard) => Promise<StoredCard>;
}

function getLogKey({ userId, id }: StoredCard): LogKey {
  return { userId, entityKind: 'card', entityId: id };
}

/** A selfie that the card no longer has dates a copy that names no revision. */
async function findSelfieRevision(
  { database }: Transaction,
  card: StoredCard,
  selfieMediaId: string | null,
): Promise<number | undefined> {
  if (selfieMediaId === null || selfieMediaId === card.decoration.selfieMediaId) return undefined;
  const changes = await listFieldChanges(database, getLogKey(card));
  return changes.findLast(({ previousValue }) => previousValue === selfieMediaId)?.baseRevision;
}

/** Returns the changes to `card`, or `null` when it already has everything in `input`. */
async function mergeDecoration(
  transaction: Transaction,
  card: StoredCard,
  { decoration: edited, ...input }: CardInput,
  now: number,
): Promise<Partial<StoredCard> | null> {
  if (!edited) return null;
  const revision =
    input.revision ?? (await findSelfieRevision(transaction, card, edited.selfieMediaId)) ?? 0;
  const stored = { ...card.decoration, updatedAt: card.updatedAt, revision: card.revision };
  const copy = { ...edited, ...input, revision };
  const merged = await mergeLoggedCopy(transaction.database, getLogKey(card), stored, copy, now);
  if (merged === stored) return null;
  const { updatedAt, revision: _, ...decoration } = merged;
  // A story image shows the old decoration, which the author may have removed on purpose.
  return { decoration, updatedAt, storyMediaId: null };
}

export function createCardWriter(dependencies: CardWriterDependencies): CardWriter {
  const { clock, media, memberships, messages } = dependencies;

  async function buildPosts(
    { database }: Transaction,
    authorId: string,
    cards: readonly StoredCard[],
  ): Promise<PostDraft[]> {
    const decorationsById = new Map(cards.map(({ id, decoration }) => [id, decoration]));
    const workouts = await repository.listFinishedWorkouts(database, [...decorationsById.keys()]);
    const buildContent = await loadCardContentBuilder(dependencies, database, authorId, workouts);
    return workouts.map((workout) => ({
      refId: workout.id,
      refKey: '',
      senderId: authorId,
      post: {
        kind: 'card',
        stats: buildContent(workout).stats,
        decoration: decorationsById.get(workout.id) ?? EMPTY_DECORATION,
      },
    }));
  }

  async function notifyReaders(
    { database, emitEvent }: Transaction,
    authorId: string,
    cards: readonly StoredCard[],
  ): Promise<void> {
    const crewMateIds = await memberships.listCrewMateIds(database, authorId);
    const cardIds = cards.map(({ id }) => id);
    emitEvent([authorId, ...crewMateIds], 'card:update', { authorId, cardIds });
  }

  async function createPosts(transaction: Transaction, card: StoredCard): Promise<void> {
    const [crewIds, posts] = await Promise.all([
      memberships.listCrewIds(transaction.database, card.userId),
      buildPosts(transaction, card.userId, [card]),
    ]);
    await messages.upsertPosts(transaction, crewIds, posts);
    await notifyReaders(transaction, card.userId, [card]);
  }

  const saveCard: CardWriter['saveCard'] = async (transaction, card, changes) => {
    const { userId, decoration, storyMediaId } = card;
    const next = { ...card, ...changes };
    await media.replaceMedia(
      transaction,
      userId,
      decoration.selfieMediaId,
      next.decoration.selfieMediaId,
    );
    await media.replaceMedia(transaction, userId, storyMediaId, next.storyMediaId);
    return repository.updateCard(transaction.database, next);
  };

  const refreshPosts: CardWriter['refreshPosts'] = async (transaction, authorId, cards) => {
    const postedCards = cards.filter(({ status }) => status === 'posted');
    if (postedCards.length === 0) return;
    const posts = await mapInBatches(postedCards, WORKOUT_DOCUMENT_BATCH_SIZE, (batch) =>
      buildPosts(transaction, authorId, batch),
    );
    await messages.updatePosts(transaction, posts);
    await notifyReaders(transaction, authorId, postedCards);
  };

  return {
    saveCard,
    refreshPosts,

    async postCard(transaction, card, input) {
      if (card.status === 'deleted') return card;
      const edit = input && (await mergeDecoration(transaction, card, input, clock.now()));
      if (card.status === 'posted' && !edit) return card;
      const postedCard = await saveCard(transaction, card, { ...edit, status: 'posted' });
      // An edit does not send an old card to a crew that the author joined since.
      await (card.status === 'draft'
        ? createPosts(transaction, postedCard)
        : refreshPosts(transaction, card.userId, [postedCard]));
      return postedCard;
    },

    async deleteCard(transaction, card) {
      if (card.status === 'deleted') return card;
      await messages.deletePosts(transaction, [{ kind: 'card', refId: card.id, refKey: '' }]);
      await notifyReaders(transaction, card.userId, [card]);
      await deleteFieldChanges(transaction.database, getLogKey(card));
      return saveCard(transaction, card, {
        status: 'deleted',
        decoration: EMPTY_DECORATION,
        storyMediaId: null,
      });
    },
  };
}
