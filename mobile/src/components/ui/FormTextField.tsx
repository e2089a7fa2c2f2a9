import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { getIssueMessage } from '../../services/errorMessages';
import { TextField, type TextFieldProps } from './TextField';

interface FormTextFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  /** The user's wording for a failure of the field's schema, whose own message is technical. */
  invalidMessage: string;
}

/** A react-hook-form field. `setError(name, { type: 'server', message })` shows `message` as is. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  invalidMessage,
  ...props
}: FormTextFieldProps<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <TextField
      {...props}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={
        error && (error.type === 'server' ? error.message : getIssueMessage(error, invalidMessage))
      }
    />
  );
}
