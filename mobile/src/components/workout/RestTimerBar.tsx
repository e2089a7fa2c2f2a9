import { useDeferredValue, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { shiftRestEnd, stopRest, useRestCountdownStore } from '../../stores/workout/restStore';
import { defineStyles, layoutStyles, radii, sizes, spacing, type ColorName } from '../../theme';
import { formatTimer } from '../../utils/format';
import { Column, Row, Text, Touchable } from '../ui';
import type { TouchableProps } from '../ui/Touchable';
import { MAX_TABLE_FONT_SCALE } from './setTableLayout';

export const REST_BAR_HEIGHT = 104;
const ADJUSTMENT_SEC = 15;

function RestProgress(): ReactElement {
  const styles = useStyles();
  const percent = useRestCountdownStore(({ remainingSec, totalSec }) =>
    Math.min(100, (100 * remainingSec) / Math.max(1, totalSec)),
  );
  return <View style={[styles.progress, { width: `${percent}%` }]} />;
}

function RestCountdown(): ReactElement {
  const remainingSec = useRestCountdownStore((countdown) => countdown.remainingSec);
  return (
    <Text
      role="timer"
      variant="display"
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={MAX_TABLE_FONT_SCALE}
    >
      {formatTimer(remainingSec)}
    </Text>
  );
}

interface RestButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  color?: ColorName;
}

/** Its text scales less than a `Button`'s, which would leave the countdown no room. */
function RestButton({ label, color, ...props }: RestButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable {...props} style={[layoutStyles.centered, styles.button]}>
      <Text variant="bodyBold" color={color} maxFontSizeMultiplier={MAX_TABLE_FONT_SCALE}>
        {label}
      </Text>
    </Touchable>
  );
}

function AdjustmentButton({ changeSec }: { changeSec: number }): ReactElement {
  const label = `${changeSec > 0 ? '+' : '−'}${Math.abs(changeSec)}`;
  return (
    <RestButton
      label={label}
      aria-label={`${label} seconds`}
      isRepeatable
      onPress={() => shiftRestEnd(changeSec)}
    />
  );
}

/** `children` are shown above the countdown, and are mounted only during a rest. */
export function RestTimerBar({ children }: { children?: ReactNode }): ReactElement | null {
  const styles = useStyles();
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
      <View style={styles.content}>
        {children}
        <Row gap="sm">
          <Column fill>
            <Text variant="overline" color="accent">
              Rest
            </Text>
            <RestCountdown />
          </Column>
          <AdjustmentButton changeSec={-ADJUSTMENT_SEC} />
          <AdjustmentButton changeSec={ADJUSTMENT_SEC} />
          <RestButton label="Skip" color="accent" onPress={stopRest} />
        </Row>
      </View>
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  bar: {
    borderTopWidth: spacing.xs,
    borderColor: colors.raised,
    backgroundColor: colors.card,
  },
  progress: { height: spacing.xs, marginTop: -spacing.xs, backgroundColor: colors.accent },
  content: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  button: {
    minWidth: sizes.button,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.raised,
  },
}));
