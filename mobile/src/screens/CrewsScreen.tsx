import type { ReactElement } from 'react';
import { Screen, ScreenHeader } from '../components/ui';

// PLACEHOLDER(chat)
export default function CrewsScreen(): ReactElement {
  return <Screen header={<ScreenHeader title="Crews" />}>{null}</Screen>;
}
