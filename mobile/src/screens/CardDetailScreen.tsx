import type { ReactElement } from 'react';
import { CardDetail } from '../components/cards/CardDetail';
import { UnavailableCard } from '../components/cards/UnavailableCard';
import { useCard } from '../components/cards/useCard';
import { Screen, ScreenHeader } from '../components/ui';
import type { ScreenProps } from '../navigation/routes/screenParams';

export function CardDetailScreen({ params }: ScreenProps<'CardDetail'>): ReactElement {
  const query = useCard(params.cardId);
  return query.data ? (
    <CardDetail card={query.data} />
  ) : (
    <Screen header={<ScreenHeader title="Workout card" />}>
      <UnavailableCard query={query} />
    </Screen>
  );
}
