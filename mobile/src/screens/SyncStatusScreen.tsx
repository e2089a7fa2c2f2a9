import type { ReactElement } from 'react';
import { Screen, ScreenHeader } from '../components/ui';

// PLACEHOLDER(sync)
export default function SyncStatusScreen(): ReactElement {
  return <Screen header={<ScreenHeader title="SyncStatus" />}>{null}</Screen>;
}
