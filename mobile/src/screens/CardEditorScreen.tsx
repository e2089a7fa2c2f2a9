import { isCardAvailable } from '@rackmates/core/rules/cardStats';
import type { ReactElement } from 'react';
import { CardEditor } from '../components/cards/CardEditor';
import { UnavailableCard } from '../components/cards/UnavailableCard';
import { buildCardPreview, useCard } from '../components/cards/useCard';
import { Screen, ScreenHeader } from '../components/ui';
import { useIsPreloaded } from '../hooks/ui/useIsPreloaded';
import { goBack } from '../navigation/routes/navigation';
import type { ScreenProps } from '../navigation/routes/screenParams';
import { getSession } from '../stores/account/accountSession';
import { useCurrentUserId } from '../stores/account/authStore';

export function CardEditorScreen({ params: { cardId } }: ScreenProps<'CardEditor'>): ReactElement {
  const query = useCard(cardId, { requiresDecoration: true });
  const userId = useCurrentUserId();
  const card = useIsPreloaded() ? buildCardPreview(cardId) : query.data;

  // A draft that outlived its card would otherwise reopen at every start.
  function closeScreen(): void {
    if (card || query.isRemoved) getSession().cardSync.discardDraft(cardId);
    goBack();
  }

  if (card?.author.id === userId && isCardAvailable(card)) return <CardEditor card={card} />;
  return (
    <Screen header={<ScreenHeader title="Your card" backButton="close" onBack={closeScreen} />}>
      <UnavailableCard query={query} />
    </Screen>
  );
}
