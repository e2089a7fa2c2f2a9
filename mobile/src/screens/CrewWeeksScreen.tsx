import { useDeferredValue, type ReactElement } from 'react';
import { EmptyState, LoadingState, Screen, ScreenHeader } from '../components/ui';
import { WeekHistoryList } from '../components/weeks/WeekHistoryList';
import { useCrewWeek } from '../hooks/useCrewWeek';
import type { ScreenProps } from '../navigation/screens';
import { useBootstrapStore } from '../stores/bootstrapStore';

function MissingCrewState(): ReactElement {
  const hasLoaded = useBootstrapStore((state) => state.hasLoaded);
  return hasLoaded ? (
    <EmptyState icon="group-off" title="You're not in this crew" />
  ) : (
    <LoadingState />
  );
}

export default function CrewWeeksScreen({ params }: ScreenProps<'CrewWeeks'>): ReactElement {
  const week = useCrewWeek(params.crewId);
  // The header paints first; a crew of 30 takes several frames to render.
  const isListShown = useDeferredValue(true, false);
  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader title="Crew streak" subtitle={week?.crew.name} />}
    >
      {week ? isListShown && <WeekHistoryList week={week} /> : <MissingCrewState />}
    </Screen>
  );
}
