import type { ReactElement } from 'react';
import { Screen, ScreenHeader } from '../components/ui';

// PLACEHOLDER(records)
export default function ProfileScreen(): ReactElement {
  return <Screen header={<ScreenHeader title="Profile" />}>{null}</Screen>;
}
