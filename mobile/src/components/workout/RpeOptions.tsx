import type { ReactElement } from 'react';
import { OptionGrid } from './OptionGrid';

const OPTIONS = [null, 6, 6.5, 7, 7.5, 8, 8.5, 9, 9.5, 10].map((value) => ({
  value,
  // A bare number would pass for a rep count above the keypad.
  label: value === null ? 'None' : `@${value}`,
}));

interface RpeOptionsProps {
  value: number | null;
  onChange: (rpe: number | null) => void;
}

export function RpeOptions(props: RpeOptionsProps): ReactElement {
  return <OptionGrid label="RPE" options={OPTIONS} columnCount={OPTIONS.length / 2} {...props} />;
}
