import { startTransition, useEffect, useState } from 'react';
import type { Unsubscribe } from '../../utils/emitter';

/**
 * Follows `store` in transitions, so that a tap's own result is painted first. Unlike
 * `useDeferredValue`, it adds nothing to the tap's render. `selectValue` must be a module-level function.
 */
export function useDeferredStore<State, Value>(
  store: { getState: () => State; subscribe: (listener: () => void) => Unsubscribe },
  selectValue: (state: State) => Value,
): Value {
  const [value, setValue] = useState(() => selectValue(store.getState()));

  useEffect(() => {
    const updateValue = (): void => startTransition(() => setValue(selectValue(store.getState())));
    updateValue();
    return store.subscribe(updateValue);
  }, [store, selectValue]);

  return value;
}
