import type { ReactElement } from 'react';
import { useAccountDataStatus } from '../../hooks/useAccountDataStatus';
import { openScreen } from '../../navigation/actions';
import { FirstDownloadState } from '../sync/FirstDownloadState';
import { Button, EmptyState } from '../ui';

export function NoCrewState(): ReactElement {
  if (useAccountDataStatus() !== 'loaded') return <FirstDownloadState subject="Your challenges" />;
  return (
    <EmptyState
      icon="emoji-events"
      title="Challenges need a crew"
      message="Create a crew or join one with a code, then take on your friends."
    >
      <Button label="Find your crew" onPress={() => openScreen('Crews')} />
    </EmptyState>
  );
}
