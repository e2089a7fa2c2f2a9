import type { ReactElement } from 'react';
import { OptionGrid } from './OptionGrid';

const RPE_OPTIONS = [null, 6, 6.5, 7, 7.5, 8, 8.5, 9, 9.5, 10].map((value) => ({
  value,
  // A bare number could be read as a rep count above the keypad.
  label: value === null ? 'None' : `@${value}`,
}));

interface RpeOptionsProps {
  value: number | null;
  onChange: (rpe: number | null) => void;
}

export function RpeOptions(props: RpeOptionsProps): ReactElement {
  return (
    <OptionGrid label="RPE" options={RPE_OPTIONS} columnCount={RPE_OPTIONS.length / 2} {...props} />
  );
}
