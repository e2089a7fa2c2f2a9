import type { ReactElement } from 'react';
import { Screen, ScreenHeader } from '../components/ui';

// PLACEHOLDER(cards)
export default function CreateChallengeScreen(): ReactElement {
  return <Screen header={<ScreenHeader title="CreateChallenge" />}>{null}</Screen>;
}
