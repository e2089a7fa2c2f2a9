import { EMAIL_CODE_LENGTH } from '@rackmates/core/models/auth';
import { useState, type ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { Platform, StyleSheet, TextInput, View } from 'react-native';
import { defineStyles, layoutStyles, radii, sizes, useScheme } from '../../theme';
import { Column, FieldError, FieldLabel, Row, Text } from '../ui';

interface CodeFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  label?: string;
  autoFocus?: boolean;
  /** Called when the last digit is entered. */
  onComplete: () => void;
}

/** One input drawn as a cell per digit, so that paste and autofill work as in any field. */
export function CodeField<Values extends FieldValues, Output>({
  control,
  name,
  label = 'Code',
  autoFocus = true,
  onComplete,
}: CodeFieldProps<Values, Output>): ReactElement {
  const scheme = useScheme();
  const styles = useStyles();
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);
  const code: string = value;
  const focusedIndex = isFocused ? Math.min(code.length, EMAIL_CODE_LENGTH - 1) : null;
  const errorText =
    error &&
    (error.type === 'server' ? error.message : `Enter the ${EMAIL_CODE_LENGTH}-digit code.`);

  function changeCode(text: string): void {
    const digits = text.replace(/\D/g, '').slice(0, EMAIL_CODE_LENGTH);
    if (digits === code) return;
    onChange(digits);
    if (digits.length === EMAIL_CODE_LENGTH) onComplete();
  }

  return (
    <Column gap="xs">
      <FieldLabel>{label}</FieldLabel>
      <View>
        <Row aria-hidden gap="sm">
          {Array.from({ length: EMAIL_CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                layoutStyles.centered,
                styles.cell,
                index === focusedIndex && styles.focused,
                error && styles.invalid,
              ]}
            >
              <Text variant="title">{code[index]}</Text>
            </View>
          ))}
        </Row>
        <TextInput
          ref={ref}
          aria-label={label}
          value={code}
          onChangeText={changeCode}
          onSubmitEditing={onComplete}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          inputMode="numeric"
          // Android maps `one-time-code` to the autofill hint for SMS codes.
          autoComplete={Platform.OS === 'android' ? 'email-otp' : 'one-time-code'}
          keyboardAppearance={scheme}
          autoFocus={autoFocus}
          // Android offers no Paste in a field whose caret is hidden.
          caretHidden={Platform.OS === 'ios'}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      {errorText && <FieldError>{errorText}</FieldError>}
    </Column>
  );
}

const useStyles = defineStyles((colors) => ({
  cell: {
    flex: 1,
    minHeight: sizes.header,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.raised,
    backgroundColor: colors.raised,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.error },
  // iOS sends no touches to a view whose opacity is below 0.01.
  input: { color: 'transparent', opacity: 0.02 },
}));
