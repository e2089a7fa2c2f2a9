import { useDeferredValue, type ReactNode } from 'react';

interface DeferredProps {
  /** Shown in the first frame. */
  fallback?: ReactNode;
  children: ReactNode;
}

/** Mounts `children` after the first frame, so that a tap is answered before they are built. */
export function Deferred({ fallback, children }: DeferredProps): ReactNode {
  return useDeferredValue(true, false) ? children : fallback;
}
