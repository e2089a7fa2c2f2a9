import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type TextStyle } from 'react-native';
import { sizes, spacing } from '../../theme';
import { TextButton } from './TextButton';

export type StepDirection = -1 | 1;

export interface StepButtonProps {
  /** Names the value for screen readers, as in "Increase weight". */
  label: string;
  direction: StepDirection;
  /** Repeats while the button is held. The caller clamps the value. */
  onStep: (direction: StepDirection) => void;
  style?: StyleProp<TextStyle>;
}

export function StepButton({ label, direction, onStep, style }: StepButtonProps): ReactElement {
  return (
    <TextButton
      aria-label={`${direction > 0 ? 'Increase' : 'Decrease'} ${label}`}
      color="textSecondary"
      allowFontScaling={false}
      isRepeatable
      repeatsWhileHeld
      onPress={() => onStep(direction)}
      style={[styles.sign, style]}
    >
      {direction > 0 ? '+' : '−'}
    </TextButton>
  );
}

const styles = StyleSheet.create({
  // The typeface sets both signs below the middle of the line.
  sign: {
    paddingBottom: spacing.xs,
    fontSize: sizes.icon,
    lineHeight: sizes.touchTarget - spacing.xs,
  },
});
