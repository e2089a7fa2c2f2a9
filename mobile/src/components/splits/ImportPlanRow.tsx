import type { ReactElement } from 'react';
import { openScreen } from '../../navigation/routes/navigation';
import { ListRow } from '../ui';

export function ImportPlanRow(): ReactElement {
  return (
    <ListRow
      title="Import a plan"
      subtitle="From a photo or pasted text"
      icon="document-scanner"
      onPress={() => openScreen('PlanImport')}
    />
  );
}
