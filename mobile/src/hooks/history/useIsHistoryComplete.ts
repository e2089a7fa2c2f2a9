import { useStore } from 'zustand';
import { getSession } from '../../stores/account/accountSession';

/** `false` until the replica has opened after start-up, and while it lacks a part of the history. */
export function useIsHistoryComplete(): boolean {
  return useStore(
    getSession().history.statusStore,
    ({ progress, workoutRevision }) => progress === null && workoutRevision >= 0,
  );
}
