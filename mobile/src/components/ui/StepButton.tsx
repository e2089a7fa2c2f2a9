import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { layoutStyles, sizes, spacing } from '../../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

const REPEAT_DELAY_MS = 350;
const REPEAT_INTERVAL_MS = 110;

export type StepDirection = -1 | 1;

export interface StepButtonProps {
  /** Names the value for screen readers, as in "Increase weight". */
  label: string;
  direction: StepDirection;
  /** Repeats while the button is held. The caller clamps the value. */
  onStep: (direction: StepDirection) => void;
  style?: StyleProp<ViewStyle>;
}

/** Mounted only while the button is held, so that an idle button has no effect to run. */
function StepRepeater({ onStep }: { onStep: () => void }): null {
  const repeatStep = useEffectEvent(onStep);
  useEffect(() => {
    const interval = setInterval(() => repeatStep(), REPEAT_INTERVAL_MS);
    return () => clearInterval(interval);
  }, []);
  return null;
}

export function StepButton({ label, direction, onStep, style }: StepButtonProps): ReactElement {
  const [isHeld, setIsHeld] = useState(false);
  return (
    <Touchable
      aria-label={`${direction > 0 ? 'Increase' : 'Decrease'} ${label}`}
      isRepeatable
      delayLongPress={REPEAT_DELAY_MS}
      onPress={() => onStep(direction)}
      onLongPress={() => {
        onStep(direction);
        setIsHeld(true);
      }}
      onPressOut={() => setIsHeld(false)}
      style={[layoutStyles.centered, style]}
    >
      <Text aria-hidden color="textSecondary" allowFontScaling={false} style={styles.sign}>
        {direction > 0 ? '+' : '−'}
      </Text>
      {isHeld && <StepRepeater onStep={() => onStep(direction)} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The typeface sets both signs below the middle of the line.
  sign: { marginBottom: spacing.xs, fontSize: sizes.icon, lineHeight: sizes.icon + spacing.sm },
});
