import {
  EMPTY_DECORATION,
  type CardDecoration,
  type CardState,
} from '@rackmates/core/models/cards';
import { applyEdits } from '@rackmates/core/rules/fieldMerge';
import { reuseIfEqual } from '@rackmates/core/rules/structure';
import type { CardChange } from './cardKinds';
import type { CardSyncState } from './cardSync';

/** What the device holds for one card. */
interface CardSources {
  recentCard: CardState | undefined;
  change: CardChange | undefined;
  hasDraft: boolean;
}

export function selectCardSources(
  { drafts, changes, recentCards }: CardSyncState,
  cardId: string,
): CardSources {
  return {
    recentCard: recentCards.find(({ id }) => id === cardId),
    change: changes[cardId]?.entity,
    hasDraft: cardId in drafts,
  };
}

/** By the edited decoration, then by the stored one. */
const decorationPreviews = new WeakMap<CardDecoration, WeakMap<CardDecoration, CardDecoration>>();

/** An unchanged result keeps its identity, because store selectors call this. */
function previewDecoration(
  stored: CardDecoration,
  edited: CardDecoration,
  editTimes: CardChange['editTimes'],
): CardDecoration {
  if (!editTimes) return edited;
  const previews = decorationPreviews.get(edited) ?? new WeakMap<CardDecoration, CardDecoration>();
  const preview =
    previews.get(stored) ?? reuseIfEqual(edited, applyEdits(stored, edited, editTimes));
  decorationPreviews.set(edited, previews.set(stored, preview));
  return preview;
}

/** Returns the card as it will be once the device has synced, or `undefined` when no source has it. */
export function resolveCardState(
  id: string,
  { recentCard, change, hasDraft }: CardSources,
  fetchedCard?: CardState,
): CardState | undefined {
  const serverCard =
    (recentCard?.revision ?? -1) > (fetchedCard?.revision ?? -1) ? recentCard : fetchedCard;
  if (!serverCard && !change && !hasDraft) return undefined;
  const {
    status = 'draft',
    decoration = EMPTY_DECORATION,
    updatedAt = 0,
    revision = 0,
  } = serverCard ?? {};
  const card: CardState = { id, status, decoration, updatedAt, revision };
  if (!change || status === 'deleted') return card;
  if (change.isDeletion) return { ...card, status: 'deleted', decoration: EMPTY_DECORATION };
  if (!change.decoration) return { ...card, status: 'posted' };
  return {
    ...card,
    status: 'posted',
    decoration: previewDecoration(decoration, change.decoration, change.editTimes),
    updatedAt: Math.max(updatedAt, change.updatedAt),
  };
}
