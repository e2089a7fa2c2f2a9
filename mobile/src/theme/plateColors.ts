import type { Unit } from '@rackmates/core/models/primitives';

const RED = '#FF6B6F';
const BLUE = '#6FB4FF';
const YELLOW = '#FFD45E';
const GREEN = '#5EDC9A';
const WHITE = '#E4DFD2';
const STEEL = '#B4C0C8';

/** Competition colours by plate weight, lightened to carry dark text. */
export const plateColors: Record<Unit, Record<number, string>> = {
  kg: { 25: RED, 20: BLUE, 15: YELLOW, 10: GREEN, 5: WHITE, 2.5: RED, 1.25: STEEL },
  lb: { 45: BLUE, 35: YELLOW, 25: GREEN, 10: WHITE, 5: RED, 2.5: STEEL },
};
