import type { ReactElement } from 'react';
import { useAccountDataStatus } from '../../hooks/sync/useAccountDataStatus';
import { refreshBootstrap } from '../../stores/sync/bootstrapStore';
import { Button, EmptyState, LoadingState } from '../ui';

interface FirstDownloadStateProps {
  /** Starts the message, as in "Your crews". */
  subject: string;
}

/** Replaces content that needs the device's first download. */
export function FirstDownloadState({ subject }: FirstDownloadStateProps): ReactElement {
  const status = useAccountDataStatus();
  if (status === 'loading') return <LoadingState />;
  const isOffline = status === 'offline';
  return (
    <EmptyState
      icon={isOffline ? 'cloud-off' : 'error-outline'}
      title={isOffline ? "You're offline" : "Couldn't load your account"}
      message={`${subject} will appear ${isOffline ? "once you're back online" : 'as soon as it loads'}. You can still log a workout.`}
    >
      <Button label="Try again" variant="secondary" onPress={refreshBootstrap} />
    </EmptyState>
  );
}
