import type { ReactElement } from 'react';
import { Screen, ScreenHeader } from '../components/ui';

// PLACEHOLDER(records)
export default function DataExportScreen(): ReactElement {
  return <Screen header={<ScreenHeader title="DataExport" />}>{null}</Screen>;
}
