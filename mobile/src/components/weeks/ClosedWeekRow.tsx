import type { ClosedWeek } from '@rackmates/core/models/weeks';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { getNow } from '../../services/appServices';
import { spacing } from '../../theme';
import { describeClosedWeek, formatStreak, formatWeekRange } from '../../utils/weekText';
import { Card, Icon, ListRow, Pill, Row } from '../ui';

const ICON_PROPS_BY_OUTCOME = {
  met: { name: 'check-circle', color: 'success' },
  missed: { name: 'cancel', color: 'error' },
  waiting: { name: 'pause-circle-filled', color: 'textSecondary' },
} as const;

interface ClosedWeekRowProps {
  week: ClosedWeek;
  onPress: () => void;
}

export function ClosedWeekRow({ week, onPress }: ClosedWeekRowProps): ReactElement {
  const hasResults = week.progress.length > 0;
  return (
    <Card onPress={hasResults ? onPress : undefined} style={styles.card}>
      <ListRow
        leading={<Icon {...ICON_PROPS_BY_OUTCOME[week.outcome]} />}
        title={formatWeekRange(week.weekStart, getNow())}
        subtitle={describeClosedWeek(week)}
        trailing={
          <Row gap="xs">
            {week.outcome === 'met' && (
              <Pill
                accessible
                role="img"
                aria-label={formatStreak(week.streakWeeks)}
                icon="local-fire-department"
                tone="accent"
                label={String(week.streakWeeks)}
              />
            )}
            {hasResults && <Icon name="chevron-right" color="textSecondary" />}
          </Row>
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs, marginBottom: spacing.sm },
});
