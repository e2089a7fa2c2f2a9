import type { ReactElement } from 'react';
import { Screen, ScreenHeader } from '../components/ui';

// PLACEHOLDER(chat)
export default function JoinCrewScreen(): ReactElement {
  return <Screen header={<ScreenHeader title="JoinCrew" />}>{null}</Screen>;
}
