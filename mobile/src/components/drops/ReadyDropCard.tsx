import type { ReactElement } from 'react';
import { openScreen } from '../../navigation/routes/navigation';
import { useReadyDropCount } from '../../stores/drops/dropsStore';
import { defineStyles, spacing } from '../../theme';
import { Card, Icon, ListRow } from '../ui';

export function ReadyDropCard(): ReactElement | null {
  const styles = useStyles();
  const readyDropCount = useReadyDropCount();
  if (readyDropCount === 0) return null;
  return (
    <Card onPress={() => openScreen('Drops')} style={styles.card}>
      <ListRow
        leading={<Icon name="redeem" size={spacing.xxl} color="reward" />}
        title={readyDropCount === 1 ? 'Your drop is ready' : `${readyDropCount} drops are ready`}
        subtitle="See what you've earned"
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
