import type { CrewWeek } from '@rackmates/core/rules/crewWeek';
import { countCollapsedRows, type WeekForecast } from '@rackmates/core/rules/weekForecast';
import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme';
import { Text, Touchable } from '../ui';
import { AwayWeeksSheet } from './AwayWeeksSheet';
import { MemberWeekRow } from './MemberWeekRow';

interface MemberWeekListProps {
  week: CrewWeek;
  forecast: WeekForecast;
}

/** A large crew collapses, and anyone who is behind and has no row is named below the rows. */
export function MemberWeekList({ week, forecast }: MemberWeekListProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const [isAwaySheetOpen, setIsAwaySheetOpen] = useState(false);
  const openAwaySheet = useCallback(() => setIsAwaySheetOpen(true), []);
  const { members } = forecast;
  const collapsedRowCount = countCollapsedRows(forecast);
  const rowCount = isExpanded ? members.length : collapsedRowCount;
  const behindNames = members
    .slice(rowCount)
    .flatMap(({ user, missingCount }) => (missingCount > 0 ? user.displayName : []));
  return (
    <View role="group" aria-label="Workouts this week" style={styles.list}>
      {members.slice(0, rowCount).map((member) => (
        <MemberWeekRow
          key={member.user.id}
          week={week}
          member={member}
          onOpenAwayWeeks={openAwaySheet}
        />
      ))}
      {behindNames.length > 0 && (
        <Text variant="caption" color="textSecondary" style={styles.names}>
          Also behind: {behindNames.join(', ')}
        </Text>
      )}
      {collapsedRowCount < members.length && (
        <Touchable
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        >
          <Text variant="captionBold" color="accent" align="center">
            {isExpanded ? 'Show fewer' : `Show all ${members.length}`}
          </Text>
        </Touchable>
      )}
      {isAwaySheetOpen && <AwayWeeksSheet onClose={() => setIsAwaySheetOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  // The rows' touch targets are taller than their content.
  list: { marginTop: -spacing.xs, marginBottom: -spacing.sm },
  names: { marginTop: spacing.xs },
  toggle: { justifyContent: 'center', minHeight: sizes.touchTarget },
});
