import { useDeferredValue, type ReactElement } from 'react';
import { UnavailableScreen } from '../components/crews/UnavailableScreen';
import { Screen, ScreenHeader } from '../components/ui';
import { WeekHistoryList } from '../components/weeks/WeekHistoryList';
import { useCrewWeek } from '../hooks/useCrewWeek';
import type { ScreenProps } from '../navigation/screens';

export default function CrewWeeksScreen({ params }: ScreenProps<'CrewWeeks'>): ReactElement {
  const week = useCrewWeek(params.crewId);
  // The header paints first; a crew of 30 takes several frames to render.
  const isListShown = useDeferredValue(true, false);
  if (!week) return <UnavailableScreen subject="crew" />;
  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader title="Crew streak" subtitle={week.crew.name} />}
    >
      {isListShown && <WeekHistoryList week={week} />}
    </Screen>
  );
}
