import { zodResolver } from '@hookform/resolvers/zod';
import { newCrewSchema, type Crew } from '@rackmates/core/models/crews';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useFormSubmit } from '../../hooks/ui/useFormSubmit';
import { useSheetDismissal } from '../../hooks/ui/useSheetDismissal';
import { updateCrew } from '../../stores/crews/crewMutations';
import { FormTextField, Sheet, SubmitButton } from '../ui';
import { CREW_NAME_FIELD } from './crewFields';

const nameFormSchema = newCrewSchema.pick({ name: true });

interface RenameCrewSheetProps {
  crew: Crew;
  onClose: () => void;
}

export function RenameCrewSheet({ crew, onClose }: RenameCrewSheetProps): ReactElement {
  const form = useForm({
    resolver: zodResolver(nameFormSchema),
    defaultValues: { name: crew.name },
  });
  const submit = useFormSubmit(form, ({ name }) => updateCrew(crew.id, { name }).then(onClose));
  const { sheetKey, dismissSheet } = useSheetDismissal(form.formState.isDirty, onClose);
  return (
    <Sheet key={sheetKey} title="Rename crew" onClose={dismissSheet}>
      <FormTextField
        {...CREW_NAME_FIELD}
        control={form.control}
        onSubmitEditing={submit.submitForm}
      />
      <SubmitButton label="Save" submit={submit} />
    </Sheet>
  );
}
