import { createAccountStore } from '../account/accountStore';

interface ConnectionState {
  /** `connecting` lasts until the first attempt ends, so that start-up does not flash "Offline". */
  status: 'connecting' | 'online' | 'offline';
}

export const useConnectionStore = createAccountStore<ConnectionState>({ status: 'connecting' });

export const useIsOffline = (): boolean => useConnectionStore(({ status }) => status === 'offline');
