import type { TrendRange } from '@rackmates/core/models/profiles';
import type { ReactElement } from 'react';
import { ChipGroup, type ChipOption } from '../ui';

export const DEFAULT_TREND_RANGE: TrendRange = '6m';

const RANGE_OPTIONS: ChipOption<TrendRange>[] = [
  { value: '3m', label: '3M' },
  { value: '6m', label: '6M' },
  { value: '1y', label: '1Y' },
  { value: 'all', label: 'All' },
];

interface TrendRangeChipsProps {
  value: TrendRange;
  onChange: (range: TrendRange) => void;
}

export function TrendRangeChips(props: TrendRangeChipsProps): ReactElement {
  return <ChipGroup label="Period" options={RANGE_OPTIONS} {...props} />;
}
