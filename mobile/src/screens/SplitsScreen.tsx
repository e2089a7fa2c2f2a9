import type { ReactElement } from 'react';
import { Screen, ScreenHeader } from '../components/ui';

// PLACEHOLDER(plans)
export default function SplitsScreen(): ReactElement {
  return <Screen header={<ScreenHeader title="Splits" />}>{null}</Screen>;
}
