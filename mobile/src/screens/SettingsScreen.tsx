import type { ReactElement } from 'react';
import { Screen, ScreenHeader } from '../components/ui';

// PLACEHOLDER(accounts)
export default function SettingsScreen(): ReactElement {
  return <Screen header={<ScreenHeader title="Settings" />}>{null}</Screen>;
}
