import type { ReactElement } from 'react';
import { Screen, ScreenHeader } from '../components/ui';

// PLACEHOLDER(records)
export default function ExerciseDetailScreen(): ReactElement {
  return <Screen header={<ScreenHeader title="ExerciseDetail" />}>{null}</Screen>;
}
