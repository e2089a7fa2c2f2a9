import { countCodePoints } from '@rackmates/core/models/primitives';
import { useState, type ComponentRef, type ReactElement, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import {
  defineStyles,
  radii,
  sizes,
  spacing,
  textVariants,
  usePalette,
  useScheme,
} from '../../theme';
import { FieldError, FieldLabel } from './FieldText';
import { Column, Row } from './Flex';
import { MAX_FONT_SCALE, Text } from './Text';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Keeps the label for screen readers only. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  /** Shows a counter. Longer text is kept, so that the user can shorten it. */
  characterLimit?: number;
  ref?: Ref<ComponentRef<typeof TextInput>>;
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  characterLimit,
  style,
  ...props
}: TextFieldProps): ReactElement {
  const colors = usePalette();
  const scheme = useScheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const characterCount = countCodePoints(props.value ?? '');
  const message = error ?? hint;
  return (
    <Column gap="xs">
      {!isLabelHidden && <FieldLabel>{label}</FieldLabel>}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.accent}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        {...props}
        onFocus={(event) => {
          setIsFocused(true);
          props.onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          props.onBlur?.(event);
        }}
        style={[
          styles.input,
          props.multiline && styles.multiline,
          isFocused && styles.focused,
          error !== undefined && styles.invalid,
          style,
        ]}
      />
      {(message !== undefined || characterLimit !== undefined) && (
        <Row gap="sm" align="flex-start">
          <Column fill>
            {error ? (
              <FieldError>{error}</FieldError>
            ) : (
              <Text variant="caption" color="textSecondary">
                {hint}
              </Text>
            )}
          </Column>
          {characterLimit !== undefined && (
            <Text
              variant="caption"
              color={characterCount > characterLimit ? 'error' : 'textSecondary'}
            >
              {characterCount}/{characterLimit}
            </Text>
          )}
        </Row>
      )}
    </Column>
  );
}

const useStyles = defineStyles((colors) => ({
  input: {
    fontFamily: textVariants.body.fontFamily,
    fontSize: textVariants.body.fontSize,
    color: colors.text,
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.raised,
    backgroundColor: colors.raised,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: sizes.touchTarget * 2, textAlignVertical: 'top' },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.error },
}));
