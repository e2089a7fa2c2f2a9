import type { ReactElement } from 'react';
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

/** Drawn over the list, so that its appearance moves no row. */
export function RestTimerBar(): ReactElement | null {
  const isResting = useRestCountdownStore(({ remainingSec }) => remainingSec > 0);
  const insets = useSafeAreaInsets();
  if (!isResting) return null;
  return (
    <View
      role="region"
      aria-label="Rest timer"
      style={[styles.bar, { paddingBottom: insets.bottom }]}
    >
      <RestProgress />
      <Row gap="xs" style={styles.content}>
        <Column fill>
          <Text variant="overline" color="accent">
            Rest
          </Text>
          <RestCountdown />
        </Column>
        <Button
          label={`−${ADJUSTMENT_SEC}`}
          aria-label={`−${ADJUSTMENT_SEC} seconds`}
          variant="secondary"
          size="medium"
          isRepeatable
          onPress={() => adjustRestTimer(-ADJUSTMENT_SEC)}
          style={styles.button}
        />
        <Button
          label={`+${ADJUSTMENT_SEC}`}
          aria-label={`+${ADJUSTMENT_SEC} seconds`}
          variant="secondary"
          size="medium"
          isRepeatable
          onPress={() => adjustRestTimer(ADJUSTMENT_SEC)}
          style={styles.button}
        />
        <Button
          label="Skip"
          variant="tonal"
          size="medium"
          onPress={stopRestTimer}
          style={styles.button}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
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
