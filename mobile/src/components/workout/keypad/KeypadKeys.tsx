import { getLocales } from 'expo-localization';
import { memo, useState, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import {
  defineStyles,
  layoutStyles,
  radii,
  sizes,
  spacing,
  type ColorName,
  type TextVariant,
} from '../../../theme';
import { Column, Icon, Row, Text, Touchable } from '../../ui';
import type { TouchableProps } from '../../ui/Touchable';
import { MAX_TABLE_FONT_SCALE } from '../setTableLayout';

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];
const ROW_COUNT = 4;
const KEY_GAP = spacing.md / 2;
const SHORT_WINDOW_HEIGHT = 700;

const getDecimalSeparator = (): string => (getLocales()[0].decimalSeparator === ',' ? ',' : '.');

export function getKeysHeight(windowHeight: number): number {
  const keyHeight = windowHeight < SHORT_WINDOW_HEIGHT ? sizes.touchTarget : sizes.button;
  return ROW_COUNT * (keyHeight + KEY_GAP) - KEY_GAP;
}

interface KeypadKeyProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: TextVariant;
  color?: ColorName;
}

export function KeypadKey({
  label,
  variant = 'bodyBold',
  color,
  ...props
}: KeypadKeyProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable isRepeatable {...props} style={styles.key}>
      <Text variant={variant} color={color} maxFontSizeMultiplier={MAX_TABLE_FONT_SCALE}>
        {label}
      </Text>
    </Touchable>
  );
}

interface NumberKeysProps {
  hasDecimals: boolean;
  /** Receives a digit or a decimal separator, or `null` for backspace. */
  onPressKey: (character: string | null) => void;
}

const NumberKeys = memo(function NumberKeys({ hasDecimals, onPressKey }: NumberKeysProps) {
  const styles = useStyles();
  const [decimalSeparator] = useState(getDecimalSeparator);
  const renderDigit = (digit: string): ReactElement => (
    <KeypadKey key={digit} label={digit} variant="heading" onPress={() => onPressKey(digit)} />
  );
  return (
    <Column style={styles.numberKeys}>
      {DIGIT_ROWS.map((digits) => (
        <Row key={digits[0]} style={styles.row}>
          {digits.map(renderDigit)}
        </Row>
      ))}
      <Row style={styles.row}>
        <KeypadKey
          label={decimalSeparator}
          aria-label="Decimal point"
          variant="heading"
          disabled={!hasDecimals}
          onPress={() => onPressKey(decimalSeparator)}
        />
        {renderDigit('0')}
        <Touchable
          aria-label="Backspace"
          isRepeatable
          onPress={() => onPressKey(null)}
          style={styles.key}
        >
          <Icon name="backspace" />
        </Touchable>
      </Row>
    </Column>
  );
});

/** `children` are the four keys of the right column. */
export function KeypadKeys({
  children,
  ...numberKeysProps
}: NumberKeysProps & { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const height = getKeysHeight(useWindowDimensions().height);
  return (
    <Row style={[styles.keys, { height }]}>
      <NumberKeys {...numberKeysProps} />
      <Column fill style={styles.actionKeys}>
        {children}
      </Column>
    </Row>
  );
}

const useStyles = defineStyles((colors) => ({
  keys: { alignItems: 'stretch', gap: KEY_GAP },
  numberKeys: { flexGrow: 3, flexBasis: 2 * KEY_GAP, gap: KEY_GAP },
  actionKeys: { gap: KEY_GAP },
  row: { flex: 1, alignItems: 'stretch', gap: KEY_GAP },
  key: {
    ...layoutStyles.centered,
    flex: 1,
    borderRadius: radii.md,
    backgroundColor: colors.raised,
  },
}));
