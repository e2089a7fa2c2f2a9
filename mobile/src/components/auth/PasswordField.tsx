import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '@rackmates/core/models/limits';
import { useState, type ReactElement } from 'react';
import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme';
import { Column, FieldLabel, FormTextField, IconButton } from '../ui';

interface PasswordFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  label: string;
  /** The user chooses a password, as opposed to entering the one that they have. */
  isNew?: boolean;
  hint?: string;
  onSubmitEditing: () => void;
}

export function PasswordField<Values extends FieldValues, Output>({
  isNew,
  hint = isNew ? `At least ${MIN_PASSWORD_LENGTH} characters.` : undefined,
  ...props
}: PasswordFieldProps<Values, Output>): ReactElement {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <Column gap="xs">
      <FieldLabel>{props.label}</FieldLabel>
      <View>
        <FormTextField
          {...props}
          isLabelHidden
          hint={hint}
          invalidMessage={
            isNew
              ? `Use ${MIN_PASSWORD_LENGTH} to ${MAX_PASSWORD_LENGTH} characters.`
              : 'Enter your password.'
          }
          secureTextEntry={!isVisible}
          autoComplete={isNew ? 'new-password' : 'current-password'}
          autoCapitalize="none"
          autoCorrect={false}
          style={styles.input}
        />
        <IconButton
          icon={isVisible ? 'visibility-off' : 'visibility'}
          label={isVisible ? 'Hide characters' : 'Show characters'}
          color="textSecondary"
          isRepeatable
          onPress={() => setIsVisible(!isVisible)}
          style={styles.toggle}
        />
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  input: { paddingRight: sizes.button },
  toggle: { position: 'absolute', top: spacing.xs, right: spacing.xs },
});
