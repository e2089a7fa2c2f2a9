import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, layoutStyles, radii, sizes, type TextVariant } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const REPEAT_DELAY_MS = 350;
const REPEAT_INTERVAL_MS = 110;
const MAX_VALUE_FONT_SCALE = 1.2;

export type StepDirection = -1 | 1;

interface StepperProps {
  /** Names the value for screen readers, as in "Increase weight". */
  label: string;
  valueText: string;
  /** Repeats while a button is held. The caller clamps the value. */
  onStep: (direction: StepDirection) => void;
  onPressValue?: () => void;
  buttonWidth?: number;
  valueVariant?: TextVariant;
  style?: StyleProp<ViewStyle>;
}

export function Stepper({
  label,
  valueText,
  onStep,
  onPressValue,
  buttonWidth = sizes.touchTarget,
  valueVariant = 'heading',
  style,
}: StepperProps): ReactElement {
  const [heldDirection, setHeldDirection] = useState<StepDirection | null>(null);
  const repeatStep = useEffectEvent(onStep);
  useEffect(() => {
    if (heldDirection === null) return;
    const interval = setInterval(() => repeatStep(heldDirection), REPEAT_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [heldDirection]);

  const renderButton = (direction: StepDirection): ReactElement => (
    <Touchable
      aria-label={`${direction > 0 ? 'Increase' : 'Decrease'} ${label}`}
      isRepeatable
      delayLongPress={REPEAT_DELAY_MS}
      onPress={() => onStep(direction)}
      onLongPress={() => {
        onStep(direction);
        setHeldDirection(direction);
      }}
      onPressOut={() => setHeldDirection(null)}
      style={[layoutStyles.centered, { width: buttonWidth }]}
    >
      <Icon name={direction > 0 ? 'add' : 'remove'} size={sizes.iconMedium} color="textSecondary" />
    </Touchable>
  );
  const value = (
    <Text
      variant={valueVariant}
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={MAX_VALUE_FONT_SCALE}
    >
      {valueText}
    </Text>
  );

  return (
    <View style={[styles.stepper, style]}>
      {renderButton(-1)}
      {onPressValue ? (
        <Touchable
          aria-label={`Edit ${label}, ${valueText}`}
          onPress={onPressValue}
          style={styles.value}
        >
          {value}
        </Touchable>
      ) : (
        <View aria-live="polite" style={styles.value}>
          {value}
        </View>
      )}
      {renderButton(1)}
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    minHeight: sizes.touchTarget,
    borderRadius: radii.sm,
    backgroundColor: colors.raised,
  },
  value: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: sizes.icon,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
