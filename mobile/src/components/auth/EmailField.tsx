import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { useSignInStore } from '../../stores/account/signInStore';
import { TextField } from '../ui';

export const INVALID_EMAIL_MESSAGE = 'Enter an e-mail address, like you@example.com.';
export const EMAIL_INPUT_PROPS = {
  placeholder: 'you@example.com',
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
  autoFocus: true,
} as const;

interface EmailFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  onSubmitEditing: () => void;
}

/** Shares its text with the e-mail fields of the other sign-in screens. */
export function EmailField<Values extends FieldValues, Output>({
  control,
  name,
  onSubmitEditing,
}: EmailFieldProps<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  useFocusEffect(
    useCallback(() => void onChange(useSignInStore.getState().typedEmail), [onChange]),
  );
  return (
    <TextField
      ref={ref}
      label="E-mail"
      {...EMAIL_INPUT_PROPS}
      value={value}
      onChangeText={(typedEmail) => {
        useSignInStore.setState({ typedEmail });
        onChange(typedEmail);
      }}
      onSubmitEditing={onSubmitEditing}
      error={fieldState.invalid ? INVALID_EMAIL_MESSAGE : undefined}
    />
  );
}
