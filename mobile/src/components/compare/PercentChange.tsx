import type { ReactElement } from 'react';
import { formatPercentChange } from '../../utils/format';
import { Text } from '../ui';

const NO_BREAK_SPACE = '\u00a0';

interface PercentChangeProps {
  percent: number | null | undefined;
  isLowerBetter?: boolean;
}

/** Keeps its line without a `percent`, so that nothing moves when one arrives. */
export function PercentChange({ percent, isLowerBetter }: PercentChangeProps): ReactElement {
  const gain = (percent ?? 0) * (isLowerBetter ? -1 : 1);
  return (
    <Text variant="captionBold" color={gain > 0 ? 'success' : 'textSecondary'}>
      {typeof percent === 'number' ? formatPercentChange(percent) : NO_BREAK_SPACE}
    </Text>
  );
}
