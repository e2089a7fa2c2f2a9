import type { ReactElement } from 'react';
import { Screen, ScreenHeader } from '../components/ui';

// PLACEHOLDER(chat)
export default function CreateCrewScreen(): ReactElement {
  return <Screen header={<ScreenHeader title="CreateCrew" />}>{null}</Screen>;
}
