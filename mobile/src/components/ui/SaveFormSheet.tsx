import type { ReactElement, ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useFormSubmit } from '../../hooks/ui/useFormSubmit';
import { useSheetDismissal } from '../../hooks/ui/useSheetDismissal';
import { Sheet } from './Sheet';
import { SubmitButton } from './SubmitButton';

interface SaveFormSheetProps<Values extends FieldValues, Output> {
  title: string;
  form: UseFormReturn<Values, unknown, Output>;
  onSave: (values: Output) => void;
  onClose: () => void;
  children: ReactNode;
}

export function SaveFormSheet<Values extends FieldValues, Output>({
  title,
  form,
  onSave,
  onClose,
  children,
}: SaveFormSheetProps<Values, Output>): ReactElement {
  const submit = useFormSubmit(form, (values) => Promise.resolve(onSave(values)).then(onClose));
  const { isDirty } = useFormState({ control: form.control });
  const { sheetKey, dismissSheet } = useSheetDismissal(isDirty, onClose);
  return (
    <Sheet key={sheetKey} title={title} onClose={dismissSheet}>
      {children}
      <SubmitButton label="Save" submit={submit} />
    </Sheet>
  );
}
