import type { ReactElement } from 'react';
import { Screen, ScreenHeader } from '../components/ui';

// PLACEHOLDER(chat)
export default function DirectChatScreen(): ReactElement {
  return <Screen header={<ScreenHeader title="DirectChat" />}>{null}</Screen>;
}
