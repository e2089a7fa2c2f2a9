import {
  cardDecorationSchema,
  newCaptionSchema,
  type Card,
  type CardDecoration,
} from '@rackmates/core/models/cards';
import { MAX_CAPTION_LENGTH } from '@rackmates/core/models/limits';
import { replaceEqualDeep } from '@tanstack/react-query';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { pickPhoto, recoverPickedPhoto, type PhotoSource } from '../../actions/device/photoPicker';
import { useLeaveGuard } from '../../hooks/ui/useLeaveGuard';
import { goBack } from '../../navigation/routes/navigation';
import { getIssueMessage } from '../../services/errorMessages';
import { getSession } from '../../stores/account/accountSession';
import { takeInterruptedPick, trackPick } from '../../stores/account/pendingPickStore';
import { useCardsStore } from '../../stores/cards/cardsStore';
import { confirmDiscardChanges } from '../../stores/overlays/dialogStore';
import { showErrorToast, showToast } from '../../stores/overlays/toastStore';
import { useConnectionStore } from '../../stores/sync/connectionStore';
import { runAfterPaint } from '../../utils/runAfterPaint';

const SELFIE_OPTIONS = {
  maxEdgePx: 1600,
  purpose: 'take your gym selfie',
  camera: 'front',
} as const;

export interface CardEditorState {
  decoration: CardDecoration;
  hasChanges: boolean;
  isValid: boolean;
  captionError: string | undefined;
  isSelfiePending: boolean;
  updateDecoration: (changes: Partial<CardDecoration>) => void;
  pickSelfie: (source: PhotoSource) => Promise<void>;
  postCard: () => void;
}

function isChangedDecoration(
  { decoration }: Card,
  draft: CardDecoration | null | undefined,
): boolean {
  return replaceEqualDeep(decoration, draft ?? decoration) !== decoration;
}

function closeDraft({ id, status }: Card): void {
  if (status === 'draft') getSession().cardSync.postStats(id);
  else getSession().cardSync.discardDraft(id);
}

async function confirmDiscardDraft(card: Card): Promise<boolean> {
  const isConfirmed = await confirmDiscardChanges(
    card.status === 'draft'
      ? 'Your card will show the stats alone, without your selfie, stickers, caption, song or backdrop.'
      : 'Your card stays as it was.',
  );
  if (isConfirmed) closeDraft(card);
  return isConfirmed;
}

/** Closes the draft, after a confirmation when that would lose a change. */
function confirmLeaveEditor(card: Card): true | Promise<boolean> {
  // Post removes the draft and leaves in one event, so the rendered draft would be stale here.
  const draft = useCardsStore.getState().drafts[card.id]?.entity.decoration;
  if (isChangedDecoration(card, draft)) return confirmDiscardDraft(card);
  closeDraft(card);
  return true;
}

export function useCardEditor(card: Card): CardEditorState {
  const draft = useCardsStore(({ drafts }) => drafts[card.id]?.entity.decoration);
  const decoration = draft ?? card.decoration;
  const [isSelfiePending, setIsSelfiePending] = useState(false);
  useLeaveGuard(() => confirmLeaveEditor(card));

  async function saveSelfie(uri: string | null): Promise<void> {
    // A photo that is ready only after the editor closed must not start a draft that reopens it.
    const hasDraft = card.id in useCardsStore.getState().drafts;
    if (uri && hasDraft) await getSession().cardSync.saveDraftSelfie(card, uri);
  }

  const recoverSelfie = useEffectEvent(async () => {
    if (takeInterruptedPick('selfie') === card.id)
      await saveSelfie(await recoverPickedPhoto(SELFIE_OPTIONS.maxEdgePx));
  });
  useEffect(() => runAfterPaint(() => void recoverSelfie().catch(showErrorToast)), []);

  const captionIssue =
    decoration.caption === ''
      ? undefined
      : newCaptionSchema.safeParse(decoration.caption).error?.issues[0];
  return {
    decoration,
    captionError:
      captionIssue && getIssueMessage(captionIssue, `Use up to ${MAX_CAPTION_LENGTH} characters.`),
    hasChanges: isChangedDecoration(card, draft),
    isValid:
      !captionIssue &&
      (!isChangedDecoration(card, draft) || cardDecorationSchema.safeParse(draft).success),
    isSelfiePending,
    updateDecoration: useCallback(
      (changes) => getSession().cardSync.updateDraft(card, changes),
      [card],
    ),

    async pickSelfie(source) {
      // A stored draft reopens the editor if Android stops the app while the picker is open.
      getSession().cardSync.updateDraft(card, {});
      setIsSelfiePending(true);
      await trackPick({ kind: 'selfie', id: card.id }, pickPhoto({ source, ...SELFIE_OPTIONS }))
        .then(saveSelfie)
        .finally(() => setIsSelfiePending(false));
    },

    postCard() {
      getSession().cardSync.postCard(card, {
        ...decoration,
        ...cardDecorationSchema.parse(decoration),
      });
      const isOffline = useConnectionStore.getState().status === 'offline';
      const confirmation = card.status === 'draft' ? 'Card posted' : 'Card saved';
      showToast({
        message: isOffline ? "Card saved. It posts when you're back online." : confirmation,
      });
      goBack();
    },
  };
}
