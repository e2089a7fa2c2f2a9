import type { ComponentProps, ReactElement } from 'react';
import { useAccountDataStatus } from '../../hooks/sync/useAccountDataStatus';
import { EmptyState } from '../ui';
import { FirstDownloadState } from './FirstDownloadState';

type AccountEmptyStateProps = ComponentProps<typeof EmptyState> &
  ComponentProps<typeof FirstDownloadState>;

/** The empty state of account data, which is known to be empty only after the first download. */
export function AccountEmptyState({ subject, ...props }: AccountEmptyStateProps): ReactElement {
  const hasLoaded = useAccountDataStatus() === 'loaded';
  return hasLoaded ? <EmptyState {...props} /> : <FirstDownloadState subject={subject} />;
}
