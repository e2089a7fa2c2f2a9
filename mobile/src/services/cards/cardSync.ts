import {
  cardStateSchema,
  EMPTY_DECORATION,
  type CardDecoration,
  type CardState,
} from '@rackmates/core/models/cards';
import { applyEdits, recordEdits } from '@rackmates/core/rules/fieldMerge';
import { getNextUpdatedAt } from '@rackmates/core/rules/timestamps';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AccountStorage } from '../accountStorage';
import type { Clock } from '../device/clock';
import type { Outbox } from '../outbox/outbox';
import type { EntityRecords } from '../outbox/types';
import { createCardKind, createStoryImageKind, type CardChange } from './cardKinds';
import { createMediaFiles, type MediaFiles, type MediaFilesOptions } from './mediaFiles';
import { createSelfieArchive } from './selfieArchive';

const RECENT_CARDS_KEY = 'recentCards';
const MAX_RECENT_CARDS = 10;

export interface CardSyncState {
  /** What the editor holds. A draft never leaves the device. */
  drafts: EntityRecords<CardChange>;
  /** Posts, edits and deletions that the server has not acknowledged. */
  changes: EntityRecords<CardChange>;
  /** The last cards that this device saved, so that they can be viewed, edited and shared offline. */
  recentCards: readonly CardState[];
}

type CardVersion = Pick<CardState, 'id' | 'updatedAt'>;
type EditedCard = Pick<CardState, 'id' | 'decoration'>;

export interface CardSync extends Pick<MediaFiles, 'findFileUri'> {
  store: StoreApi<CardSyncState>;
  createDraft: (cardId: string) => void;
  /** Applies `changes` to the draft, which starts as a copy of `card`. */
  updateDraft: (card: EditedCard, changes: Partial<CardDecoration>) => void;
  saveDraftSelfie: (card: EditedCard, sourceUri: string) => Promise<void>;
  discardDraft: (cardId: string) => void;
  /** Posts the fields of `decoration` that the draft changed, or all of them without a draft. */
  postCard: (card: CardVersion, decoration: CardDecoration) => void;
  /** Discards the draft and posts the stats alone. */
  postStats: (cardId: string) => void;
  deleteCard: (cardId: string) => void;
  /** Drops everything held for the card of a deleted workout. */
  evictCard: (cardId: string) => void;
  saveStoryImage: (card: CardVersion, sourceUri: string) => Promise<void>;
  /** Deletes the archived selfies that neither a recent card nor one of `usedMediaIds` names. */
  pruneSelfies: (usedMediaIds: readonly string[]) => Promise<void>;
}

interface CardSyncOptions extends MediaFilesOptions {
  outbox: Outbox;
  storage: AccountStorage;
  clock: Clock;
}

function setEditTimes(fields: object, editedAt: number): Record<string, number> {
  return Object.fromEntries(Object.keys(fields).map((field) => [field, editedAt]));
}

export function createCardSync(options: CardSyncOptions): CardSync {
  const { apiClient, clock, outbox, storage } = options;
  const mediaFiles = createMediaFiles(options);
  const selfieArchive = createSelfieArchive(options);
  const store = createStore<CardSyncState>(() => ({
    drafts: {},
    changes: {},
    recentCards: storage.readValue(RECENT_CARDS_KEY, () => cardStateSchema.array()) ?? [],
  }));

  const listRecentSelfieIds = (): string[] =>
    store.getState().recentCards.flatMap(({ decoration }) => decoration.selfieMediaId ?? []);

  async function updateArchive(cardId: string, selfieMediaId?: string | null): Promise<void> {
    const previousCard = store.getState().recentCards.find(({ id }) => id === cardId);
    const previousId = previousCard?.decoration.selfieMediaId;
    if (selfieMediaId === previousId) return;
    if (selfieMediaId) await selfieArchive.addSelfie(selfieMediaId);
    if (previousId) await selfieArchive.deleteSelfie(previousId);
  }

  function replaceRecentCard(cardId: string, card: CardState | null): void {
    updateArchive(cardId, card?.decoration.selfieMediaId).catch(console.warn);
    const otherCards = store.getState().recentCards.filter(({ id }) => id !== cardId);
    const recentCards = card ? [card, ...otherCards].slice(0, MAX_RECENT_CARDS) : otherCards;
    store.setState({ recentCards });
    void storage.writeValue(RECENT_CARDS_KEY, recentCards);
  }

  const cardKind = createCardKind({
    apiClient,
    mediaFiles,
    onCardSaved: (card) => replaceRecentCard(card.id, card),
  });
  const changes = outbox.registerKind(cardKind);
  // A separate collection, so that editing a card that is still queued does not take it out of the queue.
  const drafts = outbox.registerKind({ ...cardKind, name: 'cardDraft' });
  const storyImages = outbox.registerKind(createStoryImageKind(apiClient, mediaFiles));

  const listUsedFileNames = (): string[] => [
    ...outbox.listFileNames(),
    ...listRecentSelfieIds().map(mediaFiles.getFileName),
  ];
  let usedFileNames = listUsedFileNames();

  function deleteReleasedFiles(): void {
    const previousFileNames = usedFileNames;
    usedFileNames = listUsedFileNames();
    if (previousFileNames.every((fileName) => usedFileNames.includes(fileName))) return;
    // A restart must not restore an entity whose file is gone. After a failure, the next released file retries it.
    storage
      .flushWrites()
      .then(() => mediaFiles.deleteFilesExcept(listUsedFileNames))
      .catch(() => undefined);
  }

  changes.observeRecords((records) => store.setState({ changes: records }));
  drafts.observeRecords((records) => store.setState({ drafts: records }));
  storyImages.observeRecords(deleteReleasedFiles);
  store.subscribe(deleteReleasedFiles);

  const updateDraft: CardSync['updateDraft'] = ({ id, decoration }, decorationChanges) => {
    const draft = drafts.getRecords()[id]?.entity;
    const current = draft?.decoration ?? decoration;
    const editTimes = draft?.editTimes ?? recordEdits(decoration, current, 0);
    drafts.saveDraft({
      id,
      decoration: { ...current, ...decorationChanges },
      updatedAt: 0,
      editTimes: { ...editTimes, ...recordEdits(current, decorationChanges, 0) },
      isDeletion: false,
    });
  };

  function queueChange(id: string, change: Partial<CardChange>): void {
    changes.saveEntity({ id, decoration: null, updatedAt: 0, isDeletion: false, ...change });
    drafts.removeEntity(id);
  }

  const postCard: CardSync['postCard'] = (card, decoration) => {
    const updatedAt = getNextUpdatedAt(card.updatedAt, clock.now());
    const draft = drafts.getRecords()[card.id]?.entity;
    const queued = changes.getRecords()[card.id]?.entity;
    // An edit counts from when it is posted, however long it was a draft.
    const draftEdits =
      draft?.editTimes &&
      recordEdits({ ...draft.decoration, editTimes: draft.editTimes }, decoration, 0);
    const editTimes = setEditTimes(draftEdits ?? decoration, updatedAt);
    const queuedEditTimes = queued?.editTimes ?? setEditTimes(queued?.decoration ?? {}, updatedAt);
    queueChange(card.id, {
      decoration: applyEdits(queued?.decoration ?? decoration, decoration, editTimes),
      updatedAt,
      editTimes: { ...queuedEditTimes, ...editTimes },
    });
  };

  return {
    store,
    findFileUri: mediaFiles.findFileUri,
    createDraft: (id) => updateDraft({ id, decoration: EMPTY_DECORATION }, {}),
    updateDraft,
    saveDraftSelfie: (card, sourceUri) =>
      mediaFiles.saveFile(sourceUri, (selfieMediaId) => updateDraft(card, { selfieMediaId })),
    discardDraft: drafts.removeEntity,
    postCard,
    postStats: (cardId) =>
      changes.getRecords()[cardId] ? drafts.removeEntity(cardId) : queueChange(cardId, {}),
    deleteCard(cardId) {
      storyImages.removeEntity(cardId);
      queueChange(cardId, { isDeletion: true });
    },
    evictCard(cardId) {
      for (const collection of [storyImages, changes, drafts]) collection.removeEntity(cardId);
      replaceRecentCard(cardId, null);
    },
    pruneSelfies: (usedMediaIds) =>
      selfieArchive.deleteSelfiesExcept(() => [...usedMediaIds, ...listRecentSelfieIds()]),
    saveStoryImage: ({ id, updatedAt }, sourceUri) =>
      mediaFiles.saveFile(sourceUri, (mediaId) =>
        storyImages.saveEntity({ id, mediaId, cardUpdatedAt: updatedAt }),
      ),
  };
}
