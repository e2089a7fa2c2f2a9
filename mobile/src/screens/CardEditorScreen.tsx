import { isCardAvailable } from '@rackmates/core/rules/cardStats';
import type { ReactElement } from 'react';
import { CardEditor } from '../components/cards/CardEditor';
import { UnavailableCard } from '../components/cards/UnavailableCard';
import { useCard } from '../components/cards/useCard';
import { Deferred, Screen, ScreenHeader } from '../components/ui';
import { goBack } from '../navigation/routes/navigation';
import type { ScreenProps } from '../navigation/routes/screenParams';
import { getSession } from '../stores/account/accountSession';
import { useCurrentUserId } from '../stores/account/authStore';

const renderHeader = (onBack: () => void): ReactElement => (
  <ScreenHeader title="Your card" backButton="close" onBack={onBack} />
);

function CardEditorContent({ cardId }: { cardId: string }): ReactElement {
  const query = useCard(cardId, { requiresDecoration: true });
  const userId = useCurrentUserId();
  const card = query.data;

  // A draft that outlived its card would otherwise reopen at every start.
  function closeScreen(): void {
    if (card || query.isRemoved) getSession().cardSync.discardDraft(cardId);
    goBack();
  }

  if (card?.author.id === userId && isCardAvailable(card)) return <CardEditor card={card} />;
  return (
    <Screen header={renderHeader(closeScreen)}>
      <UnavailableCard query={query} />
    </Screen>
  );
}

export function CardEditorScreen({ params }: ScreenProps<'CardEditor'>): ReactElement {
  return (
    <Deferred fallback={<Screen header={renderHeader(goBack)} />}>
      <CardEditorContent cardId={params.cardId} />
    </Deferred>
  );
}
