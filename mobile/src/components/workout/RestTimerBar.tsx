import { useDeferredValue, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { adjustRestTimer, stopRestTimer, useRestCountdownStore } from '../../stores/restTimerStore';
import { colors, sizes, spacing } from '../../theme';
import { formatTimer } from '../../utils/format';
import { Button, Column, Row, Text } from '../ui';

export const REST_BAR_HEIGHT = 84;
const ADJUSTMENT_SEC = 15;

function RestProgress(): ReactElement {
  const percent = useRestCountdownStore(({ remainingSec, totalSec }) =>
    Math.min(100, (100 * remainingSec) / Math.max(1, totalSec)),
  );
  return <View style={[styles.progress, { width: `${percent}%` }]} />;
}

function RestCountdown(): ReactElement {
  const remainingSec = useRestCountdownStore((countdown) => countdown.remainingSec);
  return (
    <Text role="timer" variant="display" numberOfLines={1} adjustsFontSizeToFit>
      {formatTimer(remainingSec)}
    </Text>
  );
}

function AdjustmentButton({ changeSec }: { changeSec: number }): ReactElement {
  const label = `${changeSec > 0 ? '+' : '−'}${Math.abs(changeSec)}`;
  return (
    <Button
      label={label}
      aria-label={`${label} seconds`}
      variant="secondary"
      size="medium"
      isRepeatable
      ignoresTapThrough
      onPress={() => adjustRestTimer(changeSec)}
      style={styles.button}
    />
  );
}

export function RestTimerBar(): ReactElement | null {
  const isResting = useRestCountdownStore(({ remainingSec }) => remainingSec > 0);
  // The tick is painted before the bar mounts.
  const isShown = useDeferredValue(isResting) && isResting;
  const { bottom } = useSafeAreaInsets();
  if (!isShown) return null;
  return (
    <View
      role="region"
      aria-label="Rest timer"
      style={[styles.bar, { marginBottom: -bottom, paddingBottom: bottom }]}
    >
      <RestProgress />
      <Row gap="xs" style={styles.content}>
        <Column fill>
          <Text variant="overline" color="accent">
            Rest
          </Text>
          <RestCountdown />
        </Column>
        <AdjustmentButton changeSec={-ADJUSTMENT_SEC} />
        <AdjustmentButton changeSec={ADJUSTMENT_SEC} />
        <Button
          label="Skip"
          variant="tonal"
          size="medium"
          ignoresTapThrough
          onPress={stopRestTimer}
          style={styles.button}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    borderTopWidth: spacing.xs,
    borderColor: colors.raised,
    backgroundColor: colors.card,
  },
  progress: { height: spacing.xs, marginTop: -spacing.xs, backgroundColor: colors.accent },
  content: {
    minHeight: REST_BAR_HEIGHT,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  button: { minWidth: sizes.button },
});
