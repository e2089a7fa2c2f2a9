import type { Recap, RecapPeriod } from '@rackmates/core/statistics/recap';
import type { ReactElement } from 'react';
import { useHistoryQuery } from '../../hooks/history/useHistoryQuery';
import { useLocalDate } from '../../hooks/time/useLocalDate';
import { openScreen } from '../../navigation/routes/navigation';
import { getLatestRecapId, getRecap } from '../../services/history/reads/recapReads';
import { defineStyles, spacing } from '../../theme';
import { formatCount } from '../../utils/format';
import { Card, Column, Icon, Row, Text } from '../ui';
import { formatRecapPeriod } from './recapPages';
import { usePartners } from './usePartners';

/** "13 workouts · 6 records · 4 with Maya" */
function RecapSummary({ recap }: { recap: Recap }): ReactElement {
  const [partner] = usePartners(recap);
  const texts = [
    formatCount(recap.totals.workoutCount, 'workout'),
    recap.prCount > 0 && formatCount(recap.prCount, 'record'),
    partner && `${partner.workoutCount} with ${partner.name}`,
  ];
  return (
    <Text variant="caption" color="textSecondary">
      {texts.filter(Boolean).join(' · ')}
    </Text>
  );
}

/** Shares its query with the recap's screen, which therefore opens in one render. */
function RecapCard({ recapId }: { recapId: string }): ReactElement | null {
  const styles = useStyles();
  const isOngoing = useLocalDate().startsWith(recapId);
  const { data: recap } = useHistoryQuery(getRecap, recapId);
  if (!recap) return null;
  return (
    <Card onPress={() => openScreen('Recap', { recapId })} style={styles.card}>
      <Row gap="md">
        <Icon name="auto-awesome" color="reward" />
        <Column fill>
          <Text variant="bodyBold">
            Your {formatRecapPeriod(recapId, 'MMMM')}
            {isOngoing && ' so far'}
          </Text>
          <RecapSummary recap={recap} />
        </Column>
        <Icon name="chevron-right" />
      </Row>
    </Card>
  );
}

export function RecapLink({ period }: { period: RecapPeriod }): ReactElement | null {
  const { data: recapId } = useHistoryQuery(getLatestRecapId, period, useLocalDate());
  return recapId ? <RecapCard recapId={recapId} /> : null;
}

const useStyles = defineStyles((colors) => ({
  card: {
    paddingVertical: spacing.md,
    borderColor: colors.reward,
    backgroundColor: colors.rewardTint,
  },
}));
