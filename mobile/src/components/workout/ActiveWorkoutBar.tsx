import type { ReactElement } from 'react';

// PLACEHOLDER(workout)
export function ActiveWorkoutBar(): ReactElement | null {
  return null;
}
