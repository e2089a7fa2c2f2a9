import type { ReactElement } from 'react';
import { Screen, ScreenHeader } from '../components/ui';

// PLACEHOLDER(weekly)
export default function DropsScreen(): ReactElement {
  return <Screen header={<ScreenHeader title="Drops" />}>{null}</Screen>;
}
