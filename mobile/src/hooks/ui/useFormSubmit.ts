import { ApiError, type ErrorCode } from '@rackmates/core/models/errors';
import { useRef } from 'react';
import {
  useFormState,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { getErrorMessage } from '../../services/errorMessages';
import { logUnexpectedError } from '../../services/requestErrors';

export interface FormSubmit {
  /** For both the button and the keyboard's return key; ignored while a submission is pending. */
  submitForm: () => void;
  isSubmitting: boolean;
  /** The user's text for a failure that belongs to no field. */
  errorMessage: string | undefined;
}

/** Submits a form and keeps its failure on screen: beside the field that its code names, if any. */
export function useFormSubmit<Values extends FieldValues, Output>(
  { control, handleSubmit, setError }: UseFormReturn<Values, unknown, Output>,
  onValid: (values: Output) => Promise<unknown>,
  fieldsByErrorCode: Partial<Record<ErrorCode, FieldPath<Values>>> = {},
  /** Replaces the usual text of a failure. */
  messagesByErrorCode: Partial<Record<ErrorCode, string>> = {},
): FormSubmit {
  const { errors, isSubmitting } = useFormState({ control });
  const isPending = useRef(false);

  function showFailure(error: unknown): void {
    logUnexpectedError(error);
    const code = error instanceof ApiError ? error.code : undefined;
    const message = (code && messagesByErrorCode[code]) ?? getErrorMessage(error);
    setError((code && fieldsByErrorCode[code]) ?? 'root.server', { type: 'server', message });
  }

  function submitForm(): void {
    if (isPending.current) return;
    isPending.current = true;
    void handleSubmit((values) => onValid(values).catch(showFailure))().finally(() => {
      isPending.current = false;
    });
  }

  return { submitForm, isSubmitting, errorMessage: errors.root?.server?.message };
}
