import type { ReactElement } from 'react';
import { Screen, ScreenHeader } from '../components/ui';

// PLACEHOLDER(cards)
export default function ChallengeDetailScreen(): ReactElement {
  return <Screen header={<ScreenHeader title="ChallengeDetail" />}>{null}</Screen>;
}
