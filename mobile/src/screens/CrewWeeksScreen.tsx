import type { ReactElement } from 'react';
import { UnavailableScreen } from '../components/crews/UnavailableScreen';
import { Screen, ScreenHeader } from '../components/ui';
import { WeekHistoryList } from '../components/weeks/WeekHistoryList';
import { useCrewWeek } from '../hooks/crews/useCrewWeek';
import type { ScreenProps } from '../navigation/routes/screenParams';

export function CrewWeeksScreen({ params }: ScreenProps<'CrewWeeks'>): ReactElement {
  const week = useCrewWeek(params.crewId);
  if (!week) return <UnavailableScreen feature="crew" />;
  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader title="Crew streak" subtitle={week.crew.name} />}
    >
      <WeekHistoryList week={week} />
    </Screen>
  );
}
