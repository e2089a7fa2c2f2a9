import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { defineStyles, layoutStyles, spacing, textVariants, usePalette } from '../../../theme';
import { Row, Text } from '../../ui';
import { MAX_TABLE_FONT_SCALE } from '../setTableLayout';

interface KeypadValueProps {
  label: string;
  text: string;
  unitText: string;
  onChangeText: (text: string) => void;
}

/** A text input without the system keyboard, so that hardware keyboards and paste work too. */
export function KeypadValue({
  label,
  text,
  unitText,
  onChangeText,
}: KeypadValueProps): ReactElement {
  const colors = usePalette();
  const styles = useStyles();
  return (
    <Row fill align="flex-end">
      <View>
        {/* An input does not size itself to its text, so this hidden copy does. */}
        <Text aria-hidden variant="display" allowFontScaling={false} style={styles.sizer}>
          {text || '0'}
        </Text>
        <TextInput
          aria-label={label}
          value={text}
          placeholder="0"
          placeholderTextColor={colors.textSecondary}
          selectionColor={colors.accent}
          inputMode="none"
          selectTextOnFocus
          allowFontScaling={false}
          onChangeText={onChangeText}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      <Text
        variant="bodyBold"
        color="textSecondary"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_TABLE_FONT_SCALE}
        style={[layoutStyles.shrink, styles.unit]}
      >
        {unitText}
      </Text>
    </Row>
  );
}

const useStyles = defineStyles((colors) => ({
  sizer: { paddingRight: spacing.sm, opacity: 0 },
  input: {
    ...textVariants.display,
    width: '100%',
    padding: 0,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  unit: { paddingBottom: spacing.xs },
}));
