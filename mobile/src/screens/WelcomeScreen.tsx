import type { ReactElement } from 'react';
import { Screen, ScreenHeader } from '../components/ui';

// PLACEHOLDER(accounts)
export default function WelcomeScreen(): ReactElement {
  return <Screen header={<ScreenHeader title="Welcome" />}>{null}</Screen>;
}
