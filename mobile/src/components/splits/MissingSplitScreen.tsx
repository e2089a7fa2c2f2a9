import type { ReactElement } from 'react';
import { goBack } from '../../navigation/routes/navigation';
import { AccountEmptyState } from '../sync/AccountEmptyState';
import { Button, Screen, ScreenHeader } from '../ui';

export function MissingSplitScreen({ title }: { title: string }): ReactElement {
  return (
    <Screen header={<ScreenHeader title={title} />}>
      <AccountEmptyState
        subject="This split"
        icon="event-busy"
        title="Split not found"
        message="It may have been deleted on another device."
      >
        <Button label="Go back" variant="secondary" onPress={goBack} />
      </AccountEmptyState>
    </Screen>
  );
}
