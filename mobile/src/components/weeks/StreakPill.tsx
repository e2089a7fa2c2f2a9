import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { openScreen } from '../../navigation/routes/navigation';
import { useWorkingSet } from '../../stores/sync/workingSetQuery';
import { useSelectedCrewId, weeksQuery } from '../../stores/weeks/weeksStore';
import { sizes } from '../../theme';
import { formatCount } from '../../utils/format';
import { describeStreak } from '../../utils/weekText';
import { Pill, Touchable } from '../ui';

/** Above this scale the full label would truncate the title beside it. */
const MAX_FULL_LABEL_FONT_SCALE = 1.2;

/** With `crewId` it shows the number alone; without it, the selected crew's streak in words. */
export function StreakPill({ crewId }: { crewId?: string }): ReactElement | null {
  const selectedCrewId = useSelectedCrewId();
  const shownCrewId = crewId ?? selectedCrewId;
  const status = useWorkingSet(weeksQuery, ({ statuses }) => statuses[shownCrewId ?? '']);
  const { fontScale } = useWindowDimensions();
  const isCompact = crewId !== undefined || fontScale > MAX_FULL_LABEL_FONT_SCALE;
  if (!shownCrewId || !status) return null;
  const { streakWeeks } = status;
  return (
    <Touchable
      aria-label={isCompact ? `Streak: ${formatCount(streakWeeks, 'week')}` : undefined}
      accessibilityHint="Opens the crew's past weeks"
      onPress={() => openScreen('CrewWeeks', { crewId: shownCrewId })}
      style={styles.button}
    >
      <Pill
        icon="local-fire-department"
        tone={streakWeeks > 0 ? 'accent' : undefined}
        label={isCompact ? String(streakWeeks) : describeStreak(status)}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: 'center', minHeight: sizes.touchTarget },
});
