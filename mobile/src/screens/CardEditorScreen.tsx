import type { ReactElement } from 'react';
import { Screen, ScreenHeader } from '../components/ui';

// PLACEHOLDER(cards)
export default function CardEditorScreen(): ReactElement {
  return <Screen header={<ScreenHeader title="CardEditor" />}>{null}</Screen>;
}
