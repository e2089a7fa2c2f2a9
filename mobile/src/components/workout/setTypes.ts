import type { SetType } from '@rackmates/core/models/workouts';
import type { ColorName } from '../../theme';

/** `letter` replaces the set's number in its row. */
export const SET_TYPES: Record<SetType, { label: string; letter?: string; color: ColorName }> = {
  normal: { label: 'Normal', color: 'text' },
  warmup: { label: 'Warm-up', letter: 'W', color: 'info' },
  dropSet: { label: 'Drop set', letter: 'D', color: 'reward' },
  failure: { label: 'Failure', letter: 'F', color: 'error' },
};
