import type { ReactElement } from 'react';
import { Screen, ScreenHeader } from '../components/ui';

// PLACEHOLDER(cards)
export default function ChallengesScreen(): ReactElement {
  return <Screen header={<ScreenHeader title="Challenges" />}>{null}</Screen>;
}
