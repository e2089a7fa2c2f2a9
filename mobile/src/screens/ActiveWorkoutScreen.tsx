import type { ReactElement } from 'react';
import { Screen, ScreenHeader } from '../components/ui';

// PLACEHOLDER(workout)
export default function ActiveWorkoutScreen(): ReactElement {
  return <Screen header={<ScreenHeader title="ActiveWorkout" />}>{null}</Screen>;
}
