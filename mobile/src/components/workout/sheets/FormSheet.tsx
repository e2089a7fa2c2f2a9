import { MAX_NOTE_LENGTH } from '@rackmates/core/models/limits';
import { useState, type ReactElement, type ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { formatCount } from '../../../utils/format';
import { Button, Sheet } from '../../ui';

export const NOTE_FIELD_PROPS = {
  label: 'Note',
  hint: 'Only you can see notes.',
  invalidMessage: `Use up to ${formatCount(MAX_NOTE_LENGTH, 'character')}.`,
  characterLimit: MAX_NOTE_LENGTH,
  multiline: true,
};

interface FormSheetProps<Values extends FieldValues, Output> {
  title: string;
  form: UseFormReturn<Values, unknown, Output>;
  /** The caller saves the values and stops rendering the sheet. */
  onSubmit: (values: Output) => void;
  children: ReactNode;
}

/** Dismissing the sheet submits it too, so that typed text is never lost. */
export function FormSheet<Values extends FieldValues, Output>({
  title,
  form,
  onSubmit,
  children,
}: FormSheetProps<Values, Output>): ReactElement {
  // A sheet that was dragged shut with invalid values is mounted again, to show their errors.
  const [mountCount, setMountCount] = useState(0);
  const submitOnDismiss = form.handleSubmit(onSubmit, () => setMountCount(mountCount + 1));
  return (
    <Sheet key={mountCount} title={title} onClose={() => void submitOnDismiss()}>
      {children}
      <Button label="Done" onPress={form.handleSubmit(onSubmit)} />
    </Sheet>
  );
}
