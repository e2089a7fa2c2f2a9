import type { ReactElement } from 'react';
import { CardDetail } from '../components/cards/CardDetail';
import { UnavailableCard } from '../components/cards/UnavailableCard';
import { Screen, ScreenHeader } from '../components/ui';
import { useCard } from '../hooks/useCard';
import type { ScreenProps } from '../navigation/screens';

export default function CardDetailScreen({ params }: ScreenProps<'CardDetail'>): ReactElement {
  const query = useCard(params.cardId);
  return query.data ? (
    <CardDetail card={query.data} />
  ) : (
    <Screen header={<ScreenHeader title="Workout card" />}>
      <UnavailableCard query={query} />
    </Screen>
  );
}
