import type { ReactElement } from 'react';
import { openScreen } from '../../navigation/routes/navigation';
import { useHasOpenedDrop, useReadyDropCount } from '../../stores/drops/dropsStore';
import { defineStyles, spacing } from '../../theme';
import { Card, Icon, ListRow } from '../ui';

const DROP_EXPLANATION =
  'A drop is your reward for meeting the weekly goal: a chat colour, border, badge or reaction.';

export function ReadyDropCard(): ReactElement | null {
  const styles = useStyles();
  const readyDropCount = useReadyDropCount();
  const hasOpenedDrop = useHasOpenedDrop();
  if (readyDropCount === 0) return null;
  return (
    <Card onPress={() => openScreen('Drops')} style={styles.card}>
      <ListRow
        leading={<Icon name="redeem" size={spacing.xxl} color="reward" />}
        title={readyDropCount === 1 ? 'Your drop is ready' : `${readyDropCount} drops are ready`}
        subtitle={hasOpenedDrop ? "See what you've earned" : DROP_EXPLANATION}
        trailing={<Icon name="chevron-right" color="reward" />}
      />
    </Card>
  );
}

const useStyles = defineStyles((colors) => ({
  card: {
    paddingVertical: spacing.xs,
    borderColor: colors.reward,
    backgroundColor: colors.rewardTint,
  },
}));
