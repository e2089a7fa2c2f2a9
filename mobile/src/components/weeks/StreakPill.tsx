import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { openScreen } from '../../navigation/actions';
import { useSelectedCrewId, useWeeksStore } from '../../stores/weeksStore';
import { sizes } from '../../theme';
import { formatCount } from '../../utils/format';
import { Pill, Touchable } from '../ui';
import { formatStreak } from './weekText';

/** With `crewId` it shows the number alone; without it, the selected crew's streak in words. */
export function StreakPill({ crewId }: { crewId?: string }): ReactElement | null {
  const selectedCrewId = useSelectedCrewId();
  const shownCrewId = crewId ?? selectedCrewId;
  const streakWeeks = useWeeksStore(({ statuses }) => statuses[shownCrewId ?? '']?.streakWeeks);
  if (!shownCrewId || streakWeeks === undefined) return null;
  return (
    <Touchable
      aria-label={crewId && `Streak: ${formatCount(streakWeeks, 'week')}`}
      accessibilityHint="Opens the crew's past weeks"
      onPress={() => openScreen('CrewWeeks', { crewId: shownCrewId })}
      style={styles.button}
    >
      <Pill
        icon="local-fire-department"
        tone={streakWeeks > 0 ? 'accent' : undefined}
        label={crewId ? String(streakWeeks) : formatStreak(streakWeeks)}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: 'center', minHeight: sizes.touchTarget },
});
