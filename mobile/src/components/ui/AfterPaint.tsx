import { startTransition, useEffect, useState, type ReactNode } from 'react';
import { runAfterPaint } from '../../utils/runAfterPaint';

interface AfterPaintProps {
  /** Mounts `children` at once. */
  isNeeded?: boolean;
  /** Mounts them ahead of other deferred parts, in a render that a tap cannot interrupt. */
  isUrgent?: boolean;
  children: ReactNode;
}

/** Mounts `children` once the screen has been painted. Not for the content that the user waits for. */
export function AfterPaint({ isNeeded, isUrgent, children }: AfterPaintProps): ReactNode {
  const [isPainted, setIsPainted] = useState(false);
  useEffect(() => {
    const mountChildren = (): void => setIsPainted(true);
    return runAfterPaint(isUrgent ? mountChildren : () => startTransition(mountChildren));
  }, [isUrgent]);
  return isPainted || isNeeded ? children : null;
}
