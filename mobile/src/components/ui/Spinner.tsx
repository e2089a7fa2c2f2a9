import { useEffect, useState, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { usePalette, type ColorName } from '../../theme';

/** Work that ends sooner shows no spinner, which would only flash. */
const DELAY_MS = 250;

interface SpinnerProps {
  color: ColorName;
  size?: 'large';
  /** Shown until the spinner appears. */
  children?: ReactNode;
}

/** Decorative: the enclosing view tells screen readers that it is busy. */
export function Spinner({ color, size, children }: SpinnerProps): ReactNode {
  const colors = usePalette();
  const [isShown, setIsShown] = useState(false);
  useEffect(() => {
    const timeout = setTimeout(() => setIsShown(true), DELAY_MS);
    return () => clearTimeout(timeout);
  }, []);
  return isShown ? <ActivityIndicator aria-hidden size={size} color={colors[color]} /> : children;
}
