import type { ReactElement } from 'react';
import { refreshBootstrap } from '../../stores/bootstrapStore';
import { useIsOffline } from '../../stores/connectionStore';
import { Button, EmptyState, LoadingState } from '../ui';

/** Stands in for data that this device has not downloaded yet. */
export function DownloadPendingState(): ReactElement {
  if (!useIsOffline()) return <LoadingState />;
  return (
    <EmptyState
      icon="cloud-off"
      title="You're offline"
      message="Your crews and messages will appear once you're back online."
    >
      <Button label="Try again" variant="secondary" onPress={refreshBootstrap} />
    </EmptyState>
  );
}
