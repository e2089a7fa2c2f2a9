import { MINUTE_MS } from '@rackmates/core/rules/calendar';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useNow } from '../../hooks/time/useNow';
import { defineStyles, spacing } from '../../theme';
import { formatRelativeDate } from '../../utils/format';
import { Row, Text } from '../ui';

export function DaySeparator({ timestamp }: { timestamp: number }): ReactElement {
  const styles = useStyles();
  const now = useNow(MINUTE_MS);
  return (
    <Text role="heading" variant="caption" color="textSecondary" align="center" style={styles.row}>
      {formatRelativeDate(timestamp, now)}
    </Text>
  );
}

export function UnreadMarker(): ReactElement {
  const styles = useStyles();
  return (
    <Row gap="sm" style={styles.row}>
      <View style={styles.rule} />
      <Text role="heading" variant="overline" color="accent">
        New messages
      </Text>
      <View style={styles.rule} />
    </Row>
  );
}

const useStyles = defineStyles((colors) => ({
  row: { paddingTop: spacing.md, paddingBottom: spacing.xs },
  rule: { flex: 1, height: 1, backgroundColor: colors.accent },
}));
