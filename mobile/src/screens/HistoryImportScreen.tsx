import type { ReactElement } from 'react';
import { Screen, ScreenHeader } from '../components/ui';

// PLACEHOLDER(records)
export default function HistoryImportScreen(): ReactElement {
  return <Screen header={<ScreenHeader title="HistoryImport" />}>{null}</Screen>;
}
