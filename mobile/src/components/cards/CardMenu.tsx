import type { Card } from '@rackmates/core/models/cards';
import { createCardTemplate, isCardAvailable } from '@rackmates/core/rules/cardStats';
import { useState, type ReactElement } from 'react';
import { confirmDeleteWorkout } from '../../actions/workout/pastWorkouts';
import { goBack, openScreen } from '../../navigation/routes/navigation';
import { getSession } from '../../stores/account/accountSession';
import { useCurrentUserId } from '../../stores/account/authStore';
import { confirmAction } from '../../stores/overlays/dialogStore';
import { showToast } from '../../stores/overlays/toastStore';
import { ReportSheet } from '../safety/ReportSheet';
import { SaveAsSplitDaySheet } from '../splits/SaveAsSplitDaySheet';
import { ActionSheet, IconButton, type SheetAction } from '../ui';

async function confirmDeleteCard(cardId: string): Promise<void> {
  const isConfirmed = await confirmAction({
    title: 'Delete this card?',
    message:
      "It's removed from every chat for good, along with its selfie. The workout stays in your history.",
    confirmLabel: 'Delete card',
    isDestructive: true,
  });
  if (!isConfirmed) return;
  getSession().cardSync.deleteCard(cardId);
  showToast({ message: 'Card deleted' });
}

function listAuthorActions(card: Card): (SheetAction | false)[] {
  const { id } = card;
  return [
    isCardAvailable(card) && {
      title: 'Edit card',
      icon: 'auto-awesome',
      onPress: () => openScreen('CardEditor', { cardId: id }),
    },
    {
      title: 'Edit workout',
      icon: 'edit',
      onPress: () => openScreen('PastWorkout', { workoutId: id }),
    },
    isCardAvailable(card) && {
      title: 'Delete card',
      icon: 'hide-image',
      isDestructive: true,
      onPress: () => confirmDeleteCard(id),
    },
    {
      title: 'Delete workout',
      icon: 'delete-outline',
      isDestructive: true,
      onPress: async () => (await confirmDeleteWorkout(id)) && goBack(),
    },
  ];
}

export function CardMenu({ card }: { card: Card }): ReactElement {
  const isAuthor = useCurrentUserId() === card.author.id;
  const [openSheet, setOpenSheet] = useState<'menu' | 'splitDay' | 'report' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <>
      <IconButton icon="more-vert" label="Card options" onPress={() => setOpenSheet('menu')} />
      {openSheet === 'menu' && (
        <ActionSheet
          title={card.stats.name}
          onClose={closeSheet}
          actions={[
            {
              title: 'Save as a split day',
              icon: 'playlist-add',
              onPress: () => setOpenSheet('splitDay'),
            },
            ...(isAuthor ? listAuthorActions(card) : []),
            !isAuthor && {
              title: 'Report card',
              icon: 'flag',
              isDestructive: true,
              onPress: () => setOpenSheet('report'),
            },
          ]}
        />
      )}
      {openSheet === 'splitDay' && (
        <SaveAsSplitDaySheet template={createCardTemplate(card)} onClose={closeSheet} />
      )}
      {openSheet === 'report' && (
        <ReportSheet target={{ type: 'card', id: card.id }} onClose={closeSheet} />
      )}
    </>
  );
}
