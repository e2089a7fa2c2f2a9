import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { defineStyles, radii, sizes, type TextVariant } from '../../theme';
import { StepButton, type StepButtonProps } from './StepButton';
import { Text } from './Text';

const MAX_VALUE_FONT_SCALE = 1.2;

interface StepperProps extends Omit<StepButtonProps, 'direction' | 'style'> {
  style?: StyleProp<ViewStyle>;
  valueText: string;
  valueVariant?: TextVariant;
}

export function Stepper({
  valueText,
  valueVariant = 'heading',
  style,
  ...buttonProps
}: StepperProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.stepper, style]}>
      <StepButton {...buttonProps} direction={-1} style={styles.button} />
      <Text
        aria-live="polite"
        variant={valueVariant}
        align="center"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_VALUE_FONT_SCALE}
        style={styles.value}
      >
        {valueText}
      </Text>
      <StepButton {...buttonProps} direction={1} style={styles.button} />
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget,
    borderRadius: radii.sm,
    backgroundColor: colors.raised,
  },
  button: { width: sizes.touchTarget },
  value: { flexGrow: 1, flexShrink: 1, minWidth: sizes.icon },
}));
