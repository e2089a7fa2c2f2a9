import type { ReactElement } from 'react';
import { NetworkError } from '../../services/networkError';
import { Button, Notice } from '../ui';

interface PartialHistoryNoticeProps {
  error: unknown;
  onRetry: () => unknown;
}

/** Accompanies a list, calendar or graph that a failed request left incomplete. */
export function PartialHistoryNotice({ error, onRetry }: PartialHistoryNoticeProps): ReactElement {
  const cause = error instanceof NetworkError ? "You're offline" : "Couldn't load everything";
  return (
    <Notice icon="cloud-off" message={`${cause}, so some workouts may be missing.`}>
      <Button label="Try again" variant="link" size="medium" onPress={onRetry} />
    </Notice>
  );
}
