import type { ReactElement } from 'react';
import { Screen, ScreenHeader } from '../ui';
import { CrewRequiredState } from './CrewRequiredState';

const TITLES_BY_FEATURE = { crew: 'Crew', directThread: 'Direct message' };

interface UnavailableScreenProps {
  feature: keyof typeof TITLES_BY_FEATURE;
}

/** Shown for a crew or a direct thread to which the user has no access. */
export function UnavailableScreen({ feature }: UnavailableScreenProps): ReactElement {
  return (
    <Screen header={<ScreenHeader title={TITLES_BY_FEATURE[feature]} />}>
      <CrewRequiredState feature={feature} />
    </Screen>
  );
}
