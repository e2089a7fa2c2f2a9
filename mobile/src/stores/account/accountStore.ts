import { create, type StoreApi, type UseBoundStore } from 'zustand';
import type { AccountStorage } from '../../services/accountStorage';
import type { GetSchema } from '../../services/storageFormat';

interface Persistence<State> {
  key: string;
  getSchema: GetSchema<State>;
}

const stateLoaders: (() => void)[] = [];
let accountStorage: AccountStorage | null = null;

/**
 * Creates a store that belongs to the signed-in account. With `persistence` it is restored from
 * device storage before its first use, and every change is written at once.
 */
export function createAccountStore<State extends object>(
  initialState: State,
  persistence?: Persistence<State>,
): UseBoundStore<StoreApi<State>> {
  const store = create<State>(() => initialState);
  let loadedState = initialState;
  const loadState = (): void => {
    const storedState =
      persistence && accountStorage?.readValue(persistence.key, persistence.getSchema);
    loadedState = { ...(storedState ?? initialState) };
    store.setState(loadedState, true);
  };
  loadState();
  stateLoaders.push(loadState);
  if (persistence) {
    store.subscribe((state) => {
      if (state !== loadedState) void accountStorage?.writeValue(persistence.key, state);
    });
  }
  return store;
}

/** Replaces all per-account state with that of `storage`, or with the initial state for `null`. */
export function resetAccountStores(storage: AccountStorage | null): void {
  accountStorage = storage;
  for (const loadState of stateLoaders) loadState();
}
