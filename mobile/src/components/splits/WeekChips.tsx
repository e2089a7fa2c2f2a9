import type { SplitWeek } from '@rackmates/core/models/splits';
import type { ReactElement } from 'react';
import { ChipGroup, MAX_UNFILLED_CHIP_COUNT } from '../ui/ChipGroup';

interface WeekChipsProps {
  weeks: readonly SplitWeek[] | undefined;
  /** The weeks before this one are marked as done. */
  nextWeekId: string | null;
  value: string | null;
  onChange: (weekId: string | null) => void;
}

export function WeekChips({
  weeks = [],
  nextWeekId,
  ...props
}: WeekChipsProps): ReactElement | null {
  if (weeks.length < 2) return null;
  const nextIndex = weeks.findIndex(({ id }) => id === nextWeekId);
  const options = weeks.map(({ id, name }, index) => ({
    value: id,
    label: index < nextIndex ? `✓ ${name}` : name,
  }));
  // More chips wrap anyway, and a filled last row would stretch them.
  const fill = options.length === MAX_UNFILLED_CHIP_COUNT + 1;
  return <ChipGroup label="Week" options={options} fill={fill} {...props} />;
}
