import type { ReactElement } from 'react';
import { Screen, ScreenHeader } from '../components/ui';

// PLACEHOLDER(plans)
export default function HomeScreen(): ReactElement {
  return <Screen header={<ScreenHeader title="Home" />}>{null}</Screen>;
}
