import type { ComponentProps, ReactElement } from 'react';
import { useStore } from 'zustand';
import { getSession } from '../../stores/account/accountSession';
import { EmptyState } from '../ui';

/** Claims that the history holds nothing only once the device has all of it. */
export function HistoryEmptyState(props: ComponentProps<typeof EmptyState>): ReactElement {
  const isPartial = useStore(getSession().history.statusStore, ({ progress }) => progress !== null);
  return isPartial ? (
    <EmptyState
      icon="cloud-download"
      title="Nothing here so far"
      message="Your history is still on its way to this phone."
    />
  ) : (
    <EmptyState {...props} />
  );
}
