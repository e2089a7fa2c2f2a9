import type { ComponentProps, ReactElement } from 'react';
import { useStore } from 'zustand';
import { useIsHistoryComplete } from '../../hooks/history/useIsHistoryComplete';
import { getSession } from '../../stores/account/accountSession';
import { EmptyState } from '../ui';

/** Claims that the history holds nothing only once the device has all of it. */
export function HistoryEmptyState(props: ComponentProps<typeof EmptyState>): ReactElement | null {
  const isKnownPartial = useStore(
    getSession().history.statusStore,
    ({ progress, error }) => progress !== null || error !== null,
  );
  if (useIsHistoryComplete()) return <EmptyState {...props} />;
  return isKnownPartial ? (
    <EmptyState
      icon="cloud-download"
      title="Nothing here so far"
      message="Your history is still on its way to this phone."
    />
  ) : null;
}
