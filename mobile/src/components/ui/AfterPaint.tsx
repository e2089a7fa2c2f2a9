import { startTransition, useEffect, useState, type ReactNode } from 'react';
import { runAfterPaint } from '../../utils/runAfterPaint';

interface AfterPaintProps {
  /** Mounts `children` at once. */
  isNeeded?: boolean;
  children: ReactNode;
}

/** Mounts `children` once the screen has been painted. Only for parts that are not visible at first. */
export function AfterPaint({ isNeeded, children }: AfterPaintProps): ReactNode {
  const [isPainted, setIsPainted] = useState(false);
  useEffect(() => runAfterPaint(() => startTransition(() => setIsPainted(true))), []);
  return isPainted || isNeeded ? children : null;
}
