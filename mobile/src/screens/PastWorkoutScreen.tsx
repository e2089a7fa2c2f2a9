import type { ReactElement } from 'react';
import { Screen, ScreenHeader } from '../components/ui';

// PLACEHOLDER(workout)
export default function PastWorkoutScreen(): ReactElement {
  return <Screen header={<ScreenHeader title="PastWorkout" />}>{null}</Screen>;
}
