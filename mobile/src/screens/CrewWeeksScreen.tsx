import type { ReactElement } from 'react';
import { Screen, ScreenHeader } from '../components/ui';

// PLACEHOLDER(weekly)
export default function CrewWeeksScreen(): ReactElement {
  return <Screen header={<ScreenHeader title="CrewWeeks" />}>{null}</Screen>;
}
