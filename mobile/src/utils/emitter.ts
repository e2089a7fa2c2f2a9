export type Unsubscribe = () => void;
export type Subscribe<Value> = (listener: (value: Value) => void) => Unsubscribe;

export interface Emitter<Value> {
  subscribe: Subscribe<Value>;
  emit: (value: Value) => void;
}

export function createEmitter<Value = void>(): Emitter<Value> {
  const listeners = new Set<(value: Value) => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit: (value) => [...listeners].forEach((listener) => listener(value)),
  };
}
