import type { ReactElement } from 'react';
import type { FormSubmit } from '../../hooks/ui/useFormSubmit';
import { Button, type ButtonProps } from './Button';
import { Notice } from './Notice';

interface SubmitButtonProps extends Pick<ButtonProps, 'label' | 'variant' | 'disabled'> {
  submit: FormSubmit;
}

/** A form's main button, below the failure of its last submission. */
export function SubmitButton({ submit, ...props }: SubmitButtonProps): ReactElement {
  const { submitForm, isSubmitting, errorMessage } = submit;
  return (
    <>
      {errorMessage !== undefined && <Notice tone="error" message={errorMessage} />}
      <Button {...props} isLoading={isSubmitting} onPress={submitForm} />
    </>
  );
}
