import type { ReactElement } from 'react';
import { Screen, ScreenHeader } from '../components/ui';

// PLACEHOLDER(chat)
export default function CrewChatScreen(): ReactElement {
  return <Screen header={<ScreenHeader title="CrewChat" />}>{null}</Screen>;
}
