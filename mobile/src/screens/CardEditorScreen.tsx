import { isCardAvailable } from '@rackmates/core/rules/cardStats';
import type { ReactElement } from 'react';
import { CardEditor } from '../components/cards/CardEditor';
import { UnavailableCard } from '../components/cards/UnavailableCard';
import { Deferred, Screen, ScreenHeader } from '../components/ui';
import { useCard } from '../hooks/useCard';
import { goBack } from '../navigation/actions';
import type { ScreenProps } from '../navigation/screens';
import { useCurrentUserId } from '../stores/authStore';
import { getCardSync } from '../stores/cardsStore';

const renderHeader = (onBack: () => void): ReactElement => (
  <ScreenHeader title="Your card" backButton="close" onBack={onBack} />
);

function CardEditorContent({ cardId }: { cardId: string }): ReactElement {
  const query = useCard(cardId, { requiresDecoration: true });
  const userId = useCurrentUserId();
  const card = query.data;

  // A draft that outlived its card would otherwise reopen at every start.
  function closeScreen(): void {
    if (card || query.isRemoved) getCardSync().discardDraft(cardId);
    goBack();
  }

  if (card?.author.id === userId && isCardAvailable(card)) return <CardEditor card={card} />;
  return (
    <Screen header={renderHeader(closeScreen)}>
      <UnavailableCard query={query} />
    </Screen>
  );
}

export default function CardEditorScreen({ params }: ScreenProps<'CardEditor'>): ReactElement {
  return (
    <Deferred fallback={<Screen header={renderHeader(goBack)} />}>
      <CardEditorContent cardId={params.cardId} />
    </Deferred>
  );
}
