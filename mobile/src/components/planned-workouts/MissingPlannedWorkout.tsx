import type { ReactElement } from 'react';
import { AccountEmptyState } from '../sync/AccountEmptyState';
import { Screen, ScreenHeader } from '../ui';

export function MissingPlannedWorkout(): ReactElement {
  return (
    <Screen header={<ScreenHeader title="Planned workout" />}>
      <AccountEmptyState
        subject="Your planned workouts"
        icon="event-busy"
        title="This workout is over or was cancelled"
        message="Plan the next one with + in a chat."
      />
    </Screen>
  );
}
