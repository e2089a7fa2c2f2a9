import type { ReactElement } from 'react';
import { Screen, ScreenHeader } from '../components/ui';

// PLACEHOLDER(cards)
export default function CardDetailScreen(): ReactElement {
  return <Screen header={<ScreenHeader title="CardDetail" />}>{null}</Screen>;
}
