import { ApiError, type ErrorCode } from '@rackmates/core/models/errors';
import { useDeferredValue, useRef, useState } from 'react';
import {
  useFormState,
  type FieldError,
  type FieldErrors,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { getErrorMessage } from '../../services/errorMessages';
import { isOutcomeUnknown, logUnexpectedError } from '../../services/requestErrors';
import { revealFieldErrors, useFieldErrorStore } from '../../stores/overlays/fieldErrorStore';

export interface FormSubmit {
  /** For both the button and the keyboard's return key; ignored while a submission is pending. */
  submitForm: () => void;
  isSubmitting: boolean;
  /** The user's text for a failure that no field shows. */
  errorMessage: string | undefined;
}

/** Returns the user's text for a field error while no field renders one. */
function useUnrenderedErrorMessage(errors: FieldErrors): string | undefined {
  const [error] = Object.values(errors) as FieldError[];
  const hasRenderedError = useFieldErrorStore(({ elements }) => elements.length > 0);
  // Deferred until the fields have had a render in which to show the error.
  const isErrorSettled = useDeferredValue(error !== undefined);
  if (!error || hasRenderedError || !isErrorSettled) return undefined;
  return error.type === 'server' ? error.message : 'Something is still missing from this form.';
}

/** Submits a form and keeps its failure on screen: beside the field that its code names, if any. */
export function useFormSubmit<Values extends FieldValues, Output>(
  { control, handleSubmit, setError }: UseFormReturn<Values, unknown, Output>,
  /** `unconfirmedValues` are the earlier submissions that the server may have applied, latest first. */
  onValid: (values: Output, unconfirmedValues: readonly Output[]) => Promise<unknown>,
  fieldsByErrorCode: Partial<Record<ErrorCode, FieldPath<Values>>> = {},
  /** Replaces the usual text of a failure. */
  messagesByErrorCode: Partial<Record<ErrorCode, string>> = {},
): FormSubmit {
  const { errors, isSubmitting } = useFormState({ control });
  // Not a form error, which would mark unchanged, valid input as invalid.
  const [failureMessage, setFailureMessage] = useState<string>();
  const unrenderedErrorMessage = useUnrenderedErrorMessage(errors);
  const isPending = useRef(false);
  const unconfirmedValues = useRef<Output[]>([]);

  function showFailure(error: unknown): void {
    logUnexpectedError(error);
    const code = error instanceof ApiError ? error.code : undefined;
    const message = (code && messagesByErrorCode[code]) ?? getErrorMessage(error);
    const fieldName = code && fieldsByErrorCode[code];
    if (fieldName) setError(fieldName, { type: 'server', message });
    else setFailureMessage(message);
  }

  async function sendValues(values: Output): Promise<void> {
    try {
      await onValid(values, unconfirmedValues.current);
      unconfirmedValues.current = [];
    } catch (error) {
      if (isOutcomeUnknown(error))
        unconfirmedValues.current = [values, ...unconfirmedValues.current];
      showFailure(error);
    }
  }

  function submitForm(): void {
    if (isPending.current) return;
    isPending.current = true;
    setFailureMessage(undefined);
    void handleSubmit(sendValues)().finally(() => {
      isPending.current = false;
      revealFieldErrors();
    });
  }

  return { submitForm, isSubmitting, errorMessage: failureMessage ?? unrenderedErrorMessage };
}
