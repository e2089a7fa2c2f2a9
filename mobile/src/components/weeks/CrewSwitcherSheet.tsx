import type { CrewWeek } from '@rackmates/core/rules/crewWeek';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useCrewWeek } from '../../hooks/crews/useCrewWeek';
import { useCrews } from '../../stores/crews/crewsStore';
import { selectCrew, useSelectedCrewId } from '../../stores/weeks/weeksStore';
import { describeForecast } from '../../utils/forecastText';
import { formatCount } from '../../utils/format';
import { describeStreak } from '../../utils/weekText';
import { CrewAvatar } from '../crews/CrewAvatar';
import { ListRow, SelectionMark, Sheet } from '../ui';
import { useWeekForecast } from './useWeekForecast';

function CrewWeekOption({ week, onClose }: { week: CrewWeek; onClose: () => void }): ReactElement {
  const { crew } = week;
  const forecastText = describeForecast(week, useWeekForecast(week));
  const isSelected = useSelectedCrewId() === crew.id;
  return (
    <ListRow
      leading={<CrewAvatar crew={crew} />}
      title={crew.name}
      subtitle={`${forecastText}\n${formatCount(crew.members.length, 'member')} · ${describeStreak(week)}`}
      trailing={isSelected ? <SelectionMark /> : null}
      onPress={() => {
        onClose();
        selectCrew(crew.id);
      }}
    />
  );
}

function CrewOption({
  crewId,
  onClose,
}: {
  crewId: string;
  onClose: () => void;
}): ReactElement | null {
  const week = useCrewWeek(crewId);
  return week && <CrewWeekOption week={week} onClose={onClose} />;
}

/** Each of the user's crews with its forecast. */
export function CrewSwitcherSheet({ onClose }: { onClose: () => void }): ReactElement {
  return (
    <Sheet title="Switch crew" onClose={onClose}>
      <View>
        {useCrews().map(({ id }) => (
          <CrewOption key={id} crewId={id} onClose={onClose} />
        ))}
      </View>
    </Sheet>
  );
}
