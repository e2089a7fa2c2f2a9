import type { HostInstance } from 'react-native';
import { create } from 'zustand';

interface FieldErrorState {
  /** The field errors that are rendered. */
  elements: HostInstance[];
  /** Each increment has scroll views bring their first field error into view. */
  revealCount: number;
}

export const useFieldErrorStore = create<FieldErrorState>(() => ({ elements: [], revealCount: 0 }));

export function revealFieldErrors(): void {
  useFieldErrorStore.setState(({ revealCount }) => ({ revealCount: revealCount + 1 }));
}

/** Reveals `element`, and returns a function that unregisters it. */
export function registerFieldError(element: HostInstance): () => void {
  useFieldErrorStore.setState(({ elements }) => ({ elements: [...elements, element] }));
  revealFieldErrors();
  return () =>
    useFieldErrorStore.setState(({ elements }) => ({
      elements: elements.filter((other) => other !== element),
    }));
}
